import type {Page} from '@playwright/test';
import type {LocalServer} from '../dev/server/startLocalServer';
import {
  buildCustomer,
  buildInvoice,
  PAST_INSTANT,
} from '../server/__tests__/support/buildRecords';
import {readPdfText} from '../server/documents/__tests__/readPdf';
import {clickButton, downloadFile, getButton} from './support/controls';
import {goOffline, goOnline} from './support/device';
import {revokePermission} from './support/permissions';
import {expect, test} from './support/test';

async function openInvoices(page: Page) {
  await page.getByRole('tab', {name: 'More'}).click();
  await clickButton(page, /^Invoices/);
}

/** Opens the oldest unpaid invoice of `customerName`. */
async function openUnpaidInvoice(page: Page, customerName = 'Camila Núñez') {
  await openInvoices(page);
  await page.getByRole('searchbox').fill(customerName);
  await expect(
    page.getByTestId('invoice-card').filter({hasNotText: customerName}),
  ).toHaveCount(0);
  await page
    .getByRole('button', {name: `${customerName} Invoice`})
    .first()
    .click();
  await expect(page).toHaveURL(/invoices\/[\w-]{36}/);
}

function readOpenInvoice(page: Page, server: LocalServer) {
  const [id] = page.url().match(/[\w-]{36}/);
  return server.context.records.get('invoices', id);
}

test('Acceptance check 3: Permissions', async ({page, signIn, server}) => {
  await revokePermission(server, 'office', 'invoice.create');
  await signIn('office');

  await openInvoices(page);

  await expect(page.getByTestId('invoice-card').first()).toBeVisible();
  await expect(getButton(page, /^Add/)).toHaveCount(0);
});

test('Acceptance check 7: Unpaid invoice PDF', async ({page, signIn}) => {
  // Chromium on Linux has no share sheet, so this one records what it is offered.
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({files: [file]}) => {
      const bytes = [...new Uint8Array(await file.arrayBuffer())];
      window.sharedFile = {name: file.name, type: file.type, bytes};
    };
  });
  await signIn('office');
  await openUnpaidInvoice(page);

  await clickButton(page, 'Share PDF');

  const file = await (
    await page.waitForFunction(() => window.sharedFile)
  ).jsonValue();
  expect(file.name).toMatch(/^invoice-\d+\.pdf$/);
  expect(file.type).toBe('application/pdf');
  expect(await readPdfText(Buffer.from(file.bytes))).toMatch(
    /Camila Núñez.*\$39\.00/,
  );
});

test('the PDF is viewed in the app, and downloaded where there is no share sheet', async ({
  page,
  signIn,
}) => {
  await signIn('office');
  await openUnpaidInvoice(page);

  await clickButton(page, 'View PDF');
  await expect(page.locator('iframe[title="Invoice"]')).toBeVisible();
  const pdf = await downloadFile(getButton(page, 'Share PDF'));
  expect(await readPdfText(pdf)).toContain('Camila Núñez');
});

test('an e-mail shows as failed when SMTP refuses it, and as sent when it accepts', async ({
  page,
  signIn,
  server,
}) => {
  await signIn('office');
  await openUnpaidInvoice(page);
  const latestEmail = page.getByTestId('email-row').first();

  server.inbox.setRejection(550);
  await clickButton(page, 'E-mail');
  await clickButton(page, 'Send');
  await expect(latestEmail).toContainText(/c\.nunez@.*Failed/);

  server.inbox.setRejection(null);
  await clickButton(page, 'E-mail');
  await page
    .getByRole('textbox', {name: 'E-mail address'})
    .fill('accounts@customer.example');
  await clickButton(page, 'Send');
  await server.inbox.waitForMessage('accounts@customer.example');
  await expect(latestEmail).toContainText(/accounts@.*Sent/);
});

