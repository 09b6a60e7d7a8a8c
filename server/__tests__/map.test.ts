import {
  buildCustomer,
  buildFtth,
  buildMapFeature,
  buildService,
} from './support/buildRecords';
import {setUpTestServer} from './support/setUpTestServer';

const server = setUpTestServer();

async function insertBox(port: number | null) {
  const box = buildMapFeature({kind: 'cto', ports: 4});
  const customer = buildCustomer({name: 'Gloria Tan'});
  const service = buildService({customerId: customer.id});
  const ftth = buildFtth({serviceId: service.id, ctoId: box.id, port});
  await server.insert({
    customers: [customer],
    services: [service],
    'map-features': [box],
    ftth: [ftth],
  });
  return {box, ftth};
}

test('the ports of a box name their holders', async () => {
  const {box, ftth} = await insertBox(3);
  const {body} = await server.technician.get(`/map-features/${box.id}/ports`);
  expect(body.usedPorts).toEqual([3]);
  expect(body.items.slice(2)).toEqual([
    {port: 3, used: true, serviceId: ftth.id, customerName: 'Gloria Tan'},
    {port: 4, used: false, serviceId: null, customerName: null},
  ]);
});

test('holders are hidden without customer.view', async () => {
  const {box} = await insertBox(1);
  const client = await server.signInWith(['map.view']);
  const {body} = await client.get(`/map-features/${box.id}/ports`);
  expect(body.items[0]).toEqual({
    port: 1,
    used: true,
    serviceId: null,
    customerName: null,
  });
});

test('ports need map.view', async () => {
  const {box} = await insertBox(1);
  const client = await server.signInWith(['customer.view']);
  expect((await client.get(`/map-features/${box.id}/ports`)).status).toBe(403);
});

test('listed boxes carry their used ports', async () => {
  const {box} = await insertBox(2);
  const {body} = await server.technician.get('/map-features');
  expect(body.items).toContainEqual(
    expect.objectContaining({id: box.id, usedPorts: [2]}),
  );
});

test('of a simultaneous port claim and port count reduction, one is refused', async () => {
  const {box, ftth} = await insertBox(null);
  const responses = await Promise.all([
    server.technician.patch(`/services/${ftth.id}/ftth`, {
      port: 4,
      baseUpdatedAt: ftth.updatedAt,
    }),
    server.supervisor.patch(`/map-features/${box.id}`, {
      ports: 2,
      baseUpdatedAt: box.updatedAt,
    }),
  ]);
  expect(responses.map(({status}) => status).sort()).toEqual([200, 422]);
});
