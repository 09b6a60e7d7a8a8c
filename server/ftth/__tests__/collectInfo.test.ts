import {
  buildMapFeature,
  buildTicket,
  PAST_INSTANT,
} from '../../__tests__/support/buildRecords';
import {setUpTestServer} from '../../__tests__/support/setUpTestServer';
import {
  addInstalledLine,
  addLine,
  addOlt,
  PON_PORT,
  type TestOlt,
} from './plantFixture';

const server = setUpTestServer({LOG_LEVEL: 'silent'});
let olt: TestOlt;
let ctoId: string;

beforeEach(async () => {
  olt = await addOlt(server);
  const box = buildMapFeature();
  await server.insert({'map-features': [box]});
  ctoId = box.id;
});

function addBoxLine(port: number, onu = {}, owner = {}) {
  return addInstalledLine(server, olt, {ctoId, port, onu, owner});
}

async function addTicket({id: serviceId, customerId}, fields = {}) {
  const ticket = buildTicket({customerId, serviceId, ...fields});
  await server.insert({tickets: [ticket]});
  return ticket.id;
}

async function collectInfo({path}, query = {}, client = server.technician) {
  return (await client.get(`${path}/ftth/info`, query)).body;
}

test('stores the reading on the service and the ticket', async () => {
  const line = await addBoxLine(1, {signalDbm: -20.1, distanceMeters: 1826});
  const ticketId = await addTicket(line);
  expect((await collectInfo(line, {ticketId})).grade).toBe('good');
  expect(
    (await server.office.get('/readings', {ticketId})).body.items,
  ).toMatchObject([
    {
      serviceId: line.id,
      signalDbm: -20.1,
      distanceMeters: 1826,
      onuState: 'online',
    },
  ]);
});

test('a dark ONU has a null signal', async () => {
  const line = await addBoxLine(1, {outage: 'signal_loss'});
  expect(await collectInfo(line)).toMatchObject({
    signalDbm: null,
    grade: 'no_light',
  });
});

test('a reading does not conflict with an earlier edit', async () => {
  const line = await addBoxLine(1, {signalDbm: -22});
  await collectInfo(line);
  const response = await server.technician.patch(`${line.path}/ftth`, {
    port: 2,
    baseUpdatedAt: line.updatedAt,
  });
  expect(response.body.item).toMatchObject({port: 2, signalDbm: -22});
});

test('compares with the lines in service on the same box only', async () => {
  const line = await addBoxLine(1, {signalDbm: -28.4});
  await addBoxLine(2, {signalDbm: -19.8});
  await addBoxLine(3, {outage: 'signal_loss'}, {status: 'cancelled'});
  await addInstalledLine(server, olt, {onu: {outage: 'signal_loss'}});
  expect(await collectInfo(line)).toMatchObject({
    neighbors: [{port: 2, signalDbm: -19.8}],
    diagnosis: {verdict: 'drop'},
  });
});

test('reports the box when every line fell since the earlier reading', async () => {
  const line = await addBoxLine(1, {signalDbm: -22});
  const neighbor = await addBoxLine(2, {signalDbm: -15});
  await collectInfo(line);
  olt.plant.connectOnu({
    serial: line.onuSerial,
    ponPort: PON_PORT,
    signalDbm: -28,
  });
  olt.plant.connectOnu({
    serial: neighbor.onuSerial,
    ponPort: PON_PORT,
    signalDbm: -21,
  });
  expect((await collectInfo(line)).diagnosis).toMatchObject({
    verdict: 'box_or_feeder',
    fallenFromDbm: -22,
  });
});

test('lists the other open tickets on the box', async () => {
  const [line, neighbor] = [await addBoxLine(1), await addBoxLine(2)];
  const ticketId = await addTicket(line);
  const openTicketId = await addTicket(neighbor);
  await addTicket(neighbor, {state: 'cancelled', finishedAt: PAST_INSTANT});
  expect((await collectInfo(line, {ticketId})).openTickets).toMatchObject([
    {id: openTicketId},
  ]);
});

test('lists no tickets to a group that cannot read them', async () => {
  const line = await addBoxLine(1);
  await addTicket(line);
  const client = await server.signInWith(['customer.view', 'ftth.edit']);
  expect((await collectInfo(line, {}, client)).openTickets).toEqual([]);
});

test("refuses another customer's ticket", async () => {
  const ticketId = await addTicket(await addBoxLine(2));
  expect((await collectInfo(await addBoxLine(1), {ticketId})).code).toBe(
    'ticket_of_other_service',
  );
});

test('refuses a line without an OLT', async () => {
  expect((await collectInfo(await addLine(server))).code).toBe('olt_required');
});

test('an unreachable OLT gives a problem and stores no reading', async () => {
  const line = await addBoxLine(1);
  await olt.stop();
  expect((await collectInfo(line)).code).toBe('olt_unreachable');
  expect(
    await server.context.records.find('readings', 'serviceId', line.id),
  ).toEqual([]);
});
