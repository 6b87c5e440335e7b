import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  canChangeStatus,
  deriveLabelStatus,
  getRefundDeadline,
  hasDocument,
  LABEL_STATUSES,
} from '@parcelwren/rules/labelStatus';
import fc from 'fast-check';
import { assertProperty } from '../support/properties.js';

const READY_LABEL = { status: 'ready', status_detail: null };

const EVENT_TYPES = {
  preShipment: { status: null },
  unknown: { status: null },
  accepted: { status: 'in_transit' },
  departed: { status: 'in_transit' },
  outForDelivery: { status: 'out_for_delivery' },
  attempted: { status: 'exception' },
  held: { status: 'exception', status_detail: 'held_for_pickup' },
  returned: { status: 'exception', status_detail: 'returned' },
  delivered: { status: 'delivered' },
};

function buildEvent(code, hour = 0) {
  const occurredAt = new Date(Date.UTC(2027, 0, 8, hour));
  return { code, status_detail: null, ...EVENT_TYPES[code], occurred_at: occurredAt };
}

/** Applies `events` one at a time, as webhooks arrive, and returns each state from `label` on. */
function listLabelStates(label, events) {
  const states = [label];
  for (const index of events.keys()) {
    states.push(deriveLabelStatus(states.at(-1), events.slice(0, index + 1)));
  }
  return states;
}

function applyEvents(label, events) {
  return listLabelStates(label, events).at(-1);
}

// The range of hours is narrow so that equal timestamps are common.
const codeArbitrary = fc.constantFrom(...Object.keys(EVENT_TYPES));
const eventArbitrary = fc
  .tuple(codeArbitrary, fc.nat(4))
  .map(([code, hour]) => buildEvent(code, hour));
const eventsArbitrary = fc.array(eventArbitrary, { maxLength: 6 });
const labelArbitrary = fc
  .constantFrom(...LABEL_STATUSES)
  .map((status) => ({ status, status_detail: null }));

test('every order of the same events gives the same status and detail', () => {
  const permutationsArbitrary = eventsArbitrary.chain((events) =>
    fc.tuple(fc.constant(events), fc.shuffledSubarray(events, { minLength: events.length })),
  );
  assertProperty(
    fc.property(permutationsArbitrary, ([events, shuffledEvents]) => {
      assert.deepEqual(applyEvents(READY_LABEL, shuffledEvents), applyEvents(READY_LABEL, events));
    }),
    { numRuns: 1000 },
  );
});

test('repeated events change nothing', () => {
  assertProperty(
    fc.property(labelArbitrary, eventsArbitrary, (label, events) => {
      assert.deepEqual(applyEvents(label, [...events, ...events]), applyEvents(label, events));
    }),
  );
});

test('an unknown event changes nothing, even when it is the newest', () => {
  assertProperty(
    fc.property(labelArbitrary, eventsArbitrary, (label, events) => {
      const result = applyEvents(label, [...events, buildEvent('unknown', 9)]);
      assert.deepEqual(result, applyEvents(label, events));
    }),
  );
});

test('a late event other than a delivery keeps the status of the newest scan', () => {
  assertProperty(
    fc.property(eventsArbitrary, (events) => {
      const lateEvents = events.filter((event) => event.status !== 'delivered');
      const result = applyEvents(READY_LABEL, [buildEvent('outForDelivery', 9), ...lateEvents]);
      assert.equal(result.status, 'out_for_delivery');
    }),
  );
});

test('delivered is final', () => {
  assertProperty(
    fc.property(eventsArbitrary, (events) => {
      const result = applyEvents(READY_LABEL, [buildEvent('delivered', 2), ...events]);
      assert.equal(result.status, 'delivered');
    }),
  );
});

test('events cause only the changes that the state table allows', () => {
  assertProperty(
    fc.property(labelArbitrary, eventsArbitrary, (label, events) => {
      const statuses = listLabelStates(label, events).map((state) => state.status);
      return statuses.slice(1).every((status, index) => {
        const previousStatus = statuses[index];
        return status === previousStatus || canChangeStatus(previousStatus, status);
      });
    }),
  );
});

test('a pre-shipment event leaves a label refundable', () => {
  const label = { ...READY_LABEL, created_at: '2027-01-08T00:00:00Z' };
  const result = { ...label, ...deriveLabelStatus(label, [buildEvent('preShipment')]) };
  assert.deepEqual(getRefundDeadline(result, 28), new Date('2027-02-05T00:00:00Z'));
});

test('a newer scan ends an exception and its detail', () => {
  const result = applyEvents(READY_LABEL, [buildEvent('held', 1), buildEvent('departed', 2)]);
  assert.deepEqual(result, { status: 'in_transit', status_detail: null });
});

test('a returned package stays returned when it is delivered to its sender', () => {
  const events = [buildEvent('returned', 1), buildEvent('departed', 2), buildEvent('delivered', 3)];
  const result = applyEvents(READY_LABEL, events);
  assert.deepEqual(result, { status: 'delivered', status_detail: 'returned' });
});

test('a scan ends a refund request as denied', () => {
  const label = { status: 'refund_requested', status_detail: null };
  const result = applyEvents(label, [buildEvent('accepted', 1), buildEvent('departed', 2)]);
  assert.deepEqual(result, { status: 'in_transit', status_detail: 'refund_denied' });
});

test('a label whose refund was denied has no refund deadline', () => {
  const label = { status: 'ready', status_detail: 'refund_denied', created_at: new Date(0) };
  assert.equal(getRefundDeadline(label, 28), null);
});

test('a refund request withdraws the document', () => {
  assert.equal(hasDocument({ status: 'refund_requested' }), false);
});
