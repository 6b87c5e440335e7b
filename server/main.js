import { createApp } from './app.js';
import { systemClock as clock } from './clock.js';
import { migrateDatabase } from './db/migrate.js';
import { createPool } from './db/pool.js';
import { createGateways } from './gateways/index.js';
import { createLogger } from './logger.js';
import { loadSettingsOrExit } from './settings.js';
import { waitForStopSignal } from './signals.js';

const settings = loadSettingsOrExit();
const logger = createLogger({ level: settings.LOG_LEVEL });
// graphile-worker does not await the query that records a job's result, which an outage can cut off.
process.on('unhandledRejection', (error) => logger.error({ err: error }, 'unhandled rejection'));
const pool = createPool({ databaseUrl: settings.DATABASE_URL, logger });
await migrateDatabase({ pool, logger });

const gateways = createGateways({ settings, clock });
const app = createApp({ pool, gateways, clock, settings, logger });
await app.startWorker();
await app.listen();
logger.info({ port: settings.PORT }, 'server listening');

const signal = await waitForStopSignal();
logger.info({ signal }, 'server stopping');
await app.stop();
await pool.end();
