/** Steps that the administration tests share. */
import type {Page} from '@playwright/test';
import {clickButton} from './controls';

export async function openAdministration(page: Page): Promise<void> {
  await page.getByRole('tab', {name: 'More'}).click();
  await clickButton(page, 'Administration');
}
