import {z} from 'zod';
import {createLineSchema} from '../core/fields';
import {normalizeOnuSerial} from './onuSerial';

/** Either spelling of a serial, stored in the 12-character form, or the empty string. */
export const onuSerialSchema = createLineSchema()
  .refine(
    text => text === '' || normalizeOnuSerial(text) !== null,
    'invalid_onu_serial',
  )
  .overwrite(text => normalizeOnuSerial(text) ?? text);

export const vlanSchema = z.int().min(1).max(4094);

/** No ONU receives 0 dBm or more, so such a value is a missing reading or a missing minus sign. */
export const signalDbmSchema = z
  .number()
  .min(-70)
  .negative('signal_not_negative');
