import type {Api} from '../src/api/Api';
import {createBrowserDevice} from '../src/device/browser/createBrowserDevice';
import type {Device} from '../src/device/Device';
import {activateWaitingUpdate} from './activateWaitingUpdate';
import {fetchSettings} from './fetchSettings';
import {renderApp} from './renderApp';

/** The start-up code of the browser entries that use a server. */
export async function startApp(
  createAppProps: (device: Device) => {device: Device; api: Api},
) {
  // Web Locks, Web Crypto and geolocation exist only in a secure context.
  if (!window.isSecureContext) {
    document.getElementById('https-required')!.hidden = false;
    return;
  }
  const [isUpdated, settings] = await Promise.all([
    activateWaitingUpdate(),
    fetchSettings(),
  ]);
  if (isUpdated) {
    window.location.reload();
    return;
  }
  const {device, api} = createAppProps(createBrowserDevice(settings));
  renderApp(device, api);
}
