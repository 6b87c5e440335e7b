import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  computeImpbCheckDigit,
  computeS10CheckDigit,
  extractTrackingNumbers,
  formatTrackingNumber,
  isValidTrackingNumber,
} from '@parcelwren/rules/trackingNumbers';
import fc from 'fast-check';
import { assertProperty } from '../support/properties.js';

const NUMBER = '9400111206206406260787';
const GROUPED_NUMBER = '9400 1112 0620 6406 2607 87';
const LONG_NUMBER = '92748931507708513018050063';

const impbNumberArbitrary = fc
  .stringMatching(/^9[2-5]\d{3}9(\d{15}|\d{19})$/)
  .map((digits) => `${digits}${computeImpbCheckDigit(digits)}`);

function extractNumbers(text) {
  return extractTrackingNumbers(text).trackingNumbers;
}

test('the IMpb check digit weights the rightmost digit by 3', () => {
  assert.equal(computeImpbCheckDigit(NUMBER.slice(0, -1)), 7);
});

test('the S10 check digit maps 10 to 0 and 11 to 5', () => {
  assert.deepEqual(['47312482', '00060000', '00000000'].map(computeS10CheckDigit), [9, 0, 5]);
});

test('changing any one digit invalidates an IMpb number', () => {
  const increments = fc.integer({ min: 1, max: 9 });
  assertProperty(
    fc.property(impbNumberArbitrary, fc.nat(21), increments, (number, index, increment) => {
      const digits = [...number].with(index, (Number(number[index]) + increment) % 10);
      return !isValidTrackingNumber(digits.join(''));
    }),
  );
});

test('an IMpb number is formatted in groups of four', () => {
  assert.equal(formatTrackingNumber(NUMBER), GROUPED_NUMBER);
});

test('an S10 number is formatted in groups of three', () => {
  assert.equal(formatTrackingNumber('RB123456785US'), 'RB 123 456 785 US');
});

for (const [description, text] of Object.entries({
  'in groups of four': GROUPED_NUMBER,
  'grouped by hyphens': GROUPED_NUMBER.replaceAll(' ', '-'),
  'grouped by no-break spaces': GROUPED_NUMBER.replaceAll(' ', '\u00a0'),
  'in a sentence after another number': `Order 1234 ${GROUPED_NUMBER}.`,
  'scanned with a ZIP Code': `42002108${NUMBER}`,
  'scanned with a ZIP+4': `420021089234${NUMBER}`,
  'scanned with a symbology identifier and separator': `]C142002108\u001d${NUMBER}`,
  'scanned with a leading separator': `\u001d420021081234\u001d${NUMBER}`,
  'scanned as human-readable GS1 text': `(420)02108(94)${NUMBER.slice(2)}`,
  'in a USPS link': `https://tools.usps.com/go/TrackConfirmAction?tLabels=${NUMBER}%2C&tABt=false`,
  'grouped in a link': `tools.usps.com/tracking/${encodeURIComponent(GROUPED_NUMBER)}`,
})) {
  test(`a number is extracted when ${description}`, () => {
    assert.deepEqual(extractNumbers(text), [NUMBER]);
  });
}

test('a 34-digit barcode can hold a ZIP Code and a 26-digit number', () => {
  assert.deepEqual(extractNumbers(`42002108${LONG_NUMBER}`), [LONG_NUMBER]);
});

test('an S10 number is extracted in upper case', () => {
  assert.deepEqual(extractNumbers('sent rb 123 456 785 us'), ['RB123456785US']);
});

test('one link can hold several numbers', () => {
  const link = `https://tools.usps.com/go/TrackConfirmAction?tLabels=${NUMBER}%2c${LONG_NUMBER}`;
  assert.deepEqual(extractNumbers(link), [NUMBER, LONG_NUMBER]);
});

test('a grouped number with a missing digit does not affect the next number', () => {
  const text = `9400 1112 062 6406 2607 87 ${GROUPED_NUMBER}`;
  assert.deepEqual(extractNumbers(text), ['940011120626406260787', NUMBER]);
});

test('phone numbers and ZIP Codes are not tracking numbers', () => {
  assert.deepEqual(extractNumbers('Boston 02108-1234, 802 555 0142'), []);
});

test('any list of grouped or compact numbers is extracted in order', () => {
  const entries = fc.array(fc.record({ number: impbNumberArbitrary, isGrouped: fc.boolean() }));
  const separators = fc.constantFrom(' ', ',', ', ', ';', '\n', '\r\n', '\t');
  assertProperty(
    fc.property(entries, separators, (list, separator) => {
      const text = list
        .map(({ number, isGrouped }) => (isGrouped ? formatTrackingNumber(number) : number))
        .join(separator);
      assert.deepEqual(
        extractNumbers(text),
        list.map(({ number }) => number),
      );
    }),
  );
});
