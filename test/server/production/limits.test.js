import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { MAX_CUSTOMS_ITEM_COUNT } from '@parcelwren/rules/customs';
import { MAX_LOOKUP_NUMBER_COUNT } from '@parcelwren/rules/labelSearch';
import { MAX_PASTE_LENGTH } from '@parcelwren/rules/paste';
import { PLANS } from '@parcelwren/rules/plans';
import { MAX_TAG_COUNT } from '@parcelwren/rules/tags';
import times from 'lodash/times.js';
import { AUSTIN_RECIPIENT, T_SHIRT_CUSTOMS } from '../../../dev/sampleShipments.js';
import { MAX_SAVED_RECIPIENTS } from '../../../server/features/addresses/recipients.js';
import { MAX_BODY_BYTES } from '../../../server/http/expressApp.js';
import { MAX_HEADER_BYTES } from '../../../server/http/httpServer.js';
import { RATE_LIMITS } from '../../../server/http/rateLimits.js';
import { MAX_LIST_LENGTH, MAX_NESTING_DEPTH } from '../../../server/http/validation.js';
import { applyMutations, buildNestedJson } from '../../support/malformedInput.js';
import { createSample, sendSample } from '../../support/routeSamples/index.js';
import { createSampleAccount } from '../../support/routeSamples/sampleAccount.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = await setUpServer({
  rateLimits: RATE_LIMITS,
  environment: { TRUSTED_PROXY_COUNT: '1' },
});
const account = await createSampleAccount(server);
const { client, label } = account;

describe('size limits', () => {
  const oversizedBody = { text: 'x'.repeat(MAX_BODY_BYTES) };

  test('a body above MAX_BODY_BYTES is a 413', async () => {
    const { status, body } = await client.post('/v1/addresses/parse', oversizedBody);
    assert.deepEqual([status, body.error.code], [413, 'too_large']);
  });

  test('MAX_BODY_BYTES applies after decompression', async () => {
    const response = await fetch(`${server.url}/v1/auth/sign-in`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
      body: gzipSync(JSON.stringify(oversizedBody)),
    });
    assert.equal(response.status, 413);
  });

  test('a URL above MAX_HEADER_BYTES is a 431', async () => {
    const { status } = await client.get(`/v1/labels?q=${'x'.repeat(MAX_HEADER_BYTES)}`);
    assert.equal(status, 431);
  });

  test('nesting deeper than MAX_NESTING_DEPTH is a 422', async () => {
    const text = JSON.parse(buildNestedJson(MAX_NESTING_DEPTH));
    const { status, body } = await client.post('/v1/addresses/parse', { text });
    assert.equal(status, 422);
    assert.match(body.error.message, /nested too deeply/);
  });

  test('any list longer than MAX_LIST_LENGTH is one error, not one per entry', async () => {
    const labelIds = Array(MAX_LIST_LENGTH + 1).fill(0);
    const { status, body } = await client.post('/v1/labels/pdf', { label_ids: labelIds });
    assert.deepEqual([status, Object.keys(body.error.fields)], [422, ['body']]);
  });

  test('pasted text above MAX_PASTE_LENGTH is a 422', async () => {
    const text = 'x'.repeat(MAX_PASTE_LENGTH + 1);
    const { status, body } = await client.post('/v1/addresses/parse', { text });
    assert.equal(status, 422);
    assert.match(body.error.fields.text, /too much text/);
  });

  test('a recipient beyond MAX_SAVED_RECIPIENTS is a 409', async () => {
    const fullClient = await server.signUp();
    await server.pool.query(
      `insert into addresses
         (user_id, name, street1, city, country, is_saved_recipient, address_key, created_at)
       select $1, 'Name', 'Street', 'City', 'US', true, index, now()
       from generate_series(1, $2) as index`,
      [fullClient.user.id, MAX_SAVED_RECIPIENTS],
    );
    const { status, body } = await fullClient.post('/v1/recipients', AUSTIN_RECIPIENT);
    assert.deepEqual([status, body.error.code], [409, 'recipient_limit']);
  });
});

