import {useToast} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useSyncNow} from '../../../store/hooks';

/** "Sync now": runs a round and reports how it ended. */
export function useManualSync(): () => Promise<void> {
  const {t} = useTranslation();
  const toast = useToast();
  const syncNow = useSyncNow();

  return async () => {
    const outcome = await syncNow();
    toast.showOutcome(outcome, t('sync.finished'));
  };
}
