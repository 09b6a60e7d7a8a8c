export const imports = {
  chooseFile: 'Choose file',
  chooseAnotherFile: 'Choose another file',
  pickFailed: 'The file could not be opened. Choose it again.',
  fileTooLarge:
    'The file is over {{megabytes}} MB, packed or unpacked. Split it into smaller files.',
  nothingImported: 'Nothing was imported.',
  resultUnknown:
    'The server did not answer, so either everything was imported or nothing was. Check again to see which.',
  checkAgain: 'Check again',
  preview: 'Preview',
  previewHint: 'Nothing is saved until you press Import.',
  noChanges: 'This file has nothing new to import.',
  complete: 'Import complete',
  recordCounts: '{{created}} new · {{updated}} updated',
  refusedHint_one:
    '{{count}} entry is refused. Correct the file and choose it again, or import without that entry.',
  refusedHint_other:
    '{{count}} entries are refused. Correct the file and choose it again, or import without them.',
  leftOut_one:
    '{{count}} refused entry was left out. Correct it and import the file again.',
  leftOut_other:
    '{{count}} refused entries were left out. Correct them and import the file again.',
  start: 'Import',
  skipTitle_one: 'Leave out {{count}} refused entry?',
  skipTitle_other: 'Leave out {{count}} refused entries?',
  skipMessage:
    'Everything else is imported now. You can import the corrected file later: nothing is added twice.',
  skipConfirm: 'Import the rest',
  skip: 'Do not import',
  unnamed: 'No name',
  changedFields: 'Changes: {{fields}}',
  showMore: 'Show more',
  listTruncated: 'Only the first {{listed}} are listed.',
  phases: {
    uploading: 'Sending the file…',
    reading: 'Reading the file…',
    checking: 'Checking the data…',
    saving: 'Saving…',
  },
  groups: {
    refused: 'Refused',
    warnings: 'To review',
    created: 'New',
    updated: 'Updated',
    skipped: 'Skipped',
    unchanged: 'Unchanged',
  },
  customers: {
    title: 'Import customers',
    formats: 'From Excel or CSV',
    prompt: 'Your customer spreadsheet',
    limits: 'Up to {{megabytes}} MB and {{rows}} rows',
    introduction:
      'Use the file as it is, with one row per customer or service. Only the name is required. You see what will change before anything is saved.',
    tip: 'If the file names splitter boxes or OLTs, import the network and add the OLTs first.',
    customers: 'Customers',
    services: 'Services',
    rows: 'Rows',
    rowNumber: 'Row {{row}}',
    columns: 'Columns',
    columnsHint: 'Check what each column of your file holds.',
    columnNumber: 'Column {{number}}',
    sheet: 'Sheet',
    sheetHint: '1 of {{total}} sheets. Import each one separately.',
    hasHeader: 'The file has column titles',
    openResult: 'View customers',
    unusedColumns: 'Columns that are not imported: {{names}}',
    unusedSheets: 'Sheets that are not imported: {{names}}',
  },
  network: {
    title: 'Import the network',
    formats: 'From KML or KMZ',
    prompt: 'Your Google Earth project',
    limits: 'Up to {{megabytes}} MB and {{rows}} places',
    introduction:
      'The points in each folder become poles, splitter boxes or markers. Cables and areas are skipped. You see what will change before anything is saved.',
    tip: 'In Google Earth, right-click the project folder and choose “Save Place As”.',
    kinds: {
      pole: 'Poles',
      cto: 'Splitter boxes',
      marker: 'Markers',
    },
    rows: 'Places',
    rowNumber: 'No. {{row}}',
    folders: 'Folders',
    foldersHint: 'Check what the points in each folder are.',
    noFolder: 'Outside any folder',
    byName: 'By each point’s name',
    pointCount_one: '{{count}} point',
    pointCount_other: '{{count}} points',
    defaultPorts: 'Ports per box',
    defaultPortsHint: 'For new boxes that state no number',
    openResult: 'View map',
  },
  export: {
    title: 'Export',
    subtitle: 'CSV files for any spreadsheet',
    customers: {
      title: 'Customers',
      description:
        'Every customer, with one row per service. You can edit the file and import it again.',
      action: 'Export customers',
    },
    invoices: {
      title: 'Invoices',
      description:
        'Every invoice, with its customer, amount, due date and payment.',
      action: 'Export invoices',
    },
    privacy:
      'These files hold personal data, so share them with care. PPPoE passwords are never included.',
    shareFailed: 'The file could not be shared. Try again.',
  },
  columns: {
    name: 'Name',
    lastName: 'Last name',
    document: 'Document number',
    phone: 'Phone',
    secondPhone: 'Second phone',
    email: 'E-mail',
    address: 'Address',
    houseNumber: 'House number',
    addressDetail: 'Flat or unit',
    district: 'District',
    city: 'City',
    region: 'State or province',
    postalCode: 'Postal code',
    lat: 'Latitude',
    lng: 'Longitude',
    coordinates: 'Coordinates',
    status: 'Status',
    plan: 'Plan',
    serviceStatus: 'Service status',
    pppoeUser: 'PPPoE user',
    pppoePass: 'PPPoE password',
    serviceLat: 'Service latitude',
    serviceLng: 'Service longitude',
    onuSerial: 'ONU serial',
    olt: 'OLT',
    box: 'Splitter box',
    port: 'Port',
    vlan: 'VLAN',
    customerId: 'Lastspan customer ID',
    serviceId: 'Lastspan service ID',
    kind: 'Type',
    note: 'Note',
    ports: 'Ports',
  },
  problems: {
    not_a_spreadsheet:
      'This is not a spreadsheet, or it is damaged or has a password. Save it as XLSX or CSV.',
    not_a_map_file:
      'This is not a KML or KMZ file, or it is damaged. Save it again from Google Earth.',
    unclosed_quote:
      'A quotation mark in row {{row}} is never closed. Remove or close it.',
    no_rows: 'The file has no rows or places to import.',
    too_many_rows:
      'The file has more than {{max}} rows or places. Split it into smaller files.',
    too_many_columns:
      'The file has more than {{max}} columns. Delete those you do not need.',
    not_in_file: '“{{name}}” is not in the file. Choose the file again.',
    name_column_missing: 'Choose the column that holds the customer’s name.',
    rows_refused:
      'The data changed after the preview, and some entries are now refused.',
    extra_cells:
      'The row has more cells than there are column titles. Look for a stray comma or semicolon.',
    cell_error:
      'The cell holds a formula with no valid result. Type the value itself.',
    number_rounded:
      'The spreadsheet rounded this number. Format the column as text and type it again.',
    unknown_status: 'Use active, suspended, cancelled or pending.',
    ambiguous_customer:
      'Several customers match. Add a document number, phone or PPPoE user that tells them apart.',
    different_customer: 'Row {{row}} gives this to {{customerName}}.',
    service_repeated:
      'Row {{row}} has the same service with a different value.',
    pppoe_user_taken: '{{customerName}} already has this PPPoE user.',
    unknown_box:
      'Not on the map. Import the network first, or set the box and port columns to “Do not import”.',
    ambiguous_box:
      'Several boxes have this name. Rename them on the map, or add the customer’s coordinates.',
    too_many_related:
      'More than {{max}} rows have this value. Check that the right column is chosen.',
    details_differ: 'Not used. The customer keeps the value in row {{row}}.',
    row_repeated: 'Repeats number {{row}}.',
    not_a_data_row: 'A total, a footer or repeated column titles.',
    not_a_point: 'A line, an area or another shape that is not one point.',
    folder_skipped: 'Its folder is not imported.',
    point_exists: '“{{label}}” is already at this position.',
    point_removed: 'It was removed from the map earlier.',
  },
  writes: {
    importCustomers: 'Customer import',
    importMap: 'Network import',
  },
};
