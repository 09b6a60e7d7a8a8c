import type {documents as english} from '../en/documents';

export const documents: typeof english = {
  types: {
    invoice: 'Fatura',
    contract: 'Contrato assinado',
    visit_report: 'Relatório de visita',
  },
  view: 'Ver PDF',
  share: 'Compartilhar',
  email: 'E-mail',
  preparing: 'Preparando o PDF…',
  offline: 'O servidor gera este PDF. Ele abre aqui quando a conexão voltar.',
  noPreview: {
    title: 'Não é possível mostrar este PDF aqui',
    message: 'Compartilhe para abrir em outro aplicativo.',
  },
  shareFailed: 'Não foi possível compartilhar o PDF. Tente de novo.',
  emailDialog: {
    title: 'Enviar por e-mail',
    hint: 'O PDF segue em anexo. O endereço salvo do cliente não muda.',
    send: 'Enviar',
    queued: 'Enviando para {{to}}',
  },
  willRetry: 'Ainda não enviado. O servidor tentará de novo. {{error}}',
  notSent: 'Não enviado. Confira o endereço e envie de novo. {{error}}',
  problems: {
    report_needs_closed_ticket:
      'O relatório de visita fica disponível quando o chamado é encerrado',
  },
  writes: {
    emailInvoice: 'Envio de fatura',
    emailContract: 'Envio de contrato',
    emailVisitReport: 'Envio de relatório de visita',
  },
  fields: {
    emails: {
      to: 'Endereço de e-mail',
      state: 'Situação',
    },
  },
  values: {
    emails: {
      state: {
        waiting: 'Aguardando',
        sent: 'Enviado',
        failed: 'Falhou',
      },
    },
  },
};
