import {z} from 'zod';
import {flushPromises} from '../../../dev/testHelpers';
import {updateCustomer} from '../../../domain/customers/updateCustomer';
import {updateService} from '../../../domain/services/updateService';
import {createStockMove} from '../../../domain/stock/createStockMove';
import {createTicket} from '../../../domain/tickets/createTicket';
import {
  attachImage,
  createScenario,
  customer,
  product,
  service,
  ticket,
} from './support/createScenario';
import type {TestApp} from './support/TestApp';

const nameEdit = {id: customer.id, name: 'Ana Silva'};

function listCacheKeys(app: TestApp): string[] {
  const keys = [...app.device.storage.values.keys()];
  return keys.filter(key => key.startsWith('cache/'));
}

describe('a 401', () => {
  test('signs out, clears the cache and deletes the downloads', async () => {
    const {app, server} = await createScenario();
    const clearDownloads = jest.spyOn(app.device.transfer, 'clearDownloads');
    server.auth.sessions.clear();
    await app.sync();

    expect(app.state.session).toMatchObject({
      status: 'signedOut',
      hasExpired: true,
    });
    expect(listCacheKeys(app)).toEqual([]);
    expect(clearDownloads).toHaveBeenCalled();
  });

  test("keeps the queue and its files for the operator's return", async () => {
    const {app, server} = await createScenario();
    const {id} = await attachImage(app, 'photo');
    server.auth.sessions.clear();
    await app.sync();
    await app.restart();
    await app.signIn('technician');
    await app.sync();

    expect(await server.database.get('attachments', id)).toHaveProperty(
      'parentId',
      ticket.id,
    );
  });
});

describe('signing out', () => {
  test('revokes the token', async () => {
    const {app, server} = await createScenario();
    await app.signOut();

    expect(server.auth.sessions.size).toBe(0);
  });

  test('works offline and on a full disk', async () => {
    const {app} = await createScenario();
    app.device.network.setOnline(false);
    app.device.storage.isFull = true;
    await app.signOut();
    expect(listCacheKeys(app)).toEqual([]);

    await app.restart();
    expect(app.state.session.status).toBe('signedOut');
  });

  test('is completed at the next start after a kill', async () => {
    const {app} = await createScenario();
    app.device.process.remainingCallCount = 1;
    await Promise.race([app.signOut(), app.device.process.killed]);
    expect(listCacheKeys(app)).not.toEqual([]);

    await app.restart();
    expect(listCacheKeys(app)).toEqual([]);
  });

  test('discards a page that arrives afterwards', async () => {
    const {openApp} = await createScenario();
    const app = await openApp('office');
    const resume = app.suspendRequests('pullChanges');
    const round = app.sync();
    await flushPromises();
    app.device.network.setOnline(false);
    await app.signOut();
    resume();
    await round;

    expect(listCacheKeys(app)).toEqual([]);
  });

  test('keeps drafts and unsent values, which count as unsynced but not as pending', async () => {
    const {app} = await createScenario();
    await app.workspace.drafts.save('finish', 'Spliced');
    await app.workspace.unsentValues.set('point/2', 20);
    await app.workspace.unsentValues.set('point/1', 10);
    await app.workspace.localValues.set('recording', true);
    await app.signOut();
    await app.signIn('technician');

    expect(app.syncStatus).toMatchObject({unsyncedCount: 3, pendingCount: 0});
    expect(await app.workspace.unsentValues.list('point/', z.number())).toEqual(
      [
        {key: 'point/1', value: 10},
        {key: 'point/2', value: 20},
      ],
    );
  });
});

test.each([
  ['another operator', 'office', undefined],
  ['another server', 'technician', 'https://other.example'],
] as const)(
  'the queue is neither shown nor sent for %s',
  async (_description, role, serverUrl) => {
    const {app, database} = await createScenario();
    await app.save(updateCustomer, nameEdit);
    await app.signOut();
    await app.signIn(role, serverUrl);
    expect(app.queue).toEqual([]);

    await app.sync();
    expect(await database.get('customers', customer.id)).toEqual(customer);
  },
);

