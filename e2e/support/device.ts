/** What a person does with the device, as opposed to the app. */
import type {Page} from '@playwright/test';

export const DESK_VIEWPORT = {width: 1280, height: 800};

export function goOffline(page: Page): Promise<void> {
  return page.context().setOffline(true);
}

export function goOnline(page: Page): Promise<void> {
  return page.context().setOffline(false);
}

/** Grants the location permission and moves the device. `accuracy` is in metres. */
export async function setLocation(
  page: Page,
  {lat, lng, accuracy = 10}: {lat: number; lng: number; accuracy?: number},
): Promise<void> {
  const context = page.context();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({latitude: lat, longitude: lng, accuracy});
}

/** Resolves once the app can be reloaded offline. Needs `serviceWorkers: 'allow'`. */
export async function waitForServiceWorker(page: Page): Promise<void> {
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
}
