import {DEFAULT_PORT_COUNT, importMap} from '../../../domain/imports/endpoints';
import {MAP_FEATURE_KINDS} from '../../../domain/map/records';
import {Button} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCanOpen} from '../../navigation/useCanOpen';
import {useCallEndpoint} from '../../store/hooks';
import {
  FolderMappingCard,
  type FolderSettings,
} from './components/FolderMappingCard';
import {ImportScreenFrame} from './components/ImportScreenFrame';
import {useImportFlow} from './hooks/useImportFlow';

const EXTENSIONS = ['kml', 'kmz'];
const DEFAULT_SETTINGS: FolderSettings = {
  mapping: {},
  defaultPorts: DEFAULT_PORT_COUNT,
};

export function ImportNetworkScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const callEndpoint = useCallEndpoint();
  const {flow, settings, changeSettings} = useImportFlow(
    DEFAULT_SETTINGS,
    (input, options) => callEndpoint(importMap, input, options),
    EXTENSIONS,
  );
  const {report} = flow;
  const totals = report
    ? MAP_FEATURE_KINDS.map(kind => ({
        label: t(`imports.network.kinds.${kind}`),
        ...report.features[kind],
      }))
    : [];

  return (
    <ImportScreenFrame
      subject="network"
      icon="public"
      flow={flow}
      totals={totals}
      hasCorrections={settings !== DEFAULT_SETTINGS}
      resultAction={
        canOpen('Map') ? (
          <Button
            label={t('imports.network.openResult')}
            onPress={() => navigation.navigate('Map')}
          />
        ) : undefined
      }>
      {report && (
        <FolderMappingCard
          folders={report.folders}
          settings={settings}
          disabled={flow.request !== undefined}
          onChange={changeSettings}
        />
      )}
    </ImportScreenFrame>
  );
}
