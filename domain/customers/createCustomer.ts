import {z} from 'zod';
import {checkCoordinatePair} from '../core/checkCoordinatePair';
import {defineWrite} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {accept} from '../core/result';
import {customerFields} from './fields';

/** A repeated document number is accepted: one person may hold several accounts. */
export const createCustomer = defineWrite({
  name: 'createCustomer',
  route: 'POST /customers',
  summary: 'Create a customer',
  permission: 'customer.create',
  collection: 'customers',
  operation: 'create',
  input: z.strictObject({
    id: idSchema,
    name: customerFields.name,
    document: customerFields.document.default(''),
    phone: customerFields.phone.default(''),
    email: customerFields.email.default(''),
    address: customerFields.address.default(''),
    lat: customerFields.lat.default(null),
    lng: customerFields.lng.default(null),
    status: customerFields.status.default('active'),
  }),
  load: async () => null,
  decide: (_loaded, customer) =>
    checkCoordinatePair(customer) ?? accept({customers: [customer]}),
});
