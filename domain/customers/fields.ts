/** The input rules of a customer's fields, shared by writes, imports and forms. */
import {z} from 'zod';
import {
  createLineSchema,
  latitudeSchema,
  longitudeSchema,
  optionalEmailSchema,
} from '../core/fields';
import {CUSTOMER_STATUSES} from './records';

export const customerFields = {
  name: createLineSchema().min(1),
  document: createLineSchema(40),
  phone: createLineSchema(80),
  email: optionalEmailSchema,
  address: createLineSchema(400),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  status: z.enum(CUSTOMER_STATUSES),
};
