import { addDays, addMinutes } from '@parcelwren/rules/time';
import {
  listProblemRefunds,
  listStalledPurchases,
  listUnrecoveredPostage,
} from './operatorQueries.js';
import { findRefund } from './refundQueries.js';
import { applyRefundChange } from './refundRoutine.js';
import { approveRefund, denyRefund, retryRefundPayment } from './refunds.js';

// Past both the payment deadline and the carrier deadline.
const STALLED_PURCHASE_MINUTES = 30;
const POSTAGE_REPORT_DAYS = 30;

/** Returns the rows that need an operator, keyed by the title of their kind. */
export async function buildOperatorReport({ pool, clock }) {
  const now = clock.now();
  const stalledBefore = addMinutes(now, -STALLED_PURCHASE_MINUTES);
  const reportStart = addDays(now, -POSTAGE_REPORT_DAYS);
  return {
    Refunds: await listProblemRefunds(pool),
    'Stalled purchases': await listStalledPurchases(pool, stalledBefore),
    'Unrecovered postage': await listUnrecoveredPostage(pool, reportStart),
  };
}

function selectRefundChange(refund, decision) {
  if (decision === 'deny') return denyRefund;
  return refund.state === 'paying' ? retryRefundPayment : approveRefund;
}

/**
 * Records the operator's decision; the servers' sweep moves the money.
 *
 * @param {{refundId: string, decision: 'approve' | 'deny'}} input
 * @returns {Promise<{isChanged: boolean, state: string} | null>} Null for an unknown `refundId`.
 */
export async function decideRefund(context, { refundId, decision }) {
  const refund = await findRefund(context.pool, refundId);
  if (!refund) return null;
  const changeRefund = selectRefundChange(refund, decision);
  const { isChanged } = await applyRefundChange(context, refund, changeRefund);
  const { state } = await findRefund(context.pool, refundId);
  return { isChanged, state };
}
