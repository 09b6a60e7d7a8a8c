import {deriveId} from '../../domain/core/ids';
import {getParentFields, toWorkOrder} from '../../domain/workOrders/workOrder';
import {getDemoOperatorId} from './admin';
import type {DemoContext} from './DemoContext';

/** Notifies each assignee of their unfinished work. Started work counts as read. */
export function generateNotifications(demo: DemoContext): void {
  for (const record of [
    ...demo.list('tickets'),
    ...demo.list('feasibilities'),
  ]) {
    if (!record.assigneeId || record.finishedAt) {
      continue;
    }
    const workOrder = toWorkOrder(record);
    demo.add('notifications', {
      id: deriveId(record.id, 'notification'),
      operatorId: record.assigneeId,
      actorId: getDemoOperatorId('office'),
      kind: 'assigned',
      ...getParentFields(workOrder),
      subject: workOrder.subject,
      toState: null,
      createdAt: record.createdAt,
      readAt: record.state === 'assigned' ? null : demo.now,
    });
  }
}
