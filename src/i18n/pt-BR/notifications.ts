import type {notifications as english} from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notificações',
  channelName: 'Chamados e pedidos',
  unread: 'Não lida',
  unreadCount_one: '{{count}} não lida',
  unreadCount_other: '{{count}} não lidas',
  markAllRead: 'Marcar tudo como lido',
  empty: 'Nenhuma notificação',
  emptyHint:
    'Atribuições, mudanças nos seus chamados e novos pedidos de viabilidade aparecem aqui.',
  summaryTitle: '{{total}} novas notificações',
  summaryBody: 'Abra a caixa de entrada para vê-las.',
  headlines: {
    assigned: {
      ticket: 'Chamado atribuído a você',
      feasibility: 'Pedido atribuído a você',
    },
    reassigned: {
      ticket: 'Seu chamado foi reatribuído',
      feasibility: 'Seu pedido foi reatribuído',
    },
    state_changed: {
      ticket: 'Chamado: {{state}}',
      feasibility: 'Pedido: {{state}}',
    },
    feasibility_created: 'Novo pedido de viabilidade',
  },
  settings: {
    title: 'Ajustes de notificações',
    section: 'Avisar sobre',
    assigned: 'Atribuições',
    reassigned: 'Reatribuições',
    state_changed: 'Mudanças de situação',
    feasibility_created: 'Novos pedidos de viabilidade',
    hints: {
      assigned: 'Um chamado ou pedido é atribuído a você',
      reassigned: 'Seu trabalho passa para outra pessoa',
      state_changed: 'Alguém altera seu trabalho ou encerra o que você abriu',
      feasibility_created: 'Um endereço precisa de vistoria',
    },
    footnote:
      'Estes ajustes valem para este dispositivo. As notificações chegam com o Lastspan aberto e a caixa de entrada sempre mostra todas.',
    blocked: 'Este dispositivo não permite que o Lastspan mostre notificações.',
    allow: 'Permitir notificações',
    browserHint:
      'Permita as notificações nas configurações do site, ao lado da barra de endereço.',
  },
  writes: {
    markNotificationRead: 'Notificação lida',
  },
};
