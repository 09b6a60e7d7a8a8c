import {buildCatalogue} from '../buildCatalogue';
import {admin} from './admin';
import {attachments} from './attachments';
import {auth} from './auth';
import {common} from './common';
import {customers} from './customers';
import {documents} from './documents';
import {feasibility} from './feasibility';
import {ftth} from './ftth';
import {history} from './history';
import {home} from './home';
import {imports} from './imports';
import {invoices} from './invoices';
import {loans} from './loans';
import {map} from './map';
import {more} from './more';
import {notifications} from './notifications';
import {routes} from './routes';
import {services} from './services';
import {stock} from './stock';
import {sync} from './sync';
import {tickets} from './tickets';

export const portugueseCatalogue = buildCatalogue({
  admin,
  attachments,
  auth,
  common,
  customers,
  documents,
  feasibility,
  ftth,
  history,
  home,
  imports,
  invoices,
  loans,
  map,
  more,
  notifications,
  routes,
  services,
  stock,
  sync,
  tickets,
});
