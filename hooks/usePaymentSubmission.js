import isEqual from 'lodash/isEqual';
import uuid from 'react-native-uuid';
import { useServices } from '../contexts/services';
import { AppError } from '../services/errors.js';
import { getPurchaseAttempt, setPurchaseAttempt } from '../stores/purchaseAttempt';

const EXPLAINED_DECLINE_CODES = [
  'insufficient_funds',
  'expired_card',
  'incorrect_cvc',
  'invalid_card',
];

/** Returns the payment to confirm, or null when the purchase is already past its card step. */
async function createPurchase(api, { request, draftId, isBatch }) {
  // Repeating the key of an unanswered attempt returns the same purchase instead of a second one.
  const earlierAttempt = getPurchaseAttempt();
  const attempt = isEqual(earlierAttempt?.request, request)
    ? earlierAttempt
    : { idempotencyKey: uuid.v4(), request, draftId, isBatch };
  await setPurchaseAttempt(attempt);
  try {
    const { purchase, payment } = await api.createPurchase(request, attempt.idempotencyKey);
    await setPurchaseAttempt({ ...attempt, purchaseId: purchase.id });
    return purchase.awaiting_payment ? payment : null;
  } catch (error) {
    if (error.code === 'already_purchased' && !isBatch) {
      await setPurchaseAttempt({
        ...attempt,
        purchaseId: error.body.purchase_id,
      });
      return null;
    }
    if (error.status < 500) await setPurchaseAttempt(null);
    throw error;
  }
}

/** Ends an attempt in which no money was held, so that the next one takes a new key. */
async function abandonAttempt(api) {
  const { purchaseId } = getPurchaseAttempt();
  await setPurchaseAttempt(null);
  // If this call is lost, the server's sweeper cancels the unpaid purchase.
  await api.cancelPurchase(purchaseId).catch(console.warn);
}

/** A saved card's token lasts minutes, so it is fetched again for each payment. */
async function fetchPaymentToken(api, cardId) {
  const { payment_methods: cards } = await api.listPaymentMethods();
  const card = cards.find(({ id }) => id === cardId);
  if (!card) throw new AppError('payment:card_removed');
  return card.payment_token;
}

async function authorizePayment({ api, wallet, confirmPayment }, payment, { method, amountCents }) {
  if (method.type === 'newCard') return confirmPayment(payment, method);
  if (method.type === 'savedCard') {
    return confirmPayment(payment, {
      ...method,
      paymentToken: await fetchPaymentToken(api, method.cardId),
    });
  }
  const walletPayment = await wallet.requestPayment(amountCents);
  if (!walletPayment) return { outcome: 'dismissed' };
  const result = await confirmPayment(payment, { type: 'wallet', token: walletPayment.token });
  await walletPayment.complete(result.outcome !== 'declined');
  return result;
}

/**
 * Returns `submitPayment`, which creates the purchase and runs its card step. It resolves with true
 * when the server must now complete the purchase, and false when the user closed the wallet sheet.
 */
export function usePaymentSubmission() {
  const services = useServices();

  return async function submitPayment(submission) {
    const payment = await createPurchase(services.api, submission);
    if (!payment) return true;
    const { outcome, challengeUrl, declineCode } = await authorizePayment(
      services,
      payment,
      submission,
    );
    if (outcome === 'submitted') return true;
    if (outcome === 'challenge') {
      await services.links.openAuthSession(challengeUrl, 'payment-return');
      return true;
    }
    await abandonAttempt(services.api);
    if (outcome === 'dismissed') return false;
    throw new AppError(
      `payment:${EXPLAINED_DECLINE_CODES.includes(declineCode) ? declineCode : 'declined'}`,
    );
  };
}
