import { addMinutes } from '@parcelwren/rules/time';
import isEqual from 'lodash/isEqual.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import pMap from 'p-map';
import { runTransaction } from '../../db/queries.js';
import { GatewayError } from '../../gateways/errors.js';
import { buildForwardingUrl } from '../../http/appLinks.js';
import { ApiError, NotFoundError } from '../../http/errors.js';
import { lockUser } from '../accounts/userQueries.js';
import { assertOrdersShippable } from '../orders/lifecycle.js';
import { cancelPurchase, completePurchase, runPurchase } from './completion.js';
import { insertItems, listLiveItems } from './itemQueries.js';
import { assertBatchSize, assertSpendingLimit } from './limits.js';
import { insertPayment } from './paymentQueries.js';
import { buildStaleRateError, listStaleSelections } from './pricing.js';
import { findPurchaseByKey, insertPurchase, UNPAID_STATES } from './purchaseQueries.js';
import { listShipmentAndOrderIds, loadSelections } from './selections.js';

// Someone who taps Pay just before the rate expires still has time for a bank challenge.
const MIN_PAYMENT_WINDOW_MINUTES = 5;

/** Returns the purchase that the request's key has already created, or null. */
async function findRepeatedPurchase(database, request) {
  const purchase = await findPurchaseByKey(database, request);
  if (!purchase) return null;
  const hasSameBody =
    isEqual(purchase.rate_ids, request.rateIds) && purchase.label_format === request.labelFormat;
  if (!hasSameBody) {
    const message = 'That payment was started for a different purchase. Go back and try again.';
    throw new ApiError(409, 'idempotency_conflict', message);
  }
  return purchase;
}

/**
 * An earlier attempt at the same shipments or orders goes ahead if its payment was in fact
 * authorized, and is canceled otherwise.
 */
async function resolveEarlierAttempts(context, { request, selections }) {
  const liveItems = await listLiveItems(context.pool, listShipmentAndOrderIds(selections));
  const unpaidItems = liveItems.filter(
    (item) =>
      UNPAID_STATES.includes(item.purchase_state) &&
      item.idempotency_key !== request.idempotencyKey,
  );
  await pMap(uniqBy(unpaidItems, 'purchase_id'), async ({ purchase_id, purchase_state }) => {
    if (purchase_state !== 'created') await completePurchase(context, purchase_id);
    await cancelPurchase(context, purchase_id);
  });
}

async function assertNotPurchased(transaction, selections) {
  const [liveItem] = await listLiveItems(transaction, listShipmentAndOrderIds(selections));
  if (liveItem) {
    const message = liveItem.label_id
      ? 'You’ve already bought this label, so we didn’t charge you again.'
      : 'A payment for this label is already under way.';
    const body = { purchase_id: liveItem.purchase_id, label_id: liveItem.label_id };
    throw new ApiError(409, 'already_purchased', message, { body });
  }
}

async function storePurchase(context, transaction, { request, user, selections, amountCents }) {
  const now = context.clock.now();
  const firstRateExpiry = min(selections.map(({ rate }) => rate.expires_at));
  const deadlineAt = max([firstRateExpiry, addMinutes(now, MIN_PAYMENT_WINDOW_MINUTES)]);
  const items = selections.map(({ rate, shipment }, index) => ({
    item_index: index,
    shipment_id: shipment.id,
    order_id: shipment.order_id,
    international: shipment.international,
    amount_cents: rate.amount_cents,
    discount_cents: rate.list_amount_cents - rate.amount_cents,
  }));
  const purchase = await insertPurchase(transaction, {
    ...request,
    amountCents,
    discountCents: sumBy(items, 'discount_cents'),
    deadlineAt,
    now,
  });
  await insertItems(transaction, purchase.id, items);
  await insertPayment(transaction, {
    purchase,
    processorRef: context.gateways.payments.generatePaymentId(),
    customerId: user.payment_customer_id,
    returnUrl: buildForwardingUrl(context.settings, {
      appUrl: request.appUrl,
      screen: 'payment-return',
    }),
  });
  return purchase;
}

/**
 * Makes every check that concurrent purchases could race on, under the user's lock. Returns
 * `{purchase}`, or `{user, staleSelections}` because quoting again must not hold a transaction open.
 */
async function reservePurchase(context, transaction, { request, selections }) {
  const user = await lockUser(transaction, request.userId);
  if (!user) throw new NotFoundError();
  const repeatedPurchase = await findRepeatedPurchase(transaction, request);
  if (repeatedPurchase) return { purchase: repeatedPurchase };

  await assertNotPurchased(transaction, selections);
  const staleSelections = await listStaleSelections(context, transaction, { user, selections });
  if (staleSelections.length > 0) return { user, staleSelections };
  const amountCents = sumBy(selections, ({ rate }) => rate.amount_cents);
  await assertSpendingLimit(context, transaction, { user, amountCents });

  const checkout = { request, user, selections, amountCents };
  return { purchase: await storePurchase(context, transaction, checkout) };
}

async function createPurchase(context, user, request) {
  assertBatchSize(context, { user, labelCount: request.rateIds.length });
  const selections = await loadSelections(context.pool, request);
  // A payment can be confirmed once, so limiting purchases limits the cards that can be tried.
  await context.rateLimiter.consume('cardAttempts', user.id);
  await resolveEarlierAttempts(context, { request, selections });
  await assertOrdersShippable(context, user, listShipmentAndOrderIds(selections));

  const result = await runTransaction(context.pool, (transaction) =>
    reservePurchase(context, transaction, { request, selections }),
  );
  if (!result.purchase) throw await buildStaleRateError(context, { ...result, selections });
  return result.purchase;
}

/**
 * Creates a purchase and its payment at the switch. A repeated key returns the first purchase,
 * whatever has happened to its rates since.
 *
 * @param {{idempotencyKey: string, rateIds: string[], labelFormat: string, appUrl: string}} input
 */
export async function startPurchase(context, user, input) {
  const request = { ...input, userId: user.id };
  const storedPurchase =
    (await findRepeatedPurchase(context.pool, request)) ??
    (await createPurchase(context, user, request));
  if (storedPurchase.state !== 'created') return storedPurchase;

  const purchase = await runPurchase(context, storedPurchase.id);
  if (purchase.state === 'created') {
    const message = `payment of purchase ${purchase.id} was not created before the timeout`;
    throw new GatewayError(message, { service: 'payments', kind: 'unknown' });
  }
  return purchase;
}
