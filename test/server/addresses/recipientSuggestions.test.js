import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireSuccess } from '../../../dev/apiClient.js';
import { buyLabel, quoteShipment } from '../../../dev/purchaseFlow.js';
import {
  AUSTIN_RECIPIENT,
  BOSTON_RECIPIENT,
  TORONTO_RECIPIENT,
} from '../../../dev/sampleShipments.js';
import { importRecords } from '../../../server/features/addresses/import/importRecords.js';
import { setUpServer } from '../../support/setUpServer.js';
import { buildAddressRecord, fetchSuggestions } from '../../support/suggestions.js';

const server = await setUpServer();

async function signUpWithRecipients({ saved = [], past = [] }) {
  const client = await server.signUp();
  for (const address of saved) requireSuccess(await client.post('/v1/recipients', address));
  for (const address of past) await buyLabel(client, { to: address });
  return client;
}

async function fetchSources(client, query) {
  return (await fetchSuggestions(client, query)).map(({ source }) => source);
}

async function fetchNames(client, query, parameters) {
  const suggestions = await fetchSuggestions(client, query, { field: 'name', ...parameters });
  return suggestions.map(({ address }) => address.name);
}

const POTTER = {
  ...AUSTIN_RECIPIENT,
  name: 'José O’Neil-Peña',
  company: 'Bluebird Ceramics',
  street1: '12A North First Street',
  phone: '5125550100',
};
const clientsBySource = {
  saved: await signUpWithRecipients({ saved: [POTTER, TORONTO_RECIPIENT] }),
  past: await signUpWithRecipients({ past: [POTTER] }),
};

const POTTER_QUERIES = [
  'jos',
  'oneil',
  'pena jose',
  'hose oneil',
  'ceram',
  'bluebrid',
  '12 n 1st st',
  'first st',
  '12a north frist st austin',
];
for (const [source, client] of Object.entries(clientsBySource)) {
  for (const query of POTTER_QUERIES) {
    test(`"${query}" finds a ${source} recipient`, async () => {
      assert.deepEqual(await fetchSuggestions(client, query), [{ address: POTTER, source }]);
    });
  }
}

test('no user is offered the saved or past recipients of another', async () => {
  const otherClient = await signUpWithRecipients({ saved: [BOSTON_RECIPIENT] });
  for (const field of ['name', 'company', 'street1']) {
    for (const query of POTTER_QUERIES) {
      assert.deepEqual(await fetchSuggestions(otherClient, query, { field }), []);
    }
  }
});

test('saved recipients precede past recipients, which precede the street index', async () => {
  await importRecords(server.pool, [buildAddressRecord('40', 'Harbor Way')]);
  const client = await signUpWithRecipients({
    saved: [{ ...BOSTON_RECIPIENT, street1: '40 N Harborview Rd' }],
    past: [{ ...AUSTIN_RECIPIENT, street1: '40 Harbor St' }],
  });
  assert.deepEqual(await fetchSources(client, '40 harbor'), ['saved', 'past', 'index']);
});

test('an address in all three sources is listed once, whatever its spelling', async () => {
  await importRecords(server.pool, [
    buildAddressRecord('24', 'BEACON ST', { postalCode: '02108' }),
  ]);
  const client = await signUpWithRecipients({
    saved: [{ ...BOSTON_RECIPIENT, street1: '24 Beacon Street' }],
    past: [BOSTON_RECIPIENT],
  });
  assert.deepEqual(await fetchSources(client, '24 beacon'), ['saved']);
});

test('equally good past recipients are ordered by recency', async () => {
  const client = await signUpWithRecipients({
    past: [BOSTON_RECIPIENT, { ...BOSTON_RECIPIENT, name: 'Maya Stone' }],
  });
  assert.deepEqual(await fetchNames(client, 'maya'), ['Maya Stone', 'Maya Okafor']);
});

test('a recipient in the typed state ranks first', async () => {
  const client = await signUpWithRecipients({
    saved: [BOSTON_RECIPIENT, { ...AUSTIN_RECIPIENT, name: 'Maya Stone' }],
  });
  assert.deepEqual(await fetchNames(client, 'maya', { region: 'MA' }), [
    'Maya Okafor',
    'Maya Stone',
  ]);
});

test('an exact match excludes recipients that match only with a typo', async () => {
  const client = await signUpWithRecipients({
    saved: [BOSTON_RECIPIENT, { ...AUSTIN_RECIPIENT, name: 'Mara Stone' }],
  });
  assert.deepEqual(await fetchNames(client, 'maya'), ['Maya Okafor']);
});

test('a foreign recipient is offered while the country is still US', async () => {
  assert.deepEqual(await fetchNames(clientsBySource.saved, 'trembl', { country: 'US' }), [
    'Claire Tremblay',
  ]);
});

test('the recipient of a quote that was never purchased is not offered', async () => {
  const client = await server.signUp();
  await quoteShipment(client, { to: BOSTON_RECIPIENT });
  assert.deepEqual(await fetchNames(client, 'maya'), []);
});

test('typed text is not logged', async () => {
  await fetchSuggestions(clientsBySource.saved, '71 Quillfeather Lane');
  assert.doesNotMatch(server.logLines.join(''), /quillfeather/i);
});
