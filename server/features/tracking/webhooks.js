import { isFinalStatus } from '@parcelwren/rules/labelStatus';
import { ApiError } from '../../http/errors.js';
import { findTrackedLabel } from './trackingQueries.js';
import { applyTrackingUpdates } from './updates.js';

export const WEBHOOK_PATH = '/v1/webhooks/usps';

export async function subscribeToTracking({ pool, gateways, settings, logger }, { labelId }) {
  if (!settings.USPS_WEBHOOK_SECRET) return;
  const label = await findTrackedLabel(pool, labelId);
  if (!label || isFinalStatus(label.status)) return;
  try {
    await gateways.usps.subscribeToTracking({
      trackingNumber: label.tracking_number,
      listenerUrl: `${settings.PUBLIC_URL}${WEBHOOK_PATH}`,
    });
  } catch (error) {
    // A retry would be refused too, and polling covers the label.
    if (error.kind !== 'rejected') throw error;
    logger.warn({ err: error, labelId }, 'tracking subscription refused');
  }
}

/** Accepts an unknown tracking number too, because USPS suspends a listener that keeps failing. */
export async function receiveWebhook(context, { body, signature }) {
  const update = context.gateways.usps.parseTrackingWebhook({ body, signature });
  if (!update) throw new ApiError(401, 'invalid_signature', 'The signature does not match.');
  await applyTrackingUpdates(context, [update]);
}
