import './disableZodJit';
import {createHttpApi} from '../src/api/createHttpApi';
import {startApp} from './startApp';

void startApp(device => ({device, api: createHttpApi(device)}));
