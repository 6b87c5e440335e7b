import { deriveLabelStatus, findDecidingScan } from '@parcelwren/rules/labelStatus';
import isEqual from 'lodash/isEqual.js';
import { runTransaction } from '../../db/queries.js';
import { denyRefundForScan } from '../purchases/refunds.js';
import { notifyRefundDenied, notifyScan } from './labelNotifications.js';
import { schedulePoll } from './pollQueries.js';
import { getNextPollTime } from './pollSchedule.js';
import {
  insertEvents,
  listEvents,
  lockLabelByTrackingNumber,
  updateLabelTracking,
} from './trackingQueries.js';

/** A late webhook carries the estimate of its own time, which must not replace a newer one. */
function selectExpectedDeliveryDate(label, update) {
  const isLate =
    label.last_event_at && update.events.every((event) => event.occurredAt < label.last_event_at);
  if (isLate) return label.expected_delivery_date;
  return update.expectedDeliveryDate ?? label.expected_delivery_date;
}

/** Returns the scanned label with its new status, after denying any refund and notifying. */
async function applyScans({ logger }, transaction, { label, events, newEventIds }) {
  const scan = findDecidingScan(events);
  if (!scan) return label;

  if (label.status === 'refund_requested' || label.status === 'refunded') {
    const isDenied = await denyRefundForScan(transaction, { labelId: label.id });
    if (!isDenied) {
      logger.warn({ labelId: label.id }, 'refunded label was scanned');
      return label;
    }
    await notifyRefundDenied(transaction, label);
  }

  const scannedLabel = { ...label, ...deriveLabelStatus(label, events) };
  if (newEventIds.includes(scan.id)) await notifyScan(transaction, scannedLabel, scan);
  return scannedLabel;
}

/** Returns the id of the label's owner if `update` changed anything, and null otherwise. */
async function applyUpdate(context, transaction, update) {
  const label = await lockLabelByTrackingNumber(transaction, update.trackingNumber);
  if (!label) return null;

  const newEventIds = await insertEvents(transaction, { labelId: label.id, events: update.events });
  const events = await listEvents(transaction, label.id);
  const updatedLabel = {
    ...(await applyScans(context, transaction, { label, events, newEventIds })),
    last_event_at: events[0]?.occurred_at ?? null,
    expected_delivery_date: selectExpectedDeliveryDate(label, update),
  };
  const dueAt = getNextPollTime(updatedLabel, context.clock.now());
  await schedulePoll(transaction, { labelId: label.id, dueAt });

  if (newEventIds.length === 0 && isEqual(updatedLabel, label)) return null;
  await updateLabelTracking(transaction, updatedLabel);
  return label.user_id;
}

/**
 * Stores what a webhook or a poll reported, one transaction per label, and tells open apps.
 *
 * @param {{trackingNumber: string, expectedDeliveryDate: string | null, events: object[]}[]} updates
 */
export async function applyTrackingUpdates(context, updates) {
  const changedUserIds = new Set();
  for (const update of updates) {
    const userId = await runTransaction(context.pool, (transaction) =>
      applyUpdate(context, transaction, update),
    );
    if (userId) changedUserIds.add(userId);
  }
  for (const userId of changedUserIds) {
    context.live.publishChange(userId, 'labels');
  }
}
