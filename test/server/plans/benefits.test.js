import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PLANS } from '@parcelwren/rules/plans';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { buyLabel, createPurchase, quoteShipment } from '../../../dev/purchaseFlow.js';
import { applySubscriptionEvent, subscribeToPlus } from '../../../dev/subscriptionFlow.js';
import { DAY_SECONDS } from '../../support/durations.js';
import { setUpServer } from '../../support/setUpServer.js';
import { signUpSubscriber } from '../../support/subscriptions.js';

// Two or three sample labels use up this cap.
const CAP_CENTS = 100;

const server = await setUpServer({ environment: { PLUS_MONTHLY_CAP_CENTS: String(CAP_CENTS) } });
const { controls } = server;

function signUpYearlySubscriber(options) {
  return signUpSubscriber(server, { days: 365, ...options });
}

async function quoteCheapestRate(client) {
  return (await quoteShipment(client)).rates[0];
}

function quoteCheapestRates(client, rateCount) {
  return Promise.all(times(rateCount, () => quoteCheapestRate(client)));
}

async function getOverview(client) {
  return (await client.get('/v1/plan')).body;
}

function buyLabelAboveCap(client) {
  return buyLabel(client, { length_in: 20, width_in: 20, height_in: 20, weight_oz: 1100 });
}

function savePackage(client) {
  const dimensions = { length_in: 10, width_in: 8, height_in: 4 };
  return client.post('/v1/packages', {
    name: 'Mug box',
    package_type: 'box',
    weight_oz: 16,
    ...dimensions,
  });
}

async function advanceToNextMonth(client) {
  const { cap_resets_at } = (await getOverview(client)).discount;
  server.clock.advance(Math.ceil((Date.parse(cap_resets_at) - server.clock.now()) / 1000));
}

test('a free user pays the commercial price', async () => {
  const label = await buyLabel(await server.signUp());
  assert.equal(label.cost_cents, label.rate.list_amount_cents);
});

test('a subscriber’s label records a discount of 5% of base postage', async () => {
  const { rate, cost_cents, discount_cents } = await buyLabel(await signUpYearlySubscriber());
  assert.equal(discount_cents, Math.floor(rate.base_cents / 20));
  assert.equal(cost_cents, rate.list_amount_cents - discount_cents);
});

test('a Sandbox purchase unlocks features', async () => {
  const client = await signUpYearlySubscriber({ environment: 'sandbox' });
  assert.equal((await client.patch('/v1/account', { send_shipping_notice: true })).status, 200);
});

test('a Sandbox purchase never discounts postage', async () => {
  const label = await buyLabel(await signUpYearlySubscriber({ environment: 'sandbox' }));
  assert.equal(label.discount_cents, 0);
});

test('a Sandbox purchase does not extend the discount of a lapsed subscription', async () => {
  const client = await signUpYearlySubscriber();
  await applySubscriptionEvent(client, controls, 'lapse');
  await subscribeToPlus(client, controls, { environment: 'sandbox' });
  assert.equal((await quoteCheapestRate(client)).discount_cents, 0);
});

test('a lapse between quote and Pay returns the commercial price and charges nothing', async () => {
  const client = await signUpYearlySubscriber();
  const rate = await quoteCheapestRate(client);
  await applySubscriptionEvent(client, controls, 'lapse');
  const paymentCount = server.standIns.getLedger().payments.length;

  const { body } = await createPurchase(client, [rate.id]);
  assert.equal(body.error.code, 'price_changed');
  assert.equal(body.rates[0].amount_cents, rate.list_amount_cents);
  assert.equal(server.standIns.getLedger().payments.length, paymentCount);
});

test('subscribing between quote and Pay returns the lower price', async () => {
  const client = await server.signUp();
  const rate = await quoteCheapestRate(client);
  await subscribeToPlus(client, controls);

  const { body } = await createPurchase(client, [rate.id]);
  assert.equal(body.error.code, 'price_changed');
  assert.ok(body.rates[0].amount_cents < rate.amount_cents);
});

test('concurrent purchases get only the discounts that fit in the monthly cap', async () => {
  const client = await signUpYearlySubscriber();
  const rates = await quoteCheapestRates(client, 10);
  const responses = await Promise.all(rates.map((rate) => createPurchase(client, [rate.id])));
  const acceptedCount = responses.filter(({ status }) => status === 200).length;
  assert.equal(acceptedCount, Math.floor(CAP_CENTS / rates[0].discount_cents));
});

