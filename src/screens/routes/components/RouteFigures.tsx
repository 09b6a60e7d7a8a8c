import {View} from 'react-native';
import type {Route} from '../../../../domain/routes/records';
import {Row, Text} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useRouteFormatter} from '../hooks/useRouteFormatter';
import {useStyles} from './RouteFigures.styles';

export function RouteFigures({
  route,
}: {
  route: Omit<Route, 'id' | 'updatedAt' | 'operatorId'>;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDistance} = useFormatter();
  const {formatDuration, formatSpeed} = useRouteFormatter();
  const figures = [
    {label: t('routes.duration'), value: formatDuration(route)},
    {label: t('routes.distance'), value: formatDistance(route.distanceMeters)},
    {label: t('routes.maxSpeed'), value: formatSpeed(route.maxSpeedKmh)},
  ];

  return (
    <Row wrap gap="sm" align="stretch">
      {figures.map(({label, value}) => (
        <View key={label} role="group" aria-label={label} style={styles.figure}>
          <Text variant="caption">{label}</Text>
          <Text variant="itemTitle" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </Row>
  );
}
