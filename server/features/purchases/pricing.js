import pMap from 'p-map';
import { ApiError } from '../../http/errors.js';
import { computeUserPrices } from '../plans/discounts.js';
import { requoteShipment } from '../shipments/quotes.js';
import { repriceRates } from '../shipments/repricing.js';

const CONCURRENT_QUOTE_COUNT = 8;

/**
 * Returns the selections whose rate has expired, or is no longer this user's price because the plan
 * changed or the monthly cap was reached.
 *
 * @param {{user: object, selections: import('./selections.js').Selection[]}} checkout
 */
export async function listStaleSelections(context, transaction, { user, selections }) {
  const rates = selections.map(({ rate }) => rate);
  const prices = await computeUserPrices(transaction, context, { user, rates });
  return selections.filter(
    ({ rate }, index) =>
      rate.expires_at <= context.clock.now() || rate.amount_cents !== prices[index],
  );
}

/**
 * Returns all new rates of the stale shipments. A quote gives each rate the whole remaining cap, so
 * the chosen services are priced again as a batch; otherwise the next attempt would be stale too.
 */
async function requoteSelections(context, { user, selections, staleSelections }) {
  const quotes = await pMap(
    staleSelections,
    ({ shipment }) => requoteShipment(context, user, shipment),
    { concurrency: CONCURRENT_QUOTE_COUNT },
  );
  const newRates = quotes.flatMap((quote) => quote.rates);
  const findReplacement = ({ shipment_id, service }) =>
    newRates.find((rate) => rate.shipment_id === shipment_id && rate.service === service);
  const chosenRates = selections.map(({ rate }) => findReplacement(rate) ?? rate);
  const prices = await computeUserPrices(context.pool, context, { user, rates: chosenRates });

  return repriceRates(context.pool, {
    userId: user.id,
    rates: newRates,
    prices: newRates.map((rate) => prices[chosenRates.indexOf(rate)] ?? rate.amount_cents),
  });
}

/** Builds the 409 that carries the new rates for the user to confirm. */
export async function buildStaleRateError(context, { user, selections, staleSelections }) {
  const hasExpired = staleSelections.some(({ rate }) => rate.expires_at <= context.clock.now());
  const rates = await requoteSelections(context, { user, selections, staleSelections });
  const [code, reason] = hasExpired
    ? ['rate_expired', 'That price has expired.']
    : ['price_changed', 'Your price has changed.'];
  const message = `${reason} Check the new price before you pay. You haven’t been charged.`;
  return new ApiError(409, code, message, { body: { rates } });
}
