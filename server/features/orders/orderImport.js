import { addressSchema } from '@parcelwren/rules/address';
import { isInvalidDataError } from '../../db/errors.js';
import { runTransaction } from '../../db/queries.js';
import { insertAddress } from '../addresses/addressQueries.js';
import { callWithAccessToken } from './accessTokens.js';
import {
  insertOrder,
  setBuyerAddressId,
  updateBuyerAddress,
  updateOrder,
} from './orderImportQueries.js';
import { removeSentTrackingNumbers } from './orderLabelQueries.js';

/** An invalid address is kept as eBay sent it, for the seller to correct. */
function normalizeAddress(address) {
  return addressSchema.safeParse(address).data ?? address;
}

/** Returns `{updatedOrder}`, `{insertedOrder}`, or neither for an order that we do not store. */
async function saveOrder(transaction, { store, order, now }) {
  const address = order.address && normalizeAddress(order.address);
  const updatedOrder = await updateOrder(transaction, { connectionId: store.id, order });
  if (updatedOrder) {
    if (address) {
      await updateBuyerAddress(transaction, { addressId: updatedOrder.buyer_address_id, address });
    }
    return { updatedOrder };
  }
  if (!address || !order.is_shippable) return {};
  const insertedOrder = await insertOrder(transaction, { connectionId: store.id, order });
  if (!insertedOrder) return {};
  const { id } = await insertAddress(transaction, { userId: store.user_id, address, now });
  await setBuyerAddressId(transaction, { orderId: insertedOrder.id, addressId: id });
  return { insertedOrder };
}

/** Forgets the numbers of refunded labels once the seller has corrected the tracking on eBay. */
async function reconcileTrackingNumbers(context, store, order) {
  const { sent_tracking_numbers: sentNumbers, stale_tracking_numbers: staleNumbers } = order;
  const listedNumbers = await callWithAccessToken(context, store.id, (accessToken) =>
    context.gateways.ebay.fetchTrackingNumbers(accessToken, order.external_order_id),
  );
  const isShippedElsewhere = listedNumbers.some((number) => !sentNumbers.includes(number));
  const isCorrected =
    listedNumbers.length > 0 && !listedNumbers.some((number) => staleNumbers.includes(number));
  if (isShippedElsewhere || isCorrected) {
    await removeSentTrackingNumbers(context.pool, {
      orderId: order.id,
      trackingNumbers: staleNumbers,
    });
  }
}

/**
 * Returns the new orders that await shipment. One transaction per order isolates an invalid order
 * and cannot deadlock with a batch purchase, which locks many.
 */
export async function saveOrders(context, store, orders) {
  const newOrders = [];
  for (const order of orders) {
    try {
      const { insertedOrder, updatedOrder } = await runTransaction(context.pool, (transaction) =>
        saveOrder(transaction, { store, order, now: context.clock.now() }),
      );
      if (insertedOrder?.status === 'awaiting') newOrders.push(insertedOrder);
      if (updatedOrder?.stale_tracking_numbers.length > 0) {
        await reconcileTrackingNumbers(context, store, updatedOrder);
      }
    } catch (error) {
      if (!isInvalidDataError(error)) throw error;
      context.logger.warn(
        { connectionId: store.id, sqlState: error.code },
        'invalid order skipped',
      );
    }
  }
  return newOrders;
}
