/** Reads what each document prints. A missing document is a problem; a broken foreign key throws. */
import type {Attachment} from '../../domain/attachments/records';
import {
  findLatestAttachment,
  selectAttachments,
} from '../../domain/attachments/selectAttachments';
import {getDateInZone} from '../../domain/core/dates';
import type {RecordReader} from '../../domain/core/RecordReader';
import {accept, refuse, type Result} from '../../domain/core/result';
import {trackReads} from '../../domain/core/trackReads';
import {isReadingOfTicket, sortNewestFirst} from '../../domain/ftth/readings';
import {sortHistory} from '../../domain/history/sortHistory';
import {getInvoiceStatus} from '../../domain/invoices/status';
import type {Ticket} from '../../domain/tickets/records';
import type {ServerContext} from '../context';
import {readStoredFile} from '../database/files';
import type {AttachmentWithImage} from './drawSignature';
import type {ContractContent} from './renderContract';
import type {InvoiceContent} from './renderInvoice';
import type {VisitReportContent} from './renderVisitReport';

async function loadImage({database}: ServerContext, key: string | null) {
  const file = key ? await readStoredFile(database, key) : undefined;
  return file?.content;
}

async function addImage(
  context: ServerContext,
  attachment: Attachment,
): Promise<AttachmentWithImage> {
  return {...attachment, image: await loadImage(context, attachment.fileKey)};
}

async function loadReadings(reader: RecordReader, ticket: Ticket) {
  const readings = await (ticket.serviceId
    ? reader.find('readings', 'serviceId', ticket.serviceId)
    : reader.find('readings', 'ticketId', ticket.id));
  return sortNewestFirst(readings)
    .filter(reading => isReadingOfTicket(reading, ticket))
    .reverse();
}

/** Attachments are accepted in any state, so another device's signature can arrive after the close. */
function findClosingSignature(ticket: Ticket, attachments: Attachment[]) {
  const receivedBeforeClose = attachments.filter(
    ({updatedAt}) => updatedAt <= ticket.updatedAt,
  );
  return (
    findLatestAttachment(receivedBeforeClose, 'signature') ??
    findLatestAttachment(attachments, 'signature')
  );
}

export async function loadInvoiceContent(
  context: ServerContext,
  id: string,
): Promise<Result<InvoiceContent>> {
  const {reader} = trackReads(context.records);
  const invoice = await reader.get('invoices', id);
  if (!invoice) {
    return refuse('not_found');
  }
  const company = await context.records.getCompany();
  const today = getDateInZone(new Date(), company.timeZone);
  return accept({
    company,
    logo: await loadImage(context, company.logoKey),
    customer: await reader.getRequired('customers', invoice.customerId),
    invoice,
    status: getInvoiceStatus(invoice, today),
  });
}

export async function loadContractContent(
  context: ServerContext,
  id: string,
): Promise<Result<ContractContent>> {
  const {reader} = trackReads(context.records);
  const contract = await reader.get('contracts', id);
  if (!contract) {
    return refuse('not_found');
  }
  const signature = await reader.getRequired('attachments', id);
  const ticket = await reader.getRequired('tickets', signature.parentId);
  return accept({
    terms: contract.terms,
    ticketNumber: ticket.number,
    signature: await addImage(context, signature),
  });
}

export async function loadVisitReportContent(
  context: ServerContext,
  id: string,
): Promise<Result<VisitReportContent>> {
  const {reader} = trackReads(context.records);
  const ticket = await reader.get('tickets', id);
  if (!ticket) {
    return refuse('not_found');
  }
  if (ticket.state !== 'closed') {
    return refuse('report_needs_closed_ticket');
  }
  const company = await context.records.getCompany();
  const history = sortHistory(await reader.find('history', 'parentId', id));
  const readings = await loadReadings(reader, ticket);
  const attachments = await reader.find('attachments', 'parentId', id);
  const closing = history.find(({toState}) => toState === 'closed');
  const technicianId = closing?.operatorId ?? ticket.assigneeId;
  const technician = technicianId
    ? await reader.get('operators', technicianId)
    : undefined;
  const signature = findClosingSignature(ticket, attachments);
  return accept({
    company,
    logo: await loadImage(context, company.logoKey),
    customer: await reader.getRequired('customers', ticket.customerId),
    ticket,
    technicianName: technician?.name ?? '',
    closedAt: closing?.at ?? ticket.updatedAt,
    readings,
    materials: history.flatMap(({material}) => material ?? []).reverse(),
    photos: await Promise.all(
      selectAttachments(attachments, 'photo').map(photo =>
        addImage(context, photo),
      ),
    ),
    signature: signature && (await addImage(context, signature)),
  });
}
