import {MAX_IMPORT_MEGABYTES} from '../../../../domain/imports/limits';
import {Button, Notice} from '../../../components';
import {describeProblem} from '../../../i18n/describe';
import {useTranslation} from '../../../i18n/useTranslation';
import type {ImportFlow} from '../hooks/useImportFlow';

/** Failures that the file did not cause. The server may have finished the import. */
const INTERRUPTION_CODES = [
  'timeout',
  'network_error',
  'unavailable',
  'internal_error',
];

export function ImportFailure({flow}: {flow: ImportFlow}) {
  const {t} = useTranslation();
  if (!flow.failure) {
    return null;
  }
  const {problem, dryRun} = flow.failure;
  const isInterrupted = INTERRUPTION_CODES.includes(problem.code);
  const isResultUnknown = isInterrupted && !dryRun;
  const reason =
    problem.code === 'too_large'
      ? t('imports.fileTooLarge', {megabytes: MAX_IMPORT_MEGABYTES})
      : describeProblem(t, problem);

  return (
    <Notice
      tone="red"
      icon="error-outline"
      title={isResultUnknown ? undefined : t('imports.nothingImported')}
      message={isResultUnknown ? t('imports.resultUnknown') : reason}>
      {(isInterrupted || flow.report) && (
        <Button
          needsConnection
          variant="outlined"
          label={t('imports.checkAgain')}
          onPress={flow.refreshPreview}
        />
      )}
    </Notice>
  );
}
