import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buyLabel,
  confirmPayment,
  createPurchase,
  quoteShipment,
} from '../../../dev/purchaseFlow.js';
import { BOSTON_RECIPIENT } from '../../../dev/sampleShipments.js';
import { DAY_SECONDS } from '../../support/durations.js';
import { setUpServer } from '../../support/setUpServer.js';
import { listTablesContaining } from '../../support/tableSearch.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = await setUpServer();
const getLatestPayment = () => server.standIns.getLedger().payments.at(-1);

test('the email is free for a new, empty account at once', async () => {
  const client = await server.signUp();
  await buyLabel(client);
  await client.delete('/v1/account');
  const newClient = await server.signUp(client.user.email);
  assert.deepEqual((await newClient.get('/v1/labels')).body.labels, []);
});

test('no table keeps the email or a recipient’s name', async () => {
  const client = await server.signUp('zebulon@example.com');
  await buyLabel(client, { to: { ...BOSTON_RECIPIENT, name: 'Zebulon Pike' } });
  assert.ok((await listTablesContaining(server.pool, 'zebulon')).includes('addresses'));
  await client.delete('/v1/account');
  await server.runJobs();
  assert.deepEqual(await listTablesContaining(server.pool, 'zebulon'), []);
});

test('a hold that never became a label is voided', async () => {
  const client = await server.signUp();
  const { rates } = await quoteShipment(client);
  await confirmPayment((await createPurchase(client, [rates[0].id])).body.payment);
  await client.delete('/v1/account');
  assert.equal(getLatestPayment().status, 'cancelled');
});

test('deletion is refused while USPS is issuing a label', async () => {
  const client = await server.signUp();
  const { faults } = server.standIns;
  const earlierCallCount = faults.getCallCount('usps', 'label');
  faults.add({ service: 'usps', operation: 'label', mode: 'delay', ms: 2000 });
  const purchase = buyLabel(client);
  await waitUntil(() => faults.getCallCount('usps', 'label') > earlierCallCount);
  assert.equal((await client.delete('/v1/account')).body.error.code, 'purchase_in_progress');
  assert.equal((await purchase).status, 'ready');
});

test('a requested refund is still paid', async () => {
  const client = await server.signUp();
  const label = await buyLabel(client);
  await client.post(`/v1/labels/${label.id}/refund`);
  await client.delete('/v1/account');
  await server.runJobs();
  await server.advanceClock(15 * DAY_SECONDS);
  assert.equal(getLatestPayment().amount_refunded, label.cost_cents);
});
