/**
 * A client that knows only the documented calls and record fields, on a new
 * installation. It uses no declaration. The tests share their records, in order.
 */
import {randomUUID} from 'node:crypto';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/server/databases';
import {
  startLocalServer,
  type LocalServer,
} from '../../dev/server/startLocalServer';
import {companyOptionsSchema, setUpCompany} from '../commands/setUpCompany';
import {PNG_BYTES} from './support/buildRecords';

const EMAIL = 'ana@provider.example';
const now = new Date().toISOString();
const position = {lat: -23.55, lng: -46.63};

const [
  customerId,
  serviceId,
  invoiceId,
  ticketId,
  feasibilityId,
  productId,
  ctoId,
  groupId,
  vanId,
] = Array.from({length: 9}, () => randomUUID());

let databaseUrl: string;
let server: LocalServer;
let client;

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
  server = await startLocalServer(databaseUrl);
  const options = {
    email: EMAIL,
    name: 'Ana Souza',
    company: 'Fibra Sur',
    'time-zone': 'UTC',
    currency: 'BRL',
  };
  await setUpCompany(server.context, companyOptionsSchema.parse(options));
  client = await server.signIn(EMAIL);
});

afterAll(async () => {
  await server.close();
  await dropDatabase(databaseUrl);
});

/** Whole records by collection, given the signed-in operator. */
const RECORDS = {
  'permission-groups': () => ({
    id: groupId,
    name: 'Field',
    perms: ['customer.edit', 'ticket.state', 'map.view'],
  }),
  'stock-groups': () => ({id: vanId, name: 'Van 9'}),
  operators: () => ({
    email: 'rui@provider.example',
    name: 'Rui Costa',
    groupId,
    stockGroupId: vanId,
  }),
  customers: () => ({
    id: customerId,
    name: 'Bia Lima',
    document: '123.456.789-09',
    phone: '+55 11 5555-0100',
    email: 'bia@customer.example',
    address: '12 Mill Lane',
    lat: null,
    lng: null,
    status: 'active',
  }),
  services: () => ({
    id: serviceId,
    customerId,
    plan: 'Fibre 300',
    status: 'pending',
    pppoeUser: 'bia',
    pppoePass: 's3cret',
    ...position,
  }),
  invoices: () => ({
    id: invoiceId,
    customerId,
    amount: 9990,
    dueDate: now.slice(0, 10),
    description: 'Monthly plan',
    paid: false,
    paidAt: null,
  }),
  tickets: () => ({
    id: ticketId,
    customerId,
    serviceId,
    category: 'Installation',
    description: 'New line',
    priority: 'high',
    state: 'open',
    assigneeId: null,
    resolution: null,
  }),
  feasibilities: () => ({
    id: feasibilityId,
    name: 'Caio Reis',
    phone: '555 0101',
    address: '3 Hill Road',
    ...position,
    state: 'open',
    assigneeId: null,
  }),
  history: ({id}) => ({
    parentType: 'ticket',
    parentId: ticketId,
    operatorId: id,
    fromState: null,
    toState: null,
    note: 'Called ahead',
    at: now,
  }),
  products: ({stockGroupId}) => ({
    id: productId,
    name: 'Router',
    sku: 'RT-1',
    stockGroupId,
    quantity: 5,
    serialized: false,
  }),
  'stock-moves': ({id}) => ({
    productId,
    qty: 1,
    type: 'transfer',
    toGroupId: vanId,
    note: 'Refill',
    operatorId: id,
    at: now,
  }),
  loans: () => ({
    customerId,
    productId,
    serial: '',
    state: 'loaned',
    returnedAt: null,
  }),
  routes: ({id}) => ({
    operatorId: id,
    startedAt: now,
    endedAt: null,
    points: [{...position, speedKmh: 32.4, at: now}],
  }),
  'map-features': () => ({
    id: ctoId,
    kind: 'cto',
    ...position,
    label: 'CTO-1',
    ports: 8,
    usedPorts: [],
  }),
};

/** Fields that a client may send but whose values the server sets. */
const SERVER_FIELDS = {
  customers: {updatedAt: now},
  services: {updatedAt: now},
  invoices: {pdfKey: null},
  tickets: {createdAt: now, updatedAt: now},
  feasibilities: {createdAt: now, updatedAt: now},
  loans: {loanedAt: now},
};

async function sendWithBase(
  method: string,
  path: string,
  fields: object,
  suffix = '',
) {
  const {updatedAt} = (await client.get(path)).body;
  return (
    await client[method](path + suffix, {...fields, baseUpdatedAt: updatedAt})
  ).body;
}

const patchRecord = (path: string, fields: object) =>
  sendWithBase('patch', path, fields);
const sendTransition = (path: string, fields: object) =>
  sendWithBase('post', path, fields, '/transitions');

test.each(Object.keys(RECORDS))('POST /%s takes a whole record', async name => {
  const record = {id: randomUUID(), ...RECORDS[name](client.operator)};
  const {body} = await client.post(`/${name}`, {
    ...record,
    ...SERVER_FIELDS[name],
  });
  expect(body).toMatchObject({item: {id: record.id}, changed: {}});
  expect((await client.get(`/${name}/${record.id}`)).body).toMatchObject(
    record,
  );
});

test.each([...Object.keys(RECORDS), 'attachments', 'notifications', 'olts'])(
  'GET /%s takes the paging parameters',
  async name => {
    const path = `/${name}?updatedSince=2020-01-01T00:00:00Z&after=&limit=50`;
    expect((await client.get(path)).body).toEqual({
      items: expect.any(Array),
      next: null,
    });
  },
);

