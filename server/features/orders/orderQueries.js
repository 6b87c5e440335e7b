import { queryRow, queryRows } from '../../db/queries.js';
import { ADDRESS_COLUMNS } from '../addresses/addressQueries.js';

/** The numbers that we sent to the marketplace for labels that have since been refunded. */
export const STALE_TRACKING_NUMBERS = `array_remove(sent_tracking_numbers,
  (select tracking_number from labels where labels.id = orders.label_id))`;

const ORDER_COLUMNS = `orders.id, connection_id, external_order_id, buyer_username, buyer_address_id,
  items, orders.status, label_id, requested_service, ships_via_hub, ordered_at, ship_by_at,
  tracking_upload_status, stores.username as store_username,
  ${STALE_TRACKING_NUMBERS} as stale_tracking_numbers,
  (select tracking_number from labels where labels.id = label_id),
  (select to_json(address) from (
     select ${ADDRESS_COLUMNS} from addresses where id = buyer_address_id) address) as buyer_address`;

const MOST_URGENT_FIRST = { key: 'coalesce(ship_by_at, ordered_at)', direction: 'asc', after: '>' };
const NEWEST_FIRST = { key: 'ordered_at', direction: 'desc', after: '<' };

/**
 * Each row has a `sort_time`, which with its id is the `cursor` for the rows after it.
 *
 * @param {'awaiting' | 'shipped'} [options.status] Absent: both.
 */
export function listOrderRows(database, { userId, status, cursor, limit }) {
  const { key, direction, after } = status === 'awaiting' ? MOST_URGENT_FIRST : NEWEST_FIRST;
  // The lateral join reads one page from each store's index instead of sorting all their orders.
  return queryRows(
    database,
    `select ${ORDER_COLUMNS}, ${key} as sort_time
     from store_connections stores, lateral (
       select * from orders
       where connection_id = stores.id and orders.status <> 'closed'
         and ($2::text is null or orders.status = $2)
         and ($3::timestamptz is null or (${key}, orders.id) ${after} ($3, $4))
       order by ${key} ${direction}, orders.id ${direction} limit $5) orders
     where stores.user_id = $1 and stores.status <> 'revoked'
     order by sort_time ${direction}, orders.id ${direction} limit $5`,
    [userId, status, cursor?.sortTime, cursor?.id, limit],
  );
}

/** Returns the user's orders among `orderIds`, closed ones included, in that order. */
export function findOrderRows(database, { userId, orderIds }) {
  return queryRows(
    database,
    `select ${ORDER_COLUMNS} from orders join store_connections stores on stores.id = connection_id
     where orders.id = any($2) and stores.user_id = $1 and stores.status <> 'revoked'
     order by array_position($2, orders.id)`,
    [userId, orderIds],
  );
}

export async function countAwaitingOrders(database, userId) {
  const { count } = await queryRow(
    database,
    `select count(*) from orders join store_connections stores on stores.id = connection_id
     where orders.status = 'awaiting' and stores.user_id = $1 and stores.status <> 'revoked'`,
    [userId],
  );
  return count;
}

export async function countPurchasedShipments(database, orderId) {
  const { count } = await queryRow(
    database,
    'select count(*) from shipments where order_id = $1 and is_purchased',
    [orderId],
  );
  return count;
}

export function findCustomsHistory(database, { userId, searchTexts }) {
  return queryRows(
    database,
    `select search_text, hs_code, weight_oz, origin_country from customs_items
     where user_id = $1 and form_id is null and search_text = any($2)`,
    [userId, searchTexts],
  );
}

/** Returns an order whose buyer address changed after one of these shipments was quoted, or null. */
export function findReaddressedOrder(database, shipmentIds) {
  return queryRow(
    database,
    `select external_order_id from shipments join orders on orders.id = order_id
     where shipments.id = any($1) and order_address_hash <> hash_order_address(order_id)`,
    [shipmentIds],
  );
}
