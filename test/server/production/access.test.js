import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { z } from 'zod';
import { routes } from '../../../server/features/index.js';
import { getRouteAccess } from '../../../server/http/router.js';
import { createSample, getRouteName, sendSample } from '../../support/routeSamples/index.js';
import { createSampleAccount } from '../../support/routeSamples/sampleAccount.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket, waitForSocketEvent } from '../../support/sockets.js';

const server = await setUpServer();
const account = await createSampleAccount(server);
const otherClient = await server.signUp();

// Listed here, not read from the route table, so that opening a route to everyone fails a test.
const PUBLIC_ROUTE_NAMES = [
  'GET /health',
  'GET /open/:appIndex/:screen',
  'GET /open/:appIndex/labels/:id',
  'GET /notices/opt-out/:emailHash/:signature',
  'POST /notices/opt-out/:emailHash/:signature',
  'POST /v1/auth/sign-up',
  'POST /v1/auth/sign-in',
  'POST /v1/auth/email-link',
  'POST /v1/auth/sign-in-with-link',
  'POST /v1/auth/sign-in-with-code',
  'GET /v1/stores/ebay/callback',
  'GET /v1/webhooks/ebay',
];
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const webhookRoutes = routes.filter((route) => getRouteAccess(route) === 'webhook');
const userRoutes = routes.filter(
  (route) => !webhookRoutes.includes(route) && !PUBLIC_ROUTE_NAMES.includes(getRouteName(route)),
);

/** True when the route has a path parameter, or an input named `*_id` or `*_ids`. */
function takesRecordId({ path, query, body }) {
  const schemas = [query, body]
    .filter(Boolean)
    .map((schema) => z.toJSONSchema(schema, { io: 'input' }));
  return path.includes(':') || /_ids?":/.test(JSON.stringify(schemas));
}

/** Returns the content of `sample` under the signature of `otherSample`. */
function replaceSignature(sample, otherSample) {
  if (sample.headers) return { ...sample, headers: otherSample.headers };
  const [header, payload] = sample.body.signedPayload.split('.');
  const otherSignature = otherSample.body.signedPayload.split('.').at(-1);
  return { ...sample, body: { signedPayload: `${header}.${payload}.${otherSignature}` } };
}

describe('a request without a token is a 401', () => {
  for (const routeName of userRoutes.map(getRouteName)) {
    test(routeName, async () => {
      const sample = await createSample(routeName, account);
      const { status, body } = await sendSample({ ...sample, token: null });
      assert.deepEqual([status, body.error?.code], [401, 'unauthorized']);
    });
  }
});

describe('a request with the ids of another user is a 404', () => {
  const routeNames = userRoutes.filter(takesRecordId).map(getRouteName);
  for (const routeName of [...routeNames, 'POST /v1/stores/ebay/claim']) {
    test(routeName, async () => {
      const sample = await createSample(routeName, account);
      const { status, body } = await sendSample({ ...sample, token: otherClient.token });
      assert.deepEqual([status, body.error?.code], [404, 'not_found']);
    });
  }
});

describe('the same request from the owner succeeds', () => {
  for (const routeName of routes.map(getRouteName)) {
    test(routeName, async () => {
      const sample = await createSample(routeName, account);
      const { status, body } = await sendSample(sample);
      assert.ok(status < 400, `HTTP ${status}: ${body.error?.message}`);
      await sample.undo?.();
    });
  }
});

describe('a new user reads no record of another user', () => {
  const listRoutes = userRoutes.filter((route) => route.method === 'get' && !takesRecordId(route));
  for (const routeName of listRoutes.map(getRouteName)) {
    test(routeName, async () => {
      const sample = await createSample(routeName, account);
      const { body } = await sendSample({ ...sample, token: otherClient.token });
      const replyText = JSON.stringify(body).replaceAll(otherClient.user.id, '');
      assert.equal(replyText.match(UUID_PATTERN), null);
    });
  }
});

for (const routeName of webhookRoutes.map(getRouteName)) {
  describe(routeName, () => {
    test('refuses a message without a signature', async () => {
      const sample = await createSample(routeName, account);
      const unsignedBody = { ...sample.body, signedPayload: undefined };
      const { body } = await sendSample({ ...sample, headers: {}, body: unsignedBody });
      assert.equal(body.error?.code, 'invalid_signature');
    });

    test('refuses the signature of another message', async () => {
      const sample = await createSample(routeName, account);
      server.clock.advance(1);
      const otherSample = await createSample(routeName, account);
      const { body } = await sendSample(replaceSignature(sample, otherSample));
      assert.equal(body.error?.code, 'invalid_signature');
    });
  });
}

describe('a socket', () => {
  for (const token of [undefined, 'unknown-token', { length: 1 }]) {
    test(`is refused with token ${JSON.stringify(token)}`, async (testContext) => {
      await assert.rejects(connectSocket(testContext, { url: server.url, token }), /unauthorized/);
    });
  }

  test('receives no change of another user', async (testContext) => {
    const socket = await connectSocket(testContext, otherClient);
    const firstChange = waitForSocketEvent(socket, 'change');
    await sendSample(await createSample('PATCH /v1/labels/:id', account));
    await sendSample(await createSample('PUT /v1/account/return-address', { client: otherClient }));
    assert.deepEqual(await firstChange, { resources: ['account'] });
  });
});
