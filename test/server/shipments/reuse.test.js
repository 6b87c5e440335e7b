import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCustomsSchema } from '@parcelwren/rules/customs';
import { buyLabel, quoteShipment } from '../../../dev/purchaseFlow.js';
import { TORONTO_RECIPIENT } from '../../../dev/sampleShipments.js';
import { CUSTOMS_CATALOG } from '../../../server/features/shipments/customsCatalog.js';
import { DAY_SECONDS } from '../../support/durations.js';
import { setUpServer } from '../../support/setUpServer.js';
import { buildCustoms } from '../../support/uspsSamples.js';

const server = await setUpServer();

const shipItem = (client, description) =>
  buyLabel(client, { to: TORONTO_RECIPIENT, customs: buildCustoms({ description }) });

async function listSuggestions(client, query) {
  const { items } = (await client.get(`/v1/customs-items?q=${encodeURIComponent(query)}`)).body;
  return items.map(({ source, description }) => `${source}: ${description}`);
}

test('history comes first, most used first, then the catalog', async () => {
  const client = await server.signUp();
  for (const description of ['Alpaca scarf', 'Linen scarf', 'Linen scarf'])
    await shipItem(client, description);
  assert.deepEqual(await listSuggestions(client, 'SCARF'), [
    'history: Linen scarf',
    'history: Alpaca scarf',
    'catalog: Knitted scarf',
    'catalog: Silk scarf',
  ]);
});

test('an item that was only quoted is not suggested', async () => {
  const client = await server.signUp();
  await quoteShipment(client, {
    to: TORONTO_RECIPIENT,
    customs: buildCustoms({ description: 'Cottn typo' }),
  });
  assert.deepEqual(await listSuggestions(client, 'cottn'), []);
});

test('one user’s history is not suggested to another', async () => {
  await shipItem(await server.signUp(), 'Walnut metronome');
  assert.deepEqual(await listSuggestions(await server.signUp(), 'metronome'), []);
});

test('the catalog is searched by everyday words too', async () => {
  assert.deepEqual(await listSuggestions(await server.signUp(), 'teddy'), ['catalog: Plush toy']);
});

test('every catalog entry passes the customs rules', () => {
  const schema = createCustomsSchema();
  assert.deepEqual(
    CUSTOMS_CATALOG.filter((entry) => !schema.safeParse(buildCustoms(entry)).success),
    [],
  );
});

test('after 90 days, only shipments that were never bought are deleted', async () => {
  const client = await server.signUp();
  await quoteShipment(client);
  const label = await buyLabel(client);
  await server.advanceClock(91 * DAY_SECONDS);
  const { rows } = await server.pool.query('select id from shipments where user_id = $1', [
    client.user.id,
  ]);
  assert.deepEqual(rows, [{ id: label.shipment_id }]);
});
