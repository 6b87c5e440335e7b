import { isLookup, listRequiredSubstrings, resolveLookup } from '@parcelwren/rules/labelSearch';
import { z } from 'zod';
import { findLabels } from './labelViews.js';
import { findRowsByTrackingNumber, searchLabelRows } from './searchQueries.js';

const CURSOR_FORMAT = /^\d{1,14}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

function formatCursor({ created_at, id }) {
  return `${created_at.getTime()}_${id}`;
}

function parseCursor(text) {
  if (text === '') return null;
  const [timestampMs, id] = text.split('_');
  return { createdAt: new Date(Number(timestampMs)), id };
}

export const cursorSchema = z
  .string()
  .refine((text) => text === '' || CURSOR_FORMAT.test(text), 'Reload the list and try again.')
  .transform(parseCursor);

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
  return {
    labels: await findLabels(context, labelIds),
    not_found: [],
    next_cursor: rows.length > limit ? formatCursor(rows[limit - 1]) : null,
  };
}

/** A lookup by tracking number is one page and also finds archived labels. */
export function searchLabels(context, user, query) {
  return isLookup(query.q)
    ? lookUpLabels(context, user, query.q)
    : listLabelPage(context, user, query);
}
