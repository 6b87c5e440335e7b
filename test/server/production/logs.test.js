import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buyLabel } from '../../../dev/purchaseFlow.js';
import { TEST_CARDS } from '../../../dev/testCards.js';
import { queryRows } from '../../../server/db/queries.js';
import { routes } from '../../../server/features/index.js';
import { DAY_SECONDS } from '../../support/durations.js';
import { createSample, getRouteName, sendSample } from '../../support/routeSamples/index.js';
import { createSampleAccount } from '../../support/routeSamples/sampleAccount.js';
import { setUpServer } from '../../support/setUpServer.js';
import { TEST_PASSWORD } from '../../support/testServer.js';

const FORBIDDEN_PATTERNS = {
  'session, link or state token': /(?<![\w-])[\w-]{43}(?![\w-])/,
  'authorization header': /bearer/i,
  'signed receipt': /eyJ[\w-]{10}/,
  'payment client secret': /_secret_/,
  'card number': /\b4\d{15}\b/,
  link: /(https?|parcelwren):\/\//,
  'email address': /\w@\w+\.\w+/,
  password: new RegExp(TEST_PASSWORD),
};

const server = await setUpServer();
server.context.logger.level = 'debug';
const account = await createSampleAccount(server);

async function callRoute(routeName, prepareFailure) {
  const sample = await createSample(routeName, account);
  await prepareFailure?.();
  const { status } = await sendSample(sample);
  server.standIns.faults.clear();
  if (status === 200) await sample.undo?.();
}

function failService(service, operation) {
  server.standIns.faults.add({ service, operation, mode: 'fail' });
}

/** PostgreSQL quotes the refused row, with its street address, in the error's `detail`. */
async function causeDatabaseError() {
  await callRoute('POST /v1/recipients', () =>
    server.pool.query('alter table addresses add constraint refuse_all check (false) not valid'),
  );
  await server.pool.query('alter table addresses drop constraint refuse_all');
}

async function sendFailingRequests() {
  await callRoute('POST /v1/addresses/check', () => failService('usps'));
  await callRoute('GET /v1/payment-methods', () => failService('payments'));
  await callRoute('POST /v1/stores/ebay/claim', () => failService('ebay'));
  await callRoute('POST /v1/orders/sync', () => failService('ebay'));
  await buyLabel(account.client, {}, { cardNumber: TEST_CARDS.declined.number });
  await account.client.post('/v1/subscription', {
    store: 'apple',
    receipt: account.subscription.receipt.slice(0, -4),
  });
  await causeDatabaseError();
  failService('ebay');
  await server.runJobs();
  server.standIns.faults.clear();
}

await sendFailingRequests();
for (const route of routes) {
  await callRoute(getRouteName(route));
}
await server.runJobs();
await server.advanceClock(DAY_SECONDS);

const logText = server.logLines.join('');
const logEntries = server.logLines.map((line) => JSON.parse(line));

test('every line is JSON with a level, a time and a message', () => {
  const incompleteEntries = logEntries.filter(({ level, time, msg }) => !(level && time && msg));
  assert.deepEqual(incompleteEntries, []);
});

test('every route logs its method, pattern, status and duration', () => {
  const loggedRouteNames = logEntries
    .filter((entry) => entry.status && entry.responseTime >= 0)
    .map((entry) => `${entry.method} ${entry.route}`);
  const missingNames = routes.map(getRouteName).filter((name) => !loggedRouteNames.includes(name));
  assert.deepEqual(missingNames, []);
});

test('a failed request logs its error under the id of the request', () => {
  const { reqId } = logEntries.find((entry) => entry.status === 500);
  const { err: error } = logEntries.find((entry) => entry.reqId === reqId && entry.err);
  assert.match(error.stack, /refuse_all/);
});

test('a failed job logs its name and error', () => {
  const entry = logEntries.find(({ msg }) => msg === 'job failed');
  assert.deepEqual([entry.job, entry.err.type], ['uploadTracking', 'GatewayError']);
});

for (const [description, pattern] of Object.entries(FORBIDDEN_PATTERNS)) {
  test(`no line holds any ${description}`, () => {
    assert.equal(
      server.logLines.find((line) => pattern.test(line)),
      undefined,
    );
  });
}

test('no line holds a secret setting', () => {
  const leakedNames = Object.entries(server.environment)
    .filter(([name, value]) => /SECRET|KEY|TOKEN$/.test(name) && logText.includes(value))
    .map(([name]) => name);
  assert.deepEqual(leakedNames, []);
});

test('no line holds a street address or the name of an addressee', async () => {
  const addresses = await queryRows(server.pool, 'select distinct name, street1 from addresses');
  const leakedTexts = addresses
    .flatMap(({ name, street1 }) => [name, street1])
    .filter((text) => logText.toLowerCase().includes(text.toLowerCase()));
  assert.deepEqual(leakedTexts, []);
});
