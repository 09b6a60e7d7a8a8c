export const home = {
  greetings: {
    short: 'Hello, {{name}}',
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  setup: {
    title: 'First steps',
    message:
      'Start at the top. These pages are also under More, in Administration.',
    done: 'Done',
  },
  customers: 'Customers',
  total: 'total',
  openTickets: 'Open tickets',
  monthInvoices: '{{month}} invoices',
  toCollect: 'still to collect',
  paidShare: '{{percent}}% paid',
  invoiceLegend: {
    due: 'Due',
    overdue: 'Overdue',
    arrears: 'Older arrears',
  },
};
