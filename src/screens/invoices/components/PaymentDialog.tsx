import {formatMoney} from '../../../../domain/invoices/money';
import {recordPayment} from '../../../../domain/invoices/recordPayment';
import {
  PAYMENT_METHODS,
  type Invoice,
  type PaymentMethod,
} from '../../../../domain/invoices/records';
import {
  DateField,
  FormDialog,
  SelectField,
  Text,
  TextField,
  useToast,
  useWriteForm,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useCompany, useToday} from '../../../store/hooks';

interface PaymentDialogProps {
  invoice: Invoice;
  onDismiss: () => void;
}

export function PaymentDialog({invoice, onDismiss}: PaymentDialogProps) {
  const {t} = useTranslation();
  const toast = useToast();
  const company = useCompany();
  const today = useToday();
  const form = useWriteForm(recordPayment, {
    record: invoice,
    defaultValues: {
      date: today,
      method: 'cash' as PaymentMethod,
      reference: '',
    },
    onSaved() {
      toast.showSuccess(t('invoices.payment.recorded'));
      onDismiss();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('invoices.payment.record')}
      submit={{label: t('invoices.payment.confirm'), tone: 'green'}}
      onDismiss={onDismiss}>
      <Text color="label">
        {t('invoices.payment.summary', {
          amount: formatMoney(invoice.amount, company),
        })}
      </Text>
      <DateField form={form} name="date" label={t('fields.invoices.paidAt')} />
      <SelectField
        form={form}
        name="method"
        label={t('fields.invoices.paymentMethod')}
        options={PAYMENT_METHODS.map(value => ({
          value,
          label: t(`values.invoices.paymentMethod.${value}`),
        }))}
      />
      <TextField
        form={form}
        name="reference"
        label={t('fields.invoices.paymentReference')}
        isOptional
      />
    </FormDialog>
  );
}
