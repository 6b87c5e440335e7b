import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BLANK_ADDRESS } from '@parcelwren/rules/address';
import fc from 'fast-check';
import range from 'lodash/range.js';
import { buyLabel } from '../../../dev/purchaseFlow.js';
import { BOSTON_RECIPIENT, SENDER } from '../../../dev/sampleShipments.js';
import { importRecords } from '../../../server/features/addresses/import/importRecords.js';
import { SHORT_SCAN_LIMIT } from '../../../server/features/addresses/suggestions/streetCandidates.js';
import { assertProperty } from '../../support/properties.js';
import { setUpServer } from '../../support/setUpServer.js';
import {
  buildAddressRecord,
  fetchSuggestionLines,
  fetchSuggestions,
} from '../../support/suggestions.js';

const server = await setUpServer();
const client = await server.signUp();
await importRecords(server.pool, [
  buildAddressRecord('112', 'N MAIN ST', { postalCode: '05641', cities: ['BARRE CITY'] }),
  buildAddressRecord('112', 'S MAIN ST', { postalCode: '05641', cities: ['BARRE CITY'] }),
  buildAddressRecord('2916', 'VT ROUTE 22A', { postalCode: '05491', cities: ['ADDISON'] }),
  buildAddressRecord('418', 'U.S. 2'),
  buildAddressRecord('77', 'County Road 97'),
  buildAddressRecord('30', '1ST AVE NW'),
  buildAddressRecord('31', 'Twenty-First Street'),
  buildAddressRecord('8', 'Saint Paul Street'),
  buildAddressRecord('555', 'WEST SHORE RD'),
  buildAddressRecord('54', 'WEST RD'),
  buildAddressRecord('346', 'PARKHILL RD'),
  buildAddressRecord('64', 'MTN VIEW DR'),
  buildAddressRecord('19', "O'BRIEN LN"),
  buildAddressRecord('5', 'CALLE PEÑÓN', { postalCode: '00901' }),
  buildAddressRecord('14', 'Elmwood St'),
  ...['12', '12A', '12 1/2'].map((number) => buildAddressRecord(number, 'Elm St')),
  ...['APT 10', 'Apartment 2', '#2'].map((unit) =>
    buildAddressRecord('131', 'Northfield St', { unit }),
  ),
  ...['78701', '02108', '05602'].map((postalCode) =>
    buildAddressRecord('9', 'School St', { postalCode }),
  ),
  buildAddressRecord('37-12', 'Ditmars Blvd', { postalCode: '11105' }),
  buildAddressRecord('1607', 'Louisiana Ave', { postalCode: '32405' }),
]);

const QUERIES_BY_ADDRESS = {
  '112 N Main St, Barre': [
    '112 n mai',
    '112 North Main Street',
    '112 nroth main',
    '112 n main st, barre, vt 05641-1234, USA',
    '112 n main barre city vermont',
  ],
  '112 S Main St, Barre': ['112 s main', '112 So. Main'],
  '2916 VT Route 22A, Vergennes': [
    '2916 rt 22a',
    '2916 VT-22A',
    '2916 state highway 22',
    '2916 vt ruote',
    '2916 route 22a addison',
    '2916 route 22a vergenes',
  ],
  '418 U.S. 2, Montpelier': ['418 US Route 2', '418 us2', '418 hwy 2'],
  '77 County Road 97, Montpelier': ['77 CR 97', '77 co rd 97'],
  '30 1st Ave NW, Montpelier': [
    '30 First Avenue Northwest',
    '30 firs',
    '30 frist ave',
    '30 1 ave n.w.',
  ],
  '31 Twenty-First Street, Montpelier': ['31 21st st', '31 twenty first'],
  '8 Saint Paul Street, Montpelier': ['8 St. Paul St', '8 sain'],
  '555 West Shore Rd, Montpelier': ['555', '555 wes', '555 w shore', '555 shore', '555 westshore'],
  '54 West Rd, Montpelier': ['54 west road', '54 west montpelier'],
  '346 Parkhill Rd, Montpelier': ['346 park hill rd', '346 oarkhill', '346 arkhi'],
  '64 Mtn View Dr, Montpelier': ['64 mountain view', '64 mounta', '64 montain view'],
  "19 O'Brien Ln, Montpelier": ['19 obrien', '19 O’Brien', '19 o brien'],
  '5 Calle Peñón, San Juan': ['5 calle penon', '5 Callé Peñ'],
  '12 Elm St, Montpelier': ['12 elm', '12elm', '12 eml st', '12 elm ave', '12 n elm st'],
  '12A Elm St, Montpelier': ['12a elm', '12-A Elm', '12 A Elm St'],
  '12 1/2 Elm St, Montpelier': ['12 1/2 elm', '12½ Elm'],
  '37-12 Ditmars Blvd, Astoria': ['37-12 ditm'],
  '9 School St, Boston': ['9 sch bos', '9 school ma', '9 school 02108', '9 scool st bsoton'],
};

