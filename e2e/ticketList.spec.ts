import type {Page} from '@playwright/test';
import {compareWorkOrders} from '../domain/workOrders/filterWorkOrders';
import {clickButton} from './support/controls';
import {expect, test} from './support/test';

function getRows(page: Page) {
  return page.getByRole('button', {name: /#\d+/});
}

test.beforeEach(async ({page, signIn}) => {
  await signIn('technician');
  await page.getByRole('tab', {name: 'Tickets'}).click();
});

test('"Mine" combines with a state', async ({page, server}) => {
  const startedTickets = await server.context.records.find(
    'tickets',
    'state',
    'in_progress',
  );

  await page.getByRole('radio', {name: 'In progress'}).click();
  await expect(getRows(page)).toHaveText([/Camila Núñez/]);

  await page.getByRole('checkbox', {name: 'Mine'}).click();
  await expect(getRows(page)).toHaveCount(startedTickets.length);
});

test('the search finds a ticket by customer, category or number', async ({
  page,
  server,
}) => {
  const {records} = server.context;
  const closedTickets = await records.find('tickets', 'state', 'closed');
  const [closedTicket] = closedTickets.sort(compareWorkOrders);
  await clickButton(page, 'Search');
  const searchField = page.getByRole('searchbox');

  await searchField.pressSequentially('nunez camila');
  await expect(getRows(page)).toHaveText([/Camila Núñez/]);

  await searchField.fill('pickup');
  await expect(getRows(page).first()).toContainText('Elena Rossi');

  await searchField.fill(`#${closedTicket.number}`);
  await expect(getRows(page)).toHaveText([
    new RegExp(`#${closedTicket.number}.*Closed`),
  ]);
});
