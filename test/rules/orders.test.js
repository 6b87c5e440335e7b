import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCustomsDescription } from '@parcelwren/rules/orders';

test('a long listing title is cut at a word boundary', () => {
  assert.equal(
    buildCustomsDescription('Vintage brass desk lamp with green glass shade'),
    'Vintage brass desk lamp with',
  );
});

test('characters that USPS cannot print are dropped from a listing title', () => {
  assert.equal(buildCustomsDescription('🔥 Pokémon card 東京 promo'), 'Pokemon card promo');
});
