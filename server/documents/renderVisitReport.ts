import type {Company} from '../../domain/admin/records';
import type {Customer} from '../../domain/customers/records';
import type {Reading} from '../../domain/ftth/records';
import {gradeSignal} from '../../domain/ftth/signalGrade';
import type {HistoryEntry} from '../../domain/history/records';
import type {Ticket} from '../../domain/tickets/records';
import type {DocumentLocale} from './createDocumentLocale';
import {drawSignalGauge} from './drawSignalGauge';
import {drawSignature, type AttachmentWithImage} from './drawSignature';
import {
  createFactCell,
  drawHeading,
  drawLetterhead,
  drawPictures,
  drawTable,
  drawTextSection,
} from './pdf/blocks';
import type {PdfWriter} from './pdf/PdfWriter';
import {renderPdf} from './pdf/renderPdf';

const READINGS_MIN_HEIGHT = 110;
const PHOTO_HEIGHT = 180;
const PHOTO_ROW_HEIGHT = 210;

export interface VisitReportContent {
  company: Company;
  logo: Buffer | undefined;
  customer: Customer;
  ticket: Ticket;
  technicianName: string;
  /** The device's time, which is earlier than the server's after offline work. */
  closedAt: string;
  readings: Reading[];
  materials: NonNullable<HistoryEntry['material']>[];
  photos: AttachmentWithImage[];
  signature: AttachmentWithImage | undefined;
}

function drawReadings(
  writer: PdfWriter,
  {readings, company}: VisitReportContent,
  {t, formatDateTime}: DocumentLocale,
) {
  const signalFormat = new Intl.NumberFormat(company.numberLocale, {
    numberingSystem: 'latn',
    minimumFractionDigits: 1,
    maximumFractionDigits: 2,
  });
  const formatSignal = ({signalDbm}: Reading) =>
    signalDbm === null ? '' : `${signalFormat.format(signalDbm)} dBm`;
  const formatGrade = (reading: Reading) =>
    t(`signalGrades.${gradeSignal(reading)}`);

  drawHeading(writer, t('report.readings'), READINGS_MIN_HEIGHT);
  const lastReading = readings.at(-1);
  if (lastReading && lastReading.signalDbm !== null) {
    const params = {
      signal: formatSignal(lastReading),
      grade: formatGrade(lastReading),
    };
    writer.writeText(t('report.lastReading', params), 'strong');
    writer.addSpace(4);
    drawSignalGauge(writer, lastReading.signalDbm);
    writer.addSpace(12);
  }
  drawTable(
    writer,
    [
      {title: t('report.time'), weight: 1.8},
      {title: t('report.source'), weight: 1.2},
      {title: t('report.signal')},
      {title: t('report.grade'), align: 'right'},
    ],
    readings.map(reading => [
      formatDateTime(reading.at),
      t(`readingSources.${reading.source}`),
      formatSignal(reading),
      formatGrade(reading),
    ]),
  );
}

function drawMaterials(
  writer: PdfWriter,
  {materials}: VisitReportContent,
  {t}: DocumentLocale,
) {
  drawHeading(writer, t('report.materials'));
  drawTable(
    writer,
    [
      {title: t('common.item'), weight: 2.5},
      {title: t('common.serial'), weight: 1.5},
      {title: t('report.quantity'), align: 'right'},
    ],
    materials.map(({productName, serial, qty}) => [
      productName,
      serial ?? '',
      String(qty),
    ]),
  );
}

function drawPhotos(
  writer: PdfWriter,
  {photos}: VisitReportContent,
  {t, formatDateTime}: DocumentLocale,
) {
  drawHeading(writer, t('report.photos'), PHOTO_ROW_HEIGHT);
  drawPictures(
    writer,
    photos.map(({image, capturedAt}) => ({
      image,
      caption: formatDateTime(capturedAt),
    })),
    {height: PHOTO_HEIGHT, placeholder: t('common.imageUnavailable')},
  );
}

export function renderVisitReport(
  content: VisitReportContent,
  locale: DocumentLocale,
): Promise<Buffer> {
  const {company, logo, customer, ticket, closedAt, signature} = content;
  const {t, formatDateTime} = locale;
  const ticketLabel = t('common.ticket', {number: ticket.number ?? ''});
  const options = {
    title: `${t('report.title')} · ${ticketLabel}`,
    author: company.name,
    createdAt: closedAt,
    locale,
  };
  return renderPdf(options, writer => {
    drawLetterhead(writer, {
      logo,
      companyName: company.name,
      companyAddress: company.address,
      title: t('report.title'),
      subtitle: ticketLabel,
      status: {label: t('report.closed'), tone: 'green'},
    });
    writer.writeRow([
      createFactCell(t('common.customer'), customer.name, customer.address),
      createFactCell(
        t('report.visit'),
        ticket.category,
        formatDateTime(closedAt),
      ),
      {
        ...createFactCell(t('report.technician'), content.technicianName),
        weight: 0.8,
        align: 'right',
      },
    ]);
    drawTextSection(writer, t('report.resolution'), ticket.resolution);
    if (content.readings.length > 0) {
      drawReadings(writer, content, locale);
    }
    if (content.materials.length > 0) {
      drawMaterials(writer, content, locale);
    }
    if (content.photos.length > 0) {
      drawPhotos(writer, content, locale);
    }
    if (signature) {
      drawSignature(writer, signature, locale);
    }
  });
}
