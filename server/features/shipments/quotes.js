import { runTransaction } from '../../db/queries.js';
import { NotFoundError, ValidationError } from '../../http/errors.js';
import { isAddressVerified } from '../addresses/addressCheck.js';
import { insertAddress } from '../addresses/addressQueries.js';
import { estimatePlusSaving, getDiscountTerms } from '../plans/discounts.js';
import { insertCustomsForm } from './customsQueries.js';
import { insertRates } from './rateQueries.js';
import { buildRates, findFlatRateOffer, presentRate, selectCarrierRates } from './rates.js';
import { listShipDates, resolveShipDate } from './shipDates.js';
import { findShipment, insertShipment, ownsOrder } from './shipmentQueries.js';

// Shorter than a rate's lifetime, so an expired rate is always priced again by the carrier.
const CARRIER_RATES_CACHE_MINUTES = 10;

const ZIP_CODE_ERROR_FIELDS = {
  unknown_origin: 'from.postal_code',
  unknown_destination: 'to.postal_code',
};

async function fetchCarrierRates({ replyCache, gateways }, shipment) {
  const request = gateways.usps.buildRatesRequest(shipment);
  try {
    return await replyCache.getReply({
      key: ['rates', request],
      lifetimeMinutes: CARRIER_RATES_CACHE_MINUTES,
      fetchReply: () => gateways.usps.fetchRates(request),
    });
  } catch (error) {
    const field = ZIP_CODE_ERROR_FIELDS[error.code];
    throw field ? new ValidationError({ [field]: 'USPS doesn’t know this ZIP Code.' }) : error;
  }
}

async function createQuote(context, user, shipment, carrierRates) {
  const { pool, settings } = context;
  const now = context.clock.now();
  const discountTerms = await getDiscountTerms(pool, { settings, user, now });
  const { availableRates, unavailableServices } = selectCarrierRates(shipment, carrierRates);
  const rates = buildRates({
    shipmentId: shipment.id,
    carrierRates: availableRates,
    discountTerms,
    now,
  });
  await insertRates(pool, rates);
  const [cheapestRate] = rates;
  return {
    shipment,
    rates: rates.map(presentRate),
    unavailable_services: unavailableServices,
    ship_dates: listShipDates(shipment.from, now),
    flat_rate_offer: findFlatRateOffer({ shipment, carrierRates, cheapestRate, discountTerms }),
    plus_saving_cents: cheapestRate ? estimatePlusSaving(cheapestRate, { settings, user, now }) : 0,
  };
}

async function storeShipment(context, user, shipment) {
  const { from, to, customs } = shipment;
  const common = { userId: user.id, now: context.clock.now() };
  const [isFromVerified, isToVerified] = await Promise.all([
    isAddressVerified(context, from),
    isAddressVerified(context, to),
  ]);
  return runTransaction(context.pool, async (transaction) => {
    const sender = await insertAddress(transaction, {
      ...common,
      address: from,
      verified: isFromVerified,
    });
    const recipient = await insertAddress(transaction, {
      ...common,
      address: to,
      verified: isToVerified,
    });
    const shipmentId = await insertShipment(transaction, {
      ...common,
      shipment,
      fromId: sender.id,
      toId: recipient.id,
    });
    if (customs) {
      await insertCustomsForm(transaction, { userId: user.id, shipmentId, customs });
    }
    return findShipment(transaction, shipmentId);
  });
}

/**
 * Stores a shipment and quotes it.
 *
 * @param {object} input The output of `shipmentSchema`.
 */
export async function quoteShipment(context, user, input) {
  const shipDates = listShipDates(input.from, context.clock.now());
  if (input.ship_date && !shipDates.includes(input.ship_date)) {
    throw new ValidationError({ ship_date: 'Choose a ship date from today to a week from now.' });
  }
  if (
    input.order_id &&
    !(await ownsOrder(context.pool, { userId: user.id, orderId: input.order_id }))
  ) {
    throw new NotFoundError('We couldn’t find that order.');
  }
  const completedInput = {
    ...input,
    from: { ...input.from, email: input.from.email || user.email },
    ship_date: input.ship_date ?? shipDates[0],
  };
  const carrierRates = await fetchCarrierRates(context, completedInput);
  const shipment = await storeShipment(context, user, completedInput);
  return createQuote(context, user, shipment, carrierRates);
}

/** Quotes a stored shipment again. The new rates have new ids. */
export async function requoteShipment(context, user, storedShipment) {
  const shipDate = resolveShipDate(storedShipment, context.clock.now());
  const shipment = { ...storedShipment, ship_date: shipDate };
  return createQuote(context, user, shipment, await fetchCarrierRates(context, shipment));
}
