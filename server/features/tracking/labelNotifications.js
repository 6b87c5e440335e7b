import { formatAddressee, formatDestination } from '@parcelwren/rules/addressText';
import { findUser } from '../accounts/userQueries.js';
import { enqueueNotification } from './notifications.js';
import { findRecipient } from './trackingQueries.js';

/** The `users` column that switches each status's notification. */
const PREFERENCE_COLUMNS = {
  out_for_delivery: 'notify_out_for_delivery',
  delivered: 'notify_delivery',
  exception: 'notify_exception',
};

const TITLES = {
  out_for_delivery: { default: 'Out for delivery', returned: 'Coming back to you today' },
  delivered: { default: 'Delivered', returned: 'Returned to you' },
  exception: {
    default: 'Delivery problem',
    returned: 'On its way back to you',
    held_for_pickup: 'Held for pickup',
  },
};

async function describeRecipient(transaction, label) {
  const recipient = await findRecipient(transaction, label.shipment_id);
  return `${formatAddressee(recipient)} in ${formatDestination(recipient)}`;
}

function enqueueLabelNotification(transaction, label, { topic, title, body }) {
  return enqueueNotification(transaction, {
    userId: label.user_id,
    dedupeKey: `label:${label.id}:${topic}`,
    title,
    body,
    path: `labels/${label.id}`,
    mailFallback: true,
  });
}

/** Notifies the owner of the status that `scan` gave `label`, if their preferences allow it. */
export async function notifyScan(transaction, label, scan) {
  const preferenceColumn = PREFERENCE_COLUMNS[label.status];
  if (!preferenceColumn) return;
  const user = await findUser(transaction, label.user_id);
  if (!user[preferenceColumn]) return;

  const titles = TITLES[label.status];
  const recipient = await describeRecipient(transaction, label);
  await enqueueLabelNotification(transaction, label, {
    // One package can have several exceptions, such as a missed delivery and then a return.
    topic: label.status === 'exception' ? `exception:${scan.code}` : label.status,
    title: titles[label.status_detail] ?? titles.default,
    body: `Your package to ${recipient}: ${scan.description}`,
  });
}

/** A denied refund concerns money, so no preference switches this notification off. */
export async function notifyRefundDenied(transaction, label) {
  const recipient = await describeRecipient(transaction, label);
  await enqueueLabelNotification(transaction, label, {
    topic: 'refund_denied',
    title: 'Refund denied',
    body: `USPS counts your label to ${recipient} as used, so it can’t be refunded.`,
  });
}
