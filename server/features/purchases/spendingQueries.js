import { queryRow } from '../../db/queries.js';

/**
 * Sums a column that `purchases` and `purchase_items` share, over the items bought or being bought,
 * less those paid back. With a plain join the planner scans every item for a large account.
 */
async function sumItemColumn(database, { column, ownerCondition, userId, since }) {
  const { total } = await queryRow(
    database,
    `select coalesce(sum((
       select sum(purchase_items.${column}) from purchase_items
       where purchase_id = purchases.id and purchase_items.state <> 'failed'
         and not exists (
           select from refunds where purchase_item_id = purchase_items.id and state = 'paid')
     )), 0) as total
     from purchases where (${ownerCondition}) and created_at >= $2 and ${column} > 0`,
    [userId, since],
  );
  return total;
}

/** The discount that counts against the monthly cap, also from a subscription's deleted account. */
export function sumDiscountCents(database, { userId, since }) {
  const ownerCondition = `user_id = $1 or (user_id is null
    and subscription_ids && array(select id from subscriptions where user_id = $1))`;
  return sumItemColumn(database, { column: 'discount_cents', ownerCondition, userId, since });
}

/** The amount that counts against the daily spending limit. */
export function sumSpendingCents(database, { userId, since }) {
  return sumItemColumn(database, {
    column: 'amount_cents',
    ownerCondition: 'user_id = $1',
    userId,
    since,
  });
}
