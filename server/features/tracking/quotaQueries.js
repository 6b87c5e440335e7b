import { queryRow } from '../../db/queries.js';

/**
 * Serializes quota decisions across servers until `transaction` ends. Returns the number of calls
 * in the hour before `now`, and whether a Retry-After is still in force.
 */
export async function lockQuotaUsage(transaction, now) {
  await transaction.query(`select pg_advisory_xact_lock(hashtext('parcelwren tracking quota'))`);
  await transaction.query(
    `delete from tracking_calls where greatest(called_at + interval '1 hour', retry_at) <= $1`,
    [now],
  );
  return queryRow(
    transaction,
    `select count(*) as call_count, coalesce(max(retry_at) > $1, false) as is_paused
     from tracking_calls`,
    [now],
  );
}

/** Returns the new row's id. */
export async function recordTrackingCall(database, now) {
  const row = await queryRow(
    database,
    'insert into tracking_calls (called_at) values ($1) returning id',
    [now],
  );
  return row.id;
}

export async function setCallRetryTime(database, { callId, retryAt }) {
  await database.query('update tracking_calls set retry_at = $2 where id = $1', [callId, retryAt]);
}
