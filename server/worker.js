import { Logger, parseCronItems, run } from 'graphile-worker';
import mapValues from 'lodash/mapValues.js';
import { createQueuePool } from './db/queuePool.js';
import { jobs, sweeps } from './features/index.js';

const CONCURRENT_JOB_COUNT = 8;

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

/** Runs queued jobs, and each sweep once a minute on one of the servers. */
export async function startWorker(context) {
  const queuePool = createQueuePool({
    databaseUrl: context.settings.DATABASE_URL,
    logger: context.logger,
  });
  const cronItems = Object.keys(sweeps).map((name) => ({
    task: name,
    match: '* * * * *',
    options: { maxAttempts: 1, jobKey: name },
  }));
  const runner = await run({
    ...buildWorkerOptions(context),
    pgPool: queuePool,
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(cronItems),
  });
  return {
    async stop() {
      queuePool.stopWaiting();
      await runner.stop();
      await queuePool.drainAndEnd();
    },
  };
}
