import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components';
import {useSyncNow} from '../../../store/hooks';

/** "Sync now": runs a round and reports how it ended. */
export function useManualSync(): () => Promise<void> {
  const {t} = useTranslation();
  const toast = useToast();
  const syncNow = useSyncNow();

  return async () => {
    const outcome = await syncNow();
    if (outcome.ok) {
      toast.showSuccess(t('sync.finished'));
    } else {
      toast.showProblem(outcome.problem);
    }
  };
}
