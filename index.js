import './src/device/phone/polyfills';
import {createHttpApi} from './src/api/createHttpApi';
import {registerPhoneApp} from './src/registerPhoneApp';

registerPhoneApp(device => ({device, api: createHttpApi(device)}));
