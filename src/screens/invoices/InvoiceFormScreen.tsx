import {shiftDate} from '../../../domain/core/dates';
import {formatMoneyInput} from '../../../domain/invoices/money';
import {parseMoney} from '../../../domain/invoices/parseMoney';
import {createInvoice} from '../../../domain/invoices/createInvoice';
import type {Invoice} from '../../../domain/invoices/records';
import {getEarliestDueDate} from '../../../domain/invoices/rules';
import {updateInvoice} from '../../../domain/invoices/updateInvoice';
import {
  DateField,
  FormScreen,
  MissingRecordScreen,
  SectionCard,
  TextField,
  useFormField,
  useToast,
  useWriteForm,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCompany, useRecord, useToday} from '../../store/hooks';
import {CustomerPickerField} from '../customers/components/CustomerPickerField';
import {AmountField} from './components/AmountField';

const DEFAULT_TERM_DAYS = 14;

interface InvoiceFormProps {
  invoice?: Invoice;
  customerId?: string;
}

function InvoiceForm({invoice, customerId}: InvoiceFormProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const company = useCompany();
  const today = useToday();
  const {data: customer} = useRecord('customers', invoice?.customerId);
  const form = useWriteForm(invoice ? updateInvoice : createInvoice, {
    record: invoice,
    defaultValues: {
      customerId: invoice?.customerId ?? customerId ?? null,
      amount: invoice ? formatMoneyInput(invoice.amount, company) : '',
      dueDate: invoice?.dueDate ?? shiftDate(today, DEFAULT_TERM_DAYS),
      description: invoice?.description ?? '',
    },
    toInput(values) {
      const parsedAmount = parseMoney(values.amount, company);
      const amount = parsedAmount.ok ? parsedAmount.value : null;
      const {dueDate, description} = values;
      return invoice
        ? {amount, dueDate, description}
        : {...values, amount, currency: company.currency};
    },
    onSaved({id}) {
      toast.showSuccess(t('invoices.saved'));
      if (invoice) {
        navigation.goBack();
      } else {
        navigation.replace('InvoiceDetail', {invoiceId: id});
      }
    },
  });
  const customerField = useFormField(form, 'customerId', {
    required: t('problems.required'),
  });
  const earliestDueDate = getEarliestDueDate(today);
  // A picker would move an old debt's unchanged date up to its minimum.
  const isOldDebt = invoice && invoice.dueDate < earliestDueDate;

  return (
    <FormScreen
      form={form}
      title={t(invoice ? 'invoices.edit' : 'invoices.add')}
      subtitle={customer?.name}>
      <SectionCard icon="receipt-long" title={t('invoices.details')}>
        {!invoice && (
          <CustomerPickerField
            value={customerField.value}
            onChange={customerField.onChange}
            error={customerField.error}
          />
        )}
        <AmountField
          form={form}
          name="amount"
          label={t('fields.invoices.amount')}
        />
        <DateField
          form={form}
          name="dueDate"
          label={t('fields.invoices.dueDate')}
          minimumDate={isOldDebt ? undefined : earliestDueDate}
        />
        <TextField
          form={form}
          name="description"
          label={t('fields.invoices.description')}
          isOptional
          multiline
        />
      </SectionCard>
    </FormScreen>
  );
}

export function InvoiceFormScreen({route}: ScreenProps<'InvoiceForm'>) {
  const {invoiceId, customerId} = route.params ?? {};
  const {data: invoice, isLoading} = useRecord('invoices', invoiceId);
  if (invoiceId && !invoice) {
    return <MissingRecordScreen isLoading={isLoading} />;
  }
  return <InvoiceForm invoice={invoice} customerId={customerId} />;
}
