import type {RecordReader} from '../core/RecordReader';
import type {Feasibility} from '../feasibility/records';
import type {Product} from '../stock/records';
import type {Ticket} from '../tickets/records';
import {
  listAssigneePermissions,
  listOperatorsWith,
} from '../workOrders/assignment';
import {
  isFinished,
  toWorkOrder,
  type WorkOrderRecord,
} from '../workOrders/workOrder';
import type {Operator} from './records';

/** What the deactivation of an operator hands over. */
export interface Holdings {
  tickets: Ticket[];
  feasibilities: Feasibility[];
  /** The products on hand. Empty when another active operator shares the stock group. */
  products: Product[];
  /** The operators who may be assigned all of `tickets` and `feasibilities`. */
  eligibleSuccessors: Operator[];
}

function isUnfinished(record: WorkOrderRecord): boolean {
  return !isFinished(toWorkOrder(record));
}

async function loadUnsharedProducts(
  reader: RecordReader,
  {id, stockGroupId}: Operator,
): Promise<Product[]> {
  const isShared = (await reader.list('operators')).some(
    other =>
      other.active && other.id !== id && other.stockGroupId === stockGroupId,
  );
  const products = isShared
    ? []
    : await reader.find('products', 'stockGroupId', stockGroupId);
  return products.filter(product => product.quantity > 0);
}

export async function loadHoldings(
  reader: RecordReader,
  operator: Operator,
): Promise<Holdings> {
  const {id} = operator;
  const tickets = (await reader.find('tickets', 'assigneeId', id)).filter(
    isUnfinished,
  );
  const feasibilities = (
    await reader.find('feasibilities', 'assigneeId', id)
  ).filter(isUnfinished);
  const candidates = await listOperatorsWith(
    reader,
    [...tickets, ...feasibilities].flatMap(record =>
      listAssigneePermissions(toWorkOrder(record).type),
    ),
  );
  return {
    tickets,
    feasibilities,
    products: await loadUnsharedProducts(reader, operator),
    eligibleSuccessors: candidates.filter(other => other.id !== id),
  };
}
