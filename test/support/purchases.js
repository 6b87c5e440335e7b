import { EventEmitter, once } from 'node:events';
import { DateTime } from 'luxon';
import { requireSuccess } from '../../dev/apiClient.js';
import {
  completePurchase,
  confirmPayment,
  createPurchase,
  quoteShipment,
} from '../../dev/purchaseFlow.js';

/** Moves to the next morning at the sender's address, so that no test crosses its ship date's end. */
export function advanceToNextMorning({ clock }) {
  const now = DateTime.fromJSDate(clock.now(), { zone: 'America/New_York' });
  const morning = now.plus({ days: 1 }).set({ hour: 8 });
  clock.advance(morning.diff(now).as('seconds'));
}

/** Resolves with the cheapest rate of each of `rateCount` new shipments, all at different prices. */
export async function quoteRates(client, rateCount) {
  const rates = [];
  for (let index = 0; index < rateCount; index += 1) {
    const quote = await quoteShipment(client, { weight_oz: 12 + index * 16, length_in: 20 });
    rates.push(quote.rates[0]);
  }
  return rates;
}

/** Starts a purchase, not yet paid, for a new user unless `client` is given. */
export async function startCheckout(server, options = {}) {
  const client = options.client ?? (await server.signUp());
  const rates = options.rates ?? (await quoteRates(client, options.labelCount ?? 1));
  const rateIds = rates.map((rate) => rate.id);
  const earlierLabelCount = server.standIns.getLedger().labels.length;
  const { purchase, payment } = requireSuccess(await createPurchase(client, rateIds, options));
  const path = `/v1/purchases/${purchase.id}`;
  return {
    client,
    rates,
    rateIds,
    purchase,
    payment,
    completePurchase: () => completePurchase(client, purchase.id),
    cancelPurchase: async () => requireSuccess(await client.post(`${path}/cancel`)).purchase,
    readPurchase: async () => requireSuccess(await client.get(path)).purchase,
    /** The payment's row in the switch's ledger. */
    getSwitchPayment: () =>
      server.standIns.getLedger().payments.find(({ id }) => id === payment.id),
    /** The rows that USPS's ledger has gained since the checkout started. */
    listCarrierLabels: () => server.standIns.getLedger().labels.slice(earlierLabelCount),
  };
}

/** `startCheckout`, with the payment confirmed and `complete` not yet called. */
export async function startPaidCheckout(server, options) {
  const checkout = await startCheckout(server, options);
  requireSuccess(await confirmPayment(checkout.payment, options));
  return checkout;
}

/**
 * Suspends the next call of a gateway method, `before` or `after` it takes effect. Until `resume()`
 * its caller is indistinguishable from a server that crashed at that point.
 *
 * @param {import('node:test').TestContext} testContext
 * @param {{gateway: object, methodName: string, timing: 'before' | 'after'}} options
 * @returns {{suspended: Promise<void>, resume: () => void}}
 */
export function suspendNextCall(testContext, { gateway, methodName, timing }) {
  const events = new EventEmitter();
  const originalMethod = gateway[methodName];
  const resumed = once(events, 'resume');
  const resume = () => events.emit('resume');

  async function suspendCaller() {
    events.emit('suspend');
    await resumed;
  }
  async function callWithSuspension(input) {
    if (timing === 'before') await suspendCaller();
    const result = await originalMethod(input);
    if (timing === 'after') await suspendCaller();
    return result;
  }

  testContext.mock.method(gateway, methodName, callWithSuspension, { times: 1 });
  testContext.after(resume);
  return { suspended: once(events, 'suspend'), resume };
}
