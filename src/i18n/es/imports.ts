import type {imports as english} from '../en/imports';

export const imports: typeof english = {
  chooseFile: 'Elegir archivo',
  chooseAnotherFile: 'Elegir otro archivo',
  pickFailed: 'No se pudo abrir el archivo. Elígelo de nuevo.',
  fileTooLarge:
    'El archivo supera los {{megabytes}} MB, comprimido o sin comprimir. Divídelo en archivos más pequeños.',
  nothingImported: 'No se importó nada.',
  resultUnknown:
    'El servidor no respondió: se importó todo o no se importó nada. Revisa de nuevo para saberlo.',
  checkAgain: 'Revisar de nuevo',
  preview: 'Vista previa',
  previewHint: 'No se guarda nada hasta que pulses Importar.',
  noChanges: 'Este archivo no tiene nada nuevo que importar.',
  complete: 'Importación completada',
  recordCounts: 'Nuevos: {{created}} · Actualizados: {{updated}}',
  refusedHint_one:
    'Hay {{count}} registro rechazado. Corrige el archivo y elígelo de nuevo, o importa sin él.',
  refusedHint_other:
    'Hay {{count}} registros rechazados. Corrige el archivo y elígelo de nuevo, o importa sin ellos.',
  leftOut_one:
    'Se omitió {{count}} registro rechazado. Corrígelo e importa el archivo de nuevo.',
  leftOut_other:
    'Se omitieron {{count}} registros rechazados. Corrígelos e importa el archivo de nuevo.',
  start: 'Importar',
  skipTitle_one: '¿Omitir {{count}} registro rechazado?',
  skipTitle_other: '¿Omitir {{count}} registros rechazados?',
  skipMessage:
    'Todo lo demás se importa ahora. Puedes importar el archivo corregido más tarde: nada se añade dos veces.',
  skipConfirm: 'Importar el resto',
  skip: 'No importar',
  unnamed: 'Sin nombre',
  changedFields: 'Cambia: {{fields}}',
  showMore: 'Mostrar más',
  listTruncated: 'Solo se muestran los primeros {{listed}}.',
  phases: {
    uploading: 'Enviando el archivo…',
    reading: 'Leyendo el archivo…',
    checking: 'Revisando los datos…',
    saving: 'Guardando…',
  },
  groups: {
    refused: 'Rechazados',
    warnings: 'Por revisar',
    created: 'Nuevos',
    updated: 'Actualizados',
    skipped: 'Omitidos',
    unchanged: 'Sin cambios',
  },
  customers: {
    title: 'Importar clientes',
    formats: 'Desde Excel o CSV',
    prompt: 'Tu hoja de clientes',
    limits: 'Hasta {{megabytes}} MB y {{rows}} filas',
    introduction:
      'Usa el archivo tal como está, con una fila por cliente o servicio. Solo el nombre es obligatorio. Verás qué cambia antes de guardar nada.',
    tip: 'Si el archivo indica cajas u OLT, importa primero la red y añade las OLT.',
    customers: 'Clientes',
    services: 'Servicios',
    rows: 'Filas',
    rowNumber: 'Fila {{row}}',
    columns: 'Columnas',
    columnsHint: 'Revisa qué contiene cada columna del archivo.',
    columnNumber: 'Columna {{number}}',
    sheet: 'Hoja',
    sheetHint: '1 de {{total}} hojas. Importa cada una por separado.',
    hasHeader: 'El archivo tiene títulos de columna',
    openResult: 'Ver clientes',
    unusedColumns: 'Columnas que no se importan: {{names}}',
    unusedSheets: 'Hojas que no se importan: {{names}}',
  },
  network: {
    title: 'Importar la red',
    formats: 'Desde KML o KMZ',
    prompt: 'Tu proyecto de Google Earth',
    limits: 'Hasta {{megabytes}} MB y {{rows}} lugares',
    introduction:
      'Los puntos de cada carpeta pasan a ser postes, cajas o marcadores. Los cables y las áreas se omiten. Verás qué cambia antes de guardar nada.',
    tip: 'En Google Earth, haz clic derecho en la carpeta del proyecto y elige «Guardar lugar como».',
    kinds: {
      pole: 'Postes',
      cto: 'Cajas',
      marker: 'Marcadores',
    },
    rows: 'Lugares',
    rowNumber: 'N.º {{row}}',
    folders: 'Carpetas',
    foldersHint: 'Revisa qué son los puntos de cada carpeta.',
    noFolder: 'Fuera de las carpetas',
    byName: 'Según el nombre de cada punto',
    pointCount_one: '{{count}} punto',
    pointCount_other: '{{count}} puntos',
    defaultPorts: 'Puertos por caja',
    defaultPortsHint: 'Para cajas nuevas que no lo indican',
    openResult: 'Ver mapa',
  },
  export: {
    title: 'Exportar',
    subtitle: 'Archivos CSV para hojas de cálculo',
    customers: {
      title: 'Clientes',
      description:
        'Todos los clientes, con una fila por servicio. Puedes editar el archivo e importarlo de nuevo.',
      action: 'Exportar clientes',
    },
    invoices: {
      title: 'Facturas',
      description:
        'Todas las facturas, con cliente, importe, vencimiento y pago.',
      action: 'Exportar facturas',
    },
    privacy:
      'Estos archivos contienen datos personales: compártelos con cuidado. Nunca incluyen contraseñas PPPoE.',
    shareFailed: 'No se pudo compartir el archivo. Inténtalo de nuevo.',
  },
  columns: {
    name: 'Nombre',
    lastName: 'Apellidos',
    document: 'Documento',
    phone: 'Teléfono',
    secondPhone: 'Segundo teléfono',
    email: 'Correo',
    address: 'Dirección',
    houseNumber: 'Número',
    addressDetail: 'Piso o puerta',
    district: 'Barrio',
    city: 'Ciudad',
    region: 'Provincia o región',
    postalCode: 'Código postal',
    lat: 'Latitud',
    lng: 'Longitud',
    coordinates: 'Coordenadas',
    status: 'Estado',
    plan: 'Plan',
    serviceStatus: 'Estado del servicio',
    pppoeUser: 'Usuario PPPoE',
    pppoePass: 'Contraseña PPPoE',
    serviceLat: 'Latitud del servicio',
    serviceLng: 'Longitud del servicio',
    onuSerial: 'Serie de la ONU',
    olt: 'OLT',
    box: 'Caja',
    port: 'Puerto',
    vlan: 'VLAN',
    customerId: 'ID de cliente de Lastspan',
    serviceId: 'ID de servicio de Lastspan',
    kind: 'Tipo',
    note: 'Nota',
    ports: 'Puertos',
  },
  problems: {
    not_a_spreadsheet:
      'No es una hoja de cálculo, o está dañada o tiene contraseña. Guárdala como XLSX o CSV.',
    not_a_map_file:
      'No es un archivo KML o KMZ, o está dañado. Guárdalo de nuevo desde Google Earth.',
    unclosed_quote:
      'Unas comillas de la fila {{row}} no se cierran. Quítalas o ciérralas.',
    no_rows: 'El archivo no tiene filas ni lugares que importar.',
    too_many_rows:
      'El archivo tiene más de {{max}} filas o lugares. Divídelo en archivos más pequeños.',
    too_many_columns:
      'El archivo tiene más de {{max}} columnas. Elimina las que no necesites.',
    not_in_file: '«{{name}}» no está en el archivo. Elige el archivo de nuevo.',
    name_column_missing: 'Elige la columna que contiene el nombre del cliente.',
    rows_refused:
      'Los datos cambiaron tras la vista previa y ahora hay registros rechazados.',
    extra_cells:
      'La fila tiene más celdas que títulos de columna. Busca una coma o un punto y coma de más.',
    cell_error:
      'La celda tiene una fórmula sin resultado válido. Escribe el valor.',
    number_rounded:
      'La hoja de cálculo redondeó este número. Da formato de texto a la columna y escríbelo de nuevo.',
    unknown_status: 'Usa activo, suspendido, cancelado o pendiente.',
    ambiguous_customer:
      'Coinciden varios clientes. Añade un documento, teléfono o usuario PPPoE que los distinga.',
    different_customer: 'La fila {{row}} lo asigna a {{customerName}}.',
    service_repeated: 'La fila {{row}} tiene el mismo servicio con otro valor.',
    pppoe_user_taken: '{{customerName}} ya tiene este usuario PPPoE.',
    unknown_box:
      'No está en el mapa. Importa primero la red, o marca las columnas de caja y puerto como «No importar».',
    ambiguous_box:
      'Varias cajas tienen este nombre. Cámbialo en el mapa o añade las coordenadas del cliente.',
    too_many_related:
      'Más de {{max}} filas tienen este valor. Revisa que la columna elegida sea la correcta.',
    details_differ:
      'No se usa. El cliente conserva el valor de la fila {{row}}.',
    row_repeated: 'Repite el número {{row}}.',
    not_a_data_row: 'Un total, un pie de página o títulos repetidos.',
    not_a_point: 'Una línea, un área u otra forma que no es un punto.',
    folder_skipped: 'Su carpeta no se importa.',
    point_exists: '«{{label}}» ya está en esta posición.',
    point_removed: 'Ya se quitó del mapa.',
  },
  writes: {
    importCustomers: 'Importación de clientes',
    importMap: 'Importación de la red',
  },
};
