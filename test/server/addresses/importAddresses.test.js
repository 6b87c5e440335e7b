import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import range from 'lodash/range.js';
import zipObject from 'lodash/zipObject.js';
import { SAMPLE_STREET, seedStreets } from '../../../dev/seed/streets.js';
import { queryRow, queryRows } from '../../../server/db/queries.js';
import {
  BATCH_SIZE,
  importRecords,
} from '../../../server/features/addresses/import/importRecords.js';
import { readAddressFile } from '../../../server/features/addresses/import/readAddressFile.js';
import { setUpServer } from '../../support/setUpServer.js';
import { buildAddressRecord, fetchSuggestions } from '../../support/suggestions.js';

const COMMAND_PATH = fileURLToPath(
  new URL('../../../server/commands/importAddresses.js', import.meta.url),
);

const server = await setUpServer();
const inputDirectory = mkdtempSync(path.join(tmpdir(), 'parcelwren-import-'));
after(() => rmSync(inputDirectory, { recursive: true }));
beforeEach(() =>
  server.pool.query('delete from streets; delete from street_numbers; delete from street_units'),
);

function writeInputFile(content) {
  const filePath = path.join(inputDirectory, randomUUID());
  writeFileSync(filePath, content);
  return filePath;
}

function importContent(content) {
  return importRecords(server.pool, readAddressFile(writeInputFile(content)));
}

async function listStoredAddresses() {
  const rows = await queryRows(
    server.pool,
    `select concat_ws('|', house_number, name, unit, city, region, postal_code) as line
     from street_numbers join streets on id = street_id
     left join street_units using (street_id, house_number) order by number_key`,
  );
  return rows.map((row) => row.line);
}

async function countStoredAddresses() {
  return (await queryRow(server.pool, 'select count(*) from street_numbers')).count;
}

const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,REGION,POSTCODE';
const CSV = `${HEADER}
-72.5,44.2,112,N Main St,Apt 2,Barre City,VT,05641
-66.1,18.4,1500,Calle Peñón,,San Juan,PR,00901
`;
const EXPECTED_ADDRESSES = [
  '112|N Main St|Apt 2|Barre|VT|05641',
  '1500|Calle Peñón|San Juan|PR|00901',
];

const CSV_ROWS = CSV.trim()
  .split('\n')
  .map((line) => line.split(','));
const GEOJSON = CSV_ROWS.slice(1)
  .map((row) =>
    JSON.stringify({
      type: 'Feature',
      properties: zipObject(HEADER.toLowerCase().split(','), row),
    }),
  )
  .join('\n');
const NAD = `OID_,Add_Number,AddNo_Full,St_PreTyp,St_Name,StNam_Full,Unit,Inc_Muni,Post_City,State,Zip_Code
1,112,112,,Main,N Main St,Apartment 2,Barre City,,VT,05641
2,1500,,Calle,Peñón,,,Unincorporated,San Juan,PR,00901
`;

const FILE_VARIANTS = {
  'OpenAddresses CSV': CSV,
  'gzipped CSV': gzipSync(CSV),
  'CSV in lower case': CSV.toLowerCase(),
  'CSV in upper case': CSV.toUpperCase(),
  'CSV with CRLF line ends': CSV.replaceAll('\n', '\r\n'),
  'CSV with CR line ends': CSV.replaceAll('\n', '\r'),
  'CSV with a byte-order mark': `\ufeff${CSV}`,
  'CSV in UTF-16': Buffer.from(`\ufeff${CSV}`, 'utf16le'),
  'CSV with blank rows': `\n${CSV.replaceAll('\n', '\n\n,,,,,,,\n  \n')}`,
  'CSV with reversed columns': CSV_ROWS.map((row) => row.toReversed().join(',')).join('\n'),
  'CSV with quoted values': CSV_ROWS.map((row) => `"${row.join('", "')}"`).join('\n'),
  'CSV with semicolons': CSV.replaceAll(',', ';'),
  'CSV with a title row': `Addresses, 2026\n${CSV}`,
  'CSV with spreadsheet numbers': CSV.replace('05641', '5641').replace('1500', '"1,500.0"'),
  'GeoJSON lines': GEOJSON,
  'gzipped GeoJSON with a byte-order mark and blank lines': gzipSync(
    `\ufeff\r\n${GEOJSON.replace('\n', '\r\n \r\n')}`,
  ),
  'GeoJSON in upper case': GEOJSON.toUpperCase(),
  'National Address Database text': NAD,
};

for (const [description, content] of Object.entries(FILE_VARIANTS)) {
  test(`imports ${description}`, async () => {
    const summary = await importContent(content);
    assert.deepEqual(summary, { rowCount: 2, addressCount: 2, unitCount: 1, skippedCounts: {} });
    assert.deepEqual(await listStoredAddresses(), EXPECTED_ADDRESSES);
  });
}

