import {foldIdentifier} from '../core/text';
import {normalizeOnuSerial} from '../ftth/onuSerial';

/**
 * The identity of a serial. It ignores case, spaces and punctuation, and is the
 * same for the 12-character and the hexadecimal form of an ONU serial.
 */
export function toSerialKey(serial: string): string {
  const compactSerial = foldIdentifier(serial).toUpperCase();
  return normalizeOnuSerial(compactSerial) ?? compactSerial;
}
