/** The part of a state change that tickets and feasibility requests share. */
import type {WriteContext} from '../core/defineWrite';
import {createTextSchema, idSchema} from '../core/fields';
import type {RecordReader} from '../core/RecordReader';
import {accept, refuse, type Result} from '../core/result';
import type {Feasibility} from '../feasibility/records';
import {createHistoryEntry} from '../history/createHistoryEntry';
import {createNotifications} from '../notifications/createNotifications';
import type {Ticket} from '../tickets/records';
import {
  canBeAssigned,
  planAssignment,
  type WorkOrderEvents,
} from './assignment';
import {
  canTransition,
  getParentFields,
  isFinished,
  toWorkOrder,
} from './workOrder';

/** The input fields of a transition besides `to`. */
export const transitionShape = {
  id: idSchema,
  note: createTextSchema().nullish(),
  assigneeId: idSchema.nullish(),
  resolution: createTextSchema().nullish(),
};

interface Participants {
  /** The assignee after the transition. */
  assigneeId: string | null;
  isAssigneeEligible: boolean;
  creatorId: string | null;
}

export async function loadParticipants(
  reader: RecordReader,
  record: Ticket | Feasibility,
  assigneeId: string | null,
): Promise<Participants> {
  const {id, type} = toWorkOrder(record);
  const history = await reader.find('history', 'parentId', id);
  const creation = history.find(entry => entry.kind === 'created');
  return {
    assigneeId,
    isAssigneeEligible:
      assigneeId === record.assigneeId ||
      (await canBeAssigned(reader, type, assigneeId)),
    creatorId: creation?.operatorId ?? null,
  };
}

interface Transition<State> {
  to: State;
  note: string;
}

/** The assignee is notified of every state change, the creator of the final one. */
export function planTransition<Item extends Ticket | Feasibility>(
  record: Item,
  {to, note}: Transition<Item['state']>,
  {assigneeId, isAssigneeEligible, creatorId}: Participants,
  context: WriteContext,
): Result<WorkOrderEvents & {record: Item}> {
  const previous = toWorkOrder(record);
  if (!canTransition(previous, to)) {
    return refuse('wrong_state', {
      field: 'to',
      params: {from: previous.state, to},
    });
  }
  const next = {...previous, state: to, assigneeId};
  const finishedAt = isFinished(next) ? context.receivedAt : null;
  const nextRecord = {...record, state: to, assigneeId, finishedAt};
  const assignment = planAssignment(
    record,
    nextRecord,
    isAssigneeEligible,
    context,
  );
  if (!assignment.ok) {
    return assignment;
  }

  const hasNewAssignee = assigneeId !== previous.assigneeId;
  const entry = createHistoryEntry(context, {
    ...getParentFields(next),
    kind: 'transition',
    fromState: previous.state,
    toState: to,
    assigneeId: hasNewAssignee ? assigneeId : null,
    note,
  });
  const stateNotifications = createNotifications(
    context,
    'state_changed',
    next,
    [hasNewAssignee ? null : assigneeId, finishedAt ? creatorId : null],
  );
  return accept({
    record: nextRecord,
    history: [entry],
    notifications: [...assignment.value.notifications, ...stateNotifications],
  });
}
