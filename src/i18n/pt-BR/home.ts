import type {home as english} from '../en/home';

export const home: typeof english = {
  greetings: {
    short: 'Olá, {{name}}',
    morning: 'Bom dia, {{name}}',
    afternoon: 'Boa tarde, {{name}}',
    evening: 'Boa noite, {{name}}',
  },
  setup: {
    title: 'Primeiros passos',
    message:
      'Comece pelo topo. Estas páginas também ficam em Mais, em Administração.',
    done: 'Feito',
  },
  customers: 'Clientes',
  total: 'total',
  openTickets: 'Chamados abertos',
  monthInvoices: 'Faturas de {{month}}',
  toCollect: 'a receber',
  paidShare: '{{percent}}% pago',
  invoiceLegend: {
    due: 'A vencer',
    overdue: 'Vencidas',
    arrears: 'Atrasos anteriores',
  },
};
