import { queryRow } from '../../db/queries.js';

/** Sums a `purchase_items` column over the items bought or being bought, less those paid back. */
async function sumItemColumn(database, column, { userId, since }) {
  const { total } = await queryRow(
    database,
    `select coalesce(sum(purchase_items.${column}), 0) as total
     from purchase_items join purchases on purchases.id = purchase_id
     where user_id = $1 and created_at >= $2 and purchase_items.state <> 'failed'
       and not exists (
         select from refunds where purchase_item_id = purchase_items.id and state = 'paid')`,
    [userId, since],
  );
  return total;
}

/** The discount that counts against the monthly cap. */
export function sumDiscountCents(database, { userId, since }) {
  return sumItemColumn(database, 'discount_cents', { userId, since });
}

/** The amount that counts against the daily spending limit. */
export function sumSpendingCents(database, { userId, since }) {
  return sumItemColumn(database, 'amount_cents', { userId, since });
}
