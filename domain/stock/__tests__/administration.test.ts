import {z} from 'zod';
import {defineWrite} from '../../core/defineWrite';
import {idSchema} from '../../core/fields';
import {accept} from '../../core/result';
import {createStockMove} from '../createStockMove';
import {createProduct, updateProduct} from '../productWrites';
import {createStockGroup, updateStockGroup} from '../stockGroupWrites';
import {loadStockTransfer, transferAllStock} from '../transferAllStock';
import {
  createStockFixture,
  FIRST_SERIAL,
  SECOND_SERIAL,
  type StockFixture,
} from './createStockFixture';

let fixture: StockFixture;

beforeEach(async () => {
  fixture = await createStockFixture();
});

describe('products', () => {
  function addRouterProduct(fields: object = {}) {
    return fixture.run(fixture.owner, createProduct, {
      name: 'Router',
      sku: 'rtr-1',
      stockGroupId: fixture.otherTechnician.stockGroupId,
      ...fields,
    });
  }

  test('a group holds a SKU once, in any case', async () => {
    const {stockGroupId} = fixture.technician;
    expect(await addRouterProduct({stockGroupId})).toMatchObject({
      problem: {code: 'sku_taken'},
    });
  });

  test('a SKU keeps the spelling that other groups use', async () => {
    await addRouterProduct();
    expect(fixture.findProduct(fixture.otherTechnician, 'RTR-1')).toMatchObject(
      {quantity: 0},
    );
  });

  test('a SKU is serialized in all groups or in none', async () => {
    expect(await addRouterProduct({serialized: true})).toMatchObject({
      problem: {code: 'sku_tracking_mismatch'},
    });
  });

  test('a new name reaches every group', async () => {
    await addRouterProduct();
    await fixture.runAccepted(fixture.owner, updateProduct, {
      id: fixture.routerId,
      name: 'Wi-Fi router',
    });
    expect(fixture.findProduct(fixture.otherTechnician, 'RTR-1')?.name).toBe(
      'Wi-Fi router',
    );
  });

  test('serialized cannot change after the first move', async () => {
    const problem = await fixture.runRefused(fixture.owner, updateProduct, {
      id: fixture.routerId,
      serialized: true,
    });
    expect(problem.code).toBe('product_has_moves');
  });
});

describe('stock groups', () => {
  test('two groups cannot share a name', async () => {
    const problem = await fixture.runRefused(fixture.owner, createStockGroup, {
      name: 'LUÍS',
    });
    expect(problem.code).toBe('stock_group_name_taken');
  });

  test('a group can change the spelling of its own name', async () => {
    const id = fixture.technician.stockGroupId;
    await fixture.runAccepted(fixture.owner, updateStockGroup, {
      id,
      name: 'Luís',
    });
    expect(fixture.get('stock-groups', id).name).toBe('Luís');
  });
});

describe('transferAllStock', () => {
  const emptyStockGroup = defineWrite({
    name: 'emptyStockGroup',
    route: 'POST /stock-groups/:id/empty',
    summary: 'Runs transferAllStock',
    permission: 'admin.manage',
    collection: 'stock-groups',
    operation: 'action',
    input: z.strictObject({id: idSchema, toGroupId: idSchema}),
    load: (reader, {id, toGroupId}) => loadStockTransfer(reader, id, toGroupId),
    decide: (transfer, _input, context) =>
      accept(transferAllStock(transfer, context)),
  });

  test('moves working items, faulty items and serials', async () => {
    const {technician, otherTechnician, owner, routerId} = fixture;
    await fixture.runAccepted(technician, createStockMove, {
      productId: routerId,
      type: 'in',
      qty: 1,
      faulty: true,
    });
    await fixture.runAccepted(owner, emptyStockGroup, {
      id: technician.stockGroupId,
      toGroupId: otherTechnician.stockGroupId,
    });
    expect(fixture.get('products', routerId).quantity).toBe(0);
    expect(fixture.findProduct(otherTechnician, 'RTR-1')).toMatchObject({
      quantity: 3,
      faultyQuantity: 1,
    });
    expect(fixture.listSerialsOnHand(otherTechnician)).toEqual([
      FIRST_SERIAL,
      SECOND_SERIAL,
    ]);
  });

  test('changes nothing within one group', async () => {
    const id = fixture.technician.stockGroupId;
    const plan = await fixture.runAccepted(fixture.owner, emptyStockGroup, {
      id,
      toGroupId: id,
    });
    expect(plan.changes).toEqual([]);
  });
});
