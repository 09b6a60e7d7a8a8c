import type {BrowserSettings} from '../src/device/browser/createBrowserDevice';

const SETTINGS_TIMEOUT_MS = 5000;

/** If the server's settings are unavailable, the app starts without the map view. */
export async function fetchSettings(): Promise<BrowserSettings> {
  try {
    const response = await fetch('/app/settings.json', {
      signal: AbortSignal.timeout(SETTINGS_TIMEOUT_MS),
    });
    const settings: Partial<BrowserSettings> = await response.json();
    return {googleMapsApiKey: settings.googleMapsApiKey ?? null};
  } catch {
    return {googleMapsApiKey: null};
  }
}
