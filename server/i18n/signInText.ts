import {createTranslator} from './createTranslator';

/** The sign-in e-mail and the page that its link opens. */
export const getSignInText = createTranslator({
  en: {
    subject: '{{code}} is your Lastspan sign-in code',
    greeting: 'Hello {{name}},',
    codeIntro: 'Enter this code to sign in to Lastspan at {{company}}:',
    linkIntro: 'Or open this link on the device you are signing in on:',
    validity:
      'The code and the link work once, for {{minutes}} minutes. If you did not ask for them, you can ignore this message.',
    title: 'Sign in to Lastspan',
    choose: 'Where do you want to sign in?',
    openPhoneApp: 'Open the phone app',
    openBrowserApp: 'Continue in this browser',
    incompleteLink:
      'This link is incomplete. Type the code from the e-mail in the app instead.',
  },
  es: {
    subject: '{{code}} es tu código de acceso a Lastspan',
    greeting: 'Hola, {{name}}:',
    codeIntro:
      'Escribe este código para iniciar sesión en Lastspan de {{company}}:',
    linkIntro:
      'O abre este enlace en el dispositivo donde vas a iniciar sesión:',
    validity:
      'El código y el enlace sirven una sola vez, durante {{minutes}} minutos. Si no los pediste, puedes ignorar este mensaje.',
    title: 'Iniciar sesión en Lastspan',
    choose: '¿Dónde quieres iniciar sesión?',
    openPhoneApp: 'Abrir la app del teléfono',
    openBrowserApp: 'Continuar en este navegador',
    incompleteLink:
      'Este enlace está incompleto. Escribe en la app el código del correo.',
  },
  'pt-BR': {
    subject: '{{code}} é o seu código de acesso ao Lastspan',
    greeting: 'Olá, {{name}},',
    codeIntro: 'Digite este código para entrar no Lastspan da {{company}}:',
    linkIntro: 'Ou abra este link no aparelho em que você vai entrar:',
    validity:
      'O código e o link valem uma única vez, por {{minutes}} minutos. Se você não os pediu, pode ignorar esta mensagem.',
    title: 'Entrar no Lastspan',
    choose: 'Onde você quer entrar?',
    openPhoneApp: 'Abrir o app do celular',
    openBrowserApp: 'Continuar neste navegador',
    incompleteLink:
      'Este link está incompleto. Digite no app o código do e-mail.',
  },
});
