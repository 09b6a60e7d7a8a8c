import type {LocalNotifications, NotificationData} from '../LocalNotifications';
import {createEventBuffer} from '../shared/createEventBuffer';

export function createNotifications(): LocalNotifications {
  const presses = createEventBuffer<NotificationData>();
  const isSupported = 'Notification' in window;

  async function hasPermission() {
    return isSupported && Notification.permission === 'granted';
  }

  return {
    hasPermission,
    requestPermission: async () =>
      isSupported && (await Notification.requestPermission()) === 'granted',
    onPress: presses.subscribe,

    async show({id, title, body, data}) {
      if (!(await hasPermission())) {
        return;
      }
      try {
        const icon = '/app/icon-192.png';
        const notification = new Notification(title, {body, icon, tag: id});
        notification.addEventListener('click', () => {
          window.focus();
          notification.close();
          presses.emit(id, data);
        });
      } catch {
        // Chrome on Android forbids the constructor. The inbox still lists the record.
      }
    },
  };
}
