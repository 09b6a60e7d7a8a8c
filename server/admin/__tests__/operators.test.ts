import {COMPANY_ID} from '../../../domain/admin/records';
import {createId} from '../../../domain/core/ids';
import {buildCustomer, buildTicket} from '../../__tests__/support/buildRecords';
import {
  listOutcomes,
  openTransaction,
  raceRequests,
  waitForBlockedQueries,
} from '../../__tests__/support/locks';
import {setUpTestServer} from '../../__tests__/support/setUpTestServer';

describe('with several operators', () => {
  const server = setUpTestServer();

  async function signInNewTechnician() {
    const email = `${createId()}@provider.example`;
    await server.owner.post('/operators', {
      name: 'Teo Ruiz',
      email,
      groupId: server.technician.operator.groupId,
    });
    return server.signIn(email);
  }

  async function fetchDevices(operatorId: string) {
    return (await server.owner.get(`/operators/${operatorId}/devices`)).body
      .items;
  }

  test('a supervisor cannot move to the owner group', async () => {
    const {id, updatedAt} = server.supervisor.operator;
    const {status} = await server.supervisor.patch(`/operators/${id}`, {
      groupId: server.owner.operator.groupId,
      baseUpdatedAt: updatedAt,
    });
    expect(status).toBe(403);
  });

  test('a supervisor cannot list or revoke devices', async () => {
    const {id} = server.owner.operator;
    const [device] = await fetchDevices(id);
    const listing = await server.supervisor.get(`/operators/${id}/devices`);
    const revocation = await server.supervisor.delete(`/devices/${device.id}`);
    expect([listing.status, revocation.status]).toEqual([403, 403]);
  });

  test('a device is listed with its last sync and without its token', async () => {
    const technician = await signInNewTechnician();
    await technician.get('/sync');
    expect(await fetchDevices(technician.operator.id)).toEqual([
      {
        id: expect.any(String),
        deviceName: expect.any(String),
        createdAt: expect.any(String),
        lastSyncAt: expect.any(String),
        isCurrent: false,
      },
    ]);
  });

  test('revoking a device ends only its session', async () => {
    const firstDevice = await signInNewTechnician();
    const {id, email} = firstDevice.operator;
    const [device] = await fetchDevices(id);
    const secondDevice = await server.signIn(email);

    await server.owner.delete(`/devices/${device.id}`);

    expect((await firstDevice.get('/customers')).status).toBe(401);
    expect((await secondDevice.get('/customers')).status).toBe(200);
  });

  test('deactivation ends a session, and reactivation does not restore it', async () => {
    const technician = await signInNewTechnician();
    const {id} = technician.operator;

    await server.owner.post(`/operators/${id}/deactivation`, {});
    expect((await technician.get('/customers')).status).toBe(401);

    const {body} = await server.owner.post(`/operators/${id}/reactivation`, {});
    expect(body.item.active).toBe(true);
    expect((await technician.get('/customers')).status).toBe(401);
  });

  test('deactivation hands tickets and serialized stock to the successor', async () => {
    const {id, stockGroupId} = (await signInNewTechnician()).operator;
    const successor = await signInNewTechnician();
    const successorId = successor.operator.id;
    const customer = buildCustomer();
    const tickets = (['assigned', 'in_progress'] as const).map(state =>
      buildTicket({customerId: customer.id, assigneeId: id, state}),
    );
    await server.insert({customers: [customer], tickets});
    await server.owner.post('/products', {
      name: 'ONU',
      sku: 'ONU-1',
      stockGroupId,
      serialized: true,
      serials: ['SN-1', 'SN-2'],
    });

    await server.owner.post(`/operators/${id}/deactivation`, {successorId});

    const assigned = await successor.get('/tickets', {assigneeId: successorId});
    const products = await successor.get('/products');
    expect(assigned.body.items).toHaveLength(2);
    expect(products.body.items).toMatchObject([{sku: 'ONU-1', quantity: 2}]);
  });

  describe('a simultaneous assignment and deactivation', () => {
    async function prepareRequests() {
      const assigneeId = (await signInNewTechnician()).operator.id;
      const successorId = server.technician.operator.id;
      const customer = buildCustomer();
      const ticket = buildTicket({customerId: customer.id});
      await server.insert({customers: [customer], tickets: [ticket]});
      const path = `/tickets/${ticket.id}`;
      return {
        assignTicket: () =>
          server.office.post(`${path}/assignment`, {
            assigneeId,
            baseUpdatedAt: ticket.updatedAt,
          }),
        deactivateAssignee: () =>
          server.owner.post(`/operators/${assigneeId}/deactivation`, {
            successorId,
          }),
        fetchTicket: async () => (await server.office.get(path)).body,
      };
    }

    test('hand the ticket to the successor if the assignment is first', async () => {
      const {assignTicket, deactivateAssignee, fetchTicket} =
        await prepareRequests();

      await raceRequests(server.databaseUrl, [
        assignTicket,
        deactivateAssignee,
      ]);

      expect((await fetchTicket()).assigneeId).toBe(
        server.technician.operator.id,
      );
    });

    test('refuse the assignment if the deactivation is first', async () => {
      const {assignTicket, deactivateAssignee} = await prepareRequests();

      const responses = await raceRequests(server.databaseUrl, [
        deactivateAssignee,
        assignTicket,
      ]);

      expect(listOutcomes(responses)).toEqual([
        'accepted',
        'assignee_not_eligible',
      ]);
    });
  });
});

describe('with two administrators', () => {
  const server = setUpTestServer();

  test('of two simultaneous removals, one is refused', async () => {
    const {owner, databaseUrl} = server;
    const deputy = await server.signInWith(['admin.manage']);
    const ownerGroupPath = `/permission-groups/${owner.operator.groupId}`;
    const {updatedAt} = (await owner.get(ownerGroupPath)).body;
    const blocker = await openTransaction(
      databaseUrl,
      'select from company where id = $1 for update',
      [COMPANY_ID],
    );

    const responses = Promise.all([
      owner.post(`/operators/${deputy.operator.id}/deactivation`, {}),
      deputy.patch(ownerGroupPath, {perms: [], baseUpdatedAt: updatedAt}),
    ]);
    await waitForBlockedQueries(databaseUrl, 2);
    await blocker.commit();

    expect(listOutcomes(await responses)).toEqual([
      'accepted',
      'last_administrator',
    ]);
  });
});
