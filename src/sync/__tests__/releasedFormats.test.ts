/** Fixtures hold the storage of a released version. They are never regenerated. */
import {createScenario} from './support/createScenario';
import {TestApp} from './support/TestApp';

const queueVersion1 = require('./fixtures/queueVersion1.json');

function loadEntries(
  target: Map<string, string>,
  entries: Record<string, string>,
) {
  Object.entries(entries).forEach(([key, value]) => target.set(key, value));
}

test('a queue stored in format version 1 reaches the server', async () => {
  const {customerId, storage, secrets} = queueVersion1;
  const {server, database} = await createScenario();
  const app = new TestApp(server);
  loadEntries(app.device.storage.values, storage);
  loadEntries(app.device.secrets.values, secrets);

  await app.restart();
  await app.signIn('supervisor');
  await app.sync();

  expect(await database.get('customers', customerId)).toMatchObject({
    name: 'Noor Aziz',
    phone: '555-0199',
  });
  expect(
    await database.find('services', 'customerId', customerId),
  ).toMatchObject([{pppoePass: 'queued-password'}]);
  expect(
    await database.find('tickets', 'customerId', customerId),
  ).toMatchObject([{category: 'Installation'}]);
  expect(app.syncStatus.unsyncedCount).toBe(0);
});
