import sumBy from 'lodash/sumBy.js';
import { findLabels } from '../labels/labelViews.js';
import { listItems } from './itemQueries.js';
import { findPayment } from './paymentQueries.js';
import { isFinished } from './routine.js';

const FAILURE_MESSAGES = {
  card_declined: 'Your card was declined, and you weren’t charged. Try another card.',
  payment_cancelled: 'The payment was canceled, and you weren’t charged.',
  payment_failed: 'The payment didn’t go through, and you weren’t charged. Try another card.',
  rate_expired: 'The price expired before the payment finished. You weren’t charged. Try again.',
  order_not_shippable:
    'This order was canceled or shipped on eBay, and you weren’t charged for it.',
  carrier_refused:
    'USPS couldn’t create this label, and you weren’t charged for it. Check the addresses and package, then try again.',
  carrier_unavailable:
    'USPS isn’t answering, and you weren’t charged for this label. Try again in a few minutes.',
  carrier_busy: 'USPS is busy right now, and you weren’t charged for this label. Try again later.',
};

const ITEM_STATUSES = {
  pending: 'pending',
  bought: 'pending',
  succeeded: 'succeeded',
  cancelled: 'succeeded',
  failed: 'failed',
};

function presentFailure({ state, failure_code: code }) {
  return state === 'failed' ? { code, message: FAILURE_MESSAGES[code] } : null;
}

function presentItem(item) {
  const { rate_id, shipment_id, order_id, label_id } = item;
  const status = ITEM_STATUSES[item.state];
  return { rate_id, shipment_id, order_id, label_id, status, failure: presentFailure(item) };
}

/** Converts a `purchases` row to the API's `purchase`. */
export async function presentPurchase(context, purchase) {
  const items = await listItems(context.pool, purchase.id);
  const chargedItems = items.filter((item) => ITEM_STATUSES[item.state] === 'succeeded');
  const labelIds = items.map((item) => item.label_id).filter(Boolean);
  return {
    id: purchase.id,
    status: isFinished(purchase) ? purchase.state : 'pending',
    awaiting_payment: purchase.state === 'created' || purchase.state === 'awaiting_payment',
    amount_cents: purchase.amount_cents,
    charged_cents: sumBy(chargedItems, 'amount_cents'),
    failure: presentFailure(purchase),
    items: items.map(presentItem),
    completed_count: items.filter((item) => item.state !== 'pending').length,
    labels: await findLabels(context, labelIds),
  };
}

/** What the app needs to confirm the payment, or null if the purchase failed before it existed. */
export async function presentPayment({ pool, gateways }, purchase) {
  const { processor_ref: id, client_secret } = await findPayment(pool, purchase.id);
  if (!client_secret) return null;
  const { confirmUrl, publishableKey } = gateways.payments.getConfirmTarget(id);
  return { id, client_secret, confirm_url: confirmUrl, publishable_key: publishableKey };
}
