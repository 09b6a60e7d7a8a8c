import {z} from 'zod';
import {accept} from '../../domain/core/result';
import {
  getContractPdf,
  getInvoicePdf,
  getVisitReportPdf,
} from '../../domain/documents/endpoints';
import type {DocumentType} from '../../domain/documents/records';
import {documentWrites} from '../../domain/documents/writes';
import {buildDocument} from '../documents/buildDocument';
import {sendDocumentTask} from '../documents/sendDocumentTask';
import {enqueueJob} from '../jobs/tasks';
import {
  defineDecorator,
  defineEffect,
  type AreaModule,
  type WriteEvent,
} from './areaModule';
import {implementEndpoint} from './implementEndpoint';

function implementPdfEndpoint(
  endpoint: typeof getInvoicePdf,
  documentType: DocumentType,
) {
  return implementEndpoint(endpoint, async ({input, context}) => {
    const document = await buildDocument(context, {
      documentType,
      documentId: input.id,
    });
    if (!document.ok) {
      return document;
    }
    const {pdf, fileName} = document.value;
    return accept({content: pdf, fileName});
  });
}

async function enqueueEmails({changes, transaction}: WriteEvent) {
  for (const {collection, record} of changes) {
    if (collection === 'emails') {
      await enqueueJob(transaction.database, sendDocumentTask, {
        emailId: record.id,
      });
    }
  }
}

export const documentsModule: AreaModule = {
  handlers: [
    implementPdfEndpoint(getInvoicePdf, 'invoice'),
    implementPdfEndpoint(getContractPdf, 'contract'),
    implementPdfEndpoint(getVisitReportPdf, 'visit_report'),
  ],
  effects: documentWrites.map(write => defineEffect(write, enqueueEmails)),
  tasks: [sendDocumentTask],
  decorators: [
    // A PDF is rendered on each request, so its key is the id of its invoice.
    defineDecorator('invoices', {pdfKey: z.string()}, async invoices =>
      invoices.map(invoice => ({...invoice, pdfKey: invoice.id})),
    ),
  ],
};
