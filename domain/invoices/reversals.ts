import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {accept, refuse} from '../core/result';
import {checkUnpaid, loadInvoice, reversalReasonSchema} from './rules';

const reversalSchema = z.strictObject({
  id: idSchema,
  reason: reversalReasonSchema,
});

export const undoPayment = defineWrite({
  name: 'undoPayment',
  route: 'POST /invoices/:id/undo-payment',
  summary: 'Undo the payment of an invoice',
  permission: 'invoice.reverse',
  collection: 'invoices',
  operation: 'update',
  input: reversalSchema,
  load: loadInvoice,
  decide(invoice, {reason}) {
    if (!invoice.paid) {
      return refuse('invoice_not_paid');
    }
    return accept({
      invoices: [
        {
          ...invoice,
          paid: false,
          paidAt: null,
          paymentMethod: null,
          paymentReference: null,
          reversalReason: reason,
          finishedAt: null,
        },
      ],
    });
  },
});

export const voidInvoice = defineWrite({
  name: 'voidInvoice',
  route: 'POST /invoices/:id/void',
  summary: 'Void an unpaid invoice',
  permission: 'invoice.reverse',
  collection: 'invoices',
  operation: 'update',
  input: reversalSchema,
  load: loadInvoice,
  decide: (invoice, {reason}, {receivedAt}) =>
    checkUnpaid(invoice) ??
    accept({
      invoices: [
        {
          ...invoice,
          voided: true,
          reversalReason: reason,
          finishedAt: receivedAt,
        },
      ],
    }),
});
