import type {ComponentProps} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {App} from './App';
import type {Device} from './device/Device';
import {
  createPhoneDevice,
  type PhoneSettings,
} from './device/phone/createPhoneDevice';
import {registerForegroundService} from './device/phone/foregroundService';
import {registerNotificationHandlers} from './device/phone/notifications';

type AppProps = ComponentProps<typeof App>;

/** The start-up code of every phone entry. */
export function registerPhoneApp(createAppProps: (device: Device) => AppProps) {
  // Android remounts the root when it recreates the activity; the adapters persist.
  let appProps: AppProps | undefined;

  function Root(settings: PhoneSettings) {
    appProps ??= createAppProps(createPhoneDevice(settings));
    return <App {...appProps} />;
  }

  registerNotificationHandlers();
  registerForegroundService();
  AppRegistry.registerComponent(appName, () => Root);
}
