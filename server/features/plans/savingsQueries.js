import { queryRow, queryRows } from '../../db/queries.js';

// A label that failed or was sent back for a refund saved nothing.
const IS_PAID = `status not in ('purchasing', 'failed', 'refund_requested', 'refunded')`;

export async function countPaidLabels(database, { userId, since }) {
  const { count } = await queryRow(
    database,
    `select count(*) from labels where user_id = $1 and created_at >= $2 and ${IS_PAID}`,
    [userId, since],
  );
  return count;
}

/** One page of the rates that the user bought, newest first. */
export function listPaidRates(database, { userId, since, offset, limit }) {
  return queryRows(
    database,
    `select base_cents, list_amount_cents
     from (select rate_id from labels where user_id = $1 and created_at >= $2 and ${IS_PAID}
           order by created_at desc, id desc offset $3 limit $4) page
     join rates on rates.id = page.rate_id`,
    [userId, since, offset, limit],
  );
}

/** The discount received in each UTC month, and the part of it received at or after `since`. */
export function listMonthlyDiscounts(database, { userId, since }) {
  return queryRows(
    database,
    `select to_char(created_at at time zone 'utc', 'YYYY-MM') as month,
       sum(discount_cents) as saved_cents,
       coalesce(sum(discount_cents) filter (where created_at >= $2), 0) as recent_saved_cents
     from labels where user_id = $1 and discount_cents > 0 and ${IS_PAID}
     group by month`,
    [userId, since],
  );
}
