import {
  emailContract,
  emailInvoice,
  emailVisitReport,
} from '../../../../domain/documents/writes';
import {FormDialog, TextField, useAppForm, useToast} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useSubmitWrite} from '../../../store/hooks';
import type {CustomerDocument} from '../hooks/useDocument';

const EMAIL_WRITES = {
  invoice: emailInvoice,
  contract: emailContract,
  visit_report: emailVisitReport,
};

interface EmailDialogProps {
  document: CustomerDocument;
  onDismiss: () => void;
}

export function EmailDialog({document, onDismiss}: EmailDialogProps) {
  const {t} = useTranslation();
  const toast = useToast();
  const submitWrite = useSubmitWrite();
  const {documentType, documentId, customer, settledKeys} = document;
  const form = useAppForm({
    defaultValues: {to: customer?.email ?? ''},
    onSubmit: ({to}) =>
      submitWrite(
        EMAIL_WRITES[documentType],
        {id: documentId, to},
        {settledKeys},
      ),
    onSaved() {
      toast.showInfo(
        t('documents.emailDialog.queued', {to: form.getValues('to')}),
      );
      onDismiss();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('documents.emailDialog.title')}
      submit={{
        label: t('documents.emailDialog.send'),
        icon: 'send',
        needsConnection: true,
      }}
      onDismiss={onDismiss}>
      <TextField
        form={form}
        name="to"
        kind="email"
        label={t('fields.emails.to')}
        hint={t('documents.emailDialog.hint')}
      />
    </FormDialog>
  );
}
