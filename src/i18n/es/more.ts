import type {more as english} from '../en/more';

export const more: typeof english = {
  routes: {
    Stock: 'Inventario',
    Routes: 'Rutas',
    Feasibilities: 'Factibilidad',
    Invoices: 'Facturas',
    Notifications: 'Notificaciones',
    NotificationSettings: 'Ajustes de notificaciones',
    Admin: 'Administración',
    AuditLog: 'Auditoría',
    Sync: 'Pendientes y conflictos',
  },
  unreadCount_one: '{{count}} sin leer',
  unreadCount_other: '{{count}} sin leer',
  theme: 'Tema',
  themes: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  language: 'Idioma',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage:
    'Necesitarás conexión y un código nuevo para volver a entrar.',
  signOutUnsynced_one:
    '{{count}} cambio no ha llegado al servidor. Se queda en este dispositivo hasta que vuelvas a entrar aquí.',
  signOutUnsynced_other:
    '{{count}} cambios no han llegado al servidor. Se quedan en este dispositivo hasta que vuelvas a entrar aquí.',
};
