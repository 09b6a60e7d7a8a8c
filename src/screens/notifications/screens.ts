import type {AreaScreens} from '../../navigation/AreaScreens';
import {
  NotificationPresenter,
  NotificationPressHandler,
  PushSubscriber,
} from './components/background';
import {NotificationSettingsScreen} from './NotificationSettingsScreen';
import {NotificationsScreen} from './NotificationsScreen';

export type NotificationsParams = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationsScreens: AreaScreens<NotificationsParams> = {
  routes: {
    Notifications: {
      component: NotificationsScreen,
      path: 'notifications',
      besideList: 'More',
    },
    NotificationSettings: {
      component: NotificationSettingsScreen,
      path: 'notifications/settings',
      besideList: 'More',
    },
  },
  background: [NotificationPresenter, NotificationPressHandler, PushSubscriber],
};
