import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ADDRESS_FIELDS } from '@parcelwren/rules/address';
import { MAX_PASTE_LENGTH } from '@parcelwren/rules/paste';
import fc from 'fast-check';
import { parseAddress } from '../../../server/features/addresses/parser/parseAddress.js';
import { assertProperty } from '../../support/properties.js';

const fragments = fc.constantFrom(
  ...['\n', '\t', ' ', ', ', ':', '"', '(', '+', '#', '\0', '\ud800', 'constructor'],
  ...['12 Main St', 'Rye NY 10580', 'Antarctica', '802-555-0134', 'a@example.com'],
  ...['BEGIN:VCARD\n', 'ADR:;;', 'Name,City,Zip\n', 'Bill to\tShip to\n', 'Ship to\n'],
);
const arbitraryText = fc.string({
  unit: fc.oneof({ arbitrary: fragments, weight: 4 }, fc.string({ unit: 'binary' })),
  maxLength: 30,
  size: 'max',
});

const cleanAddress = fc.record({
  name: fc.constantFrom('Nora Quill', 'José Álvarez', 'Dr. Wei Zhang', 'Mary O’Neil'),
  houseNumber: fc.integer({ min: 1, max: 99_999 }),
  street: fc.constantFrom('Maple Ave', 'N Main St', 'West 4th Street', 'Old Mill Rd'),
  lastLine: fc.constantFrom('Austin, TX 78701', 'Salt Lake City, UT 84101', 'Boston MA 02108'),
  separator: fc.constantFrom('\n', '\r\n', ', '),
});

function formatPaste({ name, houseNumber, street, lastLine, separator }) {
  return [name, `${houseNumber} ${street}`, lastLine].join(separator);
}

function assertWellFormed({ address, uncertain }) {
  assert.deepEqual(Object.keys(address), ADDRESS_FIELDS);
  for (const value of Object.values(address)) assert.doesNotMatch(value, /^\s|\s$|\p{Cc}/u);
  assert.ok(uncertain.every((field) => ADDRESS_FIELDS.includes(field)));
}

test('any text gives ten trimmed, single-line fields', () => {
  assertProperty(fc.property(arbitraryText, (text) => assertWellFormed(parseAddress(text))));
});

test('repetitive text of the maximum length gives a well-formed result', () => {
  assertProperty(
    fc.property(fragments, (unit) =>
      assertWellFormed(parseAddress(''.padEnd(MAX_PASTE_LENGTH, unit))),
    ),
    { numRuns: 20 },
  );
});

test('a clean paste keeps its name and street as written', () => {
  assertProperty(
    fc.property(cleanAddress, (parts) => {
      const { address } = parseAddress(formatPaste(parts));
      assert.deepEqual(
        [address.name, address.street1],
        [parts.name, `${parts.houseNumber} ${parts.street}`],
      );
    }),
  );
});

test('a clean paste has no uncertain field', () => {
  assertProperty(
    fc.property(cleanAddress, (parts) =>
      assert.deepEqual(parseAddress(formatPaste(parts)).uncertain, []),
    ),
  );
});
