import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ADDRESS_FIELDS,
  addressSchema,
  getAddressKey,
  senderSchema,
} from '@parcelwren/rules/address';
import { findCountryCode } from '@parcelwren/rules/countries';
import { transliterateText } from '@parcelwren/rules/text';
import fc from 'fast-check';
import { BOSTON_RECIPIENT, SENDER } from '../../dev/sampleShipments.js';
import { getFieldErrors } from '../support/fieldErrors.js';
import { assertProperty } from '../support/properties.js';

const parseAddress = (changes) => addressSchema.parse({ ...BOSTON_RECIPIENT, ...changes });
const getErrors = (changes) => getFieldErrors(addressSchema, { ...BOSTON_RECIPIENT, ...changes });

for (const country of ['', 'us', 'U.S.A.', 'United States']) {
  test(`the country "${country}" is US`, () =>
    assert.equal(parseAddress({ country }).country, 'US'));
}

const COUNTRY_CODES_BY_NAME = {
  Scotland: 'GB',
  México: 'MX',
  Curacao: 'CW',
  'St. Lucia': 'LC',
  'Trinidad & Tobago': 'TT',
  Congo: 'CG',
  日本: null,
};
for (const [name, expected] of Object.entries(COUNTRY_CODES_BY_NAME)) {
  test(`the country "${name}" has the code ${expected}`, () =>
    assert.equal(findCountryCode(name), expected));
}

test('punctuation alone is not a street', () => {
  assert.deepEqual(getErrors({ street1: '-' }), { street1: 'Enter the street address.' });
});

for (const region of ['ma', 'M.A.', 'Mass.', ' massachusetts ']) {
  test(`the state "${region}" is MA`, () => assert.equal(parseAddress({ region }).region, 'MA'));
}

for (const [country, region] of [
  ['Puerto Rico', 'PR'],
  ['GU', 'GU'],
  ['Micronesia', 'FM'],
  ['PLW', 'PW'],
]) {
  test(`the country "${country}" becomes the US state ${region}`, () => {
    const address = parseAddress({ country, region: '' });
    assert.deepEqual([address.country, address.region], ['US', region]);
  });
}

test('a military address entered under its host country becomes a US address', () => {
  const address = parseAddress({
    city: 'A.P.O.',
    region: '',
    postal_code: '09021',
    country: 'Germany',
  });
  assert.deepEqual([address.city, address.region, address.country], ['APO', 'AE', 'US']);
});

test('a military ZIP Code with a civilian state is refused', () => {
  assert.match(getErrors({ postal_code: '09021' }).region, /Military mail/);
});

for (const [country, typed, expected] of [
  ['JP', '1000001', '100-0001'],
  ['DE', 'D-10115', '10115'],
  ['FK', 'fiqq1zz', 'FIQQ 1ZZ'],
  ['GB', 'bfpo 61', 'BFPO 61'],
  ['GB', 'sw1a 2aa', 'SW1A 2AA'],
  ['CA', 'm5h-2n2', 'M5H2N2'],
]) {
  test(`the postal code "${typed}" in ${country} is "${expected}"`, () => {
    assert.equal(parseAddress({ country, postal_code: typed }).postal_code, expected);
  });
}

test('a postal code in the wrong format names the country', () => {
  assert.deepEqual(getErrors({ country: 'CA' }), {
    postal_code: 'That isn’t a postal code in Canada.',
  });
});

test('a company can stand in for the name', () => {
  assert.deepEqual(getErrors({ name: null, company: 'Acme' }), {});
});

for (const phone of [
  '(802) 555-0142',
  '+1 802.555.0142',
  '1-802-555-0142 ext. 7',
  'Mobile: 802 555 0142',
  '802-555-0142 (cell)',
]) {
  test(`the phone "${phone}" becomes ten digits`, () => {
    assert.equal(senderSchema.parse({ ...SENDER, phone }).phone, '8025550142');
  });
}

test('the sender needs a phone', () => {
  assert.deepEqual(Object.keys(getFieldErrors(senderSchema, { ...SENDER, phone: '' })), ['phone']);
});

test('the length limit applies to the transliterated text', () => {
  assert.match(getErrors({ city: 'ß'.repeat(15) }).city, /28 characters here; this has 30/);
});

const TRANSLITERATIONS = {
  Łódź: 'Lodz',
  'Nguyễn Đức': 'Nguyen Duc',
  'O’Brien–Straße': "O'Brien-Strasse",
  '12½ Main': '12 1/2 Main',
};
for (const [text, expected] of Object.entries(TRANSLITERATIONS)) {
  test(`"${text}" prints as "${expected}"`, () => assert.equal(transliterateText(text), expected));
}

test('an address key ignores case, punctuation and the ZIP+4', () => {
  const variant = parseAddress({
    name: 'MAYA OKAFOR',
    street1: '24 Beacon St.',
    postal_code: '02108-1234',
  });
  assert.equal(getAddressKey(variant), getAddressKey(BOSTON_RECIPIENT));
});

test('parsing an accepted address again changes nothing', () => {
  const textArbitrary = fc.oneof(
    fc.string(),
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('constructor', 'APO', 'PR', 'FR'),
  );
  assertProperty(
    fc.property(fc.constantFrom(...ADDRESS_FIELDS), textArbitrary, (field, text) => {
      const { data } = addressSchema.safeParse({ ...BOSTON_RECIPIENT, [field]: text });
      fc.pre(data !== undefined);
      assert.deepEqual(addressSchema.parse(data), data);
    }),
  );
});
