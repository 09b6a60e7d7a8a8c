import {clickButton, getCard, getVisibleText} from './support/controls';
import {expect, test} from './support/test';
import {createAssignedTicket, SITE} from './support/tickets';

/** Headless Chromium has no notification area, so the page records what it would show. */
function recordSystemNotifications() {
  window.shownNotifications = [];
  window.Notification = class extends EventTarget {
    constructor(title, {body}) {
      super();
      this.text = `${title}: ${body}`;
      window.shownNotifications.push(this);
    }

    close() {}
  };
  window.Notification.permission = 'granted';
  window.Notification.requestPermission = async () => 'granted';
}

function listShownTexts(page) {
  return page.evaluate(() => window.shownNotifications.map(({text}) => text));
}

function tapLastNotification(page) {
  return page.evaluate(() =>
    window.shownNotifications.at(-1).dispatchEvent(new Event('click')),
  );
}

test.beforeEach(async ({page, server}) => {
  await server.context.database.deleteFrom('notifications').execute();
  await page.addInitScript(recordSystemNotifications);
});

test('a tapped notification opens its ticket and counts as read', async ({
  page,
  signIn,
  connectApi,
}) => {
  await signIn('technician');
  const ticket = await createAssignedTicket(await connectApi('office'));

  const unreadBell = page.getByRole('button', {
    name: 'Notifications · 1 unread',
  });
  await expect(unreadBell).toBeVisible();
  await expect
    .poll(() => listShownTexts(page))
    .toEqual(['Ticket assigned to you: Cable cut · Irene Vidal']);
  await tapLastNotification(page);

  await expect(
    getVisibleText(page, `Ticket #${ticket.number} · Normal priority`),
  ).toBeVisible();
  await clickButton(page, 'Back');
  await expect(getCard(page, 'My day')).toBeVisible();
  await expect(unreadBell).toBeHidden();
});

test('a backlog at sign-in becomes one summary that opens the inbox', async ({
  page,
  signIn,
  connectApi,
}) => {
  const office = await connectApi('office');
  await Promise.all(
    Array.from({length: 5}, () => createAssignedTicket(office)),
  );
  await signIn('technician');

  await expect
    .poll(() => listShownTexts(page))
    .toEqual(['5 new notifications: Open the inbox to see them.']);
  await tapLastNotification(page);
  await expect(getVisibleText(page, '5 unread')).toBeVisible();
  await clickButton(page, 'Mark all as read');
  await expect(getVisibleText(page, '0 unread')).toBeVisible();
});

test('a kind that is switched off is not shown', async ({
  page,
  signIn,
  connectApi,
}) => {
  const office = await connectApi('office');
  await signIn('technician');
  await page.getByRole('tab', {name: 'More'}).click();
  await clickButton(page, 'Notification settings');
  await page.getByRole('switch', {name: 'Assignments', exact: true}).uncheck();

  await createAssignedTicket(office);
  await office.post('/feasibilities', {
    name: 'Noor Rahman',
    address: '12 Ferry Road',
    ...SITE,
  });

  await expect
    .poll(() => listShownTexts(page))
    .toEqual(['New feasibility request: Noor Rahman · Marta Lima']);
});
