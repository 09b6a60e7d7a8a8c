import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import {Platform} from 'react-native';
import type {LocalNotifications, NotificationData} from '../LocalNotifications';
import {createEventBuffer} from '../shared/createEventBuffer';

/** Android shows nothing without `smallIcon`, and ignores taps without `pressAction`. */
export const ANDROID_NOTIFICATION_DEFAULTS = {
  smallIcon: 'ic_notification',
  color: '#2563EB',
  pressAction: {id: 'default'},
};

const presses = createEventBuffer<NotificationData>();

function emitPress({id, data = {}}: Notification) {
  // The foreground service's notification has no data and only opens the app.
  if (id && Object.keys(data).length > 0) {
    presses.emit(id, data as NotificationData);
  }
}

async function handleEvent({type, detail}: Event) {
  if (type === EventType.PRESS && detail.notification) {
    emitPress(detail.notification);
  }
}

/** Notifee requires its background handler before any component mounts. */
export function registerNotificationHandlers() {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

function isAuthorized({authorizationStatus}: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Notifee renders the title and body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

export function createNotifications(): LocalNotifications {
  void notifee
    .getInitialNotification()
    .then(initial => initial && emitPress(initial.notification));

  return {
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
    requestPermission: () => notifee.requestPermission().then(isAuthorized),
    onPress: presses.subscribe,

    async show({id, title, body, channelName, data}) {
      if (!isAuthorized(await notifee.getNotificationSettings())) {
        return;
      }
      const channelId = await notifee.createChannel({
        id: 'work',
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id,
        title: escapeText(title),
        body: escapeText(body),
        data,
        android: {...ANDROID_NOTIFICATION_DEFAULTS, channelId},
        ios: {sound: 'default'},
      });
    },
  };
}
