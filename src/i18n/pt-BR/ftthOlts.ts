import type {ftthOlts as english} from '../en/ftthOlts';

export const ftthOlts: typeof english = {
  title: 'OLTs',
  add: 'Adicionar OLT',
  edit: 'Editar OLT',
  emptyTitle: 'Ainda não há OLTs',
  emptyMessage:
    'Adicione uma para que os técnicos possam ler sinais e provisionar ONUs.',
  manual: 'Manual',
  readOnly: 'Só leitura',
  writingOn: 'Com gravação',
  equipmentSection: 'Equipamento',
  connectionSection: 'Conexão SSH',
  manualHint:
    'O Lastspan não se conecta a esta OLT. Cada pedido de provisionamento aguarda até que um operador o marque como feito ou como falha.',
  readOnlyHint:
    'Os técnicos podem ler esta OLT, mas não provisionar nela. Quando o teste de conexão passar, edite-a e permita a gravação.',
  hostHint: 'Um endereço IP ou nome de host que o servidor alcance',
  passwordHint:
    'Deixe em branco para manter a atual. Digite de novo se o endereço mudar.',
  legacyHint:
    'Criptografia mais fraca, para firmware antigo que não oferece outra',
  gemIndexHint: 'A porta GEM que leva o tráfego de internet',
  userVlanHint:
    'A VLAN do lado da ONU. Deixe em branco para usar a de cada serviço.',
  sameAsServiceVlan: 'A mesma do serviço',
  writeHint:
    'Permite que Provisionar adicione e remova ONUs e salve a configuração da OLT',
  profiles: {
    huawei: {
      line: 'Perfil de linha',
      service: 'Perfil de serviço',
      hint: 'O ID ou o nome na OLT',
    },
    zte: {
      line: 'Perfil T-CONT',
      service: 'Tipo de ONU',
      hint: 'O nome na OLT',
    },
  },
  test: {
    start: 'Testar conexão',
    succeeded: 'Conectado.',
    onuCount: 'ONUs não autorizadas: {{onuCount}}.',
    profilesFound: 'Os dois perfis existem.',
  },
  hostKey: {
    pinned: 'O Lastspan só faz login quando a OLT apresenta esta chave.',
    notPinned:
      'Nenhuma chave está salva. O próximo login salva a chave que a OLT apresentar.',
    reset: 'Redefinir chave',
    resetTitle: 'Redefinir a chave do host?',
    resetMessage:
      'Faça isso somente se a OLT ou a chave dela foi trocada. O próximo equipamento que responder neste endereço receberá a senha.',
  },
};
