import { createHmac } from 'node:crypto';
import { requireSuccess } from '../../../dev/apiClient.js';

export const webhookSamples = {
  'POST /v1/webhooks/usps': ({ server, label }) => {
    const timestamp = server.clock.now().toISOString();
    const payload = JSON.stringify({
      trackingNumber: label.tracking_number,
      trackingEvents: [
        { eventCode: '10', eventType: 'Arrived at USPS Facility', GMTTimestamp: timestamp },
      ],
    });
    const signature = createHmac('sha256', server.environment.USPS_WEBHOOK_SECRET)
      .update(timestamp + payload)
      .digest('base64');
    return { headers: { 'X-HMAC': signature }, body: { timestamp, payload } };
  },
  'POST /v1/webhooks/apple': async ({ server, client }) => {
    const event = { user_id: client.user.id, event: 'cancel', notification: 'withhold' };
    return { body: requireSuccess(await server.controls.post('/subscription-events', event)) };
  },
  'GET /v1/webhooks/ebay': () => ({ query: { challenge_code: 'sample-challenge' } }),
  'POST /v1/webhooks/ebay': ({ server }) =>
    server.standIns.ebay.buildDeletionNotice({ username: 'former_buyer' }),
};
