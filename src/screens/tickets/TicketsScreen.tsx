import {TICKET_STATES} from '../../../domain/tickets/records';
import {Segments} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {usePermission} from '../../store/hooks';
import {FeasibilityList} from '../feasibility/components/FeasibilityList';
import {WorkOrderList} from '../workOrders/components/WorkOrderList';
import {TicketCard} from './components/TicketCard';
import {TICKET_ICON} from './describeTicket';
import {loadTicketItems} from './loadTicketItems';
import {searchTickets} from './searchTickets';

export function TicketsScreen({route}: ScreenProps<'Tickets'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canViewRequests = usePermission('feasibility.view');
  const canWorkTickets = usePermission('ticket.state');
  const isDispatcher = usePermission('ticket.assign');
  const showsRequests =
    canViewRequests && route.params?.segment === 'feasibility';
  const segments = canViewRequests && (
    <Segments
      label={t('tickets.list.segments')}
      options={[
        {value: 'tickets', label: t('tickets.title')},
        {value: 'feasibility', label: t('feasibility.title')},
      ]}
      value={showsRequests ? 'feasibility' : 'tickets'}
      onChange={value =>
        navigation.setParams({
          segment: value,
          filter: undefined,
          assignee: undefined,
        })
      }
    />
  );

  if (showsRequests) {
    return <FeasibilityList params={route.params} headerContent={segments} />;
  }
  return (
    <WorkOrderList
      type="ticket"
      title={t('tickets.title')}
      states={TICKET_STATES}
      isMineByDefault={canWorkTickets && !isDispatcher}
      params={route.params}
      headerContent={segments}
      addAction={{
        label: t('tickets.newTicket'),
        onPress: () => navigation.navigate('TicketForm'),
      }}
      empty={{icon: TICKET_ICON, title: t('tickets.list.empty')}}
      loadItems={loadTicketItems}
      searchItems={searchTickets}
      renderItem={ticket => <TicketCard ticket={ticket} />}
    />
  );
}
