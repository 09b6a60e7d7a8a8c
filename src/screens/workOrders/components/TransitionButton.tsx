import type {Feasibility} from '../../../../domain/feasibility/records';
import type {Ticket} from '../../../../domain/tickets/records';
import {
  toWorkOrder,
  type WorkOrderState,
} from '../../../../domain/workOrders/workOrder';
import {
  Button,
  FormDialog,
  TextField,
  useOpenDialog,
  useWriteForm,
  type ButtonProps,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {TRANSITION_WRITES} from '../hooks/useWorkOrderActions';

interface TransitionButtonProps
  extends Pick<ButtonProps, 'label' | 'icon' | 'tone' | 'variant'> {
  record: Ticket | Feasibility;
  to: WorkOrderState;
  isNoteRequired?: boolean;
}

function TransitionDialog({
  record,
  to,
  isNoteRequired,
  label,
  tone,
  onDismiss,
}: TransitionButtonProps & {onDismiss: () => void}) {
  const {t} = useTranslation();
  const form = useWriteForm(TRANSITION_WRITES[toWorkOrder(record).type], {
    record,
    defaultValues: {to, note: ''},
    onSaved: onDismiss,
  });
  return (
    <FormDialog
      form={form}
      title={label}
      submit={{label, tone}}
      cancelLabel={t('common.back')}
      onDismiss={onDismiss}>
      <TextField
        autoFocus={isNoteRequired}
        multiline
        form={form}
        name="note"
        label={t('fields.history.note')}
        isOptional={!isNoteRequired}
      />
    </FormDialog>
  );
}

/** A state change that the operator confirms in a dialog, with a note for the history. */
export function TransitionButton(props: TransitionButtonProps) {
  const {label, icon, tone, variant} = props;
  const openDialog = useOpenDialog();
  return (
    <Button
      label={label}
      icon={icon}
      tone={tone}
      variant={variant}
      onPress={() => openDialog(TransitionDialog, props)}
    />
  );
}
