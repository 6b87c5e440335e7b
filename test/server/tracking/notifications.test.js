import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { runTransaction } from '../../../server/db/queries.js';
import { enqueueNotification } from '../../../server/features/tracking/notifications.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket, waitForSocketEvent } from '../../support/sockets.js';
import { createTrackedLabel } from '../../support/tracking.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = await setUpServer();
const { gateways, live } = server.context;

function listSubjects(messages) {
  return messages.map((message) => message.subject).sort();
}

/** Connects an app that acknowledges with `isShown`. Returns the notifications that it receives. */
async function connectApp(testContext, client, { isShown }) {
  const notifications = [];
  const socket = await connectSocket(testContext, client);
  socket.on('notification', (notification, acknowledge) => {
    notifications.push(notification);
    acknowledge(isShown);
  });
  return notifications;
}

/** Hands in a push gateway until the test ends, and returns the mock of its `sendPush`. */
function installPushGateway(testContext, outcome) {
  gateways.push = { sendPush: testContext.mock.fn(async () => ({ outcome })) };
  testContext.after(() => {
    gateways.push = null;
  });
  return gateways.push.sendPush.mock;
}

describe('which scans notify', () => {
  test('out for delivery, an exception and delivered notify once each', async () => {
    const { recordScan, collectMail } = await createTrackedLabel(server);
    for (const status of ['in_transit', 'out_for_delivery', 'exception', 'delivered']) {
      await recordScan(status);
      await recordScan(status);
    }
    const expectedSubjects = ['Delivered', 'Delivery problem', 'Out for delivery'];
    assert.deepEqual(listSubjects(await collectMail()), expectedSubjects);
  });

  test('each kind of exception notifies', async () => {
    const { recordScan, collectMail } = await createTrackedLabel(server);
    await recordScan('exception', { detail: 'held_for_pickup' });
    await recordScan('exception', { detail: 'returned' });
    const expectedSubjects = ['Held for pickup', 'On its way back to you'];
    assert.deepEqual(listSubjects(await collectMail()), expectedSubjects);
  });

  test('the delivery of a returned package is announced as a return', async () => {
    const { client, recordScan, collectMail } = await createTrackedLabel(server);
    await client.patch('/v1/account', { notify_exception: false });
    await recordScan('exception', { detail: 'returned' });
    await recordScan('delivered');
    assert.deepEqual(listSubjects(await collectMail()), ['Returned to you']);
  });

  test('a late scan does not notify', async () => {
    const { recordScan, collectMail } = await createTrackedLabel(server);
    await recordScan('in_transit');
    await recordScan('exception', { occurred_at: '2020-01-01T00:00:00Z' });
    assert.deepEqual(await collectMail(), []);
  });

  for (const [preference, expectedSubjects] of Object.entries({
    notify_delivery: ['Delivery problem', 'Out for delivery'],
    notify_out_for_delivery: ['Delivered', 'Delivery problem'],
    notify_exception: ['Delivered', 'Out for delivery'],
  })) {
    test(`${preference} switches off only its own notification`, async () => {
      const { client, recordScan, collectMail } = await createTrackedLabel(server);
      await client.patch('/v1/account', { [preference]: false });
      for (const status of ['out_for_delivery', 'exception', 'delivered']) {
        await recordScan(status);
      }
      assert.deepEqual(listSubjects(await collectMail()), expectedSubjects);
    });
  }
});

