import { getAddressKey } from '@parcelwren/rules/address';
import { queryRow } from '../../db/queries.js';
import { STALE_TRACKING_NUMBERS } from './orderQueries.js';

const SYNCED_COLUMNS = `external_order_id, buyer_username, items, requested_service, ships_via_hub,
  is_fulfilled, is_shippable, ordered_at, modified_at, ship_by_at`;
const REPLACED_ADDRESS_COLUMNS =
  'name, company, street1, street2, city, region, postal_code, country';

/**
 * Returns null when the order is not stored, or a concurrent sync stored a later version. A
 * fulfilled order stays fulfilled, and an erased buyer stays erased.
 */
export function updateOrder(database, { connectionId, order }) {
  return queryRow(
    database,
    `update orders set
       items = case when label_id is null and not synced.is_fulfilled
         then synced.items else orders.items end,
       requested_service = synced.requested_service,
       ship_by_at = coalesce(synced.ship_by_at, orders.ship_by_at),
       is_fulfilled = orders.is_fulfilled or synced.is_fulfilled,
       is_shippable = synced.is_shippable and buyer_address_id is not null,
       modified_at = synced.modified_at
     from (select ${SYNCED_COLUMNS} from jsonb_populate_record(null::orders, $2)) synced
     where connection_id = $1 and orders.external_order_id = synced.external_order_id
       and orders.modified_at <= synced.modified_at
     returning id, orders.external_order_id, buyer_address_id, sent_tracking_numbers,
       ${STALE_TRACKING_NUMBERS} as stale_tracking_numbers`,
    [connectionId, order],
  );
}

/** Returns null when the order is already stored or the store was disconnected meanwhile. */
export function insertOrder(database, { connectionId, order }) {
  return queryRow(
    database,
    `insert into orders (connection_id, ${SYNCED_COLUMNS})
     select $1, ${SYNCED_COLUMNS} from jsonb_populate_record(null::orders, $2)
     where exists (select from store_connections where id = $1 and status = 'active' for share)
     on conflict (connection_id, external_order_id) do nothing
     returning id, status, items`,
    [connectionId, order],
  );
}

export async function setBuyerAddressId(database, { orderId, addressId }) {
  await database.query('update orders set buyer_address_id = $2 where id = $1', [
    orderId,
    addressId,
  ]);
}

/** eBay withholds the email and phone of older orders, which must not blank the stored ones. */
export async function updateBuyerAddress(database, { addressId, address }) {
  await database.query(
    `update addresses set
       (${REPLACED_ADDRESS_COLUMNS}) =
         (select ${REPLACED_ADDRESS_COLUMNS} from jsonb_populate_record(null::addresses, $2)),
       phone = coalesce(nullif($2->>'phone', ''), phone),
       email = coalesce(nullif($2->>'email', ''), email),
       address_key = $3
     where id = $1`,
    [addressId, address, getAddressKey(address)],
  );
}
