import {z} from 'zod';
import {createLineSchema, createTextSchema} from '../core/fields';
import {toSerialKey} from './serialKey';

export const MAX_MOVE_QUANTITY = 1_000_000;
export const MAX_SERIALS_PER_MOVE = 200;

/** A serial as it is printed on the label, or the empty string. */
const serialSchema = createLineSchema(64).refine(
  serial => serial === '' || toSerialKey(serial) !== '',
  'invalid_value',
);

export const optionalSerialSchema = serialSchema.nullable().default(null);

export const serialListSchema = z
  .array(serialSchema.min(1))
  .max(MAX_SERIALS_PER_MOVE)
  .default([]);

export const moveNoteSchema = createTextSchema(500).default('');

/** Splits typed or pasted text into serials. A space can be part of a serial. */
export function splitSerials(text: string): string[] {
  return text
    .split(/[\r\n\t,;]/)
    .map(serial => serial.trim())
    .filter(Boolean);
}
