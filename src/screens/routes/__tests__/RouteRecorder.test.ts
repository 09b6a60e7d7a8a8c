import {getDriveFix} from '../../../../dev/map/driveLoop';
import type {
  LocationService,
  WatchOptions,
} from '../../../device/LocationService';
import {
  createScenario,
  START_TIME,
} from '../../../sync/__tests__/support/createScenario';
import {findActiveRecording} from '../recording/Recording';
import {
  RETAINED_RECORDING_COUNT,
  RouteRecorder,
} from '../recording/RouteRecorder';

let recorder: RouteRecorder;

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(START_TIME),
    doNotFake: ['nextTick', 'setImmediate', 'setTimeout', 'clearTimeout'],
  });
});

afterEach(() => {
  recorder.endWatch();
  jest.useRealTimers();
});

async function startRecording() {
  const scenario = await createScenario();
  const {app} = scenario;
  let watch: WatchOptions;
  const location = {
    watchPosition(options) {
      watch = options;
      return () => {};
    },
  } as LocationService;

  async function startRoute() {
    await recorder.startRoute();
    recorder.startWatch(undefined);
    return findActiveRecording(recorder.getState().recordings!)!.id;
  }

  /** Sends one fix every 15 s and waits until their points are stored. */
  async function recordPoints(pointCount: number) {
    for (let index = 0; index < pointCount; index++) {
      jest.setSystemTime(Date.now() + 15_000);
      watch.onFix(
        getDriveFix((Date.now() - Date.parse(START_TIME)) / 1000, Date.now()),
      );
    }
    await recorder.restoreState();
  }

  async function restartApp() {
    recorder.endWatch();
    await app.restart();
    recorder = new RouteRecorder(app.workspace, location);
    await recorder.restoreState();
    recorder.startWatch(undefined);
  }

  async function syncPoints(onForbidden = () => {}) {
    await app.sync();
    await recorder.uploadAllPoints(onForbidden);
  }

  recorder = new RouteRecorder(app.workspace, location);
  const routeId = await startRoute();
  const getServerRoute = () => scenario.database.get('routes', routeId);
  return {
    ...scenario,
    routeId,
    startRoute,
    recordPoints,
    restartApp,
    syncPoints,
    getServerRoute,
  };
}

test('a killed app resumes its route with every point', async () => {
  const {routeId, recordPoints, restartApp} = await startRecording();
  await recordPoints(3);
  await restartApp();
  await recordPoints(2);
  expect(findActiveRecording(recorder.getState().recordings!)).toMatchObject({
    id: routeId,
    totals: {pointCount: 5},
  });
});

test('twelve hours offline are two pending changes and upload in full', async () => {
  const {app, recordPoints, syncPoints, getServerRoute} =
    await startRecording();
  await recordPoints(2880);
  await recorder.stopRoute();
  expect(app.syncStatus.pendingCount).toBe(2);

  await syncPoints();
  expect(await getServerRoute()).toMatchObject({
    pointCount: 2880,
    endedAt: '2027-03-11T00:00:00.000Z',
  });
  expect(app.syncStatus.unsyncedCount).toBe(0);
});

test('storing a point writes that point alone, however long the route is', async () => {
  const {app, recordPoints} = await startRecording();
  await recordPoints(1000);
  const setValue = jest.spyOn(app.device.storage.values, 'set');
  await recordPoints(1);
  expect(setValue).toHaveBeenCalledTimes(1);
  expect(setValue.mock.calls[0][1].length).toBeLessThan(150);
});

test('an upload whose reply was lost stores no point twice', async () => {
  const {app, recordPoints, syncPoints, getServerRoute} =
    await startRecording();
  await recordPoints(3);
  app.chooseFault = ({name}) =>
    name === 'appendRoutePoints' ? 'lost_reply' : undefined;
  await syncPoints();
  expect((await getServerRoute())?.pointCount).toBe(3);

  app.chooseFault = () => undefined;
  await recordPoints(2);
  await syncPoints();
  expect((await getServerRoute())?.pointCount).toBe(5);
});

test('an uploaded route stays on the device', async () => {
  const {routeId, recordPoints, restartApp, syncPoints} =
    await startRecording();
  await recordPoints(4);
  await recorder.stopRoute();
  const points = await recorder.listPoints(routeId);
  await syncPoints();
  await restartApp();
  expect(await recorder.listPoints(routeId)).toEqual(points);
});

test.each([
  ['evict an uploaded route', true, 0],
  ['never evict unsent points', false, 2],
])('newer recordings %s', async (_title, isUploaded, expectedCount) => {
  const {routeId, recordPoints, startRoute, syncPoints} =
    await startRecording();
  await recordPoints(2);
  if (isUploaded) {
    await syncPoints();
  }
  for (let index = 0; index < RETAINED_RECORDING_COUNT; index++) {
    await recorder.stopRoute();
    await startRoute();
  }
  expect(await recorder.listPoints(routeId)).toHaveLength(expectedCount);
});

test('a point that could not be stored is stored with the next one', async () => {
  const {app, recordPoints} = await startRecording();
  jest.spyOn(app.device.storage.values, 'set').mockImplementationOnce(() => {
    throw new Error('Disk full');
  });
  await recordPoints(1);
  expect(recorder.getState().hasStorageError).toBe(true);

  await recordPoints(1);
  expect(recorder.getState().hasStorageError).toBe(false);
  expect(app.syncStatus.unsentValueCount).toBe(2);
});

test('a 403 is reported and discards the unsent points', async () => {
  const {app, recordPoints, revokePermission, syncPoints} =
    await startRecording();
  const onForbidden = jest.fn();
  await recordPoints(2);
  await revokePermission('route.record');
  await syncPoints(onForbidden);
  expect(onForbidden).toHaveBeenCalledTimes(1);
  expect(app.syncStatus.unsentValueCount).toBe(0);
});
