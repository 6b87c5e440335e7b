import { getPlan, STORES } from '@parcelwren/rules/plans';
import { describeDiscount } from './discounts.js';
import { derivePlan, selectCurrentSubscription } from './entitlements.js';
import { getSavings } from './savings.js';
import { listSubscriptions } from './subscriptionQueries.js';

/** Everything that the Plans screen shows, except prices, which come from the device's store. */
export async function getPlanOverview(context, sessionUser) {
  const { pool, settings, gateways } = context;
  const now = context.clock.now();
  const subscriptions = await listSubscriptions(pool, sessionUser.id);
  // Derived again, so that `plan` and `subscription` agree if a notification has just arrived.
  const user = { ...sessionUser, ...derivePlan(subscriptions) };
  const [discount, savings] = await Promise.all([
    describeDiscount(pool, { settings, user, now }),
    getSavings(context, { userId: user.id, now }),
  ]);
  return {
    plan: getPlan(user, now),
    subscription: selectCurrentSubscription(subscriptions, now),
    discount,
    savings,
    stores: STORES.filter((store) => gateways.storeBilling[store]),
    product_ids: settings.PLUS_PRODUCT_IDS,
    terms_url: settings.TERMS_URL,
    privacy_url: settings.PRIVACY_URL,
  };
}
