import type {ReactNode} from 'react';
import {
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
} from '../../../../domain/imports/limits';
import {
  Button,
  Card,
  DetailScreen,
  ItemHeader,
  Notice,
  Text,
  useConfirm,
  useLeaveGuard,
  type IconName,
} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import type {ImportFlow} from '../hooks/useImportFlow';
import {ImportFailure} from './ImportFailure';
import {ImportProgressBar} from './ImportProgressBar';
import {ReportRows, type ImportSubject} from './ReportRows';
import {ReportSummary, type RecordTotal} from './ReportSummary';

interface ImportScreenFrameProps {
  subject: ImportSubject;
  icon: IconName;
  flow: ImportFlow;
  totals: RecordTotal[];
  /** Shown below the totals. */
  notices?: ReactNode;
  /** Leaving the preview asks first when the operator has corrected the mapping. */
  hasCorrections: boolean;
  /** The button that follows a finished import. */
  resultAction: ReactNode;
  /** The mapping controls, shown with the preview. */
  children: ReactNode;
}

function ImportButton({flow}: {flow: ImportFlow}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {created = 0, updated = 0, refused = 0} = flow.report?.counts ?? {};
  const isPreviewCurrent = !flow.request && !flow.failure;

  async function confirmAndImport() {
    const isConfirmed =
      refused === 0 ||
      (await confirm({
        title: t('imports.skipTitle', {count: refused}),
        message: t('imports.skipMessage'),
        confirmLabel: t('imports.skipConfirm'),
      }));
    if (isConfirmed) {
      await flow.startImport();
    }
  }

  return (
    <Button
      needsConnection
      tone="green"
      icon="check"
      label={t('imports.start')}
      disabled={!isPreviewCurrent || created + updated === 0}
      onPress={confirmAndImport}
    />
  );
}

/** What both imports show: the file, progress, the preview and the result. */
export function ImportScreenFrame({
  subject,
  icon,
  flow,
  totals,
  notices,
  hasCorrections,
  resultAction,
  children,
}: ImportScreenFrameProps) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const {file, report, request, failure} = flow;
  const isPreview = report?.dryRun === true;
  useLeaveGuard(isPreview && hasCorrections);

  const progressBar = request && (
    <ImportProgressBar
      key={request.progressId}
      request={request}
      uploadFraction={flow.uploadFraction}
    />
  );

  return (
    <DetailScreen
      title={t(`imports.${subject}.title`)}
      subtitle={t(`imports.${subject}.formats`)}
      banner={failure ? <ImportFailure flow={flow} /> : progressBar}
      actions={
        report && (isPreview ? <ImportButton flow={flow} /> : resultAction)
      }
      aside={isPreview ? children : undefined}>
      <Card>
        <ItemHeader
          icon={icon}
          title={file?.name ?? t(`imports.${subject}.prompt`)}
          subtitle={t(`imports.${subject}.limits`, {
            megabytes: MAX_IMPORT_MEGABYTES,
            rows: formatNumber(MAX_IMPORT_ROWS),
          })}
        />
        {!file && <Text>{t(`imports.${subject}.introduction`)}</Text>}
        <Button
          needsConnection
          icon="upload-file"
          variant={file ? 'outlined' : 'filled'}
          label={t(file ? 'imports.chooseAnotherFile' : 'imports.chooseFile')}
          disabled={request !== undefined}
          onPress={flow.chooseFile}
        />
      </Card>
      {!file && (
        <Notice
          tone="blue"
          icon="info-outline"
          message={t(`imports.${subject}.tip`)}
        />
      )}
      {report && (
        <ReportSummary report={report} totals={totals}>
          {notices}
        </ReportSummary>
      )}
      {report && <ReportRows report={report} subject={subject} />}
    </DetailScreen>
  );
}
