import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireSuccess } from '../../../dev/apiClient.js';
import { queryRows } from '../../../server/db/queries.js';
import { createSampleAccount } from '../../support/routeSamples/sampleAccount.js';
import { setUpServer } from '../../support/setUpServer.js';
import { listTablesContaining } from '../../support/tableSearch.js';

const server = await setUpServer();

// Without one, each cascaded deletion scans the whole referencing table.
test('every foreign key has an index', async () => {
  const unindexedKeys = await queryRows(
    server.pool,
    `select conname from pg_constraint
     where contype = 'f' and connamespace = 'public'::regnamespace
       and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])`,
  );
  assert.deepEqual(unindexedKeys, []);
});

test('no table keeps the email or addresses of an erased account', async () => {
  const { client, label } = await createSampleAccount(server);
  const { from, to } = label.shipment;
  const personalTexts = [client.user.email, from.street1, to.street1, to.name];
  assert.notDeepEqual(await listTablesContaining(server.pool, ...personalTexts), []);

  requireSuccess(await client.delete('/v1/account'));
  await server.runJobs();

  assert.deepEqual(await listTablesContaining(server.pool, ...personalTexts), []);
});
