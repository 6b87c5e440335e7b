import { buyLabel } from '../../dev/purchaseFlow.js';
import { AUSTIN_RECIPIENT } from '../../dev/sampleShipments.js';
import { TEST_PASSWORD } from '../support/testServer.js';
import { checkScreen } from './support/checkScreen.js';
import { expect, test } from './support/fixtures.js';
import {
  fillAddress,
  fillPackage,
  getButton,
  getField,
  getScreenTitle,
  getVisibleText,
  goToPackage,
  saveReturnAddress,
} from './support/shipFlow.js';

async function requestSignInMail(page, server) {
  await page.goto(server.url);
  await getField(page, 'Email').fill('robin@example.com');
  await getButton(page, 'Email me a link instead').click();
  await expect(getScreenTitle(page, 'Check your email')).toBeVisible();
  return server.standIns.mail.messages.at(-1).text;
}

test('the emailed link signs in', async ({ page, server }) => {
  const mailText = await requestSignInMail(page, server);
  await page.goto(mailText.match(/http\S+/)[0]);

  await expect(getButton(page, 'New label')).toBeVisible();
});

test('the emailed code signs in', async ({ page, server }) => {
  const mailText = await requestSignInMail(page, server);
  await getField(page, '6-digit code').fill(mailText.match(/: (\d{6})/)[1]);
  await checkScreen(page, 'email-code');
  await getButton(page, 'Sign in').click();

  await expect(getButton(page, 'New label')).toBeVisible();
});

test('after a session ends, the next account sees nothing of the last one', async ({
  page,
  server,
  client,
  openApp,
}) => {
  await buyLabel(client);
  const nextClient = await server.signUp();
  await openApp();
  await expect(getButton(page, 'Ship to Maya Okafor')).toBeVisible();
  await client.post('/v1/auth/sign-out');

  await getField(page, 'Email').fill(nextClient.user.email);
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await checkScreen(page, 'sign-in');
  await getButton(page, 'Sign in').click();

  await expect(page.getByText('Create your first label')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Okafor');
});

test('a recipient is added, edited and deleted', async ({ page, openApp }) => {
  await openApp('/recipients');
  await getButton(page, 'Add recipient').click();
  await fillAddress(page, AUSTIN_RECIPIENT);
  await getButton(page, 'Save').click();
  await expect(getScreenTitle(page, 'Recipients')).toBeVisible();
  await checkScreen(page, 'recipients');

  await page.getByRole('button', { name: AUSTIN_RECIPIENT.name }).click();
  await getField(page, 'Full name').fill('Dani Reyes');
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: 'Dani Reyes' }).click();
  await checkScreen(page, 'recipient-edit');
  await getButton(page, 'Delete recipient').click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'No saved recipients yet')).toBeVisible();
});

test('leaving an edited address asks first', async ({ page, openApp }) => {
  await openApp('/account');
  await page.getByRole('button', { name: /Return address/ }).click();
  await getField(page, 'Full name').fill('Robin');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(getScreenTitle(page, 'Account')).toBeVisible();
  await checkScreen(page, 'account');
});

test('a package saved in the flow is listed in Account', async ({ page, client, openApp }) => {
  await saveReturnAddress(client);
  await openApp();
  await goToPackage(page);
  await fillPackage(page);
  await getButton(page, 'Save this package').click();
  await getField(page, 'Name').fill('Mug box');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('radio', { name: 'Mug box' })).toBeChecked();
  await checkScreen(page, 'package');

  await openApp('/account/packages');
  await expect(getVisibleText(page, 'Box · 10 × 8 × 4 in · 1 lb')).toBeVisible();
  await checkScreen(page, 'saved-packages');
});

test('a saved card can be removed', async ({ page, client, openApp }) => {
  await buyLabel(client, {}, { saveCard: true });
  await openApp('/account/payment-methods');
  await expect(getVisibleText(page, 'Visa ending in 4242')).toBeVisible();
  await checkScreen(page, 'payment-methods');
  await getButton(page, 'Remove Visa ending in 4242').click();
  await getButton(page, 'Remove').click();

  await expect(getVisibleText(page, 'No saved cards')).toBeVisible();
});

test('the password can be changed', async ({ page, server, client, openApp }) => {
  await openApp('/account/password');
  await getField(page, 'Current password').fill(TEST_PASSWORD);
  await getField(page, 'New password').fill('a newer password');
  await checkScreen(page, 'password');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Your password is saved')).toBeVisible();

  const credentials = { email: client.user.email, password: 'a newer password' };
  expect((await server.anonymous.post('/v1/auth/sign-in', credentials)).status).toBe(200);
});

test('deleting the account returns to Sign in', async ({ page, client, openApp }) => {
  await openApp('/account/delete');
  await expect(getScreenTitle(page, 'Delete account')).toBeVisible();
  await checkScreen(page, 'delete-account');
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect((await client.get('/v1/account')).status).toBe(401);
});
