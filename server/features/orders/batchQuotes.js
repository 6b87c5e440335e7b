import { requiresCustoms } from '@parcelwren/rules/customs';
import { getPlan, PLANS } from '@parcelwren/rules/plans';
import { shipmentSchema } from '@parcelwren/rules/shipment';
import sumBy from 'lodash/sumBy.js';
import pMap from 'p-map';
import { GatewayError } from '../../gateways/errors.js';
import { ApiError, convertToApiError } from '../../http/errors.js';
import { parseInput } from '../../http/validation.js';
import { findAddress } from '../addresses/addressQueries.js';
import { computeUserPrices } from '../plans/discounts.js';
import { quoteShipment } from '../shipments/quotes.js';
import { repriceRates } from '../shipments/repricing.js';
import { countPurchasedShipments } from './orderQueries.js';
import { getOrders } from './orders.js';

const CONCURRENT_QUOTE_COUNT = 10;
// Changing one row does not quote the others again. A reused rate has 10 of its 15 minutes left.
const QUOTE_REUSE_MINUTES = 5;

/**
 * @typedef {object} Problem
 * @property {'order' | 'customs' | 'hazmat' | 'package' | 'address' | 'quote'} code
 * @property {string} message
 */

/** @returns {Problem | null} */
function findProblem({ from, order, parcel }) {
  if (order.status === 'shipped') return { code: 'order', message: 'Already shipped.' };
  if (order.status === 'closed') return { code: 'order', message: 'Canceled or on hold on eBay.' };
  // A customs form is a legal declaration, which the seller has to see before paying.
  if (requiresCustoms({ from, to: order.buyer_address })) {
    return { code: 'customs', message: 'Needs a customs form.' };
  }
  if (order.remembered_hazmat_category && !order.remembered_package) {
    return { code: 'hazmat', message: 'May hold a hazardous item.' };
  }
  if (!parcel) return { code: 'package', message: 'Needs a package.' };
  if (parcel.weight_oz === null) {
    return { code: 'package', message: 'Needs the packed weight for this quantity.' };
  }
  return null;
}

/** @returns {Problem} */
function convertToProblem(error) {
  const { message, fields = {} } = convertToApiError(error);
  const [field = ''] = Object.keys(fields);
  if (field.startsWith('to.'))
    return { code: 'address', message: 'Needs a change to the name or address.' };
  return { code: field === 'package_type' ? 'package' : 'quote', message };
}

async function fetchRates(context, user, shipment) {
  const { pool, replyCache, rateLimiter } = context;
  // A purchased shipment cannot be bought again, even after its refund.
  const purchasedCount = await countPurchasedShipments(pool, shipment.order_id);
  return replyCache.getReply({
    key: ['orderRates', shipment, purchasedCount],
    lifetimeMinutes: QUOTE_REUSE_MINUTES,
    async fetchReply() {
      await rateLimiter.consume('quotes', user.id);
      const { rates } = await quoteShipment(context, user, shipment);
      return rates;
    },
  });
}

async function quoteRow(context, user, { from, order, choice }) {
  // A chosen package replaces the size and weight, but never a remembered hazmat category.
  const parcel = choice.package
    ? { ...order.remembered_package, ...choice.package }
    : order.remembered_package;
  const row = { order, package: parcel, rates: [], rate: null, problem: null };
  const problem = findProblem({ from, order, parcel });
  if (problem) return { ...row, problem };
  try {
    const input = { ...parcel, from, to: order.buyer_address, order_id: order.id };
    const rates = await fetchRates(context, user, parseInput(shipmentSchema, input));
    if (rates.length === 0) {
      return {
        ...row,
        problem: { code: 'package', message: 'No USPS service takes this package.' },
      };
    }
    const service = choice.service ?? order.requested_service;
    return { ...row, rates, rate: rates.find((rate) => rate.service === service) ?? rates[0] };
  } catch (error) {
    if (!(error instanceof ApiError || error instanceof GatewayError)) throw error;
    return { ...row, problem: convertToProblem(error) };
  }
}

/** Each rate was priced as if bought alone. Bought together they share the monthly discount cap. */
async function applyBatchPrices(context, user, rows) {
  const rates = rows.flatMap((row) => row.rate ?? []);
  const prices = await computeUserPrices(context.pool, context, { user, rates });
  const batchRates = await repriceRates(context.pool, { userId: user.id, rates, prices });
  return rows.map((row) => ({ ...row, rate: row.rate && batchRates[rates.indexOf(row.rate)] }));
}

/**
 * Quotes several orders. Each row has either a `rate`, to buy in this order, or a `problem`.
 *
 * @param {object[]} choices The `rows` of `batchQuoteSchema`.
 */
export async function quoteBatch(context, user, choices) {
  const { maxBatchSize } = PLANS[getPlan(user, context.clock.now())];
  if (choices.length > maxBatchSize) {
    throw new ApiError(403, 'plan_limit', `Your plan ships up to ${maxBatchSize} orders at once.`);
  }
  const orderIds = choices.map((choice) => choice.order_id);
  const orders = await getOrders(context, user, orderIds);
  const from = await findAddress(context.pool, user.default_from_address_id);
  if (!from) {
    throw new ApiError(409, 'return_address_required', 'Add your return address to see prices.');
  }
  const quotedRows = await pMap(
    orders,
    (order, index) => quoteRow(context, user, { from, order, choice: choices[index] }),
    { concurrency: CONCURRENT_QUOTE_COUNT },
  );
  const rows = await applyBatchPrices(context, user, quotedRows);
  return { rows, total_cents: sumBy(rows, (row) => row.rate?.amount_cents ?? 0) };
}
