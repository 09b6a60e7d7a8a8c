import type {notifications as english} from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notificaciones',
  channelName: 'Tickets y solicitudes',
  unread: 'Sin leer',
  unreadCount_one: '{{count}} sin leer',
  unreadCount_other: '{{count}} sin leer',
  markAllRead: 'Marcar todo como leído',
  empty: 'No hay notificaciones',
  emptyHint:
    'Aquí aparecen las asignaciones, los cambios en tus tickets y las nuevas solicitudes de factibilidad.',
  summaryTitle: '{{total}} notificaciones nuevas',
  summaryBody: 'Abre la bandeja para verlas.',
  headlines: {
    assigned: {
      ticket: 'Se te asignó un ticket',
      feasibility: 'Se te asignó una solicitud',
    },
    reassigned: {
      ticket: 'Tu ticket se reasignó',
      feasibility: 'Tu solicitud se reasignó',
    },
    state_changed: {
      ticket: 'Ticket: {{state}}',
      feasibility: 'Solicitud: {{state}}',
    },
    feasibility_created: 'Nueva solicitud de factibilidad',
  },
  settings: {
    title: 'Ajustes de notificaciones',
    section: 'Avisarme de',
    assigned: 'Asignaciones',
    reassigned: 'Reasignaciones',
    state_changed: 'Cambios de estado',
    feasibility_created: 'Nuevas solicitudes de factibilidad',
    hints: {
      assigned: 'Te asignan un ticket o una solicitud',
      reassigned: 'Tu trabajo pasa a otra persona',
      state_changed: 'Alguien cambia tu trabajo o termina lo que abriste',
      feasibility_created: 'Una dirección necesita inspección',
    },
    footnote:
      'Estos ajustes son de este dispositivo. Las notificaciones llegan con Lastspan abierto y la bandeja siempre las muestra todas.',
    blocked: 'Este dispositivo no permite que Lastspan muestre notificaciones.',
    allow: 'Permitir notificaciones',
    browserHint:
      'Permite las notificaciones en los ajustes del sitio, junto a la barra de direcciones.',
  },
  writes: {
    markNotificationRead: 'Notificación leída',
  },
};
