import { requireSuccess } from '../../../dev/apiClient.js';
import { buildShipment, T_SHIRT_CUSTOMS, TORONTO_RECIPIENT } from '../../../dev/sampleShipments.js';
import { SMALL_BOX } from '../orders.js';
import { fetchAwaitingOrderId } from './sampleAccount.js';

const SAVED_PACKAGE = { ...SMALL_BOX, name: 'Mug box' };

export const shipmentSamples = {
  'POST /v1/shipments': async ({ client }) => ({
    body: buildShipment({
      to: TORONTO_RECIPIENT,
      customs: { ...T_SHIRT_CUSTOMS, itn: '' },
      hazmat_category: null,
      ship_date: null,
      insurance_cents: 0,
      signature: 'none',
      media_mail_eligible: false,
      order_id: await fetchAwaitingOrderId(client),
    }),
  }),
  'GET /v1/customs-items': () => ({ query: { q: 'shirt' } }),
  'GET /v1/packages': () => ({}),
  'POST /v1/packages': () => ({ body: SAVED_PACKAGE }),
  'DELETE /v1/packages/:id': async ({ client }) => {
    const reply = requireSuccess(await client.post('/v1/packages', SAVED_PACKAGE));
    return { params: { id: reply.package.id } };
  },
};
