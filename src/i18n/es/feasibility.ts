import type {feasibility as english} from '../en/feasibility';

export const feasibility: typeof english = {
  title: 'Factibilidad',
  request: 'Solicitud de factibilidad',
  newRequest: 'Nueva solicitud',
  editRequest: 'Editar solicitud',
  empty: 'No hay solicitudes aquí',
  cancel: 'Cancelar solicitud',
  form: {
    contact: 'Contacto',
    position: 'Posición',
    useDevice: 'Usar mi ubicación',
    pickOnMap: 'Elegir en el mapa',
    survey: 'Inspección',
  },
  boxes: {
    title: 'Cajas más cercanas',
    empty: 'El mapa aún no tiene cajas.',
    distance: 'A {{distance}}',
    freePorts: '{{free}} de {{total}} libres',
    full: 'Llena',
    asOf: 'Distancias en línea recta. Puertos según la última sincronización, {{time}}.',
  },
  conversion: {
    convert: 'Convertir',
    title: 'Convertir en cliente',
    explanation:
      'Se crean el cliente, un servicio pendiente y un ticket de instalación.',
    customer: 'Cliente y servicio',
    installation: 'Instalación',
    converted: 'Convertida',
    openCustomer: 'Abrir cliente',
    openTicket: 'Abrir ticket de instalación',
  },
  problems: {
    not_convertible: 'Solo se puede convertir una solicitud factible',
    already_converted: 'Esta solicitud ya se convirtió',
    invalid_coordinates:
      'Escribe una latitud y una longitud, como -23.55052, -46.63331',
    coordinates_out_of_range:
      'La latitud va primero y llega a 90; la longitud llega a 180',
    link_without_coordinates:
      'Este enlace no contiene coordenadas. Ábrelo y cópialas del mapa.',
  },
  writes: {
    createFeasibility: 'Nueva solicitud de factibilidad',
    updateFeasibility: 'Datos de la solicitud',
    assignFeasibility: 'Asignación de la solicitud',
    changeFeasibilityState: 'Estado de la solicitud',
    convertFeasibility: 'Conversión en cliente',
  },
  fields: {
    feasibilities: {
      name: 'Nombre',
      phone: 'Teléfono',
      address: 'Dirección',
      lat: 'Latitud',
      lng: 'Longitud',
      state: 'Estado',
      assigneeId: 'Técnico',
      customerId: 'Cliente',
    },
  },
  values: {
    feasibilities: {
      state: {
        open: 'Abierta',
        in_progress: 'En curso',
        feasible: 'Factible',
        not_feasible: 'No factible',
        cancelled: 'Cancelada',
      },
    },
  },
};
