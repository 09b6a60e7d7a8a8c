import type {more as english} from '../en/more';

export const more: typeof english = {
  routes: {
    Stock: 'Estoque',
    Routes: 'Rotas',
    Feasibilities: 'Viabilidade',
    Invoices: 'Faturas',
    Notifications: 'Notificações',
    NotificationSettings: 'Ajustes de notificações',
    Admin: 'Administração',
    AuditLog: 'Auditoria',
    Sync: 'Pendências e conflitos',
  },
  unreadCount_one: '{{count}} não lida',
  unreadCount_other: '{{count}} não lidas',
  theme: 'Tema',
  themes: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Escuro',
  },
  language: 'Idioma',
  signOut: 'Sair',
  signOutTitle: 'Sair da conta?',
  signOutMessage:
    'Você precisará de conexão e de um novo código para entrar de novo.',
  signOutUnsynced_one:
    '{{count}} alteração não chegou ao servidor. Ela fica neste dispositivo até você entrar aqui de novo.',
  signOutUnsynced_other:
    '{{count}} alterações não chegaram ao servidor. Elas ficam neste dispositivo até você entrar aqui de novo.',
};
