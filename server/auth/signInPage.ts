/**
 * The page that a sign-in link opens. It spends nothing, because mail scanners
 * open links. The token is in the URL fragment, which reaches no server log.
 */
import {createHash} from 'node:crypto';
import escapeHtml from 'escape-html';
import type {Language} from '../../domain/admin/records';
import {getSignInText} from '../i18n/signInText';

export const SIGN_IN_PAGE_PATH = '/sign-in';

const SCRIPT = `
  function showLinks() {
    const hasToken = /^#token=[0-9a-f]{64}$/.test(location.hash);
    document.getElementById('choices').hidden = !hasToken;
    document.getElementById('incomplete').hidden = hasToken;
    for (const link of document.links) {
      link.href = link.href.split('#')[0].split('?')[0] +
        link.dataset.separator + location.hash.slice(1);
    }
  }
  addEventListener('hashchange', showLinks);
  showLinks();
`;

const STYLE = `
  :root {color-scheme: light dark; --page: #f1f5f9; --card: #fff; --text: #0f172a; --link: #1d4ed8}
  @media (prefers-color-scheme: dark) {
    :root {--page: #0f172a; --card: #1e293b; --text: #f1f5f9; --link: #93c5fd}
  }
  body {margin: 0; background: var(--page); color: var(--text); text-align: center;
    font: 16px/1.5 Roboto, system-ui, sans-serif}
  h1 {margin: 0; padding: 56px 24px 88px; border-radius: 0 0 24px 24px;
    background: #2563eb; color: #fff; font-size: 26px}
  main {box-sizing: border-box; width: min(420px, 100% - 32px); margin: -48px auto 0;
    padding: 12px 24px; border-radius: 16px; background: var(--card);
    box-shadow: 0 4px 16px #0f172a1f}
  a {display: block; margin: 12px 0; padding: 12px; border: 1px solid; border-radius: 12px;
    color: var(--link); font-weight: 600; text-decoration: none}
  a:active {opacity: 0.7}
  @media (pointer: coarse) {#phone {border-color: #2563eb; background: #2563eb; color: #fff}}
  @media (pointer: fine) {#browser {border-color: #2563eb; background: #2563eb; color: #fff}}
`;

function toHashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

export const SIGN_IN_PAGE_POLICY = [
  "default-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
  "img-src 'self'",
  `script-src ${toHashSource(SCRIPT)}`,
  `style-src ${toHashSource(STYLE)}`,
].join('; ');

export function buildSignInLink(publicUrl: string, token: string): string {
  return `${publicUrl}${SIGN_IN_PAGE_PATH}#token=${token}`;
}

export function renderSignInPage(language: Language): string {
  const translate = getSignInText(language);
  const t: typeof translate = key => escapeHtml(translate(key));
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${t('title')}</title>
    <link rel="icon" href="/app/favicon.svg">
    <style>${STYLE}</style>
  </head>
  <body>
    <header><h1>${t('title')}</h1></header>
    <main>
      <div id="choices" hidden>
        <p>${t('choose')}</p>
        <a id="browser" href="/app/sign-in" data-separator="#">
          ${t('openBrowserApp')}
        </a>
        <a id="phone" href="lastspan://sign-in" data-separator="?">
          ${t('openPhoneApp')}
        </a>
      </div>
      <p id="incomplete">${t('incompleteLink')}</p>
    </main>
    <script>${SCRIPT}</script>
  </body>
</html>`;
}
