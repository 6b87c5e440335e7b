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

/** By status, then status detail. `phrase` completes "Your package to <recipient> …". */
const MESSAGES = {
  out_for_delivery: {
    default: { title: 'Out for delivery', phrase: 'should arrive today' },
    returned: { title: 'Coming back today', phrase: 'was returned and should reach you today' },
  },
  delivered: {
    default: { title: 'Delivered', phrase: 'has arrived' },
    returned: { title: 'Returned to you', phrase: 'is back at your return address' },
  },
  exception: {
    default: { title: 'Delivery problem', phrase: 'ran into a problem' },
    returned: { title: 'On its way back to you', phrase: 'couldn’t be delivered' },
    held_for_pickup: { title: 'Held for pickup', phrase: 'is waiting at the Post Office' },
  },
};

async function describeRecipient(transaction, label) {
  const recipient = await findRecipient(transaction, label.shipment_id);
  // The destination is empty once a marketplace buyer's address has been erased.
  return [formatAddressee(recipient), formatDestination(recipient)].filter(Boolean).join(' in ');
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

  const messages = MESSAGES[label.status];
  const { title, phrase } = messages[label.status_detail] ?? messages.default;
  const summary = `Your package to ${await describeRecipient(transaction, label)} ${phrase}.`;
  const isException = label.status === 'exception';
  const needsExplanation = isException && !scan.status_detail;
  await enqueueLabelNotification(transaction, label, {
    // One package can have several exceptions, such as a missed delivery and then a return.
    topic: isException ? `exception:${scan.code}` : label.status,
    title,
    body: needsExplanation ? `${summary} USPS says: ${scan.description}` : summary,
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
