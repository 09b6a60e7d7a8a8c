import {createId} from '../../core/ids';
import {
  createStockFixture,
  FIRST_SERIAL,
  SECOND_SERIAL,
  type StockFixture,
} from '../../stock/__tests__/createStockFixture';
import {createLoan} from '../createLoan';
import {returnLoan} from '../returnLoan';

const LOAN_ID = createId();

let fixture: StockFixture;

beforeEach(async () => {
  fixture = await createStockFixture();
});

function lendProduct(
  productId: string,
  fields: object = {},
  actor = fixture.technician,
) {
  return fixture.run(actor, createLoan, {
    customerId: fixture.customerId,
    productId,
    ...fields,
  });
}

function returnItem(fields: object = {}, actor = fixture.technician) {
  return fixture.run(actor, returnLoan, {id: LOAN_ID, ...fields});
}

describe('lending', () => {
  test('takes the unit out of stock, in any spelling of its serial', async () => {
    await lendProduct(fixture.onuId, {id: LOAN_ID, serial: 'hwtc 4f21a9c0'});
    expect(fixture.get('loans', LOAN_ID)).toMatchObject({
      serial: FIRST_SERIAL,
      state: 'loaned',
    });
    expect(fixture.listSerialsOnHand(fixture.technician)).toEqual([
      SECOND_SERIAL,
    ]);
  });

  test('needs a serial for a serialized product', async () => {
    expect(await lendProduct(fixture.onuId)).toMatchObject({
      problem: {code: 'serial_required'},
    });
  });

  test('stops when the stock is empty', async () => {
    await lendProduct(fixture.routerId);
    await lendProduct(fixture.routerId);
    expect(await lendProduct(fixture.routerId)).toMatchObject({
      problem: {code: 'exceeds_stock'},
    });
  });

  test("is refused from another group's stock", async () => {
    expect(
      await lendProduct(fixture.routerId, {}, fixture.otherTechnician),
    ).toMatchObject({problem: {code: 'forbidden'}});
  });
});

describe('returning', () => {
  test("puts the unit into the collector's stock", async () => {
    await lendProduct(fixture.onuId, {id: LOAN_ID, serial: FIRST_SERIAL});
    await returnItem({}, fixture.otherTechnician);
    expect(fixture.get('loans', LOAN_ID).state).toBe('returned');
    expect(fixture.listSerialsOnHand(fixture.otherTechnician)).toEqual([
      FIRST_SERIAL,
    ]);
  });

  test('works once', async () => {
    await lendProduct(fixture.routerId, {id: LOAN_ID});
    await returnItem();
    expect(await returnItem()).toMatchObject({
      problem: {code: 'loan_already_returned'},
    });
  });
});

describe('faulty items', () => {
  test('a unit returned faulty cannot be lent', async () => {
    await lendProduct(fixture.onuId, {id: LOAN_ID, serial: FIRST_SERIAL});
    await returnItem({faulty: true});
    expect(
      await lendProduct(fixture.onuId, {serial: FIRST_SERIAL}),
    ).toMatchObject({problem: {code: 'unit_faulty'}});
  });

  test('a faulty item without a serial cannot be lent', async () => {
    await lendProduct(fixture.routerId, {id: LOAN_ID});
    await lendProduct(fixture.routerId);
    await returnItem({faulty: true});
    expect(await lendProduct(fixture.routerId)).toMatchObject({
      problem: {code: 'unit_faulty'},
    });
  });
});