describe('delivery', () => {
  test('an app that shows the notification prevents the email', async (testContext) => {
    const { client, label, recordScan, collectMail } = await createTrackedLabel(server);
    const notifications = await connectApp(testContext, client, { isShown: true });
    await recordScan('delivered');
    assert.deepEqual(await collectMail(), []);
    assert.deepEqual(
      notifications.map(({ title, path }) => ({ title, path })),
      [{ title: 'Delivered', path: `labels/${label.id}` }],
    );
  });

  test('a notification that the app did not show is emailed', async (testContext) => {
    const { client, recordScan, collectMail } = await createTrackedLabel(server);
    await connectApp(testContext, client, { isShown: false });
    await recordScan('delivered');
    const [message] = await collectMail();
    assert.equal(message.to, client.user.email);
  });

  test('the emailed link forwards to the label in the app', async () => {
    const { label, recordScan, collectMail } = await createTrackedLabel(server);
    await recordScan('delivered');
    const [message] = await collectMail();
    const page = await server.anonymous.get(new URL(message.text.match(/http\S+/)[0]).pathname);
    assert.match(page.body, new RegExp(`parcelwren://labels/${label.id}`));
  });

  test('a failed email is retried', async (testContext) => {
    const { recordScan, collectMail } = await createTrackedLabel(server);
    await recordScan('delivered');
    const { mock } = testContext.mock.method(gateways.mail, 'sendMail', async () => {
      throw new Error('SMTP timeout');
    });
    await server.runJobs();
    mock.restore();
    const message = await waitUntil(async () => (await collectMail())[0]);
    assert.equal(message.subject, 'Delivered');
  });

  test('a push gateway takes the notification before email', async (testContext) => {
    const sendPush = installPushGateway(testContext, 'sent');
    const { client, recordScan, collectMail } = await createTrackedLabel(server);
    await client.patch('/v1/account', { push_token: 'ios:valid' });
    await recordScan('delivered');
    assert.deepEqual(await collectMail(), []);
    assert.equal(sendPush.calls[0].arguments[0].token, 'ios:valid');
  });

  test('an invalid push token is replaced by email', async (testContext) => {
    installPushGateway(testContext, 'invalid_token');
    const { client, recordScan, collectMail } = await createTrackedLabel(server);
    await client.patch('/v1/account', { push_token: 'ios:expired' });
    await recordScan('delivered');
    assert.deepEqual(listSubjects(await collectMail()), ['Delivered']);
    assert.equal((await client.get('/v1/account')).body.user.push_token, null);
  });
});

describe('enqueueNotification', () => {
  function buildNotification({ client, label }, overrides) {
    const content = { title: 'Title', body: 'Body', path: `labels/${label.id}` };
    return { userId: client.user.id, dedupeKey: 'key', ...content, ...overrides };
  }

  test('a notification without mailFallback is never emailed', async () => {
    const tracked = await createTrackedLabel(server);
    await enqueueNotification(server.pool, buildNotification(tracked, { mailFallback: false }));
    assert.deepEqual(await tracked.collectMail(), []);
  });

  test('a rolled-back transaction notifies nobody', async () => {
    const tracked = await createTrackedLabel(server);
    const result = runTransaction(server.pool, async (transaction) => {
      await enqueueNotification(transaction, buildNotification(tracked, { mailFallback: true }));
      throw new Error('rollback');
    });
    await assert.rejects(result, /rollback/);
    assert.deepEqual(await tracked.collectMail(), []);
  });
});

describe('sockets', () => {
  for (const token of [undefined, 'unknown-token', { length: 1 }]) {
    test(`token ${JSON.stringify(token)} is refused`, async (testContext) => {
      await assert.rejects(connectSocket(testContext, { url: server.url, token }), /unauthorized/);
    });
  }

  test('a scan tells the owner to refetch labels', async (testContext) => {
    const { client, recordScan } = await createTrackedLabel(server);
    const change = waitForSocketEvent(await connectSocket(testContext, client), 'change');
    await recordScan('in_transit');
    assert.deepEqual(await change, { resources: ['labels'] });
  });

  test('another user receives nothing', async (testContext) => {
    const otherClient = await server.signUp();
    const socket = await connectSocket(testContext, otherClient);
    const eventNames = [];
    socket.onAny((eventName) => eventNames.push(eventName));

    const { recordScan } = await createTrackedLabel(server);
    await recordScan('delivered');
    await server.runJobs();

    // Events arrive in order, so a leaked event would precede the sentinel.
    socket.on('sentinel', (payload, acknowledge) => acknowledge(true));
    await live.deliverEvent(otherClient.user.id, 'sentinel', {});
    assert.deepEqual(eventNames, ['sentinel']);
  });

  test('signing out disconnects the socket', async (testContext) => {
    const client = await server.signUp();
    const reason = waitForSocketEvent(await connectSocket(testContext, client), 'disconnect');
    await client.post('/v1/auth/sign-out');
    assert.equal(await reason, 'io server disconnect');
  });
});
