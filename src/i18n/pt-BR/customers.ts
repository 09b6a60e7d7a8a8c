import type {customers as english} from '../en/customers';

export const customers: typeof english = {
  title: 'Clientes',
  countOnDevice: '{{total}} neste dispositivo',
  searchPlaceholder: 'Nome, documento ou telefone',
  noMatches: 'Nenhum cliente encontrado',
  noMatchesHint:
    'Tente outra situação ou busque por endereço, usuário PPPoE ou serial da ONU.',
  noCustomersHint:
    'Os clientes aparecem aqui depois de cadastrados ou importados.',
  customer: 'Cliente',
  newCustomer: 'Novo cliente',
  editCustomer: 'Editar cliente',
  contactDetails: 'Dados de contato',
  addressSection: 'Endereço e localização',
  call: 'Ligar',
  routeToAddress: 'Rota até o endereço',
  cannotCall: 'Este dispositivo não consegue ligar para esse número',
  statusSaved: 'Situação salva',
  duplicate: {
    title: 'Documento já cadastrado',
    message: '{{name}} já tem este número de documento.',
    open: 'Abrir esse cliente',
    saveAnyway: 'Salvar mesmo assim',
  },
  location: {
    setForCustomer: 'Marcar local do cliente',
    setForService: 'Marcar local da instalação',
    setFromDevice: 'Usar minha localização',
    coordinates: 'Coordenadas',
    coordinatesHint: 'Cole um link de mapa ou digite como -23.55052, -46.63331',
    lowAccuracy:
      'A precisão está pior que {{limit}}. Vá para um local aberto e tente de novo.',
    pinMoves: 'Isto move o ponto salvo em {{distance}}.',
    tryAgain: 'Tentar de novo',
    save: 'Salvar localização',
    replace: 'Substituir localização',
    saved: 'Localização salva',
    deniedTitle: 'O acesso à localização está desativado',
    deniedOnPhone:
      'O Lastspan precisa da sua posição para isto. Permita o acesso à localização nas configurações.',
    deniedInBrowser:
      'O Lastspan precisa da sua posição para isto. Abra as configurações do site ao lado da barra de endereço e permita a localização.',
    unavailableTitle: 'Posição não encontrada',
    unavailable:
      'Verifique se a localização está ativada e, se puder, vá para um local aberto.',
    cannotRoute: 'Não foi possível abrir um aplicativo de mapas',
  },
  writes: {
    createCustomer: 'Novo cliente',
    updateCustomer: 'Dados do cliente',
  },
  fields: {
    customers: {
      name: 'Nome',
      document: 'Documento',
      phone: 'Telefone',
      email: 'E-mail',
      address: 'Endereço',
      lat: 'Latitude',
      lng: 'Longitude',
      status: 'Situação',
    },
  },
  values: {
    customers: {
      status: {
        active: 'Ativo',
        suspended: 'Suspenso',
        cancelled: 'Cancelado',
      },
    },
  },
};
