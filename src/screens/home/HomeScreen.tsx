import {memo} from 'react';
import {ListScreen, Row} from '../../components';
import {joinFacts} from '../../i18n/joinFacts';
import {useFormatter} from '../../i18n/useFormatter';
import {useTranslation} from '../../i18n/useTranslation';
import {useIsDesk} from '../../navigation/LayoutProvider';
import {
  useCompany,
  useCompanyTime,
  useOperator,
  usePermission,
  useToday,
} from '../../store/hooks';
import {NotificationBell} from '../notifications/components/NotificationBell';
import {useNotifications} from '../notifications/hooks/useNotifications';
import {MyDaySection} from '../tickets/components/MyDaySection';
import {CustomersPanel} from './components/CustomersPanel';
import {InvoicesPanel} from './components/InvoicesPanel';
import {SetupCard} from './components/SetupCard';
import {Shortcuts} from './components/Shortcuts';
import {TicketsPanel} from './components/TicketsPanel';

function getDayPeriod(hour: number) {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

/** Memoized, so that a change in the header does not draw the charts again. */
const Indicators = memo(({today}: {today: string}) => {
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
});

export function HomeScreen() {
  const {t} = useTranslation();
  const {formatDatePattern} = useFormatter();
  const company = useCompany();
  const [firstName] = useOperator().name.split(' ');
  const canViewDashboard = usePermission('dashboard.view');
  const canViewFigures = usePermission([
    'customer.view',
    'ticket.view',
    'invoice.view',
  ]);
  const hasIndicators = canViewDashboard && canViewFigures;
  const canViewWork = usePermission(['ticket.view', 'feasibility.view']);
  const isAdministrator = usePermission('admin.manage');
  const isDesk = useIsDesk();
  const hasUnread = useNotifications().unreadCount > 0;
  const today = useToday();
  const dayPeriod = getDayPeriod(Number(useCompanyTime('H')));
  // A phone's header is narrow: the bell appears only when needed, and shortens the greeting.
  const greeting = hasUnread && !isDesk ? 'short' : dayPeriod;

  return (
    <ListScreen
      scroll
      headerAction={(isDesk || hasUnread) && <NotificationBell />}
      title={t(`home.greetings.${greeting}`, {name: firstName})}
      subtitle={joinFacts(company.name, formatDatePattern(today, 'EEE d MMM'))}>
      {isAdministrator && <SetupCard />}
      {hasIndicators && <Indicators today={today} />}
      {/* The key renews "Today" and "Tomorrow" on the memoized cards at midnight. */}
      <MyDaySection key={today} />
      {!hasIndicators && !canViewWork && <Shortcuts />}
    </ListScreen>
  );
}
