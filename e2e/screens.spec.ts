import type {Page} from '@playwright/test';
import {addVisitAttachments} from '../dev/demo/addVisitAttachments';
import {setLocation} from './support/device';
import {
  listSeriousViolations,
  listTextDefects,
  openUrl,
  waitForContent,
} from './support/screenChecks';
import {listRegisteredRoutes, listScreenVisits} from './support/screenVisits';
import {expect, test} from './support/test';
import {SITE} from './support/tickets';

const FALLBACK_TITLES = /^(Page not found|Record not found|No permission)$/;

test.use({viewport: {width: 360, height: 740}});

async function checkPage(page: Page, description: string, selector?: string) {
  await waitForContent(page);
  const defects = [
    ...(await listSeriousViolations(page, selector)),
    ...(await listTextDefects(page)),
    ...(await page.getByText(FALLBACK_TITLES).allTextContents()),
  ];
  expect.soft(defects, description).toEqual([]);
}

test('every screen and its dialogs are accessible, fit a small phone and show no raw value', async ({
  page,
  server,
  signIn,
  simulators: _simulators,
}) => {
  test.slow();
  await addVisitAttachments(server.context);
  const visits = await listScreenVisits(server);
  expect(new Set(visits.map(([route]) => route))).toEqual(
    new Set(listRegisteredRoutes()),
  );
  await setLocation(page, SITE);
  await signIn('owner');

  for (const [route, url, ...dialogButtons] of visits) {
    await openUrl(page, url);
    await checkPage(page, route);
    for (const name of dialogButtons) {
      await page.getByRole('button', {name}).first().press('Enter');
      await expect(page.getByRole('dialog')).toBeVisible();
      await checkPage(page, `${route}: ${name}`, '[role=dialog]');
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toBeHidden();
    }
  }
});
