import {z} from 'zod';
import {idSchema} from '../../domain/core/fields';
import type {EmailRecord} from '../../domain/documents/records';
import type {ServerContext} from '../context';
import {changeRecords} from '../database/changeRecords';
import {defineTask} from '../jobs/tasks';
import {buildDocument} from './buildDocument';

/** With the job runner's exponential backoff, these span about three and a half hours. */
const MAX_ATTEMPTS = 10;
const MAX_ERROR_LENGTH = 300;
const FIRST_PERMANENT_SMTP_CODE = 500;

/** The fields that nodemailer adds to an error when the SMTP server replied. */
const smtpReplySchema = z.object({
  responseCode: z.number(),
  response: z.string(),
});

async function sendDocument(context: ServerContext, email: EmailRecord) {
  const document = await buildDocument(context, email);
  if (!document.ok) {
    throw new Error(
      `Cannot build ${email.documentType} ${email.documentId}: ${document.problem.code}`,
    );
  }
  const {fileName, pdf, senderName, subject, paragraphs} = document.value;
  await context.mailer.send({
    to: email.to,
    senderName,
    subject,
    text: [...paragraphs, senderName].join('\n\n'),
    attachments: [
      {filename: fileName, content: pdf, contentType: 'application/pdf'},
    ],
    messageId: `<${email.id}@${new URL(context.settings.publicUrl).hostname}>`,
  });
}

function saveOutcome(
  context: ServerContext,
  {id, operatorId}: EmailRecord,
  outcome: Partial<Pick<EmailRecord, 'state' | 'error' | 'sentAt'>>,
) {
  return changeRecords(
    context,
    {action: 'sendDocument', operatorId},
    async reader => ({
      emails: [{...(await reader.getRequired('emails', id)), ...outcome}],
    }),
  );
}

/**
 * An e-mail is `sent` only after SMTP accepted it. A permanent refusal fails it
 * at once; any other error leaves it `waiting` until the attempts run out.
 */
export const sendDocumentTask = defineTask({
  name: 'sendDocument',
  payload: z.object({emailId: idSchema}),
  maxAttempts: MAX_ATTEMPTS,
  async run({emailId}, {context, isLastAttempt}) {
    const email = await context.records.get('emails', emailId);
    if (email?.state !== 'waiting') {
      return;
    }
    try {
      await sendDocument(context, email);
    } catch (error) {
      const reply = smtpReplySchema.safeParse(error).data;
      const isPermanent =
        reply !== undefined && reply.responseCode >= FIRST_PERMANENT_SMTP_CODE;
      await saveOutcome(context, email, {
        state: isPermanent || isLastAttempt ? 'failed' : 'waiting',
        // Other errors name internal hosts, so they reach only the server's log.
        error: reply?.response.slice(0, MAX_ERROR_LENGTH) ?? '',
      });
      if (isPermanent) {
        return;
      }
      throw error;
    }
    await saveOutcome(context, email, {
      state: 'sent',
      error: null,
      sentAt: new Date().toISOString(),
    });
  },
});
