import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  matchesTextSearch,
  MAX_LOOKUP_NUMBER_COUNT,
  parseLabelSearch,
} from '@parcelwren/rules/labelSearch';
import { formatTrackingNumber } from '@parcelwren/rules/trackingNumbers';
import fc from 'fast-check';
import { requireSuccess } from '../../../dev/apiClient.js';
import { buyLabel, buyRates, quoteShipment } from '../../../dev/purchaseFlow.js';
import {
  AUSTIN_RECIPIENT,
  BOSTON_RECIPIENT,
  T_SHIRT_CUSTOMS,
  TORONTO_RECIPIENT,
} from '../../../dev/sampleShipments.js';
import { buyTaggedLabel, patchLabel } from '../../support/labels.js';
import { assertProperty } from '../../support/properties.js';
import { setUpServer } from '../../support/setUpServer.js';

const UNKNOWN_NUMBER = '92748931507708513018050063';

const server = await setUpServer();
const client = await server.signUp();
const boston = await buyTaggedLabel(client, BOSTON_RECIPIENT, ['etsy', '50%_off\\']);
const austin = await buyTaggedLabel(client, { ...AUSTIN_RECIPIENT, name: 'José Núñez' }, ['Etsy']);
const toronto = await patchLabel(
  client,
  await buyLabel(client, { to: TORONTO_RECIPIENT, customs: T_SHIRT_CUSTOMS }),
  { tags: ['etsy shop'] },
);
const archived = await patchLabel(client, await buyLabel(client), { archived: true });

function requestLabels(parameters, owner = client) {
  return owner.get(`/v1/labels?${new URLSearchParams(parameters)}`);
}

function listIds(labels) {
  return labels.map((label) => label.id);
}

async function assertResults(parameters, expectedLabels, expectedNotFound = []) {
  const { labels, not_found } = requireSuccess(await requestLabels(parameters));
  assert.deepEqual(listIds(labels), listIds(expectedLabels));
  assert.deepEqual(not_found, expectedNotFound);
}

test('empty parameters list the unarchived labels, newest first', () =>
  assertResults({ q: '', tag: '', cursor: '' }, [toronto, austin, boston]));

test('archived labels are listed on request', () => assertResults({ archived: true }, [archived]));

test('the status filter excludes other statuses', () => assertResults({ status: 'delivered' }, []));

test('every term must match', () => assertResults({ q: 'etsy boston' }, [boston]));

test('search ignores case and accents', () => assertResults({ q: 'NUNEZ áustin' }, [austin]));

test('a term matches part of a tracking number', () =>
  assertResults({ q: boston.tracking_number.slice(-8) }, [boston]));

test('LIKE wildcards are literal text', async () => {
  for (const q of ['%', '_', '\\']) await assertResults({ q }, [boston]);
});

test('the tag filter matches whole tags in any case', () =>
  assertResults({ tag: 'ETSY' }, [austin, boston]));

test('the server and the offline search agree', () => {
  const terms = fc.constantFrom('ET', 'shop', 'on', 'ñ', '%', 'us', '9', 'yaok', 'tin', 'sy5');
  const tags = fc.constantFrom('', 'etsy', 'shop', 'Etsy Shop');
  return assertProperty(
    fc.asyncProperty(fc.array(terms, { maxLength: 3 }), tags, (words, tag) => {
      const q = words.join(' ');
      const isMatch = (label) => matchesTextSearch(label, parseLabelSearch(q), tag);
      return assertResults({ q, tag }, [toronto, austin, boston].filter(isMatch));
    }),
    { numRuns: 50 },
  );
});

test('a batch keeps the pasted order and lists an unknown 26-digit number', () => {
  const q = `${boston.tracking_number}\n${UNKNOWN_NUMBER}, ${austin.tracking_number}`;
  return assertResults({ q }, [boston, austin], [UNKNOWN_NUMBER]);
});

test('a batch accepts grouped and lower-case numbers', () => {
  const numbers = [boston, toronto].map((label) => formatTrackingNumber(label.tracking_number));
  return assertResults({ q: numbers.join(' ').toLowerCase() }, [boston, toronto]);
});

test('a batch lists a mistyped number as not found', () => {
  const mistypedNumber = boston.tracking_number.slice(0, -1);
  const q = `${mistypedNumber} ${austin.tracking_number}`;
  return assertResults({ q }, [austin], [mistypedNumber]);
});

test('a scanned number with its routing prefix finds the label', () =>
  assertResults({ q: `42002108${boston.tracking_number}` }, [boston]));

test('a lookup finds an archived label', () =>
  assertResults({ q: formatTrackingNumber(archived.tracking_number) }, [archived]));

test('a lookup lists the numbers of another user as not found', async () => {
  const numbers = [boston.tracking_number, austin.tracking_number];
  const { body } = await requestLabels({ q: numbers.join() }, await server.signUp());
  assert.deepEqual(body, { labels: [], not_found: numbers, next_cursor: null });
});

function buildTrackingLinks(linkCount) {
  const buildLink = (_, index) =>
    `https://tools.usps.com/go/TrackConfirmAction?tLabels=95${String(index).padStart(20, '0')}`;
  return Array.from({ length: linkCount }, buildLink).join('\n');
}

test('a batch takes 500 tracking links', async () => {
  const { body } = await requestLabels({ q: buildTrackingLinks(MAX_LOOKUP_NUMBER_COUNT) });
  assert.equal(body.not_found.length, MAX_LOOKUP_NUMBER_COUNT);
});

test('a larger batch is refused with the limit', async () => {
  const { body } = await requestLabels({ q: buildTrackingLinks(MAX_LOOKUP_NUMBER_COUNT + 1) });
  assert.match(body.error.fields.q, /500/);
});

test('paging returns each label once when timestamps are equal', async () => {
  const owner = await server.signUp();
  const quotes = await Promise.all([1, 2, 3, 4].map(() => quoteShipment(owner)));
  const rateIds = quotes.map((quote) => quote.rates[0].id);
  const { labels } = await buyRates(owner, rateIds);

  const firstPage = (await requestLabels({ limit: 2 }, owner)).body;
  const lastPage = (await requestLabels({ limit: 2, cursor: firstPage.next_cursor }, owner)).body;

  const pagedIds = listIds([...firstPage.labels, ...lastPage.labels]);
  assert.deepEqual(pagedIds.toSorted(), listIds(labels).toSorted());
  assert.equal(lastPage.next_cursor, null);
});

test('a search continues from its cursor', async () => {
  const { next_cursor } = (await requestLabels({ q: 'etsy', limit: 1 })).body;
  await assertResults({ q: 'etsy', cursor: next_cursor }, [austin, boston]);
});

test('a malformed cursor is invalid input', async () => {
  assert.equal((await requestLabels({ cursor: '12_x' })).status, 422);
});
