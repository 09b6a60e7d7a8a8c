import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {dateSchema, idSchema} from '../core/fields';
import {accept} from '../core/result';
import {
  amountSchema,
  checkDueDate,
  checkUnpaid,
  descriptionSchema,
  loadInvoice,
} from './rules';

export const updateInvoice = defineWrite({
  name: 'updateInvoice',
  route: 'PATCH /invoices/:id',
  summary: 'Edit an unpaid invoice',
  permission: 'invoice.edit',
  collection: 'invoices',
  operation: 'update',
  input: z.strictObject({
    id: idSchema,
    amount: amountSchema.optional(),
    dueDate: dateSchema.optional(),
    description: descriptionSchema.optional(),
  }),
  load: loadInvoice,
  decide(invoice, input, context) {
    const {
      amount = invoice.amount,
      dueDate = invoice.dueDate,
      description = invoice.description,
    } = input;
    // An unchanged due date is not checked, so an old debt can be corrected.
    const dueDateRefusal =
      dueDate === invoice.dueDate ? undefined : checkDueDate(dueDate, context);
    return (
      checkUnpaid(invoice) ??
      dueDateRefusal ??
      accept({invoices: [{...invoice, amount, dueDate, description}]})
    );
  },
});
