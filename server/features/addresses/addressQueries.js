import { ADDRESS_FIELDS, getAddressKey } from '@parcelwren/rules/address';
import { queryRow } from '../../db/queries.js';

const FIELD_COLUMNS = ADDRESS_FIELDS.join(', ');
/** The columns of the API's `address`. */
export const ADDRESS_COLUMNS = `id, ${FIELD_COLUMNS}, verified`;

export function findAddress(database, addressId) {
  return queryRow(database, `select ${ADDRESS_COLUMNS} from addresses where id = $1`, [addressId]);
}

/** Saving a recipient who is already saved updates the contact details. */
export function insertAddress(
  database,
  { userId, address, verified = false, isSavedRecipient = false, now },
) {
  return queryRow(
    database,
    `insert into addresses
       (user_id, verified, is_saved_recipient, created_at, address_key, ${FIELD_COLUMNS})
     select $1, $2, $3, $4, $5, ${FIELD_COLUMNS} from jsonb_populate_record(null::addresses, $6)
     on conflict (user_id, address_key) where is_saved_recipient do update set
       phone = coalesce(nullif(excluded.phone, ''), addresses.phone),
       email = coalesce(nullif(excluded.email, ''), addresses.email),
       city = excluded.city,
       region = excluded.region,
       postal_code = excluded.postal_code,
       verified = excluded.verified
     returning ${ADDRESS_COLUMNS}`,
    [userId, verified, isSavedRecipient, now, getAddressKey(address), address],
  );
}

/** Returns null when the user has no such saved recipient. */
export function updateSavedRecipient(database, { userId, addressId, address, verified }) {
  return queryRow(
    database,
    `update addresses set verified = $3, address_key = $4, (${FIELD_COLUMNS}) =
       (select ${FIELD_COLUMNS} from jsonb_populate_record(null::addresses, $5))
     where id = $1 and user_id = $2 and is_saved_recipient
     returning ${ADDRESS_COLUMNS}`,
    [addressId, userId, verified, getAddressKey(address), address],
  );
}

export async function deleteAddress(database, addressId) {
  await database.query('delete from addresses where id = $1', [addressId]);
}

/** Cascades to the addresses' shipments and labels. Returns the number of deleted addresses. */
export async function deleteUserAddresses(database, { userId, limit }) {
  const { rowCount } = await database.query(
    'delete from addresses where id in (select id from addresses where user_id = $1 limit $2)',
    [userId, limit],
  );
  return rowCount;
}
