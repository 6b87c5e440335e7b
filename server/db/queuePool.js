import pRetry from 'p-retry';
import pg from 'pg';
import { createTaskTracker } from '../tasks.js';
import { CONNECTION_TIMEOUT_MS, logConnectionErrors } from './pool.js';

const MAX_CONNECTIONS = 8;
const RETRY_OPTIONS = { retries: Infinity, minTimeout: 250, maxTimeout: 2000 };

/**
 * A pool that retries during an outage. Given a refused connection, graphile-worker would leave
 * its running jobs locked for four hours and then stop.
 */
class QueuePool extends pg.Pool {
  #isWaiting = true;
  #connectionAttempts = createTaskTracker();

  connect(callback) {
    const options = { ...RETRY_OPTIONS, shouldRetry: () => this.#isWaiting };
    const connection = this.#connectionAttempts.track(pRetry(() => super.connect(), options));
    if (!callback) return connection;
    connection.then((client) => callback(undefined, client, client.release), callback);
    return undefined;
  }

  stopWaiting() {
    this.#isWaiting = false;
  }

  /** Lets the results of the last jobs get their connections before the pool closes. */
  async drainAndEnd() {
    await this.#connectionAttempts.waitUntilIdle();
    await this.end();
  }
}

/** The job queue's own connections. Jobs themselves use the main pool. */
export function createQueuePool({ databaseUrl, logger }) {
  const pool = new QueuePool({
    connectionString: databaseUrl,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  logConnectionErrors(pool, logger);
  return pool;
}
