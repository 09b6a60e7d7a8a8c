import {updateCustomer} from '../../../domain/customers/updateCustomer';
import {updateFtth} from '../../../domain/ftth/updateFtth';
import {addNote} from '../../../domain/history/addNote';
import {createService} from '../../../domain/services/createService';
import {changeTicketState} from '../../../domain/tickets/changeTicketState';
import {createTicket} from '../../../domain/tickets/createTicket';
import {
  attachImage,
  createScenario,
  customer,
  DAY_MS,
  noteInput,
  service,
  ticket,
} from './support/createScenario';

const nameEdit = {id: customer.id, name: 'Ana Silva'};
const addressEdit = {id: customer.id, address: '4 Mill Lane'};

describe('no conflict arises from', () => {
  test('consecutive offline edits of one record', async () => {
    const {app, database} = await createScenario();
    await app.save(updateCustomer, nameEdit);
    await app.save(updateCustomer, addressEdit);
    await app.save(updateCustomer, {id: customer.id, status: 'suspended'});
    await app.sync();

    expect(await database.get('customers', customer.id)).toMatchObject({
      ...nameEdit,
      ...addressEdit,
      status: 'suspended',
    });
  });

  test('edits of a record that was created offline', async () => {
    const {app, database} = await createScenario();
    const id = await app.save(createTicket, {
      customerId: customer.id,
      category: 'No signal',
    });
    await app.save(changeTicketState, {id, to: 'assigned'});
    await app.save(changeTicketState, {id, to: 'in_progress'});
    await app.sync();

    expect(await database.get('tickets', id)).toHaveProperty(
      'state',
      'in_progress',
    );
  });

  test('an edit of a record that another create produced', async () => {
    const {app, database} = await createScenario();
    const id = await app.save(createService, {
      customerId: customer.id,
      plan: 'Fibre 300',
    });
    await app.save(updateFtth, {id, vlan: 120});
    await app.sync();

    expect(await database.get('ftth', id)).toHaveProperty('vlan', 120);
  });

  test("a form that opened before the device's earlier edits were accepted", async () => {
    const {app, database} = await createScenario();
    await app.save(updateCustomer, nameEdit);
    await app.save(updateCustomer, {id: customer.id, status: 'suspended'});
    await app.sync();
    await app.save(updateCustomer, addressEdit, {base: customer.updatedAt});
    await app.sync();

    expect(await database.get('customers', customer.id)).toMatchObject(
      addressEdit,
    );
  });

  test('an earlier edit that a pull settled', async () => {
    const {app, database} = await createScenario();
    await app.save(updateCustomer, nameEdit);
    await app.save(updateCustomer, addressEdit);
    await app.syncWithFault('updateCustomer', 'lost_reply', 3);
    await app.sync();

    expect(await database.get('customers', customer.id)).toMatchObject(
      addressEdit,
    );
  });

  test("another operator's notes and photos", async () => {
    const {app, openApp, database} = await createScenario();
    await app.save(changeTicketState, {id: ticket.id, to: 'on_hold'});
    const office = await openApp('office');
    await office.sync();
    await office.save(addNote, noteInput);
    await attachImage(office, 'photo');
    await office.sync();
    await app.sync();

    expect(await database.get('tickets', ticket.id)).toHaveProperty(
      'state',
      'on_hold',
    );
  });

  test('a field that a machine wrote', async () => {
    const {app, editOnServer, database} = await createScenario();
    await app.save(updateFtth, {id: service.id, vlan: 121});
    await editOnServer('ftth', service.id, {signalDbm: -19.25});
    await app.sync();

    expect(await database.get('ftth', service.id)).toHaveProperty('vlan', 121);
  });
});

describe("another operator's edit still conflicts", () => {
  test('when a pull brought it while the form was open', async () => {
    const {app, editOnServer} = await createScenario();
    await editOnServer('customers', customer.id, {name: 'Office Name'});
    await app.sync();
    await app.save(updateCustomer, nameEdit, {base: customer.updatedAt});
    await app.sync();

    expect(app.queue).toMatchObject([{status: 'conflict'}]);
  });

  test('when a later edit of this device was accepted on top of it', async () => {
    const {app, editOnServer} = await createScenario();
    await editOnServer('customers', customer.id, {name: 'Office name'});
    await app.sync();
    await app.save(updateCustomer, addressEdit);
    await app.sync();
    await app.save(updateCustomer, nameEdit, {base: customer.updatedAt});
    await app.sync();

    expect(app.queue).toMatchObject([{status: 'conflict'}]);
  });

  test('when it came between a lost reply and the repeat', async () => {
    const {app, editOnServer} = await createScenario();
    await app.save(updateCustomer, nameEdit);
    await app.save(updateCustomer, addressEdit);
    await app.syncWithFault('updateCustomer', 'lost_reply');
    await editOnServer('customers', customer.id, {address: '9 Office Road'});
    await app.sync();

    expect(app.queue).toMatchObject([
      {status: 'conflict', payload: addressEdit},
    ]);
  });

  test("when the device's clock is a year ahead", async () => {
    const {app, editOnServer} = await createScenario();
    app.device.clock.time += 365 * DAY_MS;
    await app.save(updateCustomer, nameEdit);
    await app.save(updateCustomer, addressEdit);
    await app.workspace.changeActions.discard(app.queue[0].id);
    await editOnServer('customers', customer.id, {address: '9 Office Road'});
    await app.sync();

    expect(app.queue).toMatchObject([{status: 'conflict'}]);
  });
});

test('a response that cannot be stored moves no base', async () => {
  const {app} = await createScenario();
  await app.save(updateCustomer, nameEdit);
  app.chooseFault = () => {
    app.device.storage.isFull = true;
    return undefined;
  };
  await app.sync();
  app.device.storage.isFull = false;
  await app.save(updateCustomer, addressEdit);

  expect(app.queue.map(change => change.baseUpdatedAt)).toEqual([
    customer.updatedAt,
    customer.updatedAt,
  ]);
});
