import {DEMO_LOGINS} from '../dev/demo/logins';
import {parseSignInMessage} from '../dev/server/startInbox';
import {createChallenge} from '../server/auth/challenges';
import {requestCode, submitCode, waitForSync} from './support/session';
import {expect, test} from './support/test';

const {email} = DEMO_LOGINS.technician;

test('a link opened in a new tab signs in there', async ({
  page,
  context,
  server,
}) => {
  await requestCode(page, email);
  const {link} = parseSignInMessage(await server.inbox.waitForMessage(email));

  // A mail app opens the link in a new tab while the first one waits for the code.
  const linkPage = await context.newPage();
  await linkPage.goto(link);
  await linkPage.getByRole('link', {name: /browser/}).click();

  await expect(linkPage).toHaveURL('home');
  await waitForSync(linkPage);
});

test('a wrong code is refused and the right one then signs in', async ({
  page,
  server,
}) => {
  await requestCode(page, ` ${email.toUpperCase()} `);
  const {code} = parseSignInMessage(await server.inbox.waitForMessage(email));

  await submitCode(page, code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');

  await submitCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(
    page.getByRole('tab', {name: 'Home', selected: true}),
  ).toBeVisible();
});

test('an e-mail without an operator sees "Not registered as operator"', async ({
  page,
}) => {
  await requestCode(page, 'stranger@valleyfibre.example');
  await expect(
    page.getByRole('heading', {name: 'Not registered as operator'}),
  ).toBeVisible();

  await page.getByRole('button', {name: 'Use another e-mail'}).click();
  await expect(page.getByLabel('Work e-mail')).toHaveValue(
    'stranger@valleyfibre.example',
  );
});

test('a revoked session returns to sign-in', async ({page, server, signIn}) => {
  await signIn('technician');
  await server.context.database.deleteFrom('sessions').execute();

  await page.reload();

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(page.getByLabel('Work e-mail')).toHaveValue(email);
});

test('a second tab offers "Use here" and then locks the first', async ({
  page,
  context,
  signIn,
}) => {
  await signIn('office');
  const secondPage = await context.newPage();
  await secondPage.goto('customers');

  await secondPage.getByRole('button', {name: 'Use here'}).click();

  await expect(
    secondPage.getByRole('heading', {name: 'Customers'}),
  ).toBeVisible();
  await expect(
    page.getByRole('heading', {name: 'Open in another tab'}),
  ).toBeVisible();
});

test('the operator who signs in after a sign-out starts at Home', async ({
  page,
  server,
  signIn,
}) => {
  await signIn('office');
  await page.getByRole('tab', {name: 'More'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();

  await page.getByLabel('Work e-mail').fill(email);
  await page.keyboard.press('Enter');
  const {code} = parseSignInMessage(await server.inbox.waitForMessage(email));
  await submitCode(page, code);

  await expect(page.getByRole('heading', {level: 1})).toContainText('Luis');
});

test("an administrator's code signs in while mail is down", async ({
  page,
  server,
}) => {
  server.inbox.setRejection(550);
  const {code} = await createChallenge(server.context, email);

  await page.goto('./');
  await page.getByRole('textbox', {name: 'Work e-mail'}).fill(email);
  await page.getByRole('button', {name: 'I already have a code'}).click();
  await submitCode(page, code);

  await expect(page).toHaveURL('home');
});
