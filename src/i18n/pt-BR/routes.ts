import type {routes as english} from '../en/routes';

export const routes: typeof english = {
  title: 'Rotas',
  route: 'Rota',
  routeCount_one: '{{total}} rota',
  routeCount_other: '{{total}} rotas',
  pointCount_one: '{{total}} ponto',
  pointCount_other: '{{total}} pontos',
  recording: 'Gravando',
  inProgress: 'Em andamento',
  since: 'Desde {{time}}',
  duration: 'Duração',
  distance: 'Distância',
  maxSpeed: 'Vel. máxima',
  topSpeed: 'máx. {{speed}}',
  showWholeRoute: 'Ver toda a rota',
  pointsUnavailable: 'Os pontos estão no servidor',
  unfinished:
    'Este dispositivo não está gravando esta rota. Se nenhum outro estiver, encerre-a no último ponto.',
  endRoute: 'Encerrar rota',
  empty: {
    title: 'Ainda não há rotas',
    own: 'Comece a gravar antes de sair.',
    others: 'As rotas aparecem aqui quando os técnicos as gravam.',
  },
  noPoints: {
    title: 'Sem pontos',
    message:
      'Os pontos aparecem quando o dispositivo que grava tem posição e sincroniza.',
  },
  markers: {
    first: 'Primeiro ponto',
    last: 'Último ponto',
    selected: 'Ponto selecionado',
  },
  recorder: {
    title: 'Gravar uma rota',
    hint: 'Salva sua posição e velocidade a cada 15 segundos ou 50 metros, mesmo sem cobertura.',
    start: 'Iniciar gravação',
    stop: 'Parar gravação',
    saved: 'Rota salva',
    storageError:
      'Não é possível salvar novos pontos. Libere espaço sem fechar o app.',
  },
  signal: {
    searching: 'Aguardando uma posição…',
    weak: 'A posição está imprecisa demais. Vá para um local aberto.',
    unavailable: 'Sem posição. Verifique se a localização está ativada.',
    denied: 'O acesso à localização está desativado e nada está sendo gravado.',
  },
  permission: {
    title: 'Permita a localização durante a gravação',
    onPhone:
      'O Lastspan coleta sua posição para gravar a rota, mesmo com a tela apagada ou em outro app, até você parar. Os supervisores podem ver suas rotas. Permita a localização exata o tempo todo.',
    inBrowser:
      'O Lastspan coleta sua posição para gravar a rota até você parar. Os supervisores podem ver suas rotas. Mantenha esta página na tela: o navegador não grava em segundo plano.',
    continue: 'Continuar',
    allow: 'Permitir localização',
    deniedTitle: 'A gravação precisa de acesso à localização',
    deniedOnPhone:
      'Nas configurações, permita a localização exata o tempo todo. Depois volte e tente de novo.',
  },
  notification: {
    title: 'Gravando sua rota',
    body: 'Para parar, abra Rotas em Mais.',
    channel: 'Gravação de rotas',
  },
  problems: {
    ends_before_start: 'Uma rota não pode terminar antes de começar',
  },
  writes: {
    createRoute: 'Rota iniciada',
    appendRoutePoints: 'Pontos da rota',
    endRoute: 'Rota encerrada',
  },
  fields: {
    routes: {
      operatorId: 'Operador',
      startedAt: 'Início',
      endedAt: 'Fim',
    },
  },
};
