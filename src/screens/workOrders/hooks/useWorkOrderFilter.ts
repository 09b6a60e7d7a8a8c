import type {WorkOrderFilter} from '../../../../domain/workOrders/filterWorkOrders';
import type {WorkOrderState} from '../../../../domain/workOrders/workOrder';
import {useActor} from '../../../store/hooks';

export type WorkOrderListParams = {
  /** A state. An absent or unknown value selects unfinished work. */
  filter?: string;
  assignee?: 'me';
};

/** The filter that a list's route params select. `isMineByDefault` applies when they select none. */
export function useWorkOrderFilter(
  {filter, assignee}: WorkOrderListParams,
  states: readonly WorkOrderState[],
  isMineByDefault: boolean,
): WorkOrderFilter {
  const {operatorId} = useActor();
  const isMine = assignee === 'me' || (!filter && isMineByDefault);
  return {
    state: states.find(state => state === filter) ?? 'unfinished',
    assigneeId: isMine ? operatorId : undefined,
  };
}
