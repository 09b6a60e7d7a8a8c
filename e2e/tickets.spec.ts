import {
  clickButton,
  fillField,
  getCard,
  getVisibleText,
} from './support/controls';
import {findDemoCustomer} from './support/customers';
import {goOffline, goOnline, setLocation} from './support/device';
import {expect, test} from './support/test';
import {
  confirmTransition,
  createAssignedTicket,
  createStartedTicket,
  drawSignature,
  getHistoryEntries,
  SITE,
} from './support/tickets';

test('Acceptance check 4: Offline ticket', async ({
  page,
  signIn,
  connectApi,
}) => {
  const office = await connectApi('office');
  const ticket = await createAssignedTicket(office);
  await signIn('technician');
  const pendingCount = page
    .getByTestId('sync-badge-count')
    .filter({visible: true});

  await goOffline(page);
  await clickButton(page, /^Cable cut/);
  await clickButton(page, 'Start');
  await clickButton(page, 'Back');
  await expect(pendingCount).toHaveText('1');

  await goOnline(page);
  await expect(pendingCount).toBeHidden();
  await clickButton(page, /^Cable cut/);
  await expect(getHistoryEntries(page)).toHaveText([
    /^In progress/,
    /^Assigned to Luis Ortega/,
    /^Opened/,
  ]);
  const history = await office.get('/history', {parentId: ticket.id});
  expect(history.body.items).toContainEqual(
    expect.objectContaining({fromState: 'assigned', toState: 'in_progress'}),
  );
});

test('the office reassigns a ticket and needs a note to cancel it', async ({
  page,
  signIn,
  connectApi,
}) => {
  const ticket = await createAssignedTicket(await connectApi('supervisor'));
  await signIn('office');
  await page.goto(`tickets/${ticket.id}`);

  await clickButton(page, 'Reassign');
  await page.getByRole('radio', {name: 'Priya Nair'}).click();
  await clickButton(page, 'Cancel ticket');
  await clickButton(page.getByRole('dialog'), 'Cancel ticket');
  await expect(
    getVisibleText(page, 'Say why the ticket is cancelled'),
  ).toBeVisible();
  await clickButton(page.getByRole('dialog'), 'Back');
  await confirmTransition(page, 'Cancel ticket', 'Duplicate report');

  await expect(getHistoryEntries(page)).toHaveText([
    /^Cancelled.*Duplicate report/,
    /^Assigned to Priya Nair/,
    /^Assigned to Luis Ortega/,
    /^Opened/,
  ]);
});

