import {createId} from '../../../domain/core/ids';
import {buildCustomer} from '../../__tests__/support/buildRecords';
import {
  openTransaction,
  waitForBlockedQueries,
} from '../../__tests__/support/locks';
import {pullAll} from '../../__tests__/support/pullAll';
import {createApiClient} from '../../../dev/server/createApiClient';
import {startLocalServer} from '../../../dev/server/startLocalServer';
import {setUpImportServer} from './setUpImportServer';

const {server, importCustomers, listCustomers} = setUpImportServer();

const CSV = 'Name,Document,Phone,Plan\nAna,1,555,Fibre 100';

test('imports need admin.manage', async () => {
  const {status} = await server.supervisor.upload(
    '/imports/customers',
    {},
    CSV,
  );

  expect(status).toBe(403);
});

test('imported records are audited under the operator', async () => {
  await importCustomers(CSV);

  const entries = await server.context.database
    .selectFrom('auditEntries')
    .selectAll()
    .orderBy('id')
    .execute();
  const origin = {
    action: 'importCustomers',
    operatorId: server.owner.operator.id,
  };
  expect(entries).toMatchObject([
    {...origin, collection: 'customers', after: {name: 'Ana'}},
    {...origin, collection: 'services', after: {plan: 'Fibre 100'}},
    {...origin, collection: 'ftth'},
  ]);
});

test("imported records reach a device's next pull", async () => {
  const {cursor} = await pullAll(server.technician);

  await importCustomers(CSV);

  const [customer] = await listCustomers();
  const pull = await pullAll(server.technician, {cursor});
  expect(pull.listIds('customers')).toEqual([customer.id]);
});

test('an import waits for one in another process and adds nothing twice', async () => {
  const otherImport = await openTransaction(
    server.databaseUrl,
    `select pg_advisory_xact_lock(hashtext('imports'));
     insert into customers (id, updated_at, name, document, phone, email, address, status)
     values (gen_random_uuid(), now(), 'Ana', '1', '555', '', '', 'active')`,
  );
  const response = importCustomers(CSV);
  await waitForBlockedQueries(server.databaseUrl, 1);
  await otherImport.commit();

  expect((await response).body.customers).toEqual({created: 0, updated: 0});
  expect(await listCustomers()).toHaveLength(1);
});

test('an edit that commits during an import is kept', async () => {
  await server.insert({customers: [buildCustomer({document: '1'})]});
  const edit = await openTransaction(
    server.databaseUrl,
    "update customers set address = 'New Street'",
  );
  const response = importCustomers(CSV);
  await waitForBlockedQueries(server.databaseUrl, 1);
  await edit.commit();
  await response;

  expect(await listCustomers()).toMatchObject([
    {address: 'New Street', phone: '555'},
  ]);
});

test('a failure while saving leaves nothing behind', async () => {
  const blocker = await openTransaction(
    server.databaseUrl,
    'lock table ftth in share mode',
  );
  const response = importCustomers(CSV);
  await waitForBlockedQueries(server.databaseUrl, 1);
  await blocker.client.query(`
    select pg_cancel_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);
  const {status} = await response;
  await blocker.commit();

  expect(status).toBe(503);
  expect(await listCustomers()).toEqual([]);
});

test('another server reports the progress while the import runs', async () => {
  const otherServer = await startLocalServer(server.databaseUrl);
  const client = createApiClient(otherServer.url, server.owner.token);
  const progressId = createId();
  const blocker = await openTransaction(
    server.databaseUrl,
    'lock table ftth in share mode',
  );
  const response = importCustomers(CSV, {progressId});
  await waitForBlockedQueries(server.databaseUrl, 1);

  const during = await client.get(`/imports/${progressId}/progress`);
  await blocker.commit();
  await response;
  const after = await client.get(`/imports/${progressId}/progress`);
  await otherServer.close();

  expect(during.body.progress.phase).toBe('saving');
  expect(after.body).toEqual({progress: null});
});
