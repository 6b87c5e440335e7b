import sumBy from 'lodash/sumBy.js';
import { enqueueJob } from '../../../db/jobs.js';
import { findUser } from '../../accounts/userQueries.js';
import { releaseLabel, setLabelStatus } from '../../labels/labelQueries.js';
import { markOrderShipped } from '../../orders/lifecycle.js';
import { recordShipmentPurchased } from '../../shipments/history.js';
import { startTracking } from '../../tracking/lifecycle.js';
import { listBoughtItems, listItems, markItemsSucceeded } from '../itemQueries.js';
import { findPayment, settlePayment } from '../paymentQueries.js';
import { insertOverpaymentRefund } from '../refundQueries.js';
import { buildVoidingTransition } from './voiding.js';

const UNSETTLED_STATUSES = ['processing', 'in_review'];

async function releaseItem(transaction, { item, user, now }) {
  const labelId = item.label_id;
  await releaseLabel(transaction, {
    labelId,
    trackingNumber: item.tracking_number,
    pdf: item.pdf,
    qrPng: item.qr_png,
    labelBrokerId: item.label_broker_id,
  });
  await recordShipmentPurchased(transaction, { shipmentId: item.shipment_id, now });
  await startTracking(transaction, { labelId, now });
  if (item.order_id) {
    await markOrderShipped(transaction, { orderId: item.order_id, labelId, now });
  }
  await enqueueJob(transaction, 'renderLabelPreview', { labelId });
  if (user.send_shipping_notice) {
    await enqueueJob(transaction, 'sendShippingNotice', { labelId });
  }
}

/** Returns the price of the labels that it released. */
async function releaseBoughtLabels(transaction, purchase, now) {
  const user = await findUser(transaction, purchase.user_id);
  const items = await listBoughtItems(transaction, purchase.id);
  for (const item of items) {
    await releaseItem(transaction, { item, user, now });
  }
  await markItemsSucceeded(transaction, purchase.id);
  return sumBy(items, 'amount_cents');
}

async function failRemainingLabels(transaction, purchase) {
  const items = await listItems(transaction, purchase.id);
  for (const item of items.filter(({ state, label_id }) => state === 'failed' && label_id)) {
    await setLabelStatus(transaction, {
      labelId: item.label_id,
      fromStatuses: ['purchasing'],
      status: 'failed',
      statusDetail: item.failure_code,
    });
  }
}

/**
 * The last transition: the payment, labels, orders and jobs commit together, and any money captured
 * beyond the released labels becomes a refund.
 */
function buildFinalTransition({ clock, gateways }, { purchase, state, capturedPayment }) {
  const { capturedCents = 0, method = null } = capturedPayment ?? {};
  return {
    state,
    async writeChanges(transaction) {
      const now = clock.now();
      const releasedCents = await releaseBoughtLabels(transaction, purchase, now);
      await failRemainingLabels(transaction, purchase);
      await settlePayment(transaction, { purchaseId: purchase.id, capturedCents, method });
      if (capturedCents > releasedCents) {
        await insertOverpaymentRefund(transaction, {
          purchaseId: purchase.id,
          amountCents: capturedCents - releasedCents,
          processorRef: gateways.payments.generateRefundId(),
          now,
        });
      }
    },
  };
}

/** State `capturing`: has no deadline, because a label is never canceled while capture is unknown. */
export async function capturePayment(context, purchase) {
  // The account was deleted, so there is nobody to release the labels to.
  if (!purchase.user_id) return buildVoidingTransition(context, purchase, 'payment_cancelled');

  const items = await listItems(context.pool, purchase.id);
  const boughtItems = items.filter((item) => item.state === 'bought');
  const amountCents = sumBy(boughtItems, 'amount_cents');
  const { processor_ref: paymentId } = await findPayment(context.pool, purchase.id);
  const payment = await context.gateways.payments.capturePayment({ paymentId, amountCents });

  if (UNSETTLED_STATUSES.includes(payment.status)) return { state: 'capturing' };
  if (payment.status !== 'captured' || payment.capturedCents < amountCents) {
    return buildVoidingTransition(context, purchase, 'payment_failed');
  }
  return buildFinalTransition(context, { purchase, state: 'succeeded', capturedPayment: payment });
}

/** State `voiding`: repeats until the switch confirms that no hold is left. */
export async function voidPayment(context, purchase) {
  const { processor_ref: paymentId } = await findPayment(context.pool, purchase.id);
  const payment = await context.gateways.payments.voidPayment(paymentId);

  if (payment === null || payment.status === 'voided' || payment.status === 'declined') {
    return buildFinalTransition(context, { purchase, state: 'failed' });
  }
  if (payment.status === 'captured') {
    return buildFinalTransition(context, { purchase, state: 'failed', capturedPayment: payment });
  }
  return { state: 'voiding' };
}
