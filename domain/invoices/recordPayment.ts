import {z} from 'zod';
import {getDateInZone, getNoonInZone} from '../core/dates';
import {defineWrite} from '../core/defineWrite';
import {createLineSchema, dateSchema, idSchema} from '../core/fields';
import {accept, refuse} from '../core/result';
import {PAYMENT_METHODS} from './records';
import {checkUnpaid, loadInvoice} from './rules';

export const recordPayment = defineWrite({
  name: 'recordPayment',
  route: 'POST /invoices/:id/payment',
  summary: 'Record the full payment of an invoice',
  permission: 'invoice.pay',
  collection: 'invoices',
  operation: 'update',
  input: z.strictObject({
    id: idSchema,
    /** A day in the company's zone. It defaults to the day of the change. */
    date: dateSchema.optional(),
    method: z.enum(PAYMENT_METHODS).default('other'),
    reference: createLineSchema().default(''),
  }),
  load: loadInvoice,
  decide(invoice, input, {at, receivedAt, company}) {
    const today = getDateInZone(at, company.timeZone);
    const {date = today, method, reference} = input;
    if (date > today) {
      return refuse('payment_date_in_future', {field: 'date'});
    }
    return (
      checkUnpaid(invoice) ??
      accept({
        invoices: [
          {
            ...invoice,
            paid: true,
            paidAt: date === today ? at : getNoonInZone(date, company.timeZone),
            paymentMethod: method,
            paymentReference: reference || null,
            reversalReason: null,
            finishedAt: receivedAt,
          },
        ],
      })
    );
  },
});
