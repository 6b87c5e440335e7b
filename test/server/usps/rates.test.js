import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shipmentSchema } from '@parcelwren/rules/shipment';
import { buildShipment } from '../../../dev/sampleShipments.js';
import { buildRatesRequest, parseRates } from '../../../server/gateways/usps/rates.js';

const USPS_RATE = {
  price: 8.4,
  rateIndicator: 'SP',
  processingCategory: 'MACHINABLE',
  destinationEntryFacilityType: 'NONE',
};

function buildRequest(overrides) {
  return buildRatesRequest(
    shipmentSchema.parse(buildShipment({ ship_date: '2027-01-12', ...overrides })),
  );
}

/** Parses a response that holds one commercial Ground Advantage rate. */
function parseSingleRate(rateOverrides, shipmentOverrides) {
  const rateOptions = [{ rates: [{ ...USPS_RATE, ...rateOverrides }] }];
  const shippingOptions = [{ mailClass: 'USPS_GROUND_ADVANTAGE', rateOptions }];
  const body = { pricingOptions: [{ priceType: 'COMMERCIAL', shippingOptions }] };
  return parseRates(body, buildRequest(shipmentOverrides))[0];
}

test('a rates request is in pounds and holds no name, street or girth', () => {
  assert.deepEqual(buildRequest({ weight_oz: 24 }).body, {
    originZIPCode: '05602',
    destinationZIPCode: '02108',
    destinationEntryFacilityType: 'NONE',
    pricingOptions: [{ priceType: 'COMMERCIAL' }, { priceType: 'RETAIL' }],
    packageDescription: {
      weight: 1.5,
      length: 10,
      width: 8,
      height: 4,
      mailClass: 'ALL_OUTBOUND',
      mailingDate: '2027-01-12',
    },
  });
});

test('dollar amounts become exact cents', () => {
  const rate = parseSingleRate({ price: 19.99, fees: [{ name: 'Fee', price: 4.35 }] });
  assert.equal(rate.list_amount_cents, 2434);
});

test('fees are classified by name', () => {
  const names = [
    'Nonstandard Length > 22',
    'Nonstandard Volume > 2 cu ft',
    'Nonstandard Characteristics',
    'New Fee',
  ];
  const { fees } = parseSingleRate({ fees: names.map((name) => ({ name, price: 1 })) });
  assert.deepEqual(
    fees.map((fee) => fee.code),
    ['length', 'volume', 'shape', 'other'],
  );
});

test('dimWeight is read in either pounds or ounces', () => {
  assert.equal(parseSingleRate({ rateIndicator: 'DR', dimWeight: 13 }).billed_weight_oz, 208);
  assert.equal(parseSingleRate({ rateIndicator: 'DR', dimWeight: 208 }).billed_weight_oz, 208);
});

test('a rate without a retail price has a null retail amount', () => {
  assert.equal(parseSingleRate().retail_amount_cents, null);
});

test('a soft-pack rate applies to an envelope, even when a box was quoted', () => {
  assert.equal(parseSingleRate({ rateIndicator: 'P6' }).package_type, 'envelope');
});

test('a soft-pack processing category becomes one that the label API accepts', () => {
  const uspsRate = { rateIndicator: 'P6', processingCategory: 'SOFT_PACK_MACHINABLE' };
  const rate = parseSingleRate(uspsRate, { package_type: 'envelope' });
  assert.equal(rate.carrier_rate.processingCategory, 'MACHINABLE');
});

test('a rate that lacks the requested signature is dropped', () => {
  assert.equal(parseSingleRate({}, { signature: 'adult' }), undefined);
});

const DROPPED_RATES = {
  'a destination-entry rate': { destinationEntryFacilityType: 'DESTINATION_DELIVERY_UNIT' },
  'a non-rectangular rate': { rateIndicator: 'DN' },
  'the military flat rate': { rateIndicator: 'PM' },
  'an Open and Distribute rate': { processingCategory: 'OPEN_AND_DISTRIBUTE' },
  'a rate of $0': { price: 0 },
};

for (const [description, uspsRate] of Object.entries(DROPPED_RATES)) {
  test(`${description} is dropped for a box to a civilian address`, () => {
    assert.equal(parseSingleRate(uspsRate), undefined);
  });
}