for (const [expectedLine, queries] of Object.entries(QUERIES_BY_ADDRESS)) {
  for (const query of queries) {
    test(`"${query}" suggests ${expectedLine} first`, async () => {
      assert.equal((await fetchSuggestionLines(client, query))[0], expectedLine);
    });
  }
}

test('a suggestion has all ten fields, in display case, with the postal city', async () => {
  const location = { street1: '112 N Main St', city: 'Barre', region: 'VT', postal_code: '05641' };
  assert.deepEqual(await fetchSuggestions(client, '112 n main'), [
    { address: { ...BLANK_ADDRESS, ...location }, source: 'index' },
  ]);
});

for (const [description, query, parameters] of [
  ['fewer than 3 characters', '54'],
  ['the name field', '9 school', { field: 'name' }],
  ['a foreign country', '9 school', { country: 'CA' }],
  ['a PO box', 'P.O. Box 12'],
  ['a word longer than an address line', 'ﬃ'.repeat(500)],
  ['an unknown street', '12 zanzibar'],
]) {
  test(`the street index suggests nothing for ${description}`, async () => {
    assert.deepEqual(await fetchSuggestions(client, query, parameters), []);
  });
}

for (const parameters of [
  { city: 'Bostn' },
  { region: 'Massachusetts' },
  { postal_code: '02108-1234' },
  { postal_code: '021' },
]) {
  test(`typed fields ${JSON.stringify(parameters)} restrict the suggestions`, async () => {
    assert.deepEqual(await fetchSuggestionLines(client, '9 school', parameters), [
      '9 School St, Boston',
    ]);
  });
}

test('typed fields that match no street are ignored', async () => {
  const parameters = { city: 'Austin', region: 'TX', postal_code: '78701' };
  assert.deepEqual(await fetchSuggestionLines(client, '346 parkh', parameters), [
    '346 Parkhill Rd, Montpelier',
  ]);
});

test('a territory given as the country is searched as a state', async () => {
  assert.deepEqual(await fetchSuggestionLines(client, '5 calle', { country: 'PR' }), [
    '5 Calle Peñón, San Juan',
  ]);
});

test('addresses are ordered by distance from the near parameter', async () => {
  const suggestions = await fetchSuggestions(client, '9 school', { near: '02139' });
  assert.deepEqual(
    suggestions.map(({ address }) => address.city),
    ['Boston', 'Montpelier', 'Austin'],
  );
});

test('near defaults to the return address', async () => {
  const sender = await server.signUp();
  await sender.put('/v1/account/return-address', SENDER);
  assert.equal((await fetchSuggestionLines(sender, '9 school'))[0], '9 School St, Montpelier');
});

test('an address near a past recipient ranks above one far from the sender', async () => {
  const sender = await server.signUp();
  await buyLabel(sender, { to: BOSTON_RECIPIENT });
  const [firstLine] = await fetchSuggestionLines(sender, '9 school', { near: '90012' });
  assert.equal(firstLine, '9 School St, Boston');
});

