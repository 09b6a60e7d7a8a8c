import type {admin as english} from '../en/admin';

export const admin: typeof english = {
  title: 'Administración',
  hub: {
    company: 'Empresa',
    team: 'Equipo',
    equipment: 'Inventario y red',
    data: 'Importar y exportar',
  },
  routes: {
    CompanyProfile: {
      label: 'Perfil de la empresa',
      description: 'Nombre, logotipo, moneda y zona horaria',
    },
    ContractText: {
      label: 'Texto del contrato',
      description: 'Las condiciones que firman los clientes',
    },
    Operators: {
      label: 'Operadores',
      description: 'Quién puede entrar y en qué dispositivos',
    },
    PermissionGroups: {
      label: 'Grupos de permisos',
      description: 'Qué puede ver y hacer cada rol',
    },
    StockGroups: {
      label: 'Grupos de inventario y productos',
      description: 'Almacenes, vehículos y lo que contienen',
    },
    Olts: {
      label: 'OLT',
      description: 'Conexiones y perfiles de aprovisionamiento',
    },
    ImportCustomers: {
      label: 'Importar clientes',
      description: 'Desde un archivo CSV o Excel',
    },
    ImportNetwork: {
      label: 'Importar la red',
      description: 'Desde Google Earth, en KML o KMZ',
    },
    Export: {
      label: 'Exportar',
      description: 'Clientes y facturas en CSV',
    },
  },
  company: {
    identity: 'Nombre y dirección',
    region: 'Región',
    billing: 'Facturación',
    currencyHint: 'Queda fija al crear la primera factura.',
    currencyLocked: 'Es fija, porque ya hay facturas que la usan.',
    timeZoneHint: 'Decide cuándo empieza el día y cuándo vence una factura.',
    languageHint:
      'Para los PDF y los correos. Cada operador elige el idioma de la app.',
    paymentHint: 'Se imprimen en las facturas sin pagar.',
    contractHint:
      'Los contratos ya firmados conservan el texto que vio el cliente.',
    contractNotice:
      'El nombre, la dirección y el plan del cliente se añaden solos a cada contrato.',
  },
  logo: {
    title: 'Logotipo',
    hint: 'Un PNG o JPEG de hasta 1 MB, para facturas e informes de visita. Se guarda al instante.',
    choose: 'Elegir logotipo',
    saved: 'Logotipo guardado',
    removeTitle: '¿Quitar el logotipo?',
    removeMessage: 'Los documentos mostrarán solo el nombre de la empresa.',
  },
  operators: {
    add: 'Añadir operador',
    edit: 'Editar operador',
    operator: 'Operador',
    search: 'Nombre, correo o grupo',
    noMatches: 'Ningún operador coincide',
    count_one: '{{count}} operador activo',
    count_other: '{{count}} operadores activos',
    active: 'Activo',
    inactive: 'Desactivado',
    person: 'Persona',
    access: 'Acceso',
    emailHint: 'Sus códigos de acceso llegan a esta dirección.',
    newStockGroup: 'Uno nuevo a su nombre',
    added: '{{name}} ya puede entrar',
    reactivate: 'Reactivar',
    activity: 'Cambios de este operador',
    ownAccessTitle: '¿Renunciar a tu acceso de administración?',
    ownAccessMessage: 'Solo otro administrador podrá devolvértelo.',
  },
  handover: {
    title: 'Desactivar operador',
    deactivate: 'Desactivar',
    warning:
      'La sesión de {{name}} se cierra al instante en todos sus dispositivos. El trabajo sin sincronizar no llegará. Su historial se conserva.',
    holdings: 'Trabajo e inventario',
    tickets: 'Tickets sin terminar',
    feasibilities: 'Solicitudes sin terminar',
    products: 'Productos a traspasar',
    section: 'Traspaso',
    successor: 'Los tickets y las solicitudes pasan a',
    noSuccessors: 'Ningún otro operador puede tomar este trabajo',
    stockDestination: 'El inventario pasa a',
    keepStock: 'Dejarlo donde está',
    done: 'Se desactivó a {{name}}',
  },
  devices: {
    title: 'Dispositivos con sesión',
    none: 'Sin sesión en ningún dispositivo',
    unnamed: 'Dispositivo sin nombre',
    current: 'Este dispositivo',
    signedIn: 'Sesión iniciada: {{time}}',
    revoke: 'Revocar',
    revokeNamed: 'Revocar {{name}}',
    revokeTitle: '¿Revocar {{name}}?',
    revokeMessage:
      'Su acceso termina ahora y borrará su copia de los registros cuando vuelva a conectarse. El operador puede volver a entrar con un código nuevo.',
    revoked: 'Dispositivo revocado',
  },
  groups: {
    add: 'Añadir grupo',
    permissionCount: '{{granted}} de {{total}} permisos',
    administrators: 'Administradores',
    hint: 'Al activar una acción también se activa el permiso para ver aquello sobre lo que actúa.',
    sections: {
      customers: 'Clientes y servicios',
      tickets: 'Tickets y solicitudes',
      invoices: 'Facturas',
      field: 'Inventario, rutas y mapa',
      management: 'Gestión',
    },
  },
  stock: {
    groups: 'Grupos de inventario',
    addGroup: 'Añadir grupo de inventario',
    rename: 'Renombrar',
    unassigned: 'Ningún operador lo usa',
    productCount_one: '{{count}} producto',
    productCount_other: '{{count}} productos',
    addProduct: 'Añadir producto',
    editProduct: 'Editar producto',
    emptyHint: 'Añade los equipos y materiales que tiene este grupo.',
    skuHint:
      'El mismo código en todos los grupos. No se puede cambiar después.',
    renameHint: 'El nombre cambia en todos los grupos.',
    serializedHint: 'Para ONU, routers y otras unidades con número de serie',
    opening: 'Inventario inicial',
  },
  audit: {
    title: 'Auditoría',
    description: 'Quién cambió qué y cuándo',
    offline:
      'El servidor guarda este registro. Se abrirá cuando vuelva la conexión.',
    refresh: 'Actualizar',
    chooseOperator: 'Filtrar por operador',
    everyone: 'Todos los operadores',
    filterLabel: 'Tipo de registro',
    filters: {
      customers: 'Clientes',
      services: 'Servicios',
      tickets: 'Tickets',
      invoices: 'Facturas',
      'stock-moves': 'Inventario',
      operators: 'Operadores',
    },
    system: 'Sistema',
    emptyTitle: 'No hay cambios registrados',
    emptyMessage: 'Los cambios aparecen aquí cuando llegan al servidor.',
    change: '{{label}}: de {{before}} a {{after}}',
    granted: 'Concedido',
    withdrawn: 'Retirado',
  },
  problems: {
    last_administrator:
      'La empresa necesita un administrador activo. Da antes acceso de administración a otro operador.',
    operator_email_taken:
      'Otro operador, activo o desactivado, tiene esta dirección',
    group_name_taken: 'Otro grupo tiene este nombre',
    successor_required: 'Elige quién se encarga de su trabajo',
    successor_not_eligible:
      'Este operador no puede tomar ese trabajo. Elige otro.',
    stock_destination_required: 'Elige adónde pasa su inventario',
    currency_in_use:
      'La moneda no puede cambiar, porque ya hay facturas que la usan',
    logo_too_large: 'Elige una imagen de hasta 1 MB y 16 megapíxeles',
  },
  writes: {
    sendDocument: 'Entrega de correo',
    createOwner: 'Alta de la empresa',
    updateCompany: 'Perfil de la empresa',
    setCompanyLogo: 'Logotipo nuevo',
    removeCompanyLogo: 'Logotipo quitado',
    createOperator: 'Operador nuevo',
    updateOperator: 'Datos del operador',
    deactivateOperator: 'Desactivación de operador',
    reactivateOperator: 'Reactivación de operador',
    revokeDevice: 'Dispositivo revocado',
    createPermissionGroup: 'Grupo de permisos nuevo',
    updatePermissionGroup: 'Edición de grupo de permisos',
  },
  fields: {
    company: {
      name: 'Nombre de la empresa',
      address: 'Dirección',
      currency: 'Moneda',
      timeZone: 'Zona horaria',
      language: 'Idioma de los documentos',
      numberLocale: 'Formato de números',
      paymentInstructions: 'Instrucciones de pago',
      contractText: 'Texto del contrato',
    },
    operators: {
      name: 'Nombre',
      email: 'Correo',
      groupId: 'Grupo de permisos',
      stockGroupId: 'Grupo de inventario',
      active: 'Activo',
    },
    'permission-groups': {
      name: 'Nombre',
      perms: 'Permisos',
    },
  },
  permissions: {
    customer: {
      view: 'Ver clientes, sus servicios y sus equipos',
      create: 'Añadir clientes y convertir solicitudes en clientes',
      edit: 'Editar los datos, el estado y la ubicación de un cliente',
    },
    service: {
      edit: 'Añadir y editar servicios',
      credentials: 'Ver y copiar contraseñas PPPoE',
    },
    ftth: {
      edit: 'Editar la caja, el puerto, la ONU y la VLAN de una línea',
      provision: 'Aprovisionar ONU en la OLT',
    },
    loan: {
      manage: 'Prestar, cambiar y recoger equipos',
    },
    invoice: {
      view: 'Ver facturas y saldos',
      create: 'Añadir facturas',
      edit: 'Editar facturas sin pagar',
      pay: 'Registrar pagos',
      send: 'Enviar facturas por correo a los clientes',
      reverse: 'Anular facturas y deshacer pagos',
    },
    ticket: {
      view: 'Ver tickets',
      create: 'Abrir tickets',
      state: 'Tomar, atender y finalizar tickets',
      assign: 'Asignar tickets y solicitudes a otros operadores',
    },
    feasibility: {
      view: 'Ver solicitudes de factibilidad',
      create: 'Abrir solicitudes de factibilidad',
      state: 'Tomar y resolver solicitudes de factibilidad',
    },
    stock: {
      view: 'Ver su propio grupo de inventario',
      move: 'Recibir, usar y traspasar su propio inventario',
    },
    route: {
      record: 'Grabar sus propias rutas',
      oversee: 'Ver las rutas de todos los operadores',
    },
    map: {
      view: 'Ver el mapa de la red y añadir marcadores',
      edit: 'Añadir y editar postes y cajas',
    },
    dashboard: {
      view: 'Ver los indicadores de Inicio',
    },
    audit: {
      view: 'Ver quién cambió qué y cuándo',
    },
    admin: {
      manage:
        'Administrar la empresa, los operadores, los permisos, todo el inventario, las OLT y las importaciones',
    },
  },
};
