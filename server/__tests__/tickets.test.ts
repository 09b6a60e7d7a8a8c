import {createId} from '../../domain/core/ids';
import type {Ticket} from '../../domain/tickets/records';
import {buildCustomer, buildTicket, PNG_BYTES} from './support/buildRecords';
import {setUpTestServer} from './support/setUpTestServer';

const POSITION = {lat: -23.55052, lng: -46.63331};
const CAPTURED_AT = '2026-03-10T09:30:00.000Z';

const server = setUpTestServer();

async function insertTicket(fields: Partial<Ticket> = {}): Promise<Ticket> {
  const customer = buildCustomer();
  const ticket = buildTicket({customerId: customer.id, ...fields});
  await server.insert({customers: [customer], tickets: [ticket]});
  return (await server.office.get(`/tickets/${ticket.id}`)).body;
}

function insertStartedTicket() {
  return insertTicket({
    state: 'in_progress',
    assigneeId: server.technician.operator.id,
  });
}

function uploadAttachment(ticket: Ticket, fields: object) {
  return server.technician.upload(
    '/attachments',
    {
      parentType: 'ticket',
      parentId: ticket.id,
      capturedAt: CAPTURED_AT,
      ...fields,
    },
    PNG_BYTES,
  );
}

function postTransition(
  ticket: Ticket,
  fields: object,
  client = server.technician,
) {
  return client.post(`/tickets/${ticket.id}/transitions`, {
    baseUpdatedAt: ticket.updatedAt,
    ...fields,
  });
}

function listStatuses(responses: {status: number}[]) {
  return responses.map(response => response.status).sort();
}

describe('POST /tickets', () => {
  test('numbers the ticket and omits the notification of another operator', async () => {
    const customer = buildCustomer();
    await server.insert({customers: [customer]});
    const {body} = await server.office.post('/tickets', {
      customerId: customer.id,
      category: 'No signal',
      assigneeId: server.technician.operator.id,
    });
    expect(body.item).toMatchObject({
      number: expect.any(Number),
      state: 'assigned',
    });
    expect(Object.keys(body.changed)).toEqual(['history']);
  });
});

describe('POST /tickets/{id}/transitions', () => {
  test('lets one of two technicians take a ticket at the same time', async () => {
    const ticket = await insertTicket();
    const responses = await Promise.all([
      postTransition(ticket, {to: 'assigned'}, server.technician),
      postTransition(ticket, {to: 'assigned'}, server.otherTechnician),
    ]);
    expect(listStatuses(responses)).toEqual([200, 409]);
  });

  test('writes one history entry for a repeated request', async () => {
    const ticket = await insertStartedTicket();
    const path = `/tickets/${ticket.id}/transitions`;
    const input = {
      to: 'on_hold',
      baseUpdatedAt: ticket.updatedAt,
      at: CAPTURED_AT,
    };
    const idempotencyKey = createId();
    await server.technician.post(path, input, {idempotencyKey});
    await server.technician.post(path, input, {idempotencyKey});
    const history = await server.office.get('/history', {parentId: ticket.id});
    expect(history.body.items).toMatchObject([
      {fromState: 'in_progress', toState: 'on_hold', at: CAPTURED_AT},
    ]);
  });

  test('refuses a close without a signature', async () => {
    const response = await postTransition(await insertStartedTicket(), {
      to: 'closed',
      resolution: 'Fixed',
    });
    expect(response).toMatchObject({
      status: 422,
      body: {code: 'signature_required'},
    });
  });

  test('closes against the version from before a note and a signature', async () => {
    const ticket = await insertStartedTicket();
    await server.office.post('/history', {
      parentType: 'ticket',
      parentId: ticket.id,
      note: 'Ring twice',
    });
    await uploadAttachment(ticket, {kind: 'signature', ...POSITION});
    const {body} = await postTransition(ticket, {
      to: 'closed',
      resolution: 'Fixed',
    });
    expect(body.item).toMatchObject({state: 'closed', resolution: 'Fixed'});
  });
});

