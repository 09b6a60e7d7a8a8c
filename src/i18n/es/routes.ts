import type {routes as english} from '../en/routes';

export const routes: typeof english = {
  title: 'Rutas',
  route: 'Ruta',
  routeCount_one: '{{total}} ruta',
  routeCount_other: '{{total}} rutas',
  pointCount_one: '{{total}} punto',
  pointCount_other: '{{total}} puntos',
  recording: 'Grabando',
  inProgress: 'En curso',
  since: 'Desde las {{time}}',
  duration: 'Duración',
  distance: 'Distancia',
  maxSpeed: 'Vel. máxima',
  topSpeed: 'máx. {{speed}}',
  showWholeRoute: 'Ver toda la ruta',
  pointsUnavailable: 'Los puntos están en el servidor',
  unfinished:
    'Este dispositivo no está grabando esta ruta. Si ningún otro lo hace, termínala en su último punto.',
  endRoute: 'Terminar ruta',
  empty: {
    title: 'Aún no hay rutas',
    own: 'Empieza a grabar antes de salir.',
    others: 'Las rutas aparecen aquí cuando los técnicos las graban.',
  },
  noPoints: {
    title: 'Sin puntos',
    message:
      'Los puntos aparecen cuando el dispositivo que graba tiene posición y se sincroniza.',
  },
  markers: {
    first: 'Primer punto',
    last: 'Último punto',
    selected: 'Punto seleccionado',
  },
  recorder: {
    title: 'Grabar una ruta',
    hint: 'Guarda tu posición y velocidad cada 15 segundos o 50 metros, también sin cobertura.',
    start: 'Iniciar grabación',
    stop: 'Detener grabación',
    saved: 'Ruta guardada',
    storageError:
      'No se pueden guardar los puntos nuevos. Libera espacio sin cerrar la app.',
  },
  signal: {
    searching: 'Esperando una posición…',
    weak: 'La posición es demasiado imprecisa. Sal al exterior.',
    unavailable: 'Sin posición. Comprueba que la ubicación esté activada.',
    denied: 'El acceso a la ubicación está desactivado y no se graba nada.',
  },
  permission: {
    title: 'Permite la ubicación mientras grabas',
    onPhone:
      'Lastspan recoge tu posición para grabar la ruta, incluso con la pantalla apagada o en otra app, hasta que la detengas. Los supervisores pueden ver tus rutas. Permite la ubicación precisa todo el tiempo.',
    inBrowser:
      'Lastspan recoge tu posición para grabar la ruta hasta que la detengas. Los supervisores pueden ver tus rutas. Mantén esta página en pantalla: el navegador no graba en segundo plano.',
    continue: 'Continuar',
    allow: 'Permitir ubicación',
    deniedTitle: 'Grabar requiere acceso a la ubicación',
    deniedOnPhone:
      'En los ajustes, permite la ubicación precisa todo el tiempo. Luego vuelve e inténtalo de nuevo.',
  },
  notification: {
    title: 'Grabando tu ruta',
    body: 'Para detenerla, abre Rutas en Más.',
    channel: 'Grabación de rutas',
  },
  problems: {
    ends_before_start: 'Una ruta no puede terminar antes de empezar',
  },
  writes: {
    createRoute: 'Ruta iniciada',
    appendRoutePoints: 'Puntos de la ruta',
    endRoute: 'Ruta terminada',
  },
  fields: {
    routes: {
      operatorId: 'Operador',
      startedAt: 'Inicio',
      endedAt: 'Fin',
    },
  },
};
