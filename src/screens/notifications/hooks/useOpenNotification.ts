import {useCallback} from 'react';
import {markNotificationRead} from '../../../../domain/notifications/markNotificationRead';
import {notificationSchema} from '../../../../domain/notifications/records';
import type {z} from 'zod';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useWorkspace} from '../../../store/hooks';

/** What a system notification carries, so that a tap needs nothing from the cache. */
export const notificationLinkSchema = notificationSchema.pick({
  id: true,
  parentType: true,
  parentId: true,
});

/** Returns a function that opens a notification's record and marks the notification as read. */
export function useOpenNotification() {
  const navigation = useAppNavigation();
  const workspace = useWorkspace();

  return useCallback(
    async ({
      id,
      parentType,
      parentId,
    }: z.output<typeof notificationLinkSchema>) => {
      if (parentType === 'ticket') {
        navigation.navigate('TicketDetail', {ticketId: parentId});
      } else {
        navigation.navigate('FeasibilityDetail', {feasibilityId: parentId});
      }
      const notification = await workspace.runQuery(reader =>
        reader.get('notifications', id),
      );
      if (notification && !notification.readAt) {
        await workspace.submitWrite(markNotificationRead, {id});
      }
    },
    [navigation, workspace],
  );
}
