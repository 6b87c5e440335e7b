import { createHmac, timingSafeEqual } from 'node:crypto';
import { assertResponseField } from './errors.js';
import { parseTrackingDetail } from './tracking.js';

export const WEBHOOK_SIGNATURE_HEADER = 'X-HMAC';

export function buildSubscriptionCall({ trackingNumber, listenerUrl }, settings) {
  return {
    method: 'post',
    url: '/subscriptions-tracking/v3r2/subscriptions',
    data: {
      listenerURL: listenerUrl,
      secret: settings.USPS_WEBHOOK_SECRET,
      adminNotification: [{ email: settings.MAIL_FROM }],
      filterProperties: { trackingNumber, trackingEventTypes: ['ALL_UPDATES'] },
    },
  };
}

function isSignatureValid({ body, signature }, secret) {
  const inputs = [secret, signature, body?.timestamp, body?.payload];
  if (!inputs.every((input) => typeof input === 'string')) return false;
  const expected = createHmac('sha256', secret)
    .update(body.timestamp)
    .update(body.payload)
    .digest();
  const actual = Buffer.from(signature, 'base64');
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

/**
 * @param {object} webhook
 * @param {unknown} webhook.body The parsed JSON body. Its `payload` is itself a JSON string.
 * @param {string} [webhook.signature] The value of WEBHOOK_SIGNATURE_HEADER.
 * @returns {object | null} Null when the signature is invalid or no secret is configured.
 */
export function parseTrackingWebhook(webhook, settings) {
  if (!isSignatureValid(webhook, settings.USPS_WEBHOOK_SECRET)) return null;
  const detail = JSON.parse(webhook.body.payload);
  assertResponseField(detail?.trackingNumber, 'trackingNumber');
  return parseTrackingDetail(detail);
}
