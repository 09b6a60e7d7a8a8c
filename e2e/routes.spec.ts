import type {Page} from '@playwright/test';
import {TOWN_CENTER} from '../dev/demo/townGrid';
import {getDriveFix} from '../dev/map/driveLoop';
import type {LocalServer} from '../dev/server/startLocalServer';
import {clickButton, getButton} from './support/controls';
import {goOffline, goOnline, setLocation} from './support/device';
import {expect, test} from './support/test';

const POINT_ROW = /^\d\d:\d\d:\d\d \d+ km\/h$/;

/** Playwright's `setGeolocation` cannot report a speed. */
async function setDriveFix(page: Page, seconds: number) {
  const fix = getDriveFix(seconds, 0);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setGeolocationOverride', {
    latitude: fix.lat,
    longitude: fix.lng,
    accuracy: fix.accuracyMeters,
    speed: fix.speedMetersPerSecond!,
  });
}

/** Drives to the position of point number `pointNumber`, 15 s after the previous one. */
async function driveToPoint(page: Page, pointNumber: number) {
  await page.clock.fastForward(15_000);
  await setDriveFix(page, (pointNumber - 1) * 15);
  await expect(
    page.getByText(`${pointNumber} points`, {exact: true}),
  ).toBeVisible();
}

async function openRoutes(page: Page) {
  await page.getByRole('tab', {name: 'More'}).click();
  await clickButton(page, 'Routes');
}

async function startRecording(page: Page) {
  await page.context().grantPermissions(['geolocation']);
  await setDriveFix(page, 0);
  await openRoutes(page);
  await clickButton(page, 'Start recording');
  await expect(page.getByText('1 point', {exact: true})).toBeVisible();
}

async function findLatestRoute({context}: LocalServer) {
  const routes = await context.records.list('routes');
  return routes.sort((left, right) =>
    right.startedAt.localeCompare(left.startedAt),
  )[0];
}

test('Acceptance check 9: Route recording', async ({
  page,
  server,
  signIn,
  connectApi,
}) => {
  await page.clock.install();
  await signIn('technician');
  await startRecording(page);
  for (let pointNumber = 2; pointNumber <= 9; pointNumber++) {
    await driveToPoint(page, pointNumber);
  }
  await clickButton(page, 'Stop recording');
  await expect(getButton(page, 'Start recording')).toBeVisible();
  await clickButton(page, /^Today/);

  await expect(page.getByRole('group', {name: 'Duration'})).toContainText(
    '2 min',
  );
  await expect(page.getByRole('group', {name: 'Distance'})).toContainText(
    /[1-9]\d\d m|1.\d km/,
  );
  await expect(getButton(page, POINT_ROW).first()).toBeVisible();
  await expect(page.getByTestId('map-line')).toBeVisible();
  await expect
    .poll(() => findLatestRoute(server))
    .toMatchObject({pointCount: 9, endedAt: expect.any(String)});
  const api = await connectApi('technician');
  const {body} = await api.get(`/routes/${(await findLatestRoute(server)).id}`);
  expect(body.points[8].speedKmh).toBeCloseTo(
    getDriveFix(120, 0).speedMetersPerSecond! * 3.6,
    1,
  );
});

test('a killed app resumes its route', async ({page, signIn}) => {
  await page.clock.install();
  await signIn('technician');
  await startRecording(page);
  await driveToPoint(page, 2);

  await page.reload();

  await expect(getButton(page, 'Stop recording')).toBeVisible();
  await driveToPoint(page, 3);
});

test('a route recorded offline can be viewed at once and uploads later', async ({
  page,
  server,
  signIn,
}) => {
  await page.clock.install();
  await signIn('technician');
  await goOffline(page);
  await startRecording(page);
  await driveToPoint(page, 2);
  await clickButton(page, 'Stop recording');
  await expect(getButton(page, 'Start recording')).toBeVisible();

  await clickButton(page, /^Today/);
  await expect(getButton(page, POINT_ROW)).toHaveCount(2);

  await goOnline(page);
  await expect
    .poll(() => findLatestRoute(server))
    .toMatchObject({pointCount: 2, endedAt: expect.any(String)});
});

test('recording is explained first and does not start without the permission', async ({
  page,
  signIn,
}) => {
  await signIn('technician');
  await page.context().grantPermissions([]);
  await openRoutes(page);

  await clickButton(page, 'Start recording');
  await expect(page.getByText('Supervisors can see your routes')).toBeVisible();
  await clickButton(page, 'Continue');
  await expect(page.getByText('Recording needs location access')).toBeVisible();

  await setLocation(page, TOWN_CENTER);
  await clickButton(page, 'Try again');
  await expect(getButton(page, 'Stop recording')).toBeVisible();
});

test('the simulated drive records without a real position', async ({
  page,
  signIn,
}) => {
  await signIn('technician');
  await page.getByRole('tab', {name: 'Map'}).click();
  await page.getByRole('switch', {name: 'Simulated drive'}).click();
  await openRoutes(page);

  await clickButton(page, 'Start recording');

  await expect(page.getByRole('group', {name: 'Max speed'})).toContainText(
    /\d+ km\/h/,
  );
});

test("a supervisor opens a technician's route", async ({page, signIn}) => {
  await signIn('supervisor');
  await openRoutes(page);

  await clickButton(page, /^Yesterday.*Luis Ortega/);

  await expect(page.getByRole('group', {name: 'Duration'})).toContainText(
    '7 min',
  );
  await expect(getButton(page, /^08:40:00 \d+ km\/h$/)).toBeVisible();
});
