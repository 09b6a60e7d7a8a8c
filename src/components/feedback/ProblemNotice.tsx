import type {Failure} from '../../api/failures';
import {describeProblem} from '../../i18n/describe';
import {useTranslation} from '../../i18n/useTranslation';
import {Button} from '../controls/Button';
import {Notice} from './Notice';

interface ProblemNoticeProps {
  problem: Failure | null | undefined;
  /** Not offered offline, where reconnecting repeats a query. */
  onRetry?: () => void;
}

/** A failure that stays on screen, unlike a toast. Renders nothing without one. */
export function ProblemNotice({problem, onRetry}: ProblemNoticeProps) {
  const {t} = useTranslation();
  if (!problem) {
    return null;
  }
  const message = describeProblem(t, problem);

  return problem.code === 'needs_connection' ? (
    <Notice tone="amber" icon="cloud-off" message={message} />
  ) : (
    <Notice tone="red" icon="error" message={message}>
      {onRetry && (
        <Button
          variant="outlined"
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
    </Notice>
  );
}
