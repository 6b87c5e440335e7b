import mapValues from 'lodash/mapValues.js';
import { createApp } from '../server/app.js';
import { migrateDatabase } from '../server/db/migrate.js';
import { sweeps } from '../server/features/index.js';
import { createGateways } from '../server/gateways/index.js';
import { createStoreBillingGateway } from '../server/gateways/store-billing/index.js';
import { loadSettings } from '../server/settings.js';
import { createAdjustableClock } from './clock.js';
import { startStandIns } from './stand-ins/index.js';

const SCRIPTED_USE_MAX_REQUESTS = 10_000_000;

const DEV_ENVIRONMENT = {
  SECRET_KEY: 'development-only-secret-key-0123456789',
  PLUS_DISCOUNT_BASIS_POINTS: '500',
  PLUS_MONTHLY_CAP_CENTS: '5000',
  DAILY_SPENDING_LIMIT_CENTS: '1000000000',
};

/** Tells the dev app where its local billing can reach the stand-ins. */
function createStandInsRoute(standIns) {
  return {
    method: 'get',
    path: '/dev/stand-ins',
    access: 'public',
    handle: async () => ({ url: standIns.publicUrl }),
  };
}

/**
 * Starts the real server against the stand-ins, for the dev entry point, tests and benchmarks.
 *
 * @param {object} options
 * @param {Record<string, string>} [options.environment] Overrides settings.
 * @param {object} [options.rateLimits] Overrides entries of RATE_LIMITS, which are otherwise raised.
 * @param {object} [options.gateways] Overrides gateways.
 * @param {object} [options.state] The clock's and the stand-ins' records from an earlier run.
 */
export async function startStack(options) {
  const { pool, logger, databaseUrl, port, standInPort } = options;
  const { publicHost = '127.0.0.1', state = {}, onStateChange } = options;
  await migrateDatabase({ pool, logger });

  state.clock ??= {};
  const clock = createAdjustableClock(state.clock);
  const standIns = await startStandIns({
    port: standInPort,
    apiPort: port,
    publicHost,
    clock,
    advanceClock,
    state,
    onStateChange,
  });

  const environment = {
    ...DEV_ENVIRONMENT,
    ...standIns.environment,
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    PUBLIC_URL: `http://${publicHost}:${port}`,
    ...options.environment,
  };
  const settings = loadSettings(environment);
  settings.RATE_LIMITS = {
    ...mapValues(settings.RATE_LIMITS, (limit) => ({
      ...limit,
      maxRequests: SCRIPTED_USE_MAX_REQUESTS,
    })),
    ...options.rateLimits,
  };

  const { appleRootCertificate } = standIns.storeBilling;
  const gateways = {
    ...createGateways({ settings, clock }),
    storeBilling: createStoreBillingGateway({ settings, clock, appleRootCertificate }),
    ...options.gateways,
  };
  const extraRoutes = [createStandInsRoute(standIns)];
  const app = createApp({ pool, gateways, clock, settings, logger, extraRoutes });

  /** Advances the clock, then runs the sweeps that are now due. */
  async function advanceClock(seconds) {
    clock.advance(seconds);
    for (const runSweep of Object.values(sweeps)) {
      await runSweep(app.context);
    }
    return { now: clock.now() };
  }

  return {
    url: `http://127.0.0.1:${port}`,
    app,
    context: app.context,
    pool,
    clock,
    standIns,
    environment,
    advanceClock,
    async stop() {
      await app.stop();
      await standIns.stop();
    },
  };
}
