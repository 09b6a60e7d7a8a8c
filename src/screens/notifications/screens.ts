import type {AreaScreens} from '../../navigation/AreaScreens';

export type NotificationsParams = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationsScreens: AreaScreens<NotificationsParams> = {
  routes: {},
};
