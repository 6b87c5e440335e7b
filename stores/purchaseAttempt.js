import { createUserStore } from './userStores';

/**
 * The purchase being paid for, saved before its first request so that a restart finds its result:
 * `{idempotencyKey, request, draftId, isBatch, purchaseId?}`, or null.
 */
const usePurchaseAttemptStore = createUserStore('purchaseAttempt', { attempt: null });

export function getPurchaseAttempt() {
  return usePurchaseAttemptStore.getState().attempt;
}

/** Resolves once the attempt is stored on the device. */
export async function setPurchaseAttempt(attempt) {
  await usePurchaseAttemptStore.setState({ attempt });
}
