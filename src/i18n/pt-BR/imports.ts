import type {imports as english} from '../en/imports';

export const imports: typeof english = {
  chooseFile: 'Escolher arquivo',
  chooseAnotherFile: 'Escolher outro arquivo',
  pickFailed: 'Não foi possível abrir o arquivo. Escolha-o de novo.',
  fileTooLarge:
    'O arquivo passa de {{megabytes}} MB, compactado ou não. Divida-o em arquivos menores.',
  nothingImported: 'Nada foi importado.',
  resultUnknown:
    'O servidor não respondeu: ou tudo foi importado, ou nada. Confira de novo para saber.',
  checkAgain: 'Conferir de novo',
  preview: 'Prévia',
  previewHint: 'Nada é salvo até você tocar em Importar.',
  noChanges: 'Este arquivo não tem nada novo para importar.',
  complete: 'Importação concluída',
  recordCounts: 'Novos: {{created}} · Atualizados: {{updated}}',
  refusedHint_one:
    'Há {{count}} registro recusado. Corrija o arquivo e escolha-o de novo, ou importe sem ele.',
  refusedHint_other:
    'Há {{count}} registros recusados. Corrija o arquivo e escolha-o de novo, ou importe sem eles.',
  leftOut_one:
    '{{count}} registro recusado ficou de fora. Corrija-o e importe o arquivo de novo.',
  leftOut_other:
    '{{count}} registros recusados ficaram de fora. Corrija-os e importe o arquivo de novo.',
  start: 'Importar',
  skipTitle_one: 'Deixar de fora {{count}} registro recusado?',
  skipTitle_other: 'Deixar de fora {{count}} registros recusados?',
  skipMessage:
    'Todo o resto é importado agora. Você pode importar o arquivo corrigido depois: nada é adicionado duas vezes.',
  skipConfirm: 'Importar o resto',
  skip: 'Não importar',
  unnamed: 'Sem nome',
  changedFields: 'Altera: {{fields}}',
  showMore: 'Mostrar mais',
  listTruncated: 'Só os primeiros {{listed}} são listados.',
  phases: {
    uploading: 'Enviando o arquivo…',
    reading: 'Lendo o arquivo…',
    checking: 'Conferindo os dados…',
    saving: 'Salvando…',
  },
  groups: {
    refused: 'Recusados',
    warnings: 'A revisar',
    created: 'Novos',
    updated: 'Atualizados',
    skipped: 'Ignorados',
    unchanged: 'Sem alteração',
  },
  customers: {
    title: 'Importar clientes',
    formats: 'De Excel ou CSV',
    prompt: 'Sua planilha de clientes',
    limits: 'Até {{megabytes}} MB e {{rows}} linhas',
    introduction:
      'Use o arquivo como está, com uma linha por cliente ou serviço. Só o nome é obrigatório. Você vê o que muda antes de salvar.',
    tip: 'Se o arquivo cita caixas ou OLTs, importe a rede e cadastre as OLTs primeiro.',
    customers: 'Clientes',
    services: 'Serviços',
    rows: 'Linhas',
    rowNumber: 'Linha {{row}}',
    columns: 'Colunas',
    columnsHint: 'Confira o que cada coluna do arquivo contém.',
    columnNumber: 'Coluna {{number}}',
    sheet: 'Aba',
    sheetHint: '1 de {{total}} abas. Importe cada uma separadamente.',
    hasHeader: 'O arquivo tem títulos de coluna',
    openResult: 'Ver clientes',
    unusedColumns: 'Colunas que não são importadas: {{names}}',
    unusedSheets: 'Abas que não são importadas: {{names}}',
  },
  network: {
    title: 'Importar a rede',
    formats: 'De KML ou KMZ',
    prompt: 'Seu projeto do Google Earth',
    limits: 'Até {{megabytes}} MB e {{rows}} lugares',
    introduction:
      'Os pontos de cada pasta viram postes, caixas ou marcadores. Cabos e áreas são ignorados. Você vê o que muda antes de salvar.',
    tip: 'No Google Earth, clique com o botão direito na pasta do projeto e escolha “Salvar lugar como”.',
    kinds: {
      pole: 'Postes',
      cto: 'Caixas',
      marker: 'Marcadores',
    },
    rows: 'Lugares',
    rowNumber: 'Nº {{row}}',
    folders: 'Pastas',
    foldersHint: 'Confira o que são os pontos de cada pasta.',
    noFolder: 'Fora das pastas',
    byName: 'Pelo nome de cada ponto',
    pointCount_one: '{{count}} ponto',
    pointCount_other: '{{count}} pontos',
    defaultPorts: 'Portas por caixa',
    defaultPortsHint: 'Para caixas novas que não informam',
    openResult: 'Ver mapa',
  },
  export: {
    title: 'Exportar',
    subtitle: 'Arquivos CSV para planilhas',
    customers: {
      title: 'Clientes',
      description:
        'Todos os clientes, com uma linha por serviço. Você pode editar o arquivo e importá-lo de novo.',
      action: 'Exportar clientes',
    },
    invoices: {
      title: 'Faturas',
      description:
        'Todas as faturas, com cliente, valor, vencimento e pagamento.',
      action: 'Exportar faturas',
    },
    privacy:
      'Estes arquivos contêm dados pessoais: compartilhe com cuidado. Senhas PPPoE nunca são incluídas.',
    shareFailed: 'Não foi possível compartilhar o arquivo. Tente de novo.',
  },
  columns: {
    name: 'Nome',
    lastName: 'Sobrenome',
    document: 'Documento',
    phone: 'Telefone',
    secondPhone: 'Segundo telefone',
    email: 'E-mail',
    address: 'Endereço',
    houseNumber: 'Número',
    addressDetail: 'Complemento',
    district: 'Bairro',
    city: 'Cidade',
    region: 'Estado (UF)',
    postalCode: 'CEP',
    lat: 'Latitude',
    lng: 'Longitude',
    coordinates: 'Coordenadas',
    status: 'Situação',
    plan: 'Plano',
    serviceStatus: 'Situação do serviço',
    pppoeUser: 'Usuário PPPoE',
    pppoePass: 'Senha PPPoE',
    serviceLat: 'Latitude do serviço',
    serviceLng: 'Longitude do serviço',
    onuSerial: 'Serial da ONU',
    olt: 'OLT',
    box: 'Caixa',
    port: 'Porta',
    vlan: 'VLAN',
    customerId: 'ID de cliente do Lastspan',
    serviceId: 'ID de serviço do Lastspan',
    kind: 'Tipo',
    note: 'Nota',
    ports: 'Portas',
  },
  problems: {
    not_a_spreadsheet:
      'Não é uma planilha, ou ela está danificada ou tem senha. Salve-a como XLSX ou CSV.',
    not_a_map_file:
      'Não é um arquivo KML ou KMZ, ou está danificado. Salve-o de novo no Google Earth.',
    unclosed_quote:
      'Há aspas sem fechar na linha {{row}}. Remova-as ou feche-as.',
    no_rows: 'O arquivo não tem linhas nem lugares para importar.',
    too_many_rows:
      'O arquivo tem mais de {{max}} linhas ou lugares. Divida-o em arquivos menores.',
    too_many_columns:
      'O arquivo tem mais de {{max}} colunas. Exclua as desnecessárias.',
    not_in_file: '“{{name}}” não está no arquivo. Escolha o arquivo de novo.',
    name_column_missing: 'Escolha a coluna que contém o nome do cliente.',
    rows_refused:
      'Os dados mudaram depois da prévia e agora há registros recusados.',
    extra_cells:
      'A linha tem mais células que títulos de coluna. Procure uma vírgula ou um ponto e vírgula a mais.',
    cell_error:
      'A célula tem uma fórmula sem resultado válido. Digite o valor.',
    number_rounded:
      'A planilha arredondou este número. Formate a coluna como texto e digite-o de novo.',
    unknown_status: 'Use ativo, suspenso, cancelado ou pendente.',
    ambiguous_customer:
      'Vários clientes correspondem. Inclua um documento, telefone ou usuário PPPoE que os diferencie.',
    different_customer: 'A linha {{row}} o atribui a {{customerName}}.',
    service_repeated: 'A linha {{row}} tem o mesmo serviço com outro valor.',
    pppoe_user_taken: '{{customerName}} já tem este usuário PPPoE.',
    unknown_box:
      'Não está no mapa. Importe a rede primeiro, ou marque as colunas de caixa e porta como “Não importar”.',
    ambiguous_box:
      'Várias caixas têm este nome. Renomeie-as no mapa ou inclua as coordenadas do cliente.',
    too_many_related:
      'Mais de {{max}} linhas têm este valor. Confira se a coluna escolhida é a certa.',
    details_differ: 'Não é usado. O cliente fica com o valor da linha {{row}}.',
    row_repeated: 'Repete o número {{row}}.',
    not_a_data_row: 'Um total, um rodapé ou títulos repetidos.',
    not_a_point: 'Uma linha, uma área ou outra forma que não é um ponto.',
    folder_skipped: 'Sua pasta não é importada.',
    point_exists: '“{{label}}” já está nesta posição.',
    point_removed: 'Já foi removido do mapa.',
  },
  writes: {
    importCustomers: 'Importação de clientes',
    importMap: 'Importação da rede',
  },
};
