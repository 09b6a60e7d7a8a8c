/** Deltas that span enough transactions for the server to share compressed blocks. */
import {TRANSACTIONS_PER_BLOCK} from '../sync/encodePage';
import {buildCustomer, buildService} from './support/buildRecords';
import {pullAll} from './support/pullAll';
import {setUpTestServer} from './support/setUpTestServer';

const server = setUpTestServer();

const customer = buildCustomer();
const services = Array.from({length: 4 * TRANSACTIONS_PER_BLOCK}, () =>
  buildService({customerId: customer.id, plan: 'Fibra Núñez 😀'}),
);

let restrictedClient;
const cursors = new Map();

async function pullServices(client, encoding = 'gzip') {
  const path = `/sync?cursor=${cursors.get(client)}`;
  const headers = {'Accept-Encoding': encoding};
  const {body} = await client.send('GET', path, undefined, {headers});
  return body.changed.services;
}

beforeAll(async () => {
  await server.insert({customers: [customer]});
  restrictedClient = await server.signInWith(['customer.view']);
  for (const client of [server.office, server.technician, restrictedClient]) {
    cursors.set(client, (await pullAll(client)).cursor);
  }
  for (const service of services) {
    await server.insert({services: [service]});
  }
  await pullServices(server.office);
}, 60000);

test.each(['gzip', 'br', 'identity'])(
  'a second device that accepts %s gets every row',
  async encoding => {
    expect(await pullServices(server.technician, encoding)).toEqual(services);
  },
);

test("a device never gets another device's hidden fields", async () => {
  expect(await pullServices(restrictedClient)).toEqual(
    services.map(service => ({...service, pppoePass: undefined})),
  );
});

test('a row that changes again leaves its block', async () => {
  const edited = services[services.length / 2];
  const {body} = await server.office.patch(`/services/${edited.id}`, {
    plan: 'Fibre 900',
    baseUpdatedAt: edited.updatedAt,
  });
  expect(await pullServices(server.technician)).toEqual([
    ...services.filter(service => service !== edited),
    body.item,
  ]);
});
