import {pickOption} from './support/controls';
import {findDemoCustomer} from './support/customers';
import {goOffline, goOnline} from './support/device';
import {revokePermission} from './support/permissions';
import {expect, test} from './support/test';

test('Acceptance check 12: Copy password', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const {service} = await findDemoCustomer(server, 'Camila Núñez');
  const readClipboard = () =>
    page.evaluate(() => navigator.clipboard.readText());
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.clock.install();
  await signIn('technician');
  await page.goto(`services/${service.id}`);
  await expect(page.getByRole('group', {name: 'PPPoE'})).toContainText(
    '••••••••',
  );
  await goOffline(page);

  await page.getByRole('button', {name: 'Copy password'}).click();

  await expect(
    page.getByRole('alert').filter({hasText: 'Password copied'}),
  ).toBeVisible();
  expect(await readClipboard()).toBe(service.pppoePass);

  await page.clock.fastForward('01:00');

  await expect.poll(readClipboard).toBe('');
});

test('a group without service.credentials sees no password', async ({
  page,
  server,
  signIn,
}) => {
  const {service} = await findDemoCustomer(server, 'Camila Núñez');
  await revokePermission(server, 'technician', 'service.credentials');
  await signIn('technician');

  await page.goto(`services/${service.id}`);

  const card = page.getByRole('group', {name: 'PPPoE'});
  await expect(card).toContainText('c.nunez');
  await expect(card).not.toContainText('Password');
});

test('a service created and activated offline reaches the server', async ({
  page,
  server,
  signIn,
}) => {
  const {customer} = await findDemoCustomer(server, 'Camila Núñez');
  await signIn('technician');
  await page.goto(`customers/${customer.id}`);
  await page.getByRole('button', {name: 'Add service'}).click();
  await goOffline(page);

  await page.getByRole('textbox', {name: 'Plan'}).fill('Shop 600');
  await page.getByLabel('Password', {exact: true}).fill('s3cret');
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByRole('heading', {name: 'Shop 600'})).toBeVisible();
  await pickOption(page, 'Status', 'Active');
  await goOnline(page);

  await expect
    .poll(() =>
      server.context.records.find('services', 'customerId', customer.id),
    )
    .toContainEqual(
      expect.objectContaining({
        plan: 'Shop 600',
        status: 'active',
        pppoePass: 's3cret',
      }),
    );
});

test('the plan field suggests the plans in use', async ({
  page,
  server,
  signIn,
}) => {
  const {customer} = await findDemoCustomer(server, 'Camila Núñez');
  await signIn('office');
  await page.goto(`customers/${customer.id}/service-form`);
  const planField = page.getByRole('textbox', {name: 'Plan'});

  await planField.fill('300');
  await page.getByRole('radio', {name: 'Fibre 300'}).click();

  await expect(planField).toHaveValue('Fibre 300');
});

test('saving the PPPoE user of another service asks first', async ({
  page,
  server,
  signIn,
}) => {
  const {customer} = await findDemoCustomer(server, 'Bruno Okafor');
  await signIn('office');
  await page.goto(`customers/${customer.id}/service-form`);

  await page.getByRole('textbox', {name: 'Plan'}).fill('Shop 600');
  await page.getByRole('textbox', {name: 'Username'}).fill('C.Nunez');
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByRole('dialog')).toContainText(
    'A service of Camila Núñez already has this PPPoE username.',
  );
});
