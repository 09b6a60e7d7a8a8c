import {useTranslation} from 'react-i18next';
import {Deferred, ListScreen, Row} from '../../components';
import {useFormatter} from '../../i18n/useFormatter';
import {useIsDesk} from '../../navigation/LayoutProvider';
import {useCompany, useOperator, usePermission} from '../../store/hooks';
import {useCompanyTime, useToday} from '../invoices/hooks/useCompanyTime';
import {NotificationBell} from '../notifications/components/NotificationBell';
import {useNotifications} from '../notifications/hooks/useNotifications';
import {MyDaySection} from '../tickets/components/MyDaySection';
import {CustomersPanel} from './components/CustomersPanel';
import {InvoicesPanel} from './components/InvoicesPanel';
import {TicketsPanel} from './components/TicketsPanel';

function getDayPeriod(hour: number) {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

function Indicators({today}: {today: string}) {
  const canViewCustomers = usePermission('customer.view');
  const canViewTickets = usePermission('ticket.view');
  const canViewInvoices = usePermission('invoice.view');
  return (
    <Row wrap align="stretch">
      {canViewCustomers && <CustomersPanel />}
      {canViewTickets && <TicketsPanel />}
      {canViewInvoices && <InvoicesPanel today={today} />}
    </Row>
  );
}

/** A phone's header is narrow, so it shows the bell only while a notification is unread. */
function HeaderBell() {
  const isDesk = useIsDesk();
  const {unreadCount} = useNotifications();
  return isDesk || unreadCount > 0 ? <NotificationBell /> : null;
}

export function HomeScreen() {
  const {t} = useTranslation();
  const {formatDatePattern} = useFormatter();
  const company = useCompany();
  const [firstName] = useOperator().name.split(' ');
  const canViewDashboard = usePermission('dashboard.view');
  const today = useToday();
  const dayPeriod = getDayPeriod(Number(useCompanyTime('H')));

  return (
    <ListScreen
      scroll
      headerAction={<HeaderBell />}
      title={t(`home.greetings.${dayPeriod}`, {name: firstName})}
      subtitle={`${company.name} · ${formatDatePattern(today, 'EEE d MMM')}`}>
      {canViewDashboard ? (
        <>
          <Indicators today={today} />
          <Deferred>
            <MyDaySection />
          </Deferred>
        </>
      ) : (
        <MyDaySection />
      )}
    </ListScreen>
  );
}
