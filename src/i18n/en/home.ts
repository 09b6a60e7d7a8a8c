export const home = {
  greetings: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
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
