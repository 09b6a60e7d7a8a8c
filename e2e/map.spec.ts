import type {Page} from '@playwright/test';
import {offsetCoordinates, TOWN_CENTER} from '../dev/demo/townGrid';
import type {LocalServer} from '../dev/server/startLocalServer';
import {clickButton, getButton} from './support/controls';
import {findDemoCustomer} from './support/customers';
import {goOffline, setLocation} from './support/device';
import {expect, test} from './support/test';

async function openMap(page: Page) {
  await page.getByRole('tab', {name: 'Map'}).click();
  const boxMarker = getButton(page, /^Splitter box CTO-001/);
  await expect(boxMarker).toBeVisible();
  return boxMarker;
}

async function findFeature({context}: LocalServer, label: string) {
  const features = await context.records.list('map-features');
  return features.find(feature => feature.label === label);
}

test('Acceptance check 11: Map ports', async ({
  page,
  server,
  signIn,
  connectApi,
}) => {
  const box = await findFeature(server, 'CTO-001');
  const api = await connectApi('technician');
  const {body} = await api.get(`/map-features/${box!.id}/ports`);
  const {port, customerName} = body.items.find(item => item.used);
  await signIn('technician');

  await (await openMap(page)).click();

  const panel = page.getByRole('group', {name: 'CTO-001'});
  await expect(
    panel.getByRole('button', {name: `Port ${port} · Used`}),
  ).toContainText(customerName);
  await expect(panel.getByRole('img', {name: /^Port \d+, used$/})).toHaveText(
    body.usedPorts.map(String),
  );
  await expect(panel.getByRole('img', {name: /^Port \d+, free$/})).toHaveCount(
    16 - body.usedPorts.length,
  );
});

/** The animation frames that the app requests in half a second. */
function countAnimationFrames(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const requestFrame = window.requestAnimationFrame;
    let frameCount = 0;
    window.requestAnimationFrame = callback => {
      frameCount++;
      return requestFrame(callback);
    };
    await new Promise(resolve => setTimeout(resolve, 500));
    window.requestAnimationFrame = requestFrame;
    return frameCount;
  });
}

test('no animation keeps running after the ports of a box have loaded', async ({
  page,
  signIn,
}) => {
  await signIn('technician');
  await (await openMap(page)).click();
  await expect(getButton(page, /^Port \d+ · Used/).first()).toBeVisible();

  await expect.poll(() => countAnimationFrames(page)).toBe(0);
});

test('offline, features are listed nearest first and a box shows its last known ports', async ({
  page,
  signIn,
}) => {
  await setLocation(page, offsetCoordinates(TOWN_CENTER, 0, 0.3));
  await signIn('technician');
  await goOffline(page);
  await page.getByRole('tab', {name: 'Map'}).click();

  const cards = getButton(page, /m away/);
  await expect(cards.filter({hasText: 'P-001-1'})).toContainText('8 m away');
  const poleBounds = await cards.filter({hasText: 'P-001-1'}).boundingBox();
  const boxBounds = await cards.filter({hasText: 'CTO-001'}).boundingBox();
  expect(poleBounds!.y).toBeLessThan(boxBounds!.y);

  await cards.filter({hasText: 'CTO-001'}).click();
  const panel = page.getByRole('group', {name: 'CTO-001'});
  await expect(panel).toContainText('Needs connection');
  await expect(panel).toContainText(/Last known occupancy, synced \d\d:\d\d/);
  await expect(panel.getByRole('img', {name: /used$/}).first()).toBeVisible();
});

test('the map pans, clusters when zoomed out and opens a cluster', async ({
  page,
  signIn,
}) => {
  await signIn('technician');
  const boxMarker = await openMap(page);
  const {x, y} = (await boxMarker.boundingBox())!;

  await page.mouse.move(x + 24, y + 24);
  await page.mouse.down();
  await page.mouse.move(x - 56, y + 84, {steps: 4});
  await page.mouse.up();
  await expect
    .poll(() => boxMarker.boundingBox())
    .toMatchObject({x: x - 80, y: y + 60});
  await expect(page.getByRole('group', {name: 'CTO-001'})).toBeHidden();

  await page.mouse.wheel(0, 1200);
  const clusters = getButton(page, /^\d+ items/);
  await expect(clusters).toHaveText(['25']);
  await clusters.click();
  await expect(getButton(page, /^25 items/)).toBeHidden();
});

test('a technician adds a marker with a note but cannot edit a box', async ({
  page,
  server,
  signIn,
}) => {
  await signIn('technician');
  const boxMarker = await openMap(page);

  await clickButton(page, 'Add marker');
  await page
    .getByRole('dialog')
    .getByTestId('map')
    .click({position: {x: 90, y: 160}});
  await clickButton(page, 'Use position');
  await page.getByRole('textbox', {name: 'Note'}).fill('Wasp nest');
  await clickButton(page, 'Save');

  await expect(getButton(page, 'Marker Wasp nest')).toBeVisible();
  await expect
    .poll(async () => (await findFeature(server, 'Wasp nest'))?.lat)
    .toBeGreaterThan(TOWN_CENTER.lat);

  await clickButton(page, 'Close');
  await boxMarker.click();
  const panel = page.getByRole('group', {name: 'CTO-001'});
  await expect(getButton(panel, 'Route')).toBeVisible();
  await expect(getButton(panel, 'Edit')).toBeHidden();
});

test('a supervisor moves a pole', async ({page, server, signIn}) => {
  const pole = (await findFeature(server, 'P-001-1'))!;
  await signIn('supervisor');
  await page.goto(`map?featureId=${pole.id}`);

  await clickButton(page, 'Move');
  await clickButton(page.getByRole('dialog'), /^Splitter box CTO-001/);
  await clickButton(page, 'Use position');

  await expect
    .poll(() => findFeature(server, 'P-001-1'))
    .toMatchObject(TOWN_CENTER);
});

test('Back from a splitter box returns to the service that links to it', async ({
  page,
  server,
  signIn,
}) => {
  const {service} = await findDemoCustomer(server, 'Camila Núñez');
  await signIn('technician');
  await page.goto(`services/${service.id}`);
  await clickButton(page, /CTO-001 · Port/);
  await expect(getButton(page, /^Splitter box CTO-001/)).toBeVisible();

  await clickButton(page, 'Back');

  await expect(page.getByRole('group', {name: 'PPPoE'})).toBeVisible();
});

test('a feasibility request takes its coordinates from the map', async ({
  page,
  signIn,
}) => {
  await signIn('office');
  await page.goto('feasibility/form');

  await clickButton(page, 'Pick on map');
  await clickButton(page, /^Splitter box CTO-001/);
  await clickButton(page, 'Use position');

  await expect(page.getByRole('textbox', {name: 'Coordinates'})).toHaveValue(
    '-23.550520, -46.633310',
  );
});

test("the list replaces Google's map when its script cannot be loaded", async ({
  page,
  signIn,
  browserErrors,
}) => {
  await page.route('https://*.googleapis.com/**', route => route.abort());
  await page.route('**/settings.json', route =>
    route.fulfill({json: {googleMapsApiKey: 'test-key'}}),
  );
  await signIn('technician');
  await page.getByRole('tab', {name: 'Map'}).click();

  await expect(page.getByText('The map could not be loaded')).toBeVisible();
  await expect(getButton(page, /CTO-001/)).toBeVisible();
  const loggedErrors = browserErrors.splice(0);
  expect(loggedErrors.filter(text => !/google/i.test(text))).toEqual([]);
});
