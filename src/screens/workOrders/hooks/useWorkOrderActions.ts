import {assignFeasibility} from '../../../../domain/feasibility/assignFeasibility';
import {changeFeasibilityState} from '../../../../domain/feasibility/changeFeasibilityState';
import type {AnyWrite} from '../../../../domain/core/defineWrite';
import type {ParentType} from '../../../../domain/history/parents';
import {assignTicket} from '../../../../domain/tickets/assignTicket';
import {changeTicketState} from '../../../../domain/tickets/changeTicketState';
import {
  canTransition,
  isFinished,
  type WorkOrder,
  type WorkOrderState,
} from '../../../../domain/workOrders/workOrder';
import {useToast} from '../../../components';
import {useActor, usePermission, useSubmitWrite} from '../../../store/hooks';

const ASSIGNMENT_WRITES: Record<ParentType, AnyWrite> = {
  ticket: assignTicket,
  feasibility: assignFeasibility,
};

export const TRANSITION_WRITES: Record<ParentType, AnyWrite> = {
  ticket: changeTicketState,
  feasibility: changeFeasibilityState,
};

/** The one-tap changes of a work order, and whether the operator may make them. */
export function useWorkOrderActions(workOrder: WorkOrder) {
  const {type, id} = workOrder;
  const {operatorId} = useActor();
  const submitWrite = useSubmitWrite();
  const toast = useToast();
  const isUnfinished = !isFinished(workOrder);
  const canChangeState = usePermission(`${type}.state`) && isUnfinished;
  const canEdit = usePermission(`${type}.create`) && isUnfinished;
  const canAssign = usePermission('ticket.assign') && isUnfinished;

  async function submitChange(write: AnyWrite, fields: object) {
    const outcome = await submitWrite(write, {id, ...fields});
    toast.showOutcome(outcome);
  }

  function assignTo(assigneeId: string) {
    return submitChange(ASSIGNMENT_WRITES[type], {assigneeId});
  }

  return {
    canEdit,
    canAssign,
    canTake: canChangeState && workOrder.assigneeId === null,
    canChangeTo: (to: WorkOrderState) =>
      canChangeState && canTransition(workOrder, to),
    assignTo,
    assignToSelf: () => assignTo(operatorId),
    changeState: (to: WorkOrderState) =>
      submitChange(TRANSITION_WRITES[type], {to}),
  };
}
