import assert from 'node:assert/strict';
import { test } from 'node:test';
import pickBy from 'lodash/pickBy.js';
import { auditLedger } from '../../../bench/purchases/audit.js';

const PAYMENT = { id: 'pay_1', status: 'succeeded', amount_received: 840, amount_refunded: 0 };
const CARRIER_LABEL = { tracking_number: '9201', cancelled: false };
const RELEASED_LABEL = {
  payment_id: 'pay_1',
  shipment_id: 'shipment_1',
  tracking_number: '9201',
  cost_cents: 840,
};

/** Audits one correct purchase with the given parts replaced. Omits the counts that are 0. */
function findViolations({
  payments = [PAYMENT],
  labels = [CARRIER_LABEL],
  releasedLabels = [RELEASED_LABEL],
}) {
  return pickBy(auditLedger({ payments, labels }, releasedLabels));
}

test('the audit accepts a paid label', () => {
  assert.deepEqual(findViolations({}), {});
});

test('the audit accepts a canceled label that was refunded', () => {
  const violations = findViolations({
    payments: [{ ...PAYMENT, amount_refunded: 840 }],
    labels: [{ ...CARRIER_LABEL, cancelled: true }],
  });
  assert.deepEqual(violations, {});
});

test('the audit catches one shipment charged twice', () => {
  const violations = findViolations({
    payments: [PAYMENT, { ...PAYMENT, id: 'pay_2' }],
    labels: [CARRIER_LABEL, { ...CARRIER_LABEL, tracking_number: '9202' }],
    releasedLabels: [
      RELEASED_LABEL,
      { ...RELEASED_LABEL, payment_id: 'pay_2', tracking_number: '9202' },
    ],
  });
  assert.deepEqual(violations, { double_charges: 1 });
});

test('the audit catches a charge that bought no label', () => {
  const payments = [PAYMENT, { ...PAYMENT, id: 'pay_2' }];
  assert.deepEqual(findViolations({ payments }), { charges_without_label: 1 });
});

test('the audit catches a charge kept for a canceled label', () => {
  const labels = [{ ...CARRIER_LABEL, cancelled: true }];
  assert.deepEqual(findViolations({ labels }), { charges_without_label: 1 });
});

test('the audit catches an overcharge of one cent', () => {
  const payments = [{ ...PAYMENT, amount_received: 841 }];
  assert.deepEqual(findViolations({ payments }), { charges_without_label: 1 });
});

test('the audit catches an orphaned label that was never canceled', () => {
  const labels = [CARRIER_LABEL, { ...CARRIER_LABEL, tracking_number: '9202' }];
  assert.deepEqual(findViolations({ labels }), { labels_without_charge: 1 });
});

test('the audit catches a released label whose payment was voided', () => {
  const payments = [{ ...PAYMENT, status: 'cancelled', amount_received: 0 }];
  assert.deepEqual(findViolations({ payments }), { labels_without_charge: 1 });
});

test('the audit catches a hold left open', () => {
  const hold = { ...PAYMENT, id: 'pay_2', status: 'requires_capture', amount_received: 0 };
  assert.deepEqual(findViolations({ payments: [PAYMENT, hold] }), { holds_left_open: 1 });
});

test('the audit catches a refund above the charge', () => {
  const violations = findViolations({
    payments: [{ ...PAYMENT, amount_refunded: 1680 }],
    labels: [{ ...CARRIER_LABEL, cancelled: true }],
  });
  assert.deepEqual(violations, { refunds_above_charge: 1 });
});
