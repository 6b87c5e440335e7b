import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  computeBatchDiscount,
  computeBreakEvenCents,
  computeSubscriberPrice,
  getPlan,
} from '@parcelwren/rules/plans';
import fc from 'fast-check';
import { assertProperty } from '../support/properties.js';

const rateArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 1_000_000 }), fc.nat(100_000))
  .map(([baseCents, feeCents]) => ({
    base_cents: baseCents,
    list_amount_cents: baseCents + feeCents,
  }));
const termsArbitrary = fc.record({
  basisPoints: fc.nat(9999),
  remainingCapCents: fc.nat(2_000_000),
});

test('the subscriber price is whole cents, above zero and never above commercial', () => {
  assertProperty(
    fc.property(rateArbitrary, termsArbitrary, (rate, terms) => {
      const priceCents = computeSubscriberPrice(rate, terms);
      return Number.isInteger(priceCents) && priceCents > 0 && priceCents <= rate.list_amount_cents;
    }),
    { numRuns: 5000 },
  );
});

test('the discount is a share of base postage only, rounded down', () => {
  const rate = { base_cents: 839, list_amount_cents: 1239 };
  assert.equal(
    computeSubscriberPrice(rate, { basisPoints: 500, remainingCapCents: 5000 }),
    1239 - 41,
  );
});

test('a batch never takes more than the remaining cap', () => {
  assertProperty(
    fc.property(
      fc.array(rateArbitrary),
      termsArbitrary,
      (rates, terms) => computeBatchDiscount(rates, terms) <= terms.remainingCapCents,
    ),
  );
});

test('the order of a batch does not change its total discount', () => {
  assertProperty(
    fc.property(
      fc.array(rateArbitrary),
      termsArbitrary,
      (rates, terms) =>
        computeBatchDiscount(rates, terms) === computeBatchDiscount(rates.toReversed(), terms),
    ),
  );
});

test('a 5% discount covers $9.99 at $199.80 of postage', () => {
  assert.equal(computeBreakEvenCents(999, { basisPoints: 500, monthlyCapCents: 5000 }), 19_980);
});

test('a cap below the cost has no break-even amount', () => {
  assert.equal(computeBreakEvenCents(999, { basisPoints: 500, monthlyCapCents: 500 }), null);
});

test('Plus ends at the instant of its expiry', () => {
  const user = { plan: 'plus', plan_expires_at: '2027-02-01T00:00:00Z' };
  assert.equal(getPlan(user, new Date('2027-01-31T23:59:59.999Z')), 'plus');
  assert.equal(getPlan(user, new Date('2027-02-01T00:00:00Z')), 'free');
});
