import type {ftth as english} from '../en/ftth';
import {ftthOlts} from './ftthOlts';
import {ftthProblems} from './ftthProblems';

export const ftth: typeof english = {
  title: 'FTTH',
  service: 'Serviço',
  collectInfo: 'Coletar dados',
  collectedInfo: 'Dados coletados',
  noTicketReading:
    'Ainda não há leituras. Coletar dados lê esta linha e as vizinhas na OLT.',
  boxTickets: 'Chamados abertos nesta caixa',
  otherBoxTickets: 'Outros chamados abertos nesta caixa',
  grades: {
    too_strong: 'Forte demais',
    good: 'Bom',
    marginal: 'No limite',
    bad: 'Ruim',
    no_light: 'Sem luz óptica',
    no_power: 'Sem energia',
    offline: 'Offline',
    no_reading: 'Sem leitura',
  },
  reading: {
    details: 'Detalhes',
    detailsTitle: 'Detalhes da leitura',
    sources: {
      olt: 'Da OLT',
      meter: 'Medidor de potência',
    },
    onuState: 'Status da ONU',
    onuStates: {
      online: 'Online',
      offline: 'Offline',
    },
    ponPort: 'Porta PON',
    distance: 'Distância da fibra',
    lastDownCause: 'Causa da última queda',
    downCauses: {
      power_loss: 'Falta de energia',
      signal_loss: 'Perda de sinal',
      other: 'Outra',
    },
    neighbors: 'Outras linhas desta caixa',
    history: 'Leituras desta linha',
  },
  diagnosis: {
    thisBox: 'mesma caixa',
    fallenFrom: 'Antes esta linha marcava {{signal}} dBm.',
    verdicts: {
      no_fault: 'Sem defeito na fibra.',
      drop: 'Provavelmente o drop deste cliente.',
      customer_power: 'Provavelmente a energia do cliente.',
      box_or_feeder: 'Provavelmente a caixa ou o cabo que a alimenta.',
      insufficient_data: 'Faltam dados para localizar o defeito.',
    },
    reasons: {
      signal_good: 'O sinal está na faixa boa.',
      power_loss_reported:
        'A ONU avisou que ficou sem energia. Verifique a tomada e a fonte.',
      neighbors_without_power_one:
        'A outra linha da {{box}} também ficou sem energia: pode faltar luz na rua.',
      neighbors_without_power_other:
        '{{affectedCount}} das outras {{count}} linhas da {{box}} também ficaram sem energia: pode faltar luz na rua.',
      neighbors_unaffected_one:
        'Outra linha da {{box}} marca {{strongest}} dBm.',
      neighbors_unaffected_other:
        'Outras {{count}} linhas da {{box}} marcam de {{strongest}} a {{weakest}} dBm.',
      neighbors_affected_one: 'Outra linha da {{box}} tem o mesmo problema.',
      neighbors_affected_other:
        '{{affectedCount}} de outras {{count}} linhas da {{box}} têm o mesmo problema.',
      neighbors_split:
        'Metade das outras linhas da {{box}} tem o mesmo problema. Meça na caixa.',
      no_neighbors:
        'Não foi possível comparar com outra linha da mesma caixa. Meça na caixa.',
      no_signal_value:
        'A ONU está online, mas não informa o sinal. Use um medidor de potência.',
      unknown_down_cause:
        'A OLT não informa por que a ONU está offline. Verifique os LEDs.',
    },
  },
  meter: {
    add: 'Adicionar leitura do medidor',
    title: 'Leitura do medidor',
    signal: 'Sinal',
    hint: 'Como o medidor mostra na ONU, com o sinal de menos',
  },
  ports: {
    title: 'Portas',
    number: 'Porta {{port}}',
    used: 'Porta {{port}}, ocupada',
    free: 'Porta {{port}}, livre',
    hint: 'As portas com contorno estão livres. Toque em uma ocupada para ver de quem é.',
    release: 'Liberar porta {{port}}',
    heldTitle: '{{customerName}} está na porta {{port}}',
    heldMessage:
      'Libere somente se o drop não estiver mais ligado nela. O serviço sai desta caixa na hora.',
  },
  form: {
    title: 'Editar FTTH',
    boxSection: 'Caixa e porta',
    onuSection: 'OLT e ONU',
    boxDistance: 'A {{distance}} do cliente',
    noOlts: 'Um administrador cadastra as OLTs em Administração.',
    serialHint: '12 ou 16 caracteres, como na etiqueta',
  },
  newOnus: {
    open: 'Escolher na OLT',
    title: 'ONUs não autorizadas',
    emptyTitle: 'A OLT não vê nenhuma ONU nova',
    emptyMessage: 'Conecte a fibra, ligue a ONU e aguarde um minuto.',
  },
  provision: {
    title: 'Provisionamento',
    start: 'Provisionar',
    running: 'A OLT está sendo configurada.',
    retrying:
      'A OLT está ocupada. O servidor continua tentando por alguns minutos.',
    showProgress: 'Ver o andamento',
    canClose:
      'Pode levar mais de um minuto. Continua mesmo se você fechar esta janela.',
    offline:
      'Você está sem conexão. O servidor continua, e o resultado aparece ao reconectar.',
    succeeded:
      'A ONU {{serial}} está autorizada na VLAN {{vlan}}. Colete os dados para conferir o sinal.',
    removed: 'A OLT não tem mais uma ONU para este serviço.',
    failed: 'O provisionamento falhou.',
    oldOnuRemains: 'A ONU antiga {{serial}} ainda está na OLT.',
    swap: {
      title: 'Remover a ONU antiga {{serial}}?',
      message:
        'Confira este serial na etiqueta da ONU que você retirou. Ela deixa de funcionar, e {{newSerial}} entra no lugar.',
      confirm: 'Substituir ONU',
    },
    removal: {
      title: 'Remover a ONU {{serial}} da OLT?',
      message:
        'O cliente fica sem internet até que outra ONU seja provisionada.',
      confirm: 'Remover ONU',
    },
    manual: {
      waiting:
        'Esta OLT é configurada manualmente. Registre o resultado quando alguém tiver feito isso.',
      confirm: 'Marcar como feito',
      fail: 'Marcar como falha',
      reason: 'O que deu errado',
    },
    steps: {
      connect: 'Conectar à OLT',
      find_onu: 'Localizar a ONU',
      remove_old_onu: 'Remover a ONU antiga',
      authorize_onu: 'Autorizar a ONU',
      configure_vlan: 'Configurar a VLAN',
      save_configuration: 'Salvar a configuração',
      clear_old_olt: 'Remover da OLT anterior',
    },
    stepStatuses: {
      waiting: 'aguardando',
      running: 'em andamento',
      done: 'concluído',
      failed: 'falhou',
    },
  },
  olts: ftthOlts,
  problems: ftthProblems,
  writes: {
    updateFtth: 'Edição de FTTH',
    recordMeterReading: 'Leitura do medidor',
    requestProvisioning: 'Pedido de provisionamento',
    recordManualProvisioning: 'Resultado do provisionamento manual',
    collectFtthInfo: 'Coleta de dados',
    runProvisioning: 'Andamento do provisionamento',
    pinOltHostKey: 'Chave do host salva',
    createOlt: 'Nova OLT',
    updateOlt: 'Edição de OLT',
    resetOltHostKey: 'Redefinição da chave do host',
  },
  fields: {
    ftth: {
      olt: 'OLT',
      ctoId: 'Caixa (CTO)',
      port: 'Porta',
      onuSerial: 'Serial da ONU',
      signalDbm: 'Sinal (dBm)',
      vlan: 'VLAN',
      provisionState: 'Provisionamento',
    },
    readings: {
      signalDbm: 'Sinal (dBm)',
    },
    olts: {
      name: 'Nome',
      vendor: 'Modelo',
      host: 'Endereço',
      port: 'Porta SSH',
      username: 'Usuário',
      password: 'Senha',
      legacyAlgorithms: 'Algoritmos SSH antigos',
      hostKeyFingerprint: 'Chave do host',
      lineProfile: 'Perfil de linha',
      serviceProfile: 'Perfil de serviço',
      gemIndex: 'Índice GEM',
      userVlan: 'VLAN do usuário',
      writeEnabled: 'Permitir gravação',
    },
  },
  values: {
    ftth: {
      provisionState: {
        none: 'Não solicitado',
        requested: 'Solicitado',
        ok: 'Provisionado',
        failed: 'Falhou',
      },
    },
    olts: {
      vendor: {
        huawei: 'Huawei MA5600T / MA5800',
        zte: 'ZTE C300 / C320',
        manual: 'Outro (configuração manual)',
      },
    },
  },
};
