import type {documents as english} from '../en/documents';

export const documents: typeof english = {
  types: {
    invoice: 'Factura',
    contract: 'Contrato firmado',
    visit_report: 'Informe de visita',
  },
  view: 'Ver PDF',
  share: 'Compartir',
  email: 'Enviar',
  preparing: 'Preparando el PDF…',
  offline:
    'El servidor genera este PDF. Se abrirá aquí cuando vuelva la conexión.',
  noPreview: {
    title: 'Este PDF no se puede mostrar aquí',
    message: 'Compártelo para abrirlo en otra aplicación.',
  },
  shareFailed: 'No se pudo compartir el PDF. Inténtalo de nuevo.',
  emailDialog: {
    title: 'Enviar por correo',
    hint: 'El PDF va adjunto. La dirección guardada del cliente no cambia.',
    send: 'Enviar',
    queued: 'Enviando a {{to}}',
  },
  willRetry:
    'Aún no se ha enviado. El servidor volverá a intentarlo. {{error}}',
  notSent: 'No se envió. Revisa la dirección y envíalo de nuevo. {{error}}',
  problems: {
    report_needs_closed_ticket:
      'El informe de visita está disponible al cerrar el ticket',
  },
  writes: {
    emailInvoice: 'Envío de factura',
    emailContract: 'Envío de contrato',
    emailVisitReport: 'Envío de informe de visita',
  },
  fields: {
    emails: {
      to: 'Correo electrónico',
      state: 'Estado',
    },
  },
  values: {
    emails: {
      state: {
        waiting: 'En espera',
        sent: 'Enviado',
        failed: 'Fallido',
      },
    },
  },
};
