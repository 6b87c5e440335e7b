import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import { z } from 'zod';
import { enqueueJob } from '../../db/jobs.js';
import { runTransaction } from '../../db/queries.js';
import { findUser, lockUser } from '../accounts/userQueries.js';
import { derivePlan, getLatestPeriod } from './entitlements.js';
import { computeNextRefresh } from './refreshSchedule.js';
import {
  findSubscription,
  listSubscriptions,
  setNextRefresh,
  setOwner,
  setUserPlan,
  upsertPeriod,
  upsertRenewal,
  upsertSubscription,
} from './subscriptionQueries.js';

async function mergeSnapshot(transaction, snapshot) {
  const { id } = await upsertSubscription(transaction, snapshot);
  if (snapshot.period) await upsertPeriod(transaction, id, snapshot.period);
  if (snapshot.renewal) await upsertRenewal(transaction, id, snapshot.renewal);
  return findSubscription(transaction, id);
}

/** Without this, two accounts could share one payment through the old and the new token. */
async function markSubscriptionReplaced(transaction, { store, isTest, replacedExternalId }) {
  if (!replacedExternalId) return null;
  return upsertSubscription(transaction, {
    store,
    externalId: replacedExternalId,
    isTest,
    isReplaced: true,
  });
}

/**
 * The existing user whom the latest payment names. One store account can subscribe again for a
 * different user, and Apple then continues the same subscription.
 */
async function findBuyer(transaction, subscription) {
  const accountId = z.guid().safeParse(getLatestPeriod(subscription)?.account_id);
  return accountId.success ? findUser(transaction, accountId.data) : null;
}

async function updateUserPlan(transaction, userId) {
  await lockUser(transaction, userId);
  const subscriptions = await listSubscriptions(transaction, userId);
  await setUserPlan(transaction, userId, derivePlan(subscriptions));
}

/**
 * Stores a verified snapshot and derives the plan of each user it affects. Receipts, notifications
 * and scheduled reads all end here.
 *
 * @param {import('../../gateways/store-billing/index.js').SubscriptionSnapshot} snapshot
 * @param {string} [claimantId] Becomes the owner if the subscription has none.
 * @returns {Promise<{ownerId: string | undefined}>}
 */
export async function recordSnapshot({ pool, clock, live }, snapshot, claimantId) {
  const result = await runTransaction(pool, async (transaction) => {
    const subscription = await mergeSnapshot(transaction, snapshot);
    const subscriptionId = subscription.id;
    const replaced = await markSubscriptionReplaced(transaction, snapshot);
    const buyer = await findBuyer(transaction, subscription);
    const ownerId = buyer?.id ?? subscription.user_id ?? replaced?.user_id ?? claimantId;
    await setOwner(transaction, { subscriptionId, userId: ownerId });

    // Sorted, so that concurrent transactions lock users in the same order.
    const userIds = uniq(compact([ownerId, subscription.user_id, replaced?.user_id])).sort();
    for (const userId of userIds) {
      await updateUserPlan(transaction, userId);
    }

    if (snapshot.store === 'google') {
      const nextRefreshAt = computeNextRefresh(subscription, clock.now());
      await setNextRefresh(transaction, { subscriptionId, nextRefreshAt });
    }
    if (snapshot.needsAcknowledgement && ownerId) {
      const jobKey = `acknowledge:${subscriptionId}`;
      await enqueueJob(transaction, 'acknowledgeGooglePurchase', { subscriptionId }, { jobKey });
    }
    return { ownerId, userIds };
  });

  for (const userId of result.userIds) {
    live.publishChange(userId, 'account', 'plan');
  }
  return { ownerId: result.ownerId };
}
