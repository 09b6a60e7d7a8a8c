import {expect, type Page} from '@playwright/test';
import {parseSignInMessage, type Inbox} from '../../dev/server/startInbox';

/** Opens the app and asks for a sign-in code. */
export async function requestCode(page: Page, email: string): Promise<void> {
  await page.goto('./');
  await page.getByRole('textbox', {name: 'Work e-mail'}).fill(email);
  await page.getByRole('button', {name: 'Send sign-in code'}).click();
}

export async function submitCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', {name: '6-digit code'}).fill(code);
  await page.getByRole('button', {name: 'Sign in', exact: true}).click();
}

/** Waits until the sync badge of a tab's header reports a finished sync. */
export async function waitForSync(page: Page): Promise<void> {
  await expect(page.getByTestId('sync-badge').first()).toHaveAttribute(
    'aria-label',
    /Last synced/,
  );
}

/** Signs in with the e-mailed code and waits for the first pull. */
export async function signInWithCode(
  page: Page,
  inbox: Inbox,
  email: string,
): Promise<void> {
  await requestCode(page, email);
  const {code} = parseSignInMessage(await inbox.waitForMessage(email));
  await submitCode(page, code);
  await waitForSync(page);
}
