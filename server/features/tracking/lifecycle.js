import { enqueueJob } from '../../db/jobs.js';
import { schedulePoll } from './pollQueries.js';
import { getFirstPollTime } from './pollSchedule.js';

/** Schedules polling and the webhook subscription, in the transaction that makes a label ready. */
export async function startTracking(transaction, { labelId, now }) {
  await schedulePoll(transaction, { labelId, dueAt: getFirstPollTime(now) });
  await enqueueJob(transaction, 'subscribeToTracking', { labelId });
}
