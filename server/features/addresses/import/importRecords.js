import memoize from 'lodash/memoize.js';
import uniq from 'lodash/uniq.js';
import { pMapIterable } from 'p-map';
import {
  findStreetIds,
  insertAddresses,
  insertStreets,
  vacuumStreetIndex,
} from './importQueries.js';
import { normalizeNumberAndUnit, normalizeStreet } from './normalizeRecord.js';

export const BATCH_SIZE = 5000;
// One batch is parsed while PostgreSQL stores the others.
const CONCURRENT_BATCH_COUNT = 3;

/**
 * @typedef {object} ImportSummary
 * @property {number} rowCount Rows read, blank ones aside.
 * @property {number} addressCount Addresses that were not in the index before.
 * @property {number} unitCount Units that were not in the index before.
 * @property {Record<string, number>} skippedCounts Unusable rows, by reason.
 */

async function* splitIntoBatches(records) {
  let batch = [];
  for await (const record of records) {
    batch.push(record);
    if (batch.length === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}

function normalizeBatch(records) {
  // Neighboring rows mostly share a street. The cache lasts one batch, so memory stays constant.
  const normalizeStreetOnce = memoize(normalizeStreet, ({ street, cities, region, postalCode }) =>
    [street, region, postalCode, ...cities].join('\n'),
  );
  return records.map((record) => {
    if (record === null) return { skipReason: 'malformed row' };
    const { address, skipReason } = normalizeNumberAndUnit(record);
    return skipReason ? { skipReason } : { address, ...normalizeStreetOnce(record) };
  });
}

/** Returns a Map from each street to its id. */
async function storeStreets(pool, streets) {
  let streetIds = await findStreetIds(pool, streets);
  // A conflicting insert would still consume an id, and repeated imports would exhaust them.
  const newStreets = streets.filter((_, index) => streetIds[index] === null);
  if (newStreets.length > 0) {
    await insertStreets(pool, newStreets);
    streetIds = await findStreetIds(pool, streets);
  }
  return new Map(streets.map((street, index) => [street, streetIds[index]]));
}

async function importBatch(pool, records) {
  const rows = normalizeBatch(records);
  const usableRows = rows.filter((row) => !row.skipReason);
  const streetIds = await storeStreets(pool, uniq(usableRows.map((row) => row.street)));
  const addresses = usableRows.map(({ address, street }) => ({
    streetId: streetIds.get(street),
    nameKey: street.name_key,
    ...address,
  }));
  return {
    rowCount: rows.length,
    skipReasons: rows.map((row) => row.skipReason).filter(Boolean),
    inserted: await insertAddresses(pool, addresses),
  };
}

/**
 * Adds address records to the street index. Each batch is committed and searchable on its own, and
 * a record that is already stored changes nothing.
 *
 * @param {import('pg').Pool} pool
 * @param {AsyncIterable<import('./layouts.js').AddressRecord | null>} records May be synchronous.
 * @param {{onProgress?: (summary: ImportSummary) => void}} [options] Called after each batch.
 * @returns {Promise<ImportSummary>}
 */
export async function importRecords(pool, records, { onProgress } = {}) {
  const summary = { rowCount: 0, addressCount: 0, unitCount: 0, skippedCounts: {} };
  const results = pMapIterable(splitIntoBatches(records), (batch) => importBatch(pool, batch), {
    concurrency: CONCURRENT_BATCH_COUNT,
  });
  for await (const { rowCount, skipReasons, inserted } of results) {
    summary.rowCount += rowCount;
    summary.addressCount += inserted.address_count;
    summary.unitCount += inserted.unit_count;
    for (const reason of skipReasons) {
      summary.skippedCounts[reason] = (summary.skippedCounts[reason] ?? 0) + 1;
    }
    onProgress?.(summary);
  }
  if (summary.addressCount > 0) await vacuumStreetIndex(pool);
  return summary;
}
