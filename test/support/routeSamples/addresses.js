import uniqueId from 'lodash/uniqueId.js';
import { requireSuccess } from '../../../dev/apiClient.js';
import { AUSTIN_RECIPIENT, BOSTON_RECIPIENT, SENDER } from '../../../dev/sampleShipments.js';

const PLACE_QUERY = { city: '', region: '', postal_code: '', near: SENDER.postal_code };

function buildRecipient() {
  return { ...AUSTIN_RECIPIENT, company: uniqueId('Studio ') };
}

async function createRecipientId(client) {
  return requireSuccess(await client.post('/v1/recipients', buildRecipient())).recipient.id;
}

export const addressSamples = {
  'POST /v1/addresses/check': () => ({ body: BOSTON_RECIPIENT }),
  'POST /v1/addresses/parse': () => ({
    body: { text: 'Please send it to Maya Okafor, 24 Beacon St, Boston MA 02108. Thanks!' },
  }),
  'GET /v1/addresses/suggestions': () => ({
    query: { ...PLACE_QUERY, q: '24 ma', field: 'street1', country: 'US' },
  }),
  'GET /v1/addresses/postal-codes': () => ({ query: { ...PLACE_QUERY, city: 'Bos' } }),
  'GET /v1/recipients': () => ({}),
  'GET /v1/recipients/recent': () => ({}),
  'POST /v1/recipients': () => ({ body: buildRecipient() }),
  'PUT /v1/recipients/:id': async ({ client }) => ({
    params: { id: await createRecipientId(client) },
    body: buildRecipient(),
  }),
  'DELETE /v1/recipients/:id': async ({ client }) => ({
    params: { id: await createRecipientId(client) },
  }),
};
