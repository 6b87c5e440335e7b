import { findPayment, setClientSecret } from '../paymentQueries.js';
import { buildBuyingTransition } from './buying.js';
import { buildVoidingTransition } from './voiding.js';

// An app that was killed after it paid never calls `complete`, so the routine checks by itself.
const AWAIT_PAYMENT = { state: 'awaiting_payment', delaySeconds: 60 };

const FAILURE_CODES = {
  declined: 'card_declined',
  voided: 'payment_cancelled',
  in_review: 'payment_failed',
};

/** State `created`: creates the payment that the app will confirm. */
export async function createPayment(context, purchase) {
  if (purchase.deadline_at <= context.clock.now()) {
    return buildVoidingTransition(context, purchase, 'rate_expired');
  }
  const paymentRow = await findPayment(context.pool, purchase.id);
  try {
    const { clientSecret } = await context.gateways.payments.createPayment({
      paymentId: paymentRow.processor_ref,
      amountCents: paymentRow.amount_cents,
      customerId: paymentRow.customer_id,
      returnUrl: paymentRow.return_url,
    });
    return {
      ...AWAIT_PAYMENT,
      writeChanges: (transaction) =>
        setClientSecret(transaction, { purchaseId: purchase.id, clientSecret }),
    };
  } catch (error) {
    if (error.kind !== 'rejected') throw error;
    context.logger.error({ err: error, purchaseId: purchase.id }, 'payment creation refused');
    return buildVoidingTransition(context, purchase, 'payment_failed');
  }
}

/** States `awaiting_payment` and `authorizing`: trusts only the switch's record of the payment. */
export async function checkPayment(context, purchase) {
  const paymentRow = await findPayment(context.pool, purchase.id);
  const payment = await context.gateways.payments.readPayment(paymentRow.processor_ref);
  if (payment.status in FAILURE_CODES) {
    return buildVoidingTransition(context, purchase, FAILURE_CODES[payment.status]);
  }
  if (purchase.deadline_at <= context.clock.now()) {
    return buildVoidingTransition(context, purchase, 'rate_expired');
  }
  if (payment.status === 'unconfirmed') return AWAIT_PAYMENT;
  if (payment.status === 'processing') return { state: 'authorizing' };

  // The confirm call can override the capture method, so the money may be captured already.
  const securedCents = payment.heldCents + payment.capturedCents;
  if (payment.currency !== 'USD' || securedCents !== purchase.amount_cents) {
    return buildVoidingTransition(context, purchase, 'payment_failed');
  }
  return buildBuyingTransition(context, purchase);
}
