import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_PASTE_LENGTH } from '@parcelwren/rules/paste';
import { setUpServer } from '../../support/setUpServer.js';

const PARSE_PATH = '/v1/addresses/parse';
const TEXT = 'Nora Quill\n418 Maple Ave\nBurlington, VT 05401';
const server = await setUpServer();
const client = await server.signUp();

test('the reply holds the address and its uncertain fields', async () => {
  const { body } = await client.post(PARSE_PATH, { text: TEXT });
  assert.equal(body.address.street1, '418 Maple Ave');
  assert.deepEqual(body.uncertain, []);
});

test('text of the maximum length is accepted', async () => {
  const response = await client.post(PARSE_PATH, { text: TEXT.padEnd(MAX_PASTE_LENGTH) });
  assert.equal(response.status, 200);
});

test('text over the maximum length is a 422', async () => {
  const response = await client.post(PARSE_PATH, { text: TEXT.padEnd(MAX_PASTE_LENGTH + 1) });
  assert.equal(response.status, 422);
});

test('text that is not a string is a 422', async () => {
  assert.equal((await client.post(PARSE_PATH, { text: 5 })).status, 422);
});

test('parsing requires a session', async () => {
  assert.equal((await server.anonymous.post(PARSE_PATH, { text: TEXT })).status, 401);
});

test('pasted text is never logged', async () => {
  await client.post(PARSE_PATH, { text: TEXT });
  await client.post(PARSE_PATH, { text: TEXT.padEnd(MAX_PASTE_LENGTH + 1) });
  assert.doesNotMatch(server.logLines.join(''), /Quill|Maple/);
});
