import {useEffect, useState} from 'react';
import {getImportProgress} from '../../../../domain/imports/endpoints';
import type {ImportProgress} from '../../../../domain/imports/reports';
import {useWorkspace} from '../../../store/hooks';

const POLL_INTERVAL_MS = 600;

/** Polls the progress of an import. Null until the server has received the file. */
export function useImportProgress(id: string): ImportProgress | null {
  const workspace = useWorkspace();
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  useEffect(() => {
    let isActive = true;
    let timer = setTimeout(pollProgress, POLL_INTERVAL_MS);

    async function pollProgress() {
      const outcome = await workspace.request(getImportProgress, {id});
      if (!isActive) {
        return;
      }
      if (outcome.ok && outcome.value.progress) {
        setProgress(outcome.value.progress);
      }
      timer = setTimeout(pollProgress, POLL_INTERVAL_MS);
    }

    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [workspace, id]);

  return progress;
}