for (const [row, expectedReason] of [
  [',,0,Elm St,,Barre,VT,05641', 'no house number'],
  [',,1.568,Elm St,,Barre,VT,05641', 'invalid house number'],
  [',,12,,,Barre,VT,05641', 'no street'],
  [',,12,東京通り,,Barre,VT,05641', 'street too long or not printable'],
  [',,12,Elm St,,,VT,', 'no known ZIP Code, and no city with state'],
  [',,12,Queen St,,Toronto,ON,M5H 2N2', 'outside the US'],
  ['13.4,52.5,12,Torstrasse,,Berlin,,10119', 'outside the US'],
  [',,12,Elm St, Rear,,Barre,VT,05641', 'malformed row'],
]) {
  test(`skips "${row}" as ${expectedReason}`, async () => {
    const { skippedCounts } = await importContent(`${HEADER}\n${row}`);
    assert.deepEqual(skippedCounts, { [expectedReason]: 1 });
  });
}

test('a malformed GeoJSON line is counted and the rest are imported', async () => {
  const { skippedCounts } = await importContent(`{"type":\n${GEOJSON}`);
  assert.deepEqual(skippedCounts, { 'malformed row': 1 });
  assert.deepEqual(await listStoredAddresses(), EXPECTED_ADDRESSES);
});

test('a ZIP Code supplies a missing city and state', async () => {
  await importContent(`${HEADER}\n,,12,Elm  St,,,,05602-1234`);
  assert.deepEqual(await listStoredAddresses(), ['12|Elm St|Montpelier|VT|05602']);
});

test('a row with a city and state is kept without a ZIP Code', async () => {
  await importContent(`${HEADER}\n,,12,Elm St,,BOSTON,MA,`);
  assert.deepEqual(await listStoredAddresses(), ['12|Elm St|Boston|MA|']);
});

test('an unknown layout is rejected with the missing columns', async () => {
  await assert.rejects(
    importContent('NUMBER,ROAD,CITY,REGION\n1,Elm St,Barre,VT'),
    /OpenAddresses: STREET, POSTCODE\n/,
  );
});

test('an empty file is rejected', async () => {
  await assert.rejects(importContent(''), /empty/);
});

test('a truncated gzip file is rejected', async () => {
  await assert.rejects(importContent(gzipSync(CSV).subarray(0, -20)), /unexpected end of file/);
});

test('a repeated import adds nothing, even in another spelling', async () => {
  await importContent(CSV);
  await importContent(CSV.replace('N Main St,Apt 2', 'NORTH MAIN STREET,#2'));
  assert.deepEqual(await listStoredAddresses(), EXPECTED_ADDRESSES);
});

const MANY_RECORDS = range(1, BATCH_SIZE + 101).map((number) =>
  buildAddressRecord(String(number), `Road ${number % 50}`),
);

test('repeating an interrupted import adds only the missing rows', async () => {
  function* interruptRecords() {
    yield* MANY_RECORDS.slice(0, -1);
    throw new Error('interrupted');
  }
  await assert.rejects(importRecords(server.pool, interruptRecords()), /interrupted/);
  const { addressCount } = await importRecords(server.pool, MANY_RECORDS);
  assert.equal(addressCount, MANY_RECORDS.length - BATCH_SIZE);
  assert.equal(await countStoredAddresses(), MANY_RECORDS.length);
});

test('concurrent imports of the same rows store each once', async () => {
  await Promise.all(
    [MANY_RECORDS, MANY_RECORDS.toReversed()].map((records) => importRecords(server.pool, records)),
  );
  assert.equal(await countStoredAddresses(), MANY_RECORDS.length);
});

test('the command reports a missing file, imports the others and exits with status 1', () => {
  const filePaths = [
    path.join(inputDirectory, 'missing.csv'),
    writeInputFile(`${CSV},,0,Elm St,,,,05602`),
  ];
  const { status, stdout, stderr } = spawnSync(process.execPath, [COMMAND_PATH, ...filePaths], {
    env: { DATABASE_URL: server.databaseUrl },
    encoding: 'utf8',
  });
  assert.match(stderr, /missing\.csv failed: ENOENT/);
  assert.match(stdout, /3 rows read, 2 new addresses.*\n +1 skipped: no house number/);
  assert.equal(status, 1);
});

test('a running server suggests the sample street once the dev seed is imported', async () => {
  const client = await server.signUp();
  const { query, ...expectedFields } = SAMPLE_STREET;
  assert.deepEqual(await fetchSuggestions(client, query), []);
  await seedStreets(server.pool);
  const [{ address }] = await fetchSuggestions(client, query);
  assert.deepEqual(address, { ...address, ...expectedFields });
});