test('a failed label gives its discount back to the cap', async () => {
  const client = await signUpYearlySubscriber();
  server.standIns.faults.add({ service: 'usps', operation: 'label', mode: 'reject' });
  await buyLabel(client);
  assert.equal((await getOverview(client)).discount.used_cap_cents, 0);
});

test('a batch above the free size needs Plus', async () => {
  const client = await server.signUp();
  const rateIds = (await quoteCheapestRates(client, PLANS.free.maxBatchSize + 1)).map(
    ({ id }) => id,
  );
  assert.equal((await createPurchase(client, rateIds)).body.error.code, 'plan_limit');
  await subscribeToPlus(client, controls, { environment: 'sandbox' });
  assert.equal((await createPurchase(client, rateIds)).status, 200);
});

test('after Plus ends, saved packages over the limit stay and only adding is refused', async () => {
  const client = await signUpYearlySubscriber();
  const packageCount = PLANS.free.maxSavedPackages + 2;
  await Promise.all(times(packageCount, () => savePackage(client)));
  await applySubscriptionEvent(client, controls, 'lapse');

  assert.equal((await client.get('/v1/packages')).body.packages.length, packageCount);
  assert.equal((await savePackage(client)).body.error.code, 'plan_limit');
});

test('a free user’s estimate equals what a subscriber saves on the same labels', async () => {
  const [freeUser, subscriber] = [await server.signUp(), await signUpYearlySubscriber()];
  const discountedLabels = [];
  for (const shipment of [{ weight_oz: 8 }, { signature: 'standard' }]) {
    await buyLabel(freeUser, shipment);
    discountedLabels.push(await buyLabel(subscriber, shipment));
  }
  assert.deepEqual((await getOverview(freeUser)).savings.recent, {
    label_count: 2,
    estimated_cents: sumBy(discountedLabels, 'discount_cents'),
    saved_cents: 0,
  });
});

test('the estimate stops at the monthly cap', async () => {
  const client = await server.signUp();
  await buyLabelAboveCap(client);
  assert.equal((await getOverview(client)).savings.recent.estimated_cents, CAP_CENTS);
});

test('a label sent for a refund is not counted as a saving', async () => {
  const client = await signUpYearlySubscriber();
  const label = await buyLabel(client);
  await client.post(`/v1/labels/${label.id}/refund`);
  assert.equal((await getOverview(client)).savings.total_cents, 0);
});

test('a refund returns the discounted price, even after Plus ends', async () => {
  const client = await signUpYearlySubscriber();
  const label = await buyLabel(client);
  await applySubscriptionEvent(client, controls, 'lapse');
  await client.post(`/v1/labels/${label.id}/refund`);
  await server.runJobs();
  await server.advanceClock((server.context.settings.REFUND_HOLD_DAYS + 1) * DAY_SECONDS);
  assert.equal(server.standIns.getLedger().payments.at(-1).amount_refunded, label.cost_cents);
});

test('a used-up cap is restored in the next calendar month', async () => {
  const client = await signUpYearlySubscriber();
  await buyLabelAboveCap(client);
  assert.equal((await quoteCheapestRate(client)).discount_cents, 0);
  await advanceToNextMonth(client);
  assert.ok((await quoteCheapestRate(client)).discount_cents > 0);
});

test('savings are listed by month, oldest first', async () => {
  const client = await signUpYearlySubscriber();
  await buyLabelAboveCap(client);
  await advanceToNextMonth(client);
  const label = await buyLabel(client);
  const { months } = (await getOverview(client)).savings;
  assert.deepEqual(
    months.map((month) => month.saved_cents),
    [0, 0, 0, 0, CAP_CENTS, label.discount_cents],
  );
});

test('the estimate ignores labels older than 30 days', async () => {
  const client = await server.signUp();
  await buyLabel(client);
  server.clock.advance(31 * DAY_SECONDS);
  assert.equal((await getOverview(client)).savings.recent.estimated_cents, 0);
});

test('a subscription restored after account deletion keeps its used cap', async () => {
  const client = await server.signUp();
  const storePurchase = await subscribeToPlus(client, controls, { days: 365 });
  const label = await buyLabel(client);
  await client.delete('/v1/account');
  await server.runJobs();
  const newClient = await server.signUp();
  await newClient.post('/v1/subscription', storePurchase);
  assert.equal((await getOverview(newClient)).discount.used_cap_cents, label.discount_cents);
});
