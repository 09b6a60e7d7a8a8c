import {useTranslation} from 'react-i18next';
import type {Failure} from '../../../api/failures';
import {Button, Notice} from '../../../components';
import {describeProblem} from '../../../i18n/describe';

interface LoadFailureNoticeProps {
  problem: Failure | undefined;
  onRetry: () => void;
}

/** Says why a server query failed. Offline it offers no retry, because reconnecting reloads. */
export function LoadFailureNotice({problem, onRetry}: LoadFailureNoticeProps) {
  const {t} = useTranslation();
  if (!problem) {
    return null;
  }
  const message = describeProblem(t, problem);
  return problem.code === 'needs_connection' ? (
    <Notice tone="amber" icon="cloud-off" message={message} />
  ) : (
    <Notice tone="red" icon="error" message={message}>
      <Button variant="outlined" label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}
