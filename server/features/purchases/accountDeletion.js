import pMap from 'p-map';
import { cancelPurchase } from './completion.js';
import { listUnfinishedPurchases } from './purchaseQueries.js';

/** Voids each of the user's purchases that has not reached USPS. */
export async function cancelUnpaidPurchases(context, user) {
  const purchases = await listUnfinishedPurchases(context.pool, user.id);
  await pMap(purchases, ({ id }) => cancelPurchase(context, id));
}

/** Call it after `lockUser`, so that no purchase starts before the transaction ends. */
export async function hasPurchaseInProgress(database, userId) {
  const purchases = await listUnfinishedPurchases(database, userId);
  return purchases.length > 0;
}
