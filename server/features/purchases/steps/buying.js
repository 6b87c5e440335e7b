import { addMinutes, addSeconds } from '@parcelwren/rules/time';
import keyBy from 'lodash/keyBy.js';
import max from 'lodash/max.js';
import pMap from 'p-map';
import { GatewayError } from '../../../gateways/errors.js';
import { findUser } from '../../accounts/userQueries.js';
import { insertLabel } from '../../labels/labelQueries.js';
import { listUnshippableOrders } from '../../orders/lifecycle.js';
import { findRates } from '../../shipments/rateQueries.js';
import { resolveShipDate } from '../../shipments/shipDates.js';
import { findShipments, setShipDate } from '../../shipments/shipmentQueries.js';
import {
  closeAttempt,
  failItems,
  listItems,
  openAttempts,
  prepareItem,
  storeBoughtLabel,
} from '../itemQueries.js';
import { recordOrphanedLabel } from '../orphanedLabelQueries.js';
import { buildVoidingTransition } from './voiding.js';

const CARRIER_DEADLINE_MINUTES = 10;
// Refusals caused by the operator's USPS account, which no change to the shipment can fix.
const OPERATOR_ERROR_CODES = ['unauthorized', 'insufficient_funds'];

/** Inserts each item's label and stores the request that every attempt will repeat. */
async function prepareItems({ clock, gateways }, transaction, purchase) {
  const now = clock.now();
  const user = await findUser(transaction, purchase.user_id);
  const items = await listItems(transaction, purchase.id);
  const shipmentIds = items.map((item) => item.shipment_id);
  const shipmentsById = keyBy(await findShipments(transaction, shipmentIds), 'id');
  const rates = await findRates(transaction, { userId: user.id, rateIds: purchase.rate_ids });
  const ratesById = keyBy(rates, 'id');

  for (const item of items) {
    const shipment = shipmentsById[item.shipment_id];
    const labelId = await insertLabel(transaction, {
      userId: user.id,
      shipmentId: shipment.id,
      rateId: item.rate_id,
      costCents: item.amount_cents,
      discountCents: item.discount_cents,
      now,
    });
    const shipDate = resolveShipDate(shipment, now);
    if (shipDate !== shipment.ship_date) {
      await setShipDate(transaction, { shipmentId: shipment.id, shipDate });
    }
    const carrierRequest = gateways.usps.buildLabelRequest({
      shipment,
      rate: ratesById[item.rate_id],
      shipDate,
      labelFormat: purchase.label_format,
      user,
    });
    await prepareItem(transaction, { itemId: item.id, labelId, carrierRequest });
  }
}

/** An order can be canceled while its payment is being confirmed. */
async function failUnshippableItems({ clock }, transaction, purchase) {
  const items = await listItems(transaction, purchase.id);
  const orderIds = items.map((item) => item.order_id).filter(Boolean);
  if (orderIds.length === 0) return;
  for (const order of await listUnshippableOrders(transaction, {
    userId: purchase.user_id,
    orderIds,
  })) {
    await failItems(transaction, {
      purchaseId: purchase.id,
      itemId: items.find((item) => item.order_id === order.id).id,
      fromStates: ['pending'],
      failureCode: 'order_not_shippable',
      now: clock.now(),
    });
  }
}

/** Labels are listed only from here, so a declined card leaves none. */
export function buildBuyingTransition(context, purchase) {
  return {
    state: 'buying',
    deadlineAt: addMinutes(context.clock.now(), CARRIER_DEADLINE_MINUTES),
    async writeChanges(transaction) {
      await prepareItems(context, transaction, purchase);
      await failUnshippableItems(context, transaction, purchase);
    },
  };
}

function failPendingItems({ pool, clock }, { purchaseId, itemId, failureCode }) {
  const now = clock.now();
  return failItems(pool, { purchaseId, itemId, fromStates: ['pending'], failureCode, now });
}

/** Needs no lease: a worker that has lost its lease must still record what it bought. */
async function recordLabel({ pool, clock, logger }, item, label) {
  if (!(await storeBoughtLabel(pool, item.id, label))) {
    await recordOrphanedLabel(pool, { itemId: item.id, label, now: clock.now() });
  }
  const quotedCents = item.amount_cents + item.discount_cents;
  if (label.amountCents !== quotedCents) {
    const details = { itemId: item.id, quotedCents, billedCents: label.amountCents };
    logger.warn(details, 'carrier price differs from the quote');
  }
}

function getFailureCode({ kind, code }) {
  if (kind === 'busy') return 'carrier_busy';
  return OPERATOR_ERROR_CODES.includes(code) ? 'carrier_unavailable' : 'carrier_refused';
}

async function recordLabelError(context, { purchase, item, error }) {
  const level = OPERATOR_ERROR_CODES.includes(error.code) ? 'error' : 'warn';
  context.logger[level]({ err: error, itemId: item.id }, 'label purchase failed');
  if (error.kind === 'unknown') return;
  await closeAttempt(context.pool, item.id);
  const canRetry =
    error.kind === 'busy' &&
    addSeconds(context.clock.now(), error.retryAfterSeconds) < purchase.deadline_at;
  if (canRetry) return;
  const failureCode = getFailureCode(error);
  await failPendingItems(context, { purchaseId: purchase.id, itemId: item.id, failureCode });
}

/** Resolves with `{retryAfterSeconds}`, which is set when USPS asked for a delay. */
async function buyItem(context, purchase, item) {
  try {
    const label = await context.gateways.usps.purchaseLabel({
      request: item.carrier_request,
      idempotencyKey: item.carrier_key,
    });
    await recordLabel(context, item, label);
    return {};
  } catch (error) {
    if (!(error instanceof GatewayError)) throw error;
    await recordLabelError(context, { purchase, item, error });
    return { retryAfterSeconds: error.retryAfterSeconds };
  } finally {
    context.live.publishChange(purchase.user_id, 'purchases');
  }
}

async function buyPendingItems(context, purchase) {
  const items = await openAttempts(context.pool, purchase.id);
  // The USPS gateway bounds the number of concurrent calls.
  return pMap(items, (item) => buyItem(context, purchase, item), { stopOnError: false });
}

/** State `buying`: repeats each unanswered request, with its key, until the deadline. */
export async function buyLabels(context, purchase) {
  if (purchase.deadline_at <= context.clock.now()) {
    await failPendingItems(context, {
      purchaseId: purchase.id,
      failureCode: 'carrier_unavailable',
    });
  }
  const results = await buyPendingItems(context, purchase);

  const items = await listItems(context.pool, purchase.id);
  if (items.some((item) => item.state === 'pending')) {
    const delaySeconds = max(results.map((result) => result.retryAfterSeconds));
    return { state: 'buying', delaySeconds };
  }
  if (items.some((item) => item.state === 'bought')) return { state: 'capturing' };
  return buildVoidingTransition(context, purchase, items[0].failure_code);
}
