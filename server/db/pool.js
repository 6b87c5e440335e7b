import pg from 'pg';

const MAX_CONNECTIONS = 20;
export const CONNECTION_TIMEOUT_MS = 10_000;

// Counts, sums of cents and measurements all fit a double. A date stays 'YYYY-MM-DD' so that no
// time zone can shift it.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

/** An unhandled 'error' event would terminate the process when PostgreSQL restarts. */
export function logConnectionErrors(pool, logger) {
  const logError = (error) => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
}

export function createPool({ databaseUrl, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
    // On large tables the planner's estimates trigger JIT, which costs more than our queries do.
    options: '-c jit=off',
  });
  logConnectionErrors(pool, logger);
  return pool;
}
