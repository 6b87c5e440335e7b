import { TEST_CARDS } from '../../dev/testCards.js';
import { checkScreen } from './support/checkScreen.js';
import { expect, test } from './support/fixtures.js';
import {
  fillCard,
  getButton,
  getPayButton,
  getScreenTitle,
  getVisibleText,
  goToCheckout,
  payWithNewCard,
  saveReturnAddress,
} from './support/shipFlow.js';

function listPaymentStatuses(server) {
  return server.standIns.getLedger().payments.map((payment) => payment.status);
}

async function listLabelStatuses(client) {
  return (await client.get('/v1/labels')).body.labels.map((label) => label.status);
}

test.beforeEach(async ({ page, client, openApp }) => {
  await saveReturnAddress(client);
  await openApp();
  await goToCheckout(page);
});

test('Expired rate', async ({ page, server }) => {
  await fillCard(page);
  await server.advanceClock(16 * 60);
  await getPayButton(page).click();

  await expect(page.getByRole('alert')).toContainText(
    /That price expired.*\$\d+\.\d\d.*haven’t been charged/,
  );
  expect(server.standIns.faults.getCallCount('usps', 'rates')).toBe(2);
  expect(listPaymentStatuses(server)).toEqual([]);
  await checkScreen(page, 'checkout-expired');

  await getPayButton(page).click();
  await expect(getScreenTitle(page, 'Label ready')).toBeVisible();
});

test('Carrier failure', async ({ page, server, client }) => {
  server.standIns.faults.add({ service: 'usps', operation: 'label', mode: 'reject' });
  await fillCard(page);
  await getPayButton(page).click();

  await expect(page.getByRole('heading', { name: 'No label, no charge' })).toBeVisible();
  expect(listPaymentStatuses(server)).toEqual(['cancelled']);
  expect(await listLabelStatuses(client)).toEqual(['failed']);
  await checkScreen(page, 'purchase-failed');
});

test('a declined card stays on Checkout, and the next card buys the only label', async ({
  page,
  client,
}) => {
  await fillCard(page, TEST_CARDS.insufficientFunds.number);
  await getPayButton(page).click();
  await expect(page.getByRole('alert')).toContainText('insufficient funds');
  await checkScreen(page, 'checkout-declined');

  await payWithNewCard(page);
  expect(await listLabelStatuses(client)).toEqual(['ready']);
});

test('Pay without a card scrolls to the first error', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 667 });
  await getPayButton(page).click();

  await expect(page.getByText('Enter the card number.')).toBeInViewport({ ratio: 1 });
});

test('a 3-D Secure challenge is completed in the browser', async ({ page, server }) => {
  await fillCard(page, TEST_CARDS.requiresChallenge.number);
  const popupOpened = page.waitForEvent('popup');
  await getPayButton(page).click();
  await getButton(await popupOpened, 'Approve').click();

  await expect(getScreenTitle(page, 'Label ready')).toBeVisible();
  expect(listPaymentStatuses(server)).toEqual(['succeeded']);
});

test('the wallet pays without card details', async ({ page, server }) => {
  await page.getByRole('radio', { name: 'Apple Pay' }).click();
  await getPayButton(page).click();

  await expect(getScreenTitle(page, 'Label ready')).toBeVisible();
  expect((await server.pool.query('select method from payments')).rows).toEqual([
    { method: 'wallet' },
  ]);
});

test('a QR code replaces the printed label', async ({ page }) => {
  await page.getByRole('switch', { name: /No printer/ }).click();
  await payWithNewCard(page);

  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  await checkScreen(page, 'label-ready-qr');
});

test('an app closed while paying reopens on the result', async ({ page, server }) => {
  server.standIns.faults.add({ service: 'usps', operation: 'label', mode: 'delay', ms: 3000 });
  await fillCard(page);
  await getPayButton(page).click();
  await expect(getVisibleText(page, 'Buying your label…')).toBeVisible();
  await page.goto(server.url);

  await expect(getScreenTitle(page, 'Label ready')).toBeVisible();
  expect(listPaymentStatuses(server)).toEqual(['succeeded']);
});

test('tapping Pay again after a lost reply charges once', async ({ page, server }) => {
  async function dropReply(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route('**/v1/purchases', dropReply, { times: 1 });
  await fillCard(page);
  await getPayButton(page).click();
  await expect(page.getByRole('alert')).toContainText('can’t reach Parcelwren');
  await getPayButton(page).click();

  await expect(getScreenTitle(page, 'Label ready')).toBeVisible();
  expect(listPaymentStatuses(server)).toEqual(['succeeded']);
});

test('paying a draft again after leaving its slow purchase charges once', async ({
  page,
  server,
}) => {
  server.standIns.faults.add({ service: 'usps', operation: 'label', mode: 'fail' });
  await fillCard(page);
  await page.getByRole('switch', { name: /Save this card/ }).click();
  await getPayButton(page).click();
  await getButton(page, 'Go to My Labels').click();
  await page.getByRole('tab', { name: 'Ship' }).click();
  await page.getByRole('button', { name: /Continue from Checkout/ }).click();
  server.standIns.faults.clear();
  await server.advanceClock(60);

  await payWithNewCard(page);
  expect(listPaymentStatuses(server)).toEqual(['succeeded']);
});
