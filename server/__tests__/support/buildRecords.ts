/** Valid records with a fresh id. A test passes the fields that it is about. */
import {COMPANY_ID} from '../../../domain/admin/records';
import type {CollectionName, RecordOf} from '../../../domain/core/collections';
import {createId} from '../../../domain/core/ids';
import {createEmptyFtth, type FtthData} from '../../../domain/ftth/records';

export const PAST_INSTANT = '2020-01-01T12:00:00.000Z';

/** A 1 x 1 pixel image. */
export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** Only a reference to another record may lack a default. */
type Defaults<Name extends CollectionName> = Partial<RecordOf<Name>> &
  Omit<RecordOf<Name>, 'id' | 'updatedAt' | `${string}Id`>;

function createBuilder<Name extends CollectionName>(
  getDefaults: (id: string) => Defaults<Name>,
) {
  return (fields: Partial<RecordOf<Name>> = {}) => {
    const id = createId();
    const record = {id, updatedAt: PAST_INSTANT, ...getDefaults(id), ...fields};
    return record as RecordOf<Name>;
  };
}

export const buildCompany = createBuilder<'company'>(() => ({
  id: COMPANY_ID,
  name: 'Test Fibre',
  address: '1 Exchange Road',
  logoKey: null,
  currency: 'USD',
  timeZone: 'UTC',
  language: 'en',
  numberLocale: 'en-US',
  paymentInstructions: 'Pay by bank transfer.',
  contractText: 'The provider supplies internet access.',
}));

export const buildPermissionGroup = createBuilder<'permission-groups'>(id => ({
  name: `Group ${id}`,
  perms: [],
}));

export const buildStockGroup = createBuilder<'stock-groups'>(id => ({
  name: `Van ${id}`,
}));

export const buildOperator = createBuilder<'operators'>(id => ({
  name: 'Alex Moreno',
  email: `${id}@provider.example`,
  active: true,
}));

export const buildCustomer = createBuilder<'customers'>(id => ({
  name: 'Ana Souza',
  document: id.slice(0, 8),
  phone: '555 0100',
  email: 'ana@customer.example',
  address: '12 Mill Lane',
  lat: null,
  lng: null,
  status: 'active',
}));

export const buildService = createBuilder<'services'>(id => ({
  plan: 'Fibre 300',
  status: 'active',
  pppoeUser: `user-${id.slice(0, 8)}`,
  pppoePass: 'pppoe-secret',
  lat: null,
  lng: null,
}));

export function buildFtth(
  fields: Partial<FtthData> & {serviceId: string},
): FtthData {
  const defaults = createEmptyFtth(fields.serviceId);
  return {...defaults, updatedAt: PAST_INSTANT, ...fields};
}

export const buildTicket = createBuilder<'tickets'>(() => ({
  number: null,
  serviceId: null,
  category: 'No connection',
  description: '',
  priority: 'normal',
  state: 'open',
  assigneeId: null,
  appointmentAt: null,
  resolution: null,
  createdAt: PAST_INSTANT,
  finishedAt: null,
}));

export const buildHistoryEntry = createBuilder<'history'>(() => ({
  parentType: 'ticket',
  kind: 'note',
  fromState: null,
  toState: null,
  assigneeId: null,
  material: null,
  note: 'Called the customer.',
  at: PAST_INSTANT,
  receivedAt: PAST_INSTANT,
}));

export const buildInvoice = createBuilder<'invoices'>(() => ({
  number: null,
  amount: 4990,
  dueDate: '2020-01-10',
  description: 'Monthly plan',
  paid: false,
  paidAt: null,
  paymentMethod: null,
  paymentReference: null,
  voided: false,
  reversalReason: null,
  createdAt: PAST_INSTANT,
  finishedAt: null,
}));

export const buildProduct = createBuilder<'products'>(id => ({
  name: 'Drop cable',
  sku: `SKU-${id.slice(0, 8).toUpperCase()}`,
  quantity: 10,
  faultyQuantity: 0,
  serialized: false,
}));

export const buildMapFeature = createBuilder<'map-features'>(id => ({
  kind: 'cto',
  lat: -23.55,
  lng: -46.63,
  label: `CTO-${id.slice(0, 8)}`,
  note: '',
  ports: 8,
  oltId: null,
  removedAt: null,
}));
