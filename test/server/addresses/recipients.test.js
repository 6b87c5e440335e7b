import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buyLabel, quoteShipment } from '../../../dev/purchaseFlow.js';
import { AUSTIN_RECIPIENT, BOSTON_RECIPIENT } from '../../../dev/sampleShipments.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = await setUpServer();

const saveRecipient = async (client, address) =>
  (await client.post('/v1/recipients', address)).body.recipient;
const listRecipients = async (client, path = '/v1/recipients') =>
  (await client.get(path)).body.recipients;

test('saving a recipient twice keeps one, with the newer phone', async () => {
  const client = await server.signUp();
  await saveRecipient(client, BOSTON_RECIPIENT);
  await saveRecipient(client, { ...BOSTON_RECIPIENT, name: 'maya okafor', phone: '617-555-0134' });
  assert.deepEqual(
    (await listRecipients(client)).map(({ phone }) => phone),
    ['6175550134'],
  );
});

test('editing a recipient into a duplicate is refused at the name', async () => {
  const client = await server.signUp();
  await saveRecipient(client, BOSTON_RECIPIENT);
  const { id } = await saveRecipient(client, AUSTIN_RECIPIENT);
  const response = await client.put(`/v1/recipients/${id}`, BOSTON_RECIPIENT);
  assert.deepEqual(Object.keys(response.body.error.fields), ['name']);
});

test('editing and deleting a recipient leave past labels unchanged', async () => {
  const client = await server.signUp();
  const recipient = await saveRecipient(client, BOSTON_RECIPIENT);
  const label = await buyLabel(client, { to: recipient });
  await client.put(`/v1/recipients/${recipient.id}`, AUSTIN_RECIPIENT);
  await client.delete(`/v1/recipients/${recipient.id}`);
  assert.deepEqual(
    (await client.get(`/v1/labels/${label.id}`)).body.label.shipment,
    label.shipment,
  );
});

test('recent recipients are distinct and newest first', async () => {
  const client = await server.signUp();
  for (const to of [BOSTON_RECIPIENT, AUSTIN_RECIPIENT, BOSTON_RECIPIENT])
    await buyLabel(client, { to });
  const recipients = await listRecipients(client, '/v1/recipients/recent');
  assert.deepEqual(
    recipients.map(({ city }) => city),
    ['Boston', 'Austin'],
  );
});

test('a quote alone makes no recent recipient', async () => {
  const client = await server.signUp();
  await quoteShipment(client);
  assert.deepEqual(await listRecipients(client, '/v1/recipients/recent'), []);
});
