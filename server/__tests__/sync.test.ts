import {DELTA_PAGE_ROWS} from '../sync/readDeltaPage';
import {
  buildCustomer,
  buildFtth,
  buildHistoryEntry,
  buildInvoice,
  buildMapFeature,
  buildProduct,
  buildService,
  buildTicket,
  PAST_INSTANT,
} from './support/buildRecords';
import {openTransaction} from './support/locks';
import {pullAll} from './support/pullAll';
import {setUpTestServer} from './support/setUpTestServer';

const server = setUpTestServer();

const RENAME_CUSTOMER = 'update customers set name = $2 where id = $1';

let customer: ReturnType<typeof buildCustomer>;

beforeEach(async () => {
  const tables =
    'history invoices tickets ftth services customers products map_features';
  await runSql(tables.replace(/\w+/g, 'delete from $&;'));
  customer = buildCustomer();
  await server.insert({customers: [customer]});
});

const runSql = (text: string, values?: unknown[]) =>
  server.context.pool.query(text, values);
const buildCustomers = (length: number) =>
  Array.from({length}, () => buildCustomer());
const getName = ({records}) => records.get(`customers/${customer.id}`)?.name;

describe('a full pull', () => {
  test("starts with the operator's own work orders and their records", async () => {
    const {id: operatorId} = server.technician.operator;
    const [otherCustomer] = buildCustomers(1);
    const service = buildService({customerId: customer.id});
    const ticket = buildTicket({
      customerId: customer.id,
      assigneeId: operatorId,
    });
    const history = [buildHistoryEntry({parentId: ticket.id, operatorId})];
    const ftth = [buildFtth({serviceId: service.id})];
    await server.insert({
      customers: [otherCustomer],
      services: [service],
      tickets: [ticket, buildTicket({customerId: otherCustomer.id})],
      history,
      ftth,
    });
    const {body} = await server.technician.get('/sync');
    expect(body).toMatchObject({reset: true, hasMore: true, progress: 0});
    expect(body.changed).toMatchObject({
      company: [{name: 'Test Fibre'}],
      tickets: [{id: ticket.id}],
      customers: [customer],
      services: [service],
      history,
      ftth,
    });
  });

  test('is complete after two requests for a small provider', async () => {
    const {pages} = await pullAll(server.owner, {format: 'shards'});
    expect(pages[1].progress).toBe(1);
    expect(pages[1].shards).toContainEqual(
      expect.objectContaining({collection: 'customers', lastId: customer.id}),
    );
  });

  test('pages a large collection with rising progress', async () => {
    await server.insert({customers: buildCustomers(10499)});
    const {pages} = await pullAll(server.office, {format: 'shards'});
    const rowCounts = pages
      .flatMap(page => page.shards ?? [])
      .filter(shard => shard.collection === 'customers')
      .map(shard => shard.rowCount);
    expect(rowCounts).toEqual([2000, 2000, 2000, 2000, 2000, 500]);
    expect(pages[1].progress).toBeCloseTo(4000 / 10500, 1);
    expect(pages[2].progress).toBeCloseTo(8000 / 10500, 1);
  });

  test('holds a password that was entered again after the key was lost', async () => {
    const services = ['1', '2'].map(digit =>
      buildService({
        id: `00000000-0000-4000-8000-00000000000${digit}`,
        customerId: customer.id,
      }),
    );
    await server.insert({services});
    await runSql('update services set pppoe_pass = null where id = $1', [
      services[0].id,
    ]);

    const {pages} = await pullAll(server.office, {format: 'shards'});

    expect(JSON.stringify(pages)).toContain(services[1].pppoePass);
  });

  test('omits long-finished tickets and their history', async () => {
    const ticket = buildTicket({
      customerId: customer.id,
      finishedAt: PAST_INSTANT,
    });
    const operatorId = server.office.operator.id;
    const entry = buildHistoryEntry({parentId: ticket.id, operatorId});
    await server.insert({tickets: [ticket], history: [entry]});
    const {listIds} = await pullAll(server.office);
    expect([...listIds('tickets'), ...listIds('history')]).toEqual([]);
  });

  test('continues with what changed after its first page', async () => {
    const {cursor} = (await server.office.get('/sync')).body;
    await runSql(RENAME_CUSTOMER, [customer.id, 'Renamed']);
    const pull = await pullAll(server.office, {cursor, format: 'shards'});
    expect(getName(pull)).toBe('Renamed');
  });
});

