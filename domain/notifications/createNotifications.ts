import type {Draft, WriteContext} from '../core/defineWrite';
import {getParentFields, type WorkOrder} from '../workOrders/workOrder';
import type {NotificationKind} from './records';

/** One notification for each distinct recipient, except the acting operator. */
export function createNotifications(
  context: WriteContext,
  kind: NotificationKind,
  workOrder: WorkOrder,
  recipientIds: readonly (string | null)[],
): Draft<'notifications'>[] {
  const actorId = context.actor.operatorId;
  return Array.from(new Set(recipientIds))
    .filter((id): id is string => id !== null && id !== actorId)
    .map(operatorId => ({
      id: context.deriveId(
        `notification/${workOrder.id}/${kind}/${operatorId}`,
      ),
      operatorId,
      actorId,
      kind,
      ...getParentFields(workOrder),
      subject: workOrder.subject,
      toState: workOrder.state,
      // The server's clock: a change made offline is new when it arrives.
      createdAt: context.receivedAt,
      readAt: null,
    }));
}
