import type {auth as english} from '../en/auth';

export const auth: typeof english = {
  tagline: 'Campo e escritório para provedores de fibra',
  server: {
    title: 'Conecte-se ao seu provedor',
    message: 'Seu administrador pode informar o endereço.',
    label: 'Endereço do servidor',
    submit: 'Continuar',
    current: 'Servidor: {{address}}',
    change: 'Alterar',
    malformed: 'Digite um endereço como isp.example.net',
    insecure: 'O endereço deve começar com https://',
  },
  email: {
    label: 'E-mail de trabalho',
    submit: 'Enviar código de acesso',
    hasCode: 'Já tenho um código',
  },
  code: {
    title: 'Confira seu e-mail',
    message:
      'Digite o código enviado para {{email}} ou abra o link da mensagem.',
    label: 'Código de 6 dígitos',
    submit: 'Entrar',
    resend: 'Enviar outro código',
    resent: 'Enviamos um novo código',
  },
  issuedCode: {
    title: 'Digite seu código',
    message:
      'Use o código mais recente de {{email}}, recebido por e-mail ou do administrador.',
  },
  link: {
    verifying: 'Entrando…',
    startOver: 'Pedir um novo código',
  },
  useAnotherEmail: 'Usar outro e-mail',
  notRegistered:
    'Confira se {{email}} está correto ou peça ao administrador para cadastrar você.',
  sessionExpired:
    'Sua sessão terminou. Entre de novo; o trabalho não sincronizado continua neste dispositivo.',
  alreadySignedIn: 'Você já entrou como {{name}}',
  locked: {
    title: 'Aberto em outra aba',
    message:
      'O Lastspan funciona em uma aba por vez para que nenhuma alteração se perca.',
    takeOver: 'Usar aqui',
  },
  storageFailure: {
    title: 'Não foi possível abrir os dados salvos',
    message:
      'Libere espaço neste dispositivo e confira se o Lastspan pode armazenar dados.',
  },
  problems: {
    not_registered: 'Não cadastrado como operador',
    invalid_code: 'O código ou link está errado ou expirou',
    mail_unavailable:
      'Não foi possível enviar o e-mail de acesso. Tente de novo ou avise o administrador.',
  },
};
