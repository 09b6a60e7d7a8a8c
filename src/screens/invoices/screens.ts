import type {AreaScreens} from '../../navigation/AreaScreens';

export type InvoicesParams = {
  Invoices: {customerId?: string; filter?: string} | undefined;
  InvoiceDetail: {invoiceId: string};
  InvoiceForm: {invoiceId?: string; customerId?: string} | undefined;
};

export const invoicesScreens: AreaScreens<InvoicesParams> = {
  routes: {},
};
