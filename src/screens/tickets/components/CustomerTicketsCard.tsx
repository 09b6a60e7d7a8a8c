import {compareWorkOrders} from '../../../../domain/workOrders/filterWorkOrders';
import {
  Button,
  ItemHeader,
  SectionCard,
  Text,
  useToast,
} from '../../../components';
import {formatRecordNumber} from '../../../i18n/describe';
import {joinFacts} from '../../../i18n/joinFacts';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useLoadOlder, usePermission, useRecordsBy} from '../../../store/hooks';
import {describeState} from '../../workOrders/describeState';
import {getCategoryIcon, TICKET_ICON} from '../describeTicket';

export function CustomerTicketsCard({customerId}: {customerId: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const {formatDate} = useFormatter();
  const canView = usePermission('ticket.view');
  const canCreate = usePermission('ticket.create');
  const {data: tickets} = useRecordsBy('tickets', 'customerId', customerId);
  const archive = useLoadOlder('tickets', {customerId});

  async function loadOlder() {
    const outcome = await archive.loadOlder();
    toast.showOutcome(outcome);
  }

  if (!canView || !tickets) {
    return null;
  }
  return (
    <SectionCard
      icon={TICKET_ICON}
      title={t('tickets.title')}
      action={
        canCreate && {
          label: t('tickets.newTicket'),
          onPress: () => navigation.navigate('TicketForm', {customerId}),
        }
      }>
      {[...tickets].sort(compareWorkOrders).map(ticket => (
        <ItemHeader
          key={ticket.id}
          icon={getCategoryIcon(ticket.category)}
          title={ticket.category}
          subtitle={joinFacts(
            formatRecordNumber(t, ticket),
            formatDate(ticket.createdAt),
          )}
          status={describeState(t, 'ticket', ticket.state)}
          onPress={() =>
            navigation.navigate('TicketDetail', {ticketId: ticket.id})
          }
        />
      ))}
      {tickets.length === 0 && (
        <Text variant="secondary">{t('tickets.noRecentTickets')}</Text>
      )}
      {archive.hasMore && (
        <Button
          needsConnection
          variant="text"
          icon="history"
          label={t('common.loadOlder')}
          onPress={loadOlder}
        />
      )}
    </SectionCard>
  );
}
