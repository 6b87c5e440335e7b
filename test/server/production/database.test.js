import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import pMap from 'p-map';
import { createApiClient, requireSuccess, signUpUser } from '../../../dev/apiClient.js';
import { createDatabase } from '../../../dev/database.js';
import { buyLabel } from '../../../dev/purchaseFlow.js';
import { SENDER, T_SHIRT_CUSTOMS, TORONTO_RECIPIENT } from '../../../dev/sampleShipments.js';
import {
  createPostgresCluster,
  POSTGRES_BINARY_DIRECTORY,
  runPostgresProgram,
} from '../../support/postgresCluster.js';
import { startPaidCheckout } from '../../support/purchases.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { connectSocket, waitForSocketEvent } from '../../support/sockets.js';
import { generateEmail, startTestServer, TEST_PASSWORD } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const CARRIER_DELAY_MS = 2500;
const skip = !POSTGRES_BINARY_DIRECTORY && 'initdb and pg_ctl are not installed';

describe('two servers on a private PostgreSQL cluster', { skip, timeout: 180_000 }, () => {
  const serverProcesses = [];
  let host;
  let cluster;
  let firstServer;
  let secondServer;

  async function startServer(databaseName) {
    const environment = { ...host.environment, DATABASE_URL: cluster.getDatabaseUrl(databaseName) };
    const server = await startServerProcess(environment);
    serverProcesses.push(server);
    return server;
  }

  function signUp() {
    return signUpUser(firstServer.url, { email: generateEmail(), password: TEST_PASSWORD });
  }

  async function copyDatabase(sourceName, targetName) {
    const directory = await mkdtemp(path.join(tmpdir(), 'parcelwren-dump-'));
    const dumpPath = path.join(directory, 'parcelwren.dump');
    const [sourceUrl, targetUrl] = [sourceName, targetName].map(cluster.getDatabaseUrl);
    await runPostgresProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, sourceUrl]);
    await createDatabase(targetUrl);
    await runPostgresProgram('pg_restore', ['--exit-on-error', `--dbname=${targetUrl}`, dumpPath]);
    await rm(directory, { recursive: true });
  }

  async function fetchLabelsWithPdfs(client) {
    const { labels } = requireSuccess(await client.get('/v1/labels'));
    return pMap(labels, async (label) => ({
      ...label,
      pdf: requireSuccess(await client.get(`/v1/labels/${label.id}/pdf`)),
    }));
  }

  /** Delays the next USPS call of `operation`, and resolves once that call has begun. */
  function delayNextCarrierCall(operation) {
    const { faults } = host.standIns;
    const earlierCallCount = faults.getCallCount('usps', operation);
    faults.add({ service: 'usps', operation, mode: 'delay', ms: CARRIER_DELAY_MS, times: 1 });
    return waitUntil(() => faults.getCallCount('usps', operation) > earlierCallCount);
  }

  /** Stops PostgreSQL while a job and a purchase wait for USPS, so that both end in the outage. */
  async function stopDatabaseDuringWork(checkout) {
    await Promise.all([delayNextCarrierCall('subscribe'), buyLabel(checkout.client)]);
    const labelCall = delayNextCarrierCall('label');
    const completion = checkout.client.post(`/v1/purchases/${checkout.purchase.id}/complete`);
    await labelCall;
    await cluster.stop();
    await Promise.all([completion, sleep(CARRIER_DELAY_MS)]);
  }

  async function runSql(sql) {
    const args = ['--tuples-only', `--command=${sql}`, cluster.getDatabaseUrl('parcelwren')];
    const { stdout } = await runPostgresProgram('psql', args);
    return stdout;
  }

  async function countLockedSubscriptionJobs() {
    return Number(
      await runSql(
        `select count(locked_at) from graphile_worker.jobs where task_identifier like 'subscribe%'`,
      ),
    );
  }

  before(async () => {
    // `host` only runs the stand-ins.
    [host, cluster] = await Promise.all([startTestServer(), createPostgresCluster()]);
    await cluster.start();
    await createDatabase(cluster.getDatabaseUrl('parcelwren'));
    [firstServer, secondServer] = await Promise.all(['parcelwren', 'parcelwren'].map(startServer));
  });

  after(async () => {
    await Promise.all(serverProcesses.map((server) => server.stop('SIGKILL')));
    await Promise.all([host.stop(), cluster.destroy()]);
  });

  test('a dump restores with every label and PDF', async () => {
    const client = await signUp();
    await buyLabel(client);
    await buyLabel(client, { to: TORONTO_RECIPIENT, customs: T_SHIRT_CUSTOMS });

    await copyDatabase('parcelwren', 'restored');
    const { url } = await startServer('restored');

    const restoredLabels = await fetchLabelsWithPdfs(createApiClient({ url, token: client.token }));
    assert.equal(restoredLabels.length, 2);
    assert.deepEqual(restoredLabels, await fetchLabelsWithPdfs(client));
  });

  test('a PostgreSQL restart', async (testContext) => {
    const client = await signUp();
    const socketTarget = { url: secondServer.url, token: client.token };
    const earlierSocket = await connectSocket(testContext, socketTarget);
    const disconnectReasons = [];
    earlierSocket.on('disconnect', (reason) => disconnectReasons.push(reason));
    const checkout = await startPaidCheckout(host, { client });

    await stopDatabaseDuringWork(checkout);
    await testContext.test('is a 503 while it lasts', async () => {
      for (const requestPath of ['/health', '/v1/labels']) {
        const { status, body } = await client.get(requestPath);
        assert.deepEqual([status, body.error.code], [503, 'database_unavailable']);
      }
    });
    await cluster.start();

    await testContext.test('is survived by the API', async () => {
      assert.equal((await client.get('/v1/labels')).status, 200);
    });
    await testContext.test('is survived by the job queue', async () => {
      const { user } = await signUp();
      await waitUntil(() => host.standIns.mail.messages.some(({ to }) => to === user.email));
    });
    await testContext.test('records the result of the job that ended during it', async () => {
      await waitUntil(async () => (await countLockedSubscriptionJobs()) === 0);
    });
    await testContext.test(
      'makes open apps reconnect, as they may have missed events',
      async () => {
        await waitUntil(() => earlierSocket.disconnected);
        assert.deepEqual(disconnectReasons, ['transport close']);
      },
    );
    await testContext.test('is survived by live updates between the servers', async () => {
      const change = waitForSocketEvent(await connectSocket(testContext, socketTarget), 'change');
      await client.put('/v1/account/return-address', SENDER);
      assert.ok((await change).resources);
    });
    await testContext.test('lets the interrupted purchase finish with one label', async () => {
      // Ends the interrupted worker's lease instead of waiting for it.
      await runSql('update purchases set due_at = now() where due_at is not null');
      const purchase = await checkout.completePurchase();
      assert.equal(purchase.status, 'succeeded');
      assert.equal(checkout.getSwitchPayment().amount_received, purchase.amount_cents);
      // The other label is the one that stopDatabaseDuringWork bought.
      assert.equal(checkout.listCarrierLabels().length, 2);
    });
    await testContext.test('leaves both servers able to shut down', async () => {
      assert.deepEqual(await Promise.all([firstServer.stop(), secondServer.stop()]), [0, 0]);
    });
  });
});
