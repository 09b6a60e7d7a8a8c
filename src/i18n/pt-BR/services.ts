import type {services as english} from '../en/services';

export const services: typeof english = {
  title: 'Serviços',
  service: 'Serviço',
  noServices: 'Nenhum serviço ainda',
  newService: 'Novo serviço',
  addService: 'Adicionar serviço',
  editService: 'Editar serviço',
  pppoe: 'PPPoE',
  duplicateUser: {
    title: 'Usuário já em uso',
    message: 'Um serviço de {{name}} já tem este usuário PPPoE.',
  },
  copyUsername: 'Copiar usuário',
  copyPassword: 'Copiar senha',
  showPassword: 'Mostrar senha',
  hidePassword: 'Ocultar senha',
  usernameCopied: 'Usuário copiado',
  passwordCopied: 'Senha copiada. Será apagada em {{seconds}} s.',
  copyFailed: 'Não foi possível copiar para a área de transferência',
  installLocation: 'Local de instalação',
  routeToService: 'Rota até o serviço',
  noInstallLocation:
    'Ainda sem ponto próprio, então a rota vai até o endereço do cliente.',
  writes: {
    createService: 'Novo serviço',
    updateService: 'Dados do serviço',
  },
  fields: {
    services: {
      plan: 'Plano',
      status: 'Situação',
      pppoeUser: 'Usuário',
      pppoePass: 'Senha',
      lat: 'Latitude',
      lng: 'Longitude',
    },
  },
  values: {
    services: {
      status: {
        pending: 'Pendente',
        active: 'Ativo',
        suspended: 'Suspenso',
        cancelled: 'Cancelado',
      },
    },
  },
};
