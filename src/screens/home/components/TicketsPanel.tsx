import {weakMapMemoize} from '@reduxjs/toolkit';
import {View} from 'react-native';
import {
  countOpenTickets,
  OPEN_TICKET_STATES,
} from '../../../../domain/home/figures';
import {
  EMPTY_VALUE,
  GradientPanel,
  Row,
  Text,
  Touchable,
} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useIsDesk} from '../../../navigation/LayoutProvider';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {STATE_TONES} from '../../workOrders/describeState';
import {COLUMN_CHART_HEIGHTS, useStyles} from '../HomeScreen.styles';
import {useFigures} from '../hooks/useFigures';
import {ColumnChart, getColumnHeight} from './charts';

const selectCounts = weakMapMemoize(countOpenTickets);

export function TicketsPanel() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatNumber} = useFormatter();
  const navigation = useAppNavigation();
  const height = COLUMN_CHART_HEIGHTS[useIsDesk() ? 'desk' : 'phone'];
  const counts = useFigures('home.tickets', async reader =>
    selectCounts(await reader.listSummaries('tickets')),
  );
  const values = OPEN_TICKET_STATES.map(state => ({
    state,
    value: counts?.[state] ?? 0,
    tone: STATE_TONES[state],
    label: t(`values.tickets.state.${state}`),
    figure: counts ? formatNumber(counts[state]) : EMPTY_VALUE,
  }));

  function getCountMargins(value: number) {
    const columnHeight = getColumnHeight(value, {values, height});
    return {marginTop: height - columnHeight, marginBottom: columnHeight};
  }

  return (
    <GradientPanel
      tone="violet"
      icon="confirmation-number"
      title={t('home.openTickets')}
      summary={counts && formatNumber(counts.total)}
      onPress={() => navigation.navigate('Tickets', {filter: 'unfinished'})}
      style={styles.panel}>
      <View style={styles.panelContent}>
        <Row gap="none" align="flex-start">
          {counts && <ColumnChart values={values} height={height} />}
          {values.map(({state, value, label, figure}) => (
            <Touchable
              key={state}
              aria-label={`${label}: ${figure}`}
              onPress={() => navigation.navigate('Tickets', {filter: state})}
              style={styles.column}>
              <Text
                variant="button"
                align="center"
                maxFontSizeMultiplier={1.15}
                style={[styles.columnCount, getCountMargins(value)]}>
                {figure}
              </Text>
              <Text variant="caption" align="center">
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      </View>
    </GradientPanel>
  );
}
