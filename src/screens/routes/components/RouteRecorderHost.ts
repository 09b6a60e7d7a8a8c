import {useEffect} from 'react';
import {useToast} from '../../../components';
import {usePermission, useSyncTask} from '../../../store/hooks';
import {useRouteRecorder} from '../hooks/useRouteRecorder';

/** Keeps the active route recording on every screen, resumes it after a restart and uploads points. */
export function RouteRecorderHost() {
  const toast = useToast();
  const canRecord = usePermission('route.record');
  const {recorder, active, startWatch} = useRouteRecorder();
  const activeRouteId = active?.id;

  useEffect(() => {
    recorder
      .restoreState()
      .catch(() => toast.showProblem({code: 'storage_error'}));
  }, [recorder, toast]);

  useEffect(() => {
    if (activeRouteId && canRecord) {
      startWatch();
    } else if (activeRouteId) {
      void recorder.stopRoute();
    }
    return () => {
      recorder.endWatch();
    };
  }, [recorder, activeRouteId, canRecord, startWatch]);

  useSyncTask(() =>
    recorder.uploadAllPoints(() => toast.showProblem({code: 'forbidden'})),
  );

  return null;
}
