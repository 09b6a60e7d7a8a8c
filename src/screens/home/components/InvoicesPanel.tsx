import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {InvoiceFilter} from '../../../../domain/invoices/filters';
import {formatShortMoney} from '../../../../domain/invoices/money';
import {
  Column,
  EMPTY_VALUE,
  GradientPanel,
  Row,
  Text,
  Touchable,
} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useCompany, useRecordQuery} from '../../../store/hooks';
import {queryInvoiceTotals} from '../../invoices/queries';
import {useStyles} from '../HomeScreen.styles';
import {StackedBar} from './charts';
import {LegendDot, LegendPill} from './LegendPill';

const MONTH_SERIES = [
  {filter: 'paid_month', tone: 'green'},
  {filter: 'due', tone: 'amber'},
  {filter: 'overdue', tone: 'red'},
] as const;

const LEGEND_ENTRIES = [
  {filter: 'due', tone: 'amber'},
  {filter: 'overdue', tone: 'red'},
  {filter: 'arrears', tone: 'red', icon: 'history'},
] as const;

export function InvoicesPanel({today}: {today: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatNumber, formatDatePattern} = useFormatter();
  const navigation = useAppNavigation();
  const company = useCompany();
  const {data: figures} = useRecordQuery(
    async reader => ({
      date: today,
      totals: await queryInvoiceTotals(reader, today),
    }),
    [today],
    {storageKey: 'home.invoices'},
  );
  // Stored figures of an earlier day split due and overdue at the wrong date.
  const totals = figures?.date === today ? figures.totals : undefined;

  function formatAmount(filter: InvoiceFilter): string {
    return totals
      ? formatShortMoney(totals[filter].amount, company)
      : EMPTY_VALUE;
  }

  function getLegendLabel(
    filter: 'paid_month' | 'due' | 'overdue' | 'arrears',
  ): string {
    const label = t(`home.invoiceLegend.${filter}`);
    return totals ? `${label} · ${formatNumber(totals[filter].count)}` : label;
  }

  return (
    <GradientPanel
      tone="amber"
      icon="receipt-long"
      title={t('home.monthInvoices', {month: formatDatePattern(today, 'LLLL')})}
      summary={totals && formatNumber(totals.month.count)}
      onPress={() => navigation.navigate('Invoices', {filter: 'month'})}
      style={styles.panel}>
      <Row wrap gap="none">
        <Row wrap gap="sm" align="baseline" style={styles.leadFigure}>
          <Text variant="figure">{formatAmount('month')}</Text>
          <Text variant="secondary">{t('home.toCollect')}</Text>
        </Row>
        <Touchable
          aria-label={`${getLegendLabel('paid_month')}: ${formatAmount(
            'paid_month',
          )}`}
          onPress={() =>
            navigation.navigate('Invoices', {filter: 'paid_month'})
          }
          style={styles.inlineLegend}>
          <LegendDot tone="green" />
          <Text variant="caption">{getLegendLabel('paid_month')}</Text>
        </Touchable>
      </Row>
      <View style={styles.stackedBar}>
        {totals && (
          <StackedBar
            values={MONTH_SERIES.map(({filter, tone}) => ({
              value: totals[filter].amount,
              tone,
            }))}
          />
        )}
      </View>
      <Column gap="none">
        {LEGEND_ENTRIES.map(({filter, ...mark}) => (
          <LegendPill
            key={filter}
            {...mark}
            label={getLegendLabel(filter)}
            figure={formatAmount(filter)}
            onPress={() => navigation.navigate('Invoices', {filter})}
          />
        ))}
      </Column>
    </GradientPanel>
  );
}
