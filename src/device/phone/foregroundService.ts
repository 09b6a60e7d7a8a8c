import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import {Mutex} from 'async-mutex';
import {AppState} from 'react-native';
import type {WatchOptions} from '../LocationService';
import type {Unsubscribe} from '../Unsubscribe';
import {onAppState} from './appState';
import {hasPermission} from './locationPermissions';
import {ANDROID_NOTIFICATION_DEFAULTS} from './notifications';

type ServiceTexts = NonNullable<WatchOptions['background']>;

const CHANNEL_ID = 'route-recording';

/** Keeps a stop from overtaking the start that precedes it. */
const mutex = new Mutex();

/** The task stays pending until `stopForegroundService`, which keeps timers running. */
export function registerForegroundService() {
  notifee.registerForegroundService(() => new Promise(() => {}));
}

async function showServiceNotification(texts: ServiceTexts) {
  const channelId = await notifee.createChannel({
    id: CHANNEL_ID,
    name: texts.channelName,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: CHANNEL_ID,
    title: texts.title,
    body: texts.body,
    android: {
      ...ANDROID_NOTIFICATION_DEFAULTS,
      channelId,
      ongoing: true,
      autoCancel: false,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
    },
  });
}

/**
 * Starts Android's location foreground service. Starting it in the background
 * or without the location permission is a native crash, so it waits for both.
 */
export function startForegroundService(
  texts: ServiceTexts,
  onError: () => void,
): Unsubscribe {
  let isRunning = false;

  async function startIfAllowed() {
    const isPermitted = await hasPermission('foreground');
    if (!isRunning && isPermitted && AppState.currentState === 'active') {
      await showServiceNotification(texts);
      isRunning = true;
    }
  }

  function runInOrder(operation: () => Promise<void>) {
    mutex.runExclusive(operation).catch(onError);
  }

  runInOrder(startIfAllowed);
  const unsubscribe = onAppState('active', () => runInOrder(startIfAllowed));
  return () => {
    unsubscribe();
    runInOrder(() => notifee.stopForegroundService());
  };
}
