import { addMinutes } from '@parcelwren/rules/time';
import pMap from 'p-map';
import { GatewayError } from '../../gateways/errors.js';
import { recordSnapshot } from './snapshots.js';
import { claimDueSubscriptions, findSubscription, setNextRefresh } from './subscriptionQueries.js';

const MAX_REFRESHES_PER_SWEEP = 200;
const CONCURRENT_REFRESH_COUNT = 4;
const RETRY_DELAY_MINUTES = 10;

export async function acknowledgeGooglePurchase({ pool, gateways }, { subscriptionId }) {
  const { google } = gateways.storeBilling;
  const subscription = await findSubscription(pool, subscriptionId);
  // Read first: an earlier attempt may have succeeded and lost its reply.
  const snapshot = await google.verifyReceipt(subscription.external_id);
  if (snapshot.needsAcknowledgement) await google.acknowledgePurchase(snapshot);
}

async function refreshSubscription(context, { id: subscriptionId, external_id }) {
  try {
    const snapshot = await context.gateways.storeBilling.google.verifyReceipt(external_id);
    await recordSnapshot(context, snapshot);
  } catch (error) {
    if (!(error instanceof GatewayError)) throw error;
    context.logger.warn({ err: error, subscriptionId }, 'Google subscription refresh failed');
    if (error.code === 'expired_receipt') {
      await setNextRefresh(context.pool, { subscriptionId, nextRefreshAt: null });
    }
  }
}

/** Google sends notifications only through Pub/Sub, so renewals and refunds are found by polling. */
export async function refreshGoogleSubscriptions(context) {
  if (!context.gateways.storeBilling.google) return;
  const now = context.clock.now();
  const subscriptions = await claimDueSubscriptions(context.pool, {
    now,
    retryAt: addMinutes(now, RETRY_DELAY_MINUTES),
    limit: MAX_REFRESHES_PER_SWEEP,
  });
  await pMap(subscriptions, (subscription) => refreshSubscription(context, subscription), {
    concurrency: CONCURRENT_REFRESH_COUNT,
    stopOnError: false,
  });
}
