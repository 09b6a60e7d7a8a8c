import {useIsFocused} from '@react-navigation/native';
import {ScrollView, View} from 'react-native';
import {getDistanceMeters, type Coordinates} from '../../../../domain/core/geo';
import type {MapFeature} from '../../../../domain/map/records';
import {IconButton, ItemHeader, SyncNotice, Text} from '../../../components';
import {joinFacts} from '../../../i18n/joinFacts';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useIsDesk} from '../../../navigation/LayoutProvider';
import {useAndroidBack} from '../../../navigation/useAndroidBack';
import {useRecord} from '../../../store/hooks';
import {describeOccupancy, FEATURE_TILES} from '../describeFeature';
import {useBoxPorts} from '../hooks/useBoxPorts';
import {useStyles} from '../MapScreen.styles';
import {BoxPortList} from './BoxPortList';
import {FeatureActions} from './FeatureActions';

interface FeaturePanelProps {
  feature: MapFeature;
  position: Coordinates | null;
  onClose(): void;
}

/** The selected feature: a sheet below the map on a phone, a column beside it at the desk. */
export function FeaturePanel({feature, position, onClose}: FeaturePanelProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isDesk = useIsDesk();
  const {formatCoordinates, formatDistance} = useFormatter();
  const {data: olt} = useRecord('olts', feature.oltId);
  const portsState = useBoxPorts(feature);
  const {ports} = portsState;
  const distance =
    position &&
    t('map.distance', {
      distance: formatDistance(getDistanceMeters(position, feature)),
    });

  useAndroidBack(useIsFocused(), onClose);

  return (
    <View
      role="group"
      aria-label={feature.label}
      style={isDesk ? styles.sidePanel : styles.sheet}>
      <View style={styles.panelHeader}>
        <ItemHeader
          {...FEATURE_TILES[feature.kind]}
          title={feature.label}
          subtitle={joinFacts(
            distance,
            olt?.name ?? t(`values.map-features.kind.${feature.kind}`),
          )}
          status={
            ports && describeOccupancy(t, ports.usedPorts.length, ports.ports)
          }
          trailing={
            <IconButton
              icon="close"
              tone="slate"
              label={t('common.close')}
              onPress={onClose}
            />
          }
        />
      </View>
      <ScrollView contentContainerStyle={styles.panelBody}>
        <SyncNotice collection="map-features" id={feature.id} />
        {feature.note !== '' && feature.note !== feature.label && (
          <Text selectable>{feature.note}</Text>
        )}
        <BoxPortList {...portsState} />
        <FeatureActions feature={feature} />
        <Text variant="caption" align="center" selectable>
          {formatCoordinates(feature)}
        </Text>
      </ScrollView>
    </View>
  );
}
