import { randomUUID } from 'node:crypto';
import { addDays, addMinutes } from '@parcelwren/rules/time';
import { describeCard } from './customers.js';
import { requireRecord, SwitchError } from './errors.js';
import {
  cancelSchema,
  captureSchema,
  createSchema,
  parseBody,
  selectConfirmSchema,
} from './schemas.js';

const MERCHANT_ID = 'merchant_stand_in';
const CLIENT_SECRET_LIFETIME_MINUTES = 15;
const HOLD_LIFETIME_DAYS = 7;

const CANCELABLE_STATUSES = [
  'requires_payment_method',
  'requires_customer_action',
  'requires_capture',
];

// Keyed by card behavior, which is a key of TEST_CARDS.
const DECLINES = {
  declined: { code: 'card_declined', message: 'Your card was declined.' },
  insufficientFunds: { code: 'insufficient_funds', message: 'Your card has insufficient funds.' },
};
const CHALLENGE_DECLINE = {
  code: 'authentication_failed',
  message: 'Your bank could not confirm this payment.',
};

/** The switch's payments. Each operation returns the reply body or throws a SwitchError. */
export function createPayments({ state, clock, publicUrl, customers }) {
  const payments = (state.payments ??= new Map());

  function getPayment(paymentId) {
    const payment = requireRecord(payments, paymentId, 'Payment');
    if (payment.status === 'requires_capture' && payment.holdExpiresAt <= clock.now()) {
      payment.status = 'expired';
    }
    return payment;
  }

  function presentPayment(payment) {
    const challengeAction = {
      type: 'redirect_to_url',
      redirect_to_url: `${publicUrl}/challenges/${payment.id}`,
    };
    return {
      payment_id: payment.id,
      merchant_id: MERCHANT_ID,
      processor_merchant_id: MERCHANT_ID,
      status: payment.status,
      amount: payment.amount,
      net_amount: payment.amount,
      amount_capturable: payment.status === 'requires_capture' ? payment.amount : 0,
      amount_received: payment.amountReceived || null,
      currency: 'USD',
      capture_method: payment.captureMethod,
      client_secret: payment.clientSecret,
      payment_method: payment.method ?? null,
      attempt_count: 1,
      next_action: payment.status === 'requires_customer_action' ? challengeAction : null,
      error_code: payment.decline?.code ?? null,
      error_message: payment.decline?.message ?? null,
    };
  }

  function authorizePayment(payment, decline) {
    if (decline) {
      Object.assign(payment, { status: 'failed', decline });
      return;
    }
    if (payment.cardToSave) customers.saveCard(payment.customerId, payment.cardToSave);
    if (payment.captureMethod === 'automatic') {
      Object.assign(payment, { status: 'succeeded', amountReceived: payment.amount });
    } else {
      const holdExpiresAt = addDays(clock.now(), HOLD_LIFETIME_DAYS);
      Object.assign(payment, { status: 'requires_capture', holdExpiresAt });
    }
  }

  function assertConfirmable(payment, clientSecret) {
    if (clientSecret !== payment.clientSecret) {
      throw new SwitchError('IR_09', 'The client_secret does not match the payment');
    }
    if (payment.clientSecretExpiresAt <= clock.now()) {
      throw new SwitchError('IR_08', 'The client_secret has expired');
    }
    if (payment.status !== 'requires_payment_method') {
      throw new SwitchError('IR_16', `You cannot confirm a payment with status ${payment.status}`);
    }
  }

  /** Returns null for a wallet. */
  function findConfirmedCard(payment, { payment_token, payment_method_data: { card } }) {
    if (payment_token) return customers.getCardByToken(payment.customerId, payment_token);
    return card ? describeCard(card) : null;
  }

  return {
    getPayment,
    listPayments: () => [...payments.keys()].map(getPayment),
    readPayment: (paymentId) => presentPayment(getPayment(paymentId)),

    createPayment(body) {
      const input = parseBody(createSchema, body);
      if (payments.has(input.payment_id)) {
        throw new SwitchError('HE_01', 'A payment with this payment_id already exists');
      }
      const payment = {
        id: input.payment_id,
        status: 'requires_payment_method',
        amount: input.amount,
        amountReceived: 0,
        captureMethod: input.capture_method,
        customerId: input.customer.id,
        returnUrl: input.return_url,
        clientSecret: `${input.payment_id}_secret_${randomUUID()}`,
        clientSecretExpiresAt: addMinutes(clock.now(), CLIENT_SECRET_LIFETIME_MINUTES),
      };
      customers.addCustomer(payment.customerId);
      payments.set(payment.id, payment);
      return presentPayment(payment);
    },

    /** @param {string} [forcedBehavior] Replaces the behavior of the card or wallet. */
    confirmPayment(paymentId, body, forcedBehavior) {
      const input = parseBody(selectConfirmSchema(body ?? {}), body);
      const payment = getPayment(paymentId);
      assertConfirmable(payment, input.client_secret);
      const card = findConfirmedCard(payment, input);
      Object.assign(payment, {
        method: input.payment_method,
        captureMethod: input.capture_method ?? payment.captureMethod,
        cardToSave: input.setup_future_usage && input.customer_acceptance ? card : null,
      });
      const behavior = forcedBehavior ?? card?.behavior;
      if (behavior === 'requiresChallenge') {
        payment.status = 'requires_customer_action';
      } else {
        authorizePayment(payment, DECLINES[behavior]);
      }
      return presentPayment(payment);
    },

    /** Ends the 3-D Secure challenge and returns the URL that the browser goes to. */
    answerChallenge(paymentId, isApproved) {
      const payment = getPayment(paymentId);
      if (payment.status === 'requires_customer_action') {
        authorizePayment(payment, isApproved ? null : CHALLENGE_DECLINE);
      }
      const url = new URL(payment.returnUrl);
      url.searchParams.set('status', payment.status);
      url.searchParams.set('payment_id', payment.id);
      url.searchParams.set('payment_intent_client_secret', payment.clientSecret);
      return url.href;
    },

    capturePayment(paymentId, body) {
      const payment = getPayment(paymentId);
      const amount = parseBody(captureSchema, body).amount_to_capture ?? payment.amount;
      if (payment.status !== 'requires_capture') {
        throw new SwitchError(
          'IR_14',
          `You cannot capture a payment with status ${payment.status}`,
        );
      }
      if (amount > payment.amount) {
        throw new SwitchError('IR_06', 'amount_to_capture is greater than amount');
      }
      payment.amountReceived = amount;
      payment.status = amount === payment.amount ? 'succeeded' : 'partially_captured';
      return presentPayment(payment);
    },

    cancelPayment(paymentId, body) {
      parseBody(cancelSchema, body);
      const payment = getPayment(paymentId);
      if (!CANCELABLE_STATUSES.includes(payment.status)) {
        throw new SwitchError('IR_16', `You cannot cancel a payment with status ${payment.status}`);
      }
      payment.status = 'cancelled';
      return presentPayment(payment);
    },
  };
}
