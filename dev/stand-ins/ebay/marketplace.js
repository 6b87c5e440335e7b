import { randomUUID } from 'node:crypto';
import { buildOrder } from './sampleOrders.js';

const NEW_STORE_ORDER_COUNT = 2;

/** The stand-in's sellers and orders, and what sellers and buyers do to them on eBay. */
export function createMarketplace({ state, clock }) {
  state.sellers ??= [];
  state.fulfillments ??= new Map();
  state.orderCount ??= 0;

  /** Without `storeId`, returns the seller who consented last. */
  function findSeller(storeId) {
    return state.sellers.findLast((seller) => !storeId || seller.userId === storeId);
  }

  function findOrder(orderId) {
    return state.sellers.flatMap(({ orders }) => orders).find((order) => order.orderId === orderId);
  }

  function addOrders({ storeId, count = 1, kind = 'domestic', quantity = 1 }) {
    const { orders, username } = findSeller(storeId);
    return Array.from({ length: count }, () => {
      state.orderCount += 1;
      const order = buildOrder({
        serialNumber: state.orderCount,
        index: orders.length,
        sellerId: username,
        kind,
        quantity,
        now: clock.now(),
      });
      orders.push(order);
      return order;
    });
  }

  /** Signs in to the store named `username`, or opens a new store with two orders. */
  function signInSeller(username) {
    const knownSeller = state.sellers.find((seller) => seller.username === username);
    if (knownSeller) return knownSeller;
    const seller = {
      userId: randomUUID().slice(-12),
      username: username || `alder_goods_${state.sellers.length + 1}`,
      orders: [],
    };
    state.sellers.push(seller);
    addOrders({ storeId: seller.userId, count: NEW_STORE_ORDER_COUNT });
    return seller;
  }

  function updateOrder(orderId, applyChange) {
    const order = findOrder(orderId);
    applyChange(order);
    order.lastModifiedDate = clock.now().toISOString();
  }

  function cancelOrder(orderId) {
    updateOrder(orderId, (order) => {
      order.cancelStatus.cancelState = 'CANCELED';
      order.orderPaymentStatus = 'FULLY_REFUNDED';
    });
  }

  function listFulfillments(orderId) {
    return state.fulfillments.get(orderId) ?? [];
  }

  /** Without `lineItems`, the fulfillment covers the whole order. */
  function addFulfillment(orderId, { trackingNumber, shippingCarrierCode, lineItems }) {
    updateOrder(orderId, (order) => {
      const shippedLines =
        lineItems ?? order.lineItems.map(({ lineItemId, quantity }) => ({ lineItemId, quantity }));
      for (const line of order.lineItems) {
        if (shippedLines.some(({ lineItemId }) => lineItemId === line.lineItemId)) {
          line.lineItemFulfillmentStatus = 'FULFILLED';
        }
      }
      const isComplete = order.lineItems.every(
        (line) => line.lineItemFulfillmentStatus === 'FULFILLED',
      );
      order.orderFulfillmentStatus = isComplete ? 'FULFILLED' : 'IN_PROGRESS';
      const fulfillment = {
        fulfillmentId: trackingNumber,
        shipmentTrackingNumber: trackingNumber,
        shippingCarrierCode,
        shippedDate: clock.now().toISOString(),
        lineItems: shippedLines,
      };
      state.fulfillments.set(orderId, [...listFulfillments(orderId), fulfillment]);
    });
  }

  function shipOrderElsewhere(orderId) {
    addFulfillment(orderId, { trackingNumber: '1Z999AA10123456784', shippingCarrierCode: 'UPS' });
  }

  return {
    findSeller,
    findOrder,
    signInSeller,
    addOrders,
    updateOrder,
    cancelOrder,
    listFulfillments,
    addFulfillment,
    shipOrderElsewhere,
  };
}
