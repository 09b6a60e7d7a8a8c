export const auth = {
  tagline: 'Field and back office for fibre providers',
  server: {
    title: 'Connect to your provider',
    message: 'Your administrator can tell you the address.',
    label: 'Server address',
    submit: 'Continue',
    current: 'Server: {{address}}',
    change: 'Change',
    malformed: 'Enter an address such as isp.example.net',
    insecure: 'The address must start with https://',
  },
  email: {
    label: 'Work e-mail',
    submit: 'Send sign-in code',
    hasCode: 'I already have a code',
  },
  code: {
    title: 'Check your e-mail',
    message:
      'Enter the code sent to {{email}}, or open the link in that message.',
    label: '6-digit code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
  },
  issuedCode: {
    title: 'Enter your code',
    message:
      'Use the latest code for {{email}}, from your e-mail or your administrator.',
  },
  link: {
    verifying: 'Signing you in…',
    startOver: 'Request a new code',
  },
  useAnotherEmail: 'Use another e-mail',
  notRegistered:
    'Check the spelling of {{email}}, or ask your administrator to add you.',
  sessionExpired:
    'Your session has ended. Sign in again; unsynced work is still on this device.',
  alreadySignedIn: 'You are already signed in as {{name}}',
  locked: {
    title: 'Open in another tab',
    message: 'Lastspan runs in one tab at a time, so that no change is lost.',
    takeOver: 'Use here',
  },
  storageFailure: {
    title: 'Cannot open saved data',
    message:
      'Free some space on this device and check that it allows Lastspan to store data.',
  },
  problems: {
    not_registered: 'Not registered as operator',
    invalid_code: 'That code or link is wrong or has expired',
    mail_unavailable:
      'The sign-in e-mail could not be sent. Try again, or tell your administrator.',
  },
};
