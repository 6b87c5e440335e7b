import { isLookup, listRequiredSubstrings, resolveLookup } from '@parcelwren/rules/labelSearch';
import { formatCursor } from '../../http/cursors.js';
import { findLabels } from './labelViews.js';
import { findRowsByTrackingNumber, searchLabelRows } from './searchQueries.js';

async function lookUpLabels(context, user, search) {
  const rows = await findRowsByTrackingNumber(context.pool, {
    userId: user.id,
    trackingNumbers: search.trackingNumbers,
  });
  const { labels, notFound } = resolveLookup(search, rows);
  const labelIds = labels.map((label) => label.id);
  return { labels: await findLabels(context, labelIds), not_found: notFound, next_cursor: null };
}

async function listLabelPage(context, user, { q: search, tag, archived, status, cursor, limit }) {
  // The extra row shows whether another page follows.
  const rows = await searchLabelRows(context.pool, {
    userId: user.id,
    substrings: listRequiredSubstrings(search, tag),
    archived,
    status,
    cursor,
    limit: limit + 1,
  });
  const labelIds = rows.slice(0, limit).map((row) => row.id);
  const lastRow = rows[limit - 1];
  return {
    labels: await findLabels(context, labelIds),
    not_found: [],
    next_cursor: rows.length > limit ? formatCursor(lastRow.created_at, lastRow.id) : null,
  };
}

/** A lookup by tracking number is one page and also finds archived labels. */
export function searchLabels(context, user, query) {
  return isLookup(query.q)
    ? lookUpLabels(context, user, query.q)
    : listLabelPage(context, user, query);
}
