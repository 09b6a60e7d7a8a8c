import {findLatestAttachment} from '../../../../domain/attachments/selectAttachments';
import type {Ticket} from '../../../../domain/tickets/records';
import {useTranslation} from '../../../i18n/useTranslation';
import {useRecordsBy} from '../../../store/hooks';
import {DocumentCard} from './DocumentCard';

/** The visit report of a closed ticket, and its contract if one was signed. */
export function TicketDocumentsCard({ticket}: {ticket: Ticket}) {
  const {t} = useTranslation();
  const {data: attachments = []} = useRecordsBy(
    'attachments',
    'parentId',
    ticket.id,
  );
  const contractSignature = findLatestAttachment(
    attachments,
    'contract_signature',
  );

  return (
    <>
      {ticket.state === 'closed' && (
        <DocumentCard
          title={t('documents.types.visit_report')}
          documentType="visit_report"
          documentId={ticket.id}
        />
      )}
      {contractSignature && (
        <DocumentCard
          title={t('documents.types.contract')}
          documentType="contract"
          documentId={contractSignature.id}
        />
      )}
    </>
  );
}
