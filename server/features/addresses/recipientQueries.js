import { queryRow, queryRows } from '../../db/queries.js';
import { ADDRESS_COLUMNS } from './addressQueries.js';

export function listSavedRecipients(database, userId) {
  return queryRows(
    database,
    `select ${ADDRESS_COLUMNS} from addresses where user_id = $1 and is_saved_recipient
     order by lower(name || company), id`,
    [userId],
  );
}

export async function countOtherSavedRecipients(database, { userId, addressKey }) {
  const { count } = await queryRow(
    database,
    'select count(*) from addresses where user_id = $1 and is_saved_recipient and address_key <> $2',
    [userId, addressKey],
  );
  return count;
}

export function deleteSavedRecipient(database, { userId, addressId }) {
  return queryRow(
    database,
    'delete from addresses where id = $1 and user_id = $2 and is_saved_recipient returning id',
    [addressId, userId],
  );
}
