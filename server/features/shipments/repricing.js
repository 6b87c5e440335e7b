import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import { findRates, insertRates } from './rateQueries.js';
import { generateRateId, presentRate } from './rates.js';

/**
 * Returns the API's `rates` at `prices`, matched by index. A rate id always has one price, so a
 * rate whose price differs is replaced by a stored copy with a new id.
 */
export async function repriceRates(database, { userId, rates, prices }) {
  const pricesByRateId = new Map(rates.map((rate, index) => [rate.id, prices[index]]));
  const rateIds = rates
    .filter((rate, index) => rate.amount_cents !== prices[index])
    .map((rate) => rate.id);
  const rows = await findRates(database, { userId, rateIds });
  const copiesByRateId = mapValues(keyBy(rows, 'id'), (row) => ({
    ...row,
    id: generateRateId(),
    amount_cents: pricesByRateId.get(row.id),
  }));
  await insertRates(database, Object.values(copiesByRateId));
  return rates.map((rate) =>
    rate.id in copiesByRateId ? presentRate(copiesByRateId[rate.id]) : rate,
  );
}
