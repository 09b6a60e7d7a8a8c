import {createId} from '../../../domain/core/ids';
import {PAST_INSTANT, PNG_BYTES} from '../../__tests__/support/buildRecords';
import {setUpTestServer} from '../../__tests__/support/setUpTestServer';
import {writeStoredFile} from '../../database/files';
import {insertInvoice, setCompany} from './documentRecords';
import {countPdfImages, readPdfText} from './readPdf';

const server = setUpTestServer();

beforeEach(() => setCompany(server));

async function downloadPdf({id}) {
  const {status, headers, body} = await server.office.get(
    `/invoices/${id}/pdf`,
  );
  expect([status, headers.get('content-type')]).toEqual([
    200,
    'application/pdf',
  ]);
  return body;
}

async function downloadText(invoice) {
  return readPdfText(await downloadPdf(invoice));
}

async function setLogo(content: Buffer) {
  const logoKey = createId();
  await writeStoredFile(server.context.database, logoKey, {
    contentType: 'image/png',
    content,
  });
  await setCompany(server, {logoKey});
}

test('holds the company, customer, number, dates, amount, state and instructions', async () => {
  const invoice = await insertInvoice(server);
  const text = await downloadText(invoice);
  for (const expected of [
    'Test Fibre',
    'Ana Souza',
    `#${invoice.number}`,
    '1 January 2020',
    '10 January 2020',
    '$49.90',
    'Overdue',
    'Pay by bank transfer.',
  ]) {
    expect(text).toContain(expected);
  }
});

test('follows an edit of the invoice', async () => {
  const invoice = await insertInvoice(server);
  await downloadPdf(invoice);
  await server.office.patch(`/invoices/${invoice.id}`, {
    amount: 123456,
    baseUpdatedAt: invoice.updatedAt,
  });
  expect(await downloadText(invoice)).toContain('$1,234.56');
});

test('shows a payment instead of the payment instructions', async () => {
  const invoice = await insertInvoice(server);
  await server.office.post(`/invoices/${invoice.id}/payment`, {
    date: '2020-02-03',
    method: 'card',
    reference: 'TX-81',
    baseUpdatedAt: invoice.updatedAt,
  });
  const text = await downloadText(invoice);
  expect(text).toContain('Paid on 3 February 2020 · Card · TX-81');
  expect(text).not.toContain('Pay by bank transfer.');
});

test('asks for nothing on a void invoice', async () => {
  const invoice = await insertInvoice(server, {
    voided: true,
    finishedAt: PAST_INSTANT,
  });
  expect(await downloadText(invoice)).toMatch(
    /\$0\.00.*There is nothing to pay/,
  );
});

test.each([
  ['pt-BR', 'pt-BR', 'BRL', 'R$ 1.234,56', '10 de janeiro de 2020'],
  ['es', 'es-CL', 'CLP', '$123.456', '10 de enero de 2020'],
  ['es', 'es-CR', 'CRC', 'CRC 1 234,56', '10 de enero de 2020'],
  ['en', 'fr-FR', 'EUR', '1 234,56 €', '10 January 2020'],
])(
  'prints in %s with %s %s',
  async (language, numberLocale, currency, amount, date) => {
    await setCompany(server, {language, numberLocale, currency});
    const text = await downloadText(
      await insertInvoice(server, {amount: 123456}),
    );
    expect(text).toContain(amount);
    expect(text).toContain(date);
  },
);

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'keeps the due date in %s',
  async timeZone => {
    await setCompany(server, {timeZone});
    expect(await downloadText(await insertInvoice(server))).toContain(
      'Due on 10 January 2020',
    );
  },
);

test('prints accented and Cyrillic names', async () => {
  const name = 'Conceição Ñandú Жукова';
  expect(await downloadText(await insertInvoice(server, {}, {name}))).toContain(
    name,
  );
});

test('continues a long description on further pages', async () => {
  const lines = Array.from({length: 150}, (_, index) => `Item ${index}`);
  const text = await downloadText(
    await insertInvoice(server, {description: lines.join('\n')}),
  );
  expect(text.match(/Item \d+/g)).toEqual(lines);
  expect(text).toContain('Total due');
});

test('includes the logo', async () => {
  await setLogo(PNG_BYTES);
  expect(countPdfImages(await downloadPdf(await insertInvoice(server)))).toBe(
    1,
  );
});

test.each([
  ['truncated', PNG_BYTES.subarray(0, 45)],
  ['oversized', Buffer.from(PNG_BYTES).fill(0x7f, 16, 24)],
])('leaves out a logo that is %s', async (_fault, content) => {
  await setLogo(content);
  expect(countPdfImages(await downloadPdf(await insertInvoice(server)))).toBe(
    0,
  );
});

test('is forbidden without invoice.view', async () => {
  const {id} = await insertInvoice(server);
  expect((await server.technician.get(`/invoices/${id}/pdf`)).status).toBe(403);
});

test('is not found for an unknown invoice', async () => {
  expect((await server.office.get(`/invoices/${createId()}/pdf`)).status).toBe(
    404,
  );
});
