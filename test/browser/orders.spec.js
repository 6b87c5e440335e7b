import { PDFDocument } from 'pdf-lib';
import { requireSuccess } from '../../dev/apiClient.js';
import { buyLabel } from '../../dev/purchaseFlow.js';
import { SENDER } from '../../dev/sampleShipments.js';
import { claimStore, connectStore } from '../../dev/storeFlow.js';
import { subscribeToPlus } from '../../dev/subscriptionFlow.js';
import { addOrders, buildOrderShipment } from '../support/orders.js';
import { checkScreen } from './support/checkScreen.js';
import { expect, test } from './support/fixtures.js';
import { watchPrinting } from './support/printing.js';
import { continueTo, fillPackage } from './support/shipFlow.js';

const MAX_TAP_COUNT = 5;

const getButton = (scope, name) => scope.getByRole('button', { name });
const getTextbox = (page, name) => page.getByRole('textbox', { name, exact: true });
const getOrderCards = (page) => getButton(page, /Ship by/);

async function answerConsentPage(page, { openWith, answer }) {
  const popup = page.waitForEvent('popup');
  await getButton(page, openWith).tap();
  await getButton(await popup, answer).tap();
}

/** Ships the store's first two orders, which saves a card and remembers a package for each item. */
async function setUpRegularSeller(client) {
  requireSuccess(await client.put('/v1/account/return-address', SENDER));
  const { store, orders } = await connectStore(client);
  for (const [index, order] of orders.entries()) {
    await buyLabel(client, buildOrderShipment(order), { saveCard: index === 0 });
  }
  return { client, store };
}

async function payWithSavedCard(page) {
  await expect(page.getByLabel('Security code')).toBeFocused();
  await page.keyboard.type('123');
  await getButton(page, /^Pay \$/).tap();
}

test('Store sync', async ({ page, server, client, openApp }) => {
  await claimStore(client);
  // Otherwise the scheduled sync could fetch the orders before the refresh does.
  await server.pool.query(`update store_connections set next_sync_at = 'infinity'`);
  await openApp('/orders');
  await expect(page.getByText('alder_goods_1')).toBeVisible();

  // A browser has no pull gesture. The button runs the same sync.
  await getButton(page, 'Refresh').tap();
  await expect(page.getByRole('radio', { name: 'Awaiting shipment · 2' })).toBeChecked();
  await expect(getOrderCards(page)).toHaveCount(2);
  await checkScreen(page, 'orders');

  await getOrderCards(page).first().tap();
  await expect(page.locator('input[value="Priya Raman"]')).toBeVisible();
  await expect(page.locator('input[value="1221 SW 4th Ave"]')).toBeVisible();
});

test('a store is connected after a first consent was declined', async ({ page, openApp }) => {
  await openApp('/orders');
  await expect(getButton(page, 'Connect eBay store')).toBeVisible();
  await checkScreen(page, 'orders-connect');

  await answerConsentPage(page, { openWith: 'Connect eBay store', answer: 'Decline' });
  await expect(page.getByText('No store was connected')).toBeVisible();
  await checkScreen(page, 'orders-declined');

  await answerConsentPage(page, { openWith: 'Connect eBay store', answer: 'Accept' });
  await expect(getOrderCards(page)).toHaveCount(2);
});

test('an expired connection shows Reconnect', async ({ page, server, client, openApp }) => {
  await connectStore(client);
  server.standIns.ebay.expireConnection();
  server.standIns.ebay.addOrders({});
  await openApp('/orders');
  await getButton(page, 'Refresh').tap();
  await expect(getButton(page, 'Reconnect')).toBeVisible();
  await checkScreen(page, 'orders-expired');

  await answerConsentPage(page, { openWith: 'Reconnect', answer: 'Accept' });
  await expect(getOrderCards(page)).toHaveCount(3);
  await expect(getButton(page, 'Reconnect')).toBeHidden();
});

test('40 orders reach the print sheet in at most 5 taps with one charge', async ({
  page,
  server,
  client,
  openApp,
}) => {
  await subscribeToPlus(client, server.controls);
  await addOrders(server, await setUpRegularSeller(client), { count: 40 });
  const earlierPaymentCount = server.standIns.getLedger().payments.length;
  const printing = await watchPrinting(page);
  await openApp('/orders');
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });

  await getButton(page, 'Ship all 40').tap();
  await getButton(page, /^Check out 40 labels/).tap();
  await payWithSavedCard(page);
  await getButton(page, 'Print 40 labels').tap({ timeout: 60_000 });

  const pdf = await PDFDocument.load(await printing.waitForPrintedPdf());
  expect(pdf.getPageCount()).toBe(40);
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(server.standIns.getLedger().payments).toHaveLength(earlierPaymentCount + 1);
});

test('a refused row is tried again with the package that was set for all', async ({
  page,
  server,
  client,
  openApp,
}) => {
  await addOrders(server, await setUpRegularSeller(client), { count: 3, quantity: 2 });
  await openApp('/orders');
  await getButton(page, 'Select').tap();
  await page.getByRole('checkbox').nth(0).tap();
  await page.getByRole('checkbox').nth(1).tap();
  await checkScreen(page, 'orders-selection');
  await getButton(page, 'Ship 2 orders').tap();
  await expect(page.getByText('Needs the packed weight for this quantity.')).toHaveCount(2);

  await getButton(page, 'Set a package for all').tap();
  for (const [name, value] of Object.entries({
    Length: '9',
    Width: '7',
    Height: '5',
    Pounds: '2',
  })) {
    await getTextbox(page, name).fill(value);
  }
  await checkScreen(page, 'batch-package');
  await getButton(page, 'Use this package').tap();
  await expect(getButton(page, /^Check out 2 labels/)).toBeVisible();
  await checkScreen(page, 'batch');

  server.standIns.faults.add({ service: 'usps', operation: 'label', mode: 'reject', times: 1 });
  await getButton(page, /^Check out 2 labels/).tap();
  await payWithSavedCard(page);
  await expect(page.getByText('1 label wasn’t bought')).toBeVisible();
  await checkScreen(page, 'batch-result');

  await getButton(page, 'Try this order again').tap();
  await expect(getButton(page, 'Box · 9 × 7 × 5 in · 2 lb')).toBeVisible();
  await getButton(page, /^Check out 1 label/).tap();
  await checkScreen(page, 'batch-checkout');
  await payWithSavedCard(page);
  await getButton(page, 'Done').tap();
  await expect(getOrderCards(page)).toHaveCount(1);
});

test.describe('a batch with an international order', () => {
  test.beforeEach(async ({ page, server, client, openApp }) => {
    requireSuccess(await client.put('/v1/account/return-address', SENDER));
    const { store } = await connectStore(client);
    await addOrders(server, { client, store }, { count: 1, kind: 'international' });
    await openApp('/orders');
    await getButton(page, 'Ship all 3').tap();
  });

  test('lists that order first', async ({ page }) => {
    await expect(page.getByRole('group').first()).toContainText('Needs a customs form.');
  });

  test('passes its package to Ship separately', async ({ page }) => {
    await getButton(page, 'Set a package for all').tap();
    await fillPackage(page, { pounds: 3 });
    await getButton(page, 'Use this package').tap();
    await expect(getButton(page, /^Check out 2 labels/)).toBeVisible();
    await getButton(page, 'Ship separately').tap();
    await continueTo(page, 'Package');

    await expect(getTextbox(page, 'Pounds')).toHaveValue('3');
  });
});
