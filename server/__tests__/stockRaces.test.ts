import {createId} from '../../domain/core/ids';
import {
  buildCustomer,
  buildFtth,
  buildProduct,
  buildService,
} from './support/buildRecords';
import {listOutcomes} from './support/locks';
import {setUpTestServer} from './support/setUpTestServer';

const server = setUpTestServer();

type Client = typeof server.technician;

async function addProduct(
  client: Client,
  fields: Parameters<typeof buildProduct>[0],
) {
  const {stockGroupId} = client.operator;
  const product = buildProduct({stockGroupId, ...fields});
  await server.insert({products: [product]});
  return product;
}

async function addCustomer() {
  const customer = buildCustomer();
  await server.insert({customers: [customer]});
  return customer.id;
}

function createSerial(): string {
  return `HWTC${createId().slice(0, 8).toUpperCase()}`;
}

function postMove(client: Client, productId: string, fields: object) {
  return client.post('/stock-moves', {productId, qty: 1, ...fields});
}

/** A new serialized product of the technician, with one unit on hand. */
async function addUnit() {
  const {id} = await addProduct(server.technician, {
    serialized: true,
    quantity: 0,
  });
  const serial = createSerial();
  await postMove(server.technician, id, {type: 'in', serial});
  return {productId: id, serial};
}

async function listQuantities(client: Client, sku: string): Promise<number[]> {
  const {body} = await client.get('/products', {sku});
  return body.items.map((product: {quantity: number}) => product.quantity);
}

test('concurrent out moves stop at zero', async () => {
  const {id, sku} = await addProduct(server.technician, {quantity: 3});

  const responses = await Promise.all(
    Array.from({length: 8}, () =>
      postMove(server.technician, id, {type: 'out'}),
    ),
  );

  expect(listOutcomes(responses)).toEqual([
    ...Array(3).fill('accepted'),
    ...Array(5).fill('exceeds_stock'),
  ]);
  expect(await listQuantities(server.technician, sku)).toEqual([0]);
});

test('concurrent first transfers of a SKU arrive in one product', async () => {
  const first = await addProduct(server.technician, {});
  const second = await addProduct(server.otherTechnician, {sku: first.sku});
  const transfer = {
    type: 'transfer',
    toGroupId: server.supervisor.operator.stockGroupId,
  };

  await Promise.all([
    postMove(server.technician, first.id, transfer),
    postMove(server.otherTechnician, second.id, transfer),
  ]);

  expect(await listQuantities(server.supervisor, first.sku)).toEqual([2]);
});

test('transfers in opposite directions all succeed', async () => {
  const first = await addProduct(server.technician, {});
  const second = await addProduct(server.otherTechnician, {sku: first.sku});

  const responses = await Promise.all(
    [1, 2, 3].flatMap(qty => [
      postMove(server.technician, first.id, {
        type: 'transfer',
        qty,
        toGroupId: second.stockGroupId,
      }),
      postMove(server.otherTechnician, second.id, {
        type: 'transfer',
        qty,
        toGroupId: first.stockGroupId,
      }),
    ]),
  );

  expect(listOutcomes(responses)).toEqual(Array(6).fill('accepted'));
});

test('two groups cannot both receive one serial', async () => {
  const fields = {serialized: true, quantity: 0};
  const first = await addProduct(server.technician, fields);
  const second = await addProduct(server.otherTechnician, fields);
  const serial = createSerial();

  const responses = await Promise.all([
    postMove(server.technician, first.id, {type: 'in', serial}),
    postMove(server.otherTechnician, second.id, {
      type: 'in',
      serial: serial.toLowerCase(),
    }),
  ]);

  expect(listOutcomes(responses)).toEqual(['accepted', 'serial_in_stock']);
});

test('one unit cannot be lent to two customers', async () => {
  const unit = await addUnit();
  const customerIds = [await addCustomer(), await addCustomer()];

  const responses = await Promise.all(
    customerIds.map(customerId =>
      server.technician.post('/loans', {...unit, customerId}),
    ),
  );

  expect(listOutcomes(responses)).toEqual(['accepted', 'exceeds_stock']);
});

test('two technicians cannot both collect one loan', async () => {
  const {body} = await server.technician.post('/loans', {
    ...(await addUnit()),
    customerId: await addCustomer(),
  });
  const path = `/loans/${body.item.id}/return`;

  const responses = await Promise.all([
    server.technician.post(path, {}),
    server.otherTechnician.post(path, {}),
  ]);

  expect(listOutcomes(responses)).toEqual([
    'accepted',
    'loan_already_returned',
  ]);
});

test('a swap whose new unit has gone changes nothing', async () => {
  const service = buildService({customerId: await addCustomer()});
  const oldUnit = await addUnit();
  const newUnit = await addUnit();
  const ftth = buildFtth({serviceId: service.id, onuSerial: oldUnit.serial});
  await server.insert({services: [service], ftth: [ftth]});
  const {body} = await server.technician.post('/loans', {
    ...oldUnit,
    customerId: service.customerId,
  });
  await postMove(server.technician, newUnit.productId, {
    type: 'out',
    serial: newUnit.serial,
  });

  const response = await server.technician.post(
    `/services/${service.id}/swap`,
    {
      ...newUnit,
      loanId: body.item.id,
      baseUpdatedAt: ftth.updatedAt,
    },
  );

  const {records} = server.context;
  expect(response.body.code).toBe('exceeds_stock');
  expect(await records.get('loans', body.item.id)).toEqual(body.item);
  expect(await records.get('ftth', service.id)).toEqual(ftth);
});
