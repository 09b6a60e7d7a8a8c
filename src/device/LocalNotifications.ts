import type {Unsubscribe} from './Unsubscribe';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Showing the same id again replaces the notification. */
  id: string;
  title: string;
  body: string;
  /** The channel's name in Android's notification settings. */
  channelName: string;
  /** Passed to the `onPress` listener. */
  data: NotificationData;
}

export interface LocalNotifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Does nothing without the permission. */
  show(notification: LocalNotification): Promise<void>;
  /**
   * Delivers each tap once. A tap that precedes the subscription, such as the
   * one that launched the app, is buffered: subscribe when navigation is ready.
   */
  onPress(listener: (data: NotificationData) => void): Unsubscribe;
}
