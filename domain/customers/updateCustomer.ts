import {z} from 'zod';
import {checkCoordinatePair} from '../core/checkCoordinatePair';
import {defineWrite} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {accept} from '../core/result';
import {customerFields} from './fields';

export const updateCustomer = defineWrite({
  name: 'updateCustomer',
  route: 'PATCH /customers/:id',
  summary: "Edit a customer's contact details, location or status",
  permission: 'customer.edit',
  collection: 'customers',
  operation: 'update',
  input: z.strictObject(customerFields).partial().extend({id: idSchema}),
  load: (reader, {id}) => reader.getRequired('customers', id),
  decide(current, changes) {
    const customer = {...current, ...changes};
    return checkCoordinatePair(customer) ?? accept({customers: [customer]});
  },
});
