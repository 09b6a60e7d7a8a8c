/** The input rules of a service's fields, shared by writes, imports and forms. */
import {z} from 'zod';
import {
  createLineSchema,
  createVerbatimSchema,
  latitudeSchema,
  longitudeSchema,
} from '../core/fields';
import {SERVICE_STATUSES} from './records';

export const serviceFields = {
  plan: createLineSchema(120).min(1),
  status: z.enum(SERVICE_STATUSES),
  pppoeUser: createLineSchema(128),
  pppoePass: createVerbatimSchema(128),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
};
