import { queryRows } from '../../db/queries.js';

export async function insertRates(database, rates) {
  await database.query(
    'insert into rates select * from jsonb_populate_recordset(null::rates, $1)',
    [JSON.stringify(rates)],
  );
}

/** Returns the user's `rates` rows among `rateIds`, in no particular order. */
export function findRates(database, { userId, rateIds }) {
  return queryRows(
    database,
    `select rates.* from rates join shipments on shipments.id = shipment_id
     where rates.id = any($1) and user_id = $2`,
    [rateIds, userId],
  );
}
