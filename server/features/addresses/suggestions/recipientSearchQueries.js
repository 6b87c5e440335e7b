import { ADDRESS_FIELDS } from '@parcelwren/rules/address';
import { queryRow, queryRows } from '../../../db/queries.js';

const MAX_CANDIDATE_COUNT = 30;
const RECENT_RECIPIENT_COUNT = 20;
const FIELD_COLUMNS = ADDRESS_FIELDS.join(', ');

/**
 * Lists the user's saved and past recipients that match the tsquery `requiredQuery`. Of each kind
 * it keeps those that also match `preferredQuery`, which may be null, and then the most recent.
 */
export function listRecipientCandidates(database, { userId, requiredQuery, preferredQuery }) {
  // The planner overestimates what hundreds of prefixes match, and would then read all of a user's
  // recipients. The subquery around $2 and the materialized CTEs keep it on the GIN indexes.
  return queryRows(
    database,
    `with saved as materialized (
       select id, address_key, created_at as used_at from addresses
       where user_id = $1 and is_saved_recipient
         and split_address_key(address_key) @@ (select $2::tsquery)),
     past as materialized (
       select address_id as id, address_key, last_used_at as used_at from past_recipients
       where user_id = $1 and split_address_key(address_key) @@ (select $2::tsquery)),
     candidates as (
       (select 'saved' as source, id, used_at from saved
        order by split_address_key(address_key) @@ $3::tsquery desc, used_at desc limit $4)
       union all
       (select 'past', id, used_at from past
        order by split_address_key(address_key) @@ $3::tsquery desc, used_at desc limit $4))
     select source, ${FIELD_COLUMNS} from candidates join addresses using (id)
     order by used_at desc, id`,
    [userId, requiredQuery, preferredQuery, MAX_CANDIDATE_COUNT],
  );
}

/** The ZIP Codes of the user's return address (or '') and of their latest US recipients. */
export function findUserPostalCodes(database, user) {
  return queryRow(
    database,
    `select
       coalesce((select postal_code from addresses where id = $2), '') as sender,
       array(
         select left(postal_code, 5) from addresses
         where country = 'US' and id in (
           select address_id from past_recipients where user_id = $1
           order by last_used_at desc limit $3)) as recipients`,
    [user.id, user.default_from_address_id, RECENT_RECIPIENT_COUNT],
  );
}
