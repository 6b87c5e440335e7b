import { PLANS } from '@parcelwren/rules/plans';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useUser } from './account';

/** Selects among `orders`, up to the plan's batch size. Ids are always in the list's order. */
export function useOrderSelection(orders) {
  const { maxBatchSize } = PLANS[useUser().plan];
  // Null while the list is not in selection mode.
  const [tappedIds, setTappedIds] = useState(null);
  const orderIds = orders.map((order) => order.id);
  const selectedIds = orderIds.filter((orderId) => tappedIds?.includes(orderId));
  const fullBatchIds = orderIds.slice(0, maxBatchSize);

  function toggleOrder(orderId) {
    const nextIds = xor(selectedIds, [orderId]);
    if (nextIds.length <= maxBatchSize) setTappedIds(nextIds.length > 0 ? nextIds : null);
  }

  return {
    isActive: tappedIds !== null && orders.length > 0,
    selectedIds,
    fullBatchIds,
    maxBatchSize,
    toggleOrder,
    startSelection: () => setTappedIds([]),
    selectAll: () => setTappedIds(fullBatchIds),
    endSelection: () => setTappedIds(null),
  };
}
