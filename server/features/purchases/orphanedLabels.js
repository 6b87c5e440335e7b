import { addMinutes } from '@parcelwren/rules/time';
import pMap from 'p-map';
import { claimCancellations, recordCancellation } from './orphanedLabelQueries.js';

const RETRY_DELAY_MINUTES = 5;
const RECHECK_DELAY_MINUTES = 15;
const CONCURRENT_CANCELLATION_COUNT = 4;

async function cancelOrphanedLabel({ pool, clock, gateways, logger }, item) {
  const reference = item.tracking_number
    ? { trackingNumber: item.tracking_number }
    : { idempotencyKey: item.carrier_key };
  try {
    const { outcome } = await gateways.usps.cancelLabel({
      international: item.international,
      ...reference,
    });
    // USPS may still be processing a label call that timed out, so one not_found is not final.
    const needsRecheck = outcome === 'not_found' && item.cancel_outcome === null;
    const recheckAt = needsRecheck ? addMinutes(clock.now(), RECHECK_DELAY_MINUTES) : null;
    await recordCancellation(pool, item, { outcome, recheckAt });
  } catch (error) {
    logger.warn({ err: error, itemId: item.id }, 'orphaned label cancellation failed');
  }
}

/**
 * Cancels at USPS the labels that failed items made, or may have made. The operator has paid for
 * them and no user has.
 *
 * @param {string} [purchaseId] Limits the work to one purchase.
 */
export async function cancelOrphanedLabels(context, purchaseId) {
  const now = context.clock.now();
  const retryAt = addMinutes(now, RETRY_DELAY_MINUTES);
  const items = await claimCancellations(context.pool, { purchaseId, now, retryAt });
  await pMap(items, (item) => cancelOrphanedLabel(context, item), {
    concurrency: CONCURRENT_CANCELLATION_COUNT,
  });
}
