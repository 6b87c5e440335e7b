import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCustomsSchema } from '@parcelwren/rules/customs';
import { createPackageFormSchema, fitsFlatRate } from '@parcelwren/rules/packages';
import { shipmentSchema } from '@parcelwren/rules/shipment';
import fc from 'fast-check';
import { buildShipment, T_SHIRT_CUSTOMS, TORONTO_RECIPIENT } from '../../dev/sampleShipments.js';
import { getFieldErrors } from '../support/fieldErrors.js';
import { assertProperty } from '../support/properties.js';

const LONDON_RECIPIENT = {
  ...TORONTO_RECIPIENT,
  city: 'London',
  region: '',
  postal_code: 'SW1A 2AA',
  country: 'GB',
};

const listInvalidFields = (changes) =>
  Object.keys(getFieldErrors(shipmentSchema, buildShipment(changes)));

function buildCustomsShipment(itemChanges, formChanges) {
  const items = [{ ...T_SHIRT_CUSTOMS.items[0], ...itemChanges }];
  return { to: LONDON_RECIPIENT, customs: { ...T_SHIRT_CUSTOMS, items, ...formChanges } };
}

const VALIDATION_CASES = [
  ['1 oz', { weight_oz: 1 }, []],
  ['under 1 oz', { weight_oz: 0.9 }, ['weight_oz']],
  ['70 lb', { weight_oz: 1120 }, []],
  ['over 70 lb', { weight_oz: 1120.1 }, ['weight_oz']],
  [
    'a 108 in side with 130 in length plus girth',
    { length_in: 5, width_in: 108, height_in: 6 },
    [],
  ],
  ['a side over 108 in', { length_in: 2, width_in: 109, height_in: 2 }, ['width_in']],
  [
    'over 130 in length plus girth',
    { length_in: 30.1, width_in: 25, height_in: 25 },
    ['length_in'],
  ],
  ['flat rate without dimensions', { package_type: 'flat_rate_small_box', length_in: null }, []],
  ['abroad without customs', { to: TORONTO_RECIPIENT }, ['customs']],
  ['customs without items', buildCustomsShipment({}, { items: [] }), ['customs.items']],
  ['a free item', buildCustomsShipment({ value_cents: 0 }), ['customs.items.0.value_cents']],
  [
    'a two-letter description',
    buildCustomsShipment({ description: 'CD' }),
    ['customs.items.0.description'],
  ],
  [
    'a one-character description that prints as three',
    buildCustomsShipment({ description: '½' }),
    ['customs.items.0.description'],
  ],
  [
    'the description "GIFT"',
    buildCustomsShipment({ description: 'GIFT' }),
    ['customs.items.0.description'],
  ],
  ['a five-digit HS code', buildCustomsShipment({ hs_code: '61091' }), ['customs.items.0.hs_code']],
  ['an HS code with dots', buildCustomsShipment({ hs_code: '6109.10.0012' }), []],
  ['items as heavy as the package', buildCustomsShipment({ weight_oz: 8 }), []],
  ['items heavier than the package', buildCustomsShipment({ weight_oz: 8.1 }), ['customs.items']],
  [
    'over $2,500 to Canada without an ITN',
    { ...buildCustomsShipment({ value_cents: 125_001 }), to: TORONTO_RECIPIENT },
    [],
  ],
  [
    'an item of exactly the package’s metric weight',
    { ...buildCustomsShipment({ quantity: 1, weight_oz: 35.27396 }), weight_oz: 35.27396 },
    [],
  ],
  [
    'null for the options',
    { signature: null, insurance_cents: null, media_mail_eligible: null },
    [],
  ],
  ['$2,500 without an ITN', buildCustomsShipment({ value_cents: 125_000 }), []],
  ['over $2,500 without an ITN', buildCustomsShipment({ value_cents: 125_001 }), ['customs.itn']],
  [
    'over $2,500 with an ITN',
    buildCustomsShipment({ value_cents: 125_001 }, { itn: 'aes x20270108123456' }),
    [],
  ],
];
for (const [description, changes, expectedFields] of VALIDATION_CASES) {
  test(`${description} is ${expectedFields.length > 0 ? 'refused' : 'accepted'}`, () => {
    assert.deepEqual(listInvalidFields(changes), expectedFields);
  });
}

test('the order in which sides are typed changes nothing', () => {
  const sideArbitrary = fc.integer({ min: 1, max: 60 });
  const parseSides = ([length_in, width_in, height_in]) =>
    shipmentSchema.safeParse(buildShipment({ length_in, width_in, height_in })).data;
  assertProperty(
    fc.property(sideArbitrary, sideArbitrary, sideArbitrary, (first, second, third) => {
      assert.deepEqual(parseSides([third, first, second]), parseSides([first, second, third]));
    }),
  );
});

const packageFormSchema = createPackageFormSchema({ decimalSeparator: ',' });
const TYPED_BOX = {
  package_type: 'box',
  length_in: '10',
  width_in: '8',
  height_in: '4',
  weight_lb: '',
  weight_oz: '',
};

test('a form adds its pounds and ounces', () => {
  assert.equal(
    packageFormSchema.parse({ ...TYPED_BOX, weight_lb: '1,5', weight_oz: '2' }).weight_oz,
    26,
  );
});

test('unreadable pounds are reported at the pounds field only', () => {
  assert.deepEqual(
    Object.keys(getFieldErrors(packageFormSchema, { ...TYPED_BOX, weight_lb: 'heavy' })),
    ['weight_lb'],
  );
});

test('a customs form reads its value field as dollars', () => {
  const { customs } = buildCustomsShipment({ value_cents: '12,50' });
  assert.equal(
    createCustomsSchema({ decimalSeparator: ',' }).parse(customs).items[0].value_cents,
    1250,
  );
});

test('a parcel fits flat-rate packaging in either of its shapes', () => {
  assert.equal(
    fitsFlatRate({ length_in: 3, width_in: 13, height_in: 11 }, 'flat_rate_medium_box'),
    true,
  );
});

test('a parcel as wide as an envelope does not fit once it has thickness', () => {
  assert.equal(
    fitsFlatRate({ length_in: 12, width_in: 9.5, height_in: 0.5 }, 'flat_rate_envelope'),
    false,
  );
});