test.describe('in a browser far from the company', () => {
  test.use({timezoneId: 'Pacific/Pago_Pago'});

  test('an invoice added offline keeps its amount and due date, and gets a number', async ({
    page,
    signIn,
    server,
  }) => {
    await signIn('office');
    await goOffline(page);
    await openInvoices(page);
    await clickButton(page, 'Add invoice');
    await clickButton(page, /^Customer/);
    await page.getByRole('dialog').getByRole('searchbox').fill('camila nunez');
    await page.getByRole('radio', {name: 'Camila Núñez'}).first().click();
    await page.getByRole('textbox', {name: 'Amount'}).fill('1.234,5');
    await page.getByRole('textbox', {name: 'Due date'}).fill('2099-03-01');
    await clickButton(page, 'Save');

    await expect(
      page.getByRole('heading', {name: 'New invoice'}),
    ).toBeVisible();
    await expect(page.getByRole('group', {name: 'Details'})).toContainText(
      /\$1,234\.50.*1 Mar 2099/,
    );
    await expect(
      page.getByRole('button', {name: 'Needs connection', disabled: true}),
    ).toHaveCount(3);

    await goOnline(page);
    await expect(
      page.getByRole('heading', {name: /^Invoice #\d+/}),
    ).toBeVisible();
    expect(await readOpenInvoice(page, server)).toMatchObject({
      amount: 123450,
      dueDate: '2099-03-01',
    });
  });
});

test('the form explains an ambiguous amount and a due date too far back', async ({
  page,
  signIn,
}) => {
  await signIn('office');
  await openUnpaidInvoice(page);
  await clickButton(page, 'Edit');

  await page.getByRole('textbox', {name: 'Amount'}).fill('1.234');
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(
    'could mark thousands or decimals',
  );

  await page.getByRole('textbox', {name: 'Amount'}).fill('1234');
  await page.getByRole('textbox', {name: 'Due date'}).fill('2020-01-01');
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(
    'more than 30 days in the past',
  );
});

test('an old debt is corrected and paid, and is then locked', async ({
  page,
  signIn,
  server,
}) => {
  await signIn('office');
  await openUnpaidInvoice(page, 'Bruno Okafor');

  await clickButton(page, 'Edit');
  await page.getByRole('textbox', {name: 'Amount'}).fill('35');
  await clickButton(page, 'Save');
  await clickButton(page, 'Record payment');
  await page.getByRole('textbox', {name: 'Reference'}).fill('Receipt 81');
  await clickButton(page, 'Record');

  await expect
    .poll(() => readOpenInvoice(page, server))
    .toMatchObject({
      amount: 3500,
      paid: true,
      paymentMethod: 'cash',
      paymentReference: 'Receipt 81',
    });
  await expect(
    getButton(page, /^(Edit|Record payment|Undo payment)$/),
  ).toHaveCount(0);
});

test('a supervisor undoes a payment and voids the invoice, each with a reason', async ({
  page,
  signIn,
  server,
}) => {
  await signIn('supervisor');
  await openInvoices(page);
  await page.getByRole('radio', {name: /^Paid/}).click();
  await getButton(page, /Invoice #\d+ Paid/)
    .first()
    .click();

  for (const [action, reason] of [
    ['Undo payment', 'Charged back'],
    ['Void invoice', 'Billed twice'],
  ]) {
    await clickButton(page, action);
    await page.getByRole('textbox', {name: 'Reason'}).fill(reason);
    await page.getByRole('dialog').getByRole('button', {name: action}).click();
    await expect(page.getByRole('group', {name: 'Details'})).toContainText(
      reason,
    );
  }

  await expect
    .poll(() => readOpenInvoice(page, server))
    .toMatchObject({paid: false, voided: true, reversalReason: 'Billed twice'});
});

test("Load older fetches a customer's invoices that have left the device", async ({
  page,
  signIn,
  server,
}) => {
  const customer = buildCustomer();
  const invoice = buildInvoice({
    customerId: customer.id,
    paid: true,
    paidAt: PAST_INSTANT,
    finishedAt: PAST_INSTANT,
  });
  await server.insert({customers: [customer], invoices: [invoice]});
  await signIn('office');
  await page.goto(`customers/${customer.id}`);
  await clickButton(page, 'See all invoices');
  await expect(page.getByText('No invoices match')).toBeVisible();

  await clickButton(page, 'Load older');

  await expect(page.getByTestId('invoice-card')).toContainText(
    'Due 10 Jan 2020',
  );
});
