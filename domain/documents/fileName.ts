import type {Language} from '../admin/records';
import type {DocumentType} from './records';

/** ASCII only, because some viewers and share targets mishandle other names. */
const FILE_NAME_PREFIXES: Record<Language, Record<DocumentType, string>> = {
  en: {invoice: 'invoice', contract: 'contract', visit_report: 'visit-report'},
  es: {
    invoice: 'factura',
    contract: 'contrato',
    visit_report: 'informe-de-visita',
  },
  'pt-BR': {
    invoice: 'fatura',
    contract: 'contrato',
    visit_report: 'relatorio-de-visita',
  },
};

/** `number` is that of the invoice, or of the ticket that the document belongs to. */
export function getDocumentFileName(
  documentType: DocumentType,
  number: number | null,
  language: Language,
): string {
  const prefix = FILE_NAME_PREFIXES[language][documentType];
  return number === null ? `${prefix}.pdf` : `${prefix}-${number}.pdf`;
}
