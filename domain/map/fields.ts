import {z} from 'zod';
import {
  createLineSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from '../core/fields';

export const MAX_PORT_COUNT = 256;

export const mapFeatureFields = {
  lat: latitudeSchema,
  lng: longitudeSchema,
  label: createLineSchema(),
  note: createTextSchema(),
  ports: z.int().min(1).max(MAX_PORT_COUNT).nullable(),
  oltId: idSchema.nullable(),
};
