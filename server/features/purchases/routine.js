import { addSeconds } from '@parcelwren/rules/time';
import pMap from 'p-map';
import { enqueueJob } from '../../db/jobs.js';
import { runTransaction } from '../../db/queries.js';
import { GatewayError } from '../../gateways/errors.js';
import { lockUser } from '../accounts/userQueries.js';
import {
  claimPurchase,
  listDuePurchases,
  releaseLease,
  renewLease,
  setPurchaseState,
} from './purchaseQueries.js';
import { advanceDueRefunds } from './refundRoutine.js';
import { checkPayment, createPayment } from './steps/authorization.js';
import { buyLabels } from './steps/buying.js';
import { capturePayment, voidPayment } from './steps/settlement.js';
import { cancelOrphanedLabels } from './orphanedLabels.js';

// The lease is short, so that another server soon takes over from a killed one, and is renewed
// for as long as a call takes.
const LEASE_SECONDS = 8;
const LEASE_RENEWAL_INTERVAL_MS = 2000;

// Later retries, and longer delays, are left to the sweep.
const RETRY_DELAYS_SECONDS = [0.25, 0.5, 1, 2, 4, 8, 10, 10, 10, 10, 10, 10, 10, 30];
const SWEEP_INTERVAL_SECONDS = 60;
const CONCURRENT_PURCHASE_COUNT = 8;

/**
 * @typedef {object} Transition What a step asks the routine to commit.
 * @property {string} state The next state. The current state means "retry later".
 * @property {string} [failureCode]
 * @property {Date} [deadlineAt]
 * @property {number} [delaySeconds] The wait before the next step. Replaces the retry delay.
 * @property {(transaction) => Promise<void>} [writeChanges] Commits together with the new state.
 */

/** Each step makes its state's outside calls, all safe to repeat, and returns a Transition. */
const STEPS = {
  created: createPayment,
  awaiting_payment: checkPayment,
  authorizing: checkPayment,
  buying: buyLabels,
  capturing: capturePayment,
  voiding: voidPayment,
};

/** What open apps refetch when a purchase enters a state. */
const CHANGED_RESOURCES = {
  buying: ['purchases', 'labels'],
  succeeded: ['purchases', 'labels', 'orders'],
  failed: ['purchases', 'labels', 'orders'],
};

export function isFinished(purchase) {
  return !(purchase.state in STEPS);
}

function getLeasePeriod(clock) {
  const now = clock.now();
  return { now, leaseEndsAt: addSeconds(now, LEASE_SECONDS) };
}

/** Returns the updated purchase, or null when another worker has taken the lease. */
async function commitTransition({ pool, live }, purchase, transition) {
  const updatedPurchase = await runTransaction(pool, async (transaction) => {
    // Two batches of one user update the same history rows, and could otherwise deadlock.
    await lockUser(transaction, purchase.user_id);
    const row = await setPurchaseState(transaction, purchase, transition);
    if (row) await transition.writeChanges?.(transaction);
    return row;
  });
  const resources = updatedPurchase && CHANGED_RESOURCES[updatedPurchase.state];
  if (resources) live.publishChange(purchase.user_id, ...resources);
  return updatedPurchase;
}

async function scheduleNextStep({ pool, clock }, purchase, requestedDelaySeconds) {
  const delaySeconds =
    requestedDelaySeconds ?? RETRY_DELAYS_SECONDS[purchase.retry_count] ?? SWEEP_INTERVAL_SECONDS;
  await releaseLease(pool, purchase, addSeconds(clock.now(), delaySeconds));
  if (delaySeconds < SWEEP_INTERVAL_SECONDS) {
    const jobKey = `resumePurchase:${purchase.id}`;
    await enqueueJob(pool, 'resumePurchase', { purchaseId: purchase.id }, { jobKey, delaySeconds });
  }
}

/** Returns the purchase in its next state, or null when this worker has to stop. */
async function runStep(context, purchase) {
  try {
    const transition = await STEPS[purchase.state](context, purchase);
    const isRetry = transition.state === purchase.state;
    const nextPurchase = isRetry ? purchase : await commitTransition(context, purchase, transition);
    if (nextPurchase && (isRetry || transition.delaySeconds)) {
      await scheduleNextStep(context, nextPurchase, transition.delaySeconds);
      return null;
    }
    return nextPurchase;
  } catch (error) {
    const level = error instanceof GatewayError ? 'warn' : 'error';
    const details = { err: error, purchaseId: purchase.id, state: purchase.state };
    context.logger[level](details, 'purchase step failed');
    await scheduleNextStep(context, purchase, error.retryAfterSeconds);
    return null;
  }
}

/** Returns the finished purchase, or null when it has to wait or the lease was lost. */
async function runSteps(context, claimedPurchase) {
  const { pool, clock, logger } = context;
  const renewalTimer = setInterval(() => {
    renewLease(pool, claimedPurchase, getLeasePeriod(clock)).catch((error) =>
      logger.warn({ err: error, purchaseId: claimedPurchase.id }, 'lease renewal failed'),
    );
  }, LEASE_RENEWAL_INTERVAL_MS);
  try {
    let purchase = claimedPurchase;
    while (purchase && !isFinished(purchase)) {
      purchase = await runStep(context, purchase);
    }
    return purchase;
  } finally {
    clearInterval(renewalTimer);
  }
}

/**
 * The purchase routine: runs steps until the purchase is finished or has to wait. Requests, jobs
 * and the sweep all call it, on any server; it does nothing unless the purchase is due.
 */
export async function advancePurchase(context, purchaseId) {
  const lease = { purchaseId, ...getLeasePeriod(context.clock) };
  const claimedPurchase = await claimPurchase(context.pool, lease);
  if (!claimedPurchase) return;
  const finishedPurchase = await runSteps(context, claimedPurchase);
  // The sweeps repeat both cleanups if this server stops here.
  await cancelOrphanedLabels(context, purchaseId);
  if (finishedPurchase) await advanceDueRefunds(context, purchaseId);
}

export async function advanceDuePurchases(context) {
  const purchases = await listDuePurchases(context.pool, context.clock.now());
  await pMap(purchases, ({ id }) => advancePurchase(context, id), {
    concurrency: CONCURRENT_PURCHASE_COUNT,
    stopOnError: false,
  });
}
