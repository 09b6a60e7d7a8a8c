/** A device runs the rules without the records of other stock groups. */
import {NOW} from '../../core/__tests__/createRuleRunner';
import {canReadRecord, selectReadableRecords} from '../../core/access';
import type {AnyWrite} from '../../core/defineWrite';
import {createId} from '../../core/ids';
import {parseWriteRequest} from '../../core/parseWriteRequest';
import type {Actor} from '../../core/permissions';
import {planWrite} from '../../core/planWrite';
import type {RecordReader} from '../../core/RecordReader';
import {createLoan} from '../../loans/createLoan';
import {returnLoan} from '../../loans/returnLoan';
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

function createDeviceReader(actor: Actor): RecordReader {
  const list: RecordReader['list'] = async collection =>
    fixture
      .list(collection)
      .filter(record => canReadRecord(actor, collection, record));
  return {
    list,
    get: async (collection, id) =>
      (await list(collection)).find(record => record.id === id),
    find: async (collection, field, value) =>
      (await list(collection)).filter(record => record[field] === value),
  };
}

/** The records that `actor` may read, or the problem code, on each runner. */
async function planOnBothRunners(actor: Actor, write: AnyWrite, body: object) {
  const request = parseWriteRequest(write, actor, createId(), body);

  async function planWith(reader: RecordReader) {
    const environment = {reader, company: fixture.company, now: NOW};
    const plan = request.ok
      ? await planWrite(request.value, environment)
      : request;
    return plan.ok
      ? selectReadableRecords(actor, plan.value.changes)
      : plan.problem.code;
  }

  return {
    device: await planWith(createDeviceReader(actor)),
    server: await planWith(fixture.reader),
  };
}

function buildTransfer(serial: string) {
  const toGroupId = fixture.otherTechnician.stockGroupId;
  return {
    productId: fixture.onuId,
    type: 'transfer',
    qty: 1,
    serial,
    toGroupId,
  };
}

test('a transfer to a product that the device cannot see gives the same records', async () => {
  const {technician} = fixture;
  await fixture.runAccepted(
    technician,
    createStockMove,
    buildTransfer(FIRST_SERIAL),
  );

  const {device, server} = await planOnBothRunners(
    technician,
    createStockMove,
    buildTransfer(SECOND_SERIAL),
  );

  expect(server).toMatchObject({products: [{quantity: 0}]});
  expect(device).toEqual(server);
});

test("a return of another group's loan gives the same records", async () => {
  const {technician, otherTechnician, customerId, onuId} = fixture;
  const id = createId();
  await fixture.runAccepted(technician, createLoan, {
    id,
    customerId,
    productId: onuId,
    serial: FIRST_SERIAL,
  });

  const {device, server} = await planOnBothRunners(
    otherTechnician,
    returnLoan,
    {id},
  );

  expect(server).toMatchObject({products: [{sku: 'ONU-1', quantity: 1}]});
  expect(device).toEqual(server);
});

test('only the server refuses a serial that another group holds', async () => {
  const {technician, onuId} = fixture;
  await fixture.runAccepted(
    technician,
    createStockMove,
    buildTransfer(FIRST_SERIAL),
  );

  const {device, server} = await planOnBothRunners(
    technician,
    createStockMove,
    {productId: onuId, type: 'in', qty: 1, serial: FIRST_SERIAL},
  );

  expect(device).toMatchObject({products: [{quantity: 2}]});
  expect(server).toBe('serial_in_stock');
});
