import type {Device} from '../src/device/Device';
import {createSimulatedDrive} from './map/createSimulatedDrive';
import {createStandInMap} from './map/createStandInMap';
import {createPollingPushService} from './push/createPollingPushService';

/** Extends a real device with the stand-ins that every dev entry uses. */
export function addStandIns(device: Device): Device {
  const drive = createSimulatedDrive(device.location);
  const MapView = device.views.MapView ?? createStandInMap(drive);
  return {
    ...device,
    location: drive.location,
    push: createPollingPushService(),
    views: {...device.views, MapView},
  };
}
