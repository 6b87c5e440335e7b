import { formatCents } from '@parcelwren/rules/money';
import express from 'express';
import { renderStandInPage } from '../page.js';
import { createCustomers } from './customers.js';
import { handleError, sendFault, SwitchError } from './errors.js';
import { createPayments } from './payments.js';
import { createRefunds } from './refunds.js';

const SECRET_KEY = 'snd_stand_in';
const PUBLISHABLE_KEY = 'pk_snd_stand_in';

/**
 * The API, keyed by fault operation. `reject` replaces the usual 400 of a `reject` fault where the
 * real switch reports a refusal as HTTP 200 with status `failed`.
 */
function listOperations({ customers, payments, refunds }) {
  return {
    create: {
      method: 'post',
      path: '/payments',
      handle: ({ body }) => payments.createPayment(body),
    },
    confirm: {
      method: 'post',
      path: '/payments/:id/confirm',
      apiKey: PUBLISHABLE_KEY,
      handle: ({ params, body }) => payments.confirmPayment(params.id, body),
      reject: ({ params, body }) => payments.confirmPayment(params.id, body, 'declined'),
    },
    read: {
      method: 'get',
      path: '/payments/:id',
      handle: ({ params }) => payments.readPayment(params.id),
    },
    capture: {
      method: 'post',
      path: '/payments/:id/capture',
      handle: ({ params, body }) => payments.capturePayment(params.id, body),
    },
    cancel: {
      method: 'post',
      path: '/payments/:id/cancel',
      handle: ({ params, body }) => payments.cancelPayment(params.id, body),
    },
    refund: {
      method: 'post',
      path: '/refunds',
      handle: ({ body }) => refunds.createRefund(body, 'succeeded'),
      reject: ({ body }) => refunds.createRefund(body, 'failed'),
    },
    'read-refund': {
      method: 'get',
      path: '/refunds/:id',
      handle: ({ params }) => refunds.readRefund(params.id),
    },
    'list-cards': {
      method: 'get',
      path: '/customers/:id/payment_methods',
      handle: ({ params }) => customers.listCards(params.id),
    },
    'delete-card': {
      method: 'delete',
      path: '/payment_methods/:id',
      handle: ({ params }) => customers.deleteCard(params.id),
    },
    'delete-customer': {
      method: 'delete',
      path: '/customers/:id',
      handle: ({ params }) => customers.deleteCustomer(params.id),
    },
  };
}

function addOperation(router, { faults, name, operation }) {
  const { method, path, apiKey = SECRET_KEY, handle, reject } = operation;
  router[method](
    path,
    (request, response, next) => {
      if (request.get('api-key') !== apiKey) {
        throw new SwitchError('IR_01', 'API key not provided or invalid API key used');
      }
      next();
    },
    express.json(),
    faults.intercept('payments', name, (response, mode, request) =>
      mode === 'reject' && reject ? response.json(reject(request)) : sendFault(response, mode),
    ),
    (request, response) => response.json(handle(request)),
  );
}

function addChallengePage(router, payments) {
  router.get('/challenges/:id', (request, response) => {
    const { amount } = payments.getPayment(request.params.id);
    const form = `<p>Your bank asks you to confirm ${formatCents(amount)} to Parcelwren.</p>
<form method="post">
<button name="decision" value="approve">Approve</button>
<button name="decision" value="deny">Deny</button>
</form>`;
    response.send(renderStandInPage('Confirm your payment', form));
  });
  router.post('/challenges/:id', express.urlencoded(), ({ params, body }, response) => {
    response.redirect(303, payments.answerChallenge(params.id, body?.decision === 'approve'));
  });
}

/** A stand-in of the Hyperswitch REST API, v1. */
export function createPaymentsStandIn({ clock, faults, state, url, publicUrl }) {
  const customers = createCustomers({ state, clock });
  const payments = createPayments({ state, clock, publicUrl, customers });
  const refunds = createRefunds({ state, payments });

  const router = express.Router();
  const operations = listOperations({ customers, payments, refunds });
  for (const [name, operation] of Object.entries(operations)) {
    addOperation(router, { faults, name, operation });
  }
  addChallengePage(router, payments);
  router.use(handleError);

  return {
    router,
    environment: {
      PAYMENTS_URL: url,
      PAYMENTS_PUBLIC_URL: publicUrl,
      PAYMENTS_SECRET_KEY: SECRET_KEY,
      PAYMENTS_PUBLISHABLE_KEY: PUBLISHABLE_KEY,
    },
    controls: [],
    getLedger: () =>
      payments.listPayments().map(({ id, status, amountReceived }) => ({
        id,
        status,
        amount_received: amountReceived,
        amount_refunded: refunds.sumRefundedAmount(id),
      })),
  };
}
