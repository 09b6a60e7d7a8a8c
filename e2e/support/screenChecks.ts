/** What every screen and dialog must satisfy. */
import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const RAW_VALUE_PATTERNS = {
  id: /\b[0-9a-f]{8}-[0-9a-f]{4}-/,
  'enum value': /(?<!\S)[a-z]+(_[a-z]+)+(?!\S)/,
  'ISO date': /\b\d{4}-\d{2}-\d{2}/,
  'translation key':
    /(?<!\S)(common|fields|values|problems|writes|admin|auth|sync|more|home|map|ftth|stock|history|feasibility|attachments|customers|documents|imports|invoices|loans|notifications|routes|services|tickets)\.\w+/,
  'missing value': /\{\{|\b(undefined|null|NaN|Invalid Date)\b|\[object /,
};

/** Opens `url` as the browser's history buttons do, which spares a reload. */
export async function openUrl(page: Page, url: string): Promise<void> {
  await page.evaluate(async path => {
    history.replaceState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(requestAnimationFrame);
  }, `/app/${url}`);
}

export async function waitForContent(page: Page): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(
    page.getByRole('status').filter({has: page.locator('[role=progressbar]')}),
  ).toHaveCount(0);
  await expect(page.getByText('Loading…').filter({visible: true})).toHaveCount(
    0,
  );
}

export async function listSeriousViolations(
  page: Page,
  selector = 'html',
): Promise<string[]> {
  // Legacy mode analyses in the page itself, where the default opens another for each run.
  const {violations} = await new AxeBuilder({page})
    .include(selector)
    .setLegacyMode()
    .options({resultTypes: ['violations'], iframes: false})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
}

/** The text on screen, and whether it passes a side of the window outside a sideways list or a map. */
function listTexts(page: Page) {
  return page.locator('[dir=auto]:visible').evaluateAll(elements =>
    elements
      .filter(element => !element.closest('[aria-hidden=true], [inert]'))
      .map(element => {
        const {left, right} = element.getBoundingClientRect();
        const canPan = element.closest(
          '[role=radio], [role=checkbox], [data-testid=map]',
        );
        return {
          text: element.textContent ?? '',
          overflows: !canPan && (left < -1 || right > innerWidth + 1),
        };
      }),
  );
}

export async function listTextDefects(page: Page): Promise<string[]> {
  const defects = (await listTexts(page)).flatMap(({text, overflows}) => [
    ...(overflows ? [`horizontal overflow: ${text}`] : []),
    ...Object.entries(RAW_VALUE_PATTERNS)
      .filter(([, pattern]) => pattern.test(text))
      .map(([kind]) => `raw ${kind}: ${text}`),
  ]);
  const scrollsSideways = await page.evaluate(
    () => document.documentElement.scrollWidth > innerWidth,
  );
  return scrollsSideways ? [...defects, 'the page scrolls sideways'] : defects;
}
