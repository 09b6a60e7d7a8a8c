/** A web page that shows the messages of the dev inbox. */
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import escapeHtml from 'escape-html';
import express from 'express';
import {LOOPBACK_ADDRESS} from './createDevSettings';
import type {Inbox, InboxMessage} from './startInbox';

const STYLE = `
  body {max-width: 720px; margin: 24px auto; padding: 0 16px; background: #f1f5f9;
    color: #0f172a; font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere}
  article {margin: 16px 0; padding: 4px 20px; border-radius: 16px; background: #fff}
  h2 {margin-bottom: 0; font-size: 18px}
  small {color: #475569}
`;

function renderMessage(message: InboxMessage, messageIndex: number): string {
  const attachmentLinks = message.attachments.map(
    ({filename}, index) =>
      `<p><a href="/${messageIndex}/${index}">${escapeHtml(filename)}</a></p>`,
  );
  const recipients = escapeHtml(message.recipients.join(', '));
  return `
    <article>
      <h2>${escapeHtml(message.subject)}</h2>
      <small>To ${recipients} at ${message.date?.toLocaleTimeString()}</small>
      ${message.textAsHtml ?? ''}
      ${attachmentLinks.join('')}
    </article>`;
}

function renderPage(messages: InboxMessage[]): string {
  const articles = messages.map(renderMessage).reverse().join('');
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Lastspan dev inbox</title>
    <link rel="icon" href="data:,">
    <style>${STYLE}</style>
    <h1>Dev inbox</h1>
    <a href="/">Refresh</a>
    ${articles || '<p>No messages yet. Ask the app for a sign-in code.</p>'}`;
}

export async function startInboxPage({messages}: Inbox) {
  const app = express();
  app.get('/', (_request, response) => response.send(renderPage(messages)));
  app.get('/:message/:attachment', ({params}, response) => {
    const message = messages[Number(params.message)];
    const attachment = message?.attachments[Number(params.attachment)];
    return attachment
      ? response.type(attachment.contentType).send(attachment.content)
      : response.sendStatus(404);
  });
  const server = app.listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  return {
    url: `http://${LOOPBACK_ADDRESS}:${port}/`,
    close: () => server.close().closeAllConnections(),
  };
}
