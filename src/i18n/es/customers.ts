import type {customers as english} from '../en/customers';

export const customers: typeof english = {
  title: 'Clientes',
  countOnDevice: '{{total}} en este dispositivo',
  searchPlaceholder: 'Nombre, documento o teléfono',
  noMatches: 'Ningún cliente coincide',
  noMatchesHint:
    'Prueba otro estado o busca por dirección, usuario PPPoE o serie de la ONU.',
  noCustomersHint: 'Los clientes aparecen aquí al añadirlos o importarlos.',
  customer: 'Cliente',
  newCustomer: 'Nuevo cliente',
  editCustomer: 'Editar cliente',
  contactDetails: 'Datos de contacto',
  addressSection: 'Dirección y ubicación',
  call: 'Llamar',
  routeToAddress: 'Ruta a la dirección',
  cannotCall: 'Este dispositivo no puede llamar a ese número',
  statusSaved: 'Estado guardado',
  duplicate: {
    title: 'Documento ya registrado',
    message: '{{name}} ya tiene este número de documento.',
    open: 'Abrir ese cliente',
    saveAnyway: 'Guardar igualmente',
  },
  location: {
    setForCustomer: 'Ubicar al cliente',
    setForService: 'Ubicar la instalación',
    setFromDevice: 'Usar mi ubicación',
    coordinates: 'Coordenadas',
    coordinatesHint:
      'Pega un enlace de mapa o escribe como -23.55052, -46.63331',
    lowAccuracy:
      'La precisión es peor que {{limit}}. Sal al exterior e inténtalo de nuevo.',
    pinMoves: 'Esto mueve {{distance}} el punto guardado.',
    tryAgain: 'Reintentar',
    save: 'Guardar ubicación',
    replace: 'Reemplazar ubicación',
    saved: 'Ubicación guardada',
    deniedTitle: 'El acceso a la ubicación está desactivado',
    deniedOnPhone:
      'Lastspan necesita tu posición para esto. Permite el acceso a la ubicación en los ajustes.',
    deniedInBrowser:
      'Lastspan necesita tu posición para esto. Abre los ajustes del sitio junto a la barra de direcciones y permite la ubicación.',
    unavailableTitle: 'No se encontró la posición',
    unavailable:
      'Comprueba que la ubicación esté activada y sal al exterior si puedes.',
    cannotRoute: 'No se pudo abrir una aplicación de mapas',
  },
  writes: {
    createCustomer: 'Nuevo cliente',
    updateCustomer: 'Datos del cliente',
  },
  fields: {
    customers: {
      name: 'Nombre',
      document: 'Documento',
      phone: 'Teléfono',
      email: 'Correo',
      address: 'Dirección',
      lat: 'Latitud',
      lng: 'Longitud',
      status: 'Estado',
    },
  },
  values: {
    customers: {
      status: {
        active: 'Activo',
        suspended: 'Suspendido',
        cancelled: 'Cancelado',
      },
    },
  },
};
