import {z} from 'zod';
import {flushPromises} from '../../../dev/testHelpers';
import {addAttachment} from '../../../domain/attachments/addAttachment';
import {updateCustomer} from '../../../domain/customers/updateCustomer';
import {addNote} from '../../../domain/history/addNote';
import {updateService} from '../../../domain/services/updateService';
import {changeTicketState} from '../../../domain/tickets/changeTicketState';
import {prepareWrite} from '../createWriteActions';
import {
  attachImage,
  closeInput,
  createScenario,
  customer,
  IMAGE_URL,
  noteInput,
  service,
  START_TIME,
  ticket,
} from './support/createScenario';
import type {TestApp} from './support/TestApp';

const customerEdit = {id: customer.id, name: 'Ana Silva'};

function getChangeKey(app: TestApp): string {
  const keys = [...app.device.storage.values.keys()];
  return keys.find(key => key.endsWith(app.queue[0].id))!;
}

describe('saving a change', () => {
  test('survives a restart without a connection', async () => {
    const {app} = await createScenario();
    app.device.network.setOnline(false);
    await app.save(updateCustomer, customerEdit);
    await app.restart();

    expect(await app.getRecord('customers', customer.id)).toEqual({
      ...customer,
      ...customerEdit,
    });
    expect(app.queue).toMatchObject([
      {
        entity: 'customers',
        entityId: customer.id,
        op: 'update',
        payload: customerEdit,
        baseUpdatedAt: customer.updatedAt,
        attempts: 0,
        error: null,
      },
    ]);
  });

  test('writes one storage key, however long the queue is', async () => {
    const {app} = await createScenario();
    await app.save(addNote, noteInput);
    const setMany = jest.spyOn(app.device.storage, 'setMany');
    await app.save(updateCustomer, customerEdit);

    expect(setMany).toHaveBeenCalledTimes(1);
    expect(Object.keys(setMany.mock.calls[0][0])).toHaveLength(1);
  });

  test('fails on a full disk and shows nothing as saved', async () => {
    const {app} = await createScenario();
    app.device.storage.isFull = true;
    const outcome = await app.workspace.submitWrite(
      updateCustomer,
      customerEdit,
    );

    expect(outcome).toEqual({ok: false, problem: {code: 'storage_error'}});
    expect(await app.getRecord('customers', customer.id)).toEqual(customer);
    expect(app.queue).toEqual([]);
  });

  test('does not wait for a pull in progress', async () => {
    const {app} = await createScenario();
    app.suspendRequests('pullChanges');
    void app.sync();
    await flushPromises();
    await app.save(updateCustomer, customerEdit);

    expect(app.syncStatus).toMatchObject({isSyncing: true, pendingCount: 1});
  });

  test('treats an undefined field as unchanged', async () => {
    const {app} = await createScenario();
    await app.save(updateCustomer, {...customerEdit, phone: undefined});

    expect(await app.getRecord('customers', customer.id)).toHaveProperty(
      'phone',
      customer.phone,
    );
  });

  test('queues none of a batch when a rule refuses one write', async () => {
    const {app} = await createScenario();
    const outcome = await app.workspace.submitWrites([
      prepareWrite(addNote, noteInput),
      prepareWrite(changeTicketState, closeInput),
    ]);
    await app.restart();

    expect(outcome).toMatchObject({problem: {code: 'signature_required'}});
    expect(app.queue).toEqual([]);
  });

  test('runs each write of a batch on the result of the earlier ones', async () => {
    const {app} = await createScenario();
    const file = {storedName: await app.device.files.saveDataUrl(IMAGE_URL)};
    const signatureInput = {
      parentType: 'ticket',
      parentId: ticket.id,
      kind: 'signature',
      capturedAt: START_TIME,
    } as const;
    await app.workspace.submitWrites([
      prepareWrite(addAttachment, signatureInput, {file}),
      prepareWrite(changeTicketState, closeInput),
    ]);

    expect(await app.getRecord('tickets', ticket.id)).toHaveProperty(
      'state',
      'closed',
    );
  });

  test('stores a password encrypted and sends it after a restart', async () => {
    const {app, database} = await createScenario();
    await app.save(updateService, {id: service.id, pppoePass: 'new-secret'});
    expect(app.getStoredText()).not.toContain('new-secret');

    await app.restart();
    await app.sync();
    expect(await database.get('services', service.id)).toHaveProperty(
      'pppoePass',
      'new-secret',
    );
    expect(app.getStoredText()).not.toContain('new-secret');
  });
});

describe.each([
  ['is truncated', (text: string) => text.slice(0, -1)],
  [
    'has a newer format',
    (text: string) => text.replace('"version":1', '"version":2'),
  ],
  [
    'names an unknown write',
    (text: string) => text.replace('addAttachment', 'addVideo'),
  ],
])('a stored change that %s', (_description, damage) => {
  test('is counted and kept with its file, while the rest is sent', async () => {
    const {app} = await createScenario();
    const {values} = app.device.storage;
    const {storedName} = await attachImage(app, 'photo');
    const key = getChangeKey(app);
    const damagedText = damage(values.get(key)!);
    await app.save(addNote, noteInput);
    values.set(key, damagedText);
    await app.restart();
    await app.sync();

    expect(app.syncStatus).toMatchObject({pendingCount: 0, unreadableCount: 1});
    expect(values.get(key)).toBe(damagedText);
    expect(await app.device.files.list()).toEqual([storedName]);
  });
});

describe('drafts and files', () => {
  test('a draft and its file survive a restart', async () => {
    const {app} = await createScenario();
    const fileName = await app.device.files.saveDataUrl(IMAGE_URL);
    await app.workspace.drafts.save('finish', 'Spliced', [fileName]);
    await app.restart();

    expect(await app.workspace.drafts.get('finish', z.string())).toBe(
      'Spliced',
    );
    expect(await app.device.files.list()).toEqual([fileName]);
  });

  test('the last of several overlapping draft saves wins', async () => {
    const {app} = await createScenario();
    await Promise.all(
      ['S', 'Sp', 'Spl'].map(text => app.workspace.drafts.save('finish', text)),
    );
    await app.restart();

    expect(await app.workspace.drafts.get('finish', z.string())).toBe('Spl');
  });

  test('clearing a draft deletes only the files that no change needs', async () => {
    const {app} = await createScenario();
    const {storedName} = await attachImage(app, 'signature');
    const unusedName = await app.device.files.saveDataUrl(IMAGE_URL);
    await app.workspace.drafts.save('finish', '', [storedName, unusedName]);
    await app.workspace.drafts.clear('finish');

    expect(await app.device.files.list()).toEqual([storedName]);
  });

  test('a queued photo is shown from its file while offline', async () => {
    const {app} = await createScenario();
    app.device.network.setOnline(false);
    const {id} = await attachImage(app, 'photo');

    expect(await app.workspace.loadAttachmentUri(id)).toEqual({
      ok: true,
      value: IMAGE_URL,
    });
  });

  test('an uploaded photo is deleted from the device', async () => {
    const {app, server} = await createScenario();
    const {id} = await attachImage(app, 'photo');
    await app.sync();

    expect(server.fileUris.get(id)).toBe(IMAGE_URL);
    expect(await app.device.files.list()).toEqual([]);
  });

  test("a restart deletes an orphaned file but not another operator's", async () => {
    const {app} = await createScenario();
    const {storedName} = await attachImage(app, 'photo');
    await app.signOut();
    await app.signIn('office');
    await app.device.files.saveDataUrl(IMAGE_URL);
    await app.restart();

    expect(await app.device.files.list()).toEqual([storedName]);
  });
});
