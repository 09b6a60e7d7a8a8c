import {getDemoOperatorId} from '../dev/demo/admin';
import {AUDIT_PAGE_SIZE} from '../domain/admin/endpoints';
import {PNG_BYTES} from '../server/__tests__/support/buildRecords';
import {openAdministration} from './support/admin';
import {
  chooseFile,
  clickButton,
  fillField,
  getCard,
  getVisibleText,
  pickOption,
} from './support/controls';
import {expect, test} from './support/test';
import {createAssignedTicket} from './support/tickets';

test.describe('the owner', () => {
  test.beforeEach(async ({page, signIn}) => {
    await signIn('owner');
    await openAdministration(page);
  });

  test('edits the company profile, except a currency that invoices use', async ({
    page,
    server,
  }) => {
    await clickButton(page, /^Company profile/);
    await fillField(page, 'Company name', 'Ridge Fibre');
    await chooseFile(page, 'Choose logo', {
      name: 'logo.png',
      mimeType: 'image/png',
      buffer: PNG_BYTES,
    });
    await expect(page.getByRole('img', {name: 'Logo'})).toBeVisible();
    await expect(
      page.getByRole('button', {name: 'Currency: USD'}),
    ).toBeDisabled();
    await clickButton(page, /^Time zone: /);
    await page.getByRole('searchbox').fill('são paulo');
    await page.getByRole('radio', {name: 'America/Sao Paulo'}).click();
    await clickButton(page, 'Save');

    await expect.poll(server.context.records.getCompany).toMatchObject({
      name: 'Ridge Fibre',
      timeZone: 'America/Sao_Paulo',
      logoKey: expect.any(String),
    });
  });

  test('creates a permission group', async ({page, server}) => {
    await clickButton(page, /^Permission groups/);
    await clickButton(page, 'Add group');
    await fillField(page, 'Name', 'Cashier');
    await page.getByRole('switch', {name: 'Record payments'}).click();
    await clickButton(page, 'Save');

    await expect(page.getByRole('button', {name: /^Cashier/})).toBeVisible();
    expect(
      await server.context.records.list('permission-groups'),
    ).toContainEqual(
      expect.objectContaining({
        name: 'Cashier',
        perms: ['invoice.view', 'invoice.pay'],
      }),
    );
  });

  test('cannot remove the last administrator from the group', async ({
    page,
  }) => {
    await clickButton(page, /^Permission groups/);
    await clickButton(page, /^Owner/);
    await page.getByRole('switch', {name: /^Administer/}).click();
    await clickButton(page, 'Save');
    await clickButton(page.getByRole('dialog'), 'Save');

    await expect(
      getVisibleText(page, /needs one active administrator/),
    ).toBeVisible();
  });

  test('returns to More after giving up administration', async ({
    page,
    connectApi,
  }) => {
    const owner = await connectApi('owner');
    await owner.post('/operators', {
      name: 'Ines Mota',
      email: 'ines@valleyfibre.example',
      groupId: owner.operator.groupId,
    });
    await clickButton(page, /^Operators/);
    await clickButton(page, /^Olivia Park/);
    await clickButton(page, 'Edit');
    await pickOption(page, 'Permission group', 'Office');
    await clickButton(page, 'Save');
    await clickButton(page.getByRole('dialog'), 'Save');

    await expect(page.getByRole('button', {name: 'Sign out'})).toBeVisible();
    await expect(
      page.getByRole('button', {name: 'Administration'}),
    ).toBeHidden();
  });

  test('adds a stock group with a serialized product', async ({page}) => {
    await clickButton(page, /^Stock groups and products/);
    await clickButton(page, 'Add stock group');
    await fillField(page, 'Name', 'Van 3');
    await clickButton(page, 'Save');
    await clickButton(page, /^Van 3/);
    await clickButton(page, 'Add product');
    await fillField(page, 'Name', 'Mesh router');
    await fillField(page, 'SKU', 'MESH-1');
    await page.getByRole('switch', {name: 'Tracked by serial'}).click();
    await fillField(page, 'Serials', 'MR-001\nMR-002');
    await clickButton(page, 'Save');

    await expect(getVisibleText(page, 'MESH-1 · 2 on hand')).toBeVisible();
  });

  test('revokes a device, which returns to sign-in', async ({
    page,
    openDevice,
  }) => {
    const phone = await openDevice('technician');
    await clickButton(page, /^Operators/);
    await clickButton(page, /^Luis Ortega/);
    const devicesCard = getCard(page, 'Signed-in devices');
    await expect(devicesCard).toContainText('Last synced');

    await clickButton(devicesCard, /^Revoke /);
    await clickButton(page.getByRole('dialog'), 'Revoke');

    await expect(devicesCard).toContainText('Not signed in on any device');
    await phone.reload();
    await expect(
      phone.getByRole('textbox', {name: 'Work e-mail'}),
    ).toBeVisible();
  });

  test("hands over a deactivated technician's work and stock", async ({
    page,
    connectApi,
  }) => {
    const technician = await connectApi('technician');
    const owner = await connectApi('owner');
    const ticket = await createAssignedTicket(owner);
    await clickButton(page, /^Operators/);
    await clickButton(page, /^Luis Ortega/);
    await clickButton(page, 'Deactivate');
    await pickOption(page, 'Tickets and requests go to', 'Priya Nair');
    await pickOption(page, 'Stock goes to', 'Warehouse');
    await clickButton(page, 'Deactivate');
    await expect(page.getByRole('button', {name: 'Reactivate'})).toBeVisible();

    const {stockGroupId} = technician.operator;
    const products = await owner.get('/products', {stockGroupId});
    const {body: handedOverTicket} = await owner.get(`/tickets/${ticket.id}`);
    expect(handedOverTicket.assigneeId).toBe(
      getDemoOperatorId('secondTechnician'),
    );
    expect(new Set(products.body.items.map(item => item.quantity))).toEqual(
      new Set([0]),
    );
    expect((await technician.get('/tickets')).status).toBe(401);
  });
});

