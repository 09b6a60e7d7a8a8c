import type {map as english} from '../en/map';

export const map: typeof english = {
  title: 'Mapa',
  inView: '{{counts}} aquí',
  nothingInView: 'Nada a la vista',
  showList: 'Ver lista',
  showMap: 'Ver mapa',
  showNetwork: 'Ver toda la red',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  myLocation: 'Ir a mi ubicación',
  yourPosition: 'Tu posición',
  cluster: '{{count}} elementos. Acerca el mapa para verlos.',
  distance: 'A {{distance}}',
  search: 'Buscar por nombre',
  sortByDistance: 'Ordenar por cercanía',
  addMarker: 'Añadir marcador',
  addFeature: 'Añadir al mapa',
  offline: 'El mapa necesita conexión. Esta lista funciona sin ella.',
  unreachable: 'No se pudo cargar el mapa. Revisa tu conexión.',
  notConfigured:
    'El mapa no está configurado. Pide al administrador que añada una clave de Google Maps.',
  counts: {
    cto_one: '{{total}} caja',
    cto_other: '{{total}} cajas',
    pole_one: '{{total}} poste',
    pole_other: '{{total}} postes',
    marker_one: '{{total}} marcador',
    marker_other: '{{total}} marcadores',
  },
  filters: {
    all: 'Todo',
    cto: 'Cajas',
    pole: 'Postes',
    marker: 'Marcadores',
  },
  empty: {
    title: 'El mapa está vacío',
    message:
      'Añade el primer elemento o pide a un administrador que importe la red.',
  },
  noMatches: {
    title: 'Sin coincidencias',
    message: 'Prueba con otro nombre o filtro.',
  },
  editTitles: {
    cto: 'Editar caja',
    pole: 'Editar poste',
    marker: 'Editar marcador',
  },
  actions: {
    route: 'Ruta',
    move: 'Mover',
    moved: 'Posición guardada',
    removeTitle: '¿Quitar {{label}}?',
    removeMessage: 'Desaparecerá del mapa para todos.',
    removed: 'Se quitó del mapa',
  },
  ports: {
    port: 'Puerto {{port}}',
    usedPort: 'Puerto {{port}} · Ocupado',
    free: 'Libre',
    freeCount_one: '{{count}} libre',
    freeCount_other: '{{count}} libres',
    full: 'Llena',
    loading: 'Cargando puertos…',
    lastKnown: 'Última ocupación conocida, sincronizada: {{time}}.',
    unknown: 'Los puertos aparecerán cuando responda el servidor.',
  },
  picker: {
    title: 'Elige una posición',
    hint: 'Arrastra o toca el mapa para colocar el pin.',
    confirm: 'Usar posición',
  },
  problems: {
    box_field_only: 'Solo una caja tiene puertos u OLT',
    ports_below_used:
      'El puerto {{port}} está ocupado. Mueve antes ese servicio.',
    box_in_use: 'Esta caja aún tiene servicios. Muévelos antes.',
    feature_removed: 'Esto se quitó del mapa',
  },
  writes: {
    createMapFeature: 'Añadido al mapa',
    updateMapFeature: 'Cambio en el mapa',
    removeMapFeature: 'Quitado del mapa',
  },
  fields: {
    'map-features': {
      kind: 'Tipo',
      label: 'Nombre',
      note: 'Nota',
      lat: 'Latitud',
      lng: 'Longitud',
      ports: 'Número de puertos',
      oltId: 'OLT',
      removedAt: 'Quitado',
    },
  },
  values: {
    'map-features': {
      kind: {
        cto: 'Caja',
        pole: 'Poste',
        marker: 'Marcador',
      },
    },
  },
};
