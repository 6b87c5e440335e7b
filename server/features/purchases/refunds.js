import max from 'lodash/max.js';
import { setLabelStatus } from '../labels/labelQueries.js';
import { markOrderShipped, releaseOrder } from '../orders/lifecycle.js';
import { notifyRefundDenied } from '../tracking/labelNotifications.js';
import { markItemCanceled, restoreCanceledItem } from './itemQueries.js';
import { addRefundedAmount } from './paymentQueries.js';
import { findRefundByLabel, setRefundState } from './refundQueries.js';

// A refund's state changes. The caller has locked the label, if it still exists. Each function
// returns false, and changes nothing, when the refund is no longer in a state that allows it.

const UNDECIDED_STATES = ['requested', 'disputed'];
const DENIABLE_STATES = [...UNDECIDED_STATES, 'approved'];

/** Lets the shipment and its order be bought again. */
async function cancelItem(transaction, refund) {
  const item = await markItemCanceled(transaction, refund.purchase_item_id);
  if (item?.order_id) {
    await releaseOrder(transaction, { orderId: item.order_id, labelId: item.label_id });
  }
}

/** A label whose refund is denied is the order's label again, unless it has been replaced. */
async function restoreItem(transaction, refund) {
  const item = await restoreCanceledItem(transaction, refund.purchase_item_id);
  if (item?.order_id) {
    const { order_id: orderId, label_id: labelId } = item;
    await markOrderShipped(transaction, { orderId, labelId, now: refund.requested_at });
  }
}

async function markRefundDenied(transaction, refund) {
  const change = { refundId: refund.id, fromStates: DENIABLE_STATES, state: 'denied' };
  if (!(await setRefundState(transaction, change))) return false;
  await restoreItem(transaction, refund);
  return true;
}

/** The money goes back when the hold ends. */
export async function approveRefund(transaction, refund, now) {
  const dueAt = max([refund.hold_ends_at, now]);
  const change = { refundId: refund.id, fromStates: UNDECIDED_STATES, state: 'approved', dueAt };
  if (!(await setRefundState(transaction, change))) return false;
  await cancelItem(transaction, refund);
  return true;
}

/** The refund waits for the operator, because USPS has no call for a dispute's result. */
export async function disputeRefund(transaction, refund) {
  const change = { refundId: refund.id, fromStates: ['requested'], state: 'disputed' };
  if (!(await setRefundState(transaction, change))) return false;
  await cancelItem(transaction, refund);
  return true;
}

/** A denial by USPS or the operator: the label is usable again and its owner is told. */
export async function denyRefund(transaction, refund) {
  if (!(await markRefundDenied(transaction, refund))) return false;
  const label = await setLabelStatus(transaction, {
    labelId: refund.label_id,
    fromStatuses: ['refund_requested'],
    status: 'ready',
    statusDetail: 'refund_denied',
  });
  if (label) await notifyRefundDenied(transaction, label);
  return true;
}

/** The caller sets the label's status from the scan. */
export async function denyRefundForScan(transaction, { labelId }) {
  const refund = await findRefundByLabel(transaction, labelId);
  return refund !== null && markRefundDenied(transaction, refund);
}

/** From here a scan no longer denies the refund. */
export function startRefundPayment(transaction, refund, now) {
  const change = { refundId: refund.id, fromStates: ['approved'], state: 'paying', dueAt: now };
  return setRefundState(transaction, change);
}

/** Brings the next attempt of a bounced refund forward to `now`. */
export function retryRefundPayment(transaction, refund, now) {
  const change = { refundId: refund.id, fromStates: ['paying'], state: 'paying', dueAt: now };
  return setRefundState(transaction, change);
}

export async function markRefundPaid(transaction, refund) {
  const change = { refundId: refund.id, fromStates: ['paying'], state: 'paid' };
  if (!(await setRefundState(transaction, change))) return false;
  await addRefundedAmount(transaction, {
    paymentId: refund.payment_id,
    amountCents: refund.amount_cents,
  });
  await setLabelStatus(transaction, {
    labelId: refund.label_id,
    fromStatuses: ['refund_requested'],
    status: 'refunded',
  });
  return true;
}
