import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import {useTranslation} from '../../i18n/useTranslation';
import type {Tone} from '../../theme/colors';
import {Text} from '../basics/Text';
import {Button} from '../controls/Button';
import {DialogFrame} from './DialogFrame';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The confirming button's tone. Red marks a destructive action. */
  tone?: Tone;
}

interface ConfirmRequest extends ConfirmOptions {
  settle: (isConfirmed: boolean) => void;
}

interface OutletState {
  request?: ConfirmRequest;
  activeOutletId?: string;
}

interface ConfirmActions {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  registerOutlet: (outletId: string) => () => void;
}

const ActionsContext = createContext<ConfirmActions | null>(null);
const OutletContext = createContext<OutletState>({});

function useConfirmActions(): ConfirmActions {
  const actions = useContext(ActionsContext);
  if (!actions) {
    throw new Error('useConfirm requires a ConfirmProvider ancestor');
  }
  return actions;
}

/** Returns a function that asks a question and resolves to true when the user confirms. */
export function useConfirm(): ConfirmActions['confirm'] {
  return useConfirmActions().confirm;
}

export function ConfirmProvider({children}: {children: ReactNode}) {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const [outletIds, setOutletIds] = useState<string[]>([]);

  const confirm = useCallback(
    (options: ConfirmOptions) =>
      new Promise<boolean>(resolve => {
        const request: ConfirmRequest = {
          ...options,
          settle(isConfirmed) {
            setRequests(current => current.filter(other => other !== request));
            resolve(isConfirmed);
          },
        };
        setRequests(current => [...current, request]);
      }),
    [],
  );

  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds(current => [...current, outletId]);
    return () => setOutletIds(current => current.filter(id => id !== outletId));
  }, []);

  const actions = useMemo(
    () => ({confirm, registerOutlet}),
    [confirm, registerOutlet],
  );

  return (
    <ActionsContext value={actions}>
      <OutletContext
        value={{request: requests[0], activeOutletId: outletIds.at(-1)}}>
        <ConfirmOutlet />
        {children}
      </OutletContext>
    </ActionsContext>
  );
}

/**
 * Draws the pending question if this is the most recently mounted outlet. Each
 * open dialog mounts one, because iOS cannot present two sibling modals.
 */
export function ConfirmOutlet() {
  const {t} = useTranslation();
  const outletId = useId();
  const {registerOutlet} = useConfirmActions();
  const {request, activeOutletId} = useContext(OutletContext);

  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);

  if (!request || activeOutletId !== outletId) {
    return null;
  }
  return (
    <DialogFrame
      title={request.title}
      onDismiss={() => request.settle(false)}
      actions={
        <>
          <Button
            variant="outlined"
            label={request.cancelLabel ?? t('common.cancel')}
            onPress={() => request.settle(false)}
          />
          <Button
            label={request.confirmLabel}
            tone={request.tone}
            onPress={() => request.settle(true)}
          />
        </>
      }>
      <Text color="label">{request.message}</Text>
    </DialogFrame>
  );
}
