import { queryRow, queryRows } from '../../db/queries.js';
import { ADDRESS_COLUMNS } from '../addresses/addressQueries.js';
import { CUSTOMS_ITEM_COLUMNS } from './customsQueries.js';

const DETAIL_COLUMNS = `package_type, length_in, width_in, height_in, weight_oz, hazmat_category,
  international, order_id, ship_date, insurance_cents, signature, media_mail_eligible`;

/** Returns the new shipment's id. */
export async function insertShipment(database, { userId, fromId, toId, shipment, now }) {
  const { id } = await queryRow(
    database,
    `insert into shipments (user_id, from_id, to_id, created_at, order_address_hash, ${DETAIL_COLUMNS})
     select $1, $2, $3, $4, hash_order_address(order_id), ${DETAIL_COLUMNS}
     from jsonb_populate_record(null::shipments, $5)
     returning id`,
    [userId, fromId, toId, now, shipment],
  );
  return id;
}

/** Returns the API's `shipment` objects, with `from`, `to` and `customs`, in no particular order. */
export function findShipments(database, shipmentIds) {
  return queryRows(
    database,
    `select id, user_id, from_id, to_id, ${DETAIL_COLUMNS}, created_at,
       (select to_json(address) from (
          select ${ADDRESS_COLUMNS} from addresses where id = from_id) address) as "from",
       (select to_json(address) from (
          select ${ADDRESS_COLUMNS} from addresses where id = to_id) address) as "to",
       (select to_json(form) from (
          select contents_type, non_delivery, itn,
            (select json_agg(item) from (
               select ${CUSTOMS_ITEM_COLUMNS} from customs_items
               where form_id = customs_forms.id order by item_index) item) as items
          from customs_forms where shipment_id = shipments.id) form) as customs
     from shipments where id = any($1)`,
    [shipmentIds],
  );
}

export async function findShipment(database, shipmentId) {
  const [shipment = null] = await findShipments(database, [shipmentId]);
  return shipment;
}

export async function setShipDate(database, { shipmentId, shipDate }) {
  await database.query('update shipments set ship_date = $2 where id = $1', [shipmentId, shipDate]);
}

export function markShipmentPurchased(database, shipmentId) {
  return queryRow(
    database,
    'update shipments set is_purchased = true where id = $1 returning to_id',
    [shipmentId],
  );
}

export async function ownsOrder(database, { userId, orderId }) {
  const order = await queryRow(
    database,
    `select orders.id from orders join store_connections on store_connections.id = connection_id
     where orders.id = $1 and store_connections.user_id = $2`,
    [orderId, userId],
  );
  return order !== null;
}

/** Deleting a shipment's address copies cascades to the shipment, its rates and its customs form. */
export async function deleteUnpurchasedShipments(database, createdBefore) {
  await database.query(
    `delete from addresses where id in (
       select unnest(array[from_id, to_id]) from shipments
       where not is_purchased and created_at < $1
         and not exists (select from labels where shipment_id = shipments.id))`,
    [createdBefore],
  );
}
