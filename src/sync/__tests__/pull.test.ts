import {flushPromises} from '../../../dev/testHelpers';
import {updateCustomer} from '../../../domain/customers/updateCustomer';
import {createFeasibility} from '../../../domain/feasibility/createFeasibility';
import {addNote} from '../../../domain/history/addNote';
import {createStockMove} from '../../../domain/stock/createStockMove';
import {selectActor} from '../../store/selectors';
import {MAX_ATTEMPTS} from '../outbox/queueTransitions';
import {LAUNCH_SYNC_DELAY_MS} from '../Workspace';
import {
  createScenario,
  customer,
  DAY_MS,
  noteInput,
  product,
  service,
  START_TIME,
  ticket,
} from './support/createScenario';
import type {TestApp} from './support/TestApp';

const nameEdit = {id: customer.id, name: 'Ana Silva'};

function countTickets(app: TestApp) {
  return app.workspace.runQuery(reader => reader.count('tickets'));
}

function suspendWritesAfterRequests(app, requestCount) {
  const {storage} = app.device;
  const setMany = storage.setMany.bind(storage);
  jest
    .spyOn(storage, 'setMany')
    .mockImplementation(entries =>
      app.requestNames.length < requestCount
        ? setMany(entries)
        : new Promise(() => {}),
    );
}

test('a launch pulls after the delay in which the first screen reads', async () => {
  const {app} = await createScenario();
  await app.restart();
  await app.device.clock.advance(LAUNCH_SYNC_DELAY_MS - 1);
  expect(app.requestNames).toEqual([]);

  await app.device.clock.advance(1);
  expect(app.requestNames).toEqual(['pullChanges']);
});

describe('a first pull', () => {
  test('resumes after the last stored page', async () => {
    const {openApp, database} = await createScenario({pageRowCount: 30});
    const uninterruptedApp = await openApp('office');
    await uninterruptedApp.sync();
    const app = await openApp('office');
    app.chooseFault = () =>
      app.requestNames.length === 3 ? 'timeout' : undefined;
    await app.sync();
    await app.restart();
    await app.sync();

    expect(app.requestNames).toHaveLength(
      uninterruptedApp.requestNames.length + 1,
    );
    expect(await countTickets(app)).toBe(
      (await database.list('tickets')).length,
    );
  });

  test('reports progress until it completes', async () => {
    const {openApp} = await createScenario({pageRowCount: 30});
    const app = await openApp('office');
    app.chooseFault = () =>
      app.requestNames.length === 2 ? 'timeout' : undefined;
    await app.sync();
    expect(app.syncStatus.progress).toBeGreaterThan(0);
    expect(app.syncStatus.lastSyncedAt).toBeNull();

    await app.sync();
    expect(app.syncStatus).toMatchObject({
      progress: null,
      lastSyncedAt: START_TIME,
    });
  });

  test('requests the first page while it stores the session', async () => {
    const {app} = await createScenario();
    await app.signOut();
    jest
      .spyOn(app.device.secrets, 'set')
      .mockReturnValue(new Promise(() => {}));
    void app.signIn('technician');
    await flushPromises();

    expect(app.requestNames.at(-1)).toBe('pullChanges');
  });

  test('settles an errored change together with the first page', async () => {
    const {app} = await createScenario();
    await app.save(updateCustomer, nameEdit);
    await app.syncWithFault('updateCustomer', 'lost_reply', MAX_ATTEMPTS);
    await app.signOut();
    await app.signIn('technician');
    const queuedChanges = app.queue;
    const setMany = jest.spyOn(app.device.storage, 'setMany');
    await app.sync();

    const firstCommitKeys = setMany.mock.calls
      .map(([entries]) => Object.keys(entries).join())
      .find(keys => keys.includes('manifest'));
    expect(queuedChanges).toMatchObject([{status: 'error'}]);
    expect(firstCommitKeys).toContain(queuedChanges[0].id);
  });

  test('stores the first page before it requests the second', async () => {
    const {openApp} = await createScenario({pageRowCount: 30});
    const app = await openApp('office');
    suspendWritesAfterRequests(app, 0);
    void app.sync();
    await flushPromises();

    expect(app.requestNames).toEqual([]);
  });

  test('requests the third page while it stores the second', async () => {
    const {openApp} = await createScenario({pageRowCount: 30});
    const app = await openApp('office');
    suspendWritesAfterRequests(app, 1);
    void app.sync();
    await flushPromises();

    expect(app.requestNames).toHaveLength(2);
  });

  test('pushes between pages', async () => {
    const {openApp} = await createScenario({pageRowCount: 30});
    const app = await openApp('office');
    const resume = app.suspendRequests('pullChanges');
    const round = app.sync();
    await flushPromises();
    await app.save(createFeasibility, {
      name: 'Ana Silva',
      address: '4 Mill Lane',
      lat: 1,
      lng: 2,
    });
    resume();
    await round;

    expect(app.requestNames.slice(0, 4)).toEqual([
      'pullChanges',
      'pullChanges',
      'createFeasibility',
      'pullChanges',
    ]);
  });
});

