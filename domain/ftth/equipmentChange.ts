/** Rules for every write that changes a line's OLT, ONU serial or VLAN. */
import type {RuleReader} from '../core/RecordReader';
import {refuse, type Refusal} from '../core/result';
import {isOltId, type FtthData} from './records';
import {findOtherHolderName} from './splitterBox';

/** Refuses, on input `field`, a serial that a service other than `serviceId` has. */
export async function checkSerialIsFree(
  reader: RuleReader,
  serviceId: string,
  onuSerial: string,
  field = 'onuSerial',
): Promise<Refusal | undefined> {
  const lines = onuSerial
    ? await reader.find('ftth', 'onuSerial', onuSerial)
    : [];
  const customerName = await findOtherHolderName(reader, lines, serviceId);
  return customerName === null
    ? undefined
    : refuse('onu_serial_taken', {field, params: {customerName}});
}

/** An earlier result says nothing about a different OLT, ONU or VLAN. */
export function resetOutdatedProvisioning(
  previous: FtthData,
  edited: FtthData,
): FtthData {
  const isCurrent =
    edited.olt === previous.olt &&
    edited.onuSerial === previous.onuSerial &&
    edited.vlan === previous.vlan;
  if (isCurrent) {
    return edited;
  }
  const previousOltId =
    previous.provisionedSerial && isOltId(previous.olt) ? previous.olt : null;
  return {
    ...edited,
    provisionState: 'none',
    provisionMessage: null,
    provisionJob: null,
    provisionedOltId: previous.provisionedOltId ?? previousOltId,
  };
}
