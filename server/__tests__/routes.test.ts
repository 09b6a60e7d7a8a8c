import {setUpTestServer} from './support/setUpTestServer';

const server = setUpTestServer();

const startedAt = '2026-03-10T12:00:00.000Z';
const endedAt = '2026-03-10T12:01:00.000Z';

/** 111.2 m apart. */
const points = [
  {lat: 0.001, lng: 0, speedKmh: 20, at: startedAt},
  {lat: 0.002, lng: 0, speedKmh: 31.5, at: '2026-03-10T12:00:15.000Z'},
  {lat: 0.003, lng: 0, speedKmh: null, at: '2026-03-10T12:00:30.000Z'},
];

async function createRoute(fields = {}) {
  const {body} = await server.technician.post('/routes', {
    startedAt,
    ...fields,
  });
  return {...body.item, path: `/routes/${body.item.id}`};
}

test('a whole route is read back with its points in time order and its totals', async () => {
  const operatorId = server.technician.operator.id;
  const {path} = await createRoute({
    operatorId,
    endedAt,
    points: [...points].reverse(),
  });
  const {body} = await server.technician.get(path);
  expect(body).toMatchObject({
    operatorId,
    endedAt,
    points,
    pointCount: 3,
    maxSpeedKmh: 31.5,
  });
  expect(body.distanceMeters).toBeCloseTo(222.4, 1);
});

test('overlapping uploads give the same route as one upload', async () => {
  const {path} = await createRoute({points: points.slice(0, 2)});
  await server.technician.post(`${path}/points`, {points: points.slice(1)});
  const {body} = await server.technician.get(path);
  expect(body.points).toEqual(points);
  expect(body.distanceMeters).toBeCloseTo(222.4, 1);
});

test('uploaded points do not make the end of the route conflict', async () => {
  const {path, updatedAt} = await createRoute();
  await server.technician.post(`${path}/points`, {points});
  const {body} = await server.technician.patch(path, {
    endedAt,
    baseUpdatedAt: updatedAt,
  });
  expect(body.item.endedAt).toBe(endedAt);
});

test('a negative speed is stored as null', async () => {
  const {path} = await createRoute({points: [{...points[0], speedKmh: -3.6}]});
  expect(
    (await server.technician.get(path)).body.points[0].speedKmh,
  ).toBeNull();
});

test('a route cannot end before it starts', async () => {
  const {body} = await server.technician.post('/routes', {
    startedAt: endedAt,
    endedAt: startedAt,
  });
  expect(body.code).toBe('ends_before_start');
});

test("reading another operator's route needs route.oversee", async () => {
  const {path} = await createRoute({points});
  expect((await server.otherTechnician.get(path)).status).toBe(404);
  expect((await server.supervisor.get(path)).body.points).toEqual(points);
});

test('nobody records for another operator', async () => {
  const {path, operatorId} = await createRoute();
  expect(
    (await server.supervisor.post(`${path}/points`, {points})).status,
  ).toBe(403);
  expect((await server.supervisor.post('/routes', {operatorId})).status).toBe(
    403,
  );
});

test('the audit trail records a route without its positions', async () => {
  const {id, path} = await createRoute({points: points.slice(0, 1)});
  await server.technician.post(`${path}/points`, {points});
  const entries = await server.context.database
    .selectFrom('auditEntries')
    .selectAll()
    .execute();
  expect(entries.filter(entry => entry.recordId === id)).toHaveLength(1);
  expect(JSON.stringify(entries)).not.toContain('"lat"');
});
