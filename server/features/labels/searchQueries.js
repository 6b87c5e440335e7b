import { queryRows } from '../../db/queries.js';

// A term in more than about 1% of labels fills a page from this many of the newest.
const RECENT_ROW_COUNT = 2000;
// Matches text for which the SQL function hash_ngrams returns at least one key.
const NGRAM_PATTERN = /\d[^ ]{2}|[^ \d][^ ]/u;
const NEWEST_FIRST = 'order by created_at desc, id desc';
// Statements are unnamed, so the planner sees each null parameter and drops its condition.
const LIST_CONDITIONS = `user_id = $1 and archived = $2 and ($3::text is null or status = $3)
  and ($4::timestamptz is null or (created_at, id) < ($4, $5::uuid))`;

function buildContainsPattern(substring) {
  return `%${substring.replace(/[%_\\]/g, '\\$&')}%`;
}

/** Parameters $1 to $7 of every search statement. */
function buildValues({ userId, archived, status, cursor, substrings, limit }) {
  const patterns = substrings.map(buildContainsPattern);
  return [userId, archived, status, cursor?.sortTime, cursor?.id, patterns, limit];
}

/** Reads the covering index in order until the page is full. */
function scanAllLabels(database, filter) {
  return queryRows(
    database,
    `select id, created_at from labels
     where ${LIST_CONDITIONS} and search_text like all ($6) ${NEWEST_FIRST} limit $7`,
    buildValues(filter),
  );
}

/** Like `scanAllLabels`, but stops after RECENT_ROW_COUNT rows. */
function scanRecentLabels(database, filter) {
  return queryRows(
    database,
    `select id, created_at from (
       select id, created_at, search_text from labels
       where ${LIST_CONDITIONS} ${NEWEST_FIRST} limit ${RECENT_ROW_COUNT}) as newest
     where search_text like all ($6) ${NEWEST_FIRST} limit $7`,
    buildValues(filter),
  );
}

/** Materializing stops the planner from hashing every row of the ordered index instead. */
function searchNgramIndex(database, filter) {
  return queryRows(
    database,
    `with matches as materialized (
       select id, created_at from labels
       where hash_ngrams(user_id, search_text) @> hash_ngrams($1, $8)
         and ${LIST_CONDITIONS} and search_text like all ($6))
     select id, created_at from matches ${NEWEST_FIRST} limit $7`,
    [...buildValues(filter), filter.substrings.join(' ')],
  );
}

/**
 * Returns `{id, created_at}` of the matching labels, newest first.
 *
 * @param {object} filter `userId`, `archived`, `limit`, an optional `status`, and:
 * @param {string[]} filter.substrings Each must occur in `search_text`.
 * @param {{sortTime: Date, id: string}} [filter.cursor] The last row of the previous page.
 */
export async function searchLabelRows(database, filter) {
  const hasNgram = filter.substrings.some((substring) => NGRAM_PATTERN.test(substring));
  if (!hasNgram) return scanAllLabels(database, filter);
  const recentRows = await scanRecentLabels(database, filter);
  return recentRows.length === filter.limit ? recentRows : searchNgramIndex(database, filter);
}

/** Returns `{id, tracking_number}` in no particular order. */
export function findRowsByTrackingNumber(database, { userId, trackingNumbers }) {
  return queryRows(
    database,
    'select id, tracking_number from labels where user_id = $1 and tracking_number = any($2)',
    [userId, trackingNumbers],
  );
}
