import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_TAG_COUNT } from '@parcelwren/rules/tags';
import { buyLabel } from '../../../dev/purchaseFlow.js';
import { BOSTON_RECIPIENT } from '../../../dev/sampleShipments.js';
import { DAY_SECONDS } from '../../support/durations.js';
import { buyRefusedLabel, buyTaggedLabel, patchLabel } from '../../support/labels.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = await setUpServer();

async function fetchTags(client) {
  return (await client.get('/v1/tags')).body.tags;
}

test('another user cannot read, edit or delete a label', async () => {
  const path = `/v1/labels/${(await buyLabel(await server.signUp())).id}`;
  const otherClient = await server.signUp();
  assert.equal((await otherClient.get(path)).status, 404);
  assert.equal((await otherClient.patch(path, { tags: ['x'] })).status, 404);
  assert.equal((await otherClient.delete(path)).status, 404);
});

test('archiving keeps the tags', async () => {
  const client = await server.signUp();
  const label = await buyTaggedLabel(client, BOSTON_RECIPIENT, ['etsy']);
  assert.deepEqual((await patchLabel(client, label, { archived: true })).tags, ['etsy']);
});

test('an unarchived label returns to the list', async () => {
  const client = await server.signUp();
  const label = await patchLabel(client, await buyLabel(client), { archived: true });
  await patchLabel(client, label, { archived: false });
  assert.equal((await client.get('/v1/labels')).body.labels.length, 1);
});

test('tags are listed once each, most used first', async () => {
  const client = await server.signUp();
  await buyTaggedLabel(client, BOSTON_RECIPIENT, ['books', 'ETSY']);
  await buyTaggedLabel(client, BOSTON_RECIPIENT, ['etsy']);
  assert.deepEqual(await fetchTags(client), ['etsy', 'books']);
});

test('concurrent edits leave only the final tags listed', async () => {
  const client = await server.signUp();
  const label = await buyLabel(client);
  await Promise.all(['a', 'b', 'c', 'd'].map((tag) => patchLabel(client, label, { tags: [tag] })));
  const { tags } = (await client.get(`/v1/labels/${label.id}`)).body.label;
  assert.deepEqual(await fetchTags(client), tags);
});

test('the longest tags after Unicode decomposition fit the index', async () => {
  const client = await server.signUp();
  // Each Hangul syllable decomposes into as many as three 3-byte characters.
  const buildSyllable = (seed) => String.fromCodePoint(0xac00 + ((seed * seed * 7919) % 11_172));
  const tags = Array.from({ length: MAX_TAG_COUNT }, (_, tagIndex) =>
    Array.from({ length: 23 }, (_, index) => buildSyllable(tagIndex * 23 + index)).join(''),
  );
  assert.deepEqual((await buyTaggedLabel(client, BOSTON_RECIPIENT, tags)).tags, tags);
});

test('a purchased label cannot be deleted', async () => {
  const client = await server.signUp();
  const response = await client.delete(`/v1/labels/${(await buyLabel(client)).id}`);
  assert.equal(response.body.error.code, 'not_deletable');
});

test('a failed label can be deleted', async () => {
  const client = await server.signUp();
  const path = `/v1/labels/${(await buyRefusedLabel(client, server.controls)).id}`;
  await client.delete(path);
  assert.equal((await client.get(path)).status, 404);
});

test('a failed label cannot be archived', async () => {
  const client = await server.signUp();
  const label = await buyRefusedLabel(client, server.controls);
  const response = await client.patch(`/v1/labels/${label.id}`, { archived: true });
  assert.equal(response.body.error.code, 'not_archivable');
});

test('refundable_until is null once the refund window has passed', async () => {
  const client = await server.signUp();
  const label = await buyLabel(client);
  assert.notEqual(label.refundable_until, null);
  server.clock.advance((server.context.settings.REFUND_WINDOW_DAYS + 1) * DAY_SECONDS);
  assert.equal((await client.get(`/v1/labels/${label.id}`)).body.label.refundable_until, null);
});
