import {z} from 'zod';
import {
  defineWrite,
  type DraftSet,
  type WriteContext,
} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {hasPermission, type Actor} from '../core/permissions';
import type {RuleReader} from '../core/RecordReader';
import {accept, refuse, type Refusal, type Result} from '../core/result';
import {createHistoryEntry} from '../history/createHistoryEntry';
import {lendItem} from '../loans/loanItems';
import {
  MAX_MOVE_QUANTITY,
  moveNoteSchema,
  optionalSerialSchema,
  serialListSchema,
} from './fields';
import {lockStockGroups, resolveGroupProduct} from './groupProducts';
import {STOCK_MOVE_TYPES, type Product} from './records';
import {
  selectIncomingItems,
  selectOutgoingItems,
  selectWorkingItems,
  type ItemRequest,
} from './selectItems';
import {listUnitKeys, loadSerialLocations} from './serialLocations';
import {StockLedger} from './StockLedger';

const inputSchema = z.strictObject({
  id: idSchema,
  productId: idSchema,
  type: z.enum(STOCK_MOVE_TYPES),
  qty: z.int().min(1).max(MAX_MOVE_QUANTITY),
  serial: optionalSerialSchema,
  /** Moves several units at once. Each gets a move record of its own. */
  serials: serialListSchema,
  faulty: z.boolean().default(false),
  toGroupId: idSchema.nullable().default(null),
  customerId: idSchema.nullable().default(null),
  ticketId: idSchema.nullable().default(null),
  note: moveNoteSchema,
});

type MoveInput = z.output<typeof inputSchema>;
type MoveRecords = Awaited<ReturnType<typeof loadMoveRecords>>;
type MoveRule = (
  records: MoveRecords,
  input: MoveInput,
  context: WriteContext,
) => Result<DraftSet>;

/** The fields that belong to one type of move. */
const TYPE_SPECIFIC_FIELDS = [
  {field: 'toGroupId', type: 'transfer'},
  {field: 'customerId', type: 'loan'},
  {field: 'ticketId', type: 'out'},
] as const;

function toItemRequest({qty, serial, serials, faulty}: MoveInput): ItemRequest {
  return {qty, faulty, serials: serial ? [serial, ...serials] : serials};
}

async function loadMoveRecords(
  reader: RuleReader,
  input: MoveInput,
  {actor}: WriteContext,
) {
  const {productId, customerId, ticketId, toGroupId} = input;
  if (customerId) {
    await reader.getRequired('customers', customerId);
  }
  if (ticketId) {
    await reader.getRequired('tickets', ticketId);
  }
  await lockStockGroups(
    reader,
    toGroupId ? [actor.stockGroupId, toGroupId] : [actor.stockGroupId],
  );
  return {
    product: await reader.getRequired('products', productId),
    destinationProducts: toGroupId
      ? await reader.find('products', 'stockGroupId', toGroupId)
      : [],
    locations: await loadSerialLocations(reader, toItemRequest(input).serials),
  };
}

function isMoveAllowed(actor: Actor, product: Product, input: MoveInput) {
  return (
    (product.stockGroupId === actor.stockGroupId ||
      hasPermission(actor, 'admin.manage')) &&
    (input.type !== 'loan' || hasPermission(actor, 'loan.manage')) &&
    (input.ticketId === null || hasPermission(actor, 'ticket.view'))
  );
}

function checkTypeSpecificFields(input: MoveInput): Refusal | undefined {
  const misplaced = TYPE_SPECIFIC_FIELDS.find(
    ({field, type}) => input[field] !== null && input.type !== type,
  );
  return misplaced && refuse('not_for_move_type', {field: misplaced.field});
}

const decideIn: MoveRule = ({product, locations}, input, context) => {
  const items = selectIncomingItems(product, toItemRequest(input), locations);
  if (!items.ok) {
    return items;
  }
  const ledger = new StockLedger(context, input.id);
  for (const item of items.value) {
    ledger.addItem(product, item, {note: input.note});
  }
  return accept(ledger.getDrafts());
};

const decideOut: MoveRule = ({product, locations}, input, context) => {
  const {ticketId, note} = input;
  const selectItems = ticketId ? selectWorkingItems : selectOutgoingItems;
  const items = selectItems(product, toItemRequest(input), locations.units);
  if (!items.ok) {
    return items;
  }
  const ledger = new StockLedger(context, input.id);
  for (const item of items.value) {
    ledger.removeItem(product, item, 'out', {note, ticketId});
  }
  if (!ticketId) {
    return accept(ledger.getDrafts());
  }
  const history = items.value.map(({qty, serial}, index) =>
    createHistoryEntry(context, {
      id: context.deriveId(`material/${index}`),
      parentType: 'ticket',
      parentId: ticketId,
      kind: 'material',
      material: {productName: product.name, qty, serial},
      note,
    }),
  );
  return accept({...ledger.getDrafts(), history});
};

const decideTransfer: MoveRule = (records, input, context) => {
  const {product, destinationProducts, locations} = records;
  if (!input.toGroupId) {
    return refuse('required', {field: 'toGroupId'});
  }
  if (input.toGroupId === product.stockGroupId) {
    return refuse('same_stock_group', {field: 'toGroupId'});
  }
  const request = toItemRequest(input);
  const items = selectOutgoingItems(product, request, locations.units);
  if (!items.ok) {
    return items;
  }
  const destination = resolveGroupProduct(
    input.toGroupId,
    destinationProducts,
    product,
  );
  const ledger = new StockLedger(context, input.id);
  for (const item of items.value) {
    ledger.transferItem(product, destination, item, input.note);
  }
  return accept(ledger.getDrafts());
};

const decideLoan: MoveRule = ({product, locations}, input, context) => {
  if (!input.customerId) {
    return refuse('required', {field: 'customerId'});
  }
  const ledger = new StockLedger(context, input.id);
  const loan = lendItem(ledger, context, {
    loanId: context.deriveId('loan'),
    customerId: input.customerId,
    product,
    request: toItemRequest(input),
    unitsOnHand: locations.units,
    note: input.note,
  });
  return loan.ok ? accept({...ledger.getDrafts(), loans: [loan.value]}) : loan;
};

const MOVE_RULES = {
  in: decideIn,
  out: decideOut,
  transfer: decideTransfer,
  loan: decideLoan,
};

export const createStockMove = defineWrite({
  name: 'createStockMove',
  route: 'POST /stock-moves',
  summary: 'Move stock in, out, to another stock group or to a customer',
  permission: 'stock.move',
  collection: 'stock-moves',
  operation: 'create',
  dependsOnExistenceOnly: true,
  input: inputSchema,
  load: loadMoveRecords,
  listDependencies: ({locations}) => listUnitKeys(locations),
  decide(records, input, context) {
    if (!isMoveAllowed(context.actor, records.product, input)) {
      return refuse('forbidden');
    }
    return (
      checkTypeSpecificFields(input) ??
      MOVE_RULES[input.type](records, input, context)
    );
  },
});
