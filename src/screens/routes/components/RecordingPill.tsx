import {StatusPill} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useRouteRecorder} from '../hooks/useRouteRecorder';

export function RecordingPill() {
  const {t} = useTranslation();
  const {active} = useRouteRecorder();
  return active ? (
    <StatusPill tone="red" label={t('routes.recording')} />
  ) : null;
}
