import {openAdministration} from './support/admin';
import {
  chooseFile,
  clickButton,
  fillField,
  getVisibleText,
  pickOption,
} from './support/controls';
import {DESK_VIEWPORT, setLocation} from './support/device';
import {expect, test} from './support/releaseTest';
import {signInWithCode} from './support/session';
import {drawSignature, getHistoryEntries, SITE} from './support/tickets';

const OWNER_EMAIL = 'ana@provider.example';
const TECHNICIAN_EMAIL = 'teo@provider.example';

const CUSTOMER_ROWS = [
  'Name,Document,Phone,Address,Plan',
  'Irene Vidal,0041,555-0101,5 Quarry Lane,Fibre 300',
  'João Prado,0042,555-0102,9 Canal Walk,Fibre 600',
];

test('the release build goes from create-owner to a closed ticket', async ({
  page: phone,
  browser,
  release,
}) => {
  const desk = await browser.newPage({viewport: DESK_VIEWPORT});

  await test.step('the owner sets up an empty server', async () => {
    await release.runScript('create-owner', [
      `--email=${OWNER_EMAIL}`,
      '--name=Ana Souza',
      '--company=Ridge Fibre',
      '--time-zone=America/Chicago',
      '--currency=USD',
    ]);
    await release.startServer();
    await signInWithCode(desk, release.inbox, OWNER_EMAIL);
    await expect(desk.getByRole('group', {name: 'First steps'})).toContainText(
      'Import customers',
    );
  });

  await test.step('the owner imports customers', async () => {
    await openAdministration(desk);
    await clickButton(desk, /^Import customers/);
    await chooseFile(desk, 'Choose file', {
      name: 'customers.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(CUSTOMER_ROWS.join('\n')),
    });
    await clickButton(desk, 'Import');
    await expect(getVisibleText(desk, 'Import complete')).toBeVisible();
  });

  await test.step('the owner adds a technician', async () => {
    await clickButton(desk, /^Operators/);
    await clickButton(desk, 'Add operator');
    await fillField(desk, 'Name', 'Teo Ruiz');
    await fillField(desk, 'E-mail', TECHNICIAN_EMAIL);
    await pickOption(desk, 'Permission group', 'Technician');
    await clickButton(desk, 'Save');
    await expect(
      getVisibleText(desk, 'Teo Ruiz can now sign in'),
    ).toBeVisible();
  });

  await test.step('the owner opens and assigns a ticket', async () => {
    await desk.getByRole('tab', {name: 'Tickets'}).click();
    await desk.getByRole('button', {name: 'New ticket'}).first().click();
    await pickOption(desk, 'Customer', 'Irene Vidal');
    await fillField(desk, 'Category', 'Cable cut');
    await clickButton(desk, 'Open ticket');
    await clickButton(desk, 'Assign');
    const assignment = desk.waitForResponse(/\/assignment$/);
    await desk.getByRole('radio', {name: 'Teo Ruiz'}).click();
    await assignment;
  });

  await test.step('the technician closes the ticket', async () => {
    await signInWithCode(phone, release.inbox, TECHNICIAN_EMAIL);
    await setLocation(phone, SITE);
    await clickButton(phone, /^Cable cut.*Irene Vidal/);
    await clickButton(phone, 'Start');
    await clickButton(phone, 'Finish');
    await fillField(phone, 'Resolution', 'Spliced the drop cable.');
    await clickButton(phone, 'Tap to sign');
    await drawSignature(phone);
    await clickButton(phone, 'Finish');
  });

  await test.step('the owner sees who closed it', async () => {
    await expect(async () => {
      await desk.reload();
      await expect(getHistoryEntries(desk).first()).toHaveText(
        /^Closed.*Teo Ruiz/,
        {timeout: 5000},
      );
    }).toPass();
  });
  await desk.close();
});
