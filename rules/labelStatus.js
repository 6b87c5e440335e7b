import { addDays } from './time.js';

const MOVING_STATUSES = ['in_transit', 'out_for_delivery', 'delivered', 'exception'];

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

/** The PDF is released after payment and withdrawn when a refund is requested. */
export function hasDocument({ status }) {
  return status === 'ready' || MOVING_STATUSES.includes(status);
}

/** Returns the last instant to request a refund, or null once the label is used or was denied one. */
export function getRefundDeadline(label, refundWindowDays) {
  const isRefundable = label.status === 'ready' && label.status_detail !== 'refund_denied';
  return isRefundable ? addDays(label.created_at, refundWindowDays) : null;
}
