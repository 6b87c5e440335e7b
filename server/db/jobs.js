/**
 * Queues a job. Given a transaction, the job exists only if that transaction commits. A job that
 * throws is retried with exponential backoff, 25 times over about three days.
 *
 * @param {import('./queries.js').Database} database
 * @param {string} name A key of some feature's `jobs`.
 * @param {object} payload Ids only: no tokens or addresses.
 * @param {{jobKey?: string, delaySeconds?: number}} [options] A job replaces a waiting job with
 *   the same `jobKey`.
 */
export async function enqueueJob(database, name, payload, { jobKey, delaySeconds = 0 } = {}) {
  await database.query(
    `select graphile_worker.add_job(
       $1, $2::json, job_key => $3, run_at => now() + make_interval(secs => $4))`,
    [name, JSON.stringify(payload), jobKey, delaySeconds],
  );
}

/** Frees the jobs that a killed server or an outage left locked; the queue itself waits 4 hours. */
export async function unlockAbandonedJobs({ pool }) {
  await pool.query(
    `select graphile_worker.force_unlock_workers(array(
       select distinct locked_by from graphile_worker.jobs
       where locked_at < now() - interval '10 minutes'))`,
  );
}
