import type {TFunction} from 'i18next';
import type {Notification} from '../../../domain/notifications/records';
import {describeState} from '../workOrders/describeState';

/** What happened, such as "Ticket assigned to you". */
export function describeNotification(
  t: TFunction,
  {kind, parentType, toState}: Notification,
): string {
  if (kind === 'feasibility_created') {
    return t('notifications.headlines.feasibility_created');
  }
  const state = toState && describeState(t, parentType, toState).label;
  return t(`notifications.headlines.${kind}.${parentType}`, {state});
}
