import {useRef, useState} from 'react';
import {useTranslation} from '../../i18n/useTranslation';
import {useIsOnline} from '../../store/hooks';
import {useToast} from '../feedback/useToast';

export interface PressProps {
  /** While a returned promise is pending, the control shows a spinner and ignores presses. */
  onPress: () => unknown;
  disabled?: boolean;
  isLoading?: boolean;
  /** Disables the control offline and says why. */
  needsConnection?: boolean;
}

export function usePressHandler({
  onPress,
  disabled,
  isLoading,
  needsConnection,
}: PressProps) {
  const {t} = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state update renders.
  const isRunningRef = useRef(false);
  const lacksConnection = Boolean(needsConnection) && !isOnline;

  async function handlePress() {
    if (isRunningRef.current || isLoading) {
      return;
    }
    const result = onPress();
    if (!(result instanceof Promise)) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await result;
    } catch (error) {
      toast.showError(t('common.unexpectedError'));
      throw error;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {
    handlePress,
    isBusy: isRunning || Boolean(isLoading),
    isDisabled: Boolean(disabled) || lacksConnection,
    disabledReason: lacksConnection ? t('common.needsConnection') : undefined,
  };
}
