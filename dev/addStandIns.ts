import type {Api} from '../src/api/Api';
import type {Device} from '../src/device/Device';
import {createPollingPushService} from './push/createPollingPushService';

/** Extends a real device with the stand-ins that every dev entry uses. */
export function addStandIns(device: Device, _api: Api): Device {
  return {...device, push: createPollingPushService()};
}
