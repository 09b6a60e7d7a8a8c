import '../../web/disableZodJit';
import {createHttpApi} from '../../src/api/createHttpApi';
import {startApp} from '../../web/startApp';
import {addStandIns} from '../addStandIns';

void startApp(device => {
  const api = createHttpApi(device);
  return {device: addStandIns(device), api};
});
