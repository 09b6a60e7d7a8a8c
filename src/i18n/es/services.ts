import type {services as english} from '../en/services';

export const services: typeof english = {
  title: 'Servicios',
  service: 'Servicio',
  noServices: 'Aún no hay servicios',
  newService: 'Nuevo servicio',
  addService: 'Añadir servicio',
  editService: 'Editar servicio',
  pppoe: 'PPPoE',
  duplicateUser: {
    title: 'Usuario ya en uso',
    message: 'Un servicio de {{name}} ya tiene este usuario PPPoE.',
  },
  copyUsername: 'Copiar usuario',
  copyPassword: 'Copiar contraseña',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  usernameCopied: 'Usuario copiado',
  passwordCopied: 'Contraseña copiada. Se borra en {{seconds}} s.',
  copyFailed: 'No se pudo copiar al portapapeles',
  installLocation: 'Lugar de instalación',
  routeToService: 'Ruta al servicio',
  noInstallLocation:
    'Aún no tiene un punto propio, así que la ruta va a la dirección del cliente.',
  writes: {
    createService: 'Nuevo servicio',
    updateService: 'Datos del servicio',
  },
  fields: {
    services: {
      plan: 'Plan',
      status: 'Estado',
      pppoeUser: 'Usuario',
      pppoePass: 'Contraseña',
      lat: 'Latitud',
      lng: 'Longitud',
    },
  },
  values: {
    services: {
      status: {
        pending: 'Pendiente',
        active: 'Activo',
        suspended: 'Suspendido',
        cancelled: 'Cancelado',
      },
    },
  },
};
