import {weakMapMemoize} from '@reduxjs/toolkit';
import {useCallback, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../../device/DeviceProvider';
import type {LocationService} from '../../../device/LocationService';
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
  const {i18n} = useTranslation();
  const recorder = getRecorder(useWorkspace(), useDevice().location);
  const state = useSyncExternalStore(recorder.subscribe, recorder.getState);
  const recordings = state.recordings ?? [];

  const startWatch = useCallback(
    () =>
      recorder.startWatch({
        title: i18n.t('routes.notification.title'),
        body: i18n.t('routes.notification.body'),
        channelName: i18n.t('routes.notification.channel'),
      }),
    [recorder, i18n],
  );

  return {
    ...state,
    recorder,
    recordings,
    active: findActiveRecording(recordings),
    startWatch,
  };
}
