import { queryRow } from '../../db/queries.js';

/** The discount that counts against the monthly cap: every item bought or being bought. */
export async function sumDiscountCents(database, { userId, since }) {
  const { total } = await queryRow(
    database,
    `select coalesce(sum(discount_cents), 0) as total
     from purchase_items join purchases on purchases.id = purchase_id
     where user_id = $1 and created_at >= $2 and purchase_items.state <> 'failed'`,
    [userId, since],
  );
  return total;
}
