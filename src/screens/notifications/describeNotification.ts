import type {TFunction} from 'i18next';
import type {RecordReader} from '../../../domain/core/RecordReader';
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

/** The names of the acting operator and of the ticket's customer, if they are on the device. */
export async function loadNotificationNames(
  reader: RecordReader,
  {actorId, parentType, parentId}: Notification,
) {
  const actor = await reader.get('operators', actorId);
  const ticket =
    parentType === 'ticket' ? await reader.get('tickets', parentId) : undefined;
  const customer = ticket && (await reader.get('customers', ticket.customerId));
  return {actorName: actor?.name, customerName: customer?.name};
}
