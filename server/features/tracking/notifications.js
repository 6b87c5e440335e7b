import { enqueueJob } from '../../db/jobs.js';
import { insertNotification } from './notificationQueries.js';

/**
 * Stores a notification and queues its delivery. Both exist only if `transaction` commits.
 *
 * @param {object} notification
 * @param {string} notification.userId
 * @param {string} notification.dedupeKey A user gets one notification per key.
 * @param {string} notification.title
 * @param {string} notification.body
 * @param {string} notification.path The deep link to open, such as `labels/<id>`.
 * @param {boolean} notification.mailFallback Whether to email it when no device received it.
 */
export async function enqueueNotification(transaction, notification) {
  const row = await insertNotification(transaction, notification);
  if (row) await enqueueJob(transaction, 'deliverNotification', { notificationId: row.id });
}
