import {createOlt, resetOltHostKey, updateOlt} from './oltWrites';
import {recordManualProvisioning, requestProvisioning} from './provisioning';
import {recordMeterReading} from './readings';
import {updateFtth} from './updateFtth';

export const ftthWrites = [
  updateFtth,
  recordMeterReading,
  requestProvisioning,
  recordManualProvisioning,
  createOlt,
  updateOlt,
  resetOltHostKey,
] as const;
