import {compareText} from '../../../../domain/core/text';
import {useRecordQuery} from '../../../store/hooks';
import type {LocalReader} from '../../../sync/cache/LocalReader';

async function loadNotifications(reader: LocalReader) {
  const notifications = await reader.list('notifications');
  return [...notifications].sort((left, right) =>
    compareText(right.createdAt, left.createdAt),
  );
}

/** The operator's notifications, newest first. */
export function useNotifications() {
  const {data: notifications, isLoading} = useRecordQuery(
    loadNotifications,
    [],
  );
  const unreadCount = notifications?.filter(({readAt}) => !readAt).length ?? 0;
  return {notifications, unreadCount, isLoading};
}
