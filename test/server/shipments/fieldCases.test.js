import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireSuccess } from '../../../dev/apiClient.js';
import {
  BOSTON_RECIPIENT,
  buildShipment,
  SENDER,
  T_SHIRT_CUSTOMS,
} from '../../../dev/sampleShipments.js';
import { setUpServer } from '../../support/setUpServer.js';
import {
  buildCustoms,
  MILITARY_RECIPIENT,
  TO_CANADA,
  TO_MILITARY,
} from '../../support/uspsSamples.js';

// Tuesday 12 January in Vermont and Guam, and still Monday in Los Angeles.
const START_TIME_MS = Date.parse('2027-01-12T06:00:00Z');
const LOS_ANGELES_SENDER = { ...SENDER, city: 'Los Angeles', region: 'CA', postal_code: '90012' };

const server = await setUpServer({ state: { clock: { offsetMs: START_TIME_MS - Date.now() } } });
const client = await server.signUp();

function postShipment(overrides) {
  return client.post('/v1/shipments', buildShipment(overrides));
}

async function fetchQuote(overrides) {
  return requireSuccess(await postShipment(overrides));
}

async function fetchPrices(overrides) {
  const { rates } = await fetchQuote(overrides);
  return Object.fromEntries(rates.map((rate) => [rate.service, rate.amount_cents]));
}

async function fetchFieldErrors(overrides) {
  const { status, body } = await postShipment(overrides);
  assert.equal(status, 422);
  return body.error.fields;
}

function buildRecipient(overrides) {
  return { ...BOSTON_RECIPIENT, ...overrides };
}

test('a military address gets domestic rates', async () => {
  const prices = await fetchPrices({ ...TO_MILITARY, weight_oz: 32 });
  assert.deepEqual(Object.keys(prices), ['ground_advantage', 'priority']);
});

test('a military address requires a customs form', async () => {
  assert.match((await fetchFieldErrors({ to: MILITARY_RECIPIENT })).customs, /customs form/);
});

test('a military address entered with its host country gets the same rates', async () => {
  const to = { ...MILITARY_RECIPIENT, country: 'DE' };
  assert.deepEqual(await fetchPrices({ ...TO_MILITARY, to }), await fetchPrices(TO_MILITARY));
});

test('Puerto Rico gets the same domestic rates as a country and as a state', async () => {
  const to = buildRecipient({ city: 'San Juan', postal_code: '00901' });
  const countryPrices = await fetchPrices({ to: { ...to, country: 'PR', region: '' } });
  assert.ok(countryPrices.ground_advantage);
  assert.deepEqual(await fetchPrices({ to: { ...to, region: 'PR' } }), countryPrices);
});

test('Guam requires a customs form', async () => {
  const to = buildRecipient({ city: 'Hagatna', country: 'GU', postal_code: '96910' });
  assert.match((await fetchFieldErrors({ to })).customs, /customs form/);
});

test('each spelling of a ZIP Code gets the same rates', async () => {
  const expected = await fetchPrices({ to: SENDER });
  for (const postal_code of ['05602-1234', '056021234']) {
    assert.deepEqual(await fetchPrices({ to: { ...SENDER, postal_code } }), expected);
  }
});

test('a ZIP Code keeps its leading zero', async () => {
  const { shipment } = await fetchQuote({ to: { ...SENDER, postal_code: '056021234' } });
  assert.equal(shipment.to.postal_code, '05602-1234');
});

test('a Hong Kong address is rated without a postal code', async () => {
  const to = { name: 'Mei Chan', street1: '2 Connaught Place', city: 'Central', country: 'HK' };
  const prices = await fetchPrices({ to, customs: T_SHIRT_CUSTOMS });
  assert.deepEqual(Object.keys(prices), [
    'first_class_international',
    'priority_international',
    'priority_express_international',
  ]);
});

