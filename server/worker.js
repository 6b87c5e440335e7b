import { Logger, parseCronItems, run } from 'graphile-worker';
import mapValues from 'lodash/mapValues.js';
import { jobs, sweeps } from './features/index.js';

const CONCURRENT_JOB_COUNT = 8;

export function buildWorkerOptions(context) {
  const logMessage = (level, message) =>
    context.logger[level === 'error' ? 'error' : 'debug'](message);
  return {
    pgPool: context.pool,
    logger: new Logger(() => logMessage),
    noHandleSignals: true,
    taskList: mapValues({ ...jobs, ...sweeps }, (runJob) => (payload) => runJob(context, payload)),
  };
}

/** Runs queued jobs, and each sweep once a minute on one of the servers. */
export function startWorker(context) {
  const cronItems = Object.keys(sweeps).map((name) => ({
    task: name,
    match: '* * * * *',
    options: { maxAttempts: 1, jobKey: name },
  }));
  return run({
    ...buildWorkerOptions(context),
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(cronItems),
  });
}
