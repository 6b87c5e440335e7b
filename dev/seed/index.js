import { once } from 'node:events';
import { addDays, addMinutes } from '@parcelwren/rules/time';
import sortBy from 'lodash/sortBy.js';
import { findUserByEmail } from '../../server/features/accounts/userQueries.js';
import { routes } from '../../server/features/index.js';
import { createExpressApp } from '../../server/http/expressApp.js';
import { createApiClient, requireSuccess, signUpUser } from '../apiClient.js';
import { buyLabel } from '../purchaseFlow.js';
import { SENDER } from '../sampleShipments.js';
import { subscribeToPlus } from '../subscriptionFlow.js';
import { TEST_LOGINS } from '../testLogins.js';
import { FREE_HISTORY, PLUS_HISTORY, SAVED_PACKAGES, SAVED_RECIPIENTS } from './history.js';
import { seedStreets } from './streets.js';

const HISTORY_DAYS = 75;

// The scans that lead to each status, with the hours after purchase at which they happen.
const IN_TRANSIT_SCANS = [
  ['in_transit', 5],
  ['in_transit', 30],
];
const OUT_FOR_DELIVERY_SCANS = [...IN_TRANSIT_SCANS, ['out_for_delivery', 68]];
const SCANS = {
  ready: [],
  in_transit: IN_TRANSIT_SCANS,
  out_for_delivery: OUT_FOR_DELIVERY_SCANS,
  delivered: [...OUT_FOR_DELIVERY_SCANS, ['delivered', 73]],
  exception: [...OUT_FOR_DELIVERY_SCANS, ['exception', 73]],
};

function setClock(clock, instant) {
  clock.advance((instant - clock.now()) / 1000);
}

async function createAccount(url, credentials) {
  const client = await signUpUser(url, credentials);
  requireSuccess(await client.put('/v1/account/return-address', SENDER));
  for (const recipient of SAVED_RECIPIENTS)
    requireSuccess(await client.post('/v1/recipients', recipient));
  for (const parcel of SAVED_PACKAGES) requireSuccess(await client.post('/v1/packages', parcel));
  return client;
}

async function buyPastLabel(
  { clock, standIns },
  { client, daysAgo, status, tags, shipment, saveCard },
) {
  setClock(clock, addDays(new Date(), -daysAgo));
  const label = await buyLabel(client, shipment, { saveCard });
  requireSuccess(await client.patch(`/v1/labels/${label.id}`, { tags }));
  for (const [scanStatus, hours] of SCANS[status]) {
    await standIns.usps.recordScan({
      tracking_number: label.tracking_number,
      status: scanStatus,
      occurred_at: addMinutes(label.created_at, hours * 60).toISOString(),
      send_webhook: false,
    });
  }
}

/** Replays the test accounts' history through the API, with the clock set to each past date. */
async function seedAccounts(stack, url) {
  setClock(stack.clock, addDays(new Date(), -HISTORY_DAYS));
  const freeClient = await createAccount(url, TEST_LOGINS.free);
  const plusClient = await createAccount(url, TEST_LOGINS.plus);
  await stack.pool.query('update users set email_confirmed_at = created_at where id = any($1)', [
    [freeClient.user.id, plusClient.user.id],
  ]);
  const controls = createApiClient({ url: `${stack.standIns.url}/control` });
  await subscribeToPlus(plusClient, controls, { days: 365, product_id: 'plus_yearly' });

  const assignClient = (history, client) =>
    history.map((entry, index) => ({ ...entry, client, saveCard: index === 0 }));
  const entries = [
    ...assignClient(FREE_HISTORY, freeClient),
    ...assignClient(PLUS_HISTORY, plusClient),
  ];
  for (const entry of sortBy(entries, ({ daysAgo }) => -daysAgo)) {
    await buyPastLabel(stack, entry);
  }
  // Advancing the clock to the real time runs the tracking sweep, which fetches the scans.
  await stack.advanceClock((Date.now() - stack.clock.now()) / 1000);
}

/** Seeds an empty database. It uses a port of its own, so /health answers only afterwards. */
export async function seedDatabase(stack) {
  if (await findUserByEmail(stack.pool, TEST_LOGINS.free.email)) return;
  if (await findUserByEmail(stack.pool, TEST_LOGINS.plus.email)) return;
  await seedStreets(stack.pool);
  const httpServer = createExpressApp(stack.context, routes).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  await seedAccounts(stack, `http://127.0.0.1:${httpServer.address().port}`);
  httpServer.close();
}
