import type {AdminParams} from '../screens/admin/screens';
import type {CustomersParams} from '../screens/customers/screens';
import type {DocumentsParams} from '../screens/documents/screens';
import type {FeasibilityParams} from '../screens/feasibility/screens';
import type {FtthParams} from '../screens/ftth/screens';
import type {HomeParams} from '../screens/home/screens';
import type {ImportsParams} from '../screens/imports/screens';
import type {InvoicesParams} from '../screens/invoices/screens';
import type {LoansParams} from '../screens/loans/screens';
import type {MapParams} from '../screens/map/screens';
import type {MoreParams} from '../screens/more/screens';
import type {NotificationsParams} from '../screens/notifications/screens';
import type {RoutesParams} from '../screens/routes/screens';
import type {ServicesParams} from '../screens/services/screens';
import type {StockParams} from '../screens/stock/screens';
import type {SyncParams} from '../screens/sync/screens';
import type {TicketsParams} from '../screens/tickets/screens';

export type RouteParams = AdminParams &
  CustomersParams &
  DocumentsParams &
  FeasibilityParams &
  FtthParams &
  HomeParams &
  ImportsParams &
  InvoicesParams &
  LoansParams &
  MapParams &
  MoreParams &
  NotificationsParams &
  RoutesParams &
  ServicesParams &
  StockParams &
  SyncParams &
  TicketsParams;

export type RouteName = keyof RouteParams;

export const TAB_NAMES = [
  'Home',
  'Customers',
  'Tickets',
  'Map',
  'More',
] as const;

export type TabName = (typeof TAB_NAMES)[number];

export type TabParams = Pick<RouteParams, TabName>;

export function isTabName(name: string): name is TabName {
  return TAB_NAMES.some(tabName => tabName === name);
}

export interface ScreenProps<Name extends RouteName> {
  route: {params: RouteParams[Name]};
}
