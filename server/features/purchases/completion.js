import { setTimeout as sleep } from 'node:timers/promises';
import { runTransaction } from '../../db/queries.js';
import { findPurchase, interruptPurchase, UNPAID_STATES } from './purchaseQueries.js';
import { RESPONSE_TIMEOUT_MS, waitForTask } from './responseTimeout.js';
import { advancePurchase, isFinished } from './routine.js';
import { buildVoidingTransition } from './steps/voiding.js';

const POLL_INTERVAL_MS = 150;

/**
 * Runs the routine, or waits for the worker that is running it, until the purchase is finished,
 * needs the user's payment or has taken RESPONSE_TIMEOUT_MS. Returns its current row.
 */
export async function runPurchase(context, purchaseId) {
  const deadlineMs = performance.now() + RESPONSE_TIMEOUT_MS;
  while (true) {
    const remainingMs = Math.max(deadlineMs - performance.now(), 0);
    await waitForTask(context, advancePurchase(context, purchaseId), remainingMs);
    const purchase = await findPurchase(context.pool, purchaseId);
    const hasTimedOut = performance.now() >= deadlineMs;
    if (isFinished(purchase) || purchase.state === 'awaiting_payment' || hasTimedOut) {
      return purchase;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Returns false when the purchase was not waiting for its payment. */
async function requestPaymentCheck({ pool, clock }, purchaseId) {
  const purchase = await interruptPurchase(pool, {
    purchaseId,
    fromStates: ['awaiting_payment'],
    state: 'authorizing',
    now: clock.now(),
  });
  return purchase !== null;
}

/** Reads the payment that the app says it has confirmed, and goes on from there. */
export async function completePurchase(context, purchaseId) {
  const hasStartedCheck = await requestPaymentCheck(context, purchaseId);
  const purchase = await runPurchase(context, purchaseId);
  if (hasStartedCheck || purchase.state !== 'awaiting_payment') return purchase;
  // The check that was already running may have read the payment before it was confirmed.
  await requestPaymentCheck(context, purchaseId);
  return runPurchase(context, purchaseId);
}

/** Voids a purchase that has not reached USPS. Any other purchase is returned as it is. */
export async function cancelPurchase(context, purchaseId) {
  const isCanceled = await runTransaction(context.pool, async (transaction) => {
    const transition = buildVoidingTransition(context, { id: purchaseId }, 'payment_cancelled');
    const purchase = await interruptPurchase(transaction, {
      ...transition,
      purchaseId,
      fromStates: UNPAID_STATES,
      now: context.clock.now(),
    });
    if (purchase) await transition.writeChanges(transaction);
    return purchase !== null;
  });
  return isCanceled ? runPurchase(context, purchaseId) : findPurchase(context.pool, purchaseId);
}
