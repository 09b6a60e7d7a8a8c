import {createId} from '../../domain/core/ids';
import {resumeSession} from '../auth/sessions';
import {MASKED_VALUE} from '../database/audit';
import {
  buildCustomer,
  buildFtth,
  buildMapFeature,
  buildProduct,
  buildService,
  PAST_INSTANT,
} from './support/buildRecords';
import {dumpTables} from './support/dumpTables';
import {listOutcomes, raceRequests} from './support/locks';
import {setUpTestServer} from './support/setUpTestServer';

const server = setUpTestServer();

const baseUpdatedAt = PAST_INSTANT;

let customerId: string;

beforeEach(async () => {
  const customer = buildCustomer();
  customerId = customer.id;
  await server.insert({customers: [customer]});
});

const createTicket = (idempotencyKey?: string, client = server.office) =>
  client.post('/tickets', {customerId, category: 'Slow'}, {idempotencyKey});
const editCustomer = (fields: object, idempotencyKey?: string) =>
  server.office.patch(
    `/customers/${customerId}`,
    {baseUpdatedAt, ...fields},
    {idempotencyKey},
  );
const listTickets = () =>
  server.context.records.find('tickets', 'customerId', customerId);
const listAuditEntries = (recordId: string) =>
  server.context.database
    .selectFrom('auditEntries')
    .select(['operatorId', 'action', 'before', 'after'])
    .where('recordId', '=', recordId)
    .execute();

async function insertService() {
  const service = buildService({customerId});
  const ftth = buildFtth({serviceId: service.id});
  await server.insert({services: [service], ftth: [ftth]});
  return service.id;
}

describe('idempotency', () => {
  test('a repeat returns the first response and has no effect', async () => {
    const first = await createTicket('key 1');
    const repeat = await createTicket('key 1');
    expect(repeat.body).toEqual(first.body);
    expect(await listTickets()).toHaveLength(1);
  });

  test('simultaneous repeats have one effect', async () => {
    const key = createId();
    const responses = await raceRequests(
      server.databaseUrl,
      Array(4).fill(() => createTicket(key)),
    );
    expect(listOutcomes(responses)).toEqual(Array(4).fill('accepted'));
    expect(await listTickets()).toHaveLength(1);
  });

  test('a repeat returns its own version with the current record', async () => {
    const key = createId();
    const first = await editCustomer({name: 'First'}, key);
    await editCustomer({
      name: 'Later',
      baseUpdatedAt: first.body.item.updatedAt,
    });
    const {body} = await editCustomer({name: 'First'}, key);
    expect(body.item.name).toBe('Later');
    expect(body.versions).toEqual(first.body.versions);
  });

  test('a repeat succeeds after its permission is withdrawn', async () => {
    const client = await server.signInWith(['ticket.create', 'ticket.view']);
    await createTicket('key', client);
    await server.context.pool.query(
      "update permission_groups set perms = '{}' where id = $1",
      [client.operator.groupId],
    );
    expect(await createTicket('key', client)).toMatchObject({
      status: 201,
      body: {item: null},
    });
  });

  test('a refusal does not use up its key', async () => {
    const key = createId();
    expect((await editCustomer({name: ''}, key)).status).toBe(422);
    expect((await editCustomer({name: 'Bo'}, key)).body.item.name).toBe('Bo');
  });

  test('two operators can use the same key', async () => {
    await createTicket('shared', server.office);
    await createTicket('shared', server.technician);
    expect(await listTickets()).toHaveLength(2);
  });

  test('a key that another write has used is refused', async () => {
    const key = createId();
    await createTicket(key);
    const {body} = await editCustomer({name: 'Bo'}, key);
    expect(body.errors).toEqual({'Idempotency-Key': {code: 'invalid_value'}});
  });

  test('requests without a key are separate writes', async () => {
    await Promise.all([createTicket(), createTicket()]);
    const numbers = (await listTickets()).map(ticket => ticket.number);
    expect(new Set(numbers).size).toBe(2);
  });
});

