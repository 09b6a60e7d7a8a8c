import type {map as english} from '../en/map';

export const map: typeof english = {
  title: 'Mapa',
  inView: '{{counts}} aqui',
  nothingInView: 'Nada à vista',
  showList: 'Ver lista',
  showMap: 'Ver mapa',
  showNetwork: 'Ver toda a rede',
  zoomIn: 'Aproximar',
  zoomOut: 'Afastar',
  myLocation: 'Ir para minha localização',
  yourPosition: 'Sua posição',
  cluster: '{{count}} itens. Aproxime para vê-los.',
  distance: 'A {{distance}}',
  search: 'Buscar por nome',
  sortByDistance: 'Ordenar por proximidade',
  addMarker: 'Adicionar marcador',
  addFeature: 'Adicionar ao mapa',
  offline: 'O mapa precisa de conexão. Esta lista funciona sem ela.',
  unreachable: 'Não foi possível carregar o mapa. Verifique sua conexão.',
  notConfigured:
    'O mapa não está configurado. Peça ao administrador para adicionar uma chave do Google Maps.',
  counts: {
    cto_one: '{{total}} caixa',
    cto_other: '{{total}} caixas',
    pole_one: '{{total}} poste',
    pole_other: '{{total}} postes',
    marker_one: '{{total}} marcador',
    marker_other: '{{total}} marcadores',
  },
  filters: {
    all: 'Tudo',
    cto: 'Caixas',
    pole: 'Postes',
    marker: 'Marcadores',
  },
  empty: {
    title: 'O mapa está vazio',
    message:
      'Adicione o primeiro item ou peça a um administrador para importar a rede.',
  },
  noMatches: {
    title: 'Nenhum resultado',
    message: 'Tente outro nome ou filtro.',
  },
  editTitles: {
    cto: 'Editar caixa',
    pole: 'Editar poste',
    marker: 'Editar marcador',
  },
  actions: {
    route: 'Rota',
    move: 'Mover',
    moved: 'Posição salva',
    removeTitle: 'Remover {{label}}?',
    removeMessage: 'O item sairá do mapa para todos.',
    removed: 'Removido do mapa',
  },
  ports: {
    port: 'Porta {{port}}',
    usedPort: 'Porta {{port}} · Ocupada',
    free: 'Livre',
    freeCount_one: '{{count}} livre',
    freeCount_other: '{{count}} livres',
    full: 'Lotada',
    loading: 'Carregando portas…',
    lastKnown: 'Última ocupação conhecida, sincronizada: {{time}}.',
    unknown: 'As portas aparecem quando o servidor responder.',
  },
  picker: {
    title: 'Escolha uma posição',
    hint: 'Arraste ou toque no mapa para posicionar o pino.',
    confirm: 'Usar posição',
  },
  problems: {
    box_field_only: 'Só uma caixa tem portas ou OLT',
    ports_below_used: 'A porta {{port}} está ocupada. Mova esse serviço antes.',
    box_in_use: 'Esta caixa ainda tem serviços. Mova-os antes.',
    feature_removed: 'Este item foi removido do mapa',
  },
  writes: {
    createMapFeature: 'Adicionado ao mapa',
    updateMapFeature: 'Alteração no mapa',
    removeMapFeature: 'Removido do mapa',
  },
  fields: {
    'map-features': {
      kind: 'Tipo',
      label: 'Nome',
      note: 'Nota',
      lat: 'Latitude',
      lng: 'Longitude',
      ports: 'Número de portas',
      oltId: 'OLT',
      removedAt: 'Removido',
    },
  },
  values: {
    'map-features': {
      kind: {
        cto: 'Caixa',
        pole: 'Poste',
        marker: 'Marcador',
      },
    },
  },
};
