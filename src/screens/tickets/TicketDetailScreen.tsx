import type {Ticket} from '../../../domain/tickets/records';
import {isFinished, toWorkOrder} from '../../../domain/workOrders/workOrder';
import {
  Deferred,
  DetailScreen,
  MissingRecordScreen,
  SectionCard,
  SyncNotice,
  Text,
} from '../../components';
import {joinFacts} from '../../i18n/joinFacts';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useRecordOrFetch} from '../../store/hooks';
import {AuditLink} from '../admin/components/AuditLink';
import {PhotosCard} from '../attachments/components/PhotosCard';
import {SignatureCard} from '../attachments/components/SignatureCard';
import {TicketDocumentsCard} from '../documents/components/TicketDocumentsCard';
import {CollectedInfoCard} from '../ftth/components/CollectedInfoCard';
import {TicketMaterialsCard} from '../stock/components/TicketMaterialsCard';
import {HistoryCard} from '../workOrders/components/HistoryCard';
import {describeState} from '../workOrders/describeState';
import {TicketCustomerCard} from './components/TicketCustomerCard';
import {TicketFactsCard} from './components/TicketFactsCard';
import {UnsentDraftNotice} from './components/UnsentDraftNotice';
import {useTicketButtons} from './hooks/useTicketButtons';

function TicketDetail({ticket}: {ticket: Ticket}) {
  const {t} = useTranslation();
  const buttons = useTicketButtons(ticket);
  const workOrder = toWorkOrder(ticket);
  const {number, priority, resolution} = ticket;

  return (
    <DetailScreen
      title={ticket.category}
      subtitle={joinFacts(
        number === null
          ? t('tickets.newTicket')
          : t('tickets.numberedTicket', {number}),
        t(`tickets.priorities.${priority}`),
      )}
      status={describeState(t, 'ticket', ticket.state)}
      actions={buttons}
      aside={
        <>
          <HistoryCard workOrder={workOrder} />
          <AuditLink collection="tickets" recordId={ticket.id} />
        </>
      }>
      <SyncNotice collection="tickets" id={ticket.id} />
      {isFinished(workOrder) && <UnsentDraftNotice ticket={ticket} />}
      <TicketCustomerCard ticket={ticket} />
      {resolution !== null && (
        <SectionCard icon="edit-note" title={t('fields.tickets.resolution')}>
          <Text selectable>{resolution}</Text>
        </SectionCard>
      )}
      <TicketDocumentsCard ticket={ticket} />
      <CollectedInfoCard ticket={ticket} />
      <TicketFactsCard ticket={ticket} />
      <Deferred>
        <PhotosCard workOrder={workOrder} />
        <TicketMaterialsCard ticket={ticket} />
        <SignatureCard parentId={ticket.id} kind="signature" />
        <SignatureCard parentId={ticket.id} kind="contract_signature" />
      </Deferred>
    </DetailScreen>
  );
}

export function TicketDetailScreen({route}: ScreenProps<'TicketDetail'>) {
  const {data: ticket, isLoading} = useRecordOrFetch(
    'tickets',
    route.params.ticketId,
  );
  return ticket ? (
    <TicketDetail ticket={ticket} />
  ) : (
    <MissingRecordScreen isLoading={isLoading} />
  );
}
