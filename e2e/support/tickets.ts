/** Steps that ticket, feasibility and notification tests share. */
import {expect, type Locator, type Page} from '@playwright/test';
import {getDemoOperatorId} from '../../dev/demo/admin';
import type {SignedInClient} from '../../dev/server/createApiClient';
import type {Ticket} from '../../domain/tickets/records';
import {chooseFile, clickButton, fillField, getCard} from './controls';

export const SITE = {lat: -23.55052, lng: -46.63331};

export function getHistoryEntries(page: Page): Locator {
  return getCard(page, 'History').getByRole('listitem');
}

/** Opens a "Cable cut" ticket of a new customer, assigned to the demo technician. */
export async function createAssignedTicket(
  office: SignedInClient,
): Promise<Ticket> {
  const customer = await office.post('/customers', {
    name: 'Irene Vidal',
    address: '5 Quarry Lane',
  });
  const ticket = await office.post('/tickets', {
    customerId: customer.body.item.id,
    category: 'Cable cut',
    assigneeId: getDemoOperatorId('technician'),
  });
  return ticket.body.item;
}

export async function createStartedTicket(
  office: SignedInClient,
): Promise<Ticket> {
  const {id, updatedAt} = await createAssignedTicket(office);
  const {body} = await office.post(`/tickets/${id}/transitions`, {
    to: 'in_progress',
    baseUpdatedAt: updatedAt,
  });
  return body.item;
}

/** Presses a state button and confirms its dialog. */
export async function confirmTransition(
  page: Page,
  name: string,
  note = '',
): Promise<void> {
  await clickButton(page, name);
  await fillField(page, 'Note', note);
  await clickButton(page.getByRole('dialog'), name);
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Draws on the open signature screen and saves. */
export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByRole('img', {name: 'Signature pad'});
  await pad.hover({position: {x: 40, y: 160}});
  await page.mouse.down();
  const {x, y} = (await pad.boundingBox())!;
  await page.mouse.move(x + 120, y + 60, {steps: 5});
  await page.mouse.move(x + 170, y + 180, {steps: 5});
  await page.mouse.move(x + 300, y + 110, {steps: 5});
  await page.mouse.up();
  await clickButton(page, 'Save signature');
  await expect(pad).toBeHidden();
}

/** Chooses a screenshot of the page as the photo. */
export async function addPhoto(
  page: Page,
  source: 'Camera' | 'Gallery',
): Promise<void> {
  const buffer = await page.screenshot();
  await chooseFile(page, source, {
    name: 'site.png',
    mimeType: 'image/png',
    buffer,
  });
}
