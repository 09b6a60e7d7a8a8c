/** Who may be assigned a work order, and by whom. */
import type {Operator} from '../admin/records';
import type {Draft, WriteContext} from '../core/defineWrite';
import {hasPermission, type Actor, type Permission} from '../core/permissions';
import type {RecordReader} from '../core/RecordReader';
import {accept, refuse, type Refusal, type Result} from '../core/result';
import {createHistoryEntry} from '../history/createHistoryEntry';
import type {ParentType} from '../history/parents';
import {createNotifications} from '../notifications/createNotifications';
import {
  getParentFields,
  isFinished,
  toWorkOrder,
  type WorkOrder,
  type WorkOrderRecord,
} from './workOrder';

type OperatorReader = Pick<RecordReader, 'list'>;

/** The active operators whose group has every one of `permissions`. */
export async function listOperatorsWith(
  reader: OperatorReader,
  permissions: readonly Permission[],
): Promise<Operator[]> {
  const groups = await reader.list('permission-groups');
  const groupIds = groups
    .filter(group => permissions.every(name => group.perms.includes(name)))
    .map(group => group.id);
  const operators = await reader.list('operators');
  return operators.filter(
    operator => operator.active && groupIds.includes(operator.groupId),
  );
}

export function listAssigneePermissions(type: ParentType): Permission[] {
  return [`${type}.view`, `${type}.state`];
}

export function listAssignableOperators(
  reader: OperatorReader,
  type: ParentType,
): Promise<Operator[]> {
  return listOperatorsWith(reader, listAssigneePermissions(type));
}

/** Whether `listAssignableOperators` includes `operatorId`, without reading every operator. */
export async function canBeAssigned(
  reader: RecordReader,
  type: ParentType,
  operatorId: string | null,
): Promise<boolean> {
  // The operator's row lock orders an assignment and a deactivation.
  const operator = operatorId && (await reader.get('operators', operatorId));
  if (!operator || !operator.active) {
    return false;
  }
  // `get` would lock the group, which all of its members' assignments share.
  const groups = await reader.list('permission-groups');
  const group = groups.find(({id}) => id === operator.groupId);
  return listAssigneePermissions(type).every(name =>
    group?.perms.includes(name),
  );
}

/** Without `ticket.assign`, an operator may only take an unassigned work order. */
function checkAssignment(
  previous: WorkOrder,
  {assigneeId}: WorkOrder,
  isAssigneeEligible: boolean,
  actor: Actor,
): Refusal | undefined {
  if (!hasPermission(actor, 'ticket.assign')) {
    if (assigneeId !== actor.operatorId) {
      return refuse('forbidden');
    }
    if (previous.assigneeId) {
      return refuse('already_assigned', {field: 'assigneeId'});
    }
  }
  if (!isAssigneeEligible) {
    return refuse('assignee_not_eligible', {field: 'assigneeId'});
  }
  return undefined;
}

/** What a change of a work order writes besides the work order itself. */
export interface WorkOrderEvents {
  history: Draft<'history'>[];
  notifications: Draft<'notifications'>[];
}

/**
 * Checks the change of assignee from `previousRecord` to `nextRecord` and
 * returns its events. There are none if the assignee is the same.
 */
export function planAssignment(
  previousRecord: WorkOrderRecord,
  nextRecord: WorkOrderRecord,
  isAssigneeEligible: boolean,
  context: WriteContext,
): Result<WorkOrderEvents> {
  const previous = toWorkOrder(previousRecord);
  const next = toWorkOrder(nextRecord);
  if (isFinished(previous)) {
    return refuse('already_finished');
  }
  if (previous.assigneeId === next.assigneeId) {
    return accept({history: [], notifications: []});
  }
  const refusal = checkAssignment(
    previous,
    next,
    isAssigneeEligible,
    context.actor,
  );
  if (refusal) {
    return refusal;
  }
  const isTransition = previous.state !== next.state;
  const entry = createHistoryEntry(context, {
    ...getParentFields(next),
    kind: isTransition ? 'transition' : 'assignment',
    fromState: isTransition ? previous.state : null,
    toState: isTransition ? next.state : null,
    assigneeId: next.assigneeId,
  });
  return accept({
    history: [entry],
    notifications: [
      ...createNotifications(context, 'assigned', next, [next.assigneeId]),
      ...createNotifications(context, 'reassigned', next, [
        previous.assigneeId,
      ]),
    ],
  });
}
