import { buildCustomsDescription } from '@parcelwren/rules/orders';
import { PLANS } from '@parcelwren/rules/plans';
import { foldText } from '@parcelwren/rules/text';
import omit from 'lodash/omit.js';
import { formatCursor } from '../../http/cursors.js';
import { NotFoundError } from '../../http/errors.js';
import {
  countAwaitingOrders,
  findCustomsHistory,
  findOrderRows,
  listOrderRows,
} from './orderQueries.js';
import { findRememberedPackages } from './rememberedPackages.js';

// One page fills the largest batch.
const PAGE_SIZE = PLANS.plus.maxBatchSize;

/** eBay sends no HS code, weight or origin; they come from the item's last customs form, if any. */
function buildCustomsItem({ title, quantity, value_cents }, customsHistory) {
  const description = buildCustomsDescription(title);
  const earlierItem = customsHistory.find((row) => row.search_text === foldText(description));
  return {
    description,
    quantity,
    value_cents,
    hs_code: earlierItem?.hs_code ?? '',
    weight_oz: earlierItem?.weight_oz ?? null,
    origin_country: earlierItem?.origin_country ?? '',
  };
}

/** Adds what prefills a label to each row. */
async function presentOrders(pool, user, orders) {
  const searchTexts = orders.flatMap(({ items }) =>
    items.map((item) => foldText(buildCustomsDescription(item.title))),
  );
  const [packages, customsHistory] = await Promise.all([
    findRememberedPackages(pool, { userId: user.id, orders }),
    findCustomsHistory(pool, { userId: user.id, searchTexts }),
  ]);
  return orders.map((order, index) => ({
    ...order,
    remembered_package: packages[index].parcel,
    remembered_hazmat_category: packages[index].hazmatCategory,
    customs_items: order.items.map((item) => buildCustomsItem(item, customsHistory)),
  }));
}

export async function listOrders({ pool }, user, { status, cursor } = {}) {
  const [rows, awaitingCount] = await Promise.all([
    listOrderRows(pool, { userId: user.id, status, cursor, limit: PAGE_SIZE + 1 }),
    countAwaitingOrders(pool, user.id),
  ]);
  const pageRows = rows.slice(0, PAGE_SIZE);
  const lastRow = pageRows.at(-1);
  return {
    orders: await presentOrders(
      pool,
      user,
      pageRows.map((row) => omit(row, 'sort_time')),
    ),
    awaiting_count: awaitingCount,
    next_cursor: rows.length > PAGE_SIZE ? formatCursor(lastRow.sort_time, lastRow.id) : null,
  };
}

/** Returns the API's `order` objects in the order of `orderIds`. Any missing order is a 404. */
export async function getOrders({ pool }, user, orderIds) {
  const rows = await findOrderRows(pool, { userId: user.id, orderIds });
  if (rows.length < orderIds.length) throw new NotFoundError('We couldn’t find that order.');
  return presentOrders(pool, user, rows);
}
