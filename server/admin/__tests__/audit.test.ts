import type {SignedInClient} from '../../../dev/server/createApiClient';
import {setUpTestServer} from '../../__tests__/support/setUpTestServer';

const server = setUpTestServer();

async function createRecord(path: string, fields: object) {
  const {status, body} = await server.owner.post(path, fields);
  expect(status).toBe(201);
  return body.item;
}

async function createService() {
  const customer = await createRecord('/customers', {name: 'Ana Souza'});
  return createRecord('/services', {
    customerId: customer.id,
    plan: 'Fibre 300',
    pppoeUser: customer.id,
    pppoePass: 'pppoe-secret',
  });
}

async function fetchEntries(client: SignedInClient, query = {}) {
  const {status, body} = await client.get('/audit', query);
  expect(status).toBe(200);
  return body.items;
}

test('the log requires audit.view', async () => {
  expect((await server.office.get('/audit')).status).toBe(403);
});

test("a record's log says who changed what, newest first", async () => {
  const {id, updatedAt} = await createRecord('/customers', {
    name: 'Ana Souza',
    phone: '555 0100',
  });
  await server.office.patch(`/customers/${id}`, {
    phone: '555 0199',
    baseUpdatedAt: updatedAt,
  });

  expect(await fetchEntries(server.supervisor, {recordId: id})).toMatchObject([
    {
      action: 'updateCustomer',
      operatorId: server.office.operator.id,
      labelFields: {name: 'Ana Souza'},
      before: {phone: '555 0100'},
      after: {phone: '555 0199'},
    },
    {action: 'createCustomer', before: null},
  ]);
});

test('next continues the log without a gap or a repeat', async () => {
  await createService();
  await createService();
  const {body: firstPage} = await server.owner.get('/audit', {limit: 2});
  const secondPage = await fetchEntries(server.owner, {
    limit: 2,
    after: firstPage.next,
  });

  expect([...firstPage.items, ...secondPage]).toEqual(
    await fetchEntries(server.owner, {limit: 4}),
  );
});

test("operatorId selects one operator's changes", async () => {
  await createService();
  await server.supervisor.post('/customers', {name: 'Bruno Reis'});
  const operatorId = server.supervisor.operator.id;

  expect(await fetchEntries(server.owner, {operatorId})).toMatchObject([
    {after: {name: 'Bruno Reis'}},
  ]);
});

test('entries of an unreadable collection are absent under every filter', async () => {
  const {id} = await createService();
  const auditor = await server.signInWith(['audit.view']);

  expect(await fetchEntries(auditor, {recordId: id})).toEqual([]);
  expect(await fetchEntries(auditor, {collection: 'services'})).toEqual([]);
  expect(JSON.stringify(await fetchEntries(auditor))).not.toContain(id);
});

test("entries of another group's stock are absent", async () => {
  for (const {operator} of [server.supervisor, server.technician]) {
    await createRecord('/products', {
      name: `Cable of ${operator.name}`,
      sku: operator.id,
      stockGroupId: operator.stockGroupId,
    });
  }
  expect(
    await fetchEntries(server.supervisor, {collection: 'products'}),
  ).toMatchObject([{after: {name: 'Cable of Sara Kim'}}]);
});

test('pppoePass is masked for a group with service.credentials', async () => {
  const {id} = await createService();
  const [entry] = await fetchEntries(server.owner, {
    collection: 'services',
    recordId: id,
  });
  expect(entry.after.pppoePass).toBe('********');
});

test('pppoePass is absent for a group without service.credentials', async () => {
  const {id, updatedAt} = await createService();
  await server.owner.patch(`/services/${id}`, {
    plan: 'Fibre 600',
    pppoePass: 'another-secret',
    baseUpdatedAt: updatedAt,
  });
  const auditor = await server.signInWith(['audit.view', 'customer.view']);

  const [{before, after}] = await fetchEntries(auditor, {recordId: id});

  expect([before, after]).toEqual([{plan: 'Fibre 300'}, {plan: 'Fibre 600'}]);
});

test("a revoked device appears in its operator's log", async () => {
  const {id} = server.otherTechnician.operator;
  const {body} = await server.owner.get(`/operators/${id}/devices`);
  await server.owner.delete(`/devices/${body.items[0].id}`);

  const [entry] = await fetchEntries(server.supervisor, {recordId: id});

  expect(entry).toMatchObject({
    action: 'revokeDevice',
    operatorId: server.owner.operator.id,
  });
});
