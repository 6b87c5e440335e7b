import { failItems } from '../itemQueries.js';

/**
 * The transition that aborts a purchase. Its items fail at once, which frees their shipments and
 * orders; the purchase itself stays pending until the switch confirms the void.
 *
 * @returns {import('../routine.js').Transition}
 */
export function buildVoidingTransition({ clock }, purchase, failureCode) {
  return {
    state: 'voiding',
    failureCode,
    writeChanges: (transaction) =>
      failItems(transaction, {
        purchaseId: purchase.id,
        fromStates: ['pending', 'bought'],
        failureCode,
        now: clock.now(),
      }),
  };
}
