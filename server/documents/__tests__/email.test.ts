import {sql} from 'kysely';
import {createId} from '../../../domain/core/ids';
import {setUpTestServer} from '../../__tests__/support/setUpTestServer';
import {
  insertClosedTicket,
  insertInvoice,
  setCompany,
  uploadAttachment,
} from './documentRecords';
import {readPdfText} from './readPdf';

const server = setUpTestServer();
let to: string;

beforeEach(async () => {
  to = `${createId()}@customer.example`;
  server.inbox.setRejection(null);
  await setCompany(server);
});

async function emailInvoice(invoiceFields = {}) {
  const invoice = await insertInvoice(server, invoiceFields);
  const {body} = await server.office.post(`/invoices/${invoice.id}/email`, {
    to,
  });
  return body.changed.emails[0];
}

async function readOutcome({id}) {
  await server.waitForJobs();
  return (await server.office.get(`/emails/${id}`)).body;
}

/** Ends the backoff of the waiting job. */
async function retryNow({isLastAttempt = false} = {}) {
  await sql`
    select graphile_worker.reschedule_jobs(
      array[id],
      run_at => now(),
      attempts => case when ${isLastAttempt} then max_attempts - 1 end
    ) from graphile_worker.jobs`.execute(server.context.database);
}

test('the customer receives the invoice over SMTP, with the amount in the attached PDF', async () => {
  await emailInvoice({amount: 123456});

  const {attachments} = await server.inbox.waitForMessage(to);
  expect(attachments).toMatchObject([
    {
      filename: expect.stringMatching(/^invoice-\d+\.pdf$/),
      contentType: 'application/pdf',
    },
  ]);
  expect(await readPdfText(attachments[0].content)).toContain('$1,234.56');
});

test("the message is in the company's language and keeps the due date", async () => {
  await setCompany(server, {
    name: 'D’Ávila & Filhos',
    language: 'pt-BR',
    timeZone: 'Pacific/Pago_Pago',
  });
  await emailInvoice();

  const {subject, text} = await server.inbox.waitForMessage(to);
  expect(subject).toMatch(/^Fatura nº \d+ de D’Ávila & Filhos$/);
  expect(text).toContain('vencida em 10 de janeiro de 2020');
});

test('an e-mail is waiting until SMTP accepts it', async () => {
  const email = await emailInvoice();
  expect(email.state).toBe('waiting');
  expect(await readOutcome(email)).toMatchObject({
    state: 'sent',
    sentAt: expect.any(String),
  });
});

test('a permanent refusal fails the e-mail with the reply', async () => {
  server.inbox.setRejection(550);
  expect(await readOutcome(await emailInvoice())).toMatchObject({
    state: 'failed',
    error: '550 Mailbox unavailable',
    sentAt: null,
  });
});

test('a temporary refusal is retried', async () => {
  server.inbox.setRejection(451);
  const email = await emailInvoice();
  expect(await readOutcome(email)).toMatchObject({
    state: 'waiting',
    error: '451 Mailbox unavailable',
  });

  server.inbox.setRejection(null);
  await retryNow();
  expect(await readOutcome(email)).toMatchObject({state: 'sent', error: null});
});

test('the e-mail fails when its last attempt is refused', async () => {
  server.inbox.setRejection(451);
  const email = await emailInvoice();
  await server.waitForJobs();

  await retryNow({isLastAttempt: true});
  expect((await readOutcome(email)).state).toBe('failed');
});

test('a repeated request sends one message', async () => {
  const {id} = await insertInvoice(server);
  const options = {idempotencyKey: createId()};
  await server.office.post(`/invoices/${id}/email`, {to}, options);
  await server.office.post(`/invoices/${id}/email`, {to}, options);

  await server.waitForJobs();
  expect(
    server.inbox.messages.filter(({recipients}) => recipients.includes(to)),
  ).toHaveLength(1);
});

test('sending an invoice needs invoice.send', async () => {
  const {id} = await insertInvoice(server);
  const reader = await server.signInWith(['invoice.view']);
  expect((await reader.post(`/invoices/${id}/email`, {to})).status).toBe(403);
});

test('a visit report is e-mailed', async () => {
  const ticket = await insertClosedTicket(server);
  await server.technician.post(`/tickets/${ticket.id}/report/email`, {to});

  const {attachments} = await server.inbox.waitForMessage(to);
  expect(await readPdfText(attachments[0].content)).toContain(
    ticket.resolution,
  );
});

test('a contract is e-mailed', async () => {
  const {id} = await uploadAttachment(
    server,
    await insertClosedTicket(server),
    {kind: 'contract_signature'},
  );
  await server.technician.post(`/contracts/${id}/email`, {to});

  const {attachments} = await server.inbox.waitForMessage(to);
  expect(await readPdfText(attachments[0].content)).toContain(
    'The provider supplies internet access.',
  );
});
