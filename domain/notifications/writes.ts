import {markNotificationRead} from './markNotificationRead';

export const notificationWrites = [markNotificationRead] as const;
