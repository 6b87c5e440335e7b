import { queryRow, queryRows } from '../../db/queries.js';

/** @param {object[]} items `purchase_items` values, keyed by column name. */
export async function insertItems(database, purchaseId, items) {
  const columns = 'item_index, shipment_id, order_id, international, amount_cents, discount_cents';
  await database.query(
    `insert into purchase_items (purchase_id, ${columns})
     select $1, ${columns} from jsonb_populate_recordset(null::purchase_items, $2)`,
    [purchaseId, JSON.stringify(items)],
  );
}

/** In request order, without the request and the documents. */
export function listItems(database, purchaseId) {
  return queryRows(
    database,
    `select purchase_items.id, rate_ids[item_index + 1] as rate_id, shipment_id, order_id, label_id,
       purchase_items.amount_cents, purchase_items.discount_cents, purchase_items.state,
       purchase_items.failure_code
     from purchase_items join purchases on purchases.id = purchase_id
     where purchase_id = $1 order by item_index`,
    [purchaseId],
  );
}

/** The items that occupy the unique indexes for any of the shipments or orders. */
export function listLiveItems(database, { shipmentIds, orderIds }) {
  return queryRows(
    database,
    `select purchase_id, label_id, idempotency_key, purchases.state as purchase_state
     from purchase_items join purchases on purchases.id = purchase_id
     where (shipment_id = any($1) or order_id = any($2))
       and purchase_items.state in ('pending', 'bought', 'succeeded')
     order by created_at, item_index`,
    [shipmentIds, orderIds],
  );
}

export async function prepareItem(database, { itemId, labelId, carrierRequest }) {
  await database.query(
    'update purchase_items set label_id = $2, carrier_request = $3 where id = $1',
    [itemId, labelId, JSON.stringify(carrierRequest)],
  );
}

/** Records that a label call is about to be sent for each pending item, and returns those items. */
export function openAttempts(database, purchaseId) {
  return queryRows(
    database,
    `with attempted as (
       update purchase_items set open_attempt_count = open_attempt_count + 1
       where purchase_id = $1 and state = 'pending' returning *)
     select * from attempted order by item_index`,
    [purchaseId],
  );
}

/** Records that one label call certainly made no label. */
export async function closeAttempt(database, itemId) {
  await database.query(
    'update purchase_items set open_attempt_count = open_attempt_count - 1 where id = $1',
    [itemId],
  );
}

/** Stores the label of a pending item. Returns false when the item is no longer pending. */
export async function storeBoughtLabel(database, itemId, label) {
  const { rowCount } = await database.query(
    `update purchase_items
     set state = 'bought', carrier_request = null, tracking_number = $2,
       carrier_amount_cents = $3, label_broker_id = $4, pdf = $5, qr_png = $6
     where id = $1 and state = 'pending'`,
    [itemId, label.trackingNumber, label.amountCents, label.labelBrokerId, label.pdf, label.qrPng],
  );
  return rowCount === 1;
}

/**
 * Fails the items in `fromStates` and schedules the cancellation of any label they may have made.
 *
 * @param {{purchaseId, itemId?, fromStates, failureCode, now}} failure `itemId` selects one item.
 */
export async function failItems(database, { purchaseId, itemId, fromStates, failureCode, now }) {
  await database.query(
    `update purchase_items
     set state = 'failed', failure_code = $4, carrier_request = null, pdf = null, qr_png = null,
       cancel_due_at = case when open_attempt_count > 0 then $5::timestamptz end
     where purchase_id = $1 and id = coalesce($2, id) and state = any($3)`,
    [purchaseId, itemId, fromStates, failureCode, now],
  );
}

/** Returns the bought items with their documents, in request order. */
export function listBoughtItems(database, purchaseId) {
  return queryRows(
    database,
    `select * from purchase_items where purchase_id = $1 and state = 'bought' order by item_index`,
    [purchaseId],
  );
}

export async function markItemsSucceeded(database, purchaseId) {
  await database.query(
    `update purchase_items set state = 'succeeded', pdf = null, qr_png = null
     where purchase_id = $1 and state = 'bought'`,
    [purchaseId],
  );
}

/** Frees the item's shipment and order. Returns null when it is already canceled. */
export function markItemCanceled(database, itemId) {
  return queryRow(
    database,
    `update purchase_items set state = 'cancelled'
     where id = $1 and state = 'succeeded' returning order_id, label_id`,
    [itemId],
  );
}

/** Undoes `markItemCanceled`. Returns null when its shipment or order has another live item. */
export function restoreCanceledItem(database, itemId) {
  return queryRow(
    database,
    `update purchase_items item set state = 'succeeded'
     where id = $1 and state = 'cancelled' and not exists (
       select from purchase_items
       where (shipment_id = item.shipment_id or order_id = item.order_id)
         and state in ('pending', 'bought', 'succeeded'))
     returning order_id, label_id`,
    [itemId],
  );
}
