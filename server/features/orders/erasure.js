import { enqueueJob } from '../../db/jobs.js';
import { runTransaction } from '../../db/queries.js';
import {
  anonymizeConnections,
  deleteOrdersWithoutShipments,
  eraseAddresses,
  eraseLabelRecipients,
  eraseOrderBuyer,
  hasPurchaseInProgressTo,
  listBuyerAddressCopies,
  listBuyerOrders,
  listLabelsTo,
  lockOrder,
} from './erasureQueries.js';

/** Erases a deleted eBay account as a seller at once, and as a buyer in one job per order. */
export async function eraseMarketplaceAccount({ pool, live }, { userId, username }) {
  const connections = await runTransaction(pool, async (transaction) => {
    // For some developers eBay puts the immutable id where an order has the buyer's username.
    for (const order of await listBuyerOrders(transaction, [userId, username].filter(Boolean))) {
      await enqueueJob(transaction, 'eraseBuyer', { orderId: order.id });
    }
    const rows = await anonymizeConnections(transaction, userId);
    for (const connection of rows) {
      await deleteOrdersWithoutShipments(transaction, connection.id);
    }
    return rows;
  });
  for (const connection of connections) {
    live.publishChange(connection.user_id, 'orders');
  }
}

async function eraseBuyerData(transaction, order) {
  const addressIds = await listBuyerAddressCopies(transaction, order);
  // That purchase would store a PDF with the address after the erasure. Throwing retries the job.
  if (await hasPurchaseInProgressTo(transaction, addressIds)) {
    throw new Error(`order ${order.id} has a purchase in progress`);
  }
  const labels = await listLabelsTo(transaction, addressIds);
  const labelIds = labels.map((label) => label.id);
  await eraseLabelRecipients(transaction, { userId: order.user_id, labelIds });
  await eraseAddresses(transaction, addressIds);
  await eraseOrderBuyer(transaction, order);
}

/** A job. */
export async function eraseBuyer({ pool, live }, { orderId }) {
  const order = await runTransaction(pool, async (transaction) => {
    const row = await lockOrder(transaction, orderId);
    if (row) await eraseBuyerData(transaction, row);
    return row;
  });
  if (order) live.publishChange(order.user_id, 'orders', 'labels');
}
