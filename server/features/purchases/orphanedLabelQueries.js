import { queryRows } from '../../db/queries.js';

/** Schedules the cancellation of a label that arrived after its item had failed. */
export async function recordOrphanedLabel(database, { itemId, label, now }) {
  await database.query(
    `update purchase_items set tracking_number = $2, carrier_amount_cents = $3, cancel_due_at = $4
     where id = $1 and state = 'failed'`,
    [itemId, label.trackingNumber, label.amountCents, now],
  );
}

/** Postpones the due cancellations, of one purchase or of all, to `retryAt` and returns them. */
export function claimCancellations(database, { purchaseId, now, retryAt }) {
  return queryRows(
    database,
    `update purchase_items set cancel_due_at = $3
     where id in (
       select id from purchase_items
       where cancel_due_at <= $2 and purchase_id = coalesce($1, purchase_id)
       for no key update skip locked)
     returning id, international, carrier_key, tracking_number, cancel_due_at, cancel_outcome`,
    [purchaseId, now, retryAt],
  );
}

/** Changes nothing if the cancellation was rescheduled since `item` was claimed. */
export async function recordCancellation(database, item, { outcome, recheckAt }) {
  await database.query(
    `update purchase_items set cancel_outcome = $3, cancel_due_at = $4
     where id = $1 and cancel_due_at = $2`,
    [item.id, item.cancel_due_at, outcome, recheckAt],
  );
}
