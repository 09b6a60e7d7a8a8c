import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {dateSchema, idSchema} from '../core/fields';
import {accept, refuse} from '../core/result';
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
    /** The currency that `amount` was typed in, which can change while the write is queued. */
    currency: z.string().optional(),
    dueDate: dateSchema,
    description: descriptionSchema.default(''),
  }),
  load: (reader, {customerId}) => reader.getRequired('customers', customerId),
  decide(_customer, {currency, ...input}, context) {
    if (currency && currency !== context.company.currency) {
      return refuse('currency_changed');
    }
    return (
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
      })
    );
  },
});
