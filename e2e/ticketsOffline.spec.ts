import {
  clickButton,
  fillField,
  getCard,
  getVisibleText,
} from './support/controls';
import {
  DESK_VIEWPORT,
  goOffline,
  goOnline,
  setLocation,
  waitForServiceWorker,
} from './support/device';
import {expect, test} from './support/test';
import {
  addPhoto,
  confirmTransition,
  drawSignature,
  getHistoryEntries,
  SITE,
} from './support/tickets';

const RESOLUTION = 'Replaced 40 m of drop cable.';

test.use({serviceWorkers: 'allow'});

function countLoadedImages(card) {
  return card
    .locator('img')
    .evaluateAll(
      images => images.filter(image => image.naturalWidth > 0).length,
    );
}

async function expectFinishedTicket(page) {
  await expect(getHistoryEntries(page)).toHaveText([
    /^Closed/,
    /^In progress/,
    /^On hold.*Needs a ladder/,
    /^In progress/,
    /^Assigned to Luis Ortega/,
    /^Opened/,
  ]);
  await expect(getCard(page, 'Resolution')).toContainText(RESOLUTION);
  await expect.poll(() => countLoadedImages(getCard(page, 'Photos'))).toBe(2);
  const signatureCard = getCard(page, 'Customer signature');
  await expect.poll(() => countLoadedImages(signatureCard)).toBe(1);
  await expect(signatureCard).toContainText('-23.55052, -46.63331');
}

test('a ticket that is closed offline survives a restart and reaches the office', async ({
  page,
  signIn,
  openDevice,
  connectApi,
}) => {
  const desk = await openDevice('office', {viewport: DESK_VIEWPORT});
  const api = await connectApi('supervisor');

  async function fetchTicket() {
    const {body} = await api.get('/tickets');
    return body.items.find(ticket => ticket.category === 'Cable cut');
  }

  await test.step('the office opens and assigns the ticket', async () => {
    await desk.getByRole('tab', {name: 'Tickets'}).click();
    await clickButton(desk, 'New ticket');
    await clickButton(desk, 'Customer: Choose…');
    await desk.getByRole('searchbox').fill('gloria tan');
    await desk.getByRole('radio', {name: /^Gloria Tan 9 Station/}).click();
    await fillField(desk, 'Category', 'Cable cut');
    await fillField(desk, 'Description', 'A lorry pulled the cable down.');
    await desk.getByRole('radio', {name: 'High'}).click();
    await clickButton(desk, 'Open ticket');
    await clickButton(desk, 'Assign');
    await desk.getByRole('radio', {name: 'Luis Ortega'}).click();
    await expect
      .poll(fetchTicket)
      .toMatchObject({state: 'assigned', priority: 'high'});
  });

  await test.step('the technician works offline', async () => {
    await signIn('technician');
    await waitForServiceWorker(page);
    await setLocation(page, SITE);
    await goOffline(page);
    await clickButton(page, /^Cable cut/);
    await clickButton(page, 'Start');
    await confirmTransition(page, 'Put on hold', 'Needs a ladder');
    await clickButton(page, 'Resume');
    await clickButton(page, 'Set customer location');
    await clickButton(page, /^(Save|Replace) location/);
    await addPhoto(page, 'Camera');
    await addPhoto(page, 'Gallery');
    await expect(getCard(page, 'Photos')).toContainText('2 of 10');
    await clickButton(page, 'Finish');
    await fillField(page, 'Resolution', RESOLUTION);
    await clickButton(page, 'Tap to sign');
    await drawSignature(page);
    await clickButton(page, 'Finish');
    await expect(getVisibleText(page, 'Ticket closed')).toBeVisible();
  });

  await test.step('the app restarts offline', async () => {
    await page.reload();
    await expectFinishedTicket(page);
  });

  await test.step('the network returns', async () => {
    await goOnline(page);
    await expectFinishedTicket(desk);
    const {customerId} = await fetchTicket();
    expect((await api.get(`/customers/${customerId}`)).body).toMatchObject(
      SITE,
    );
  });
});
