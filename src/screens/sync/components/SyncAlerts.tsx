import {useEffect, useRef} from 'react';
import {useToast} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useDroppedChangeListener, useSyncStatus} from '../../../store/hooks';

/** Tells the operator, on whatever screen they are, that the server refused a change of theirs. */
export function SyncAlerts() {
  const {t} = useTranslation();
  const toast = useToast();
  const {conflictCount} = useSyncStatus();
  const previousCount = useRef(conflictCount);

  useDroppedChangeListener(() => toast.showProblem({code: 'forbidden'}));

  useEffect(() => {
    if (conflictCount > previousCount.current) {
      toast.showError(t('sync.newConflict'));
    }
    previousCount.current = conflictCount;
  }, [conflictCount, toast, t]);

  return null;
}
