import './disableZodJit';
import {createHttpApi} from '../src/api/createHttpApi';
import {createBrowserDevice} from '../src/device/browser/createBrowserDevice';
import {activateWaitingUpdate} from './activateWaitingUpdate';
import {fetchSettings} from './fetchSettings';
import {renderApp} from './renderApp';

async function startApp() {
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
  const device = createBrowserDevice(settings);
  renderApp(device, createHttpApi(device));
}

void startApp();
