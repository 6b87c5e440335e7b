import { queryRow, queryRows } from '../../db/queries.js';

const ERASED_NAME = 'Deleted eBay user';

export async function deleteOrdersWithoutShipments(database, connectionId) {
  await database.query(
    `with deleted as (
       delete from orders
       where connection_id = $1 and not exists (select from shipments where order_id = orders.id)
       returning buyer_address_id)
     delete from addresses where id in (select buyer_address_id from deleted)`,
    [connectionId],
  );
}

/** Revokes every connection to the store and removes what identifies the seller or their sales. */
export function anonymizeConnections(database, externalStoreId) {
  return queryRows(
    database,
    `with connections as (
       update store_connections
       set status = 'revoked', tokens = null, username = '', external_store_id = id::text
       where marketplace = 'ebay' and external_store_id = $1 returning id, user_id),
     anonymized_orders as (
       update orders set external_order_id = id::text, items = '[]', tracking_upload_status = null
       where connection_id in (select id from connections))
     select * from connections`,
    [externalStoreId],
  );
}

export function listBuyerOrders(database, buyerUsernames) {
  return queryRows(database, 'select id from orders where buyer_username = any($1)', [
    buyerUsernames,
  ]);
}

/** Locks the order against a sync or a new shipment. Returns null when it is gone. */
export function lockOrder(transaction, orderId) {
  return queryRow(
    transaction,
    `select orders.id, buyer_address_id, user_id
     from orders join store_connections on store_connections.id = connection_id
     where orders.id = $1 for update of orders`,
    [orderId],
  );
}

/**
 * The ids of the seller's recipient addresses that name the order's buyer: those on the order's
 * shipments, even if edited, and the saved recipients and later shipments that equal them.
 */
export async function listBuyerAddressCopies(database, order) {
  const rows = await queryRows(
    database,
    `select id from addresses
     where user_id = $1
       and address_key in (
         select address_key from addresses
         where id in (select to_id from shipments where order_id = $2 union all select $3::uuid))
       and (is_saved_recipient or exists (select from shipments where to_id = addresses.id))`,
    [order.user_id, order.id, order.buyer_address_id],
  );
  return rows.map((row) => row.id);
}

export async function hasPurchaseInProgressTo(database, addressIds) {
  const item = await queryRow(
    database,
    `select from purchase_items join shipments on shipments.id = shipment_id
     where to_id = any($1) and state in ('pending', 'bought')`,
    [addressIds],
  );
  return item !== null;
}

export function listLabelsTo(database, addressIds) {
  return queryRows(
    database,
    `select labels.id from labels join shipments on shipments.id = shipment_id
     where to_id = any($1)`,
    [addressIds],
  );
}

/** Removes the documents, search text, scan locations and notifications that name the recipient. */
export async function eraseLabelRecipients(database, { userId, labelIds }) {
  await database.query(
    `with documents as (delete from label_documents where label_id = any($2)),
       events as (update tracking_events set city = null where label_id = any($2)),
       alerts as (
         delete from notifications
         where user_id = $1 and path in (select 'labels/' || unnest($2::uuid[])))
     update labels set recipient_text = '', label_broker_id = null where id = any($2)`,
    [userId, labelIds],
  );
}

/** Deletes the addresses, or blanks those whose label is still a record of money spent. */
export async function eraseAddresses(database, addressIds) {
  await database.query(
    `delete from addresses where id = any($1) and not exists (
       select from shipments join labels on shipment_id = shipments.id
       where to_id = addresses.id and tracking_number is not null)`,
    [addressIds],
  );
  await database.query('delete from past_recipients where address_id = any($1)', [addressIds]);
  await database.query(
    `update addresses set name = $2, company = '', street1 = '', street2 = '', city = '', region = '',
       postal_code = '', phone = '', email = '', verified = false, address_key = id::text
     where id = any($1)`,
    [addressIds, ERASED_NAME],
  );
}

/** The row stays, so that a later sync does not import the order and its address again. */
export async function eraseOrderBuyer(database, order) {
  await database.query(
    'update orders set buyer_username = null, is_shippable = false where id = $1',
    [order.id],
  );
  await database.query('delete from addresses where id = $1', [order.buyer_address_id]);
}
