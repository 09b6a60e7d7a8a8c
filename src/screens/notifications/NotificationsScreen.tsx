import {markNotificationRead} from '../../../domain/notifications/markNotificationRead';
import {IconButton, ListScreen, RecordList, useToast} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import {useSubmitWrite} from '../../store/hooks';
import {NotificationCard} from './components/NotificationCard';
import {useNotifications} from './hooks/useNotifications';

export function NotificationsScreen() {
  const {t} = useTranslation();
  const toast = useToast();
  const submitWrite = useSubmitWrite();
  const {notifications = [], unreadCount, isLoading} = useNotifications();
  const newestUnread = notifications.find(({readAt}) => !readAt);

  async function markAllRead(id: string) {
    const outcome = await submitWrite(markNotificationRead, {
      id,
      includeOlder: true,
    });
    toast.showOutcome(outcome);
  }

  return (
    <ListScreen
      title={t('notifications.title')}
      subtitle={t('notifications.unreadCount', {count: unreadCount})}
      headerAction={
        newestUnread && (
          <IconButton
            icon="done-all"
            label={t('notifications.markAllRead')}
            onPress={() => markAllRead(newestUnread.id)}
          />
        )
      }>
      <RecordList
        items={notifications}
        isLoading={isLoading}
        empty={{
          icon: 'notifications-none',
          title: t('notifications.empty'),
          message: t('notifications.emptyHint'),
        }}
        renderItem={notification => (
          <NotificationCard notification={notification} />
        )}
      />
    </ListScreen>
  );
}
