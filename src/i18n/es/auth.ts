import type {auth as english} from '../en/auth';

export const auth: typeof english = {
  tagline: 'Campo y oficina para proveedores de fibra',
  server: {
    title: 'Conéctate a tu proveedor',
    message: 'Tu administrador puede darte la dirección.',
    label: 'Dirección del servidor',
    submit: 'Continuar',
    current: 'Servidor: {{address}}',
    change: 'Cambiar',
    malformed: 'Escribe una dirección como isp.example.net',
    insecure: 'La dirección debe empezar por https://',
  },
  email: {
    label: 'Correo del trabajo',
    submit: 'Enviar código de acceso',
    hasCode: 'Ya tengo un código',
  },
  code: {
    title: 'Revisa tu correo',
    message:
      'Escribe el código enviado a {{email}} o abre el enlace de ese mensaje.',
    label: 'Código de 6 dígitos',
    submit: 'Iniciar sesión',
    resend: 'Enviar otro código',
    resent: 'Te enviamos un código nuevo',
  },
  issuedCode: {
    title: 'Escribe tu código',
    message:
      'Usa el último código de {{email}}, recibido por correo o de tu administrador.',
  },
  link: {
    verifying: 'Iniciando sesión…',
    startOver: 'Pedir un código nuevo',
  },
  useAnotherEmail: 'Usar otro correo',
  notRegistered:
    'Revisa que {{email}} esté bien escrito o pide a tu administrador que te añada.',
  sessionExpired:
    'Tu sesión terminó. Vuelve a entrar; el trabajo sin sincronizar sigue en este dispositivo.',
  alreadySignedIn: 'Ya iniciaste sesión como {{name}}',
  locked: {
    title: 'Abierto en otra pestaña',
    message:
      'Lastspan funciona en una sola pestaña a la vez para no perder ningún cambio.',
    takeOver: 'Usar aquí',
  },
  storageFailure: {
    title: 'No se pueden abrir los datos guardados',
    message:
      'Libera espacio en este dispositivo y comprueba que Lastspan puede guardar datos.',
  },
  problems: {
    not_registered: 'No estás registrado como operador',
    invalid_code: 'El código o enlace es incorrecto o ha caducado',
    mail_unavailable:
      'No se pudo enviar el correo de acceso. Inténtalo de nuevo o avisa a tu administrador.',
  },
};
