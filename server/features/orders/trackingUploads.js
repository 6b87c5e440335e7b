import { enqueueJob } from '../../db/jobs.js';
import { callWithAccessToken } from './accessTokens.js';
import {
  addSentTrackingNumber,
  findPendingUpload,
  listOrdersPendingUpload,
  removeSentTrackingNumbers,
  setUploadStatus,
} from './orderLabelQueries.js';

export function enqueueTrackingUpload(database, orderId) {
  return enqueueJob(
    database,
    'uploadTracking',
    { orderId },
    { jobKey: `uploadTracking:${orderId}` },
  );
}

/** Queues the uploads that were waiting for the store to be connected again. */
export async function resumeTrackingUploads(database, connectionId) {
  for (const order of await listOrdersPendingUpload(database, connectionId)) {
    await enqueueTrackingUpload(database, order.id);
  }
}

/** @returns {Promise<'sent' | 'failed'>} */
async function sendTrackingNumber({ pool, gateways: { ebay } }, accessToken, order) {
  const {
    id: orderId,
    external_order_id: externalOrderId,
    tracking_number: trackingNumber,
  } = order;
  try {
    const listedNumbers = await ebay.fetchTrackingNumbers(accessToken, externalOrderId);
    // Recorded first, because an upload whose reply is lost has still taken effect.
    await addSentTrackingNumber(pool, { orderId, trackingNumber });
    if (!listedNumbers.includes(trackingNumber)) {
      await ebay.uploadTracking(accessToken, {
        externalOrderId,
        items: order.items,
        trackingNumber,
      });
    }
    return 'sent';
  } catch (error) {
    if (error.code !== 'request_invalid') throw error;
    await removeSentTrackingNumbers(pool, { orderId, trackingNumbers: [trackingNumber] });
    return 'failed';
  }
}

/** A job. It ends without uploading when the label was refunded or the store needs reconnecting. */
export async function uploadTracking(context, { orderId }) {
  const { pool, gateways, live } = context;
  const order = await findPendingUpload(pool, orderId);
  if (!order || !gateways.ebay) return;
  try {
    const status = await callWithAccessToken(context, order.connection_id, (accessToken) =>
      sendTrackingNumber(context, accessToken, order),
    );
    await setUploadStatus(pool, { labelId: order.label_id, status });
    live.publishChange(order.user_id, 'orders');
  } catch (error) {
    if (error.code !== 'consent_invalid') throw error;
  }
}
