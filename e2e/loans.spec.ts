import {pickOption} from './support/controls';
import {findDemoCustomer, findDemoProduct} from './support/customers';
import {goOffline, goOnline} from './support/device';
import {expect, test} from './support/test';

test('a unit returned faulty is no longer offered for lending', async ({
  page,
  server,
  signIn,
}) => {
  const {customer} = await findDemoCustomer(server, 'Camila Núñez');
  const router = await findDemoProduct(server, 'technician', 'RTR-AX');
  const [serial = '', ...otherSerials] = router.serials;
  await signIn('technician');
  await page.goto(`customers/${customer.id}`);
  await page.getByRole('button', {name: 'Lend equipment'}).click();
  await pickOption(page, 'Product', router.name);
  await pickOption(page, 'Serial', serial);
  await page.getByRole('button', {name: 'Lend', exact: true}).click();

  await page.getByRole('button', {name: `Return ${serial}`}).click();
  await page.getByRole('switch', {name: 'Faulty'}).click();
  await page.getByRole('button', {name: 'Return', exact: true}).click();

  await expect(page.getByText('Returned faulty')).toBeVisible();
  await page.getByRole('button', {name: 'Lend equipment'}).click();
  await pickOption(page, 'Product', router.name);
  await page.getByRole('button', {name: 'Serial:'}).click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText(
    otherSerials,
  );
});

test('an offline swap reaches the server as one change', async ({
  page,
  server,
  signIn,
}) => {
  const {service, ftth} = await findDemoCustomer(server, 'Camila Núñez');
  const onu = await findDemoProduct(server, 'technician', 'ONU-G1');
  const [newSerial = '', ...otherSerials] = onu.serials;
  await signIn('technician');
  await page.goto(`services/${service.id}`);
  await page.getByRole('button', {name: 'Swap equipment'}).click();
  await goOffline(page);

  await pickOption(page, 'Product', onu.name);
  await pickOption(page, 'Serial', newSerial);
  await page.getByRole('button', {name: 'Swap', exact: true}).click();
  await expect(page.getByRole('group', {name: 'FTTH'})).toContainText(
    newSerial,
  );
  await goOnline(page);

  await expect
    .poll(() => server.context.records.get('ftth', service.id))
    .toMatchObject({
      onuSerial: newSerial,
      provisionState: 'none',
      provisionedSerial: ftth.onuSerial,
    });
  expect(await findDemoProduct(server, 'technician', 'ONU-G1')).toMatchObject({
    serials: [ftth.onuSerial, ...otherSerials].sort(),
  });
});

test('a loaned serial is traced to its customer', async ({
  page,
  server,
  signIn,
}) => {
  const {ftth} = await findDemoCustomer(server, 'Camila Núñez');
  await signIn('technician');
  await page.goto('stock/trace');

  await page
    .getByRole('searchbox', {name: 'Serial'})
    .fill(ftth.onuSerial.toLowerCase());

  await expect(
    page.getByRole('group', {name: 'Where it is now'}),
  ).toContainText('Camila Núñez');
});
