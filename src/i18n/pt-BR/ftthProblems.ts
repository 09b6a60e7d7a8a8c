import type {ftthProblems as english} from '../en/ftthProblems';

export const ftthProblems: typeof english = {
  olt_unreachable:
    'O servidor não alcança a OLT. Tente de novo e avise o escritório se continuar.',
  olt_timeout:
    'A OLT não respondeu a tempo. Tente de novo e avise o escritório se continuar.',
  olt_busy: 'A OLT está ocupada com outra tarefa. Tente de novo em um minuto.',
  olt_login_refused:
    'A OLT recusou o login. Um administrador precisa conferir o usuário e a senha.',
  olt_host_key_changed:
    'A chave do host da OLT mudou, então nada foi enviado. Um administrador precisa verificar o motivo e redefinir a chave.',
  olt_algorithm_mismatch:
    'A OLT e o servidor não negociaram a criptografia. Um administrador pode ativar os algoritmos SSH antigos para esta OLT.',
  olt_reply_unrecognized:
    'A OLT deu uma resposta que o Lastspan não entende ({{detail}}). Peça ao escritório para verificar esta ONU na OLT.',
  olt_command_refused:
    'A OLT recusou um comando: “{{detail}}”. Repasse esta mensagem ao escritório.',
  olt_profile_missing:
    'A OLT não tem o perfil “{{detail}}”. Um administrador precisa corrigir as configurações desta OLT.',
  olt_read_only:
    'Esta OLT é somente leitura. Peça a um administrador para permitir a gravação.',
  olt_manual:
    'Esta OLT é configurada manualmente e não pode ser lida. Adicione uma leitura do medidor.',
  pon_port_full:
    'A porta PON {{detail}} não comporta outra ONU. Peça ao escritório para remover as que não são usadas.',
  onu_not_detected:
    'A OLT não vê a ONU {{detail}}. Confira o serial, a fibra e a energia da ONU e tente de novo.',
  onu_not_authorized:
    'A ONU {{detail}} não está autorizada nesta OLT. Confira o serial e a OLT, ou provisione-a.',
  onu_owned_by_other_service:
    'A ONU ainda está provisionada para outro serviço ({{detail}}). Remova-a desse serviço primeiro ou use outra ONU.',
  onu_configured_externally:
    'Esta ONU foi configurada direto na OLT ({{detail}}), então não foi alterada. Confira o serial. Para provisioná-la por aqui, peça ao escritório para removê-la da OLT.',
  provision_interrupted:
    'O servidor não conseguiu terminar. Provisione de novo; nada é adicionado duas vezes.',
  swap_confirmation_required:
    'A ONU antiga {{detail}} precisa ser removida antes. Provisione de novo e confirme o serial dela.',
  invalid_onu_serial:
    'Digite 12 caracteres, como HWTC1A2B3C4D, ou os 16 da etiqueta',
  onu_serial_taken: 'Esta ONU está no serviço de {{customerName}}',
  port_taken: '{{customerName}} já está na porta {{port}} da {{box}}',
  signal_not_negative: 'Digite a leitura com o sinal de menos',
  port_needs_box: 'Escolha uma caixa primeiro',
  not_a_splitter_box: 'Esta caixa não está mais no mapa',
  olt_required: 'Primeiro escolha a OLT nos dados FTTH deste serviço.',
  onu_serial_required:
    'Primeiro informe o serial da ONU nos dados FTTH deste serviço.',
  vlan_required: 'Primeiro informe a VLAN nos dados FTTH deste serviço.',
  provision_service_cancelled:
    'Um serviço cancelado não pode ser provisionado.',
  provision_not_manual: 'Este pedido não aguarda mais um resultado',
  ticket_of_other_service: 'Este chamado é de outro serviço',
  olt_name_taken: 'Outra OLT tem este nome',
  olt_address_taken: 'Outra OLT tem este endereço e esta porta',
  invalid_host: 'Digite um endereço IP ou nome de host, sem a porta',
  invalid_profile: 'Use somente letras, números, pontos, hifens e sublinhados',
};
