import type {
  Notification,
  NotificationKind,
} from '../../../../domain/notifications/records';
import {ListCard, type IconName} from '../../../components';
import {joinFacts} from '../../../i18n/joinFacts';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useRecordQuery} from '../../../store/hooks';
import {FEASIBILITY_ICON} from '../../feasibility/components/FeasibilityCard';
import {
  describeNotification,
  loadNotificationNames,
} from '../describeNotification';
import {useOpenNotification} from '../hooks/useOpenNotification';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  assigned: 'assignment-ind',
  reassigned: 'swap-horiz',
  state_changed: 'published-with-changes',
  feasibility_created: FEASIBILITY_ICON,
};

export function NotificationCard({notification}: {notification: Notification}) {
  const {t} = useTranslation();
  const openNotification = useOpenNotification();
  const {formatDateTime} = useFormatter();
  const {data: names} = useRecordQuery(
    reader => loadNotificationNames(reader, notification),
    [notification],
  );

  return (
    <ListCard
      icon={KIND_ICONS[notification.kind]}
      tone={notification.readAt ? 'slate' : 'blue'}
      title={describeNotification(t, notification)}
      subtitle={joinFacts(notification.subject, names?.customerName)}
      fact={joinFacts(names?.actorName, formatDateTime(notification.createdAt))}
      value={!notification.readAt && t('notifications.unread')}
      valueTone="blue"
      onPress={() => openNotification(notification)}
    />
  );
}
