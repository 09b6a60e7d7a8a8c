import {
  getContractPdf,
  getInvoicePdf,
  getVisitReportPdf,
} from '../../../../domain/documents/endpoints';
import {getDocumentFileName} from '../../../../domain/documents/fileName';
import {useToast} from '../../../components';
import {useDevice} from '../../../device/DeviceProvider';
import {useTranslation} from '../../../i18n/useTranslation';
import {useCompany, useDownloadFile} from '../../../store/hooks';
import type {CustomerDocument} from './useDocument';

const PDF_ENDPOINTS = {
  invoice: getInvoicePdf,
  contract: getContractPdf,
  visit_report: getVisitReportPdf,
};

/** Both actions fetch the PDF afresh, so it always shows the current records. */
export function usePdfFile({
  documentType,
  documentId,
  number,
  settledKeys,
}: CustomerDocument) {
  const {t} = useTranslation();
  const toast = useToast();
  const device = useDevice();
  const {language} = useCompany();
  const downloadFile = useDownloadFile();

  function downloadPdf() {
    const fileName = getDocumentFileName(documentType, number, language);
    return downloadFile(
      PDF_ENDPOINTS[documentType],
      {id: documentId},
      fileName,
      {settledKeys},
    );
  }

  async function sharePdf() {
    const download = await downloadPdf();
    if (!download.ok) {
      toast.showProblem(download.problem);
    } else if ((await device.shareFile(download.value)) === 'failed') {
      toast.showError(t('documents.shareFailed'));
    }
  }

  return {downloadPdf, sharePdf};
}
