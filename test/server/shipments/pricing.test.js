import assert from 'node:assert/strict';
import { test } from 'node:test';
import map from 'lodash/map.js';
import { quoteShipment } from '../../../dev/purchaseFlow.js';
import { AUSTIN_RECIPIENT, buildShipment, T_SHIRT_CUSTOMS } from '../../../dev/sampleShipments.js';
import { setUpServer } from '../../support/setUpServer.js';
import { TO_CANADA, TO_MILITARY } from '../../support/uspsSamples.js';

const server = await setUpServer();
const client = await server.signUp();

const SMALL_HEAVY_PARCEL = { length_in: 6, width_in: 5, height_in: 4, weight_oz: 240 };
const LARGE_LIGHT_PARCEL = { length_in: 16, width_in: 14, height_in: 12, weight_oz: 32 };

async function fetchRates(overrides) {
  return (await quoteShipment(client, overrides)).rates;
}

test('a 1 lb box gets three services, cheapest first', async () => {
  const rates = await fetchRates();
  assert.deepEqual(map(rates, 'service'), ['ground_advantage', 'priority', 'priority_express']);
  assert.deepEqual(map(rates, 'amount_cents'), [840, 1011, 3425]);
});

test('each rate is below its counter price', async () => {
  for (const rate of await fetchRates()) {
    assert.ok(rate.amount_cents < rate.retail_amount_cents, rate.service);
  }
});

test('a farther zone costs more', async () => {
  const [nearRate] = await fetchRates();
  const [farRate] = await fetchRates({ to: AUSTIN_RECIPIENT });
  assert.ok(farRate.amount_cents > nearRate.amount_cents);
});

test('rates expose no USPS field', async () => {
  assert.doesNotMatch(JSON.stringify(await fetchRates()), /carrier_rate|rateIndicator/);
});

for (const package_type of ['box', 'envelope']) {
  test(`a small, heavy ${package_type} gets the cubic price`, async () => {
    const [rate] = await fetchRates({ ...SMALL_HEAVY_PARCEL, package_type });
    assert.equal(rate.pricing, 'cubic');
  });
}

test('a light parcel keeps the weight price, which is below the cubic one', async () => {
  const [rate] = await fetchRates({ ...SMALL_HEAVY_PARCEL, weight_oz: 8 });
  assert.equal(rate.pricing, 'weight');
});

test('a large, light box is billed at its dimensional weight', async () => {
  const [rate] = await fetchRates(LARGE_LIGHT_PARCEL);
  assert.deepEqual([rate.pricing, rate.billed_weight_oz], ['dimensional', 20 * 16]);
});

test('dimensional weight is reported abroad too', async () => {
  const [rate] = await fetchRates({ ...LARGE_LIGHT_PARCEL, ...TO_CANADA });
  assert.equal(rate.pricing, 'dimensional');
});

test('nonstandard fees are itemized and included in the price', async () => {
  const [rate] = await fetchRates({ length_in: 32, width_in: 12, height_in: 12 });
  assert.deepEqual(map(rate.fees, 'code'), ['length', 'volume']);
  assert.equal(rate.amount_cents, rate.base_cents + 1000 + 2100);
});

test('above 108 in of length plus girth only the oversized price remains', async () => {
  const rates = await fetchRates({ length_in: 40, width_in: 20, height_in: 20 });
  assert.deepEqual(map(rates, 'pricing'), ['oversized']);
});

test('insurance and signature are itemized and included in the price', async () => {
  const [rate] = await fetchRates({ insurance_cents: 60_000, signature: 'standard' });
  assert.deepEqual(rate.extras, [
    { code: 'insurance', amount_cents: 1060 },
    { code: 'signature', amount_cents: 395 },
  ]);
  assert.equal(rate.amount_cents, rate.base_cents + 1060 + 395);
});

test('a flat-rate box costs the same at any weight and distance', async () => {
  const package_type = 'flat_rate_medium_box';
  const [lightRate] = await fetchRates({ package_type });
  const [heavyRate] = await fetchRates({ package_type, to: AUSTIN_RECIPIENT, weight_oz: 800 });
  assert.equal(heavyRate.amount_cents, lightRate.amount_cents);
});

test('the large flat-rate box costs less to a military address', async () => {
  const package_type = 'flat_rate_large_box';
  const [civilianRate] = await fetchRates({ package_type });
  const [militaryRate] = await fetchRates({ package_type, ...TO_MILITARY });
  assert.ok(militaryRate.amount_cents < civilianRate.amount_cents);
});

test('cheaper flat-rate packaging is offered at the price that switching gives', async () => {
  const parcel = { to: AUSTIN_RECIPIENT, weight_oz: 400 };
  const { rates, flat_rate_offer } = await quoteShipment(client, parcel);
  const [flatRate] = await fetchRates({ ...parcel, package_type: 'flat_rate_medium_box' });
  assert.deepEqual(flat_rate_offer, {
    package_type: 'flat_rate_medium_box',
    service: 'priority',
    amount_cents: flatRate.amount_cents,
    saving_cents: rates[0].amount_cents - flatRate.amount_cents,
  });
});

test('flat-rate packaging is not offered when it costs more', async () => {
  assert.equal((await quoteShipment(client)).flat_rate_offer, null);
});

test('flat-rate packaging is not offered when the parcel does not fit', async () => {
  const quote = await quoteShipment(client, { to: AUSTIN_RECIPIENT, weight_oz: 400, height_in: 8 });
  assert.equal(quote.flat_rate_offer, null);
});

test('ground-only hazmat removes the air services and says why', async () => {
  const quote = await quoteShipment(client, { hazmat_category: 'flammable_liquid' });
  assert.deepEqual(map(quote.rates, 'service'), ['ground_advantage']);
  assert.deepEqual(map(quote.unavailable_services, 'service'), ['priority', 'priority_express']);
  assert.match(quote.unavailable_services[0].reason, /must go by ground/);
});

test('air-eligible hazmat adds a handling charge to Priority Mail', async () => {
  const rates = await fetchRates({ hazmat_category: 'dry_ice' });
  const { extras } = rates.find((rate) => rate.service === 'priority');
  assert.deepEqual(extras, [{ code: 'hazmat', amount_cents: 750 }]);
});

test('a prohibited hazmat category cannot be shipped', async () => {
  const { body } = await client.post(
    '/v1/shipments',
    buildShipment({ hazmat_category: 'fireworks' }),
  );
  assert.equal(body.error.fields.hazmat_category, 'Cannot ship this category by mail');
});

test('Media Mail is offered once the contents qualify', async () => {
  const [rate] = await fetchRates({ media_mail_eligible: true });
  assert.equal(rate.service, 'media_mail');
});

test('a service without the requested signature is listed as unavailable', async () => {
  const quote = await quoteShipment(client, { media_mail_eligible: true, signature: 'adult' });
  assert.deepEqual(map(quote.unavailable_services, 'service'), ['media_mail']);
});

test('a country with suspended service gets no rates rather than an error', async () => {
  const to = { name: 'Ivan Petrov', street1: '1 Lenina', city: 'Minsk', country: 'BY' };
  assert.deepEqual(await fetchRates({ to, customs: T_SHIRT_CUSTOMS }), []);
});
