/** The icon and tone of each label status, for badges and the tracking timeline. */
export const STATUS_STYLES = {
  purchasing: { icon: 'clock', tone: 'neutral' },
  ready: { icon: 'printer', tone: 'accent' },
  in_transit: { icon: 'truck', tone: 'info' },
  out_for_delivery: { icon: 'map-pin', tone: 'info' },
  delivered: { icon: 'check-circle', tone: 'success' },
  exception: { icon: 'alert-triangle', tone: 'warning' },
  refund_requested: { icon: 'rotate-ccw', tone: 'neutral' },
  refunded: { icon: 'dollar-sign', tone: 'neutral' },
  failed: { icon: 'x-circle', tone: 'danger' },
};
