import {importCustomers} from '../../../domain/imports/endpoints';
import {Button} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCanOpen} from '../../navigation/useCanOpen';
import {useCallEndpoint} from '../../store/hooks';
import {
  ColumnMappingCard,
  type ColumnSettings,
} from './components/ColumnMappingCard';
import {ImportScreenFrame} from './components/ImportScreenFrame';
import {UnusedDataNotice} from './components/UnusedDataNotice';
import {useImportFlow} from './hooks/useImportFlow';

const EXTENSIONS = ['csv', 'tsv', 'txt', 'xlsx', 'xls'];
const DEFAULT_SETTINGS: ColumnSettings = {mapping: {}, hasHeader: true};

export function ImportCustomersScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const callEndpoint = useCallEndpoint();
  const {flow, settings, changeSettings} = useImportFlow(
    DEFAULT_SETTINGS,
    (input, options) => callEndpoint(importCustomers, input, options),
    EXTENSIONS,
  );
  const {report} = flow;
  const totals = report
    ? [
        {label: t('imports.customers.customers'), ...report.customers},
        {label: t('imports.customers.services'), ...report.services},
      ]
    : [];

  return (
    <ImportScreenFrame
      subject="customers"
      icon="table-chart"
      flow={flow}
      totals={totals}
      notices={report && <UnusedDataNotice report={report} />}
      hasCorrections={settings !== DEFAULT_SETTINGS}
      resultAction={
        canOpen('Customers') ? (
          <Button
            label={t('imports.customers.openResult')}
            onPress={() => navigation.navigate('Customers')}
          />
        ) : undefined
      }>
      {report && (
        <ColumnMappingCard
          report={report}
          hasHeader={settings.hasHeader}
          disabled={flow.request !== undefined}
          onChange={changeSettings}
        />
      )}
    </ImportScreenFrame>
  );
}
