/** Each write records a waiting e-mail. A server job sends it and stores the outcome. */
import {z} from 'zod';
import {defineWrite, type WriteContext} from '../core/defineWrite';
import {emailSchema, idSchema} from '../core/fields';
import {accept, refuse} from '../core/result';
import {
  DOCUMENT_CONTENT_PERMISSION,
  DOCUMENT_READ_PERMISSIONS,
  DOCUMENT_SEND_PERMISSIONS,
  type DocumentType,
} from './records';

export const emailRequestSchema = z.strictObject({
  id: idSchema,
  to: emailSchema,
});

const emailAction = {
  operation: 'action',
  requiresConnection: true,
  input: emailRequestSchema,
} as const;

/** The recipient can be the sender, so sending needs the right to read the PDF. */
function getEmailAccess(documentType: DocumentType) {
  return {
    permission: DOCUMENT_SEND_PERMISSIONS[documentType],
    readPermissions: [
      DOCUMENT_READ_PERMISSIONS[documentType],
      DOCUMENT_CONTENT_PERMISSION,
    ],
  };
}

function requestEmail(
  documentType: DocumentType,
  {id, to}: z.output<typeof emailRequestSchema>,
  context: WriteContext,
) {
  return accept({
    emails: [
      {
        id: context.deriveId('email'),
        documentType,
        documentId: id,
        to,
        state: 'waiting',
        error: null,
        operatorId: context.actor.operatorId,
        requestedAt: context.receivedAt,
        sentAt: null,
      },
    ],
  });
}

export const emailInvoice = defineWrite({
  ...emailAction,
  name: 'emailInvoice',
  route: 'POST /invoices/:id/email',
  summary: 'E-mail an invoice as a PDF',
  ...getEmailAccess('invoice'),
  collection: 'invoices',
  load: (reader, {id}) => reader.getRequired('invoices', id),
  decide: (_invoice, input, context) => requestEmail('invoice', input, context),
});

export const emailContract = defineWrite({
  ...emailAction,
  name: 'emailContract',
  route: 'POST /contracts/:id/email',
  summary: 'E-mail a signed contract as a PDF',
  ...getEmailAccess('contract'),
  collection: 'attachments',
  load: (reader, {id}) => reader.getRequired('attachments', id),
  decide: (attachment, input, context) =>
    attachment.kind === 'contract_signature'
      ? requestEmail('contract', input, context)
      : refuse('not_found'),
});

export const emailVisitReport = defineWrite({
  ...emailAction,
  name: 'emailVisitReport',
  route: 'POST /tickets/:id/report/email',
  summary: 'E-mail the visit report of a closed ticket as a PDF',
  ...getEmailAccess('visit_report'),
  collection: 'tickets',
  load: (reader, {id}) => reader.getRequired('tickets', id),
  decide: (ticket, input, context) =>
    ticket.state === 'closed'
      ? requestEmail('visit_report', input, context)
      : refuse('report_needs_closed_ticket'),
});

export const documentWrites = [
  emailInvoice,
  emailContract,
  emailVisitReport,
] as const;
