import express from 'express';
import { checkAddress } from './addresses.js';
import { sendLabel } from './labelResponses.js';
import { createLabels } from './labels.js';
import { sendFault, sendRefusal } from './refusals.js';
import { searchShippingOptions } from './shippingOptions.js';
import { ACCOUNT, createTokens } from './tokens.js';
import { createTracking, scanSchema } from './tracking.js';

const LABEL_APIS = [
  { path: '/labels/v3/label', isInternational: false, createdStatus: 200 },
  {
    path: '/international-labels/v3/international-label',
    isInternational: true,
    createdStatus: 201,
  },
];

function createRouter({ clock, faults, tokens, labels, tracking }) {
  const interceptFaults = (operation) => faults.intercept('usps', operation, sendFault);
  const { requireAccessToken, requirePaymentToken } = tokens;
  const router = express.Router().use(express.json());

  router.post('/oauth2/v3/token', interceptFaults('token'), (request, response) => {
    response.json(tokens.issueAccessToken(request.body));
  });
  router.use(requireAccessToken);

  router.post(
    '/payments/v3/payment-authorization',
    interceptFaults('token'),
    (request, response) => {
      response.json(tokens.issuePaymentToken(request.body));
    },
  );
  router.get('/addresses/v3/address', interceptFaults('address'), (request, response) => {
    response.json(checkAddress(request.query));
  });
  router.post('/shipments/v3/options/search', interceptFaults('rates'), (request, response) => {
    response.json(searchShippingOptions(request.body, clock.now()));
  });
  router.post('/tracking/v3r2/tracking', interceptFaults('tracking'), (request, response) => {
    const { status, items } = tracking.lookUpNumbers(request.body);
    response.status(status).json(items);
  });
  router.post(
    '/subscriptions-tracking/v3r2/subscriptions',
    interceptFaults('subscribe'),
    (request, response) => {
      response.status(201).json(tracking.createSubscription(request.body));
    },
  );

  for (const { path, isInternational, createdStatus } of LABEL_APIS) {
    router.use(path, requirePaymentToken);
    router.post(path, interceptFaults('label'), async (request, response) => {
      const { body } = request;
      const idempotencyKey = request.get('X-Idempotency-Key');
      const label = await labels.createLabel({ body, idempotencyKey, isInternational });
      await sendLabel(request, response.status(createdStatus), label);
    });
    router.delete(`${path}{/:trackingNumber}`, interceptFaults('cancel'), (request, response) => {
      const { trackingNumber } = request.params;
      const idempotencyKey = request.get('X-Idempotency-Key');
      response.json(labels.cancelLabel({ trackingNumber, idempotencyKey, isInternational }));
    });
  }

  return router.use(sendRefusal);
}

/** @param {import('../index.js').StandInOptions} options */
export function createUspsStandIn({ clock, faults, state, url, apiUrl }) {
  const tokens = createTokens({ clock, state });
  const tracking = createTracking({ clock, state, apiUrl });
  const labels = createLabels({ clock, state, tracking });

  return {
    router: createRouter({ clock, faults, tokens, labels, tracking }),
    environment: { USPS_URL: url, ...ACCOUNT },
    controls: [
      { name: 'tracking', title: 'Scan a parcel', schema: scanSchema, run: tracking.recordScan },
    ],
    getLedger: labels.getLedger,
    recordScan: (input) => tracking.recordScan(scanSchema.parse(input)),
    revokeTokens: tokens.revokeTokens,
  };
}
