import { formatCents } from '@parcelwren/rules/money';
import { buyLabel, quoteShipment } from '../../dev/purchaseFlow.js';
import { applySubscriptionEvent, subscribeToPlus } from '../../dev/subscriptionFlow.js';
import { openSignedIn } from '../support/webApp.js';
import { checkScreen } from './support/checkScreen.js';
import { expect, test } from './support/fixtures.js';
import {
  chooseCheapestRate,
  getButton,
  getScreenTitle,
  getVisibleText,
  goToCheckout,
  goToRates,
  payWithNewCard,
  saveReturnAddress,
} from './support/shipFlow.js';

const SUBSCRIBE_MONTHLY = 'Subscribe for $9.99 a month';

function getChargedCents(server) {
  return server.standIns.getLedger().payments.at(-1).amount_received;
}

test('a free user pays the commercial price and is told that Plus would not pay', async ({
  page,
  server,
  client,
  openApp,
}) => {
  const { rates } = await quoteShipment(client);
  await saveReturnAddress(client);
  await openApp();
  await goToCheckout(page);
  await payWithNewCard(page);
  expect(getChargedCents(server)).toBe(rates[0].list_amount_cents);

  await openApp('/plans');
  await expect(getVisibleText(page, 'Plus wouldn’t pay for itself yet')).toBeVisible();
  await checkScreen(page, 'plans-free');
});

test('subscribing from Rates returns to the same draft and pays less', async ({
  page,
  server,
  client,
  openApp,
}) => {
  const { rates } = await quoteShipment(client);
  const discountCents = Math.floor(rates[0].base_cents / 20);
  await saveReturnAddress(client);
  await openApp();
  await goToRates(page);

  await page.getByRole('button', { name: /^With Plus/ }).click();
  await getButton(page, SUBSCRIBE_MONTHLY).click();
  await expect(getScreenTitle(page, 'Rates')).toBeVisible();
  await expect(page.getByTestId('rate').first()).toContainText(
    `Plus saves ${formatCents(discountCents)}`,
  );

  await chooseCheapestRate(page);
  await expect(getVisibleText(page, 'Plus discount')).toBeVisible();
  await payWithNewCard(page);
  expect(getChargedCents(server)).toBe(rates[0].list_amount_cents - discountCents);
});

test('a second device restores a purchase that the first could not report', async ({
  page,
  browser,
  server,
  client,
  openApp,
}) => {
  await page.route('**/v1/subscription', (route) => route.abort());
  await openApp('/plans');
  await getButton(page, SUBSCRIBE_MONTHLY).click();
  await expect(getVisibleText(page, 'Your purchase went through')).toBeVisible();

  // Fails the check at launch, which would otherwise restore the purchase without a tap.
  server.standIns.faults.add({ service: 'store-billing', operation: 'entitlement', mode: 'fail' });
  const secondPage = await browser.newPage();
  await openSignedIn(secondPage, client, '/plans');
  await getButton(secondPage, 'Restore purchases').click();
  await expect(getVisibleText(secondPage, 'Your Plus subscription is restored')).toBeVisible();
  await secondPage.close();
});

test('a subscriber switches on shipping notices', async ({ page, server, client, openApp }) => {
  await subscribeToPlus(client, server.controls);
  await openApp('/plans');
  await page.getByRole('switch', { name: /^Shipping notices/ }).click();
  await expect
    .poll(async () => (await client.get('/v1/account')).body.user.send_shipping_notice)
    .toBe(true);
});

test('a subscription that lapses returns the open app to Free', async ({
  page,
  server,
  client,
  openApp,
}) => {
  await subscribeToPlus(client, server.controls);
  await buyLabel(client);
  await openApp('/plans');
  await expect(page.getByRole('img', { name: /^Savings by month/ })).toBeVisible();
  await checkScreen(page, 'plans-plus');

  await applySubscriptionEvent(client, server.controls, 'lapse');
  await expect(getVisibleText(page, /^Plus ended on/)).toBeVisible();
  await expect(getButton(page, SUBSCRIBE_MONTHLY)).toBeVisible();
});