describe('a list above its limit is refused with that limit', () => {
  const { maxBatchSize } = PLANS.plus;
  const listLimits = [
    ['POST /v1/shipments', 'customs.items', MAX_CUSTOMS_ITEM_COUNT, () => T_SHIRT_CUSTOMS.items[0]],
    ['POST /v1/purchases', 'rate_ids', maxBatchSize, (index) => `rate_${index}`],
    ['POST /v1/orders/quotes', 'rows', maxBatchSize, () => ({ order_id: randomUUID() })],
    ['POST /v1/labels/pdf', 'label_ids', maxBatchSize, () => label.id],
    ['PATCH /v1/labels/:id', 'tags', MAX_TAG_COUNT, (index) => `tag ${index}`],
  ];
  for (const [routeName, field, maxCount, createEntry] of listLimits) {
    test(`${field} of ${routeName}`, async () => {
      const sample = await createSample(routeName, account);
      const mutation = { path: `body.${field}`, value: times(maxCount + 1, createEntry) };
      const { body } = await sendSample(applyMutations(sample, [mutation]));
      assert.match(body.error.message, new RegExp(`up to ${maxCount} `));
    });
  }

  test('tracking numbers of GET /v1/labels', async () => {
    const numbers = times(
      MAX_LOOKUP_NUMBER_COUNT + 1,
      (index) => `940011189922319742${1000 + index}`,
    );
    const { body } = await client.get(`/v1/labels?q=${numbers.join('%0A')}`);
    assert.match(body.error.message, new RegExp(`${MAX_LOOKUP_NUMBER_COUNT} tracking numbers`));
  });
});

describe('rate limits', () => {
  const routeNamesByLimit = {
    authentication: 'POST /v1/auth/sign-up',
    passwordAttempts: 'POST /v1/auth/sign-in',
    codeAttempts: 'POST /v1/auth/sign-in-with-code',
    mail: 'POST /v1/auth/email-link',
    cardAttempts: 'POST /v1/purchases',
    quotes: 'POST /v1/shipments',
    addressChecks: 'POST /v1/addresses/check',
    parsing: 'POST /v1/addresses/parse',
    orderSync: 'POST /v1/orders/sync',
    receipts: 'POST /v1/subscription',
  };

  /** The idempotency key is new each time, because a repeated key is not a new purchase. */
  function sendAttempt(sample, ipAddress = '192.0.2.1') {
    const headers = { 'Idempotency-Key': randomUUID(), 'X-Forwarded-For': ipAddress };
    return sendSample({ ...sample, headers });
  }

  /** Returns a sample whose subject has `remainingCount` requests left under the limit. */
  async function exhaustLimit(limitName, { remainingCount = 0, ipAddress } = {}) {
    const sample = await createSample(routeNamesByLimit[limitName], account);
    await sendAttempt(sample, ipAddress);
    await server.pool.query(`update rate_limits set points = $2 where starts_with(key, $1)`, [
      limitName,
      RATE_LIMITS[limitName].maxRequests - remainingCount,
    ]);
    return sample;
  }

  beforeEach(() => server.pool.query('delete from rate_limits'));

  for (const [limitName, { maxRequests, windowSeconds }] of Object.entries(RATE_LIMITS)) {
    test(`${limitName} allows ${maxRequests} requests, then says when to retry`, async () => {
      const sample = await exhaustLimit(limitName, { remainingCount: 1 });
      assert.notEqual((await sendAttempt(sample)).status, 429);

      const { status, headers, body } = await sendAttempt(sample);
      assert.deepEqual([status, body.error.code], [429, 'rate_limited']);
      assert.match(body.error.message, /Try again in (a minute|\d+ (minutes|hours))\./);
      const retryAfterSeconds = Number(headers.get('Retry-After'));
      assert.ok(retryAfterSeconds > 0 && retryAfterSeconds <= windowSeconds);
    });
  }

  test('an exhausted limit does not affect another user', async () => {
    const sample = await exhaustLimit('parsing');
    const { token } = await server.signUp();
    assert.equal((await sendAttempt({ ...sample, token })).status, 200);
  });

  test('only the address that the trusted proxy appended identifies the client', async () => {
    const sample = await exhaustLimit('authentication', { ipAddress: '192.0.2.1' });
    assert.equal((await sendAttempt(sample, '192.0.2.2, 192.0.2.1')).status, 429);
    assert.notEqual((await sendAttempt(sample, '192.0.2.1, 192.0.2.2')).status, 429);
  });
});