test.describe('finishing', () => {
  let office;
  let ticket;

  test.beforeEach(async ({page, signIn, connectApi}) => {
    office = await connectApi('office');
    ticket = await createStartedTicket(office);
    await signIn('technician');
    await clickButton(page, /^Cable cut/);
  });

  async function fetchTicketState() {
    return (await office.get(`/tickets/${ticket.id}`)).body.state;
  }

  async function fetchAttachments() {
    return (await office.get('/attachments', {parentId: ticket.id})).body.items;
  }

  async function fillFinishForm(page) {
    await clickButton(page, 'Finish');
    await fillField(page, 'Resolution', 'Spliced the drop cable.');
    await clickButton(page, 'Tap to sign');
    await drawSignature(page);
  }

  test('Acceptance check 5: Finish without signature', async ({page}) => {
    await setLocation(page, SITE);
    await clickButton(page, 'Finish');
    await fillField(page, 'Resolution', 'Spliced the drop cable.');
    await clickButton(page, 'Finish');
    await expect(getVisibleText(page, 'Signature required')).toBeVisible();

    await clickButton(page, 'Tap to sign');
    await clickButton(page, 'Save signature');
    await expect(page.getByRole('alert')).toContainText('Signature required');
    expect(await fetchTicketState()).toBe('in_progress');
  });

  test('Acceptance check 6: Finish with signature', async ({page}) => {
    await setLocation(page, SITE);
    await fillFinishForm(page);
    await clickButton(page, 'Finish');

    await expect.poll(fetchTicketState).toBe('closed');
    expect(await fetchAttachments()).toMatchObject([
      {kind: 'signature', ...SITE},
    ]);
  });

  test('a restart elsewhere keeps the draft and its signing location', async ({
    page,
  }) => {
    await setLocation(page, {...SITE, accuracy: 120});
    await fillFinishForm(page);
    await setLocation(page, {lat: -23.6, lng: -46.7});
    await page.reload();

    await expect(page.getByRole('textbox', {name: 'Resolution'})).toHaveValue(
      'Spliced the drop cable.',
    );
    await expect(getCard(page, 'Signing location')).toContainText(
      'Accuracy is worse than 50 m',
    );
    await clickButton(page, 'Finish');
    await expect.poll(fetchAttachments).toMatchObject([SITE]);
  });

  test('without a location it needs a confirmation and allows no contract', async ({
    page,
  }) => {
    await fillFinishForm(page);
    await expect(getCard(page, 'Signing location')).toContainText(
      'Location access is off',
    );
    await clickButton(page, 'Read and sign');
    await clickButton(page, 'Accept and sign');
    await drawSignature(page);
    await clickButton(page, 'Finish');
    await expect(
      getVisibleText(page, 'A contract signature needs its location'),
    ).toBeVisible();

    await clickButton(page, 'Remove contract signature');
    await clickButton(page, 'Remove');
    await clickButton(page, 'Finish');
    await clickButton(page, 'Finish anyway');
    await expect(getCard(page, 'History')).toContainText(
      'Signed without a location',
    );
    await expect
      .poll(fetchAttachments)
      .toMatchObject([{kind: 'signature', lat: null}]);
  });

  test('a contract signature carries the terms that were shown offline', async ({
    page,
  }) => {
    await setLocation(page, SITE);
    await goOffline(page);
    await fillFinishForm(page);
    await clickButton(page, 'Read and sign');
    await expect(getCard(page, 'Parties and service')).toContainText(
      'Irene Vidal',
    );
    await clickButton(page, 'Accept and sign');
    await drawSignature(page);
    await clickButton(page, 'Finish');

    const customerPath = `/customers/${ticket.customerId}`;
    const customer = await office.get(customerPath);
    await office.patch(customerPath, {
      name: 'Irene Renamed',
      baseUpdatedAt: customer.body.updatedAt,
    });
    await goOnline(page);

    await expect.poll(fetchTicketState).toBe('closed');
    const signature = (await fetchAttachments()).find(
      ({kind}) => kind === 'contract_signature',
    );
    const contract = await office.get(`/contracts/${signature.id}`);
    expect(contract.body.terms.customerName).toBe('Irene Vidal');
  });

  test('a draft can be attached after the office cancels the ticket', async ({
    page,
  }) => {
    await setLocation(page, SITE);
    await fillFinishForm(page);
    await office.post(`/tickets/${ticket.id}/transitions`, {
      to: 'cancelled',
      note: 'Duplicate report',
      baseUpdatedAt: ticket.updatedAt,
    });
    await page.goto(`tickets/${ticket.id}`);

    await clickButton(page, 'Add to ticket');
    await expect(getCard(page, 'History')).toContainText(
      'Spliced the drop cable.',
    );
    await expect.poll(fetchAttachments).toMatchObject([{kind: 'signature'}]);
  });
});

test('finishing an installation offline activates its pending service', async ({
  page,
  signIn,
  server,
}) => {
  await setLocation(page, SITE);
  await signIn('technician');
  await goOffline(page);
  await clickButton(page, /^Installation Farid Haddad/);
  await clickButton(page, 'Start');
  await page.getByRole('button', {name: 'Finish'}).press('Enter');
  await fillField(page, 'Resolution', 'Installed the drop.');
  await page.getByRole('switch', {name: 'Activate the service'}).check();
  await clickButton(page, 'Tap to sign');
  await drawSignature(page);

  await page.getByRole('button', {name: 'Finish'}).press('Enter');
  await expect(getVisibleText(page, 'Ticket closed')).toBeVisible();
  await goOnline(page);

  await expect
    .poll(
      async () =>
        (
          await findDemoCustomer(server, 'Farid Haddad')
        ).service.status,
    )
    .toBe('active');
});
