import type {Page} from '@playwright/test';
import {
  buildOperator,
  buildPermissionGroup,
  buildStockGroup,
} from '../server/__tests__/support/buildRecords';
import {DESK_VIEWPORT, goOffline} from './support/device';
import {listSeriousViolations} from './support/screenChecks';
import {signInWithCode} from './support/session';
import {expect, test} from './support/test';

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', {name, level: 1, exact: true});
}

async function openCustomer(page: Page, name: string) {
  await page.getByRole('button', {name}).click();
  await expect(getHeading(page, name)).toBeVisible();
}

async function editPhone(page: Page) {
  await page.getByRole('tab', {name: 'Customers'}).click();
  await openCustomer(page, 'Adriana Conceição');
  await page
    .getByRole('group', {name: 'Contact details'})
    .getByRole('button', {name: 'Edit'})
    .click();
  await page.getByRole('textbox', {name: 'Phone'}).fill('555-0190');
}

test('a group sees only its own tabs and is refused the URLs of others', async ({
  page,
  server,
}) => {
  const group = buildPermissionGroup({perms: ['ticket.view']});
  const stockGroup = buildStockGroup();
  const operator = buildOperator({
    groupId: group.id,
    stockGroupId: stockGroup.id,
  });
  await server.insert({
    'permission-groups': [group],
    'stock-groups': [stockGroup],
    operators: [operator],
  });

  await signInWithCode(page, server.inbox, operator.email);
  await expect(page.getByRole('tab')).toHaveText([/Home/, /Tickets/, /More/]);

  await page.goto('invoices');
  await expect(page.getByText('No permission')).toBeVisible();
});

test('a wrong URL explains itself and leads back', async ({page, signIn}) => {
  await signIn('office');

  await page.goto('no/such/page');
  await expect(page.getByText('Page not found')).toBeVisible();

  await page.goto('customers/not-an-id');
  await expect(page.getByText('Record not found')).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page).toHaveURL('customers');
});

test('a list keeps its scroll position beneath a record', async ({
  page,
  signIn,
}) => {
  await signIn('office');
  await page.getByRole('tab', {name: 'Customers'}).click();
  const firstRow = page.getByRole('button', {name: 'Adriana Conceição'});
  await firstRow.hover();
  expect(await listSeriousViolations(page)).toEqual([]);
  await page.mouse.wheel(0, 2000);
  await expect(firstRow).toBeHidden();

  await page
    .getByRole('button', {name: /Active.*Up to date/})
    .last()
    .click();
  await page.getByRole('button', {name: 'Back'}).click();

  await expect(getHeading(page, 'Customers')).toBeVisible();
  await expect(page.getByRole('radio', {name: 'All'})).not.toBeInViewport();
});

test('a covered list shows a saved change on return', async ({
  page,
  signIn,
}) => {
  await signIn('office');
  await editPhone(page);
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(getHeading(page, 'Adriana Conceição')).toBeVisible();

  await page.getByRole('button', {name: 'Back'}).click();

  await expect(
    page.getByTestId('customer-card').filter({hasText: '555-0190'}),
  ).toBeVisible();
});

test("the browser's Back asks before leaving a changed form", async ({
  page,
  signIn,
}) => {
  await signIn('office');
  await editPhone(page);

  await page.goBack();
  await page.getByRole('button', {name: 'Keep editing'}).click();
  await expect(page.getByRole('textbox', {name: 'Phone'})).toHaveValue(
    '555-0190',
  );
  await expect(page).toHaveURL(/customers\/form/);

  await page.goBack();
  await page.getByRole('button', {name: 'Discard'}).click();
  await expect(
    page.getByRole('group', {name: 'Contact details'}),
  ).toContainText('555-0142');
});

