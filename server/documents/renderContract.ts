import type {ContractTerms} from '../../domain/documents/records';
import {createDocumentLocale} from './createDocumentLocale';
import {drawSignature, type AttachmentWithImage} from './drawSignature';
import {
  createFactCell,
  drawHeading,
  drawLetterhead,
  drawTable,
  drawTextSection,
} from './pdf/blocks';
import {renderPdf} from './pdf/renderPdf';

/** Immutable values only. The company's logo can be replaced, so it is not one of them. */
export interface ContractContent {
  terms: ContractTerms;
  ticketNumber: number | null;
  signature: AttachmentWithImage;
}

export function renderContract({
  terms,
  ticketNumber,
  signature,
}: ContractContent): Promise<Buffer> {
  const locale = createDocumentLocale(terms);
  const {t} = locale;
  const ticketLabel = t('common.ticket', {number: ticketNumber ?? ''});
  const options = {
    title: `${t('contract.title')} · ${ticketLabel}`,
    author: terms.companyName,
    createdAt: signature.capturedAt,
    locale,
  };
  return renderPdf(options, writer => {
    drawLetterhead(writer, {
      companyName: terms.companyName,
      companyAddress: terms.companyAddress,
      title: t('contract.title'),
      subtitle: ticketLabel,
      status: {label: t('contract.signed'), tone: 'green'},
    });
    writer.writeRow([
      createFactCell(
        t('common.customer'),
        terms.customerName,
        terms.customerDocument,
        terms.customerAddress,
      ),
      ...(terms.plan ? [createFactCell(t('contract.plan'), terms.plan)] : []),
    ]);
    if (terms.equipment.length > 0) {
      drawHeading(writer, t('contract.equipment'));
      drawTable(
        writer,
        [{title: t('common.item')}, {title: t('common.serial')}],
        terms.equipment.map(({name, serial}) => [name, serial]),
      );
    }
    drawTextSection(writer, t('contract.terms'), terms.text);
    drawSignature(writer, signature, locale);
  });
}
