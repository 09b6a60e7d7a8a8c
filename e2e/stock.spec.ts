import type {Page} from '@playwright/test';
import {pickOption} from './support/controls';
import {findDemoCustomer, findDemoProduct} from './support/customers';
import {goOffline, goOnline} from './support/device';
import {expect, test} from './support/test';

async function saveOutMove(page: Page, quantity: number) {
  await page.getByRole('radio', {name: 'Out', exact: true}).click();
  await page.getByRole('textbox', {name: 'Quantity'}).fill(String(quantity));
  await page.getByRole('button', {name: 'Save'}).click();
}

test('Acceptance check 8: Stock limit', async ({page, server, signIn}) => {
  await signIn('technician');
  await page.getByRole('tab', {name: 'More'}).click();
  await page.getByRole('button', {name: /^Stock/}).click();
  await page.getByRole('button', {name: 'Power supply 12 V'}).click();
  await expect(page.getByTestId('product-quantity')).toHaveText('2');
  await page.getByRole('button', {name: 'New movement'}).click();

  await saveOutMove(page, 3);

  await expect(page.getByText('Exceeds stock', {exact: true})).toBeVisible();
  expect(await findDemoProduct(server, 'technician', 'PSU-12')).toMatchObject({
    quantity: 2,
  });
});

test('of two phones that take the last items, the second is refused', async ({
  page,
  server,
  signIn,
  openDevice,
}) => {
  const fetchProduct = () => findDemoProduct(server, 'technician', 'PSU-12');
  const product = await fetchProduct();
  await signIn('technician');
  const secondPage = await openDevice('technician');
  for (const device of [page, secondPage]) {
    await device.goto(`stock/products/${product.id}`);
    await device.getByRole('button', {name: 'New movement'}).click();
    await goOffline(device);
    await saveOutMove(device, 2);
    await expect(device.getByTestId('product-quantity')).toHaveText('0');
  }

  await goOnline(page);
  await expect.poll(fetchProduct).toMatchObject({quantity: 0});
  await goOnline(secondPage);
  await secondPage.goto('sync');

  await expect(secondPage.getByTestId('queued-change')).toContainText(
    'Exceeds stock',
  );
  expect(await fetchProduct()).toMatchObject({quantity: 0});
});

test('a serial received and transferred offline arrives under the same SKU', async ({
  page,
  server,
  signIn,
}) => {
  const product = await findDemoProduct(server, 'technician', 'ONU-G1');
  await signIn('technician');
  await page.goto(`stock/products/${product.id}`);
  await page.getByRole('button', {name: 'New movement'}).click();
  await goOffline(page);

  await page.getByRole('radio', {name: 'In', exact: true}).click();
  await page
    .getByRole('textbox', {name: 'Serials'})
    .fill('ZTEGC0000001\nZTEGC0000002');
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('button', {name: 'New movement'}).click();
  await page.getByRole('radio', {name: 'Transfer'}).click();
  await pickOption(page, 'Serial', 'ZTEGC0000002');
  await pickOption(page, 'To stock group', 'Van 2');
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByText('Sent to Van 2')).toBeVisible();
  await goOnline(page);

  await expect
    .poll(() => findDemoProduct(server, 'secondTechnician', 'ONU-G1'))
    .toMatchObject({serials: expect.arrayContaining(['ZTEGC0000002'])});
});

test('"Load older" adds the movements that the device does not keep', async ({
  page,
  server,
  signIn,
}) => {
  const product = await findDemoProduct(server, 'technician', 'CBL-DROP');
  await signIn('technician');
  await page.goto(`stock/products/${product.id}`);
  await expect(page.getByTestId('stock-move-card')).toHaveCount(1);

  await page.getByRole('button', {name: 'Load older'}).click();

  await expect(page.getByText('Storm repairs')).toBeVisible();
});

test('material taken out from a ticket shows on the ticket', async ({
  page,
  server,
  signIn,
}) => {
  const {customer} = await findDemoCustomer(server, 'Camila Núñez');
  const tickets = await server.context.records.find(
    'tickets',
    'customerId',
    customer.id,
  );
  const ticket = tickets.find(({state}) => state === 'in_progress')!;
  await signIn('technician');
  await page.goto(`tickets/${ticket.id}`);
  // The cards above the button load later and move it.
  await expect(
    page.getByRole('button', {name: 'Call', exact: true}),
  ).toBeVisible();
  await expect(page.getByText('Other open tickets on this box')).toBeVisible();

  await page.getByRole('button', {name: 'Add material'}).click();
  await pickOption(page, 'Product', 'Drop cable');
  await page.getByRole('textbox', {name: 'Quantity'}).fill('40');
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByRole('group', {name: 'Materials'})).toContainText(
    '× 40',
  );
  await expect
    .poll(() => findDemoProduct(server, 'technician', 'CBL-DROP'))
    .toMatchObject({quantity: 560});
});
