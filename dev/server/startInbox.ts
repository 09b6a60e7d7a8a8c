/** A loopback SMTP server that keeps what it receives in memory. */
import {EventEmitter, once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {LOOPBACK_ADDRESS} from './createDevSettings';

const MESSAGE_TIMEOUT_MS = 20000;

export type InboxMessage = ParsedMail & {recipients: string[]};

export interface Inbox {
  smtpUrl: string;
  messages: InboxMessage[];
  /** The oldest message to `recipient` that no earlier call has returned. */
  waitForMessage(recipient: string): Promise<InboxMessage>;
  /** Answers every recipient with this SMTP error code, until it is set to null. */
  setRejection(responseCode: number | null): void;
  close(): Promise<void>;
}

export async function startInbox(
  onMessage?: (message: InboxMessage) => void,
): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  const readMessages = new Set<InboxMessage>();
  const events = new EventEmitter();
  let responseCode: number | null = null;

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo(_address, _session, callback) {
      callback(
        responseCode === null
          ? undefined
          : Object.assign(new Error('Mailbox unavailable'), {responseCode}),
      );
    },
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({address}) => address);
      simpleParser(stream).then(mail => {
        const message = {...mail, recipients};
        messages.push(message);
        onMessage?.(message);
        events.emit('message');
        callback();
      }, callback);
    },
  });
  // A client that drops its connection must not end the process.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, LOOPBACK_ADDRESS), 'listening');
  const {port} = smtpServer.server.address() as AddressInfo;

  return {
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${port}`,
    messages,
    async waitForMessage(recipient) {
      const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
      for (;;) {
        const message = messages.find(
          item =>
            !readMessages.has(item) && item.recipients.includes(recipient),
        );
        if (message) {
          readMessages.add(message);
          return message;
        }
        await once(events, 'message', {signal}).catch(() => {
          throw new Error(`No message to ${recipient} arrived in time`);
        });
      }
    },
    setRejection(code) {
      responseCode = code;
    },
    close: () => new Promise(resolve => smtpServer.close(() => resolve())),
  };
}

/** The code, link and link token of a sign-in e-mail. */
export function parseSignInMessage({subject = '', text = ''}: InboxMessage) {
  const [code] = subject.match(/\d{6}/) ?? [];
  const [link, token] = text.match(/http\S+token=(\w+)/) ?? [];
  if (!code || !link || !token) {
    throw new Error(`"${subject}" is not a sign-in message`);
  }
  return {code, link, token};
}
