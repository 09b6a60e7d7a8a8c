import {useTranslation} from 'react-i18next';
import {markNotificationRead} from '../../../domain/notifications/markNotificationRead';
import type {NotificationKind} from '../../../domain/notifications/records';
import {
  IconButton,
  ListCard,
  ListScreen,
  RecordList,
  useToast,
  type IconName,
} from '../../components';
import {useFormatter} from '../../i18n/useFormatter';
import {useSubmitWrite} from '../../store/hooks';
import {FEASIBILITY_ICON} from '../feasibility/components/FeasibilityCard';
import {useOperatorNames} from '../workOrders/hooks/useOperatorNames';
import {joinFacts} from '../workOrders/joinFacts';
import {describeNotification} from './describeNotification';
import {useNotifications} from './hooks/useNotifications';
import {useOpenNotification} from './hooks/useOpenNotification';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  assigned: 'assignment-ind',
  reassigned: 'swap-horiz',
  state_changed: 'published-with-changes',
  feasibility_created: FEASIBILITY_ICON,
};

export function NotificationsScreen() {
  const {t} = useTranslation();
  const toast = useToast();
  const submitWrite = useSubmitWrite();
  const openNotification = useOpenNotification();
  const getOperatorName = useOperatorNames();
  const {formatDateTime} = useFormatter();
  const {notifications = [], unreadCount, isLoading} = useNotifications();
  const newestUnread = notifications.find(({readAt}) => !readAt);

  async function markAllRead(id: string) {
    const outcome = await submitWrite(markNotificationRead, {
      id,
      includeOlder: true,
    });
    if (!outcome.ok) {
      toast.showProblem(outcome.problem);
    }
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
          <ListCard
            icon={KIND_ICONS[notification.kind]}
            tone={notification.readAt ? 'slate' : 'blue'}
            title={describeNotification(t, notification)}
            subtitle={notification.subject}
            fact={joinFacts(
              getOperatorName(notification.actorId),
              formatDateTime(notification.createdAt),
            )}
            value={!notification.readAt && t('notifications.unread')}
            valueTone="blue"
            onPress={() => openNotification(notification)}
          />
        )}
      />
    </ListScreen>
  );
}
