import {
  clickButton,
  fillField,
  getCard,
  getVisibleText,
  pickOption,
} from './support/controls';
import {
  DESK_VIEWPORT,
  goOffline,
  goOnline,
  setLocation,
} from './support/device';
import {expect, test} from './support/test';
import {confirmTransition, drawSignature, SITE} from './support/tickets';

test('a feasibility request becomes an installed customer', async ({
  page,
  signIn,
  openDevice,
  connectApi,
}) => {
  const desk = await openDevice('office', {viewport: DESK_VIEWPORT});
  const api = await connectApi('supervisor');

  async function fetchRequest() {
    const {body} = await api.get('/feasibilities');
    return body.items.find(request => request.name === 'Noor Rahman');
  }

  async function fetchCustomerRecords(path: string) {
    const {customerId} = await fetchRequest();
    return (await api.get(path, {customerId})).body.items;
  }

  await test.step('the office creates the request from a pasted link', async () => {
    await desk.getByRole('tab', {name: 'Tickets'}).click();
    await desk.getByRole('radio', {name: 'Feasibility'}).click();
    await clickButton(desk, 'New request');
    await fillField(desk, 'Name', 'Noor Rahman');
    await fillField(desk, 'Phone', '555-0188');
    await fillField(desk, 'Address', '12 Ferry Road');
    await fillField(desk, 'Coordinates', 'https://maps.app.goo.gl/a1B2c3D4');
    await clickButton(desk, 'Save');
    await expect(
      getVisibleText(desk, /This link holds no coordinates/),
    ).toBeVisible();
    await fillField(
      desk,
      'Coordinates',
      'https://maps.google.com/?q=-23.55052,-46.63331',
    );
    await clickButton(desk, 'Save');
    await expect.poll(fetchRequest).toMatchObject(SITE);
  });

  await test.step('the technician surveys it offline', async () => {
    await signIn('technician');
    await setLocation(page, SITE);
    await goOffline(page);
    await page.getByRole('tab', {name: 'More'}).click();
    await clickButton(page, /^Feasibility/);
    await clickButton(page, /^Noor Rahman/);
    await expect(getCard(page, 'Nearest splitter boxes')).toContainText(
      /m away.*\d+ of \d+ free/,
    );
    await clickButton(page, 'Start');
    await clickButton(page, 'Tap to sign');
    await drawSignature(page);
    await confirmTransition(page, 'Feasible');
    await goOnline(page);
  });

  await test.step('the office converts it', async () => {
    await clickButton(desk, 'Convert');
    await fillField(desk, 'Plan', 'Fibre 500');
    await pickOption(desk, 'Technician', 'Luis Ortega');
    await clickButton(desk, 'Convert');
    await expect(getCard(desk, 'Converted')).toBeVisible();
    await expect(
      desk.getByRole('button', {name: 'Convert', exact: true}),
    ).toBeHidden();
    await expect
      .poll(fetchRequest)
      .toMatchObject({customerId: expect.any(String)});
  });

  await test.step('the technician installs and activates the service', async () => {
    await page.goto('tickets');
    await clickButton(page, /^Installation Noor Rahman/);
    await clickButton(page, 'Start');
    await clickButton(page, 'Finish');
    await fillField(page, 'Resolution', 'Installed the ONU.');
    await clickButton(page, 'Tap to sign');
    await drawSignature(page);
    await clickButton(page, 'Finish');
    await clickButton(page, 'Service Fibre 500');
    await clickButton(page, 'Edit service');
    await pickOption(page, 'Status', 'Active');
    await clickButton(page, 'Save');

    await expect
      .poll(() => fetchCustomerRecords('/services'))
      .toMatchObject([{plan: 'Fibre 500', status: 'active', ...SITE}]);
    expect(await fetchCustomerRecords('/tickets')).toMatchObject([
      {category: 'Installation', state: 'closed'},
    ]);
  });
});
