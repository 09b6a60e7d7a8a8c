import {createId} from '../../core/ids';
import {createTicket} from '../../tickets/createTicket';
import {createStockMove} from '../createStockMove';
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

function moveRouters(fields: object, actor = fixture.technician) {
  return fixture.run(actor, createStockMove, {
    productId: fixture.routerId,
    qty: 1,
    ...fields,
  });
}

function moveOnus(fields: object) {
  return fixture.run(fixture.technician, createStockMove, {
    productId: fixture.onuId,
    qty: 1,
    ...fields,
  });
}

describe('quantities', () => {
  test.each([
    ['in', 5, 7],
    ['out', 2, 0],
  ])('%s of %i leaves %i', async (type, qty, expectedQuantity) => {
    await moveRouters({type, qty});
    expect(fixture.get('products', fixture.routerId).quantity).toBe(
      expectedQuantity,
    );
  });

  test('an out move cannot exceed the quantity on hand', async () => {
    expect(await moveRouters({type: 'out', qty: 3})).toMatchObject({
      problem: {code: 'exceeds_stock', params: {available: 2}},
    });
  });

  test('a transfer cannot exceed the quantity on hand', async () => {
    const toGroupId = fixture.otherTechnician.stockGroupId;
    expect(
      await moveRouters({type: 'transfer', qty: 3, toGroupId}),
    ).toMatchObject({problem: {code: 'exceeds_stock'}});
  });

  test.each([0, -1, 1.5, 1_000_001])('a qty of %d is invalid', async qty => {
    expect(await moveRouters({type: 'in', qty})).toMatchObject({
      problem: {code: 'invalid_input'},
    });
  });

  test('faulty items are counted apart from working ones', async () => {
    await moveRouters({type: 'in', qty: 3, faulty: true});
    await moveRouters({type: 'out', qty: 2, faulty: true});
    expect(fixture.get('products', fixture.routerId)).toMatchObject({
      quantity: 3,
      faultyQuantity: 1,
    });
  });
});

describe('permissions', () => {
  test("a technician cannot move another group's stock", async () => {
    expect(
      await moveRouters({type: 'out'}, fixture.otherTechnician),
    ).toMatchObject({problem: {code: 'forbidden'}});
  });

  test("an administrator can move another group's stock", async () => {
    await moveRouters({type: 'out'}, fixture.owner);
    expect(fixture.get('products', fixture.routerId).quantity).toBe(1);
  });

  test('a loan move needs loan.manage', async () => {
    const actor = {...fixture.technician, permissions: ['stock.move'] as const};
    expect(
      await moveRouters({type: 'loan', customerId: fixture.customerId}, actor),
    ).toMatchObject({problem: {code: 'forbidden'}});
  });
});

describe('transfers', () => {
  test('transfers arrive in one product with the same SKU', async () => {
    const toGroupId = fixture.otherTechnician.stockGroupId;
    await moveRouters({type: 'transfer', toGroupId});
    await moveRouters({type: 'transfer', toGroupId});
    expect(fixture.findProduct(fixture.otherTechnician, 'RTR-1')).toMatchObject(
      {name: 'Router', quantity: 2},
    );
  });

  test('a transferred serial leaves one group and enters the other', async () => {
    const toGroupId = fixture.otherTechnician.stockGroupId;
    await moveOnus({type: 'transfer', serial: FIRST_SERIAL, toGroupId});
    expect(fixture.listSerialsOnHand(fixture.technician)).toEqual([
      SECOND_SERIAL,
    ]);
    expect(fixture.listSerialsOnHand(fixture.otherTechnician)).toEqual([
      FIRST_SERIAL,
    ]);
  });

  test('a transfer to the same group is refused', async () => {
    const toGroupId = fixture.technician.stockGroupId;
    expect(await moveRouters({type: 'transfer', toGroupId})).toMatchObject({
      problem: {code: 'same_stock_group'},
    });
  });

  test('an out move that names a destination is refused', async () => {
    const toGroupId = fixture.otherTechnician.stockGroupId;
    expect(await moveRouters({type: 'out', toGroupId})).toMatchObject({
      problem: {code: 'not_for_move_type'},
    });
  });
});

describe('serials', () => {
  test.each([
    [{type: 'in'}, 'serial_required'],
    [{type: 'out', serial: ''}, 'serial_required'],
    [{type: 'out', serial: 'ZTEG00000001'}, 'serial_not_on_hand'],
    [{type: 'out', qty: 2, serial: FIRST_SERIAL}, 'serial_count_mismatch'],
    [{type: 'in', qty: 2, serials: ['ab-1', 'AB1']}, 'serial_repeated'],
    [{type: 'in', serial: 'hwtc-4f21 a9c0'}, 'serial_in_stock'],
    [{type: 'in', serial: '485754434F21A9C0'}, 'serial_in_stock'],
  ])('%j is refused with %s', async (fields, code) => {
    expect(await moveOnus(fields)).toMatchObject({problem: {code}});
  });

  test('a serial on loan cannot come in', async () => {
    await moveOnus({
      type: 'loan',
      serial: FIRST_SERIAL,
      customerId: fixture.customerId,
    });
    expect(await moveOnus({type: 'in', serial: FIRST_SERIAL})).toMatchObject({
      problem: {code: 'serial_on_loan'},
    });
  });

  test('a serial that went out can come in again', async () => {
    await moveOnus({type: 'out', serial: FIRST_SERIAL});
    expect(await moveOnus({type: 'in', serial: FIRST_SERIAL})).toMatchObject({
      ok: true,
    });
  });

  test('a product without serials refuses one', async () => {
    expect(await moveRouters({type: 'in', serial: 'A1'})).toMatchObject({
      problem: {code: 'serial_not_tracked'},
    });
  });
});

describe('loans and materials', () => {
  test('a loan move creates the loan', async () => {
    const {customerId} = fixture;
    await moveOnus({type: 'loan', serial: FIRST_SERIAL, customerId});
    expect(fixture.list('loans')).toMatchObject([
      {customerId, serial: FIRST_SERIAL, state: 'loaned'},
    ]);
  });

  test('a loan move has a qty of 1', async () => {
    expect(
      await moveRouters({type: 'loan', qty: 2, customerId: fixture.customerId}),
    ).toMatchObject({problem: {code: 'loan_quantity_not_one'}});
  });

  test("material taken for a ticket enters the ticket's history", async () => {
    const ticketId = createId();
    await fixture.runAccepted(fixture.office, createTicket, {
      id: ticketId,
      customerId: fixture.customerId,
      category: 'No signal',
    });
    await moveRouters({type: 'out', qty: 2, ticketId});
    expect(fixture.list('history')).toContainEqual(
      expect.objectContaining({
        parentId: ticketId,
        material: {productName: 'Router', qty: 2, serial: null},
      }),
    );
  });
});
