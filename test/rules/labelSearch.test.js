import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchesTextSearch, parseLabelSearch } from '@parcelwren/rules/labelSearch';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH, tagsSchema } from '@parcelwren/rules/tags';

const NUMBER = '9400111206206406260787';
const LABEL = {
  tracking_number: NUMBER,
  tags: ['Etsy shop', 'gift'],
  shipment: { to: { name: 'José Núñez', company: 'Acme', city: 'Boston' } },
};

function matchesLabel(query, tag) {
  return matchesTextSearch(LABEL, parseLabelSearch(query), tag);
}

test('terms match across recipient, company, city, number and tags', () => {
  assert.equal(matchesLabel('NUNEZ acme bos 260787 etsy'), true);
});

test('one unmatched term excludes the label', () => {
  assert.equal(matchesLabel('etsy austin'), false);
});

test('a tag filter matches only a whole tag', () => {
  assert.equal(matchesLabel('', 'etsy SHOP'), true);
  assert.equal(matchesLabel('', 'etsy'), false);
});

test('one number beside a word is a text search', () => {
  assert.deepEqual(parseLabelSearch('etsy 9400 1112 0620 6406 2607 87').terms, ['etsy', NUMBER]);
});

test('one number beside punctuation is a lookup', () => {
  assert.deepEqual(parseLabelSearch(`#${NUMBER},`).trackingNumbers, [NUMBER]);
});

test('one number after its caption is a lookup', () => {
  assert.deepEqual(parseLabelSearch(`USPS Tracking No.: ${NUMBER}.`).trackingNumbers, [NUMBER]);
});

test('a UPS number counts as a number in a batch', () => {
  assert.equal(parseLabelSearch(`${NUMBER} 1Z999AA10123456784`).isBatch, true);
});

test('a comma separates terms', () => {
  assert.equal(matchesLabel('nunez, boston'), true);
});

test('a repeated number is looked up once', () => {
  assert.deepEqual(parseLabelSearch(`${NUMBER} ${NUMBER}`).trackingNumbers, [NUMBER]);
});

test('blank and repeated tags are dropped', () => {
  assert.deepEqual(tagsSchema.parse([' Café ', '', 'cafe', 'gift']), ['Café', 'gift']);
});

test('a tag over the length limit is refused', () => {
  assert.equal(tagsSchema.safeParse(['x'.repeat(MAX_TAG_LENGTH + 1)]).success, false);
});

test('tags over the count limit are refused', () => {
  const tags = Array.from({ length: MAX_TAG_COUNT + 1 }, (_, index) => `tag ${index}`);
  assert.equal(tagsSchema.safeParse(tags).success, false);
});
