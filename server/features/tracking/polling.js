import { addMinutes, addSeconds } from '@parcelwren/rules/time';
import { runTransaction } from '../../db/queries.js';
import { GatewayError } from '../../gateways/errors.js';
import { claimDuePolls } from './pollQueries.js';
import { lockQuotaUsage, recordTrackingCall, setCallRetryTime } from './quotaQueries.js';
import { applyTrackingUpdates } from './updates.js';

// A claimed batch is due again after this delay if its call fails or its server crashes.
const RETRY_DELAY_MINUTES = 10;

/** Reserves one call and its batch. Returns null when nothing is due or the quota is used up. */
function claimBatch({ pool, clock, settings, gateways }) {
  return runTransaction(pool, async (transaction) => {
    const now = clock.now();
    const usage = await lockQuotaUsage(transaction, now);
    if (usage.is_paused || usage.call_count >= settings.USPS_TRACKING_CALLS_PER_HOUR) return null;
    const trackingNumbers = await claimDuePolls(transaction, {
      now,
      retryAt: addMinutes(now, RETRY_DELAY_MINUTES),
      limit: gateways.usps.maxTrackingBatchSize,
    });
    if (trackingNumbers.length === 0) return null;
    return { callId: await recordTrackingCall(transaction, now), trackingNumbers };
  });
}

/** Returns one update per tracking number of the batch, or null when the call failed. */
async function fetchUpdates({ pool, clock, gateways, logger }, { callId, trackingNumbers }) {
  try {
    const updates = await gateways.usps.fetchTracking(trackingNumbers);
    // A number that USPS did not answer gets an empty update, so that its polling slows down too.
    return trackingNumbers.map((trackingNumber) => {
      const emptyUpdate = { trackingNumber, expectedDeliveryDate: null, events: [] };
      return updates.find((update) => update.trackingNumber === trackingNumber) ?? emptyUpdate;
    });
  } catch (error) {
    if (!(error instanceof GatewayError)) throw error;
    logger.warn({ err: error }, 'tracking poll failed');
    if (error.retryAfterSeconds) {
      const retryAt = addSeconds(clock.now(), error.retryAfterSeconds);
      await setCallRetryTime(pool, { callId, retryAt });
    }
    return null;
  }
}

/** Polls the labels that are due, one batch per call, until the quota is used up or a call fails. */
export async function pollTracking(context) {
  while (true) {
    const batch = await claimBatch(context);
    if (!batch) return;
    const updates = await fetchUpdates(context, batch);
    if (!updates) return;
    await applyTrackingUpdates(context, updates);
  }
}
