import { findTrackingProblem } from '@parcelwren/rules/orders';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { CARD_COLUMN, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { useIsSyncing, useOrders, useStartOrderLabel } from '../../hooks/orders';
import { useIsOnline } from '../../stores/connection';
import EmptyState from '../EmptyState';
import ErrorNotice from '../ErrorNotice';
import LoadingState from '../LoadingState';
import QueryView from '../QueryView';
import OrderCard from './OrderCard';

const EMPTY_ICONS = { awaiting: 'check-circle', shipped: 'truck' };

function EmptyOrders({ status }) {
  const { t } = useTranslation('orders');
  const isSyncing = useIsSyncing();
  if (isSyncing) return <LoadingState />;
  return (
    <EmptyState
      icon={EMPTY_ICONS[status]}
      title={t(`empty.${status}.title`)}
      message={t(`empty.${status}.message`)}
    />
  );
}

function NextPageStatus({ query }) {
  if (query.isFetchingNextPage) return <LoadingState />;
  return (
    query.isFetchNextPageError && <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />
  );
}

/** The orders of one `status` under `children`. Pulling the list down runs the `sync` mutation. */
export default function OrderList({ status, selection, sync, children }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const startOrderLabel = useStartOrderLabel();
  const query = useOrders(status);
  // Not `sync.isPending`: on iOS the list jumps when the spinner appears without a pull.
  const [isPulled, setIsPulled] = useState(false);

  function handlePull() {
    if (!isOnline) return;
    setIsPulled(true);
    sync.mutate(undefined, { onSettled: () => setIsPulled(false) });
  }

  function handlePress(order) {
    if (selection.isActive) {
      selection.toggleOrder(order.id);
    } else if (order.status === 'awaiting' && isOnline && !findTrackingProblem(order)) {
      startOrderLabel(order);
    } else {
      navigation.navigate('Order', { id: order.id });
    }
  }

  function renderOrder({ item: order }) {
    return (
      <OrderCard
        order={order}
        selected={selection.isActive ? selection.selectedIds.includes(order.id) : undefined}
        onPress={() => handlePress(order)}
        onLongPress={status === 'awaiting' ? () => selection.toggleOrder(order.id) : undefined}
      />
    );
  }

  return (
    <FlatList
      testID="order-list"
      data={query.data?.orders}
      renderItem={renderOrder}
      contentContainerStyle={styles.list}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
          onRefresh={handlePull}
        />
      }
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={
        <QueryView query={query}>{() => <EmptyOrders status={status} />}</QueryView>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage()
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { ...CARD_COLUMN, gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  header: { gap: SPACING.md },
});
