import escapeHtml from 'escape-html';
import type {Company, Operator} from '../../domain/admin/records';
import {CHALLENGE_LIFETIME_MINUTES} from '../auth/challenges';
import {getSignInText} from '../i18n/signInText';
import type {MailMessage} from './createMailer';

interface SignInDetails {
  company: Company;
  operator: Operator;
  code: string;
  link: string;
}

export function buildSignInMessage(details: SignInDetails): MailMessage {
  const {company, operator, code, link} = details;
  const t = getSignInText(company.language);
  const greeting = t('greeting', {name: operator.name});
  const codeIntro = t('codeIntro', {company: company.name});
  const linkIntro = t('linkIntro');
  const validity = t('validity', {minutes: CHALLENGE_LIFETIME_MINUTES});
  const buttonStyle =
    'display:inline-block;padding:12px 20px;border-radius:12px;' +
    'background:#2563eb;color:#fff;font-weight:600;text-decoration:none';
  return {
    to: operator.email,
    senderName: company.name,
    subject: t('subject', {code}),
    text: [greeting, codeIntro, code, linkIntro, link, validity].join('\n\n'),
    html: `
      <div style="max-width:480px;font:16px/1.5 sans-serif;color:#0f172a">
        <p>${escapeHtml(greeting)}</p>
        <p>${escapeHtml(codeIntro)}</p>
        <p style="font:700 32px monospace;letter-spacing:6px">${code}</p>
        <p>${escapeHtml(linkIntro)}</p>
        <a href="${escapeHtml(link)}" style="${buttonStyle}">
          ${escapeHtml(t('title'))}
        </a>
        <p style="font-size:14px;color:#475569">${escapeHtml(validity)}</p>
      </div>`,
  };
}
