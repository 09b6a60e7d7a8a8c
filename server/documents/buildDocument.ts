import {accept, type Result} from '../../domain/core/result';
import {getDocumentFileName} from '../../domain/documents/fileName';
import type {DocumentReference} from '../../domain/documents/records';
import {formatMoney} from '../../domain/invoices/money';
import {isOwed} from '../../domain/invoices/status';
import type {ServerContext} from '../context';
import {createDocumentLocale} from './createDocumentLocale';
import {
  loadContractContent,
  loadInvoiceContent,
  loadVisitReportContent,
} from './loadContent';
import {renderContract, type ContractContent} from './renderContract';
import {renderInvoice, type InvoiceContent} from './renderInvoice';
import {renderVisitReport, type VisitReportContent} from './renderVisitReport';

/** A PDF and the e-mail that carries it, made from one reading of the records. */
export interface BuiltDocument {
  fileName: string;
  pdf: Buffer;
  senderName: string;
  subject: string;
  paragraphs: string[];
}

async function buildInvoice(content: InvoiceContent): Promise<BuiltDocument> {
  const {company, customer, invoice, status} = content;
  const locale = createDocumentLocale(company);
  const {t} = locale;
  const params = {
    company: company.name,
    number: invoice.number ?? '',
    amount: formatMoney(invoice.amount, company),
    date: locale.formatDay(invoice.dueDate),
  };
  const paragraphs = [
    t('mail.greeting', {name: customer.name}),
    t(`invoiceMail.${status}`, params),
  ];
  if (isOwed(invoice) && company.paymentInstructions) {
    paragraphs.push(
      `${t('invoice.howToPay')}:\n${company.paymentInstructions}`,
    );
  }
  return {
    fileName: getDocumentFileName('invoice', invoice.number, locale.language),
    pdf: await renderInvoice(content, locale),
    senderName: company.name,
    subject: t('mail.invoiceSubject', params),
    paragraphs,
  };
}

async function buildContract(content: ContractContent): Promise<BuiltDocument> {
  const {terms, ticketNumber, signature} = content;
  const {t, formatDate, language} = createDocumentLocale(terms);
  return {
    fileName: getDocumentFileName('contract', ticketNumber, language),
    pdf: await renderContract(content),
    senderName: terms.companyName,
    subject: t('mail.contractSubject', {company: terms.companyName}),
    paragraphs: [
      t('mail.greeting', {name: terms.customerName}),
      t('mail.contractBody', {date: formatDate(signature.capturedAt)}),
    ],
  };
}

async function buildVisitReport(
  content: VisitReportContent,
): Promise<BuiltDocument> {
  const {company, customer, ticket, closedAt} = content;
  const locale = createDocumentLocale(company);
  const {t, formatDate, language} = locale;
  return {
    fileName: getDocumentFileName('visit_report', ticket.number, language),
    pdf: await renderVisitReport(content, locale),
    senderName: company.name,
    subject: t('mail.reportSubject', {
      company: company.name,
      number: ticket.number ?? '',
    }),
    paragraphs: [
      t('mail.greeting', {name: customer.name}),
      t('mail.reportBody', {date: formatDate(closedAt)}),
    ],
  };
}

function createBuilder<Content>(
  loadContent: (context: ServerContext, id: string) => Promise<Result<Content>>,
  buildFromContent: (content: Content) => Promise<BuiltDocument>,
) {
  return async (context: ServerContext, id: string) => {
    const content = await loadContent(context, id);
    return content.ok ? accept(await buildFromContent(content.value)) : content;
  };
}

const BUILDERS = {
  invoice: createBuilder(loadInvoiceContent, buildInvoice),
  contract: createBuilder(loadContractContent, buildContract),
  visit_report: createBuilder(loadVisitReportContent, buildVisitReport),
};

/** No PDF is stored: each download and each e-mail builds its own. */
export function buildDocument(
  context: ServerContext,
  {documentType, documentId}: DocumentReference,
): Promise<Result<BuiltDocument>> {
  return BUILDERS[documentType](context, documentId);
}
