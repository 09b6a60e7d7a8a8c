import {z} from 'zod';
import {defineFileEndpoint} from '../core/defineEndpoint';
import {idSchema} from '../core/fields';
import {
  DOCUMENT_CONTENT_PERMISSION,
  DOCUMENT_READ_PERMISSIONS,
} from './records';

const pdfById = {
  input: z.object({id: idSchema}),
  contentType: 'application/pdf',
  readPermissions: [DOCUMENT_CONTENT_PERMISSION],
};

export const getInvoicePdf = defineFileEndpoint({
  ...pdfById,
  name: 'getInvoicePdf',
  route: 'GET /invoices/:id/pdf',
  summary: 'Download an invoice as it is now',
  permission: DOCUMENT_READ_PERMISSIONS.invoice,
});

export const getContractPdf = defineFileEndpoint({
  ...pdfById,
  name: 'getContractPdf',
  route: 'GET /contracts/:id/pdf',
  summary: 'Download a contract as it was signed',
  permission: DOCUMENT_READ_PERMISSIONS.contract,
});

export const getVisitReportPdf = defineFileEndpoint({
  ...pdfById,
  name: 'getVisitReportPdf',
  route: 'GET /tickets/:id/report/pdf',
  summary: 'Download the visit report of a closed ticket',
  permission: DOCUMENT_READ_PERMISSIONS.visit_report,
});
