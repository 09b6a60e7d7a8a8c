import {DEMO_LOGINS} from '../dev/demo/logins';
import {parseSignInMessage} from '../dev/server/startInbox';
import {waitForSync} from './support/session';
import {expect, test} from './support/test';

test('the page of a sign-in link offers both apps and spends nothing', async ({
  page,
  server,
}) => {
  const {email} = DEMO_LOGINS.office;
  await server.anonymous.post('/auth/link', {email});
  const message = await server.inbox.waitForMessage(email);
  const {link, token} = parseSignInMessage(message);

  await page.goto(link);
  await page.reload();

  await expect(
    page.getByRole('link', {name: 'Open the phone app'}),
  ).toHaveAttribute('href', `lastspan://sign-in?token=${token}`);
  await page.getByRole('link', {name: 'Continue in this browser'}).click();
  await waitForSync(page);
});

test('a truncated sign-in link says to type the code', async ({page}) => {
  await page.goto('/sign-in#token=12ab');

  await expect(page.getByText('This link is incomplete.')).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);
});
