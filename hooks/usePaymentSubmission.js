import isEqual from 'lodash/isEqual';
import uuid from 'react-native-uuid';
import { useServices } from '../contexts/services';
import { AppError } from '../services/errors.js';
import { findDraft, setDraftPurchase } from '../stores/drafts';
import { getPurchaseAttempt, setPurchaseAttempt } from '../stores/purchaseAttempt';
import { completeAttempt } from './purchases';

const EXPLAINED_DECLINE_CODES = [
  'insufficient_funds',
  'expired_card',
  'incorrect_cvc',
  'invalid_card',
];

/**
 * The user can leave a slow purchase and return to its draft, which is then quoted as a new
 * shipment. The server cannot tell that from a second parcel, so the earlier purchase is settled
 * first. Returns its id, unless it failed.
 */
async function findLivePurchaseId(api, draftId) {
  const purchaseId = findDraft(draftId)?.purchaseId;
  if (!purchaseId) return null;
  const purchase = await completeAttempt(api, { purchaseId });
  return purchase.status === 'failed' ? null : purchaseId;
}

/** Returns `{purchaseId, payment}`. `payment` is absent once the purchase is past its card step. */
async function findOrCreatePurchase(api, { request, idempotencyKey, draftId, isBatch }) {
  const livePurchaseId = await findLivePurchaseId(api, draftId);
  if (livePurchaseId) return { purchaseId: livePurchaseId };
  try {
    const { purchase, payment } = await api.createPurchase(request, idempotencyKey);
    return { purchaseId: purchase.id, payment: purchase.awaiting_payment ? payment : undefined };
  } catch (error) {
    if (error.code === 'already_purchased' && !isBatch)
      return { purchaseId: error.body.purchase_id };
    if (error.status < 500) await setPurchaseAttempt(null);
    throw error;
  }
}

/** Stores the attempt, then its purchase. Returns the payment to confirm, if there is one. */
async function startAttempt(api, { request, draftId, isBatch }) {
  // Repeating the key of an unanswered request returns the same purchase instead of a second one.
  const earlierAttempt = getPurchaseAttempt();
  const isRepeat = isEqual(earlierAttempt?.request, request) && !earlierAttempt.purchaseId;
  const attempt = isRepeat
    ? earlierAttempt
    : { idempotencyKey: uuid.v4(), request, draftId, isBatch };
  await setPurchaseAttempt(attempt);
  const { purchaseId, payment } = await findOrCreatePurchase(api, attempt);
  setDraftPurchase(draftId, purchaseId);
  await setPurchaseAttempt({ ...attempt, purchaseId });
  return payment;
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
    const payment = await startAttempt(services.api, submission);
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
