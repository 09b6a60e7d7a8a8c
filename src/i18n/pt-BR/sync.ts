import type {sync as english} from '../en/sync';

export const sync: typeof english = {
  title: 'Sincronização',
  syncNow: 'Sincronizar agora',
  syncedAt: 'Sincronizado {{time}}',
  lastSyncedAt: 'Última sincronização: {{time}}',
  neverSynced: 'Ainda não sincronizado',
  offline: 'Sem conexão',
  offlineBanner: 'Sem conexão. Seu trabalho fica salvo neste dispositivo.',
  firstSync: 'Baixando seus registros…',
  finished: 'Sincronização concluída',
  newConflict:
    'Outra pessoa alterou o registro antes. Revise sua edição em Sincronização.',
  unsentRoutePoints: 'Há pontos de rota gravados aguardando envio.',
  unreadable_one:
    'Esta versão não consegue ler {{count}} alteração salva. Ela foi mantida; atualize o aplicativo.',
  unreadable_other:
    'Esta versão não consegue ler {{count}} alterações salvas. Elas foram mantidas; atualize o aplicativo.',
  pendingCount_one: '{{count}} alteração pendente',
  pendingCount_other: '{{count}} alterações pendentes',
  attentionCount_one: '{{count}} alteração requer atenção',
  attentionCount_other: '{{count}} alterações requerem atenção',
  filterLabel: 'Alterações exibidas',
  filters: {
    conflict: 'Conflitos {{total}}',
    pending: 'Pendentes {{total}}',
    error: 'Erros {{total}}',
  },
  statuses: {
    conflict: 'Conflito',
    pending: 'Pendente',
    error: 'Erro',
  },
  markers: {
    pending: 'Aguardando sincronização',
    conflict: 'Uma alteração sua está em conflito com a cópia do servidor',
    error: 'Não foi possível sincronizar uma alteração sua',
  },
  review: 'Revisar',
  empty: {
    conflict: {
      title: 'Nenhum conflito',
      message:
        'Se alguém alterar um registro antes de sua edição chegar, ela aguarda aqui.',
    },
    pending: {
      title: 'Nada para enviar',
      message:
        'As alterações feitas sem conexão aguardam aqui até você se conectar.',
    },
    error: {
      title: 'Nenhum erro',
      message:
        'Uma alteração que falha três vezes fica aqui para você tentar de novo.',
    },
  },
  conflictMessage:
    'Este registro mudou no servidor antes de sua edição chegar. A cópia do servidor foi mantida.',
  failedAttempts_one: '{{count}} tentativa sem sucesso.',
  failedAttempts_other: '{{count}} tentativas sem sucesso.',
  serverColumn: 'Servidor',
  localColumn: 'Seu',
  reapply: 'Reaplicar',
  reapplied: 'Sua alteração foi reaplicada',
  discardTitle: 'Descartar esta alteração?',
  discardMessage: 'Ela nunca chegará ao servidor. Não é possível desfazer.',
};