describe('POST /attachments', () => {
  test('stores the file and its coordinates', async () => {
    const {body} = await uploadAttachment(await insertTicket(), {
      kind: 'signature',
      ...POSITION,
    });
    const download = await server.office.get(
      `/attachments/${body.item.id}/file`,
    );
    expect(body.item).toMatchObject({
      ...POSITION,
      capturedAt: CAPTURED_AT,
      fileKey: body.item.id,
    });
    expect(download.body).toEqual(PNG_BYTES);
  });

  test('reads empty coordinate fields as absent, not as zero', async () => {
    const {body} = await uploadAttachment(await insertTicket(), {
      kind: 'photo',
      lat: '',
      lng: '',
    });
    expect(body).toMatchObject({item: {lat: null, lng: null}});
  });

  test('accepts ten of eleven simultaneous photos', async () => {
    const ticket = await insertTicket();
    const responses = await Promise.all(
      Array.from({length: 11}, () => uploadAttachment(ticket, {kind: 'photo'})),
    );
    expect(listStatuses(responses)).toEqual([...Array(10).fill(201), 422]);
  });

  test('keeps the terms that a contract signature carries', async () => {
    const terms = {
      companyName: 'Former Name',
      companyAddress: '',
      text: 'Первый пункт.\n\nSegunda cláusula.',
      customerName: 'Camila Núñez',
      customerDocument: '',
      customerAddress: '',
      plan: 'Fibre 100',
      equipment: [{name: 'ONU', serial: 'HWTC4F21A9C0'}],
      language: 'es',
      timeZone: 'America/Lima',
    };
    const {body} = await uploadAttachment(await insertTicket(), {
      kind: 'contract_signature',
      ...POSITION,
      terms,
    });
    const contract = await server.office.get(`/contracts/${body.item.id}`);
    expect(contract.body.terms).toEqual(terms);
  });

  test('hides the file of a ticket from a group that only views requests', async () => {
    const {body} = await uploadAttachment(await insertTicket(), {
      kind: 'photo',
    });
    const surveyor = await server.signInWith(['feasibility.view']);
    const download = await surveyor.get(`/attachments/${body.item.id}/file`);
    expect(download.status).toBe(404);
  });
});

describe('GET /notifications', () => {
  async function createAssignmentNotification() {
    const ticket = await insertTicket();
    await postTransition(
      ticket,
      {to: 'assigned', assigneeId: server.technician.operator.id},
      server.office,
    );
    const {body} = await server.technician.get('/notifications', {
      parentId: ticket.id,
    });
    return body.items[0];
  }

  test('returns only those created after since', async () => {
    const earlier = await createAssignmentNotification();
    const later = await createAssignmentNotification();
    const {body} = await server.technician.get('/notifications', {
      since: earlier.createdAt,
    });
    expect(body).toEqual({items: [later], next: null});
  });

  test('does not return those of another operator', async () => {
    const {parentId} = await createAssignmentNotification();
    const {body} = await server.owner.get('/notifications', {parentId});
    expect(body.items).toEqual([]);
  });
});

describe('POST /feasibilities/{id}/convert', () => {
  test('creates one customer for two simultaneous conversions', async () => {
    const name = 'Farid Haddad';
    let {body} = await server.office.post('/feasibilities', {
      name,
      address: '41 Birch Close',
      ...POSITION,
    });
    const path = `/feasibilities/${body.item.id}`;
    for (const to of ['in_progress', 'feasible']) {
      ({body} = await server.technician.post(`${path}/transitions`, {
        to,
        baseUpdatedAt: body.item.updatedAt,
      }));
    }
    const input = {plan: 'Fibre 500', baseUpdatedAt: body.item.updatedAt};
    const responses = await Promise.all([
      server.office.post(`${path}/convert`, input),
      server.supervisor.post(`${path}/convert`, input),
    ]);
    const customers = await server.context.records.list('customers');
    expect(listStatuses(responses)).toEqual([200, 409]);
    expect(customers.filter(customer => customer.name === name)).toHaveLength(
      1,
    );
  });
});
