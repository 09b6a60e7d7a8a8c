import {
  exportCustomers,
  exportInvoices,
} from '../../../domain/imports/endpoints';
import {
  Button,
  Card,
  DetailScreen,
  ItemHeader,
  Notice,
  Text,
  useToast,
} from '../../components';
import {useDevice} from '../../device/DeviceProvider';
import {useFormatter} from '../../i18n/useFormatter';
import {useTranslation} from '../../i18n/useTranslation';
import {useDownloadFile} from '../../store/hooks';

const EXPORTS = {
  customers: {endpoint: exportCustomers, icon: 'groups', tone: 'blue'},
  invoices: {endpoint: exportInvoices, icon: 'receipt-long', tone: 'amber'},
} as const;

function ExportCard({subject}: {subject: keyof typeof EXPORTS}) {
  const {t} = useTranslation();
  const {getToday} = useFormatter();
  const device = useDevice();
  const toast = useToast();
  const downloadFile = useDownloadFile();
  const {endpoint, icon, tone} = EXPORTS[subject];
  const title = t(`imports.export.${subject}.title`);

  async function shareExport() {
    const fileName = `${title.toLowerCase()}-${getToday()}.csv`;
    const download = await downloadFile(endpoint, {}, fileName);
    if (!download.ok) {
      toast.showProblem(download.problem);
    } else if ((await device.shareFile(download.value)) === 'failed') {
      toast.showError(t('imports.export.shareFailed'));
    }
  }

  return (
    <Card>
      <ItemHeader icon={icon} tone={tone} title={title} />
      <Text>{t(`imports.export.${subject}.description`)}</Text>
      <Button
        needsConnection
        variant="outlined"
        icon="download"
        label={t(`imports.export.${subject}.action`)}
        onPress={shareExport}
      />
    </Card>
  );
}

export function ExportScreen() {
  const {t} = useTranslation();

  return (
    <DetailScreen
      title={t('imports.export.title')}
      subtitle={t('imports.export.subtitle')}>
      <ExportCard subject="customers" />
      <ExportCard subject="invoices" />
      <Notice
        tone="blue"
        icon="lock-outline"
        message={t('imports.export.privacy')}
      />
    </DetailScreen>
  );
}