test.each([
  [`/customers/${customerId}`, {phone: '555 0199'}],
  [`/services/${serviceId}`, {status: 'active'}],
  [`/services/${serviceId}/ftth`, {vlan: 210}],
  [`/invoices/${invoiceId}`, {amount: 8990}],
  [`/tickets/${ticketId}`, {priority: 'low'}],
  [`/feasibilities/${feasibilityId}`, {phone: '555 0199'}],
  [`/products/${productId}`, {name: 'Wi-Fi router'}],
  [`/map-features/${ctoId}`, {ports: 16}],
])('PATCH %# takes back an edited copy of its GET', async (path, edit) => {
  const {body: record} = await client.get(path);
  expect(await patchRecord(path, {...record, ...edit})).toMatchObject({
    item: edit,
  });
});

test.each([
  ['state', `/tickets/${ticketId}`, 'closed'],
  ['paid', `/invoices/${invoiceId}`, true],
  ['quantity', `/products/${productId}`, 99],
])('PATCH refuses a change of %s', async (field, path, value) => {
  const {body: record} = await client.get(path);
  const {errors} = await patchRecord(path, {[field]: value});
  expect(errors).toEqual({[field]: {code: 'unknown_field'}});
  expect((await client.get(path)).body).toEqual(record);
});

describe('FTTH data', () => {
  const path = `/services/${serviceId}/ftth`;

  test('keeps the name of an OLT that is not registered', async () => {
    const ftth = {
      serviceId,
      olt: 'OLT-1',
      ctoId,
      port: 3,
      onuSerial: 'HWTC1A2B3C4D',
      signalDbm: -21.5,
      vlan: 100,
    };
    expect(await patchRecord(path, ftth)).toMatchObject({
      item: {...ftth, provisionState: 'none'},
    });
  });

  test.each([
    ['GET', `${path}/info`],
    ['POST', `/services/${serviceId}/provision`],
  ])('%s on the OLT asks for a registered one', async (method, actionPath) => {
    expect((await client.send(method, actionPath)).body.code).toBe(
      'olt_required',
    );
  });

  test.each(['', '/ports'])(
    'marks its port in GET /map-features/{id}%s',
    async suffix => {
      const {body} = await client.get(`/map-features/${ctoId}${suffix}`);
      expect(body.usedPorts).toEqual([3]);
    },
  );

  test('is provisioned on a registered OLT given by name', async () => {
    await client.post('/olts', {name: 'OLT-1', vendor: 'manual'});
    await patchRecord(path, {olt: 'olt-1'});
    const {body} = await client.send(
      'POST',
      `/services/${serviceId}/provision`,
    );
    expect(body).toMatchObject({item: {provisionState: 'requested'}});
  });
});

test("an invoice's pdfKey leads to its PDF", async () => {
  const {pdfKey} = (await client.get(`/invoices/${invoiceId}`)).body;
  expect(`${(await client.get(`/invoices/${pdfKey}/pdf`)).body}`).toMatch(
    /^%PDF/,
  );
});

test('an invoice is e-mailed with its PDF', async () => {
  await client.post(`/invoices/${invoiceId}/email`, {
    to: 'bia@customer.example',
  });
  const {attachments} = await server.inbox.waitForMessage(
    'bia@customer.example',
  );
  expect(attachments).toMatchObject([{contentType: 'application/pdf'}]);
});

test('an attachment is uploaded and read back', async () => {
  const fields = {
    parentType: 'ticket',
    parentId: ticketId,
    kind: 'signature',
    capturedAt: now,
    ...position,
  };
  const {item} = (await client.upload('/attachments', fields, PNG_BYTES)).body;
  expect(item).toMatchObject({...fields, fileKey: expect.any(String)});
  expect((await client.get(`/attachments/${item.id}/file`)).body).toEqual(
    PNG_BYTES,
  );
});

test('a ticket passes through its states, each with a history entry', async () => {
  const states = [
    'assigned',
    'in_progress',
    'on_hold',
    'in_progress',
    'closed',
  ];
  for (const to of states) {
    await sendTransition(`/tickets/${ticketId}`, {
      to,
      note: 'On site',
      assigneeId: client.operator.id,
      resolution: 'Installed',
      at: now,
    });
  }
  const {items} = (await client.get('/history', {parentId: ticketId})).body;
  const transitions = items.filter(entry => entry.fromState);
  expect(transitions.map(entry => entry.toState).sort()).toEqual(states.sort());
});

test('a feasibility request passes through its states', async () => {
  const path = `/feasibilities/${feasibilityId}`;
  await sendTransition(path, {to: 'in_progress'});
  expect(await sendTransition(path, {to: 'feasible'})).toMatchObject({
    item: {state: 'feasible'},
  });
});

test('GET /notifications takes since', async () => {
  expect((await client.get('/notifications', {since: now})).status).toBe(200);
});

test.each([
  ['customers', 'customers', 'Who,Phone\nDora Melo,555 0102', {name: 'Who'}],
  [
    'map',
    'map-features',
    '<kml><Folder><name>North</name><Placemark><Point><coordinates>-46.6,-23.5</coordinates></Point></Placemark></Folder></kml>',
    {North: 'pole'},
  ],
])(
  'POST /imports/%s saves unless dryRun is set',
  async (kind, name, file, mapping) => {
    const counts = [];
    for (const query of ['?dryRun=true', '']) {
      await client.upload(`/imports/${kind}${query}`, {mapping}, file);
      counts.push((await client.get(`/${name}`)).body.items.length);
    }
    expect(counts).toEqual([1, 2]);
  },
);