describe('a later pull', () => {
  test('reruns queued changes on the new records', async () => {
    const {app, editOnServer} = await createScenario();
    await app.save(createStockMove, {
      productId: product.id,
      type: 'out',
      qty: 1,
    });
    await app.save(createStockMove, {
      productId: product.id,
      type: 'out',
      qty: 1,
    });
    await editOnServer('products', product.id, {quantity: 10});
    await app.syncWithFault('createStockMove', 'too_large');

    expect(await app.getRecord('products', product.id)).toHaveProperty(
      'quantity',
      8,
    );
  });

  test('applies changed permissions, also after an offline restart', async () => {
    const {app, revokePermission} = await createScenario();
    await revokePermission('service.credentials');
    await app.sync();
    app.device.network.setOnline(false);
    await app.restart();

    expect(selectActor(app.state).permissions).not.toContain(
      'service.credentials',
    );
    expect(await app.getRecord('services', service.id)).toEqual({
      ...service,
      pppoePass: undefined,
    });
  });

  test('starts afresh after a restore, with the queue intact', async () => {
    const {app, database} = await createScenario();
    await app.save(updateCustomer, nameEdit);
    database.epoch = 'restored';
    database.revision = 0;
    database.save([
      {collection: 'customers', record: {...customer, address: '1 Old Road'}},
    ]);
    await app.syncWithFault('updateCustomer', 'too_large');

    expect(await app.getRecord('customers', customer.id)).toMatchObject({
      ...nameEdit,
      address: '1 Old Road',
    });
  });
});

describe('the working set', () => {
  /** The ticket was closed `dayCount` days ago by the server's clock. */
  async function createClosedTicket(dayCount: number) {
    const scenario = await createScenario();
    await scenario.editOnServer('tickets', ticket.id, {
      state: 'closed',
      finishedAt: START_TIME,
    });
    await scenario.app.sync();
    scenario.serverClock.time += dayCount * DAY_MS;
    return scenario;
  }

  test('loses a ticket and its history 60 days after it finished', async () => {
    const {app} = await createClosedTicket(61);
    await app.sync();

    expect(await app.getRecord('tickets', ticket.id)).toBeUndefined();
    expect(
      await app.workspace.runQuery(reader =>
        reader.find('history', 'parentId', ticket.id),
      ),
    ).toEqual([]);
  });

  test("ignores the device's clock", async () => {
    const {app} = await createClosedTicket(59);
    app.device.clock.time += 365 * DAY_MS;
    await app.sync();

    expect(await app.getRecord('tickets', ticket.id)).toHaveProperty(
      'state',
      'closed',
    );
  });

  test('keeps an old ticket that the queue names', async () => {
    const {app} = await createClosedTicket(61);
    await app.save(addNote, noteInput);
    await app.syncWithFault('addNote', 'too_large');

    expect(await app.getRecord('tickets', ticket.id)).toHaveProperty(
      'state',
      'closed',
    );
  });

  test('regains an old ticket on request and keeps it while the app runs', async () => {
    const {app, serverClock} = await createClosedTicket(61);
    await app.sync();
    await app.workspace.loadArchivePage({
      collection: 'tickets',
      customerId: customer.id,
    });
    serverClock.time += 2 * DAY_MS;
    await app.sync();

    expect(await app.getRecord('tickets', ticket.id)).toHaveProperty(
      'state',
      'closed',
    );
  });

  test('is not overwritten by a slow archive response', async () => {
    const {app, editOnServer} = await createScenario();
    const {call} = app.api;
    let round!: Promise<unknown>;
    jest.spyOn(app.api, 'call').mockImplementationOnce(async (...args) => {
      const archivePage = await call(...args);
      await editOnServer('tickets', ticket.id, {category: 'Newer'});
      round = app.sync();
      await flushPromises();
      return archivePage;
    });
    await app.workspace.loadArchivePage({collection: 'tickets', id: ticket.id});
    await round;

    expect(await app.getRecord('tickets', ticket.id)).toHaveProperty(
      'category',
      'Newer',
    );
  });
});
