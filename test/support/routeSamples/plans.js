import { buildOptOutUrl, hashEmail } from '../../../server/features/plans/optOutLinks.js';
import { generateEmail } from '../testServer.js';

function buildOptOutSample({ server }) {
  const url = buildOptOutUrl(server.context.settings, hashEmail(generateEmail()));
  const [emailHash, signature] = url.split('/').slice(-2);
  return { params: { emailHash, signature } };
}

export const planSamples = {
  'GET /v1/plan': () => ({}),
  'POST /v1/subscription': ({ subscription }) => ({ body: subscription }),
  'GET /notices/opt-out/:emailHash/:signature': buildOptOutSample,
  'POST /notices/opt-out/:emailHash/:signature': buildOptOutSample,
};