test('an empty ZIP Code is a field error, without a carrier call', async () => {
  const callCount = server.standIns.faults.getCallCount('usps', 'rates');
  const errors = await fetchFieldErrors({ to: buildRecipient({ postal_code: '' }) });
  assert.deepEqual(Object.keys(errors), ['to.postal_code']);
  assert.equal(server.standIns.faults.getCallCount('usps', 'rates'), callCount);
});

for (const side of ['from', 'to']) {
  test(`a ZIP Code that USPS does not know is an error on ${side}.postal_code`, async () => {
    const errors = await fetchFieldErrors({ [side]: { ...SENDER, postal_code: '99999' } });
    assert.deepEqual(Object.keys(errors), [`${side}.postal_code`]);
  });
}

test('customs weights are per unit, so 3 items of 6 oz exceed a 17 oz package', async () => {
  const customs = buildCustoms({ quantity: 3, weight_oz: 6 });
  const errors = await fetchFieldErrors({ ...TO_CANADA, customs, weight_oz: 17 });
  assert.match(errors['customs.items'], /18 oz/);
});

test('contents above $2,500 require an ITN', async () => {
  const customs = buildCustoms({ quantity: 1, value_cents: 250_001 });
  const to = buildRecipient({ country: 'HK', region: '', postal_code: '' });
  assert.match((await fetchFieldErrors({ to, customs }))['customs.itn'], /ITN/);
});

test('a description that USPS refuses is a field error', async () => {
  const errors = await fetchFieldErrors({
    ...TO_CANADA,
    customs: buildCustoms({ description: 'Gift' }),
  });
  assert.deepEqual(Object.keys(errors), ['customs.items.0.description']);
});

test('a name in another script asks for a Latin spelling', async () => {
  const errors = await fetchFieldErrors({ to: buildRecipient({ name: '東京 Trading' }) });
  assert.match(errors['to.name'], /Latin/);
});

test('an accented name is stored as typed', async () => {
  const { shipment } = await fetchQuote({ to: buildRecipient({ name: 'Łukasz Groß' }) });
  assert.equal(shipment.to.name, 'Łukasz Groß');
});

test('the default ship date is today in the time zone of the sender', async () => {
  assert.equal((await fetchQuote()).shipment.ship_date, '2027-01-12');
  assert.equal((await fetchQuote({ from: LOS_ANGELES_SENDER })).shipment.ship_date, '2027-01-11');
});

test('ship dates run from today to 7 days on', async () => {
  const { ship_dates } = await fetchQuote();
  assert.deepEqual([ship_dates[0], ship_dates.at(-1)], ['2027-01-12', '2027-01-19']);
});

test('a ship date more than 7 days on is a field error', async () => {
  assert.deepEqual(Object.keys(await fetchFieldErrors({ ship_date: '2027-01-20' })), ['ship_date']);
});

test('a delivery estimate is a date without a time', async () => {
  const { rates } = await fetchQuote();
  assert.equal(rates[0].est_delivery_date, '2027-01-15');
});

test('a later ship date moves the delivery estimate', async () => {
  const { rates } = await fetchQuote({ ship_date: '2027-01-19' });
  assert.equal(rates[0].est_delivery_date, '2027-01-22');
});

test('military mail has no delivery estimate', async () => {
  const { rates } = await fetchQuote(TO_MILITARY);
  assert.deepEqual([rates[0].est_days, rates[0].est_delivery_date], [null, null]);
});

const REFUSED_INPUTS = [
  ['a signature to a military address', 'signature', { ...TO_MILITARY, signature: 'standard' }],
  [
    'insurance above $500 to a military address',
    'insurance_cents',
    { ...TO_MILITARY, insurance_cents: 50_001 },
  ],
  ['a street that prints as nothing', 'to.street1', { to: buildRecipient({ street1: '™' }) }],
  [
    'a customs line of $1,000,000',
    'customs.items.0.value_cents',
    { ...TO_CANADA, customs: buildCustoms({ quantity: 20, value_cents: 5_000_000 }) },
  ],
];

for (const [description, field, overrides] of REFUSED_INPUTS) {
  test(`${description} is a field error`, async () => {
    assert.ok((await fetchFieldErrors(overrides))[field]);
  });
}
