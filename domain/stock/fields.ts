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
