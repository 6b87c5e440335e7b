import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient, signUpUser } from '../../../dev/apiClient.js';
import { createDatabase, dropDatabase } from '../../../dev/database.js';
import { SENDER } from '../../../dev/sampleShipments.js';
import { sweeps } from '../../../server/features/index.js';
import { startPaidCheckout } from '../../support/purchases.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket, waitForSocketEvent } from '../../support/sockets.js';
import { generateEmail, TEST_PASSWORD } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const FROZEN_CLOCK_URL = new URL('../../support/frozenClock.js', import.meta.url);
const MIGRATIONS_URL = new URL('../../../server/db/migrations', import.meta.url);
const DUPLICATE_SWEEP_WAIT_MS = 500;

// This server only hosts the stand-ins. The processes share a database that nothing has migrated.
const host = await setUpServer();
const environment = { ...host.environment, DATABASE_URL: `${host.databaseUrl}_fresh` };
await createDatabase(environment.DATABASE_URL);

const frozenClockEnvironment = {
  ...environment,
  LOG_LEVEL: 'debug',
  NODE_OPTIONS: `--no-warnings --import=${FROZEN_CLOCK_URL}`,
  MINUTE_START_MS: String(new Date().setSeconds(0, 0)),
};
const servers = await Promise.all([
  startServerProcess(frozenClockEnvironment),
  startServerProcess(frozenClockEnvironment),
]);
const [firstServer, secondServer] = servers;

after(async () => {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  await dropDatabase(environment.DATABASE_URL);
});

function listLogEntries(message) {
  return servers
    .flatMap((server) => server.logLines.map((line) => JSON.parse(line)))
    .filter((entry) => entry.msg === message);
}

function listFinishedSweeps() {
  return listLogEntries('job finished')
    .map((entry) => entry.job)
    .filter((name) => name in sweeps);
}

function signUp(server) {
  return signUpUser(server.url, { email: generateEmail(), password: TEST_PASSWORD });
}

test('servers that start together apply each migration once', () => {
  const appliedFiles = listLogEntries('migration applied').map((entry) => `${entry.migration}.sql`);
  assert.deepEqual(appliedFiles, readdirSync(MIGRATIONS_URL).sort());
});

test('a sweep that one server ran in this minute is not repeated by the other', async () => {
  const sweepNames = Object.keys(sweeps);
  process.kill(firstServer.pid, 'SIGUSR2');
  await waitUntil(() => listFinishedSweeps().length >= sweepNames.length);

  process.kill(secondServer.pid, 'SIGUSR2');
  await sleep(DUPLICATE_SWEEP_WAIT_MS);

  assert.deepEqual(listFinishedSweeps().sort(), sweepNames.sort());
});

test('a change made on one server reaches a socket on the other', async (testContext) => {
  const client = await signUp(firstServer);
  const socket = await connectSocket(testContext, { url: secondServer.url, token: client.token });
  const change = waitForSocketEvent(socket, 'change');

  await client.put('/v1/account/return-address', SENDER);

  assert.deepEqual(await change, { resources: ['account'] });
});

test('signing out on one server closes the socket on the other', async (testContext) => {
  const client = await signUp(firstServer);
  const socket = await connectSocket(testContext, { url: secondServer.url, token: client.token });
  const disconnectReason = waitForSocketEvent(socket, 'disconnect');

  await client.post('/v1/auth/sign-out');

  assert.equal(await disconnectReason, 'io server disconnect');
});

test('SIGTERM during a purchase', async (testContext) => {
  const { faults } = host.standIns;
  const server = await startServerProcess(environment);
  testContext.after(() => server.stop('SIGKILL'));
  const client = await signUp(server);
  const checkout = await startPaidCheckout(host, { client });
  faults.add({ service: 'usps', operation: 'label', mode: 'delay', ms: 1200 });

  const pendingResponse = client.post(`/v1/purchases/${checkout.purchase.id}/complete`);
  await waitUntil(() => faults.getCallCount('usps', 'label') > 0);
  const [response, exitCode] = await Promise.all([pendingResponse, server.stop('SIGTERM')]);
  const { purchase } = response.body;

  await testContext.test('lets the purchase finish and be charged', () => {
    assert.equal(purchase.status, 'succeeded');
    assert.equal(checkout.getSwitchPayment().amount_received, purchase.amount_cents);
  });
  await testContext.test('tells the client not to reuse the connection', () => {
    assert.equal(response.headers.get('Connection'), 'close');
  });
  await testContext.test('leaves a label that another server prints', async () => {
    const otherClient = createApiClient({ url: secondServer.url, token: client.token });
    const { status } = await otherClient.get(`/v1/labels/${purchase.labels[0].id}/pdf`);
    assert.equal(status, 200);
  });
  await testContext.test('exits with status 0', () => assert.equal(exitCode, 0));
});
