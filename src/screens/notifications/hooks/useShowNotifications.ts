import {useCallback} from 'react';
import type {Notification} from '../../../../domain/notifications/records';
import {useDevice} from '../../../device/DeviceProvider';
import {joinFacts} from '../../../i18n/joinFacts';
import {useTranslation} from '../../../i18n/useTranslation';
import {useWorkspace} from '../../../store/hooks';
import {
  describeNotification,
  loadNotificationNames,
} from '../describeNotification';

/** More than this at once, as after sign-in or a day offline, become one summary. */
const MAX_SEPARATE_COUNT = 3;

/** Returns a function that shows notifications through the system. */
export function useShowNotifications() {
  const {t} = useTranslation();
  const device = useDevice();
  const {runQuery} = useWorkspace();

  return useCallback(
    async (notifications: readonly Notification[]) => {
      const [newest] = notifications;
      // The system prompts only while the user has not answered.
      if (!newest || !(await device.notifications.requestPermission())) {
        return;
      }
      const channelName = t('notifications.channelName');
      if (notifications.length > MAX_SEPARATE_COUNT) {
        await device.notifications.show({
          id: `summary/${newest.id}`,
          title: t('notifications.summaryTitle', {total: notifications.length}),
          body: t('notifications.summaryBody'),
          channelName,
          data: {target: 'inbox'},
        });
        return;
      }
      for (const notification of notifications) {
        const {id, parentType, parentId, subject} = notification;
        const {customerName, actorName} = await runQuery(reader =>
          loadNotificationNames(reader, notification),
        );
        await device.notifications.show({
          id,
          title: describeNotification(t, notification),
          body: joinFacts(subject, customerName ?? actorName),
          channelName,
          data: {id, parentType, parentId},
        });
      }
    },
    [device, runQuery, t],
  );
}
