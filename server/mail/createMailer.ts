import {createTransport} from 'nodemailer';
import type {Settings} from '../config/settings';

/** A sign-in request waits for SMTP, and must answer within the app's 20 s. */
const CONNECTION_TIMEOUT_MS = 7000;
const SOCKET_TIMEOUT_MS = 60000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
  attachments?: {filename: string; content: Buffer; contentType?: string}[];
  /** Shown as the sender unless MAIL_FROM has a display name of its own. */
  senderName?: string;
  /** A stable Message-ID lets mailboxes drop the duplicate of a retried job. */
  messageId?: string;
}

export interface Mailer {
  /** Resolves when the SMTP server has accepted the message. */
  send(message: MailMessage): Promise<void>;
}

export function createMailer({smtpUrl, mailFrom}: Settings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
  const hasDisplayName = mailFrom.includes('<');
  return {
    async send({senderName, ...message}) {
      const from =
        senderName && !hasDisplayName
          ? {name: senderName, address: mailFrom}
          : mailFrom;
      await transport.sendMail({...message, from});
    },
  };
}
