import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCents, formatDecimalDollars } from '@parcelwren/rules/money';
import {
  NumberFormatError,
  parseCents,
  parseCount,
  parseInches,
  parseOunces,
} from '@parcelwren/rules/numbers';
import fc from 'fast-check';
import { assertProperty } from '../support/properties.js';

const COMMA_DEVICE = { decimalSeparator: ',' };

const OUNCES_BY_POUNDS_TEXT = {
  1.5: 24,
  '1,5': 24,
  '1 1/2': 24,
  '1-1/2': 24,
  '1½': 24,
  '.5': 8,
  '20 oz': 20,
  '20OZ': 20,
  '1 lb 4 oz': 20,
  '1lb., 4oz.': 20,
  ' 2 Pounds ': 32,
  '1 kg': 35.274,
};
for (const [text, expected] of Object.entries(OUNCES_BY_POUNDS_TEXT)) {
  test(`"${text}" in a pounds field is ${expected} oz on any device`, () => {
    assert.equal(parseOunces(text, { defaultUnit: 'lb' }), expected);
    assert.equal(parseOunces(text, { defaultUnit: 'lb', ...COMMA_DEVICE }), expected);
  });
}

for (const [text, expected] of Object.entries({
  '12"': 12,
  '12 in.': 12,
  '1 ft 2 in': 14,
  '25,4 cm': 10,
  '3/4': 0.75,
})) {
  test(`"${text}" is ${expected} inches`, () => assert.equal(parseInches(text), expected));
}

const CENTS_BY_TEXT = {
  '12,50': 1250,
  '$12.50': 1250,
  '19.99 USD': 1999,
  '1,234.56': 123456,
  '1.234,56': 123456,
  '1 234,56': 123456,
};
for (const [text, expected] of Object.entries(CENTS_BY_TEXT)) {
  test(`"${text}" is ${expected} cents on any device`, () => {
    assert.equal(parseCents(text), expected);
    assert.equal(parseCents(text, COMMA_DEVICE), expected);
  });
}

test('"1,040" ounces is 65 lb on a decimal-point device', () => {
  assert.equal(parseOunces('1,040'), 65 * 16);
});

test('"1.040" on a decimal-comma device is refused as ambiguous', () => {
  assert.throws(() => parseOunces('1.040', COMMA_DEVICE), /could mean 1040 or 1,040/);
});

test('"1,250" dollars on a decimal-comma device is refused instead of read as $1.25', () => {
  assert.throws(() => parseCents('1,250', COMMA_DEVICE), /at most two decimals/);
});

for (const text of ['-1', 'abc', '1..5', '11/2', '1/0', '2 stone', '1 lb 4', '1e3', '1 5']) {
  test(`"${text}" is not a weight`, () =>
    assert.throws(() => parseOunces(text), NumberFormatError));
}

test('another currency is refused', () => assert.throws(() => parseCents('€12'), /US dollars/));

test('a fractional count is refused', () => assert.throws(() => parseCount('1.5'), /whole number/));

test('formatted money parses back to the same cents', () => {
  assertProperty(
    fc.property(fc.integer({ min: 0, max: 99_999_999 }), (cents) => {
      assert.equal(parseCents(formatCents(cents)), cents);
      assert.equal(parseCents(formatDecimalDollars(cents).replace('.', ','), COMMA_DEVICE), cents);
    }),
  );
});

test('any text gives a finite non-negative weight or a NumberFormatError', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789.,/ -½lbozkg"$') });
  assertProperty(
    fc.property(textArbitrary, (text) => {
      try {
        const ounces = parseOunces(text);
        return Number.isFinite(ounces) && ounces >= 0;
      } catch (error) {
        return error instanceof NumberFormatError;
      }
    }),
    { numRuns: 2000 },
  );
});
