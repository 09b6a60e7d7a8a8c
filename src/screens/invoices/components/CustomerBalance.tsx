import {formatMoney} from '../../../../domain/invoices/money';
import {Text} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {
  useCompany,
  usePermission,
  useRecordQuery,
  useSyncProgress,
} from '../../../store/hooks';
import {queryBalance} from '../queries';

interface CustomerBalanceProps {
  customerId: string;
}

function BalanceText({customerId}: CustomerBalanceProps) {
  const {t} = useTranslation();
  const {formatDate, getToday} = useFormatter();
  const company = useCompany();
  const today = getToday();
  const {data: balance, isLoading} = useRecordQuery(
    reader => queryBalance(reader, customerId, today),
    [customerId, today],
  );

  // While a recycled row loads, `balance` is still the previous customer's.
  if (!balance || isLoading) {
    return <Text variant="value" />;
  }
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

/** What the customer owes, in one line. It is hidden until a full pull has brought every invoice. */
export function CustomerBalance({customerId}: CustomerBalanceProps) {
  const canView = usePermission('invoice.view');
  const progress = useSyncProgress();
  return canView && progress === null ? (
    <BalanceText customerId={customerId} />
  ) : null;
}