test('the overall audit log filters and loads older entries', async ({
  page,
  signIn,
  connectApi,
}) => {
  const owner = await connectApi('owner');
  const createCustomer = (name: string) => owner.post('/customers', {name});
  await createCustomer('Irene Vidal');
  await Promise.all(
    Array(AUDIT_PAGE_SIZE).fill('Later Customer').map(createCustomer),
  );
  await owner.post('/stock-groups', {name: 'Van 3'});
  await signIn('supervisor');
  await page.getByRole('tab', {name: 'More'}).click();
  await clickButton(page, 'Audit log');
  await expect(getVisibleText(page, 'New stock group')).toBeVisible();

  await page.getByRole('radio', {name: 'Customers'}).click();
  await expect(getVisibleText(page, 'New stock group')).toBeHidden();
  await clickButton(page, 'Load older');

  await expect(getVisibleText(page, 'Irene Vidal').first()).toBeVisible();
});

test("a customer's audit log shows who changed the phone number", async ({
  page,
  signIn,
  connectApi,
}) => {
  const office = await connectApi('office');
  const {body} = await office.post('/customers', {
    name: 'Irene Vidal',
    phone: '555-0101',
  });
  const {id, updatedAt} = body.item;
  await office.patch(`/customers/${id}`, {
    phone: '555-0199',
    baseUpdatedAt: updatedAt,
  });
  await office.post('/customers', {name: 'Another Customer'});
  await signIn('supervisor');

  await page.goto(`customers/${id}`);
  await clickButton(page, /^Audit log/);

  await expect(page.getByTestId('audit-entry')).toHaveText([
    /Customer details.*555-0101.*555-0199.*Marta Lima/,
    /New customer.*Irene Vidal/,
  ]);
});
