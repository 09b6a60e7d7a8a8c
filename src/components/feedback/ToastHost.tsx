import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import type {Tone} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {useStyles} from './ToastHost.styles';
import {repeatLatestToast} from './useToast';

/** Clears the tab bar and a screen's footer actions. */
const BOTTOM_OFFSET = 88;

interface ToastCardProps {
  tone: Tone;
  icon: IconName;
  message?: string;
}

function ToastCard({tone, icon, message}: ToastCardProps) {
  const styles = useStyles();
  const {tones} = useTheme();

  return (
    <View
      role="alert"
      style={[styles.card, {borderLeftColor: tones[tone].accent}]}>
      <Icon name={icon} tone={tone} />
      <Text variant="value" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({text1, isVisible}) =>
    isVisible && <ToastCard tone="green" icon="check-circle" message={text1} />,
  info: ({text1, isVisible}) =>
    isVisible && <ToastCard tone="blue" icon="info" message={text1} />,
  error: ({text1, isVisible}) =>
    isVisible && <ToastCard tone="red" icon="error" message={text1} />,
};

/**
 * A toast appears in the most recently mounted host. Each dialog has its own,
 * because nothing outside a modal can be drawn over it.
 */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShowingToast = useRef(false);

  // A dialog that closes hands its toast to the host beneath it.
  useEffect(
    () => () => {
      if (isShowingToast.current) {
        repeatLatestToast();
      }
    },
    [],
  );

  return (
    <View style={styles.host}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
        swipeable={false}
        onShow={() => (isShowingToast.current = true)}
        onHide={() => (isShowingToast.current = false)}
      />
    </View>
  );
}
