import type {invoices as english} from '../en/invoices';

export const invoices: typeof english = {
  title: 'Facturas',
  add: 'Añadir factura',
  edit: 'Editar factura',
  numbered: 'Factura #{{number}}',
  unnumbered: 'Factura nueva',
  allCustomers: 'Todos los clientes',
  search: 'Cliente o número de factura',
  tooManyMatches:
    'Coinciden muchos clientes y la lista está incompleta. Escribe más del nombre.',
  state: 'Estado',
  period: 'Vencimiento',
  segments: {
    unpaid: 'Pendientes',
    paid: 'Pagadas',
    void: 'Anuladas',
  },
  filters: {
    unpaid: 'Todas',
    month: 'Este mes',
    due: 'Por vencer',
    overdue: 'Vencidas',
    arrears: 'Anteriores',
    paid: 'Todas',
    paid_month: 'Este mes',
    void: 'Todas',
  },
  totals: {
    unpaid: 'Total pendiente',
    month: 'Por cobrar este mes',
    due: 'Por vencer este mes',
    overdue: 'Vencido este mes',
    arrears: 'Vencido de meses anteriores',
    paid: 'Pagado en esta lista',
    paid_month: 'Pagado de este mes',
    void: 'Anulado en esta lista',
  },
  count_one: '{{formattedCount}} factura',
  count_other: '{{formattedCount}} facturas',
  statuses: {
    unpaid: 'Pendiente',
    overdue: 'Vencida',
    paid: 'Pagada',
    void: 'Anulada',
  },
  empty: {
    title: 'Ninguna factura coincide',
    unpaid: 'Aquí no hay deuda. Prueba otro filtro.',
    paid: 'Este dispositivo guarda los pagos {{days}} días. Carga los anteriores para ver más.',
    void: 'Este dispositivo guarda las facturas anuladas {{days}} días. Carga las anteriores para ver más.',
    search: 'Revisa el nombre o el número, o prueba otro filtro.',
  },
  dueOn: 'Vencimiento {{date}}',
  noRecentInvoices: 'No hay facturas pendientes ni recientes',
  seeAll: 'Ver todas las facturas',
  balance: {
    settled: 'Al día',
    overdue: '{{amount}} vencido',
    due: '{{amount}} vence {{date}}',
  },
  details: 'Detalles',
  document: 'PDF de la factura',
  amountPreview: 'Se facturará {{amount}}',
  saved: 'Factura guardada',
  payment: {
    record: 'Registrar pago',
    confirm: 'Registrar',
    summary: 'Se marcará como pagado el total de {{amount}}.',
    recorded: 'Pago registrado',
  },
  reversals: {
    undoPayment: {
      action: 'Deshacer pago',
      explanation: 'La factura vuelve a quedar pendiente.',
      done: 'Pago deshecho',
    },
    voidInvoice: {
      action: 'Anular factura',
      explanation:
        'El cliente deja de deber este importe. No se puede deshacer.',
      done: 'Factura anulada',
    },
  },
  problems: {
    amount_not_positive: 'Escribe un importe mayor que cero',
    amount_too_large: 'El importe es demasiado alto para una factura',
    amount_invalid: 'Escribe un importe como {{example}}',
    amount_ambiguous:
      'El separador de {{text}} puede indicar miles o decimales. Si son miles, escribe {{digits}}.',
    amount_too_precise: 'Usa como máximo {{max}} decimales',
    amount_not_whole:
      'Esta moneda no tiene decimales. Escribe un importe entero.',
    currency_changed:
      'La moneda de la empresa cambió. Añade la factura de nuevo.',
    due_date_too_old:
      'El vencimiento no puede tener más de {{days}} días de antigüedad',
    payment_date_in_future: 'La fecha de pago no puede ser futura',
    invoice_paid: 'Las facturas pagadas no se pueden modificar',
    invoice_not_paid: 'Esta factura no tiene un pago que deshacer',
    invoice_voided: 'Las facturas anuladas no se pueden modificar ni pagar',
  },
  writes: {
    createInvoice: 'Factura nueva',
    updateInvoice: 'Edición de factura',
    recordPayment: 'Pago',
    undoPayment: 'Pago deshecho',
    voidInvoice: 'Factura anulada',
  },
  fields: {
    invoices: {
      customerId: 'Cliente',
      amount: 'Importe',
      dueDate: 'Vencimiento',
      description: 'Descripción',
      createdAt: 'Emisión',
      paid: 'Pagada',
      paidAt: 'Fecha de pago',
      paymentMethod: 'Medio de pago',
      paymentReference: 'Referencia',
      voided: 'Anulada',
      reversalReason: 'Motivo',
    },
  },
  values: {
    invoices: {
      paymentMethod: {
        cash: 'Efectivo',
        transfer: 'Transferencia',
        card: 'Tarjeta',
        other: 'Otro',
      },
    },
  },
};
