import { z } from 'zod';
import { WEBHOOK_SIGNATURE_HEADER } from '../../gateways/usps/trackingWebhook.js';
import { forwardingRoute } from '../../http/appLinks.js';
import { receiveWebhook, WEBHOOK_PATH } from './webhooks.js';

export const trackingRoutes = [
  {
    method: 'post',
    path: WEBHOOK_PATH,
    summary: 'Receive a signed tracking event from USPS',
    access: 'webhook',
    handle: (context, { request }) =>
      receiveWebhook(context, {
        body: request.body,
        signature: request.get(WEBHOOK_SIGNATURE_HEADER),
      }),
  },
  {
    ...forwardingRoute,
    path: '/open/:appIndex/labels/:id',
    summary: 'Forward a browser from an emailed notification to its label in the app',
    params: forwardingRoute.params.pick({ appIndex: true }).extend({ id: z.uuid() }),
    handle(context, input) {
      const params = { ...input.params, screen: `labels/${input.params.id}` };
      return forwardingRoute.handle(context, { ...input, params });
    },
  },
];
