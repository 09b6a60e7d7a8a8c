/** Empties one stock group into another, as part of a larger write. */
import type {WriteContext} from '../core/defineWrite';
import type {RuleReader} from '../core/RecordReader';
import {lockStockGroups, resolveGroupProduct} from './groupProducts';
import type {Product, StockUnit} from './records';
import {getAvailableQuantity} from './selectItems';
import {StockLedger, toStockItem, type StockItem} from './StockLedger';

export interface StockTransfer {
  toGroupId: string;
  sourceProducts: Product[];
  sourceUnits: StockUnit[];
  destinationProducts: Product[];
}

export async function loadStockTransfer(
  reader: RuleReader,
  fromGroupId: string,
  toGroupId: string,
): Promise<StockTransfer> {
  await lockStockGroups(reader, [fromGroupId, toGroupId]);
  return {
    toGroupId,
    sourceProducts: await reader.find('products', 'stockGroupId', fromGroupId),
    destinationProducts: await reader.find(
      'products',
      'stockGroupId',
      toGroupId,
    ),
    sourceUnits: await reader.find('stock-units', 'stockGroupId', fromGroupId),
  };
}

function listItemsOnHand(product: Product, units: StockUnit[]): StockItem[] {
  if (product.serialized) {
    return units
      .filter(unit => unit.productId === product.id && unit.removedAt === null)
      .map(toStockItem);
  }
  return [false, true]
    .map(faulty => ({
      qty: getAvailableQuantity(product, {faulty}),
      faulty,
      serial: null,
    }))
    .filter(item => item.qty > 0);
}

/** Transfers every item, faulty ones included. Within one group it changes nothing. */
export function transferAllStock(
  {toGroupId, sourceProducts, sourceUnits, destinationProducts}: StockTransfer,
  context: WriteContext,
) {
  const ledger = new StockLedger(context);
  const movedProducts = sourceProducts.filter(
    product => product.stockGroupId !== toGroupId,
  );
  for (const product of movedProducts) {
    const destination = resolveGroupProduct(
      toGroupId,
      destinationProducts,
      product,
    );
    for (const item of listItemsOnHand(product, sourceUnits)) {
      ledger.transferItem(product, destination, item, '');
    }
  }
  return ledger.getDrafts();
}
