import {z} from 'zod';
import {lockCompany} from '../admin/lockCompany';
import {defineWrite} from '../core/defineWrite';
import {createLineSchema, idSchema} from '../core/fields';
import type {RuleReader} from '../core/RecordReader';
import {accept, refuse} from '../core/result';
import {foldText} from '../core/text';
import {MAX_MOVE_QUANTITY, serialListSchema} from './fields';
import {lockStockGroups} from './groupProducts';
import type {Product} from './records';
import {selectIncomingItems} from './selectItems';
import {loadSerialLocations} from './serialLocations';
import {StockLedger} from './StockLedger';

const nameSchema = createLineSchema(120).min(1);

export const createProduct = defineWrite({
  name: 'createProduct',
  route: 'POST /products',
  summary: 'Add a product to a stock group',
  permission: 'admin.manage',
  collection: 'products',
  operation: 'create',
  requiresConnection: true,
  input: z.strictObject({
    id: idSchema,
    name: nameSchema,
    sku: createLineSchema(64).min(1),
    stockGroupId: idSchema,
    serialized: z.boolean().default(false),
    /** The opening quantity, which is recorded as an `in` move. */
    quantity: z.int().min(0).max(MAX_MOVE_QUANTITY).default(0),
    serials: serialListSchema,
  }),
  async load(reader, {sku, stockGroupId, serials}) {
    await lockCompany(reader);
    await lockStockGroups(reader, [stockGroupId]);
    const products = await reader.list('products');
    return {
      sameSkuProducts: products.filter(
        product => foldText(product.sku) === foldText(sku),
      ),
      locations: await loadSerialLocations(reader, serials),
    };
  },
  decide(
    {sameSkuProducts, locations},
    {quantity, serials, ...fields},
    context,
  ) {
    if (
      sameSkuProducts.some(other => other.stockGroupId === fields.stockGroupId)
    ) {
      return refuse('sku_taken', {field: 'sku'});
    }
    if (sameSkuProducts.some(other => other.serialized !== fields.serialized)) {
      return refuse('sku_tracking_mismatch', {field: 'serialized'});
    }
    const product = {
      ...fields,
      sku: sameSkuProducts[0]?.sku ?? fields.sku,
      quantity: 0,
      faultyQuantity: 0,
    };
    if (quantity === 0 && serials.length === 0) {
      return accept({products: [product]});
    }
    const request = {qty: quantity || serials.length, serials, faulty: false};
    const items = selectIncomingItems(product, request, locations);
    if (!items.ok) {
      return items;
    }
    const ledger = new StockLedger(context);
    for (const item of items.value) {
      ledger.addItem(product, item, {});
    }
    return accept(ledger.getDrafts());
  },
});

async function hasAnyMove(reader: RuleReader, products: Product[]) {
  for (const product of products) {
    const moves = await reader.find('stock-moves', 'productId', product.id);
    if (moves.length > 0) {
      return true;
    }
  }
  return false;
}

/** The SKU is fixed, because transfers and returns identify a product by it. */
export const updateProduct = defineWrite({
  name: 'updateProduct',
  route: 'PATCH /products/:id',
  summary: 'Edit a product in every stock group that has its SKU',
  permission: 'admin.manage',
  collection: 'products',
  operation: 'update',
  requiresConnection: true,
  input: z.strictObject({
    id: idSchema,
    name: nameSchema.optional(),
    serialized: z.boolean().optional(),
  }),
  async load(reader, {id, serialized}) {
    const target = await reader.getRequired('products', id);
    const products = await reader.find('products', 'sku', target.sku);
    const changesTracking = serialized === !target.serialized;
    return {
      products,
      isTrackingChangeBlocked:
        changesTracking && (await hasAnyMove(reader, products)),
    };
  },
  decide({products, isTrackingChangeBlocked}, {name, serialized}) {
    if (isTrackingChangeBlocked) {
      return refuse('product_has_moves', {field: 'serialized'});
    }
    return accept({
      products: products.map(product => ({
        ...product,
        name: name ?? product.name,
        serialized: serialized ?? product.serialized,
      })),
    });
  },
});
