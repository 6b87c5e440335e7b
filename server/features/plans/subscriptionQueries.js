import { queryRow, queryRows } from '../../db/queries.js';

async function attachStoreData(database, row) {
  const periods = await queryRows(
    database,
    'select * from subscription_periods where subscription_id = $1 order by transaction_id desc',
    [row.id],
  );
  const renewal = await queryRow(
    database,
    'select * from subscription_renewals where subscription_id = $1',
    [row.id],
  );
  return { ...row, periods, renewal };
}

/** @returns {Promise<import('./entitlements.js').Subscription>} */
export async function findSubscription(database, subscriptionId) {
  const row = await queryRow(database, 'select * from subscriptions where id = $1', [
    subscriptionId,
  ]);
  return attachStoreData(database, row);
}

export async function listSubscriptions(database, userId) {
  const rows = await queryRows(database, 'select * from subscriptions where user_id = $1', [
    userId,
  ]);
  const subscriptions = [];
  for (const row of rows) {
    subscriptions.push(await attachStoreData(database, row));
  }
  return subscriptions;
}

/** Returns the row, locked until the transaction ends. `is_replaced` is never cleared. */
export function upsertSubscription(transaction, { store, externalId, isTest, isReplaced = false }) {
  return queryRow(
    transaction,
    `insert into subscriptions (store, external_id, is_test, is_replaced) values ($1, $2, $3, $4)
     on conflict (store, external_id) do update set is_replaced = subscriptions.is_replaced or $4
     returning *`,
    [store, externalId, isTest, isReplaced],
  );
}

/** Keeps the later observation. Other columns break ties, so arrival order never decides. */
export async function upsertPeriod(database, subscriptionId, period) {
  await database.query(
    `insert into subscription_periods as stored (subscription_id, transaction_id, product_id,
       account_id, starts_at, expires_at, is_void, observed_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8)
     on conflict (subscription_id, transaction_id) do update
     set product_id = $3, account_id = $4, starts_at = $5, expires_at = $6, is_void = $7,
       observed_at = $8
     where ($8, $7, $6) > (stored.observed_at, stored.is_void, stored.expires_at)`,
    [
      subscriptionId,
      period.transactionId,
      period.productId,
      period.accountId,
      period.startsAt,
      period.expiresAt,
      period.isVoid,
      period.observedAt,
    ],
  );
}

/** Keeps the later observation, like `upsertPeriod`. */
export async function upsertRenewal(database, subscriptionId, renewal) {
  await database.query(
    `insert into subscription_renewals as stored
       (subscription_id, status, due_at, grace_expires_at, observed_at)
     values ($1, $2, $3, $4, $5)
     on conflict (subscription_id) do update
     set status = $2, due_at = $3, grace_expires_at = $4, observed_at = $5
     where ($5, $2, $3) > (stored.observed_at, stored.status, stored.due_at)`,
    [subscriptionId, renewal.status, renewal.dueAt, renewal.graceExpiresAt, renewal.observedAt],
  );
}

export async function setOwner(database, { subscriptionId, userId }) {
  await database.query('update subscriptions set user_id = $2 where id = $1', [
    subscriptionId,
    userId,
  ]);
}

export async function setNextRefresh(database, { subscriptionId, nextRefreshAt }) {
  await database.query('update subscriptions set next_refresh_at = $2 where id = $1', [
    subscriptionId,
    nextRefreshAt,
  ]);
}

/** Postpones the returned rows to `retryAt`, so that an overlapping sweep skips them. */
export function claimDueSubscriptions(database, { now, retryAt, limit }) {
  return queryRows(
    database,
    `with due as (
       select id from subscriptions where next_refresh_at <= $1
       order by next_refresh_at limit $3 for update skip locked)
     update subscriptions set next_refresh_at = $2 from due where subscriptions.id = due.id
     returning subscriptions.id, external_id`,
    [now, retryAt, limit],
  );
}

export async function setUserPlan(database, userId, planColumns) {
  await database.query(
    'update users set plan = $2, plan_expires_at = $3, discount_expires_at = $4 where id = $1',
    [userId, planColumns.plan, planColumns.plan_expires_at, planColumns.discount_expires_at],
  );
}
