/** Locators and steps for the app's shared controls. */
import {readFile} from 'node:fs/promises';
import type {Locator, Page} from '@playwright/test';

/** Screens below the top of the stack stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

export function getCard(page: Page, name: string | RegExp): Locator {
  return page.getByRole('group', {name, exact: true});
}

export function getButton(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  return scope.getByRole('button', {name, exact: true});
}

export function clickButton(
  scope: Page | Locator,
  name: string | RegExp,
): Promise<void> {
  return getButton(scope, name).click();
}

export function fillField(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  return page.getByRole('textbox', {name, exact: true}).fill(text);
}

/** Picks the option whose name contains `optionName` in the select labelled `label`. */
export async function pickOption(
  page: Page,
  label: string,
  optionName: string,
): Promise<void> {
  await page.getByRole('button', {name: `${label}:`}).click();
  await page.getByRole('dialog').getByRole('radio', {name: optionName}).click();
}

export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  file: {name: string; mimeType: string; buffer: Buffer},
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Clicks `button` and resolves to the file that the browser downloads. */
export async function downloadFile(button: Locator): Promise<Buffer> {
  const download = button.page().waitForEvent('download');
  await button.click();
  return readFile(await (await download).path());
}
