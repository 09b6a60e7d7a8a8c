import {generateProvider} from '../../dev/demo/generateProvider';
import {getDateInZone, shiftDate} from '../../domain/core/dates';
import {countCustomers, countOpenTickets} from '../../domain/home/figures';
import {InvoiceBuckets} from '../../domain/invoices/filters';
import {buildInvoice} from './support/buildRecords';
import {setUpTestServer} from './support/setUpTestServer';

const INVOICE_COUNT = 900;
const MONTH_START = "date_trunc('month', today)";
const IS_THIS_MONTH = `date_trunc('month', due_date) = ${MONTH_START}`;
const IS_OWED = 'not paid and not voided';

const INVOICE_CONDITIONS = {
  month: `${IS_OWED} and ${IS_THIS_MONTH}`,
  due: `${IS_OWED} and ${IS_THIS_MONTH} and due_date >= today`,
  overdue: `${IS_OWED} and ${IS_THIS_MONTH} and due_date < today`,
  arrears: `${IS_OWED} and due_date < ${MONTH_START}`,
  paid_month: `paid and ${IS_THIS_MONTH}`,
};

const server = setUpTestServer();
const pulled = {customers: [], tickets: [], invoices: []};

/** Paid, void and unpaid invoices on each of 101 consecutive due dates. */
function generateInvoices(customers) {
  return Array.from({length: INVOICE_COUNT}, (_, index) => {
    const paid = index % 3 === 0;
    const voided = !paid && index % 7 === 0;
    return buildInvoice({
      customerId: customers[index % customers.length].id,
      amount: 1 + ((index * 7919) % 99991),
      dueDate: shiftDate('2027-12-10', index % 101),
      paid,
      voided,
      finishedAt: paid || voided ? new Date().toISOString() : null,
    });
  });
}

async function pullWorkingSet() {
  let page;
  do {
    page = (await server.office.get('/sync', page && {cursor: page.cursor}))
      .body;
    for (const [collection, records] of Object.entries(pulled)) {
      records.push(...(page.changed[collection] ?? []));
    }
  } while (page.hasMore);
}

async function queryCounts(query: string) {
  const {rows} = await server.context.pool.query(query);
  return Object.fromEntries(
    rows.map(({key, count}) => [key ?? 'total', Number(count)]),
  );
}

beforeAll(async () => {
  const {customers, tickets} = generateProvider({customerCount: 300}).records;
  await server.insert({
    customers,
    tickets: tickets.map(ticket => ({
      ...ticket,
      serviceId: null,
      assigneeId: ticket.assigneeId && server.technician.operator.id,
    })),
    invoices: generateInvoices(customers),
  });
  await pullWorkingSet();
});

test('customer counts equal those of SQL', async () => {
  expect(countCustomers(pulled.customers)).toEqual(
    await queryCounts(
      'select status as key, count(*) from customers group by rollup (status)',
    ),
  );
});

test('open ticket counts equal those of SQL', async () => {
  expect(countOpenTickets(pulled.tickets)).toEqual(
    await queryCounts(
      'select state as key, count(*) from tickets where finished_at is null group by rollup (state)',
    ),
  );
});

test.each([
  ['2028-01-15T12:00:00Z', 'UTC'],
  ['2028-01-01T02:59:59Z', 'America/Sao_Paulo'],
  ['2028-01-01T03:00:00Z', 'America/Sao_Paulo'],
  ['2028-02-29T10:30:00Z', 'Pacific/Kiritimati'],
  ['2028-03-01T10:30:00Z', 'Pacific/Pago_Pago'],
])(
  'invoice figures and lists equal those of SQL at %s in %s',
  async (instant, timeZone) => {
    const today = getDateInZone(instant, timeZone);
    const buckets = new InvoiceBuckets(today, pulled.invoices);
    const totals = buckets.getTotals();

    for (const [filter, condition] of Object.entries(INVOICE_CONDITIONS)) {
      const {
        rows: [expected],
      } = await server.context.pool.query(
        `select count(*)::int, coalesce(sum(amount), 0)::int as amount
       from invoices, date($1::timestamptz at time zone $2) as today
       where ${condition}`,
        [instant, timeZone],
      );
      expect({filter, ...totals[filter]}).toEqual({filter, ...expected});
      expect(buckets.listInvoices(filter)).toHaveLength(expected.count);
    }
  },
);
