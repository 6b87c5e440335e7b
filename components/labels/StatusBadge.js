import { useTranslation } from 'react-i18next';
import Badge from '../Badge';

const STATUS_STYLES = {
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

export default function StatusBadge({ status }) {
  const { t } = useTranslation('labels');
  return <Badge label={t(`statuses.${status}`)} {...STATUS_STYLES[status]} />;
}
