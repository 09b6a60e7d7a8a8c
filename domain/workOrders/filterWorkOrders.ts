/** The filters and the order of ticket and feasibility lists. */
import {compareText} from '../core/text';
import {TICKET_PRIORITIES, type TicketPriority} from '../tickets/records';
import type {WorkOrderState} from './workOrder';

export type StateFilter = WorkOrderState | 'unfinished';

export interface WorkOrderFilter {
  state: StateFilter;
  /** Absent for everybody's work. */
  assigneeId?: string;
}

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
  {state, assigneeId}: WorkOrderFilter,
): boolean {
  const hasState =
    state === 'unfinished' ? !summary.finishedAt : summary.state === state;
  return hasState && (!assigneeId || summary.assigneeId === assigneeId);
}

/** The summaries that match `filter`, in list order. */
export function filterWorkOrders<Summary extends WorkOrderSummary>(
  summaries: readonly Summary[],
  filter: WorkOrderFilter,
): Summary[] {
  return summaries
    .filter(summary => matchesFilter(summary, filter))
    .sort(compareWorkOrders);
}
