import {weakMapMemoize} from '@reduxjs/toolkit';
import {View} from 'react-native';
import {CUSTOMER_STATUSES} from '../../../../domain/customers/records';
import {countCustomers} from '../../../../domain/home/figures';
import {
  Column,
  EMPTY_VALUE,
  GradientPanel,
  Row,
  Text,
} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {STATUS_TONES} from '../../customers/describeStatus';
import {useStyles} from '../HomeScreen.styles';
import {useFigures} from '../hooks/useFigures';
import {DonutChart} from './charts';
import {LegendPill} from './LegendPill';

const selectCounts = weakMapMemoize(countCustomers);

export function CustomersPanel() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatNumber} = useFormatter();
  const navigation = useAppNavigation();
  const counts = useFigures('home.customers', async reader =>
    selectCounts(await reader.listSummaries('customers')),
  );

  return (
    <GradientPanel
      tone="blue"
      icon="groups"
      title={t('home.customers')}
      onPress={() => navigation.navigate('Customers', {status: undefined})}
      style={styles.panel}>
      <Row style={styles.panelContent}>
        <View style={styles.donut}>
          {counts && (
            <DonutChart
              values={CUSTOMER_STATUSES.map(status => ({
                value: counts[status],
                tone: STATUS_TONES[status],
              }))}
            />
          )}
          <Text variant="heading" maxFontSizeMultiplier={1.1}>
            {counts ? formatNumber(counts.total) : EMPTY_VALUE}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {t('home.total')}
          </Text>
        </View>
        <Column fill gap="none">
          {CUSTOMER_STATUSES.map(status => (
            <LegendPill
              key={status}
              label={t(`values.customers.status.${status}`)}
              figure={counts ? formatNumber(counts[status]) : EMPTY_VALUE}
              tone={STATUS_TONES[status]}
              onPress={() => navigation.navigate('Customers', {status})}
            />
          ))}
        </Column>
      </Row>
    </GradientPanel>
  );
}
