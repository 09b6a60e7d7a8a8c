import '../../web/disableZodJit';
import {createHttpApi} from '../../src/api/createHttpApi';
import {createBrowserDevice} from '../../src/device/browser/createBrowserDevice';
import {renderApp} from '../../web/renderApp';
import {addStandIns} from '../addStandIns';

const device = createBrowserDevice({googleMapsApiKey: null});
const api = createHttpApi(device);
renderApp(addStandIns(device, api), api);
