import {clickButton, fillField, getVisibleText} from './support/controls';
import {findDemoCustomer} from './support/customers';
import {DESK_VIEWPORT, goOffline, goOnline} from './support/device';
import {expect, test} from './support/test';

const NOTE = 'Needs a ladder';
const VIEWPORTS = [{width: 390, height: 844}, DESK_VIEWPORT];
const INPUT_DIALOGS = [
  {buttonName: 'Put on hold', fieldName: 'Note', text: NOTE},
  {buttonName: 'Add meter reading', fieldName: 'Signal', text: '-21.5'},
];

for (const {buttonName, fieldName, text} of INPUT_DIALOGS) {
  test(`the "${buttonName}" dialog keeps its input when a sync removes its button`, async ({
    page,
    server,
    signIn,
    connectApi,
  }) => {
    const office = await connectApi('office');
    const {customer} = await findDemoCustomer(server, 'Camila Núñez');
    const [{id, updatedAt}] = await server.context.records.find(
      'tickets',
      'customerId',
      customer.id,
    );
    await signIn('technician');
    await goOffline(page);
    await clickButton(page, /^No signal/);
    await clickButton(page, buttonName);
    await fillField(page, fieldName, text);

    await office.post(`/tickets/${id}/transitions`, {
      to: 'cancelled',
      note: 'Duplicate report',
      baseUpdatedAt: updatedAt,
    });
    await goOnline(page);

    await expect(getVisibleText(page, 'Duplicate report')).toBeVisible();
    await expect(getVisibleText(page, 'Finish')).toBeHidden();
    await expect(page.getByRole('dialog').getByRole('textbox')).toHaveValue(
      text,
    );
  });
}

for (const viewport of VIEWPORTS) {
  test(`at width ${viewport.width}, a dialog shows only while its screen does`, async ({
    page,
    signIn,
  }) => {
    await page.setViewportSize(viewport);
    await signIn('technician');
    await clickButton(page, /^No signal/);
    await clickButton(page, /^Camila Núñez/);
    await expect(page).toHaveURL(/customers/);
    await page.goBack();
    await clickButton(page, 'Add note');
    await fillField(page, 'Note', NOTE);

    await page.goForward();
    await expect(getVisibleText(page, 'Contact details')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();

    await page.goBack();
    await expect(page.getByRole('dialog').getByRole('textbox')).toHaveValue(
      NOTE,
    );
  });
}
