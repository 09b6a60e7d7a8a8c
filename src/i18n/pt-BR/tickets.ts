import type {tickets as english} from '../en/tickets';

export const tickets: typeof english = {
  title: 'Chamados',
  newTicket: 'Novo chamado',
  numberedTicket: 'Chamado #{{number}}',
  priorities: {
    low: 'Prioridade baixa',
    normal: 'Prioridade normal',
    high: 'Prioridade alta',
  },
  list: {
    segments: 'Tipo de trabalho',
    filter: 'Filtro',
    mine: 'Comigo',
    unfinished: 'Pendentes',
    assignedCount: '{{total}} com você',
    emptyMine: 'Nada atribuído a você',
    emptyMineHint: 'Veja o que está aberto para assumir um trabalho.',
    empty: 'Nenhum chamado aqui',
    emptyHint: 'Tente outro filtro.',
  },
  form: {
    editTitle: 'Editar chamado',
    problem: 'Problema',
    visit: 'Visita',
    suggestions: 'Sugestões',
    submit: 'Abrir chamado',
  },
  detail: {
    details: 'Detalhes',
    call: 'Ligar',
    route: 'Rota',
    setLocation: 'Definir localização',
  },
  assignment: {
    take: 'Assumir',
    assign: 'Atribuir',
    reassign: 'Reatribuir',
    pickerTitle: 'Atribuir a',
    unassigned: 'Sem responsável',
    workload_one: '{{count}} chamado pendente',
    workload_other: '{{count}} chamados pendentes',
  },
  actions: {
    start: 'Iniciar',
    hold: 'Pôr em espera',
    resume: 'Retomar',
    finish: 'Finalizar',
    cancel: 'Cancelar chamado',
  },
  finish: {
    title: 'Finalizar chamado',
    resolutionPlaceholder: 'Qual era o problema e o que você fez?',
    readAndSign: 'Ler e assinar',
    removeContract: 'Remover a assinatura do contrato',
    removeContractMessage: 'O chamado será finalizado sem contrato assinado.',
    noLocationTitle: 'Finalizar sem localização?',
    noLocationMessage:
      'O histórico indicará que a assinatura não tem localização.',
    noLocationConfirm: 'Finalizar mesmo assim',
    done: 'Chamado fechado',
    notInProgress: 'Este chamado não está em andamento',
    notInProgressHint:
      'Volte para ver a situação. O que você preencheu continua neste dispositivo.',
    unsentDraft:
      'Este chamado terminou antes de você finalizá-lo. A solução e as assinaturas continuam neste dispositivo.',
    attachDraft: 'Anexar ao chamado',
  },
  contract: {
    title: 'Contrato',
    parties: 'Partes e serviço',
    provider: 'Provedor',
    providerAddress: 'Endereço do provedor',
    document: 'Documento',
    address: 'Endereço',
    plan: 'Plano',
    equipment: 'Equipamentos em comodato',
    terms: 'Termos',
    accept: 'Aceitar e assinar',
    noText:
      'A empresa ainda não tem texto de contrato. Um administrador pode adicioná-lo no perfil da empresa.',
  },
  customerCard: {
    empty: 'Nenhum chamado recente',
    showAll: 'Ver todos os {{total}}',
  },
  myDay: {
    title: 'Meu dia',
    seeOpen: 'Ver chamados abertos',
  },
  problems: {
    service_of_other_customer: 'Este serviço é de outro cliente',
    wrong_state: 'A situação atual não permite esta alteração',
    already_finished: 'Já foi encerrado e não pode ser alterado',
    already_assigned: 'Outra pessoa já assumiu',
    assignee_not_eligible:
      'Este operador está inativo ou não pode fazer este trabalho',
    note_required: 'Informe o motivo do cancelamento',
    resolution_required: 'Solução obrigatória',
    signature_required: 'Assinatura obrigatória',
  },
  writes: {
    createTicket: 'Novo chamado',
    updateTicket: 'Dados do chamado',
    assignTicket: 'Atribuição do chamado',
    changeTicketState: 'Situação do chamado',
  },
  fields: {
    tickets: {
      customerId: 'Cliente',
      serviceId: 'Serviço',
      category: 'Categoria',
      description: 'Descrição',
      priority: 'Prioridade',
      state: 'Situação',
      assigneeId: 'Técnico',
      appointmentAt: 'Agendamento',
      resolution: 'Solução',
    },
  },
  values: {
    tickets: {
      state: {
        open: 'Aberto',
        assigned: 'Atribuído',
        in_progress: 'Em andamento',
        on_hold: 'Em espera',
        closed: 'Fechado',
        cancelled: 'Cancelado',
      },
      priority: {
        low: 'Baixa',
        normal: 'Normal',
        high: 'Alta',
      },
    },
  },
};
