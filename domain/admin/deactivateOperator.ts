import {z} from 'zod';
import {
  defineWrite,
  type DraftSet,
  type WriteContext,
} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {accept, refuse} from '../core/result';
import {createHistoryEntry} from '../history/createHistoryEntry';
import {createNotifications} from '../notifications/createNotifications';
import {loadStockTransfer, transferAllStock} from '../stock/transferAllStock';
import {getParentFields, toWorkOrder} from '../workOrders/workOrder';
import {loadHoldings, type Holdings} from './holdings';
import {keepsAdministrator, loadStaff} from './staff';

/** Each work order keeps its state, and gets a history entry and a notification. */
function reassignWorkOrders(
  {tickets, feasibilities}: Holdings,
  assigneeId: string,
  context: WriteContext,
): DraftSet {
  const workOrders = [...tickets, ...feasibilities].map(toWorkOrder);
  return {
    tickets: tickets.map(ticket => ({...ticket, assigneeId})),
    feasibilities: feasibilities.map(request => ({...request, assigneeId})),
    history: workOrders.map(workOrder =>
      createHistoryEntry(context, {
        ...getParentFields(workOrder),
        kind: 'assignment',
        assigneeId,
      }),
    ),
    notifications: workOrders.flatMap(workOrder =>
      createNotifications(context, 'assigned', workOrder, [assigneeId]),
    ),
  };
}

export const deactivateOperator = defineWrite({
  name: 'deactivateOperator',
  route: 'POST /operators/:id/deactivation',
  summary: "End an operator's access and hand over their work and stock",
  permission: 'admin.manage',
  collection: 'operators',
  operation: 'action',
  requiresConnection: true,
  input: z.strictObject({
    id: idSchema,
    /** Receives the unfinished tickets and feasibility requests. */
    successorId: idSchema.nullable().default(null),
    /** Receives the stock. Defaults to the successor's stock group. */
    toStockGroupId: idSchema.nullable().default(null),
  }),
  async load(reader, {id, successorId, toStockGroupId}) {
    const staff = await loadStaff(reader);
    const operator = await reader.getRequired('operators', id);
    const holdings = await loadHoldings(reader, operator);
    const successor = holdings.eligibleSuccessors.find(
      candidate => candidate.id === successorId,
    );
    const destinationId = toStockGroupId ?? successor?.stockGroupId;
    const stockTransfer =
      destinationId && holdings.products.length > 0
        ? await loadStockTransfer(reader, operator.stockGroupId, destinationId)
        : undefined;
    return {staff, operator, holdings, successor, stockTransfer};
  },
  decide(loaded, {successorId}, context) {
    const {staff, holdings, successor, stockTransfer} = loaded;
    const operator = {...loaded.operator, active: false};
    const hasWorkOrders =
      holdings.tickets.length + holdings.feasibilities.length > 0;

    if (!keepsAdministrator(staff, {operator})) {
      return refuse('last_administrator');
    }
    if (successorId && !successor) {
      return refuse('successor_not_eligible', {field: 'successorId'});
    }
    if (hasWorkOrders && !successor) {
      return refuse('successor_required', {field: 'successorId'});
    }
    if (holdings.products.length > 0 && !stockTransfer) {
      return refuse('stock_destination_required', {field: 'toStockGroupId'});
    }
    return accept({
      ...(stockTransfer && transferAllStock(stockTransfer, context)),
      ...(successor && reassignWorkOrders(holdings, successor.id, context)),
      operators: [operator],
    });
  },
});
