/** A work order is a ticket or a feasibility request: it has a state, an assignee and a history. */
import type {Draft} from '../core/defineWrite';
import type {FeasibilityState} from '../feasibility/records';
import type {ParentType} from '../history/parents';
import type {TicketState} from '../tickets/records';

export type WorkOrderState = TicketState | FeasibilityState;

export type WorkOrderRecord = Draft<'tickets'> | Draft<'feasibilities'>;

/** The fields that both record types have, under common names. */
export interface WorkOrder {
  type: ParentType;
  id: string;
  /** A ticket's category or the name on a request. */
  subject: string;
  state: WorkOrderState;
  assigneeId: string | null;
}

const NEXT_STATES: Record<
  ParentType,
  Partial<Record<WorkOrderState, readonly WorkOrderState[]>>
> = {
  ticket: {
    open: ['assigned', 'cancelled'],
    assigned: ['in_progress', 'cancelled'],
    in_progress: ['on_hold', 'closed', 'cancelled'],
    on_hold: ['in_progress', 'cancelled'],
  },
  feasibility: {
    open: ['in_progress', 'cancelled'],
    in_progress: ['feasible', 'not_feasible', 'cancelled'],
  },
};

type TypedState = Pick<WorkOrder, 'type' | 'state'>;

export function canTransition(from: TypedState, to: WorkOrderState): boolean {
  return NEXT_STATES[from.type][from.state]?.includes(to) ?? false;
}

/** True in a state that no transition leaves. */
export function isFinished({type, state}: TypedState): boolean {
  return NEXT_STATES[type][state] === undefined;
}

export function toWorkOrder(record: WorkOrderRecord): WorkOrder {
  const {id, state, assigneeId} = record;
  return 'category' in record
    ? {type: 'ticket', id, subject: record.category, state, assigneeId}
    : {type: 'feasibility', id, subject: record.name, state, assigneeId};
}

/** The fields by which history, attachments and notifications reference `workOrder`. */
export function getParentFields(workOrder: Pick<WorkOrder, 'type' | 'id'>) {
  return {parentType: workOrder.type, parentId: workOrder.id};
}
