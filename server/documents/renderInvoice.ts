import type {Company} from '../../domain/admin/records';
import type {Customer} from '../../domain/customers/records';
import {formatMoney, getCurrencySymbol} from '../../domain/invoices/money';
import type {Invoice} from '../../domain/invoices/records';
import {isOwed, type InvoiceStatus} from '../../domain/invoices/status';
import type {DocumentLocale} from './createDocumentLocale';
import {
  createFactCell,
  drawLetterhead,
  drawTable,
  drawTextSection,
  SECTION_GAP,
  TABLE_PADDING,
} from './pdf/blocks';
import {isPrintable} from './pdf/fonts';
import type {PdfWriter} from './pdf/PdfWriter';
import {renderPdf} from './pdf/renderPdf';
import {COLORS, type Tone} from './pdf/styles';

export interface InvoiceContent {
  company: Company;
  logo: Buffer | undefined;
  customer: Customer;
  invoice: Invoice;
  status: InvoiceStatus;
}

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  unpaid: 'amber',
  overdue: 'red',
  paid: 'green',
  void: 'slate',
};

/** Uses the ISO code for a currency whose symbol the font lacks, such as ₲. */
function formatPrintableMoney(amount: number, company: Company): string {
  const text = formatMoney(amount, company);
  const symbol = getCurrencySymbol(company);
  return isPrintable(symbol)
    ? text
    : `${company.currency} ${text.replace(symbol, '').trim()}`;
}

function describeSettlement(invoice: Invoice, locale: DocumentLocale): string {
  const {t, formatDate, formatDay} = locale;
  if (invoice.voided) {
    return t('invoice.voidNote');
  }
  if (!invoice.paidAt) {
    return t('invoice.dueOn', {date: formatDay(invoice.dueDate)});
  }
  return [
    t('invoice.paidOn', {date: formatDate(invoice.paidAt)}),
    invoice.paymentMethod && t(`paymentMethods.${invoice.paymentMethod}`),
    invoice.paymentReference,
  ]
    .filter(Boolean)
    .join(' · ');
}

function drawCharges(
  writer: PdfWriter,
  {company, invoice}: InvoiceContent,
  locale: DocumentLocale,
) {
  const {t} = locale;
  const total = invoice.voided ? 0 : invoice.amount;
  drawTable(
    writer,
    [
      {title: t('invoice.description'), weight: 3},
      {title: t('invoice.amount'), align: 'right'},
    ],
    [
      [
        invoice.description || t('invoice.defaultDescription'),
        formatPrintableMoney(invoice.amount, company),
      ],
    ],
  );
  writer.addSpace(12);
  writer.writeRow(
    [
      {
        paragraphs: [
          {
            text: t(invoice.paid ? 'invoice.totalPaid' : 'invoice.totalDue'),
            style: 'heading',
          },
          {text: describeSettlement(invoice, locale), style: 'muted'},
        ],
      },
      {
        align: 'right',
        paragraphs: [
          {text: formatPrintableMoney(total, company), style: 'figure'},
        ],
      },
    ],
    {...TABLE_PADDING, paddingY: 14, background: COLORS.tint},
  );
}

export function renderInvoice(
  content: InvoiceContent,
  locale: DocumentLocale,
): Promise<Buffer> {
  const {company, logo, customer, invoice, status} = content;
  const {t, formatDate, formatDay} = locale;
  const numberLabel = t('invoice.number', {number: invoice.number ?? ''});
  const options = {
    title: `${t('invoice.title')} ${numberLabel}`,
    author: company.name,
    createdAt: invoice.updatedAt,
    locale,
  };
  return renderPdf(options, writer => {
    drawLetterhead(writer, {
      logo,
      companyName: company.name,
      companyAddress: company.address,
      title: t('invoice.title'),
      subtitle: numberLabel,
      status: {
        label: t(`invoiceStatuses.${status}`),
        tone: STATUS_TONES[status],
      },
    });
    writer.writeRow([
      {
        ...createFactCell(
          t('invoice.billTo'),
          customer.name,
          customer.document,
          customer.address,
          customer.email,
        ),
        weight: 1.5,
      },
      createFactCell(t('invoice.issueDate'), formatDate(invoice.createdAt)),
      {
        ...createFactCell(t('invoice.dueDate'), formatDay(invoice.dueDate)),
        align: 'right',
      },
    ]);
    writer.addSpace(SECTION_GAP);
    drawCharges(writer, content, locale);
    if (isOwed(invoice)) {
      drawTextSection(
        writer,
        t('invoice.howToPay'),
        company.paymentInstructions,
      );
    }
  });
}
