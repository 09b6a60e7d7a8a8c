/** A SKU has one product record in each stock group that has held it. */
import type {Draft} from '../core/defineWrite';
import {deriveId} from '../core/ids';
import type {RuleReader} from '../core/RecordReader';
import type {Product} from './records';

/**
 * Runs the writes of a stock group one at a time on the server, so two of them
 * cannot both create its product for a SKU. Id order prevents deadlocks.
 */
export async function lockStockGroups(
  reader: RuleReader,
  stockGroupIds: readonly string[],
): Promise<void> {
  for (const id of [...stockGroupIds].sort()) {
    await reader.getRequired('stock-groups', id);
  }
}

/** The same on every runner, so that an offline return and a transfer agree on it. */
export function deriveProductId(stockGroupId: string, sku: string): string {
  return deriveId('product', stockGroupId, sku);
}

/** The product for `sku` among `groupProducts`, or a new one with no quantity. */
export function resolveGroupProduct(
  stockGroupId: string,
  groupProducts: readonly Product[],
  {sku, name, serialized}: Pick<Product, 'sku' | 'name' | 'serialized'>,
): Draft<'products'> {
  return (
    groupProducts.find(product => product.sku === sku) ?? {
      id: deriveProductId(stockGroupId, sku),
      name,
      sku,
      stockGroupId,
      quantity: 0,
      faultyQuantity: 0,
      serialized,
    }
  );
}
