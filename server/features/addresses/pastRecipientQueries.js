import { queryRows } from '../../db/queries.js';
import { ADDRESS_COLUMNS } from './addressQueries.js';

export async function recordPastRecipient(database, { addressId, now }) {
  await database.query(
    `insert into past_recipients (user_id, address_key, address_id, last_used_at)
     select user_id, address_key, id, $2 from addresses where id = $1
     on conflict (user_id, address_key) do update set address_id = $1, last_used_at = $2`,
    [addressId, now],
  );
}

export function listRecentRecipients(database, { userId, limit }) {
  return queryRows(
    database,
    `select ${ADDRESS_COLUMNS} from past_recipients join addresses on id = address_id
     where past_recipients.user_id = $1 order by last_used_at desc limit $2`,
    [userId, limit],
  );
}
