import {weakMapMemoize} from '@reduxjs/toolkit';
import {useCallback, useSyncExternalStore} from 'react';
import {useDevice} from '../../../device/DeviceProvider';
import type {LocationService} from '../../../device/LocationService';
import {useTranslation} from '../../../i18n/useTranslation';
import {useWorkspace} from '../../../store/hooks';
import type {Workspace} from '../../../sync/Workspace';
import {findActiveRecording} from '../recording/Recording';
import {RouteRecorder} from '../recording/RouteRecorder';

const getRecorder = weakMapMemoize(
  (workspace: Workspace, location: LocationService) =>
    new RouteRecorder(workspace, location),
);

/** The signed-in operator's one recorder, and its state. */
export function useRouteRecorder() {
  const {t} = useTranslation();
  const recorder = getRecorder(useWorkspace(), useDevice().location);
  const state = useSyncExternalStore(recorder.subscribe, recorder.getState);
  const recordings = state.recordings ?? [];

  const startWatch = useCallback(
    () =>
      recorder.startWatch({
        title: t('routes.notification.title'),
        body: t('routes.notification.body'),
        channelName: t('routes.notification.channel'),
      }),
    [recorder, t],
  );

  return {
    ...state,
    recorder,
    recordings,
    active: findActiveRecording(recordings),
    startWatch,
  };
}
