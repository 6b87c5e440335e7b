import { enqueueJob } from '../../db/jobs.js';
import { attachLabel, detachLabel } from './orderLabelQueries.js';
import { rememberPackage } from './rememberedPackages.js';

export async function assertOrdersShippable() {}

/** Runs in the transaction that releases the label. */
export async function markOrderShipped(transaction, { orderId, labelId, now }) {
  const order = await attachLabel(transaction, { orderId, labelId });
  if (!order) return;
  await rememberPackage(transaction, { items: order.items, labelId, now });
  await enqueueJob(transaction, 'uploadTracking', { orderId });
}

/** Lets the order be shipped again. Runs in the transaction that records the cancellation. */
export async function releaseOrder(transaction, { orderId, labelId }) {
  await detachLabel(transaction, { orderId, labelId });
}
