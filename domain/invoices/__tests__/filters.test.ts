import {getBalance} from '../balance';
import {INVOICE_FILTERS, InvoiceBuckets} from '../filters';

const TODAY = '2027-01-15';

function createSummary(id, dueDate, amount, fields = {}) {
  return {
    id,
    dueDate,
    amount,
    number: 1,
    paid: false,
    voided: false,
    ...fields,
  };
}

const december = createSummary('december', '2026-12-31', 1);
const yesterday = createSummary('yesterday', '2027-01-14', 10);
const dueToday = createSummary('today', TODAY, 100);
const monthEnd = createSummary('monthEnd', '2027-01-31', 1000);
const february = createSummary('february', '2027-02-01', 10000);
const paid = createSummary('paid', '2027-01-01', 3, {paid: true});
const paidOld = createSummary('paidOld', '2026-01-15', 30, {paid: true});
const voided = createSummary('voided', '2027-01-10', 7, {voided: true});
const INVOICES = [
  february,
  paidOld,
  monthEnd,
  paid,
  dueToday,
  voided,
  december,
  yesterday,
];

describe('invoice filters', () => {
  const buckets = new InvoiceBuckets(TODAY, INVOICES);

  test.each([
    ['unpaid', ['december', 'yesterday', 'today', 'monthEnd', 'february']],
    ['month', ['yesterday', 'today', 'monthEnd']],
    ['due', ['today', 'monthEnd']],
    ['overdue', ['yesterday']],
    ['arrears', ['december']],
    ['paid', ['paid', 'paidOld']],
    ['paid_month', ['paid']],
    ['void', ['voided']],
  ])('%s lists %j', (filter, expectedIds) => {
    const matches = buckets.listInvoices(filter);
    expect(matches.map(({id}) => id)).toEqual(expectedIds);
  });

  test('invoices of one day are listed by number, unnumbered ones last', () => {
    const invoices = [null, 2, 1].map(number =>
      createSummary('id', TODAY, 1, {number}),
    );
    const page = new InvoiceBuckets(TODAY, invoices).listInvoices('unpaid');
    expect(page.map(({number}) => number)).toEqual([1, 2, null]);
  });

  test('a limit keeps the first invoices across buckets', () => {
    expect(buckets.listInvoices('unpaid', 2)).toEqual([december, yesterday]);
  });

  test.each(INVOICE_FILTERS)('the total of %s equals its list', filter => {
    const matches = buckets.listInvoices(filter);
    expect(buckets.getTotals()[filter]).toEqual({
      count: matches.length,
      amount: matches.reduce((sum, {amount}) => sum + amount, 0),
    });
  });
});

describe('getBalance', () => {
  test('sums only the overdue debts when there are any', () => {
    expect(getBalance(INVOICES, TODAY)).toEqual({kind: 'overdue', amount: 11});
  });

  test('gives the sum of the next due date otherwise', () => {
    expect(getBalance([february, monthEnd, monthEnd], TODAY)).toEqual({
      kind: 'due',
      amount: 2000,
      dueDate: '2027-01-31',
    });
  });

  test('ignores paid and void invoices', () => {
    expect(getBalance([paid, voided], TODAY)).toEqual({kind: 'settled'});
  });
});
