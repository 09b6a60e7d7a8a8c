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

/** The range of a PON power meter. It excludes a reading typed without its minus sign. */
export const signalDbmSchema = z.number().min(-70).max(8);
