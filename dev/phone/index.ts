import '../../src/device/phone/polyfills';
import {createHttpApi} from '../../src/api/createHttpApi';
import type {Device} from '../../src/device/Device';
import {registerPhoneApp} from '../../src/registerPhoneApp';
import {addStandIns} from '../addStandIns';

/** Where `npm run dev` listens. Android reaches it through `adb reverse`. */
const DEV_SERVER_URL = 'http://localhost:3000';

registerPhoneApp(phoneDevice => {
  const device: Device = {
    ...phoneDevice,
    serverAddress: {
      kind: 'typed',
      allowsHttp: true,
      defaultUrl: DEV_SERVER_URL,
    },
  };
  const api = createHttpApi(device);
  return {device: addStandIns(device), api};
});
