import { formatDestination } from '@parcelwren/rules/addressText';
import { findTrackingProblem } from '@parcelwren/rules/orders';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { formatService, joinDetails } from '../../utils/format';
import { formatBuyer, formatOrderItems } from '../../utils/orderText';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';
import WrapRow from '../WrapRow';
import OrderBadge from './OrderBadge';

const BORDER_WIDTH = 2;

/** Given `selected`, the card is a checkbox. */
export default function OrderCard({ order, selected, ...pressProps }) {
  const { t } = useTranslation('orders');
  const { colors } = useTheme();
  const isCheckbox = selected !== undefined;
  const trackingProblem = findTrackingProblem(order);
  const checkbox = (
    <Icon
      name={selected ? 'check-square' : 'square'}
      size={24}
      color={selected ? 'accent' : 'outline'}
    />
  );

  return (
    <Card
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={selected}
      style={[styles.card, { borderColor: selected ? colors.accent : colors.card }]}
      {...pressProps}
    >
      <WrapRow style={styles.header}>
        <OrderBadge order={order} />
        <AppText variant="caption" color="secondaryText">
          {order.external_order_id}
        </AppText>
      </WrapRow>
      <ListRow
        icon={order.buyer_address?.country === 'US' ? 'map-pin' : 'globe'}
        title={formatBuyer(order)}
        subtitle={joinDetails(
          order.buyer_address && formatDestination(order.buyer_address),
          order.ships_via_hub && t('order.hub'),
          order.requested_service && formatService(order.requested_service),
        )}
        trailing={isCheckbox ? checkbox : <Icon name="chevron-right" color="secondaryText" />}
        style={styles.buyer}
      />
      <View
        style={[styles.items, { backgroundColor: selected ? colors.accentTint : colors.panel }]}
      >
        <AppText numberOfLines={3}>{formatOrderItems(order.items)}</AppText>
      </View>
      {trackingProblem && (
        <WrapRow>
          <Badge
            icon="alert-triangle"
            tone="warning"
            label={t(`tracking.${trackingProblem}.title`)}
          />
        </WrapRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg - BORDER_WIDTH, borderWidth: BORDER_WIDTH },
  header: { justifyContent: 'space-between' },
  items: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  buyer: { paddingVertical: 0 },
});
