import { Logger, parseCronItems, run } from 'graphile-worker';
import mapValues from 'lodash/mapValues.js';
import pRetry from 'p-retry';
import { unlockJobs } from './db/jobs.js';
import { jobs, sweeps } from './features/index.js';

const CONCURRENT_JOB_COUNT = 8;
const RESTART_RETRY_OPTIONS = { retries: Infinity, minTimeout: 500, maxTimeout: 2000 };

// Unbatched, a failure to record a job's result is an unhandled rejection, which ends the process.
// Batched, it only stops the runner.
const BATCHING_PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

function createTask(context, name, runJob) {
  return async (payload, { job }) => {
    const details = { job: name, jobId: job.id, attempt: job.attempts };
    try {
      await runJob(context, payload);
      context.logger.debug(details, 'job finished');
    } catch (error) {
      context.logger.error({ ...details, err: error }, 'job failed');
      throw error;
    }
  };
}

export function buildWorkerOptions(context) {
  function logMessage(level, message, metadata) {
    // createTask has logged the job's result.
    if (metadata?.success || metadata?.failure) return;
    context.logger[level === 'error' ? 'error' : 'debug'](message);
  }
  return {
    pgPool: context.pool,
    logger: new Logger(() => logMessage),
    noHandleSignals: true,
    taskList: mapValues({ ...jobs, ...sweeps }, (runJob, name) =>
      createTask(context, name, runJob),
    ),
  };
}

/** `finished` resolves once the runner stops, with its worker pool's id if a result was lost. */
async function startRunner(context) {
  const cronItems = Object.keys(sweeps).map((name) => ({
    task: name,
    match: '* * * * *',
    options: { maxAttempts: 1, jobKey: name },
  }));
  const runner = await run({
    ...buildWorkerOptions(context),
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(cronItems),
    preset: BATCHING_PRESET,
  });
  let isRunning = true;
  let failedPoolId = null;
  runner.events.once('stop', () => (isRunning = false));
  runner.events.once('pool:fatalError', ({ workerPool }) => (failedPoolId = workerPool.id));
  return {
    finished: runner.promise.then(() => failedPoolId),
    async stop() {
      if (isRunning) await runner.stop();
    },
  };
}

/**
 * Runs queued jobs, and each sweep once a minute on one of the servers. A job that ends during a
 * database outage runs again afterwards.
 */
export async function startWorker(context) {
  const shutdown = new AbortController();
  const { signal } = shutdown;
  let runner = await startRunner(context);

  async function replaceRunner(failedPoolId) {
    if (failedPoolId) await unlockJobs(context.pool, failedPoolId);
    runner = await startRunner(context);
    if (signal.aborted) await runner.stop();
  }

  async function superviseRunner() {
    while (true) {
      const failedPoolId = await runner.finished;
      if (signal.aborted) return;
      context.logger.warn('job runner stopped; restarting');
      await pRetry(() => replaceRunner(failedPoolId), { ...RESTART_RETRY_OPTIONS, signal });
    }
  }

  const supervision = superviseRunner().catch((error) => {
    if (!signal.aborted) throw error;
  });
  return {
    async stop() {
      shutdown.abort();
      await Promise.all([runner.stop(), supervision]);
    },
  };
}
