import { getRefundDeadline } from '@parcelwren/rules/labelStatus';
import { addDays } from '@parcelwren/rules/time';
import { runTransaction } from '../../db/queries.js';
import { ApiError } from '../../http/errors.js';
import { setLabelStatus } from '../labels/labelQueries.js';
import { findLabels } from '../labels/labelViews.js';
import { lockOwnLabel } from '../labels/labels.js';
import { findRefundByLabel, insertLabelRefund } from './refundQueries.js';
import { advanceRefund } from './refundRoutine.js';
import { waitForTask } from './responseTimeout.js';

function createRefusal(message) {
  return new ApiError(409, 'not_refundable', message);
}

function assertRefundable({ clock, settings }, label) {
  const deadline = getRefundDeadline(label, settings.REFUND_WINDOW_DAYS);
  if (!deadline) {
    throw createRefusal('Only a label that is paid for and unused can be refunded.');
  }
  if (deadline < clock.now()) {
    throw createRefusal(
      `A label can be refunded for ${settings.REFUND_WINDOW_DAYS} days, and this one is older.`,
    );
  }
}

/** Returns the new refund, or the one that an earlier request opened. */
async function openRefund(context, transaction, { user, labelId }) {
  const label = await lockOwnLabel(transaction, user, labelId);
  const earlierRefund = await findRefundByLabel(transaction, labelId);
  if (earlierRefund?.state === 'denied') {
    throw createRefusal('The refund for this label was denied.');
  }
  if (earlierRefund) return earlierRefund;
  assertRefundable(context, label);

  await setLabelStatus(transaction, {
    labelId,
    fromStatuses: ['ready'],
    status: 'refund_requested',
  });
  const now = context.clock.now();
  return insertLabelRefund(transaction, {
    labelId,
    processorRef: context.gateways.payments.generateRefundId(),
    holdEndsAt: addDays(now, context.settings.REFUND_HOLD_DAYS),
    now,
  });
}

/** Withdraws the label, asks USPS to cancel it and returns the API's `label`. */
export async function requestRefund(context, user, labelId) {
  const refund = await runTransaction(context.pool, (transaction) =>
    openRefund(context, transaction, { user, labelId }),
  );
  context.live.publishChange(user.id, 'labels');
  await waitForTask(context, advanceRefund(context, refund.id));
  const [label] = await findLabels(context, [refund.label_id]);
  return label;
}
