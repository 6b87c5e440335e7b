import { randomUUID } from 'node:crypto';
import { makeWorkerUtils, runOnce } from 'graphile-worker';
import { createApiClient, signUpUser } from '../../dev/apiClient.js';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/database.js';
import { startStack } from '../../dev/stack.js';
import { createPool } from '../../server/db/pool.js';
import { createLogger } from '../../server/logger.js';
import { buildWorkerOptions } from '../../server/worker.js';
import { findFreePort } from './ports.js';
import { waitUntil } from './waitUntil.js';

export const TEST_PASSWORD = 'correct horse battery';

export function generateEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Runs every queued job once, including those that wait for a delay or a retry. */
async function runQueuedJobs(context) {
  const options = buildWorkerOptions(context);
  const { rows } = await context.pool.query('select id::text from graphile_worker.jobs');
  const workerUtils = await makeWorkerUtils(options);
  await workerUtils.rescheduleJobs(
    rows.map((row) => row.id),
    { runAt: new Date(0) },
  );
  await workerUtils.release();
  await runOnce(options);
  // graphile-worker records a job's result after `runOnce` resolves.
  await waitUntil(async () => {
    const { rowCount } = await context.pool.query(
      'select from graphile_worker.jobs where locked_at is not null',
    );
    return rowCount === 0;
  });
}

/**
 * Starts the real server and the stand-ins on a new database. Takes the options of `startStack`,
 * and `withWorker` to run jobs in the background instead of through `runJobs()`.
 */
export async function startTestServer({ withWorker = false, ...stackOptions } = {}) {
  const databaseName = `parcelwren_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await createDatabase(databaseUrl);

  const logLines = [];
  const destination = process.env.PRINT_LOGS
    ? process.stderr
    : { write: (line) => logLines.push(line) };
  const logger = createLogger({ level: 'info', destination });
  const pool = createPool({ databaseUrl, logger });
  const stack = await startStack({
    pool,
    logger,
    databaseUrl,
    port: await findFreePort(),
    standInPort: await findFreePort(),
    ...stackOptions,
  });
  await stack.app.listen();
  if (withWorker) await stack.app.startWorker();

  return {
    ...stack,
    databaseUrl,
    logLines,
    anonymous: createApiClient({ url: stack.url }),
    controls: createApiClient({ url: `${stack.standIns.url}/control` }),
    signUp: (email = generateEmail()) => signUpUser(stack.url, { email, password: TEST_PASSWORD }),
    runJobs: () => runQueuedJobs(stack.context),
    async stop() {
      await stack.stop();
      await pool.end();
      await dropDatabase(databaseUrl);
    },
  };
}
