import {Button, Notice} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import type {MapViewport} from '../hooks/useMapViewport';

/** Says why no map is shown, if the map is absent or has failed. */
export function MapUnavailableNotice({viewport}: {viewport: MapViewport}) {
  const {t} = useTranslation();

  if (!viewport.hasMapView) {
    return <Notice icon="info" message={t('map.notConfigured')} />;
  }
  return viewport.hasFailed ? (
    <Notice tone="amber" icon="cloud-off" message={t('map.unreachable')}>
      <Button
        variant="outlined"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => viewport.setHasFailed(false)}
      />
    </Notice>
  ) : null;
}
