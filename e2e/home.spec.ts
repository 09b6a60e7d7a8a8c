import {DEMO_LOGINS} from '../dev/demo/logins';
import {parseSignInMessage} from '../dev/server/startInbox';
import {getCard} from './support/controls';
import {goOffline} from './support/device';
import {revokePermission} from './support/permissions';
import {requestCode} from './support/session';
import {expect, test} from './support/test';

test('Acceptance check 1: Sign-in', async ({page, server}) => {
  await revokePermission(server, 'office', 'map.view');
  const activeCustomers = await server.context.records.find(
    'customers',
    'status',
    'active',
  );
  const {email} = DEMO_LOGINS.office;

  await requestCode(page, email);
  const {link} = parseSignInMessage(await server.inbox.waitForMessage(email));
  await page.goto(link);
  await page.getByRole('link', {name: 'Continue in this browser'}).click();

  await expect(
    getCard(page, 'Customers').getByRole('button', {
      name: `Active: ${activeCustomers.length}`,
    }),
  ).toBeVisible();
  await expect(getCard(page, 'Open tickets')).toBeVisible();
  await expect(getCard(page, /invoices$/)).toContainText('still to collect');
  await expect(page.getByRole('tab')).toContainText([
    'Home',
    'Customers',
    'Tickets',
    'More',
  ]);
  await expect(page.getByRole('tab')).toHaveCount(4);
});

test('each invoice figure opens a list with the same count and sum, offline too', async ({
  page,
  signIn,
}) => {
  await signIn('office');
  await goOffline(page);

  for (const label of ['Due', 'Overdue', 'Older arrears']) {
    const entry = page.getByRole('button', {name: new RegExp(`^${label} · `)});
    const [, count, amount] = (await entry.getAttribute('aria-label')).match(
      /· (\d+): (.+)/,
    );
    await entry.click();

    const summary = page.getByTestId('invoice-summary');
    await expect(summary).toContainText(amount);
    await expect(
      summary.getByText(new RegExp(`^${count} invoices?$`)),
    ).toBeVisible();
    await page.getByRole('button', {name: 'Back'}).click();
  }
});

test('a customer figure opens the customers with that status', async ({
  page,
  signIn,
  server,
}) => {
  const {length: count} = await server.context.records.find(
    'customers',
    'status',
    'suspended',
  );
  await signIn('office');

  await page.getByRole('button', {name: `Suspended: ${count}`}).click();

  await expect(page.getByRole('radio', {name: 'Suspended'})).toBeChecked();
});

test('a ticket figure opens the tickets in that state', async ({
  page,
  signIn,
  server,
}) => {
  const {length: count} = await server.context.records.find(
    'tickets',
    'state',
    'in_progress',
  );
  await signIn('office');

  await page.getByRole('button', {name: `In progress: ${count}`}).click();

  await expect(page.getByRole('radio', {name: 'In progress'})).toBeChecked();
  await expect(page.getByRole('button', {name: /#\d+/})).toHaveCount(count);
});

test('a technician has My day and no invoice card', async ({page, signIn}) => {
  await signIn('technician');

  await expect(getCard(page, 'My day')).toContainText('Camila Núñez');
  await expect(getCard(page, 'Open tickets')).toBeVisible();
  await expect(getCard(page, /invoices$/)).toHaveCount(0);
});

test('without dashboard.view, Home is My day alone', async ({
  page,
  signIn,
  server,
}) => {
  await revokePermission(server, 'technician', 'dashboard.view');
  await signIn('technician');

  await expect(getCard(page, 'My day')).toBeVisible();
  await expect(page.getByRole('group')).toHaveCount(1);
});

test('a group with neither indicators nor work gets shortcuts', async ({
  page,
  signIn,
  server,
}) => {
  for (const permission of [
    'dashboard.view',
    'ticket.view',
    'feasibility.view',
  ] as const) {
    await revokePermission(server, 'technician', permission);
  }
  await signIn('technician');

  await page.getByRole('button', {name: 'Stock'}).click();

  await expect(page).toHaveURL('stock');
});
