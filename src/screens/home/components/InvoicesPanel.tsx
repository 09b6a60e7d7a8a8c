import {View} from 'react-native';
import type {InvoiceFilter} from '../../../../domain/invoices/filters';
import {formatShortMoney} from '../../../../domain/invoices/money';
import {
  Column,
  EMPTY_VALUE,
  GradientPanel,
  Row,
  Text,
} from '../../../components';
import {joinFacts} from '../../../i18n/joinFacts';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useCompany} from '../../../store/hooks';
import {queryInvoiceTotals} from '../../invoices/queries';
import {useStyles} from '../HomeScreen.styles';
import {useFigures} from '../hooks/useFigures';
import {StackedBar} from './charts';
import {LegendPill} from './LegendPill';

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
  const figures = useFigures(
    'home.invoices',
    async reader => ({
      date: today,
      totals: await queryInvoiceTotals(reader, today),
    }),
    [today],
  );
  // Stored figures of an earlier day split due and overdue at the wrong date.
  const totals = figures?.date === today ? figures.totals : undefined;

  function formatAmount(filter: InvoiceFilter): string {
    return totals
      ? formatShortMoney(
          totals[filter].amount,
          company,
          LEGEND_ENTRIES.map(entry => totals[entry.filter].amount),
        )
      : EMPTY_VALUE;
  }

  function getLegendLabel(filter: 'due' | 'overdue' | 'arrears'): string {
    const label = t(`home.invoiceLegend.${filter}`);
    return joinFacts(label, totals && formatNumber(totals[filter].count));
  }

  /** Names the green part of the bar. It says 100% only when nothing is left to collect. */
  function describePaidShare(): string | undefined {
    if (!totals?.paid_month.amount) {
      return undefined;
    }
    const billedAmount = totals.paid_month.amount + totals.month.amount;
    const percent = Math.floor((100 * totals.paid_month.amount) / billedAmount);
    return t('home.paidShare', {percent});
  }

  return (
    <GradientPanel
      tone="amber"
      icon="receipt-long"
      title={t('home.monthInvoices', {month: formatDatePattern(today, 'LLLL')})}
      summary={describePaidShare()}
      onPress={() => navigation.navigate('Invoices', {filter: 'month'})}
      style={styles.panel}>
      <Row wrap gap="sm" align="baseline">
        <Text variant="figure">{formatAmount('month')}</Text>
        <Text variant="secondary">{t('home.toCollect')}</Text>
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
