export const authProblems = {
  not_registered: 'No active operator has this e-mail address.',
  invalid_code: 'The sign-in code or link is wrong, used or expired.',
  mail_unavailable: 'The SMTP server did not accept the sign-in e-mail.',
};
