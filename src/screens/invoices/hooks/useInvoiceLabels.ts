import type {InvoiceSummary} from '../../../../domain/invoices/filters';
import {formatMoney} from '../../../../domain/invoices/money';
import {
  getInvoiceStatus,
  type InvoiceStatus,
} from '../../../../domain/invoices/status';
import type {Tone} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useCompany} from '../../../store/hooks';

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  unpaid: 'amber',
  overdue: 'red',
  paid: 'green',
  void: 'slate',
};

export function useInvoiceLabels(invoice: InvoiceSummary, today: string) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const company = useCompany();
  const {number} = invoice;
  const status = getInvoiceStatus(invoice, today);
  return {
    title:
      number === null
        ? t('invoices.unnumbered')
        : t('invoices.numbered', {number}),
    amount: formatMoney(invoice.amount, company),
    dueDate: t('invoices.dueOn', {date: formatDate(invoice.dueDate)}),
    status: {
      label: t(`invoices.statuses.${status}`),
      tone: STATUS_TONES[status],
    },
  };
}
