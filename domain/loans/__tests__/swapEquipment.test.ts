import {createId} from '../../core/ids';
import {createCustomer} from '../../customers/createCustomer';
import {createService} from '../../services/createService';
import {
  createStockFixture,
  FIRST_SERIAL,
  SECOND_SERIAL,
  type StockFixture,
} from '../../stock/__tests__/createStockFixture';
import {createLoan} from '../createLoan';
import {swapEquipment} from '../swapEquipment';

const LOAN_ID = createId();

let fixture: StockFixture;

beforeEach(async () => {
  fixture = await createStockFixture();
  const {technician, customerId, serviceId, onuId} = fixture;
  await fixture.runAccepted(technician, createLoan, {
    id: LOAN_ID,
    customerId,
    productId: onuId,
    serial: FIRST_SERIAL,
  });
  fixture.insert({
    ftth: [
      {
        ...fixture.get('ftth', serviceId),
        onuSerial: FIRST_SERIAL,
        provisionedSerial: FIRST_SERIAL,
        provisionState: 'ok',
      },
    ],
  });
});

function swapOnu(fields: object = {}, actor = fixture.technician) {
  return fixture.run(actor, swapEquipment, {
    id: fixture.serviceId,
    loanId: LOAN_ID,
    productId: fixture.onuId,
    serial: SECOND_SERIAL,
    ...fields,
  });
}

async function createOtherService() {
  const customerId = createId();
  const id = createId();
  await fixture.runAccepted(fixture.office, createCustomer, {
    id: customerId,
    name: 'Bruno Okafor',
  });
  await fixture.runAccepted(fixture.office, createService, {
    id,
    customerId,
    plan: 'Fibre 100',
  });
  return id;
}

test('takes the old unit back and lends the new one', async () => {
  await swapOnu({faulty: true});
  expect(fixture.list('loans')).toMatchObject([
    {serial: FIRST_SERIAL, state: 'returned'},
    {serial: SECOND_SERIAL, state: 'loaned'},
  ]);
  expect(fixture.get('products', fixture.onuId)).toMatchObject({
    quantity: 1,
    faultyQuantity: 1,
  });
});

test('resets provisioning and keeps the serial last provisioned', async () => {
  await swapOnu();
  expect(fixture.get('ftth', fixture.serviceId)).toMatchObject({
    onuSerial: SECOND_SERIAL,
    provisionState: 'none',
    provisionedSerial: FIRST_SERIAL,
  });
});

test('takes nothing back when the old unit is not on loan', async () => {
  await swapOnu({loanId: null});
  expect(fixture.listSerialsOnHand(fixture.technician)).toEqual([]);
});

test('returns nothing when the new unit is not on hand', async () => {
  expect(await swapOnu({serial: 'ZTEG00000001'})).toMatchObject({
    problem: {code: 'serial_not_on_hand'},
  });
  expect(fixture.get('loans', LOAN_ID).state).toBe('loaned');
});

test('refuses a new unit without an ONU serial', async () => {
  expect(
    await swapOnu({productId: fixture.routerId, serial: null}),
  ).toMatchObject({problem: {code: 'serial_not_onu'}});
});

test("refuses another customer's loan", async () => {
  expect(await swapOnu({id: await createOtherService()})).toMatchObject({
    problem: {code: 'loan_of_other_customer'},
  });
});

test('refuses a serial that another service has', async () => {
  const otherFtth = fixture.get('ftth', await createOtherService());
  fixture.insert({ftth: [{...otherFtth, onuSerial: SECOND_SERIAL}]});
  expect(await swapOnu()).toMatchObject({problem: {code: 'onu_serial_taken'}});
});

test('conflicts with a newer edit of the FTTH data', async () => {
  expect(
    await swapOnu({baseUpdatedAt: '2020-01-01T00:00:00.000Z'}),
  ).toMatchObject({problem: {code: 'conflict'}});
});

test('needs ftth.edit', async () => {
  const actor = {
    ...fixture.technician,
    permissions: ['loan.manage', 'customer.view'] as const,
  };
  expect(await swapOnu({}, actor)).toMatchObject({
    problem: {code: 'forbidden'},
  });
});
