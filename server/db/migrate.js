import { fileURLToPath } from 'node:url';
import { Logger, runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as migrateSchema } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('./migrations', import.meta.url));

/** Applies pending migrations. Servers that start together wait on one advisory lock. */
export async function migrateDatabase({ pool, logger }) {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('parcelwren migrations'))`);
    await migrateJobQueue({
      pgPool: pool,
      logger: new Logger(() => (level, message) => logger.debug(message)),
    });
    const applied = await migrateSchema({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      noLock: true,
      log: (message) => logger.debug(message),
    });
    for (const migration of applied) {
      logger.info({ migration: migration.name }, 'migration applied');
    }
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}
