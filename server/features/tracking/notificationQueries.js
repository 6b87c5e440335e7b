import { queryRow } from '../../db/queries.js';

/** Returns `{id}`, or null when the user already has a notification with this `dedupeKey`. */
export function insertNotification(database, notification) {
  const { userId, dedupeKey, title, body, path, mailFallback } = notification;
  return queryRow(
    database,
    `insert into notifications (user_id, dedupe_key, title, body, path, mail_fallback)
     values ($1, $2, $3, $4, $5, $6)
     on conflict (user_id, dedupe_key) do nothing returning id`,
    [userId, dedupeKey, title, body, path, mailFallback],
  );
}
