import type {sync as english} from '../en/sync';

export const sync: typeof english = {
  title: 'Sincronización',
  syncNow: 'Sincronizar ahora',
  syncedAt: 'Sincronizado {{time}}',
  lastSyncedAt: 'Última sincronización: {{time}}',
  neverSynced: 'Aún sin sincronizar',
  offline: 'Sin conexión',
  offlineBanner: 'Sin conexión. Tu trabajo se guarda en este dispositivo.',
  firstSync: 'Descargando tus registros…',
  finished: 'Sincronización terminada',
  newConflict:
    'Otra persona cambió el registro antes. Revisa tu edición en Sincronización.',
  unsentRoutePoints: 'Hay puntos de ruta grabados pendientes de envío.',
  unreadable_one:
    'Esta versión no puede leer {{count}} cambio guardado. Se conserva; actualiza la aplicación.',
  unreadable_other:
    'Esta versión no puede leer {{count}} cambios guardados. Se conservan; actualiza la aplicación.',
  pendingCount_one: '{{count}} cambio pendiente',
  pendingCount_other: '{{count}} cambios pendientes',
  attentionCount_one: '{{count}} cambio requiere atención',
  attentionCount_other: '{{count}} cambios requieren atención',
  filterLabel: 'Cambios que se muestran',
  filters: {
    conflict: 'Conflictos {{total}}',
    pending: 'Pendientes {{total}}',
    error: 'Errores {{total}}',
  },
  statuses: {
    conflict: 'Conflicto',
    pending: 'Pendiente',
    error: 'Error',
  },
  markers: {
    pending: 'Pendiente de sincronizar',
    conflict: 'Un cambio tuyo está en conflicto con la copia del servidor',
    error: 'No se pudo sincronizar un cambio tuyo',
  },
  review: 'Revisar',
  empty: {
    conflict: {
      title: 'Sin conflictos',
      message:
        'Si alguien cambia un registro antes de que llegue tu edición, esta espera aquí.',
    },
    pending: {
      title: 'Nada por enviar',
      message:
        'Los cambios que hagas sin conexión esperan aquí hasta que te conectes.',
    },
    error: {
      title: 'Sin errores',
      message:
        'Un cambio que falla tres veces se guarda aquí para que lo reintentes.',
    },
  },
  conflictMessage:
    'Este registro cambió en el servidor antes de que llegara tu edición. Se conservó la copia del servidor.',
  failedAttempts_one: '{{count}} intento fallido.',
  failedAttempts_other: '{{count}} intentos fallidos.',
  serverColumn: 'Servidor',
  localColumn: 'Tuyo',
  reapply: 'Reaplicar',
  reapplied: 'Se volvió a aplicar tu cambio',
  discardTitle: '¿Descartar este cambio?',
  discardMessage: 'Nunca llegará al servidor. No se puede deshacer.',
};
