import { addDays, addMinutes } from '@parcelwren/rules/time';
import pMap from 'p-map';
import { runTransaction } from '../../db/queries.js';
import { GatewayError } from '../../gateways/errors.js';
import { lockLabel } from '../labels/labelQueries.js';
import { recordTrackingCall } from '../tracking/quotaQueries.js';
import { applyTrackingUpdates } from '../tracking/updates.js';
import { claimRefund, findRefund, listDueRefunds, recordRefundBounce } from './refundQueries.js';
import {
  approveRefund,
  denyRefund,
  disputeRefund,
  markRefundPaid,
  startRefundPayment,
} from './refunds.js';

const CONCURRENT_REFUND_COUNT = 4;
const TRACKING_RETRY_DAYS = 1;
const MAX_BOUNCE_DELAY_HOURS = 24;

const CHANGES_BY_CANCEL_OUTCOME = {
  cancelled: approveRefund,
  disputed: disputeRefund,
  // USPS does not know a label that it sold, so the operator has to look into it.
  not_found: disputeRefund,
  denied: denyRefund,
};

/**
 * Applies a function of refunds.js. The label is locked first, as tracking does, so that a scan and
 * a payout cannot both commit.
 *
 * @returns {Promise<{isChanged: boolean, userId?: string}>} `userId` while the label exists.
 */
export function applyRefundChange({ pool, clock }, refund, changeRefund) {
  return runTransaction(pool, async (transaction) => {
    const label = await lockLabel(transaction, refund.label_id);
    const isChanged = await changeRefund(transaction, refund, clock.now());
    return { isChanged, userId: label?.user_id };
  });
}

async function publishRefundChange(context, refund, changeRefund) {
  const { isChanged, userId } = await applyRefundChange(context, refund, changeRefund);
  if (isChanged && userId) context.live.publishChange(userId, 'labels', 'orders');
}

async function cancelLabel(context, refund) {
  const { outcome } = await context.gateways.usps.cancelLabel({
    international: refund.international,
    trackingNumber: refund.tracking_number,
  });
  await publishRefundChange(context, refund, CHANGES_BY_CANCEL_OUTCOME[outcome]);
}

/** A printed label can be mailed after it is canceled, and a webhook can be missed. */
async function checkLabelUnused(context, refund) {
  await recordTrackingCall(context.pool, context.clock.now());
  const updates = await context.gateways.usps.fetchTracking([refund.tracking_number]);
  // No update means an error for this number. One that persists is not the user's fault.
  const retryUntil = addDays(refund.hold_ends_at, TRACKING_RETRY_DAYS);
  if (updates.length === 0 && context.clock.now() < retryUntil) return;

  // This denies the refund of a scanned label, unless the label was deleted with its account.
  await applyTrackingUpdates(context, updates);
  const isScanned = updates.some(({ events }) => events.some((event) => event.status));
  await publishRefundChange(context, refund, isScanned ? denyRefund : startRefundPayment);
}

async function payRefund(context, refund) {
  const { pool, clock, gateways, logger } = context;
  const status = await gateways.payments.refundPayment({
    paymentId: refund.payment_ref,
    refundId: refund.processor_ref,
    amountCents: refund.amount_cents,
  });
  if (status === 'paid') {
    await publishRefundChange(context, refund, markRefundPaid);
  } else if (status === 'failed') {
    logger.error({ refundId: refund.id }, 'refund bounced');
    const delayHours = Math.min(2 ** refund.bounce_count, MAX_BOUNCE_DELAY_HOURS);
    await recordRefundBounce(pool, refund, {
      processorRef: gateways.payments.generateRefundId(),
      dueAt: addMinutes(clock.now(), delayHours * 60),
    });
  }
}

/** A step that leaves the state unchanged is retried at the time that `claimRefund` set. */
const STEPS = { requested: cancelLabel, approved: checkLabelUnused, paying: payRefund };

/** Runs the refund's steps for as long as one is due. It needs no user, label or shipment row. */
export async function advanceRefund(context, refundId) {
  const { pool, clock, logger } = context;
  try {
    while (await claimRefund(pool, { refundId, now: clock.now() })) {
      const refund = await findRefund(pool, refundId);
      // A scan may have denied the refund since it was claimed.
      await STEPS[refund.state]?.(context, refund);
    }
  } catch (error) {
    const level = error instanceof GatewayError ? 'warn' : 'error';
    logger[level]({ err: error, refundId }, 'refund step failed');
  }
}

/** @param {string} [purchaseId] Limits the work to one purchase. */
export async function advanceDueRefunds(context, purchaseId) {
  const refunds = await listDueRefunds(context.pool, { now: context.clock.now(), purchaseId });
  await pMap(refunds, ({ id }) => advanceRefund(context, id), {
    concurrency: CONCURRENT_REFUND_COUNT,
  });
}
