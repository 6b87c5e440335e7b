import { formatAddressee } from '@parcelwren/rules/addressText';
import { i18n } from '../locales';
import { formatService, joinDetails } from './format';

const SHIP_BY_FORMAT = new Intl.DateTimeFormat('en-US', {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
});

/** "Fri, Jan 15", in the device's time zone. */
export function formatShipByDate(deadline) {
  return SHIP_BY_FORMAT.format(deadline);
}

/** An order has no address once its buyer has deleted their eBay account. */
export function formatBuyer({ buyer_address }) {
  return buyer_address ? formatAddressee(buyer_address) : i18n.t('orders:order.deletedBuyer');
}

/** "2 × Cotton T-shirt (Medium)" */
function formatOrderItem({ quantity, title, variation }) {
  return i18n.t('orders:order.item', {
    quantity,
    title: variation ? `${title} (${variation})` : title,
  });
}

export function formatOrderItems(items) {
  return items.map(formatOrderItem).join(', ');
}

/** What the seller needs to know while making the order's label. */
export function formatOrderSummary({ items, requested_service: service, ships_via_hub }) {
  return joinDetails(
    formatOrderItems(items),
    service && i18n.t('orders:order.buyerChose', { service: formatService(service) }),
    ships_via_hub && i18n.t('orders:order.hubSummary'),
  );
}
