import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpServer } from '../../support/setUpServer.js';

const server = await setUpServer();

/** Marks every queued job as taken by a worker `minutes` ago, then runs the sweeps. */
async function countJobsStillLockedAfter(minutes) {
  await server.signUp();
  await server.pool.query(
    `update graphile_worker._private_jobs
     set locked_by = 'killed-server', locked_at = now() - make_interval(mins => $1)`,
    [minutes],
  );
  await server.advanceClock(0);
  const { rows } = await server.pool.query('select count(locked_at) from graphile_worker.jobs');
  return rows[0].count;
}

test('a job that started a minute ago stays locked', async () => {
  assert.equal(await countJobsStillLockedAfter(1), 1);
});

test('a job locked for over ten minutes is freed', async () => {
  assert.equal(await countJobsStillLockedAfter(11), 0);
});
