/** Steps that the administration tests share. */
import type {Page} from '@playwright/test';
import {clickButton} from './tickets';

export async function openAdministration(page: Page): Promise<void> {
  await page.getByRole('tab', {name: 'More'}).click();
  await clickButton(page, 'Administration');
}

/** Picks the option whose name contains `optionName` in the select labelled `label`. */
export async function selectOption(
  page: Page,
  label: string,
  optionName: string,
): Promise<void> {
  await page.getByRole('button', {name: `${label}: `}).click();
  await page.getByRole('radio', {name: optionName}).click();
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: {name: string; mimeType: string; buffer: Buffer},
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}
