import type {feasibility as english} from '../en/feasibility';

export const feasibility: typeof english = {
  title: 'Viabilidade',
  request: 'Pedido de viabilidade',
  newRequest: 'Novo pedido',
  editRequest: 'Editar pedido',
  empty: 'Nenhum pedido aqui',
  cancel: 'Cancelar pedido',
  form: {
    contact: 'Contato',
    position: 'Posição',
    useDevice: 'Usar minha localização',
    pickOnMap: 'Escolher no mapa',
    survey: 'Vistoria',
  },
  boxes: {
    title: 'Caixas mais próximas',
    empty: 'O mapa ainda não tem caixas.',
    distance: 'A {{distance}}',
    freePorts: '{{free}} de {{total}} livres',
    full: 'Lotada',
    asOf: 'Distâncias em linha reta. Portas conforme a última sincronização, {{time}}.',
  },
  conversion: {
    convert: 'Converter',
    title: 'Converter em cliente',
    explanation:
      'Isto cria o cliente, um serviço pendente e um chamado de instalação.',
    customer: 'Cliente e serviço',
    installation: 'Instalação',
    converted: 'Convertido',
    openCustomer: 'Abrir cliente',
    openTicket: 'Abrir chamado de instalação',
  },
  problems: {
    not_convertible: 'Só um pedido viável pode ser convertido',
    already_converted: 'Este pedido já foi convertido',
    invalid_coordinates:
      'Informe uma latitude e uma longitude, como -23.55052, -46.63331',
    coordinates_out_of_range:
      'A latitude vem primeiro e vai até 90; a longitude vai até 180',
    link_without_coordinates:
      'Este link não contém coordenadas. Abra-o e copie-as do mapa.',
  },
  writes: {
    createFeasibility: 'Novo pedido de viabilidade',
    updateFeasibility: 'Dados do pedido',
    assignFeasibility: 'Atribuição do pedido',
    changeFeasibilityState: 'Situação do pedido',
    convertFeasibility: 'Conversão em cliente',
  },
  fields: {
    feasibilities: {
      name: 'Nome',
      phone: 'Telefone',
      address: 'Endereço',
      lat: 'Latitude',
      lng: 'Longitude',
      state: 'Situação',
      assigneeId: 'Técnico',
      customerId: 'Cliente',
    },
  },
  values: {
    feasibilities: {
      state: {
        open: 'Aberto',
        in_progress: 'Em andamento',
        feasible: 'Viável',
        not_feasible: 'Inviável',
        cancelled: 'Cancelado',
      },
    },
  },
};
