import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {dateSchema, idSchema} from '../core/fields';
import {accept} from '../core/result';
import {amountSchema, checkDueDate, descriptionSchema} from './rules';

export const createInvoice = defineWrite({
  name: 'createInvoice',
  route: 'POST /invoices',
  summary: 'Add an invoice',
  permission: 'invoice.create',
  collection: 'invoices',
  operation: 'create',
  dependsOnExistenceOnly: true,
  input: z.strictObject({
    id: idSchema,
    customerId: idSchema,
    amount: amountSchema,
    dueDate: dateSchema,
    description: descriptionSchema.default(''),
  }),
  load: (reader, {customerId}) => reader.getRequired('customers', customerId),
  decide: (_customer, input, context) =>
    checkDueDate(input.dueDate, context) ??
    accept({
      invoices: [
        {
          ...input,
          number: null,
          paid: false,
          paidAt: null,
          paymentMethod: null,
          paymentReference: null,
          voided: false,
          reversalReason: null,
          createdAt: context.at,
          finishedAt: null,
        },
      ],
    }),
});
