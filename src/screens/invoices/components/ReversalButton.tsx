import {useState} from 'react';
import type {Invoice} from '../../../../domain/invoices/records';
import {undoPayment, voidInvoice} from '../../../../domain/invoices/reversals';
import {
  Button,
  FormDialog,
  Text,
  TextField,
  useToast,
  useWriteForm,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {usePermission} from '../../../store/hooks';

type Reversal = typeof undoPayment | typeof voidInvoice;

interface ReversalDialogProps {
  invoice: Invoice;
  write: Reversal;
  onDismiss: () => void;
}

function ReversalDialog({invoice, write, onDismiss}: ReversalDialogProps) {
  const {t} = useTranslation();
  const toast = useToast();
  const title = t(`invoices.reversals.${write.name}.action`);
  const form = useWriteForm(write, {
    record: invoice,
    defaultValues: {reason: ''},
    onSaved() {
      toast.showSuccess(t(`invoices.reversals.${write.name}.done`));
      onDismiss();
    },
  });

  return (
    <FormDialog
      form={form}
      title={title}
      submit={{label: title, tone: 'red'}}
      cancelLabel={t('common.back')}
      onDismiss={onDismiss}>
      <Text color="label">
        {t(`invoices.reversals.${write.name}.explanation`)}
      </Text>
      <TextField
        autoFocus
        form={form}
        name="reason"
        label={t('fields.invoices.reversalReason')}
        multiline
      />
    </FormDialog>
  );
}

/** Undoes the payment of a paid invoice, or voids an unpaid one. */
export function ReversalButton({invoice}: {invoice: Invoice}) {
  const {t} = useTranslation();
  const canReverse = usePermission('invoice.reverse');
  // Fixed at opening, so that a sync cannot turn one reversal into the other.
  const [openWrite, setOpenWrite] = useState<Reversal | null>(null);
  const write = invoice.paid ? undoPayment : voidInvoice;

  return (
    <>
      {canReverse && !invoice.voided && (
        <Button
          variant="outlined"
          tone="red"
          icon={invoice.paid ? 'undo' : 'block'}
          label={t(`invoices.reversals.${write.name}.action`)}
          onPress={() => setOpenWrite(write)}
        />
      )}
      {openWrite && (
        <ReversalDialog
          invoice={invoice}
          write={openWrite}
          onDismiss={() => setOpenWrite(null)}
        />
      )}
    </>
  );
}
