import {flushPromises} from '../../../dev/testHelpers';
import {updateCustomer} from '../../../domain/customers/updateCustomer';
import {addNote} from '../../../domain/history/addNote';
import {PAINT_DELAY_MS} from '../observeQuery';
import {createScenario, customer, noteInput} from './support/createScenario';
import type {TestApp} from './support/TestApp';

const nameEdit = {id: customer.id, name: 'Ana Silva'};

async function observeCustomerName(app: TestApp, storageKey?: string) {
  const names: unknown[] = [];
  const unsubscribe = app.workspace.observeQuery(
    async reader => (await reader.get('customers', customer.id))?.name,
    {
      storageKey,
      onResult: name => names.push(name),
      onError: error => names.push(error),
    },
  );
  await flushPromises();
  return {names, unsubscribe};
}

test('reruns after a save', async () => {
  const {app} = await createScenario();
  const {names} = await observeCustomerName(app);
  await app.save(updateCustomer, nameEdit);
  await flushPromises();

  expect(names).toEqual([customer.name, 'Ana Silva']);
});

test('reruns after a pull', async () => {
  const {app, editOnServer} = await createScenario();
  const {names} = await observeCustomerName(app);
  await editOnServer('customers', customer.id, nameEdit);
  await app.sync();

  expect(names).toEqual([customer.name, 'Ana Silva']);
});

test('does not rerun for other collections', async () => {
  const {app} = await createScenario();
  const {names} = await observeCustomerName(app);
  await app.save(addNote, noteInput);
  await app.sync();

  expect(names).toEqual([customer.name]);
});

test('delivers nothing after it is unsubscribed', async () => {
  const {app} = await createScenario();
  const {names, unsubscribe} = await observeCustomerName(app);
  unsubscribe();
  await app.save(updateCustomer, nameEdit);
  await flushPromises();

  expect(names).toEqual([customer.name]);
});

test('delivers the stored result first after a restart, then the live one', async () => {
  const {app} = await createScenario();
  (await observeCustomerName(app, 'name')).unsubscribe();
  await app.save(updateCustomer, nameEdit);
  app.device.network.setOnline(false);
  await app.restart();
  const {names} = await observeCustomerName(app, 'name');
  expect(names).toEqual([customer.name]);

  await app.device.clock.advance(PAINT_DELAY_MS);
  await flushPromises();
  expect(names).toEqual([customer.name, 'Ana Silva']);
});

test('a corrupt cache is pulled afresh without an error', async () => {
  const {app} = await createScenario();
  const keys = await app.device.storage.getAllKeys();
  await app.device.storage.removeMany(
    keys.filter(key => key.includes('value:')),
  );
  await app.restart();
  const {names} = await observeCustomerName(app);
  await app.device.clock.advance(0);
  await flushPromises();

  expect(names).toEqual([undefined, customer.name]);
});