test('an offline change is listed in Sync and counted at sign-out', async ({
  page,
  signIn,
}) => {
  await signIn('office');
  await goOffline(page);
  await editPhone(page);
  await page.keyboard.press('Enter');
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();

  await page
    .getByRole('button', {name: /^Sync: Offline · 1 pending change/})
    .click();
  await expect(page.getByTestId('queued-change')).toContainText(
    'Adriana Conceição',
  );
  expect(await listSeriousViolations(page)).toEqual([]);

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('tab', {name: 'More'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await expect(page.getByRole('dialog')).toContainText(
    '1 change has not reached the server',
  );
});

test('a refused form scrolls to its first invalid field', async ({
  page,
  signIn,
}) => {
  await signIn('office');
  await page.setViewportSize({width: 360, height: 560});
  await page.goto('tickets/form');
  await page.getByRole('radio', {name: 'High'}).click();
  await page.getByRole('group', {name: 'Visit'}).scrollIntoViewIfNeeded();
  const customerField = page.getByRole('button', {name: /^Customer:/});
  await expect(customerField).not.toBeInViewport();

  await page.getByRole('button', {name: 'Open ticket'}).click();

  await expect(customerField).toBeInViewport();
});

test('the theme and language survive a reload', async ({page, signIn}) => {
  await signIn('office');
  await page.getByRole('tab', {name: 'More'}).click();
  await page.getByRole('button', {name: 'Theme'}).click();
  await page.getByRole('radio', {name: 'Dark'}).click();
  await page.getByRole('button', {name: 'Language'}).click();
  expect(await listSeriousViolations(page)).toEqual([]);
  await page.getByRole('radio', {name: 'Español'}).click();
  await expect(getHeading(page, 'Más')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', {name: 'Tema'})).toContainText(
    'Oscuro',
  );
  await expect(page.getByRole('tablist')).toHaveCSS(
    'background-color',
    'rgb(30, 41, 59)',
  );
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
});

test.describe('at the desk', () => {
  test.use({viewport: DESK_VIEWPORT});
  test.beforeEach(({signIn}) => signIn('office'));

  test('a tab accepts input after the side bar returns to it', async ({
    page,
  }) => {
    for (const name of ['Customers', 'Tickets', 'Home']) {
      await page.getByRole('tab', {name}).click();
      await expect(page).toHaveURL(name.toLowerCase());
    }

    await page.getByRole('button', {name: 'Customers', exact: true}).click();

    await expect(getHeading(page, 'Customers')).toBeVisible();
  });

  test('a record stays beside its list through Back and a reload', async ({
    page,
  }) => {
    await page.getByRole('tab', {name: 'Customers'}).click();
    await openCustomer(page, 'Adriana Conceição');
    await expect(page).toHaveURL(/customers\/[0-9a-f-]{36}$/);
    await page.getByRole('searchbox').fill('okafor bruno');
    await openCustomer(page, 'Bruno Okafor');

    await page.goBack();
    await expect(getHeading(page, 'Adriana Conceição')).toBeVisible();
    await page.reload();

    await expect(page.getByRole('heading', {level: 1})).toHaveText([
      'Customers',
      'Adriana Conceição',
    ]);
    await expect(page.locator('[aria-current=true]')).toContainText(
      'Adriana Conceição',
    );
    await expect(page).toHaveTitle('Adriana Conceição · Lastspan');
    expect(await listSeriousViolations(page)).toEqual([]);
  });

  test('Back and Forward retrace a move through the side bar', async ({
    page,
  }) => {
    await page.getByRole('tab', {name: 'Customers'}).click();
    await openCustomer(page, 'Adriana Conceição');
    await page.getByRole('tab', {name: 'Tickets'}).click();
    await expect(page).toHaveURL('tickets');
    await page.getByRole('tab', {name: 'More'}).click();
    await expect(page).toHaveURL('more');
    const headings = page.getByRole('heading', {level: 1});

    await page.goBack();
    await expect(headings).toHaveText(['Tickets']);
    await page.goBack();
    await expect(headings).toHaveText(['Customers', 'Adriana Conceição']);
    await page.goForward();

    await expect(headings).toHaveText(['Tickets']);
    await expect(page.getByRole('tab', {selected: true})).toHaveText(/Tickets/);
  });

  test('the side bar and the list ask before replacing a changed form', async ({
    page,
  }) => {
    await editPhone(page);

    await page.getByRole('tab', {name: 'Tickets'}).click();
    await page.getByRole('button', {name: 'Keep editing'}).click();
    await expect(page.getByRole('heading', {level: 1})).toHaveText([
      'Customers',
      'Edit customer',
    ]);

    await page.getByRole('button', {name: 'New customer'}).click();
    await page.getByRole('button', {name: 'Discard'}).click();
    await expect(getHeading(page, 'New customer')).toBeVisible();
    await expect(page.getByRole('textbox', {name: 'Phone'})).toHaveValue('');
  });

  test('narrowing the window keeps a changed form and the tab beneath it', async ({
    page,
  }) => {
    await editPhone(page);
    await page.setViewportSize({width: 900, height: 800});
    await page.getByRole('button', {name: 'Save', exact: true}).click();

    await expect(
      page.getByRole('group', {name: 'Contact details'}),
    ).toContainText('555-0190');
    await expect(page.getByRole('navigation')).toBeHidden();
    await page.getByRole('button', {name: 'Back'}).click();
    await expect(getHeading(page, 'Customers')).toBeVisible();
  });
});
