import { queryRow } from '../../db/queries.js';

/**
 * Sums a column that `purchases` and `purchase_items` share, over the items bought or being bought,
 * less those paid back. With a plain join the planner scans every item for a large account.
 */
async function sumItemColumn(database, column, { userId, since }) {
  const { total } = await queryRow(
    database,
    `select coalesce(sum((
       select sum(purchase_items.${column}) from purchase_items
       where purchase_id = purchases.id and purchase_items.state <> 'failed'
         and not exists (
           select from refunds where purchase_item_id = purchase_items.id and state = 'paid')
     )), 0) as total
     from purchases where user_id = $1 and created_at >= $2 and ${column} > 0`,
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
