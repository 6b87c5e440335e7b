import { queryRows } from '../../db/queries.js';

function buildContainsPattern(substring) {
  return `%${substring.replace(/[%_\\]/g, '\\$&')}%`;
}

/**
 * Returns `{id, created_at}` of the matching labels, newest first.
 *
 * @param {object} filter
 * @param {string[]} filter.substrings Each must occur in `search_text`.
 * @param {{createdAt: Date, id: string}} [filter.cursor] The last row of the previous page.
 */
export function searchLabelRows(database, { userId, archived, status, substrings, cursor, limit }) {
  const values = [];
  function bindValue(value) {
    values.push(value);
    return `$${values.length}`;
  }

  // One LIKE per substring, in an unnamed statement, lets the planner pick an index for the terms.
  const conditions = [
    `user_id = ${bindValue(userId)}`,
    `archived = ${bindValue(archived)}`,
    ...substrings.map((text) => `search_text like ${bindValue(buildContainsPattern(text))}`),
  ];
  if (status) {
    conditions.push(`status = ${bindValue(status)}`);
  }
  if (cursor) {
    conditions.push(`(created_at, id) < (${bindValue(cursor.createdAt)}, ${bindValue(cursor.id)})`);
  }
  return queryRows(
    database,
    `select id, created_at from labels where ${conditions.join(' and ')}
     order by created_at desc, id desc limit ${bindValue(limit)}`,
    values,
  );
}

/** Returns `{id, tracking_number}` in no particular order. */
export function findRowsByTrackingNumber(database, { userId, trackingNumbers }) {
  return queryRows(
    database,
    'select id, tracking_number from labels where user_id = $1 and tracking_number = any($2)',
    [userId, trackingNumbers],
  );
}
