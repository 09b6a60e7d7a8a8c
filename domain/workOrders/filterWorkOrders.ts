/** The filters and the order of ticket and feasibility lists. */
import {compareText} from '../core/text';
import {TICKET_PRIORITIES, type TicketPriority} from '../tickets/records';
import type {WorkOrderState} from './workOrder';

/** `mine` selects the operator's own unfinished work. */
export type WorkOrderFilter<State extends WorkOrderState = WorkOrderState> =
  | 'mine'
  | 'unfinished'
  | State;

export interface WorkOrderSummary {
  id: string;
  state: WorkOrderState;
  assigneeId: string | null;
  createdAt: string;
  finishedAt: string | null;
  appointmentAt?: string | null;
  priority?: TicketPriority;
}

/** Sorts after every ISO instant. */
const LATEST_INSTANT = '9999';

function getPriorityRank({priority = 'normal'}: WorkOrderSummary): number {
  return TICKET_PRIORITIES.indexOf(priority);
}

/**
 * Unfinished work comes first: by appointment, then priority, then age.
 * Finished work follows, most recent first.
 */
export function compareWorkOrders(
  left: WorkOrderSummary,
  right: WorkOrderSummary,
): number {
  return (
    compareText(
      right.finishedAt ?? LATEST_INSTANT,
      left.finishedAt ?? LATEST_INSTANT,
    ) ||
    compareText(
      left.appointmentAt ?? LATEST_INSTANT,
      right.appointmentAt ?? LATEST_INSTANT,
    ) ||
    getPriorityRank(right) - getPriorityRank(left) ||
    compareText(left.createdAt, right.createdAt) ||
    compareText(left.id, right.id)
  );
}

export function matchesFilter(
  summary: WorkOrderSummary,
  filter: WorkOrderFilter,
  operatorId: string,
): boolean {
  switch (filter) {
    case 'mine':
      return !summary.finishedAt && summary.assigneeId === operatorId;
    case 'unfinished':
      return !summary.finishedAt;
    default:
      return summary.state === filter;
  }
}

/** The summaries that match `filter`, in list order. */
export function filterWorkOrders<Summary extends WorkOrderSummary>(
  summaries: readonly Summary[],
  filter: WorkOrderFilter,
  operatorId: string,
): Summary[] {
  return summaries
    .filter(summary => matchesFilter(summary, filter, operatorId))
    .sort(compareWorkOrders);
}