describe('races', () => {
  const editFtth = (serviceId: string, fields: object) => () =>
    server.technician.patch(`/services/${serviceId}/ftth`, {
      baseUpdatedAt,
      ...fields,
    });

  test('of two edits with one base, the loser gets the winner as current', async () => {
    const responses = await raceRequests(server.databaseUrl, [
      () => editCustomer({name: 'One'}),
      () => editCustomer({name: 'Two'}),
    ]);
    const [winner, loser] = responses.sort(
      (left, right) => left.status - right.status,
    );
    expect(loser.status).toBe(409);
    expect(loser.body.current).toEqual(winner.body.item);
  });

  test('one of two services gets a port', async () => {
    const box = buildMapFeature();
    await server.insert({'map-features': [box]});
    const fields = {ctoId: box.id, port: 3};
    const responses = await raceRequests(server.databaseUrl, [
      editFtth(await insertService(), fields),
      editFtth(await insertService(), fields),
    ]);
    expect(listOutcomes(responses)).toEqual(['accepted', 'port_taken']);
  });

  test("a unique violation is reported as the rule's own problem", async () => {
    const fields = {onuSerial: 'HWTC0A1B2C3D'};
    const responses = await raceRequests(server.databaseUrl, [
      editFtth(await insertService(), fields),
      editFtth(await insertService(), fields),
    ]);
    expect(listOutcomes(responses)).toEqual(['accepted', 'onu_serial_taken']);
  });

  test('one of two creates gets an id', async () => {
    const id = createId();
    const responses = await raceRequests(
      server.databaseUrl,
      ['One', 'Two'].map(
        name => () => server.office.post('/customers', {id, name}),
      ),
    );
    expect(listOutcomes(responses)).toEqual(['accepted', 'id_taken']);
  });

  test.each([
    ['/stock-groups', {name: 'Van 9'}, 'stock_group_name_taken'],
    ['/olts', {name: 'North', vendor: 'manual'}, 'olt_name_taken'],
  ])(
    'one of two creates at %s gets a name',
    async (path, input, expectedCode) => {
      const responses = await raceRequests(
        server.databaseUrl,
        Array(2).fill(() => server.owner.post(path, input)),
      );
      expect(listOutcomes(responses)).toEqual(['accepted', expectedCode]);
    },
  );

  test('simultaneous moves take no more than the stock', async () => {
    const {stockGroupId} = server.technician.operator;
    const product = buildProduct({stockGroupId, quantity: 3});
    await server.insert({products: [product]});
    const move = {productId: product.id, type: 'out', qty: 2};
    const responses = await raceRequests(
      server.databaseUrl,
      Array(2).fill(() => server.technician.post('/stock-moves', move)),
    );
    expect(listOutcomes(responses)).toEqual(['accepted', 'exceeds_stock']);
  });
});

describe('audit and secrets', () => {
  const setPassword = (serviceId: string, pppoePass: string) =>
    server.office.patch(`/services/${serviceId}`, {baseUpdatedAt, pppoePass});

  test('an edit records its author and the changed values', async () => {
    await editCustomer({name: 'Ana Lima', address: '12 Mill Lane'});
    expect(await listAuditEntries(customerId)).toEqual([
      {
        operatorId: server.office.operator.id,
        action: 'updateCustomer',
        before: {name: 'Ana Souza'},
        after: {name: 'Ana Lima'},
      },
    ]);
  });

  test('a create is audited with its assigned number', async () => {
    const {id, number} = (await createTicket()).body.item;
    expect(number).toBeGreaterThan(0);
    expect(await listAuditEntries(id)).toMatchObject([
      {before: null, after: {number, category: 'Slow'}},
    ]);
  });

  test('a changed password is audited without its values', async () => {
    const serviceId = await insertService();
    await setPassword(serviceId, 'hunter2');
    expect(await listAuditEntries(serviceId)).toMatchObject([
      {before: {pppoePass: MASKED_VALUE}, after: {pppoePass: MASKED_VALUE}},
    ]);
  });

  test('a password is readable through the API and in no table', async () => {
    const serviceId = await insertService();
    await setPassword(serviceId, 'contraseña-9');
    const {body} = await server.office.get(`/services/${serviceId}`);
    expect(body.pppoePass).toBe('contraseña-9');
    expect(await dumpTables(server.databaseUrl)).not.toContain('contraseña-9');
  });
});

test('the cached company follows an edit by another process', async () => {
  const {getCachedCompany, pool, database} = server.context;
  await createTicket();
  await pool.query("update company set name = 'Renamed Fibre'");
  const session = await resumeSession(database, server.office.token);
  const company = await getCachedCompany(session.companyVersion);
  expect(company.name).toBe('Renamed Fibre');
});
