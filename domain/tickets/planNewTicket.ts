import type {Draft, WriteContext} from '../core/defineWrite';
import {accept, type Result} from '../core/result';
import {createHistoryEntry} from '../history/createHistoryEntry';
import {planAssignment, type WorkOrderEvents} from '../workOrders/assignment';

type NewTicketFields = Omit<
  Draft<'tickets'>,
  'number' | 'state' | 'resolution' | 'createdAt' | 'finishedAt'
>;

/** Opens a ticket and, if `assigneeId` is set, assigns it in the same write. */
export function planNewTicket(
  {assigneeId, ...fields}: NewTicketFields,
  isAssigneeEligible: boolean,
  context: WriteContext,
): Result<WorkOrderEvents & {tickets: Draft<'tickets'>[]}> {
  const openTicket: Draft<'tickets'> = {
    ...fields,
    number: null,
    state: 'open',
    assigneeId: null,
    resolution: null,
    createdAt: context.at,
    finishedAt: null,
  };
  const ticket: Draft<'tickets'> = assigneeId
    ? {...openTicket, state: 'assigned', assigneeId}
    : openTicket;
  const assignment = planAssignment(
    openTicket,
    ticket,
    isAssigneeEligible,
    context,
  );
  if (!assignment.ok) {
    return assignment;
  }
  const creationEntry = createHistoryEntry(context, {
    parentType: 'ticket',
    parentId: ticket.id,
    kind: 'created',
    toState: 'open',
  });
  return accept({
    tickets: [ticket],
    history: [creationEntry, ...assignment.value.history],
    notifications: assignment.value.notifications,
  });
}
