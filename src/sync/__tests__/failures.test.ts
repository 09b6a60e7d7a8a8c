import {updateCustomer} from '../../../domain/customers/updateCustomer';
import {addNote} from '../../../domain/history/addNote';
import {createStockMove} from '../../../domain/stock/createStockMove';
import {changeTicketState} from '../../../domain/tickets/changeTicketState';
import {
  attachImage,
  closeInput,
  createScenario,
  customer,
  noteInput,
  product,
  ticket,
} from './support/createScenario';

const nameEdit = {id: customer.id, name: 'Ana Silva'};
const addressEdit = {id: customer.id, address: '4 Mill Lane'};

describe('attempts', () => {
  test.each(['network_error', 'timeout', 'unavailable'] as const)(
    '%s does not count while /health fails too',
    async fault => {
      const {app} = await createScenario();
      await app.save(updateCustomer, nameEdit);
      app.chooseFault = () => fault;
      await app.sync();

      expect(app.queue).toMatchObject([{status: 'pending', attempts: 0}]);
    },
  );

  test.each(['timeout', 'rate_limited', 'internal_error'] as const)(
    '%s counts and ends the round while /health answers',
    async fault => {
      const {app} = await createScenario();
      await app.save(updateCustomer, nameEdit);
      await app.save(addNote, noteInput);
      await app.syncWithFault('updateCustomer', fault);

      expect(app.requestNames).toEqual(['updateCustomer', 'checkHealth']);
      expect(app.queue).toMatchObject([{attempts: 1}, {attempts: 0}]);
    },
  );

  test('a 422 counts, shows its reason at once and does not end the round', async () => {
    const {app, editOnServer} = await createScenario();
    await app.save(createStockMove, {
      productId: product.id,
      type: 'out',
      qty: 2,
    });
    await app.save(addNote, noteInput);
    await editOnServer('products', product.id, {quantity: 1});
    await app.sync();

    expect(app.queue).toMatchObject([
      {status: 'pending', attempts: 1, problem: {code: 'exceeds_stock'}},
    ]);
  });

  test('the third failure makes an error, which is not sent again', async () => {
    const {app} = await createScenario();
    await app.save(updateCustomer, nameEdit);
    await app.syncWithFault('updateCustomer', 'internal_error', 3);
    await app.sync();

    expect(app.queue).toMatchObject([
      {status: 'error', attempts: 3, error: 'internal_error'},
    ]);
  });
});

describe('an errored change', () => {
  async function createErroredEdit(
    fault: 'too_large' | 'timeout' | 'lost_reply',
  ) {
    const scenario = await createScenario();
    const {app} = scenario;
    await app.save(updateCustomer, nameEdit);
    await app.syncWithFault('updateCustomer', fault, 3);
    return {
      ...scenario,
      ...app.workspace.changeActions,
      changeId: app.queue[0].id,
    };
  }

  test('holds back only its dependants', async () => {
    const {app} = await createErroredEdit('too_large');
    await app.save(updateCustomer, addressEdit);
    await app.save(addNote, noteInput);
    await app.sync();

    expect(app.queue).toMatchObject([
      {payload: nameEdit, status: 'error'},
      {payload: addressEdit, status: 'pending', attempts: 0},
    ]);
  });

  test('is sent with its dependants after Retry', async () => {
    const {app, database, retry, changeId} = await createErroredEdit('timeout');
    await app.save(updateCustomer, addressEdit);
    await retry(changeId);
    await app.sync();

    expect(await database.get('customers', customer.id)).toMatchObject({
      ...nameEdit,
      ...addressEdit,
    });
  });

  test('leaves the screen after Discard, while its dependants stay', async () => {
    const {app, discard, changeId} = await createErroredEdit('too_large');
    await app.save(updateCustomer, addressEdit);
    app.device.network.setOnline(false);
    await discard(changeId);

    expect(await app.getRecord('customers', customer.id)).toEqual({
      ...customer,
      ...addressEdit,
    });
  });

  test('that got no verdict cannot be discarded offline', async () => {
    const {app, discard, changeId} = await createErroredEdit('timeout');
    app.device.network.setOnline(false);

    expect(await discard(changeId)).toMatchObject({
      problem: {code: 'needs_connection'},
    });
    expect(app.queue).toHaveLength(1);
  });

  test('that never reached the server is discarded once the server confirms it', async () => {
    const {app, discard, changeId} = await createErroredEdit('timeout');

    expect(await discard(changeId)).toMatchObject({ok: true});
    expect(await app.getRecord('customers', customer.id)).toEqual(customer);
  });

  test('that the server applied is reported as applied instead of discarded', async () => {
    const {app, discard, changeId} = await createErroredEdit('lost_reply');

    expect(await discard(changeId)).toMatchObject({
      problem: {code: 'already_applied'},
    });
    expect(await app.getRecord('customers', customer.id)).toMatchObject(
      nameEdit,
    );
    expect(app.queue).toEqual([]);
  });
});

test.each([
  ['signature', 'in_progress'],
  ['photo', 'closed'],
] as const)(
  "when the %s's file is missing, the queued close leaves the ticket %s",
  async (missingKind, expectedState) => {
    const {app, database} = await createScenario();
    const attachments = {
      photo: await attachImage(app, 'photo'),
      signature: await attachImage(app, 'signature'),
    };
    await app.save(changeTicketState, closeInput);
    await app.device.files.remove(attachments[missingKind].storedName);
    await app.sync();

    expect(app.queue[0].error).toBe('file_missing');
    expect(await database.get('tickets', ticket.id)).toHaveProperty(
      'state',
      expectedState,
    );
  },
);
