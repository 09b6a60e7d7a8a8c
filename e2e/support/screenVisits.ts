/** Every route of the app, with the URLs and dialogs that show it. */
import {readdirSync, readFileSync, existsSync} from 'node:fs';
import path from 'node:path';
import {getDemoOperatorId} from '../../dev/demo/admin';
import type {LocalServer} from '../../dev/server/startLocalServer';
import {PROJECT_DIRECTORY} from '../../server/config/paths';
import type {RouteName} from '../../src/navigation/routeParams';
import {findDemoCustomer, findDemoProduct} from './customers';

/** `dialogButtons` name the buttons on the screen that each open a dialog. */
export type ScreenVisit = [
  route: RouteName,
  url: string,
  ...dialogButtons: (string | RegExp)[],
];

/** Reads the sources, because Node cannot import the registry's screens. */
export function listRegisteredRoutes(): string[] {
  const screensDirectory = path.join(PROJECT_DIRECTORY, 'src/screens');
  return readdirSync(screensDirectory)
    .map(area => path.join(screensDirectory, area, 'screens.ts'))
    .filter(existsSync)
    .flatMap(
      file =>
        readFileSync(file, 'utf8').match(/\w+(?=: \{[^{}]*\bpath:)/g) ?? [],
    );
}

export async function listScreenVisits(
  server: LocalServer,
): Promise<ScreenVisit[]> {
  const {records} = server.context;
  const {customer, service, ftth} = await findDemoCustomer(
    server,
    'Camila Núñez',
  );
  const [ticket] = await records.find('tickets', 'customerId', customer.id);
  const [photo] = await records.list('attachments');
  const invoices = await records.find('invoices', 'customerId', customer.id);
  const unpaidInvoice = invoices.find(invoice => !invoice.paid);
  const paidInvoice = invoices.find(invoice => invoice.paid);
  const [survey] = await records.find('feasibilities', 'state', 'in_progress');
  const [feasible] = await records.find('feasibilities', 'state', 'feasible');
  const {sku} = (await records.list('products')).find(
    ({serialized}) => serialized,
  );
  const product = await findDemoProduct(server, 'owner', sku);
  const [route] = await records.list('routes');
  const [olt] = await records.list('olts');
  const operator = await records.get(
    'operators',
    getDemoOperatorId('technician'),
  );

  return [
    ['Home', 'home'],
    ['Customers', 'customers'],
    [
      'CustomerDetail',
      `customers/${customer.id}`,
      /^Status/,
      'Set location from device',
      /^Return /,
    ],
    ['CustomerForm', `customers/form?customerId=${customer.id}`],
    ['ServiceDetail', `services/${service.id}`, 'Add meter reading'],
    [
      'ServiceForm',
      `customers/${customer.id}/service-form?serviceId=${service.id}`,
    ],
    [
      'FtthForm',
      `services/${service.id}/ftth`,
      /^Splitter box:/,
      'Pick from the OLT',
    ],
    ['LoanForm', `customers/${customer.id}/lend`, /^Product:/],
    ['SwapForm', `services/${service.id}/swap`],
    ['Tickets', 'tickets'],
    [
      'TicketDetail',
      `tickets/${ticket.id}`,
      'Add note',
      'Reassign',
      'Put on hold',
      'Cancel ticket',
    ],
    ['TicketDetail', `tickets/${photo.parentId}`, 'Photo 1 of 2'],
    ['TicketForm', 'tickets/form', /^Customer:/],
    ['FinishTicket', `tickets/${ticket.id}/finish`],
    ['SignTicket', `tickets/${ticket.id}/signature`],
    ['SignContract', `tickets/${ticket.id}/contract`],
    ['Feasibilities', 'feasibility'],
    ['FeasibilityDetail', `feasibility/${survey.id}`, 'Not feasible'],
    ['FeasibilityForm', 'feasibility/form', 'Pick on map'],
    ['ConvertFeasibility', `feasibility/${feasible.id}/convert`],
    ['SignFeasibility', `feasibility/${survey.id}/signature`],
    ['Invoices', 'invoices'],
    [
      'InvoiceDetail',
      `invoices/${unpaidInvoice.id}`,
      'Record payment',
      'E-mail',
      'Void invoice',
    ],
    ['InvoiceDetail', `invoices/${paidInvoice.id}`, 'Undo payment'],
    ['InvoiceForm', 'invoices/form'],
    ['DocumentViewer', `documents/invoice/${unpaidInvoice.id}`],
    ['Map', 'map'],
    ['SplitterBox', `map/box?featureId=${ftth.ctoId}`],
    ['MapFeatureForm', `map/form?featureId=${ftth.ctoId}`],
    ['More', 'more', 'Theme', 'Language', 'Sign out'],
    ['Stock', 'stock'],
    ['ProductDetail', `stock/products/${product.id}`],
    ['StockMoveForm', `stock/move?productId=${product.id}`],
    ['SerialTrace', `stock/trace?serial=${ftth.onuSerial}`],
    ['Routes', 'routes'],
    ['RouteDetail', `routes/${route.id}`],
    ['Notifications', 'notifications'],
    ['NotificationSettings', 'notifications/settings'],
    ['Sync', 'sync'],
    ['AuditLog', 'audit'],
    ['Admin', 'admin'],
    ['CompanyProfile', 'admin/company', /^Time zone:/],
    ['ContractText', 'admin/contract'],
    ['Operators', 'admin/operators'],
    ['OperatorDetail', `admin/operators/${getDemoOperatorId('owner')}`],
    ['OperatorForm', 'admin/operators/form'],
    ['DeactivateOperator', `admin/operators/${operator.id}/deactivate`],
    ['PermissionGroups', 'admin/groups'],
    ['PermissionGroupForm', `admin/groups/form?groupId=${operator.groupId}`],
    ['StockGroups', 'admin/stock-groups'],
    ['StockGroupDetail', `admin/stock-groups/${operator.stockGroupId}`],
    [
      'ProductForm',
      `admin/products/form?stockGroupId=${operator.stockGroupId}`,
    ],
    ['Olts', 'admin/olts'],
    ['OltDetail', `admin/olts/${olt.id}`],
    ['OltForm', `admin/olts/form?oltId=${olt.id}`],
    ['ImportCustomers', 'admin/import-customers'],
    ['ImportNetwork', 'admin/import-network'],
    ['Export', 'admin/export'],
  ];
}
