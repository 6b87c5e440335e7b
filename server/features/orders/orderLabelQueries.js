import { queryRow, queryRows } from '../../db/queries.js';

/** Returns the order's `items`, or null when the order has been deleted. */
export function attachLabel(database, { orderId, labelId }) {
  return queryRow(
    database,
    `update orders set label_id = $2, tracking_upload_status = 'pending'
     where id = $1 returning items`,
    [orderId, labelId],
  );
}

/** Returns null when `labelId` is not the order's label. */
export function detachLabel(database, { orderId, labelId }) {
  return queryRow(
    database,
    `update orders set label_id = null, tracking_upload_status = null
     from labels where orders.id = $1 and label_id = $2 and labels.id = $2
     returning orders.id, external_order_id, labels.user_id,
       tracking_number = any(sent_tracking_numbers) as was_tracking_sent`,
    [orderId, labelId],
  );
}

export function findPendingUpload(database, orderId) {
  return queryRow(
    database,
    `select orders.id, connection_id, external_order_id, items, label_id, tracking_number, user_id
     from orders join labels on labels.id = label_id
     where orders.id = $1 and tracking_upload_status = 'pending'`,
    [orderId],
  );
}

export function listOrdersPendingUpload(database, connectionId) {
  return queryRows(
    database,
    `select id from orders where connection_id = $1 and tracking_upload_status = 'pending'`,
    [connectionId],
  );
}

export async function setUploadStatus(database, { labelId, status }) {
  await database.query(
    `update orders set tracking_upload_status = $2, is_fulfilled = is_fulfilled or $2 = 'sent'
     where label_id = $1`,
    [labelId, status],
  );
}

export async function addSentTrackingNumber(database, { orderId, trackingNumber }) {
  await database.query(
    `update orders set sent_tracking_numbers = array_append(sent_tracking_numbers, $2)
     where id = $1 and $2 <> all(sent_tracking_numbers)`,
    [orderId, trackingNumber],
  );
}

export async function removeSentTrackingNumbers(database, { orderId, trackingNumbers }) {
  await database.query(
    `update orders set sent_tracking_numbers =
       array(select unnest(sent_tracking_numbers) except select unnest($2::text[]))
     where id = $1`,
    [orderId, trackingNumbers],
  );
}
