import {checkHealth} from '../../../domain/auth/endpoints';
import {toRecordKey} from '../../../domain/core/collections';
import {updateCustomer} from '../../../domain/customers/updateCustomer';
import {
  createStockGroup,
  updateStockGroup,
} from '../../../domain/stock/stockGroupWrites';
import {attachImage, createScenario, customer} from './support/createScenario';

const nameEdit = {id: customer.id, name: 'Ana Silva'};
const settledKeys = [toRecordKey('customers', customer.id)];

describe('a call that needs a connection', () => {
  test('is refused offline without a request', async () => {
    const {app} = await createScenario();
    app.device.network.setOnline(false);

    expect(await app.workspace.callEndpoint(checkHealth, {})).toMatchObject({
      problem: {code: 'needs_connection'},
    });
    expect(app.requestNames).toEqual([]);
  });

  test('pushes first and pulls afterwards', async () => {
    const {app} = await createScenario();
    await app.save(updateCustomer, nameEdit);
    await app.workspace.callEndpoint(checkHealth, {}, {settledKeys});
    await app.device.clock.advance(0);

    expect(app.requestNames).toEqual([
      'updateCustomer',
      'checkHealth',
      'pullChanges',
    ]);
  });

  test('is refused while its record has an unsettled change', async () => {
    const {app, editOnServer} = await createScenario();
    await app.save(updateCustomer, nameEdit);
    await editOnServer('customers', customer.id, {name: 'Server Name'});
    const outcome = await app.workspace.callEndpoint(
      checkHealth,
      {},
      {settledKeys},
    );

    expect(outcome).toMatchObject({problem: {code: 'unsettled_changes'}});
    expect(app.requestNames).toEqual(['updateCustomer']);
  });
});

describe('a write that needs a connection', () => {
  async function openOwnerApp() {
    const {openApp, database} = await createScenario();
    const app = await openApp('owner');
    await app.sync();
    return {app, database};
  }

  test('is not queued offline', async () => {
    const {app} = await openOwnerApp();
    app.device.network.setOnline(false);
    const outcome = await app.workspace.submitWrite(createStockGroup, {
      name: 'Van 9',
    });

    expect(outcome).toMatchObject({problem: {code: 'needs_connection'}});
    expect(app.queue).toEqual([]);
  });

  test('is in the cache when it resolves', async () => {
    const {app} = await openOwnerApp();
    const id = await app.save(createStockGroup, {name: 'Van 9'});
    await app.save(updateStockGroup, {id, name: 'Van 10'});

    expect(await app.getRecord('stock-groups', id)).toHaveProperty(
      'name',
      'Van 10',
    );
  });

  test('has one effect when the operator repeats it after a lost reply', async () => {
    const {app, database} = await openOwnerApp();
    app.chooseFault = () => 'lost_reply';
    await app.workspace.submitWrite(createStockGroup, {name: 'Van 9'});
    app.chooseFault = () => undefined;
    const id = await app.save(createStockGroup, {name: 'Van 9'});

    const groups = await database.list('stock-groups');
    expect(groups.filter(({name}) => name === 'Van 9')).toMatchObject([{id}]);
  });

  test('is a new request when it is repeated an hour after a lost reply', async () => {
    const {app} = await openOwnerApp();
    const sendWrite = jest.spyOn(app.api, 'sendWrite');
    app.chooseFault = () => 'lost_reply';
    await app.workspace.submitWrite(createStockGroup, {name: 'Van 9'});
    app.device.clock.time += 3_600_000;
    await app.workspace.submitWrite(createStockGroup, {name: 'Van 9'});

    const changeIds = sendWrite.mock.calls.map(call => call[2].changeId);
    expect(new Set(changeIds).size).toBe(2);
  });
});

test('an attachment is downloaded once', async () => {
  const {app} = await createScenario();
  const {id} = await attachImage(app, 'photo');
  await app.sync();
  app.requestNames = [];
  await app.workspace.loadAttachmentUri(id);
  await app.workspace.loadAttachmentUri(id);

  expect(app.requestNames).toEqual(['getAttachmentFile']);
});
