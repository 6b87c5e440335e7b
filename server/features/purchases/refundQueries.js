import { queryRow, queryRows } from '../../db/queries.js';

/** Returns the API's `refund` of each label that has one. */
export function listRefunds(database, labelIds) {
  return queryRows(
    database,
    `select label_id, amount_cents, requested_at,
       case state when 'paying' then 'approved' else state end as status,
       case when state in ('requested', 'approved', 'paying') then hold_ends_at end as expected_at
     from refunds where label_id = any($1)`,
    [labelIds],
  );
}

/** Requests a refund of what was paid for the label. */
export function insertLabelRefund(database, { labelId, processorRef, now, holdEndsAt }) {
  return queryRow(
    database,
    `insert into refunds (payment_id, purchase_item_id, label_id, amount_cents, state,
       processor_ref, due_at, requested_at, hold_ends_at)
     select payments.id, item.id, item.label_id, item.amount_cents, 'requested', $2, $3, $3, $4
     from purchase_items item join payments using (purchase_id)
     where item.label_id = $1
     returning *`,
    [labelId, processorRef, now, holdEndsAt],
  );
}

export async function insertOverpaymentRefund(
  database,
  { purchaseId, amountCents, processorRef, now },
) {
  await database.query(
    `insert into refunds
       (payment_id, amount_cents, state, processor_ref, due_at, requested_at, hold_ends_at)
     select id, $2, 'paying', $3, $4, $4, $4 from payments where purchase_id = $1`,
    [purchaseId, amountCents, processorRef, now],
  );
}

/** Returns the `refunds` row with what USPS and the switch need to act on it, or null. */
export function findRefund(database, refundId) {
  return queryRow(
    database,
    `select refunds.*, payments.processor_ref as payment_ref, item.tracking_number,
       item.international
     from refunds
       join payments on payments.id = payment_id
       left join purchase_items item on item.id = purchase_item_id
     where refunds.id = $1`,
    [refundId],
  );
}

export function findRefundByLabel(database, labelId) {
  return queryRow(database, 'select * from refunds where label_id = $1', [labelId]);
}

/** @param {{now: Date, purchaseId?: string}} filter */
export function listDueRefunds(database, { now, purchaseId }) {
  return queryRows(
    database,
    `select refunds.id from refunds join payments on payments.id = payment_id
     where due_at <= $1 and purchase_id = coalesce($2, purchase_id) order by due_at`,
    [now, purchaseId],
  );
}

/**
 * Schedules the retry of a due refund in advance, in 1, 2, 4 ... 64 minutes, so that a crash needs
 * no cleanup. Returns false when the refund is not due.
 */
export async function claimRefund(database, { refundId, now }) {
  const { rowCount } = await database.query(
    `update refunds
     set due_at = $2::timestamptz + make_interval(mins => 1 << least(retry_count, 6)),
       retry_count = retry_count + 1
     where id = $1 and due_at <= $2`,
    [refundId, now],
  );
  return rowCount === 1;
}

/** Compare-and-set: returns false when the current state is not in `fromStates`. */
export async function setRefundState(database, { refundId, fromStates, state, dueAt = null }) {
  const { rowCount } = await database.query(
    'update refunds set state = $3, due_at = $4, retry_count = 0 where id = $1 and state = any($2)',
    [refundId, fromStates, state, dueAt],
  );
  return rowCount === 1;
}

/** Replaces the id that the switch recorded as failed. Only the first of two workers succeeds. */
export async function recordRefundBounce(database, refund, { processorRef, dueAt }) {
  await database.query(
    `update refunds set processor_ref = $3, due_at = $4, bounce_count = bounce_count + 1
     where id = $1 and processor_ref = $2 and state = 'paying'`,
    [refund.id, refund.processor_ref, processorRef, dueAt],
  );
}