test('a nearby address is found when the national scan reaches its limit', async () => {
  await importRecords(server.pool, [
    ...range(SHORT_SCAN_LIMIT).map((index) =>
      buildAddressRecord('700', `Kale ${index}`, { postalCode: '78701' }),
    ),
    buildAddressRecord('700', 'Kyle Rd'),
  ]);
  assert.equal(
    (await fetchSuggestionLines(client, '700 k', { near: '05641' }))[0],
    '700 Kyle Rd, Montpelier',
  );
});

test('at most 8 suggestions are returned', async () => {
  await importRecords(
    server.pool,
    range(12).map((index) => buildAddressRecord('800', `Quarry ${index}`)),
  );
  assert.equal((await fetchSuggestions(client, '800 quarry')).length, 8);
});

test('an unknown number is kept on a known street', async () => {
  assert.deepEqual(await fetchSuggestionLines(client, '9999B parkhil'), [
    '9999B Parkhill Rd, Montpelier',
  ]);
});

test('an unknown number is kept when the street has a typo', async () => {
  assert.deepEqual(await fetchSuggestionLines(client, '9999 prakhill'), [
    '9999 Parkhill Rd, Montpelier',
  ]);
});

test('a known address on a longer name does not hide the street that was typed', async () => {
  assert.ok((await fetchSuggestionLines(client, '14 elm st')).includes('14 Elm St, Montpelier'));
});

test('text without a house number suggests the street alone', async () => {
  assert.deepEqual(await fetchSuggestionLines(client, 'ditmars'), ['Ditmars Blvd, Astoria']);
});

test('a building lists its distinct units in numeric order', async () => {
  const [{ units }] = await fetchSuggestions(client, '131 northf');
  assert.deepEqual(units, ['Apt 2', 'Apt 10']);
});

for (const [query, expectedUnit] of [
  ['131 northfield st apartment 7b, montpelier', 'Apt 7B'],
  ['131 northfield #3', '#3'],
  ['131 northfield st 4b', '#4B'],
  ['131 northfield st bldg c ste 100', 'Bldg C Ste 100'],
  ['131 northfield st apt', ''],
  ['1607 louisiana ave panama city fl 32405', ''],
]) {
  test(`"${query}" has street2 "${expectedUnit}"`, async () => {
    const [{ address }] = await fetchSuggestions(client, query);
    assert.equal(address.street2, expectedUnit);
  });
}

test('any one edit of a street name still finds the address', async () => {
  const name = 'louisiana';
  const edits = fc.record({
    index: fc.nat(name.length - 1),
    deletedCount: fc.nat(1),
    insertedText: fc.stringMatching(/^[a-z]?$/),
  });
  const property = fc.asyncProperty(edits, async ({ index, deletedCount, insertedText }) => {
    const typedName = name.slice(0, index) + insertedText + name.slice(index + deletedCount);
    assert.equal(
      (await fetchSuggestionLines(client, `1607 ${typedName}`))[0],
      '1607 Louisiana Ave, Panama City',
    );
  });
  await assertProperty(property, { numRuns: 60 });
});

test('an address stays listed after every keystroke', async () => {
  const text = '112 North Main Street, Apartment 2, Barre City, Vermont 05641-1234';
  for (const length of range(3, text.length + 1)) {
    const lines = await fetchSuggestionLines(client, text.slice(0, length));
    assert.ok(lines.includes('112 N Main St, Barre'), `missing for "${text.slice(0, length)}"`);
  }
});

test('arbitrary text in any parameter is answered with status 200', async () => {
  const fragments = [
    '12',
    '0',
    '9'.repeat(12),
    'n',
    'st',
    'rt',
    '#',
    'apt',
    '%',
    '\\',
    "'",
    ':*',
    '½',
    '東',
    'constructor',
  ];
  const text = fc
    .array(fc.oneof(fc.constantFrom(...fragments), fc.string()), { maxLength: 5 })
    .map((parts) => parts.join(' '));
  const parameters = fc.record(
    { city: text, region: text, postal_code: text, near: text },
    { requiredKeys: [] },
  );
  const property = fc.asyncProperty(text, parameters, async (query, values) => {
    await fetchSuggestions(client, query, values);
  });
  await assertProperty(property, { numRuns: 100 });
});