describe('a delta', () => {
  test('without changes is one response under 1 KB', async () => {
    const {cursor} = await pullAll(server.owner);
    const {pages} = await pullAll(server.owner, {cursor});
    expect(pages).toEqual([expect.objectContaining({changed: {}})]);
    expect(JSON.stringify(pages).length).toBeLessThan(1000);
  });

  test('includes a transaction that commits after a later one', async () => {
    const start = await pullAll(server.office);
    const late = await openTransaction(server.databaseUrl, RENAME_CUSTOMER, [
      customer.id,
      'Late',
    ]);
    const [early] = buildCustomers(1);
    await server.insert({customers: [early]});
    const before = await pullAll(server.office, {cursor: start.cursor});
    await late.commit();
    const after = await pullAll(server.office, {cursor: before.cursor});
    expect(before.listIds('customers')).toEqual([early.id]);
    expect(after.listIds('customers')).toEqual([customer.id]);
  });

  test('sends each row of a large transaction once', async () => {
    const {cursor} = await pullAll(server.office);
    const customers = buildCustomers(DELTA_PAGE_ROWS + 1);
    const invoice = buildInvoice({customerId: customer.id});
    await server.insert({customers, invoices: [invoice]});
    const {listIds} = await pullAll(server.office, {cursor});
    expect(listIds('customers')).toEqual(customers.map(({id}) => id).sort());
    expect(listIds('invoices')).toEqual([invoice.id]);
  });

  test('converges when rows change between its pages', async () => {
    const start = await pullAll(server.office);
    await server.insert({customers: buildCustomers(DELTA_PAGE_ROWS + 9)});
    const {body} = await server.office.get('/sync', {cursor: start.cursor});
    await runSql("update customers set name = 'Renamed'");
    const rest = await pullAll(server.office, {cursor: body.cursor});
    const next = await pullAll(
      server.office,
      {cursor: rest.cursor},
      rest.records,
    );
    const names = [...next.records.values()].map(record => record.name);
    expect(names).toEqual(Array(DELTA_PAGE_ROWS + 10).fill('Renamed'));
  });

  test('lists a removed map feature under removed', async () => {
    const feature = buildMapFeature();
    await server.insert({'map-features': [feature]});
    const {cursor} = await pullAll(server.office);
    await runSql('update map_features set removed_at = now()');
    const {body} = await server.office.get('/sync', {cursor});
    expect(body.changed).toEqual({});
    expect(body.removed).toEqual({'map-features': [feature.id]});
  });

  test("settles only the operator's own applied writes", async () => {
    const {cursor} = await pullAll(server.office);
    const input = {customerId: customer.id, category: 'Slow'};
    const own = await server.office.post('/tickets', input, {
      idempotencyKey: 'own',
    });
    await server.owner.post('/tickets', input, {idempotencyKey: 'other'});
    const pending = 'own,other,unsent';
    const {body} = await server.office.get('/sync', {cursor, pending});
    expect(body.settled).toEqual({own: own.body});
  });
});

describe('what an operator may not read', () => {
  test.each([
    ['a delta', true, 'records'],
    ['a full pull', false, 'records'],
    ['shards', false, 'shards'],
  ])('is absent from %s', async (_name, hasCursor, format) => {
    const client = await server.signInWith(['customer.view', 'stock.view']);
    const cursor = hasCursor ? (await pullAll(client)).cursor : undefined;
    const {stockGroupId} = server.technician.operator;
    const service = buildService({customerId: customer.id});
    const invoice = buildInvoice({customerId: customer.id});
    const product = buildProduct({stockGroupId});
    await server.insert({
      services: [service],
      invoices: [invoice],
      products: [product],
    });
    const text = JSON.stringify(
      (await pullAll(client, {cursor, format})).pages,
    );
    expect(text).toContain(service.pppoeUser);
    for (const hiddenValue of [service.pppoePass, invoice.id, product.id]) {
      expect(text).not.toContain(hiddenValue);
    }
  });
});

describe('the pull restarts', () => {
  test.each([
    ['nonsense', () => 'not a cursor'],
    ['truncated', (cursor: string) => cursor.slice(0, -1)],
    ['altered', (cursor: string) => `A${cursor.slice(1)}`],
  ])('when the cursor is %s', async (_name, damageCursor) => {
    const cursor = damageCursor((await pullAll(server.office)).cursor);
    expect((await server.office.get('/sync', {cursor})).body.reset).toBe(true);
  });

  test('when the permissions change', async () => {
    const client = await server.signInWith(['customer.view']);
    const {cursor, records} = await pullAll(client);
    await runSql("update permission_groups set perms = '{}' where id = $1", [
      client.operator.groupId,
    ]);
    expect(getName(await pullAll(client, {cursor}, records))).toBeUndefined();
  });

  test('when the stock group changes', async () => {
    const client = await server.signInWith(['stock.view']);
    const {cursor} = await pullAll(client);
    await runSql('update operators set stock_group_id = $2 where id = $1', [
      client.operator.id,
      server.technician.operator.stockGroupId,
    ]);
    expect((await client.get('/sync', {cursor})).body.reset).toBe(true);
  });
});
