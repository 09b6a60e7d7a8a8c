import {memo} from 'react';
import {ListCard, SyncMarker} from '../../../components';
import {formatRecordNumber} from '../../../i18n/describe';
import {joinFacts} from '../../../i18n/joinFacts';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useSelectedId} from '../../../navigation/pane';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useActor} from '../../../store/hooks';
import {describeState} from '../../workOrders/describeState';
import {getCategoryIcon} from '../describeTicket';
import type {TicketListItem} from '../loadTicketItems';

export const TicketCard = memo(({ticket}: {ticket: TicketListItem}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDateTime} = useFormatter();
  const isOwn = useActor().operatorId === ticket.assigneeId;
  const isSelected = useSelectedId('ticketId') === ticket.id;
  const instant = ticket.finishedAt ?? ticket.appointmentAt;
  const isUrgent = ticket.priority === 'high' && !ticket.finishedAt;

  return (
    <ListCard
      icon={getCategoryIcon(ticket.category)}
      title={ticket.category}
      subtitle={joinFacts(ticket.customerName, formatRecordNumber(t, ticket))}
      status={describeState(t, 'ticket', ticket.state)}
      fact={
        joinFacts(
          instant && formatDateTime(instant),
          ticket.customerAddress,
          !isOwn && ticket.assigneeName,
        ) || formatDateTime(ticket.createdAt)
      }
      value={isUrgent && t('values.tickets.priority.high')}
      valueTone="red"
      marker={<SyncMarker collection="tickets" id={ticket.id} />}
      isSelected={isSelected}
      onPress={() => navigation.navigate('TicketDetail', {ticketId: ticket.id})}
    />
  );
});
