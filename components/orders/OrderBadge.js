import { useTranslation } from 'react-i18next';
import { formatShipByDate } from '../../utils/orderText';
import Badge from '../Badge';

const STATUS_BADGES = {
  awaiting: { icon: 'clock', tone: 'info' },
  shipped: { icon: 'check-circle', tone: 'success' },
  closed: { icon: 'slash', tone: 'neutral' },
};

/** The order's status or, while it awaits shipment, its deadline. */
export default function OrderBadge({ order: { status, ship_by_at } }) {
  const { t } = useTranslation('orders');
  if (status !== 'awaiting' || !ship_by_at) {
    return <Badge {...STATUS_BADGES[status]} label={t(`statuses.${status}`)} />;
  }
  const now = new Date();
  const deadline = new Date(ship_by_at);
  const date = formatShipByDate(deadline);
  if (deadline < now)
    return <Badge icon="alert-circle" tone="danger" label={t('shipBy.overdue', { date })} />;
  if (deadline.toDateString() === now.toDateString()) {
    return <Badge icon="alert-triangle" tone="warning" label={t('shipBy.today')} />;
  }
  return <Badge {...STATUS_BADGES.awaiting} label={t('shipBy.date', { date })} />;
}
