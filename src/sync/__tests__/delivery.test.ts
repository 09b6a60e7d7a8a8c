import {flushPromises} from '../../../dev/testHelpers';
import {addNote} from '../../../domain/history/addNote';
import {createStockMove} from '../../../domain/stock/createStockMove';
import {changeTicketState} from '../../../domain/tickets/changeTicketState';
import {createTicket} from '../../../domain/tickets/createTicket';
import {
  attachImage,
  closeInput,
  createScenario,
  customer,
  noteInput,
  product,
  ticket,
} from './support/createScenario';

const moveInput = {productId: product.id, type: 'in', qty: 1} as const;

test('a round pushes in order and then pulls', async () => {
  const {app} = await createScenario();
  await app.save(addNote, noteInput);
  await attachImage(app, 'signature');
  await app.save(changeTicketState, closeInput);
  await app.restart();
  await app.sync();

  expect(app.requestNames).toEqual([
    'addNote',
    'addAttachment',
    'changeTicketState',
    'pullChanges',
  ]);
});

test('a clock that is set back does not reorder the queue', async () => {
  const {app} = await createScenario();
  await app.save(addNote, noteInput);
  app.device.clock.time -= 3_600_000;
  await app.save(createStockMove, moveInput);
  await app.restart();

  expect(app.queue.map(change => change.writeName)).toEqual([
    'addNote',
    'createStockMove',
  ]);
});

test('overlapping rounds send a change once', async () => {
  const {app} = await createScenario();
  await app.save(addNote, noteInput);
  const resume = app.suspendRequests('addNote');
  const firstRound = app.sync();
  await flushPromises();
  const secondRound = app.sync();
  resume();
  await Promise.all([firstRound, secondRound]);

  expect(app.requestNames).toEqual(['addNote', 'pullChanges', 'pullChanges']);
});

test('a change that is resent after a lost reply has one effect', async () => {
  const {app, database} = await createScenario();
  await app.save(createStockMove, moveInput);
  await app.syncWithFault('createStockMove', 'lost_reply');
  await app.sync();

  expect(await database.get('products', product.id)).toHaveProperty(
    'quantity',
    3,
  );
  expect(app.queue).toEqual([]);
});

test('a pull settles a change whose replies were all lost, so it is not shown twice', async () => {
  const {app} = await createScenario();
  await app.save(createStockMove, moveInput);
  await app.syncWithFault('createStockMove', 'lost_reply', 3);
  expect(app.queue).toMatchObject([{status: 'error'}]);

  await app.sync();
  expect(await app.getRecord('products', product.id)).toHaveProperty(
    'quantity',
    3,
  );
  expect(app.queue).toEqual([]);
});

test('a change is marked as possibly applied on disk before it is sent', async () => {
  const {app} = await createScenario();
  await app.save(addNote, noteInput);
  app.suspendRequests('addNote');
  void app.sync();
  await flushPromises();
  await app.restart();

  expect(app.queue).toMatchObject([{isPossiblyApplied: true}]);
});

test("the response is cached without a pull, so a new ticket shows the server's number", async () => {
  const {app, database} = await createScenario();
  const id = await app.save(createTicket, {
    customerId: customer.id,
    category: 'No signal',
  });
  expect(await app.getRecord('tickets', id)).toHaveProperty('number', null);

  await app.syncWithFault('pullChanges', 'timeout');
  expect(await app.getRecord('tickets', id)).toEqual({
    ...(await database.get('tickets', id)),
    number: expect.any(Number),
  });
});

test('a kill between any two storage calls of a round loses and doubles nothing', async () => {
  let wasKilled = true;
  for (let callCount = 0; wasKilled; callCount++) {
    const {app, database} = await createScenario();
    await app.save(changeTicketState, {id: ticket.id, to: 'on_hold'});
    await app.save(createStockMove, moveInput);
    await app.save(changeTicketState, {id: ticket.id, to: 'in_progress'});
    await attachImage(app, 'signature');
    await app.save(changeTicketState, closeInput);

    const {process} = app.device;
    process.remainingCallCount = callCount;
    await Promise.race([app.sync(), process.killed]);
    wasKilled = process.isKilled;
    await app.restart();
    expect(await app.getRecord('products', product.id)).toHaveProperty(
      'quantity',
      3,
    );

    await app.sync();
    expect(app.queue).toEqual([]);
    expect(await database.get('tickets', ticket.id)).toHaveProperty(
      'state',
      'closed',
    );
    expect(await database.get('products', product.id)).toHaveProperty(
      'quantity',
      3,
    );
  }
});
