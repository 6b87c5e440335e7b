import { enqueueJob } from '../../db/jobs.js';
import { runTransaction } from '../../db/queries.js';
import { ApiError } from '../../http/errors.js';
import { deleteUserAddresses } from '../addresses/addressQueries.js';
import { cancelUnpaidPurchases, hasPurchaseInProgress } from '../purchases/accountDeletion.js';
import { deleteLinksForEmail } from './linkQueries.js';
import { deleteUserSessions } from './sessionQueries.js';
import { anonymizeUser, deleteUser, lockUser } from './userQueries.js';

const ERASURE_BATCH_SIZE = 3000;

/** Runs `callback(transaction)` once no purchase of the user is under way, or throws a 409. */
async function runWithoutPurchases(context, user, callback) {
  await cancelUnpaidPurchases(context, user);
  return runTransaction(context.pool, async (transaction) => {
    await lockUser(transaction, user.id);
    if (await hasPurchaseInProgress(transaction, user.id)) {
      const message = 'A purchase is still finishing. Try again in a few minutes.';
      throw new ApiError(409, 'purchase_in_progress', message);
    }
    return callback(transaction);
  });
}

/** Ends all access and frees the email at once. A job erases the rows, which can be millions. */
export async function deleteAccount(context, user) {
  const endedSessionIds = await runWithoutPurchases(context, user, async (transaction) => {
    await anonymizeUser(transaction, user.id);
    await enqueueJob(transaction, 'eraseAccount', { userId: user.id });
    await enqueueJob(transaction, 'deletePaymentCustomer', {
      customerId: user.payment_customer_id,
    });
    return deleteUserSessions(transaction, { userId: user.id });
  });
  await deleteLinksForEmail(context.pool, user.email);
  context.live.disconnectSessions(endedSessionIds);
}

/**
 * Purchases, payments and refunds stay, without the user; everything else cascades. A large account
 * takes several jobs, because shutdown waits for a running job.
 */
export async function eraseAccount(context, { userId }) {
  await runWithoutPurchases(context, { id: userId }, async (transaction) => {
    const deletedCount = await deleteUserAddresses(transaction, {
      userId,
      limit: ERASURE_BATCH_SIZE,
    });
    if (deletedCount === ERASURE_BATCH_SIZE) {
      await enqueueJob(transaction, 'eraseAccount', { userId });
    } else {
      await deleteUser(transaction, userId);
    }
  });
}
