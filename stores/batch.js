import pick from 'lodash/pick';
import without from 'lodash/without';
import { createUserStore } from './userStores';

/** The batch under review. `choices` maps an order's id to its chosen `{package, service}`. */
export const useBatchStore = createUserStore('batch', { orderIds: [], choices: {} });

/** An order keeps its choices from the previous batch, so a failed row needs no retyping. */
export function startBatch(orderIds) {
  useBatchStore.setState(({ choices }) => ({ orderIds, choices: pick(choices, orderIds) }));
}

export function updateBatchChoices(orderIds, changes) {
  useBatchStore.setState(({ choices }) => {
    const changedEntries = orderIds.map((orderId) => [
      orderId,
      { ...choices[orderId], ...changes },
    ]);
    return { choices: { ...choices, ...Object.fromEntries(changedEntries) } };
  });
}

export function removeFromBatch(orderId) {
  useBatchStore.setState(({ orderIds }) => ({ orderIds: without(orderIds, orderId) }));
}
