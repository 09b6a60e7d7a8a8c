import {ScrollToFieldContext} from '../frames/useScrollToField';
import {ConfirmOutlet} from './confirmation';
import {DialogFrame, type DialogFrameProps} from './DialogFrame';

interface DialogProps extends DialogFrameProps {
  /** Omit it when the parent mounts the dialog conditionally. */
  visible?: boolean;
}

export function Dialog({visible = true, children, ...frameProps}: DialogProps) {
  if (!visible) {
    return null;
  }
  return (
    <DialogFrame {...frameProps}>
      <ScrollToFieldContext value={null}>{children}</ScrollToFieldContext>
      <ConfirmOutlet />
    </DialogFrame>
  );
}
