import assert from 'node:assert/strict';
import { test } from 'node:test';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { buyRates, createPurchase, quoteShipment } from '../../../dev/purchaseFlow.js';
import { subscribeToPlus } from '../../../dev/subscriptionFlow.js';
import { DAY_SECONDS } from '../../support/durations.js';
import { quoteRates, startCheckout } from '../../support/purchases.js';
import { setUpServer } from '../../support/setUpServer.js';
import { signUpSubscriber } from '../../support/subscriptions.js';

const MAX_CARD_ATTEMPTS = 3;
// Each of these two limits admits one of its tests' labels but not two.
const DISCOUNT_CAP_CENTS = 60;
const SPENDING_LIMIT_CENTS = 3000;

const server = await setUpServer({
  environment: {
    DAILY_SPENDING_LIMIT_CENTS: String(SPENDING_LIMIT_CENTS),
    PLUS_MONTHLY_CAP_CENTS: String(DISCOUNT_CAP_CENTS),
  },
  rateLimits: { cardAttempts: { maxRequests: MAX_CARD_ATTEMPTS, windowSeconds: 3600 } },
});

async function quoteHeavyRate(client) {
  const [rate] = (
    await quoteShipment(client, { weight_oz: 320, length_in: 22, width_in: 12, height_in: 7 })
  ).rates;
  assert.equal(Math.floor(SPENDING_LIMIT_CENTS / rate.amount_cents), 1);
  return rate;
}

async function listConcurrentErrorCodes(client, rates) {
  const responses = await Promise.all(rates.map((rate) => createPurchase(client, [rate.id])));
  return responses.flatMap(({ body }) => body.error?.code ?? []);
}

test('concurrent purchases cannot pass the daily spending limit together', async () => {
  const client = await server.signUp();
  const rates = [await quoteHeavyRate(client), await quoteHeavyRate(client)];
  assert.deepEqual(await listConcurrentErrorCodes(client, rates), ['spending_limit']);
});

test('a canceled purchase does not count against the spending limit', async () => {
  const client = await server.signUp();
  const checkout = await startCheckout(server, { client, rates: [await quoteHeavyRate(client)] });
  await checkout.cancelPurchase();
  const rate = await quoteHeavyRate(client);
  assert.equal((await createPurchase(client, [rate.id])).status, 200);
});

test('spending stops counting after 24 hours', async () => {
  const client = await server.signUp();
  await buyRates(client, [(await quoteHeavyRate(client)).id]);
  server.clock.advance(DAY_SECONDS);
  const rate = await quoteHeavyRate(client);
  assert.equal((await createPurchase(client, [rate.id])).status, 200);
});

test('a free account cannot buy 21 labels at once', async () => {
  const rateIds = times(21, (index) => `rate_${index}`);
  const { body } = await createPurchase(await server.signUp(), rateIds);
  assert.equal(body.error.code, 'plan_limit');
});

test('card attempts are rate limited', async () => {
  const client = await server.signUp();
  const rates = await quoteRates(client, 1);
  for (let attemptCount = 0; attemptCount < MAX_CARD_ATTEMPTS; attemptCount += 1) {
    await startCheckout(server, { client, rates });
  }
  assert.equal((await createPurchase(client, [rates[0].id])).status, 429);
});

test('subscribing between the quote and Pay returns the lower price for confirmation', async () => {
  const client = await server.signUp();
  const [rate] = await quoteRates(client, 1);
  await subscribeToPlus(client, server.controls, { days: 30 });
  const { body } = await createPurchase(client, [rate.id]);
  assert.equal(body.error.code, 'price_changed');
  assert.ok(body.rates[0].amount_cents < rate.amount_cents);
});

test('concurrent purchases cannot pass the discount cap together', async () => {
  const client = await signUpSubscriber(server);
  const rates = await quoteRates(client, 2);
  assert.deepEqual(await listConcurrentErrorCodes(client, rates), ['price_changed']);
});

test('a batch that passes the discount cap succeeds at the prices returned for it', async () => {
  const client = await signUpSubscriber(server);
  const [firstRate, secondRate] = await quoteRates(client, 2);
  const { body } = await createPurchase(client, [firstRate.id, secondRate.id]);
  const replacement = body.rates.find((rate) => rate.service === secondRate.service);
  const { labels } = await buyRates(client, [firstRate.id, replacement.id]);
  assert.equal(sumBy(labels, 'discount_cents'), DISCOUNT_CAP_CENTS);
});
