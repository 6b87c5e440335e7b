import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractTrackingNumbers, isValidTrackingNumber } from '@parcelwren/rules/trackingNumbers';
import { readReferenceFile, REQUIRES_REFERENCE_DATA } from '../support/referenceData.js';

/** @param {'valid' | 'invalid'} validity */
function listReferenceNumbers(validity) {
  return ['usps.json', 's10.json']
    .map((fileName) => JSON.parse(readReferenceFile(`tracking-numbers/${fileName}`)))
    .flatMap((courier) => courier.tracking_numbers)
    .flatMap((format) => format.test_numbers[validity]);
}

function validateExtractedNumbers(text) {
  return extractTrackingNumbers(text).trackingNumbers.map(isValidTrackingNumber);
}

test('each valid reference number is extracted and accepted', REQUIRES_REFERENCE_DATA, () => {
  for (const text of listReferenceNumbers('valid')) {
    assert.deepEqual(validateExtractedNumbers(text), [true], text);
  }
});

test('each invalid reference number is extracted and rejected', REQUIRES_REFERENCE_DATA, () => {
  for (const text of listReferenceNumbers('invalid')) {
    assert.deepEqual(validateExtractedNumbers(text), [false], text);
  }
});
