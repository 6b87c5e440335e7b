import { queryRow, queryRows } from '../../db/queries.js';

/** The states in which nothing has been ordered from USPS, so the purchase can be canceled. */
export const UNPAID_STATES = ['created', 'awaiting_payment', 'authorizing'];

export function insertPurchase(database, purchase) {
  const { userId, idempotencyKey, rateIds, labelFormat } = purchase;
  const { amountCents, discountCents, deadlineAt, now } = purchase;
  return queryRow(
    database,
    `insert into purchases (user_id, idempotency_key, rate_ids, label_format, amount_cents,
       discount_cents, deadline_at, due_at, created_at, subscription_ids)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $8,
       array(select id from subscriptions where user_id = $1))
     returning *`,
    [userId, idempotencyKey, rateIds, labelFormat, amountCents, discountCents, deadlineAt, now],
  );
}

export function findPurchase(database, purchaseId) {
  return queryRow(database, 'select * from purchases where id = $1', [purchaseId]);
}

export function findPurchaseByKey(database, { userId, idempotencyKey }) {
  return queryRow(database, 'select * from purchases where user_id = $1 and idempotency_key = $2', [
    userId,
    idempotencyKey,
  ]);
}

export function listUnfinishedPurchases(database, userId) {
  return queryRows(database, 'select * from purchases where user_id = $1 and due_at is not null', [
    userId,
  ]);
}

export function listDuePurchases(database, now) {
  return queryRows(database, 'select id from purchases where due_at <= $1 order by due_at', [now]);
}

/** Takes the lease. Returns null when the purchase is finished, leased or waiting for a retry. */
export function claimPurchase(database, { purchaseId, now, leaseEndsAt }) {
  return queryRow(
    database,
    `update purchases set due_at = $3, lease_number = lease_number + 1
     where id = $1 and due_at <= $2 returning *`,
    [purchaseId, now, leaseEndsAt],
  );
}

/** A lease that has expired or been released is not renewed. */
export async function renewLease(database, purchase, { now, leaseEndsAt }) {
  await database.query(
    'update purchases set due_at = $4 where id = $1 and lease_number = $2 and due_at > $3',
    [purchase.id, purchase.lease_number, now, leaseEndsAt],
  );
}

export async function releaseLease(database, purchase, dueAt) {
  await database.query(
    `update purchases
     set due_at = $3, lease_number = lease_number + 1, retry_count = retry_count + 1
     where id = $1 and lease_number = $2 and due_at is not null`,
    [purchase.id, purchase.lease_number, dueAt],
  );
}

/** Compare-and-set on the state and lease of `purchase`. Returns null when the lease was lost. */
export function setPurchaseState(database, purchase, { state, failureCode, deadlineAt }) {
  return queryRow(
    database,
    `update purchases set
       state = $4,
       failure_code = coalesce($5, failure_code),
       deadline_at = coalesce($6, deadline_at),
       due_at = case when $4 in ('succeeded', 'failed') then null else due_at end,
       retry_count = 0
     where id = $1 and state = $2 and lease_number = $3 returning *`,
    [purchase.id, purchase.state, purchase.lease_number, state, failureCode, deadlineAt],
  );
}

/**
 * Changes the state from outside the routine, revoking any lease. Returns null when the current
 * state is not in `fromStates`.
 */
export function interruptPurchase(database, { purchaseId, fromStates, state, failureCode, now }) {
  return queryRow(
    database,
    `update purchases
     set state = $3, failure_code = $4, due_at = $5, lease_number = lease_number + 1,
       retry_count = 0
     where id = $1 and state = any($2) returning *`,
    [purchaseId, fromStates, state, failureCode, now],
  );
}
