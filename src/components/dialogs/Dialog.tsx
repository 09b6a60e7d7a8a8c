import {ScrollToFieldContext} from '../frames/useScrollToField';
import {ConfirmOutlet} from './confirmation';
import {DialogFrame, type DialogFrameProps} from './DialogFrame';

export function Dialog({children, ...frameProps}: DialogFrameProps) {
  return (
    <DialogFrame {...frameProps}>
      <ScrollToFieldContext value={null}>{children}</ScrollToFieldContext>
      <ConfirmOutlet />
    </DialogFrame>
  );
}
