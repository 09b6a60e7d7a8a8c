import {createInvoice} from './createInvoice';
import {recordPayment} from './recordPayment';
import {undoPayment, voidInvoice} from './reversals';
import {updateInvoice} from './updateInvoice';

export const invoiceWrites = [
  createInvoice,
  updateInvoice,
  recordPayment,
  undoPayment,
  voidInvoice,
] as const;
