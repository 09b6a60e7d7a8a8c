import {updateCustomer} from '../../../domain/customers/updateCustomer';
import {addNote} from '../../../domain/history/addNote';
import {updateService} from '../../../domain/services/updateService';
import {changeTicketState} from '../../../domain/tickets/changeTicketState';
import type {Ticket} from '../../../domain/tickets/records';
import {
  attachImage,
  closeInput,
  createScenario,
  customer,
  noteInput,
  service,
  ticket,
} from './support/createScenario';

async function createCustomerConflict() {
  const scenario = await createScenario();
  await scenario.app.save(updateCustomer, {
    id: customer.id,
    name: 'Local Name',
  });
  await scenario.editOnServer('customers', customer.id, {
    name: 'Server Name',
    address: '9 Office Road',
  });
  await scenario.app.syncWithFault('pullChanges', 'timeout');
  return scenario;
}

/** The technician holds, resumes and closes the ticket while the office edits it. */
async function createTicketConflict(officeEdit: Partial<Ticket>) {
  const scenario = await createScenario();
  const {app} = scenario;
  await app.save(changeTicketState, {id: ticket.id, to: 'on_hold'});
  await app.save(changeTicketState, {id: ticket.id, to: 'in_progress'});
  const noteId = await app.save(addNote, noteInput);
  await attachImage(app, 'photo');
  await attachImage(app, 'signature');
  await app.save(changeTicketState, closeInput);
  await scenario.editOnServer('tickets', ticket.id, officeEdit);
  await app.sync();
  return {...scenario, noteId};
}

describe('after a 409', () => {
  test("the server's copy is shown, even before the next pull", async () => {
    const {app} = await createCustomerConflict();

    expect(await app.getRecord('customers', customer.id)).toHaveProperty(
      'name',
      'Server Name',
    );
  });

  test('the local edit is kept field by field, across a restart', async () => {
    const {app} = await createCustomerConflict();
    await app.restart();

    expect(await app.workspace.listConflictFields(app.queue[0])).toEqual([
      {
        collection: 'customers',
        recordId: customer.id,
        field: 'name',
        localValue: 'Local Name',
        serverValue: 'Server Name',
      },
    ]);
  });

  test('passwords are masked in the comparison and encrypted on disk', async () => {
    const {app, editOnServer} = await createScenario();
    await app.save(updateService, {id: service.id, pppoePass: 'secret-local'});
    await editOnServer('services', service.id, {pppoePass: 'secret-server'});
    await app.sync();

    expect(await app.workspace.listConflictFields(app.queue[0])).toMatchObject([
      {field: 'pppoePass', localValue: '••••••••', serverValue: '••••••••'},
    ]);
    expect(app.getStoredText()).not.toContain('secret-');
  });

  test('the dependants move to Conflicts too', async () => {
    const {app} = await createTicketConflict({category: 'Move'});

    expect(app.queue.map(({status, payload}) => [status, payload.to])).toEqual([
      ['conflict', 'on_hold'],
      ['conflict', 'in_progress'],
      ['conflict', 'closed'],
    ]);
  });

  test('notes, photos and signatures still reach the cancelled ticket', async () => {
    const {database, noteId} = await createTicketConflict({state: 'cancelled'});
    const attachments = await database.find(
      'attachments',
      'parentId',
      ticket.id,
    );

    expect(attachments.map(({kind}) => kind)).toEqual(['photo', 'signature']);
    expect(await database.get('history', noteId)).toMatchObject(noteInput);
  });

  test('a new edit of the record is not held back', async () => {
    const {app, database} = await createCustomerConflict();
    await app.save(updateCustomer, {id: customer.id, status: 'suspended'});
    await app.sync();

    expect(await database.get('customers', customer.id)).toMatchObject({
      name: 'Server Name',
      status: 'suspended',
    });
  });
});

describe('reapplying a conflict', () => {
  test("sets the local fields and keeps the server's other fields", async () => {
    const {app, database} = await createCustomerConflict();
    await app.workspace.changeActions.reapply(app.queue[0].id);
    await app.sync();

    expect(await database.get('customers', customer.id)).toMatchObject({
      name: 'Local Name',
      address: '9 Office Road',
    });
  });

  test('reruns its dependants', async () => {
    const {app, database} = await createTicketConflict({category: 'Move'});
    await app.workspace.changeActions.reapply(app.queue[0].id);
    await app.sync();

    expect(app.queue).toEqual([]);
    expect(await database.get('tickets', ticket.id)).toMatchObject({
      state: 'closed',
      category: 'Move',
    });
  });

  test('twice at once sends it once', async () => {
    const {app} = await createCustomerConflict();
    const {reapply} = app.workspace.changeActions;
    app.requestNames = [];
    await Promise.all([reapply(app.queue[0].id), reapply(app.queue[0].id)]);
    await app.sync();

    expect(app.requestNames).toEqual(['updateCustomer', 'pullChanges']);
  });

  test("answers the rule's problem and keeps the conflict when the rule now refuses", async () => {
    const {app} = await createTicketConflict({state: 'cancelled'});
    const outcome = await app.workspace.changeActions.reapply(app.queue[0].id);

    expect(outcome.ok).toBe(false);
    expect(app.syncStatus).toMatchObject({conflictCount: 3, pendingCount: 0});
  });

  test('works for the dependants after the first change is discarded', async () => {
    const {app, database} = await createTicketConflict({state: 'on_hold'});
    await app.workspace.changeActions.discard(app.queue[0].id);
    await app.workspace.changeActions.reapply(app.queue[0].id);
    await app.sync();

    expect(await database.get('tickets', ticket.id)).toHaveProperty(
      'state',
      'closed',
    );
  });
});
