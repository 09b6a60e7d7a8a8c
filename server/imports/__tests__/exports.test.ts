import {parse} from 'csv-parse/sync';
import {NIL} from 'uuid';
import {
  buildCustomer,
  buildFtth,
  buildInvoice,
  buildMapFeature,
  buildService,
} from '../../__tests__/support/buildRecords';
import {setUpImportServer} from './setUpImportServer';

const {server, importCustomers, listCustomers, listServices} =
  setUpImportServer();

const box = buildMapFeature({label: 'CTO-01'});
const customer = buildCustomer({
  name: '=SUM(1;2)',
  document: '007',
  phone: '+55 11 5555',
  address: '@Rua "A", 12',
  lat: -23.550521,
  lng: -46.633309,
});
const secondAccount = buildCustomer({
  name: 'Zoë Núñez',
  document: '007',
  status: 'suspended',
});
const service = buildService({
  customerId: customer.id,
  plan: '-50% plan',
  status: 'pending',
  lat: 1.5,
  lng: 2.5,
});

beforeEach(() =>
  server.insert({
    'map-features': [box],
    customers: [customer, secondAccount],
    services: [service],
    ftth: [
      buildFtth({
        serviceId: service.id,
        ctoId: box.id,
        port: 3,
        onuSerial: 'HWTC00000001',
        vlan: 100,
        olt: 'Unregistered OLT',
      }),
    ],
  }),
);

async function readExport(path: string) {
  return parse((await server.owner.get(path)).body, {bom: true, columns: true});
}

test('text that starts like a formula gets an apostrophe, and numbers do not', async () => {
  expect(await readExport('/exports/customers')).toContainEqual(
    expect.objectContaining({
      Name: "'=SUM(1;2)",
      Phone: "'+55 11 5555",
      Address: '\'@Rua "A", 12',
      Plan: "'-50% plan",
      Latitude: '-23.550521',
      'Splitter box': 'CTO-01',
      Port: '3',
    }),
  );
});

test('the customer export has each row once, from the lowest id on', async () => {
  await server.insert({customers: [buildCustomer({id: NIL})]});

  const rows = await readExport('/exports/customers');

  expect(rows.map(row => row['Lastspan customer ID'])).toEqual(
    [NIL, customer.id, secondAccount.id].sort(),
  );
});

test('the customer export has no PPPoE password', async () => {
  const {body} = await server.owner.get('/exports/customers');

  expect(body.toString()).toContain(service.pppoeUser);
  expect(body.toString()).not.toContain(service.pppoePass);
});

test.each([
  ['en', 'en-US'],
  ['es', 'es-AR'],
  ['pt-BR', 'pt-BR'],
])(
  'the customer export in %s imports again unchanged',
  async (language, locale) => {
    await server.context.pool.query(
      'update company set language = $1, number_locale = $2',
      [language, locale],
    );
    const file = await server.owner.get('/exports/customers');

    const {body} = await importCustomers(file.body);

    expect(body.columns.filter(({field}) => field === null)).toEqual([]);
    expect(body.counts).toEqual({
      created: 0,
      updated: 0,
      unchanged: 2,
      skipped: 0,
      refused: 0,
    });
  },
);

test('the customer export recreates its records on an empty server', async () => {
  const file = await server.owner.get('/exports/customers');
  await server.context.pool.query(
    'delete from ftth; delete from services; delete from customers',
  );

  await importCustomers(file.body);

  const updatedAt = expect.any(String);
  expect(new Set(await listCustomers())).toEqual(
    new Set([
      {...customer, updatedAt},
      {...secondAccount, updatedAt},
    ]),
  );
  expect(await listServices()).toEqual([
    {...service, updatedAt, pppoePass: ''},
  ]);
});

test("the invoice export has exact amounts and dates in the company's zone", async () => {
  await server.context.pool.query(
    "update company set time_zone = 'America/Sao_Paulo'",
  );
  const paidAt = '2020-01-06T01:00:00.000Z';
  await server.insert({
    invoices: [
      buildInvoice({
        number: 1001,
        customerId: customer.id,
        amount: 123405,
        description: '=1+1',
        paid: true,
        paidAt,
        finishedAt: paidAt,
        paymentMethod: 'cash',
      }),
    ],
  });

  expect(await readExport('/exports/invoices')).toMatchObject([
    {
      Number: '1001',
      Customer: "'=SUM(1;2)",
      Description: "'=1+1",
      Amount: '1234.05',
      Currency: 'USD',
      'Due date': '2020-01-10',
      Status: 'Paid',
      'Payment date': '2020-01-05',
      'Payment method': 'Cash',
    },
  ]);
});

test.each(['customers', 'invoices'])(
  'exporting %s needs admin.manage',
  async name => {
    expect((await server.supervisor.get(`/exports/${name}`)).status).toBe(403);
  },
);
