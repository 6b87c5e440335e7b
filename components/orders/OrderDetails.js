import { formatCents } from '@parcelwren/rules/money';
import { findTrackingProblem } from '@parcelwren/rules/orders';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDateTime, formatService, joinDetails } from '../../utils/format';
import { formatBuyer, formatOrderItems } from '../../utils/orderText';
import AddressLines from '../address/AddressLines';
import AppText from '../AppText';
import Card from '../Card';
import DetailRow from '../DetailRow';
import Notice from '../Notice';
import SectionCard from '../SectionCard';
import WrapRow from '../WrapRow';
import OrderBadge from './OrderBadge';

function SummaryCard({ order }) {
  const { t } = useTranslation('orders');
  const { requested_service: service, tracking_upload_status: uploadStatus } = order;
  return (
    <Card>
      <AppText selectable variant="section">
        {order.external_order_id}
      </AppText>
      <WrapRow>
        <OrderBadge order={order} />
      </WrapRow>
      <DetailRow label={t('order.store')} value={order.store_username} />
      <DetailRow label={t('order.orderedAt')} value={formatDateTime(order.ordered_at)} />
      {service && <DetailRow label={t('order.requestedService')} value={formatService(service)} />}
      {uploadStatus && (
        <DetailRow
          label={t('tracking.label')}
          value={t(`tracking.uploadStatuses.${uploadStatus}`)}
        />
      )}
    </Card>
  );
}

function ItemLines({ item }) {
  const { t } = useTranslation('orders');
  return (
    <View>
      <AppText variant="strong">{formatOrderItems([item])}</AppText>
      <AppText variant="caption" color="secondaryText">
        {joinDetails(
          item.value_cents && t('order.unitPrice', { amount: formatCents(item.value_cents) }),
          item.sku && t('order.sku', { sku: item.sku }),
        )}
      </AppText>
    </View>
  );
}

export default function OrderDetails({ order }) {
  const { t } = useTranslation('orders');
  const trackingProblem = findTrackingProblem(order);
  return (
    <>
      {order.status === 'closed' && <Notice tone="warning" message={t('order.closedMessage')} />}
      {trackingProblem && (
        <Notice
          tone="warning"
          title={t(`tracking.${trackingProblem}.title`)}
          message={t(`tracking.${trackingProblem}.message`, {
            number: order.tracking_number,
            staleNumbers: order.stale_tracking_numbers.join(', '),
          })}
        />
      )}
      <SummaryCard order={order} />
      <SectionCard icon="map-pin" title={t('order.shipTo')}>
        {order.buyer_address ? (
          <AddressLines address={order.buyer_address} />
        ) : (
          <AppText color="secondaryText">{formatBuyer(order)}</AppText>
        )}
        {order.ships_via_hub && <Notice message={t('order.hubMessage')} />}
      </SectionCard>
      <SectionCard icon="tag" title={t('order.items')}>
        {order.items.map((item) => (
          <ItemLines key={item.line_item_id} item={item} />
        ))}
      </SectionCard>
    </>
  );
}
