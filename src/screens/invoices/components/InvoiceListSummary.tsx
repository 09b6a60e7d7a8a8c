import type {
  InvoiceFilter,
  InvoiceTotal,
} from '../../../../domain/invoices/filters';
import {formatMoney} from '../../../../domain/invoices/money';
import {GradientPanel, Row, Text} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useCompany} from '../../../store/hooks';

interface InvoiceListSummaryProps {
  filter: InvoiceFilter;
  total: InvoiceTotal;
}

export function InvoiceListSummary({
  filter,
  total: {count, amount},
}: InvoiceListSummaryProps) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const company = useCompany();
  return (
    <GradientPanel
      tone="amber"
      icon="payments"
      title={t(`invoices.totals.${filter}`)}>
      <Row
        testID="invoice-summary"
        wrap
        align="baseline"
        justify="space-between">
        <Text variant="figure">{formatMoney(amount, company)}</Text>
        <Text variant="value" color="label">
          {t('invoices.count', {count, formattedCount: formatNumber(count)})}
        </Text>
      </Row>
    </GradientPanel>
  );
}
