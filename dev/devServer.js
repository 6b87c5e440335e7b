import pick from 'lodash/pick.js';
import { createPool } from '../server/db/pool.js';
import { createLogger } from '../server/logger.js';
import { createDatabaseIfMissing, getDatabaseUrl } from './database.js';
import { openSavedState } from './savedState.js';
import { seedDatabase } from './seed/index.js';
import { SAMPLE_STREET } from './seed/streets.js';
import { startStack } from './stack.js';
import { TEST_CARDS } from './testCards.js';
import { TEST_LOGINS } from './testLogins.js';

// Service addresses and keys are not among these, so the dev server never reaches a real service.
const ADJUSTABLE_SETTINGS = [
  'WEB_DIRECTORY',
  'DAILY_SPENDING_LIMIT_CENTS',
  'REFUND_WINDOW_DAYS',
  'REFUND_HOLD_DAYS',
  'PLUS_DISCOUNT_BASIS_POINTS',
  'PLUS_MONTHLY_CAP_CENTS',
];

export const PORT = Number(process.env.PORT || 3000);
export const APP_PORT = Number(process.env.APP_PORT || 8081);
const STAND_IN_PORT = Number(process.env.STAND_IN_PORT || PORT + 1);

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

async function prepareDatabase(databaseUrl) {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    exitWithMessage(
      `Cannot use PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/parcelwren`,
    );
  }
}

function listAppUrls(host) {
  return [
    'parcelwren://',
    `exp://${host}:${APP_PORT}/--/`,
    ...[host, 'localhost', '127.0.0.1'].flatMap((name) => [
      `http://${name}:${APP_PORT}/`,
      `http://${name}:${PORT}/`,
    ]),
  ];
}

/** The lines that tell a developer what to open and what to type. */
export function describeDevServer() {
  const logins = Object.entries(TEST_LOGINS).map(
    ([plan, { email, password }]) => `${email} / ${password} (${plan})`,
  );
  const cards = Object.values(TEST_CARDS).map(
    ({ number, description }) => `${number.match(/.{4}/g).join(' ')} ${description}`,
  );
  const indent = '\n             ';
  return [
    `API          http://localhost:${PORT}`,
    `Stand-ins    http://localhost:${STAND_IN_PORT} (inbox, tracking events, faults, clock)`,
    `Test logins  ${logins.join(indent)}`,
    `Test cards   ${[...cards, 'with any future date and any security code'].join(indent)}`,
    `Street       type "${SAMPLE_STREET.query}" to see suggestions`,
  ];
}

/** Starts the API, its jobs and the stand-ins. `host` is how browsers and phones reach them. */
export async function startDevServer({ host }) {
  const databaseUrl = getDatabaseUrl();
  await prepareDatabase(databaseUrl);
  const logger = createLogger({ level: process.env.LOG_LEVEL || 'warn' });
  const pool = createPool({ databaseUrl, logger });
  const savedState = await openSavedState({ pool, logger });

  let stack;
  try {
    stack = await startStack({
      pool,
      logger,
      databaseUrl,
      port: PORT,
      standInPort: STAND_IN_PORT,
      publicHost: host,
      state: savedState.state,
      onStateChange: savedState.scheduleSave,
      environment: {
        APP_URLS: listAppUrls(host).join(','),
        ...pick(process.env, ADJUSTABLE_SETTINGS),
      },
    });
    await seedDatabase(stack);
    await stack.app.listen();
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    exitWithMessage(
      `Port ${error.port} is in use: stop that program, or set PORT and STAND_IN_PORT`,
    );
  }
  await stack.app.startWorker();

  return {
    async stop() {
      await stack.stop();
      await savedState.close();
      await pool.end();
    },
  };
}
