import {getBalance} from '../../../../domain/invoices/balance';
import type {InvoiceSummary} from '../../../../domain/invoices/filters';
import {formatMoney} from '../../../../domain/invoices/money';
import {Text} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useCompany} from '../../../store/hooks';

/** What one customer owes, in one line. */
export function CustomerBalance({
  invoices,
}: {
  invoices: readonly InvoiceSummary[];
}) {
  const {t} = useTranslation();
  const {formatDate, getToday} = useFormatter();
  const company = useCompany();
  const balance = getBalance(invoices, getToday());

  if (balance.kind === 'settled') {
    return (
      <Text variant="value" tone="green">
        {t('invoices.balance.settled')}
      </Text>
    );
  }
  const amount = formatMoney(balance.amount, company);
  return balance.kind === 'overdue' ? (
    <Text variant="value" tone="red">
      {t('invoices.balance.overdue', {amount})}
    </Text>
  ) : (
    <Text variant="value">
      {t('invoices.balance.due', {amount, date: formatDate(balance.dueDate)})}
    </Text>
  );
}
