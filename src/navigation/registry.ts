import {adminScreens} from '../screens/admin/screens';
import {customersScreens} from '../screens/customers/screens';
import {documentsScreens} from '../screens/documents/screens';
import {feasibilityScreens} from '../screens/feasibility/screens';
import {ftthScreens} from '../screens/ftth/screens';
import {homeScreens} from '../screens/home/screens';
import {importsScreens} from '../screens/imports/screens';
import {invoicesScreens} from '../screens/invoices/screens';
import {loansScreens} from '../screens/loans/screens';
import {mapScreens} from '../screens/map/screens';
import {moreScreens} from '../screens/more/screens';
import {notificationsScreens} from '../screens/notifications/screens';
import {routesScreens} from '../screens/routes/screens';
import {servicesScreens} from '../screens/services/screens';
import {stockScreens} from '../screens/stock/screens';
import {syncScreens} from '../screens/sync/screens';
import {ticketsScreens} from '../screens/tickets/screens';
import type {RouteTable} from './AreaScreens';

const AREAS = [
  adminScreens,
  customersScreens,
  documentsScreens,
  feasibilityScreens,
  ftthScreens,
  homeScreens,
  importsScreens,
  invoicesScreens,
  loansScreens,
  mapScreens,
  moreScreens,
  notificationsScreens,
  routesScreens,
  servicesScreens,
  stockScreens,
  syncScreens,
  ticketsScreens,
];

export const ROUTES: RouteTable = Object.assign(
  {},
  ...AREAS.map(area => area.routes),
);

export const BACKGROUND_COMPONENTS = AREAS.flatMap(
  area => area.background ?? [],
);
