import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { BOSTON_RECIPIENT } from '../../../dev/sampleShipments.js';
import { routes } from '../../../server/features/index.js';
import {
  applyMutations,
  createMutationsArbitrary,
  listCommonHeaderPaths,
  listInputPaths,
  MALFORMED_JSON_BODIES,
} from '../../support/malformedInput.js';
import { assertProperty } from '../../support/properties.js';
import { buildSamplePath, createSample, getRouteName } from '../../support/routeSamples/index.js';
import { createSampleAccount } from '../../support/routeSamples/sampleAccount.js';
import { setUpServer } from '../../support/setUpServer.js';

const RUNS_PER_INPUT = Number(process.env.FUZZ_RUNS_PER_INPUT ?? 6);
const HEADER_RUN_COUNT = 4;

const server = await setUpServer();
const account = await createSampleAccount(server);

async function assertNoServerError(sample, bodyBytes = JSON.stringify(sample.body)) {
  const response = await fetch(`${sample.url}${buildSamplePath(sample)}`, {
    method: sample.method,
    redirect: 'manual',
    headers: {
      Authorization: `Bearer ${sample.token}`,
      'Content-Type': 'application/json',
      ...sample.headers,
    },
    body: bodyBytes,
  });
  await response.arrayBuffer();
  if (response.status >= 500) {
    const errorLine = server.logLines.findLast((line) => line.includes('request failed'));
    assert.fail(`HTTP ${response.status}: ${errorLine}`);
  }
  if (response.ok) await sample.undo?.();
}

function assertMutationsHandled(sample, paths, numRuns) {
  const property = fc.asyncProperty(createMutationsArbitrary(paths), (mutations) =>
    assertNoServerError(applyMutations(sample, mutations)),
  );
  return assertProperty(property, { numRuns });
}

async function assertInputMutationsHandled(route, sample) {
  const paths = listInputPaths(route, sample);
  if (paths.length > 0) await assertMutationsHandled(sample, paths, paths.length * RUNS_PER_INPUT);
}

describe('malformed input gives no 5xx', () => {
  for (const route of routes) {
    test(getRouteName(route), async () => {
      const sample = await createSample(getRouteName(route), account);
      await assertInputMutationsHandled(route, sample);
      await assertMutationsHandled(sample, listCommonHeaderPaths(), HEADER_RUN_COUNT);
      if (route.method === 'get') return;
      for (const bodyBytes of MALFORMED_JSON_BODIES) {
        await assertNoServerError(sample, bodyBytes);
      }
    });
  }

  test('POST /v1/shipments, to a domestic address', async () => {
    const route = routes.find((candidate) => getRouteName(candidate) === 'POST /v1/shipments');
    const sample = await createSample(getRouteName(route), account);
    const body = { ...sample.body, to: BOSTON_RECIPIENT, customs: null };
    await assertInputMutationsHandled(route, { ...sample, body });
  });
});

test('no request has changed Object.prototype', () => {
  assert.deepEqual(Object.keys(Object.prototype), []);
});
