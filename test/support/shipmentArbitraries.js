import { COUNTRY_CODES, getAddressFormat } from '@parcelwren/rules/countries';
import {
  computeCustomsTotals,
  CONTENTS_TYPES,
  MAX_CUSTOMS_ITEM_COUNT,
  NON_DELIVERY_OPTIONS,
} from '@parcelwren/rules/customs';
import { HAZMAT_CATEGORIES } from '@parcelwren/rules/hazmat';
import { PACKAGE_TYPES } from '@parcelwren/rules/packages';
import { shipmentSchema, SIGNATURE_OPTIONS } from '@parcelwren/rules/shipment';
import fc from 'fast-check';
import zipcodes from 'zipcodes';

const US_ZIP_CODES = Object.keys(zipcodes.codes).filter((code) => /^\d{5}$/.test(code));
// Military, Pacific, Caribbean, Alaska and Hawaii.
// prettier-ignore
const OUTLYING_ZIP_CODES = [
  '09021', '34002', '96201', '96799', '96910', '96950', '96940', '96941', '96960', '00901', '00802',
  '99501', '96813',
];

/** Usually `common`, and `rare` one time in six. */
function mixArbitraries(common, rare) {
  return fc.oneof({ arbitrary: common, weight: 5 }, { arbitrary: rare, weight: 1 });
}

function createThousandthsArbitrary(min, max) {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((count) => count / 1000);
}

function createTextArbitrary(maxLength, ...examples) {
  const unit = fc.constantFrom(...'abcXYZ 019.,#&\'"()\\/<>-éñßŁØ’½');
  return fc.oneof(
    fc.constantFrom(...examples),
    fc.string({ unit, minLength: 3, maxLength, size: 'max' }),
  );
}

function lookUpLocality(zipCode) {
  const { city, state } = zipcodes.lookup(zipCode);
  return { city, region: state, postal_code: zipCode, country: 'US' };
}

const usLocality = fc
  .nat(US_ZIP_CODES.length - 1)
  .map((index) => lookUpLocality(US_ZIP_CODES[index]));
const outlyingLocality = fc.constantFrom(...OUTLYING_ZIP_CODES).map(lookUpLocality);
const zipPlus4Locality = usLocality.map((locality) => ({
  ...locality,
  postal_code: `${locality.postal_code}-1234`,
}));

const foreignLocality = fc.oneof(
  fc.constantFrom(
    { city: 'Montréal', region: 'QC', postal_code: 'h2y 1c6', country: 'CA' },
    { city: 'London', postal_code: 'SW1A 1AA', country: 'GB' },
    { city: 'München', postal_code: 'D-80331', country: 'DE' },
    { city: 'Chiyoda', region: 'Tōkyō', postal_code: '1000001', country: 'JP' },
  ),
  fc.record({
    city: createTextArbitrary(20, 'Central'),
    country: fc.constantFrom(
      ...COUNTRY_CODES.filter((code) => getAddressFormat(code).postalCode !== 'required'),
    ),
  }),
);

function createAddressArbitrary(locality, phones) {
  const contact = fc.record({
    name: createTextArbitrary(40, '', 'Cher', 'José de la Peña', 'W'.repeat(50)),
    company: mixArbitraries(fc.constant(''), createTextArbitrary(40, 'Acme™', '™')),
    street1: mixArbitraries(fc.constant('12½ Main St'), createTextArbitrary(40, 'PO Box 7', '™')),
    street2: mixArbitraries(fc.constant(''), createTextArbitrary(40, 'Apt 4', '™')),
    phone: fc.constantFrom(...phones),
    email: fc.constantFrom(
      '',
      'a@example.com',
      "o'neil@example.com",
      `${'a'.repeat(60)}@example.com`,
    ),
  });
  return fc.tuple(contact, locality).map((parts) => Object.assign({}, ...parts));
}

const customsItem = fc.record({
  description: createTextArbitrary(20, 'Cotton T-shirt', 'W'.repeat(30)),
  quantity: mixArbitraries(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 50 })),
  value_cents: mixArbitraries(
    fc.integer({ min: 1, max: 5000 }),
    fc.integer({ min: 1, max: 9_999_999 }),
  ),
  weight_oz: mixArbitraries(createThousandthsArbitrary(0.001, 6), fc.constant(0.001)),
  hs_code: fc.constantFrom('610910', '6109.10.0012'),
  origin_country: fc.constantFrom(...COUNTRY_CODES),
});

const customs = fc.record({
  contents_type: fc.constantFrom(...CONTENTS_TYPES),
  non_delivery: fc.constantFrom(...NON_DELIVERY_OPTIONS),
  itn: fc.constantFrom('', 'X20270108123456'),
  items: mixArbitraries(
    fc.array(customsItem, { minLength: 1, maxLength: 3 }),
    fc.array(customsItem, { minLength: 6, maxLength: MAX_CUSTOMS_ITEM_COUNT, size: 'max' }),
  ),
});

const side = mixArbitraries(
  createThousandthsArbitrary(0.001, 16),
  createThousandthsArbitrary(16, 108),
);

const shipment = fc.record({
  from: createAddressArbitrary(mixArbitraries(usLocality, outlyingLocality), [
    '8025550142',
    '+1 (802) 555-0142',
  ]),
  to: createAddressArbitrary(
    fc.oneof(usLocality, zipPlus4Locality, outlyingLocality, foreignLocality),
    ['', '5550142', '+44 20 7946 0000', '+0123456'],
  ),
  package_type: fc.oneof(fc.constantFrom('box', 'envelope'), fc.constantFrom(...PACKAGE_TYPES)),
  length_in: side,
  width_in: side,
  height_in: side,
  // Null becomes the exact weight of the customs items, where rounding matters most.
  weight_oz: fc.oneof(
    fc.constant(null),
    createThousandthsArbitrary(1, 80),
    createThousandthsArbitrary(1, 1120),
  ),
  hazmat_category: fc.oneof(
    fc.constant(null),
    fc.constantFrom(null, 'lithium_in_device'),
    fc.constantFrom(...HAZMAT_CATEGORIES),
  ),
  customs,
  insurance_cents: fc.oneof(
    fc.constant(0),
    fc.constantFrom(1, 10_000, 10_001, 50_000, 50_001, 500_000),
  ),
  signature: fc.oneof(fc.constant('none'), fc.constantFrom(...SIGNATURE_OPTIONS)),
  media_mail_eligible: fc.boolean(),
});

/** Bodies for POST /v1/shipments that `shipmentSchema` accepts. */
export const validShipmentArbitrary = shipment
  .map((input) => ({
    ...input,
    weight_oz: input.weight_oz ?? computeCustomsTotals(input.customs.items).weightOz,
  }))
  .filter((input) => shipmentSchema.safeParse(input).success);
