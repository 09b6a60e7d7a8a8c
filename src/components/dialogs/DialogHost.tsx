import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';

type OpenDialog = <Props extends object>(
  DialogComponent: ComponentType<NoInfer<Props> & {onDismiss: () => void}>,
  props: Props,
) => void;

const OpenDialogContext = createContext<OpenDialog | null>(null);

/**
 * Returns a function that mounts a dialog in the enclosing `DetailScreen`, where
 * it keeps its input if a sync unmounts the caller. Its props are fixed at opening.
 */
export function useOpenDialog(): OpenDialog {
  const openDialog = useContext(OpenDialogContext);
  if (!openDialog) {
    throw new Error('useOpenDialog requires a DialogHost ancestor');
  }
  return openDialog;
}

export function DialogHost({children}: {children: ReactNode}) {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const openDialog = useCallback<OpenDialog>(
    (DialogComponent, props) =>
      setDialog(
        <DialogComponent {...props} onDismiss={() => setDialog(null)} />,
      ),
    [],
  );

  return (
    <OpenDialogContext value={openDialog}>
      {children}
      {dialog}
    </OpenDialogContext>
  );
}
