import sortBy from 'lodash/sortBy.js';
import { addDays } from './time.js';

/** In order of progress, which decides between scans that have the same timestamp. */
const MOVING_STATUSES = ['in_transit', 'out_for_delivery', 'exception', 'delivered'];

/** The statuses that each status may change to. A scan or a denial ends a refund request. */
const NEXT_STATUSES = {
  purchasing: ['ready', 'failed'],
  ready: [...MOVING_STATUSES, 'refund_requested'],
  in_transit: MOVING_STATUSES,
  out_for_delivery: MOVING_STATUSES,
  exception: MOVING_STATUSES,
  delivered: [],
  refund_requested: ['refunded', 'ready', ...MOVING_STATUSES],
  refunded: [],
  failed: [],
};

export const LABEL_STATUSES = Object.keys(NEXT_STATUSES);

export function canChangeStatus(currentStatus, nextStatus) {
  return NEXT_STATUSES[currentStatus].includes(nextStatus);
}

export function isFinalStatus(status) {
  return NEXT_STATUSES[status].length === 0;
}

/**
 * Returns the event that decides a label's status, or null before the first scan: a delivery if
 * there is one, else the latest scan. Pre-shipment and unknown events have no `status`, so they are
 * not scans.
 */
export function findDecidingScan(events) {
  const scans = sortBy(
    events.filter((event) => event.status),
    (scan) => scan.status === 'delivered',
    (scan) => new Date(scan.occurred_at).getTime(),
    (scan) => MOVING_STATUSES.indexOf(scan.status),
    (scan) => scan.code,
  );
  return scans.at(-1) ?? null;
}

function deriveStatusDetail(label, events, decidingScan) {
  if (decidingScan.status_detail) return decidingScan.status_detail;
  // The scans of the return trip look like any others.
  if (events.some((event) => event.status_detail === 'returned')) return 'returned';
  if (label.status === 'refund_requested' || label.status_detail === 'refund_denied') {
    return 'refund_denied';
  }
  return null;
}

/**
 * Derives a label's status from all of its tracking events. The result depends on the set of
 * events, not on their order or repetition.
 *
 * @param {{status: string, status_detail: string | null}} label
 * @param {{code, status, status_detail, occurred_at}[]} events
 * @returns {{status: string, status_detail: string | null}}
 */
export function deriveLabelStatus(label, events) {
  const scan = findDecidingScan(events);
  const followsScan =
    scan && (scan.status === label.status || canChangeStatus(label.status, scan.status));
  return followsScan
    ? { status: scan.status, status_detail: deriveStatusDetail(label, events, scan) }
    : { status: label.status, status_detail: label.status_detail };
}

/** The PDF is released after payment and withdrawn when a refund is requested. */
export function hasDocument({ status }) {
  return status === 'ready' || MOVING_STATUSES.includes(status);
}

/** Returns the last instant to request a refund, or null once the label is used or was denied one. */
export function getRefundDeadline(label, refundWindowDays) {
  const isRefundable = label.status === 'ready' && label.status_detail !== 'refund_denied';
  return isRefundable ? addDays(label.created_at, refundWindowDays) : null;
}
