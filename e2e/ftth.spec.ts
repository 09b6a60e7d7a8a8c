import type {Page} from '@playwright/test';
import {startSimulatedOlt} from '../dev/olt/startSimulatedOlt';
import type {LocalServer} from '../dev/server/startLocalServer';
import {clickButton, getButton} from './support/controls';
import {goOffline, goOnline} from './support/device';
import {expect, test} from './support/test';

const NEW_SERIAL = 'HWTC0A1B2C3D';

async function findLine({context: {records}}: LocalServer, name: string) {
  const customers = await records.list('customers');
  const customerId = customers.find(customer => customer.name === name)!.id;
  const [service] = await records.find('services', 'customerId', customerId);
  const [ticket] = await records.find('tickets', 'customerId', customerId);
  return {...(await records.get('ftth', service.id))!, ticketId: ticket?.id};
}

async function openFtthCard(page: Page, serviceId: string) {
  await page.goto(`services/${serviceId}`);
  const card = page.getByRole('group', {name: 'FTTH'});
  await expect(card).toBeVisible();
  return card;
}

test('a technician picks a port and a detected ONU, then provisions the line', async ({
  page,
  server,
  simulators,
  signIn,
}) => {
  simulators.huawei.plant.connectOnu({serial: NEW_SERIAL, ponPort: '0/1/0'});
  const line = await findLine(server, 'Farid Haddad');
  await signIn('technician');
  const card = await openFtthCard(page, line.id);

  await clickButton(card, 'Edit FTTH');
  await clickButton(page, /^Splitter box:/);
  await page.getByRole('radio', {name: 'CTO-001'}).click();
  await page.getByRole('radio', {name: 'Port 12, free'}).click();
  await clickButton(page, 'Pick from the OLT');
  await clickButton(page, new RegExp(NEW_SERIAL));
  await clickButton(page, 'Save');
  await clickButton(card, 'Provision');

  await expect(
    page.getByText(`ONU ${NEW_SERIAL} is authorised on VLAN 210`),
  ).toBeVisible();
  expect(
    simulators.huawei.plant.findBySerial(NEW_SERIAL)?.servicePorts,
  ).toHaveLength(1);
});

test('a swap confirms the old serial and explains an undetected ONU', async ({
  page,
  server,
  simulators,
  signIn,
}) => {
  const {plant, behavior} = simulators.huawei;
  behavior.replyDelayMs = 0;
  const line = await findLine(server, 'Gloria Tan');
  await signIn('technician');
  const card = await openFtthCard(page, line.id);
  await clickButton(card, 'Edit FTTH');
  await page
    .getByRole('textbox', {name: 'ONU serial'})
    .fill('485754430a1b2c3d');
  await clickButton(page, 'Save');

  await clickButton(card, 'Provision');
  await expect(
    page.getByText(`Remove the old ONU ${line.onuSerial}?`),
  ).toBeVisible();
  await clickButton(page, 'Replace ONU');
  await expect(
    page
      .getByRole('dialog')
      .getByText(`The OLT does not see ONU ${NEW_SERIAL}`),
  ).toBeVisible();
  await page.keyboard.press('Escape');

  plant.connectOnu({serial: NEW_SERIAL, ponPort: '0/1/0'});
  await clickButton(card, 'Provision');
  await clickButton(page, 'Replace ONU');
  await clickButton(page, 'Done');
  await expect(card).toContainText('Provisioned');
  expect(plant.findBySerial(line.onuSerial)).toBeUndefined();
});

test('info collected from a ticket locates the fault and shows on the service', async ({
  page,
  server,
  simulators,
  signIn,
}) => {
  simulators.huawei.behavior.replyDelayMs = 0;
  const line = await findLine(server, 'Camila Núñez');
  await signIn('technician');
  await page.goto(`tickets/${line.ticketId}`);
  const card = page.getByRole('group', {name: 'Collected info'});
  await clickButton(card, 'Collect info');

  await expect(card).toContainText(/−28\.4.*Bad/);
  await expect(card).toContainText("Likely this customer's drop.");
  await expect(getButton(card, /Daniel Weber/)).toBeVisible();
  await expect(await openFtthCard(page, line.id)).toContainText('−28.4');
});

test('offline, a meter reading and a freed port are queued while the OLT actions are disabled', async ({
  page,
  server,
  signIn,
}) => {
  const line = await findLine(server, 'Camila Núñez');
  await signIn('technician');
  const card = await openFtthCard(page, line.id);
  await goOffline(page);
  await expect(getButton(card, 'Collect info Needs connection')).toBeDisabled();
  await expect(getButton(card, 'Provision Needs connection')).toBeDisabled();

  await clickButton(card, 'Add meter reading');
  await page.getByRole('textbox', {name: 'Signal'}).fill('-26,3');
  await clickButton(page, 'Save');
  await expect(card).toContainText(/−26\.3.*Marginal/);

  await clickButton(card, 'Edit FTTH');
  await page.getByRole('radio', {name: 'Port 2, used'}).click();
  await expect(page.getByText('Bruno Okafor has port 2')).toBeVisible();
  await clickButton(page, 'Free up port 2');
  await expect(page.getByRole('radio', {name: 'Port 2, free'})).toBeChecked();
  await clickButton(page, 'Save');
  await expect(card).toContainText('CTO-001 · Port 2');

  await goOnline(page);
  await expect
    .poll(() => findLine(server, 'Camila Núñez'))
    .toMatchObject({port: 2, signalDbm: -26.3});
});

test('a request on a manual OLT waits for an operator', async ({
  page,
  server,
  signIn,
}) => {
  const line = await findLine(server, 'Gloria Tan');
  await signIn('technician');
  const card = await openFtthCard(page, line.id);
  await clickButton(card, 'Provision');
  await expect(card).toContainText('Requested');
  await clickButton(card, 'Mark as done');
  await expect(card).toContainText('Provisioned');
});

test('an owner adds an old OLT, tests it and resets its host key', async ({
  page,
  signIn,
}) => {
  const olt = await startSimulatedOlt({
    vendor: 'huawei',
    legacyAlgorithms: true,
  });
  const {host, port, username, password} = olt.settings;
  const fields = {
    Name: 'East MA5608T',
    Address: host,
    'SSH port': String(port),
    Username: username,
    Password: password,
  };
  try {
    await signIn('owner');
    await page.goto('admin/olts');
    await clickButton(page, 'Add OLT');
    for (const [label, value] of Object.entries(fields)) {
      await page.getByLabel(label, {exact: true}).fill(value);
    }
    await clickButton(page, 'Save');
    await clickButton(page, 'Test connection');
    await expect(page.getByText('could not agree on encryption')).toBeVisible();

    await clickButton(page, 'Edit OLT');
    await page.getByRole('switch', {name: 'Legacy SSH algorithms'}).click();
    await clickButton(page, 'Save');
    await clickButton(page, 'Test connection');
    await expect(page.getByText('Connected.', {exact: true})).toBeVisible();
    await expect(page.getByText(/^SHA256:/)).toBeVisible();

    await clickButton(page, 'Reset host key');
    await clickButton(page.getByRole('dialog'), 'Reset host key');
    await expect(page.getByText('No key is saved.')).toBeVisible();
  } finally {
    await olt.stop();
  }
});
