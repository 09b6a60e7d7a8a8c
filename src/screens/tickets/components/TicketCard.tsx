import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Ticket} from '../../../../domain/tickets/records';
import {ListCard, SyncMarker} from '../../../components';
import {formatRecordNumber} from '../../../i18n/describe';
import {joinFacts} from '../../../i18n/joinFacts';
import {useFormatter} from '../../../i18n/useFormatter';
import {useSelectedId} from '../../../navigation/pane';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useActor} from '../../../store/hooks';
import type {LocalReader} from '../../../sync/cache/LocalReader';
import {describeState} from '../../workOrders/describeState';
import {getCategoryIcon} from '../describeTicket';

export interface TicketListItem extends Ticket {
  customerName?: string;
  customerAddress?: string;
  assigneeName?: string;
}

export async function loadTicketItems(
  reader: LocalReader,
  ids: string[],
): Promise<TicketListItem[]> {
  const tickets = await reader.getMany('tickets', ids);
  const [customers, operators] = await Promise.all([
    reader.getMany(
      'customers',
      tickets.map(ticket => ticket.customerId),
    ),
    reader.list('operators'),
  ]);
  const customersById = new Map(
    customers.map(customer => [customer.id, customer]),
  );
  return tickets.map(ticket => {
    const customer = customersById.get(ticket.customerId);
    return {
      ...ticket,
      customerName: customer?.name,
      customerAddress: customer?.address,
      assigneeName: operators.find(({id}) => id === ticket.assigneeId)?.name,
    };
  });
}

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
