import {ARCHIVE_PAGE_ROWS} from '../../domain/sync/endpoints';
import {
  buildCustomer,
  buildHistoryEntry,
  buildInvoice,
  buildProduct,
  buildService,
  buildTicket,
  PAST_INSTANT,
} from './support/buildRecords';
import {setUpTestServer} from './support/setUpTestServer';

const server = setUpTestServer();

const customer = buildCustomer();
const editedCustomer = buildCustomer({updatedAt: '2021-01-01T00:00:00.000Z'});
const customers = [customer, editedCustomer, buildCustomer()];
const customerId = customer.id;
const service = buildService({customerId});
const unpaidInvoice = buildInvoice({customerId});
const openTicket = buildTicket({customerId});
const closedTickets = Array.from({length: ARCHIVE_PAGE_ROWS + 5}, (_, index) =>
  buildTicket({
    customerId,
    state: 'closed',
    finishedAt: `2020-02-0${1 + (index % 3)}T00:00:00.000Z`,
  }),
);

const listIds = records => records.map(({id}) => id).sort();

beforeAll(() =>
  server.insert({
    customers,
    services: [service],
    invoices: [unpaidInvoice, buildInvoice({customerId, paid: true})],
    tickets: [openTicket, ...closedTickets],
  }),
);

describe('lists', () => {
  test('pages follow each other in id order', async () => {
    const first = await server.office.get('/customers', {limit: 2});
    const after = first.body.next;
    const second = await server.office.get('/customers', {limit: 2, after});
    const items = [...first.body.items, ...second.body.items];
    expect(items.map(({id}) => id)).toEqual(listIds(customers));
    expect(second.body.next).toBeNull();
  });

  test('updatedSince selects the later records', async () => {
    const query = {updatedSince: PAST_INSTANT};
    const {body} = await server.office.get('/customers', query);
    expect(body.items).toEqual([editedCustomer]);
  });

  test('filters combine', async () => {
    const {body} = await server.office.get('/invoices', {
      customerId,
      paid: false,
    });
    expect(listIds(body.items)).toEqual([unpaidInvoice.id]);
  });

  test('empty parameters are ignored', async () => {
    const {body} = await server.office.get(
      '/customers?updatedSince=&after=&limit=&status=',
    );
    expect(body.items).toHaveLength(customers.length);
  });

  test('a misspelt filter is refused, not ignored', async () => {
    const {body} = await server.office.get('/invoices', {customer: customerId});
    expect(body.errors).toEqual({customer: {code: 'unknown_field'}});
  });
});

describe('scopes', () => {
  test.each([
    '/invoices',
    `/invoices/${unpaidInvoice.id}`,
    '/archive/invoices',
  ])('a group without invoice.view gets 403 from read %#', async path => {
    expect((await server.technician.get(path)).status).toBe(403);
  });

  test("another stock group's product is absent", async () => {
    const {stockGroupId} = server.otherTechnician.operator;
    const product = buildProduct({stockGroupId});
    await server.insert({products: [product]});
    const list = await server.technician.get('/products', {stockGroupId});
    const single = await server.technician.get(`/products/${product.id}`);
    expect(list.body.items).toEqual([]);
    expect(single.status).toBe(404);
  });

  test.each(['/services', `/services/${service.id}`])(
    'the PPPoE password needs service.credentials in read %#',
    async path => {
      const viewer = await server.signInWith(['customer.view']);
      const text = JSON.stringify((await viewer.get(path)).body);
      expect(text).toContain(service.pppoeUser);
      expect(text).not.toContain('pppoePass');
    },
  );
});

describe('archive', () => {
  test('pages hold each expired record once, newest first', async () => {
    const first = await server.office.get('/archive/tickets', {customerId});
    const after = first.body.next;
    const second = await server.office.get('/archive/tickets', {
      customerId,
      after,
    });
    const tickets = [first, second].flatMap(({body}) => body.records.tickets);
    const instants = tickets.map(ticket => ticket.finishedAt);
    expect(listIds(tickets)).toEqual(listIds(closedTickets));
    expect(instants).toEqual([...instants].sort().reverse());
    expect(second.body.next).toBeNull();
  });

  test('one record comes with its history', async () => {
    const [{id}] = closedTickets;
    const operatorId = server.office.operator.id;
    const entry = buildHistoryEntry({parentId: id, operatorId});
    await server.insert({history: [entry]});
    const {body} = await server.office.get('/archive/tickets', {id});
    expect(body.records).toMatchObject({tickets: [{id}], history: [entry]});
  });

  test('a filter that the collection lacks is refused', async () => {
    const {body} = await server.office.get('/archive/invoices', {
      state: 'open',
    });
    expect(body.errors).toEqual({state: {code: 'unknown_field'}});
  });
});
