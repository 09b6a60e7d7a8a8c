import {recordManualProvisioning} from '../../../../domain/ftth/provisioning';
import {
  Button,
  ButtonRow,
  FormDialog,
  TextField,
  useOpenDialog,
  useToast,
  useWriteForm,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {usePermission, useSubmitWrite} from '../../../store/hooks';

interface ManualFailureDialogProps {
  serviceId: string;
  onDismiss: () => void;
}

function ManualFailureDialog({serviceId, onDismiss}: ManualFailureDialogProps) {
  const {t} = useTranslation();
  const form = useWriteForm(recordManualProvisioning, {
    defaultValues: {message: ''},
    toInput: ({message}) => ({
      id: serviceId,
      state: 'failed' as const,
      message,
    }),
    onSaved: onDismiss,
  });
  return (
    <FormDialog
      form={form}
      title={t('ftth.provision.manual.fail')}
      submit={{needsConnection: true}}
      onDismiss={onDismiss}>
      <TextField
        form={form}
        name="message"
        label={t('ftth.provision.manual.reason')}
        multiline
      />
    </FormDialog>
  );
}

/** Lets an operator record the result of provisioning on a manual OLT. */
export function ManualResultButtons({serviceId}: {serviceId: string}) {
  const {t} = useTranslation();
  const toast = useToast();
  const submitWrite = useSubmitWrite();
  const canRecord = usePermission('ftth.provision');
  const openDialog = useOpenDialog();
  if (!canRecord) {
    return null;
  }

  async function recordSuccess() {
    const outcome = await submitWrite(recordManualProvisioning, {
      id: serviceId,
      state: 'ok',
    });
    toast.showOutcome(outcome);
  }

  return (
    <ButtonRow>
      <Button
        tone="red"
        label={t('ftth.provision.manual.fail')}
        needsConnection
        onPress={() => openDialog(ManualFailureDialog, {serviceId})}
      />
      <Button
        tone="green"
        label={t('ftth.provision.manual.confirm')}
        needsConnection
        onPress={recordSuccess}
      />
    </ButtonRow>
  );
}
