import type {InvoiceFilter} from '../../../domain/invoices/filters';
import type {AreaScreens} from '../../navigation/AreaScreens';
import {InvoiceDetailScreen} from './InvoiceDetailScreen';
import {InvoiceFormScreen} from './InvoiceFormScreen';
import {InvoicesScreen} from './InvoicesScreen';

export type InvoicesParams = {
  Invoices: {customerId?: string; filter?: InvoiceFilter} | undefined;
  InvoiceDetail: {invoiceId: string};
  InvoiceForm: {invoiceId?: string; customerId?: string} | undefined;
};

export const invoicesScreens: AreaScreens<InvoicesParams> = {
  routes: {
    Invoices: {
      component: InvoicesScreen,
      path: 'invoices',
      permission: 'invoice.view',
    },
    InvoiceDetail: {
      component: InvoiceDetailScreen,
      path: 'invoices/:invoiceId',
      permission: 'invoice.view',
      besideList: 'Invoices',
    },
    InvoiceForm: {
      component: InvoiceFormScreen,
      path: 'invoices/form',
      permission: ['invoice.create', 'invoice.edit'],
      besideList: 'Invoices',
    },
  },
};
