import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import type {Outcome} from '../../../api/failures';
import {EmptyState, ErrorState, LoadingState} from '../../../components';
import {useDevice} from '../../../device/DeviceProvider';
import type {TemporaryFile} from '../../../device/FileStore';
import {describeProblem} from '../../../i18n/describe';
import {useTranslation} from '../../../i18n/useTranslation';
import {useIsOnline} from '../../../store/hooks';
import type {CustomerDocument} from '../hooks/useDocument';
import {usePdfFile} from '../hooks/usePdfFile';
import {useStyles} from './PdfPreview.styles';

/** Downloads the PDF once: swapping the source of the Android viewer can crash it. */
export function PdfPreview({document}: {document: CustomerDocument}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {PdfView} = useDevice().views;
  const isOnline = useIsOnline();
  const {downloadPdf} = usePdfFile(document);
  const [download, setDownload] = useState<Outcome<TemporaryFile> | null>(null);
  const [hasViewerFailed, setHasViewerFailed] = useState(false);

  const startDownload = useEffectEvent(async () =>
    setDownload(await downloadPdf()),
  );
  const shouldDownload = isOnline && download === null;
  useEffect(() => {
    if (shouldDownload) {
      void startDownload();
    }
  }, [shouldDownload]);

  if (!download) {
    return isOnline ? (
      <LoadingState message={t('documents.preparing')} />
    ) : (
      <EmptyState
        icon="cloud-off"
        title={t('common.needsConnection')}
        message={t('documents.offline')}
      />
    );
  }
  if (!download.ok) {
    return (
      <ErrorState
        message={describeProblem(t, download.problem)}
        onRetry={() => setDownload(null)}
      />
    );
  }
  if (hasViewerFailed) {
    return (
      <EmptyState
        icon="picture-as-pdf"
        title={t('documents.noPreview.title')}
        message={t('documents.noPreview.message')}
      />
    );
  }
  return (
    <View style={styles.frame}>
      <PdfView
        file={download.value}
        accessibilityLabel={t(`documents.types.${document.documentType}`)}
        onError={() => setHasViewerFailed(true)}
      />
    </View>
  );
}