test('a lost keystore leads to sign-in and keeps the queue', async () => {
  const {app} = await createScenario();
  await app.save(updateCustomer, nameEdit);
  app.device.secrets.values.clear();
  await app.restart();
  expect(app.state.session.status).toBe('signedOut');

  await app.signIn('technician');
  expect(app.queue).toMatchObject([{payload: nameEdit}]);
});

describe('a 403', () => {
  test('drops the change and announces it', async () => {
    const {app, revokePermission} = await createScenario();
    await app.save(updateCustomer, nameEdit);
    await revokePermission('customer.edit');
    await app.sync();

    expect(app.state.outbox).toMatchObject({
      changes: [],
      droppedChanges: [{payload: nameEdit}],
    });
    expect(await app.getRecord('customers', customer.id)).toEqual(customer);
  });

  test('moves the dependants to Errors with their files', async () => {
    const {app, revokePermission} = await createScenario();
    const id = await app.save(createTicket, {
      customerId: customer.id,
      category: 'No signal',
    });
    const {storedName} = await attachImage(app, 'photo', id);
    await revokePermission('ticket.create');
    await app.sync();

    expect(app.queue).toMatchObject([
      {status: 'error', error: 'dependency_failed'},
    ]);
    expect(await app.device.files.list()).toEqual([storedName]);
  });
});

describe('with two tabs', () => {
  test('the second is locked until it takes over', async () => {
    const {app} = await createScenario();
    app.device.instanceLock.acquire = async ({takeOver}) => takeOver;
    await app.restart();
    expect(app.state.session.status).toBe('locked');

    await app.engine.sessionActions.takeOver();
    expect(app.state.session.status).toBe('signedIn');
  });

  test('the one that loses the lock stops sending', async () => {
    const {app} = await createScenario();
    const acquire = jest.spyOn(app.device.instanceLock, 'acquire');
    await app.restart();
    await app.save(updateCustomer, nameEdit);
    acquire.mock.calls[0][0].onLost();
    await flushPromises();
    await app.device.clock.advance(60_000);

    expect(app.state.session.status).toBe('locked');
    expect(app.requestNames).toEqual([]);
  });
});

test('settings survive a sign-out and a restart', async () => {
  const {app} = await createScenario();
  await app.engine.updateSettings({theme: 'dark'});
  await app.signOut();
  await app.restart();

  expect(app.state.settings).toMatchObject({
    theme: 'dark',
    language: null,
    notifications: {assigned: true},
  });
});

describe('a permission that changes and changes back between two pulls', () => {
  test('leaves no unreadable record in the cache', async () => {
    const {app, database, editOnServer} = await createScenario();
    const {id: groupId, perms} = app.state.session.profile!.group;
    const otherProduct = (
      await database.find('products', 'sku', product.sku)
    ).find(({id}) => id !== product.id)!;
    await app.save(createStockMove, {
      productId: product.id,
      type: 'transfer',
      qty: 1,
      toGroupId: otherProduct.stockGroupId,
    });
    await editOnServer('permission-groups', groupId, {
      perms: [...perms, 'admin.manage'],
    });
    await app.syncWithFault('pullChanges', 'timeout');
    await editOnServer('permission-groups', groupId, {perms});
    await app.sync();

    expect(await app.getRecord('products', otherProduct.id)).toBeUndefined();
  });

  test('leaves no readable field out of the cache', async () => {
    const {app, editOnServer, revokePermission} = await createScenario();
    const {id: groupId, perms} = app.state.session.profile!.group;
    await editOnServer('services', service.id, {plan: 'Office plan'});
    await app.sync();
    await app.save(
      updateService,
      {id: service.id, plan: 'Local plan'},
      {base: service.updatedAt},
    );
    await revokePermission('service.credentials');
    await app.syncWithFault('pullChanges', 'timeout');
    await editOnServer('permission-groups', groupId, {perms});
    await app.sync();

    expect(await app.getRecord('services', service.id)).toHaveProperty(
      'pppoePass',
      service.pppoePass,
    );
  });
});
