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

/** Returns the row with its user's `email` and `push_token`, or null once processed or deleted. */
export function findPendingNotification(database, notificationId) {
  return queryRow(
    database,
    `select notifications.*, users.email, users.push_token
     from notifications join users on users.id = notifications.user_id
     where notifications.id = $1 and processed_at is null`,
    [notificationId],
  );
}

export async function markNotificationProcessed(database, { notificationId, channel, now }) {
  await database.query('update notifications set channel = $2, processed_at = $3 where id = $1', [
    notificationId,
    channel,
    now,
  ]);
}

export async function deleteNotificationsBefore(database, cutoff) {
  await database.query('delete from notifications where processed_at < $1', [cutoff]);
}
