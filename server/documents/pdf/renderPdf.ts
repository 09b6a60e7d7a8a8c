import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type {DocumentLocale} from '../createDocumentLocale';
import {FONTS} from './fonts';
import {DamagedImageError, PdfWriter} from './PdfWriter';
import {COLORS} from './styles';

const MARGINS = {top: 52, right: 48, bottom: 68, left: 48};
const BRAND_BAR_HEIGHT = 8;
const FOOTER_OFFSET = 40;

interface PdfOptions {
  title: string;
  author: string;
  /** Fixes the file's date and id, so that the same content gives the same bytes. */
  createdAt: string;
  locale: DocumentLocale;
}

function createDocument({title, author, createdAt, locale}: PdfOptions) {
  const document = new PDFDocument({
    size: 'A4',
    margins: MARGINS,
    bufferPages: true,
    displayTitle: true,
    lang: locale.language,
    // No default font: loading Helvetica costs time and nothing uses it.
    font: '',
    info: {Title: title, Author: author, CreationDate: new Date(createdAt)},
  });
  for (const [name, font] of Object.entries(FONTS)) {
    // PDFKit accepts a parsed fontkit font, which its type declarations omit.
    document.registerFont(name, font as unknown as Buffer);
  }
  return document;
}

function drawPageFrames(writer: PdfWriter, {title, locale}: PdfOptions) {
  const {document, left, width} = writer;
  const pageCount = document.bufferedPageRange().count;
  for (let index = 0; index < pageCount; index++) {
    const page = document.switchToPage(index);
    const y = page.height - FOOTER_OFFSET;
    const pageLabel = locale.t('common.page', {page: index + 1, pageCount});
    document.rect(0, 0, page.width, BRAND_BAR_HEIGHT).fill(COLORS.brand);
    writer.setTextStyle('footer').text(title, left, y, {lineBreak: false});
    const labelX = left + width - document.widthOfString(pageLabel);
    document.text(pageLabel, labelX, y, {lineBreak: false});
  }
}

/**
 * Runs `drawContent` and adds the page frames. An image that fails to embed
 * leaves PDFKit's document unable to finish, so drawing restarts without it.
 */
export async function renderPdf(
  options: PdfOptions,
  drawContent: (writer: PdfWriter) => void,
  damagedImages: ReadonlySet<Buffer> = new Set(),
): Promise<Buffer> {
  const writer = new PdfWriter(createDocument(options), damagedImages);
  try {
    drawContent(writer);
  } catch (error) {
    if (error instanceof DamagedImageError) {
      const skippedImages = new Set(damagedImages).add(error.image);
      return renderPdf(options, drawContent, skippedImages);
    }
    throw error;
  }
  drawPageFrames(writer, options);
  writer.document.end();
  return buffer(writer.document);
}
