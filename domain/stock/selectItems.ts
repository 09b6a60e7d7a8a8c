/** Checks a requested quantity and its serials against what is on hand. */
import type {Draft} from '../core/defineWrite';
import {accept, refuse, type Refusal, type Result} from '../core/result';
import type {StockUnit} from './records';
import {toSerialKey} from './serialKey';
import type {SerialLocations} from './serialLocations';
import {toStockItem, type StockItem} from './StockLedger';

/** Keeps a quantity within PostgreSQL's integer type. */
const MAX_PRODUCT_QUANTITY = 1_000_000_000;

export interface ItemRequest {
  qty: number;
  serials: readonly string[];
  /** Ignored for a serialized unit on hand, whose record has its condition. */
  faulty: boolean;
}

/** How many items in the given condition are on hand. */
export function getAvailableQuantity(
  product: Pick<Draft<'products'>, 'quantity' | 'faultyQuantity'>,
  {faulty}: {faulty: boolean},
): number {
  return faulty
    ? product.faultyQuantity
    : product.quantity - product.faultyQuantity;
}

function checkSerialList(
  product: Draft<'products'>,
  {qty, serials}: ItemRequest,
): Refusal | undefined {
  if (!product.serialized) {
    return serials.length > 0
      ? refuse('serial_not_tracked', {field: 'serial'})
      : undefined;
  }
  if (serials.length === 0) {
    return refuse('serial_required', {field: 'serial'});
  }
  if (serials.length !== qty) {
    return refuse('serial_count_mismatch', {field: 'qty'});
  }
  const serialKeys = serials.map(toSerialKey);
  const serial = serials.find(
    (candidate, index) => serialKeys.indexOf(toSerialKey(candidate)) < index,
  );
  return serial
    ? refuse('serial_repeated', {field: 'serial', params: {serial}})
    : undefined;
}

/** The items that enter stock. A serial must not be anywhere else. */
export function selectIncomingItems(
  product: Draft<'products'>,
  request: ItemRequest,
  {units, loans}: SerialLocations,
): Result<readonly StockItem[]> {
  const {qty, serials, faulty} = request;
  const refusal = checkSerialList(product, request);
  if (refusal) {
    return refusal;
  }
  if (product.quantity + qty > MAX_PRODUCT_QUANTITY) {
    const max = MAX_PRODUCT_QUANTITY - product.quantity;
    return refuse('above_maximum', {field: 'qty', params: {max}});
  }
  for (const serial of serials) {
    const serialKey = toSerialKey(serial);
    if (units.some(unit => unit.serialKey === serialKey)) {
      return refuse('serial_in_stock', {field: 'serial', params: {serial}});
    }
    if (loans.some(loan => loan.serialKey === serialKey)) {
      return refuse('serial_on_loan', {field: 'serial', params: {serial}});
    }
  }
  return accept(
    product.serialized
      ? serials.map(serial => ({qty: 1, faulty, serial}))
      : [{qty, faulty, serial: null}],
  );
}

/** The items that leave stock. Each must be on hand. */
export function selectOutgoingItems(
  product: Draft<'products'>,
  request: ItemRequest,
  unitsOnHand: readonly StockUnit[],
): Result<readonly StockItem[]> {
  const {qty, serials, faulty} = request;
  const available = product.serialized
    ? product.quantity
    : getAvailableQuantity(product, {faulty});
  if (qty > available) {
    return refuse('exceeds_stock', {field: 'qty', params: {available}});
  }
  const refusal = checkSerialList(product, request);
  if (refusal) {
    return refusal;
  }
  if (!product.serialized) {
    return accept([{qty, faulty, serial: null}]);
  }
  const items: StockItem[] = [];
  for (const serial of serials) {
    const serialKey = toSerialKey(serial);
    const unit = unitsOnHand.find(onHand => onHand.serialKey === serialKey);
    if (unit?.productId !== product.id) {
      return refuse('serial_not_on_hand', {field: 'serial', params: {serial}});
    }
    items.push(toStockItem(unit));
  }
  return accept(items);
}

/** Like `selectOutgoingItems`, for items that a customer receives: none is faulty. */
export function selectWorkingItems(
  product: Draft<'products'>,
  request: ItemRequest,
  unitsOnHand: readonly StockUnit[],
): Result<readonly StockItem[]> {
  const items = selectOutgoingItems(product, request, unitsOnHand);
  const hasOnlyFaultyItems =
    product.quantity > 0 && product.faultyQuantity === product.quantity;
  if (
    hasOnlyFaultyItems ||
    (items.ok && items.value.some(item => item.faulty))
  ) {
    return refuse('unit_faulty', {
      field: product.serialized ? 'serial' : 'productId',
    });
  }
  return items;
}
