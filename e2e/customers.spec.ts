import type {Page} from '@playwright/test';
import {buildCustomer} from '../server/__tests__/support/buildRecords';
import {findDemoCustomer} from './support/customers';
import {goOffline, goOnline, setLocation} from './support/device';
import {expect, test} from './support/test';

async function editPhone(page: Page, phone: string) {
  await page.getByRole('button', {name: 'Edit customer'}).click();
  await page.getByRole('textbox', {name: 'Phone'}).fill(phone);
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(
    page.getByText(phone).filter({visible: true}).first(),
  ).toBeVisible();
}

test('Acceptance check 2: Customer edit', async ({page, server, signIn}) => {
  const {customer} = await findDemoCustomer(server, 'Camila Núñez');
  const fetchCustomer = () =>
    server.context.records.get('customers', customer.id);
  await signIn('technician');
  await page.getByRole('tab', {name: 'Customers'}).click();
  await page.getByRole('searchbox').fill('nunez camila');
  await page.getByRole('button', {name: 'Camila Núñez'}).click();

  await editPhone(page, '555-0199');

  await expect.poll(fetchCustomer).toMatchObject({phone: '555-0199'});
  const {updatedAt} = (await fetchCustomer())!;
  expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(customer.updatedAt));
});

test('Acceptance check 10: Conflict', async ({
  page,
  server,
  signIn,
  connectApi,
}) => {
  const {customer} = await findDemoCustomer(server, 'Bruno Okafor');
  const fetchCustomer = () =>
    server.context.records.get('customers', customer.id);
  const office = await connectApi('office');
  await signIn('technician');
  await page.getByRole('tab', {name: 'Customers'}).click();
  await goOffline(page);
  await office.patch(`/customers/${customer.id}`, {
    phone: '555-0100',
    address: '9 New Road',
    baseUpdatedAt: customer.updatedAt,
  });
  await page.getByRole('searchbox').fill('okafor');
  await page.getByRole('button', {name: 'Bruno Okafor'}).click();
  await editPhone(page, '555-0190');

  await goOnline(page);
  await page.getByRole('button', {name: 'Review', exact: true}).click();

  await expect(page.getByRole('radio', {name: 'Conflicts 1'})).toBeChecked();
  await expect(
    page.getByRole('row', {name: 'Phone'}).getByRole('cell'),
  ).toHaveText(['555-0100', '555-0190']);
  expect(await fetchCustomer()).toMatchObject({phone: '555-0100'});

  await page.getByRole('button', {name: 'Reapply'}).click();

  await expect
    .poll(fetchCustomer)
    .toMatchObject({phone: '555-0190', address: '9 New Road'});
  await expect(page.getByRole('radio', {name: 'Conflicts 0'})).toBeVisible();
});

test('search finds a customer offline by each identifier, within the status filter', async ({
  page,
  server,
  signIn,
}) => {
  const {customer, ftth} = await findDemoCustomer(server, 'Camila Núñez');
  const searchTexts = [
    customer.document.replace(/\D/g, ''),
    '+1 (202) 555-0109',
    'c.nunez',
    ftth.onuSerial.toLowerCase(),
  ];
  await signIn('technician');
  await page.getByRole('tab', {name: 'Customers'}).click();
  await goOffline(page);

  for (const text of searchTexts) {
    await page.getByRole('searchbox').fill('no such customer');
    await expect(page.getByText('No customers match')).toBeVisible();
    await page.getByRole('searchbox').fill(text);
    await expect(page.getByTestId('customer-card')).toHaveText([
      /Camila Núñez/,
    ]);
  }
  await page.getByRole('radio', {name: 'Suspended'}).click();
  await expect(page.getByText('No customers match')).toBeVisible();
});

test('a new customer with a known document number is saved after a warning', async ({
  page,
  server,
  signIn,
}) => {
  const {customer} = await findDemoCustomer(server, 'Camila Núñez');
  await signIn('office');
  await page.goto('customers/form');
  await page.getByRole('textbox', {name: 'Name'}).fill('Núñez Bakery');
  await page
    .getByRole('textbox', {name: 'Document'})
    .fill(customer.document.replace(/\D/g, ' '));

  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByRole('dialog')).toContainText(
    'Camila Núñez already has this document number.',
  );
  await page.getByRole('button', {name: 'Save anyway'}).click();
  await expect(page.getByRole('heading', {name: 'Núñez Bakery'})).toBeVisible();
});

test('setting the location shows the accuracy and how far the pin moves', async ({
  page,
  server,
  signIn,
}) => {
  const customer = buildCustomer({lat: 10, lng: 20});
  await server.insert({customers: [customer]});
  await signIn('technician');
  await page.goto(`customers/${customer.id}`);
  await setLocation(page, {lat: 10.001, lng: 20, accuracy: 80});

  await page.getByRole('button', {name: 'Set location from device'}).click();

  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('±80 m');
  await expect(dialog).toContainText('Accuracy is worse than 50 m');
  await expect(dialog).toContainText('This moves the saved pin by 111 m');
  await dialog.getByRole('button', {name: 'Replace location'}).click();
  await expect
    .poll(() => server.context.records.get('customers', customer.id))
    .toMatchObject({lat: 10.001, lng: 20});
});

test('a denied location permission is explained', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const {customer} = await findDemoCustomer(server, 'Camila Núñez');
  await signIn('technician');
  await page.goto(`customers/${customer.id}`);
  await context.clearPermissions();
  await context.grantPermissions([]);

  await page.getByRole('button', {name: 'Set location from device'}).click();

  await expect(page.getByRole('dialog')).toContainText(
    'Open the site settings',
  );
});

test('"Route to address" falls back to the address text', async ({
  page,
  server,
  signIn,
}) => {
  const customer = buildCustomer({address: 'Rua São João, 12 #3'});
  await server.insert({customers: [customer]});
  const openedUrls: string[] = [];
  await page.exposeFunction('recordOpenedUrl', (url: string) =>
    openedUrls.push(url),
  );
  await page.addInitScript('window.open = url => window.recordOpenedUrl(url)');
  await signIn('technician');
  await page.goto(`customers/${customer.id}`);

  await page.getByRole('button', {name: 'Route to address'}).click();

  await expect
    .poll(() =>
      openedUrls.map(url => new URL(url).searchParams.get('destination')),
    )
    .toEqual(['Rua São João, 12 #3']);
});
