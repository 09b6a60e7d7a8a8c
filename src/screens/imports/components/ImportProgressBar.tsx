import {Card, ProgressBar, Text} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import type {ImportRequest} from '../hooks/useImportFlow';
import {useImportProgress} from '../hooks/useImportProgress';

interface ImportProgressBarProps {
  request: ImportRequest;
  uploadFraction: number;
}

export function ImportProgressBar({
  request,
  uploadFraction,
}: ImportProgressBarProps) {
  const {t} = useTranslation();
  const progress = useImportProgress(request.progressId);
  const phase =
    progress?.phase ?? (uploadFraction < 1 ? 'uploading' : 'reading');
  const label = t(`imports.phases.${phase}`);
  const fraction = progress?.fraction ?? uploadFraction;

  return (
    <Card>
      <Text variant="bodyStrong" aria-live="polite">
        {label}
      </Text>
      <ProgressBar
        label={label}
        fraction={phase === 'reading' ? 0 : fraction}
      />
    </Card>
  );
}
