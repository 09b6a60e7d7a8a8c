import type {home as english} from '../en/home';

export const home: typeof english = {
  greetings: {
    short: 'Hola, {{name}}',
    morning: 'Buenos días, {{name}}',
    afternoon: 'Buenas tardes, {{name}}',
    evening: 'Buenas noches, {{name}}',
  },
  setup: {
    title: 'Primeros pasos',
    message:
      'Empieza por arriba. Estas páginas también están en Más, en Administración.',
    done: 'Listo',
  },
  customers: 'Clientes',
  total: 'total',
  openTickets: 'Tickets abiertos',
  monthInvoices: 'Facturas de {{month}}',
  toCollect: 'por cobrar',
  paidShare: '{{percent}}% pago',
  invoiceLegend: {
    due: 'Por vencer',
    overdue: 'Vencidas',
    arrears: 'Deuda anterior',
  },
};
