import { addDays, addMinutes } from '@parcelwren/rules/time';
import groupBy from 'lodash/groupBy.js';
import pMap from 'p-map';
import { runTransaction } from '../../db/queries.js';
import { GatewayError } from '../../gateways/errors.js';
import { callWithAccessToken } from './accessTokens.js';
import {
  claimDueConnections,
  listStores,
  postponeAllSyncs,
  recordSyncFailure,
  recordSyncSuccess,
} from './connectionQueries.js';
import { saveOrders } from './orderImport.js';
import { notifyNewOrders } from './orderNotifications.js';

const SYNC_INTERVAL_MINUTES = 15;
// Covers clock skew and changes that eBay indexes late.
const SYNC_OVERLAP_MINUTES = 5;
// eBay's date filter reaches back two years.
const MAX_LOOKBACK_DAYS = 720;
const CONCURRENT_SYNC_COUNT = 4;

function getModifiedSince({ last_synced_at }, now) {
  if (!last_synced_at) return null;
  const overlapStart = addMinutes(last_synced_at, -SYNC_OVERLAP_MINUTES);
  return new Date(Math.max(overlapStart, addDays(now, -MAX_LOOKBACK_DAYS)));
}

/** Resolves with `{newOrders, error?}`, so that a failing store does not stop the others. */
async function syncStore(context, store) {
  const { pool, clock, gateways, logger, live } = context;
  const connectionId = store.id;
  const startedAt = clock.now();
  const modifiedSince = getModifiedSince(store, startedAt);
  const newOrders = [];
  try {
    let offset = 0;
    while (offset !== null) {
      const { orders, unreadableCount, nextOffset } = await callWithAccessToken(
        context,
        connectionId,
        (accessToken) => gateways.ebay.fetchOrderPage(accessToken, { modifiedSince, offset }),
      );
      if (unreadableCount > 0)
        logger.warn({ connectionId, unreadableCount }, 'unreadable orders skipped');
      newOrders.push(...(await saveOrders(context, store, orders)));
      offset = nextOffset;
    }
    const nextSyncAt = addMinutes(startedAt, SYNC_INTERVAL_MINUTES);
    await recordSyncSuccess(pool, { connectionId, startedAt, nextSyncAt });
    return { newOrders };
  } catch (error) {
    logger.warn({ err: error, connectionId }, 'order sync failed');
    await recordSyncFailure(pool, connectionId);
    return { newOrders, error };
  } finally {
    live.publishChange(store.user_id, 'orders');
  }
}

export async function syncUserStores(context, user) {
  if (!context.gateways.ebay) return;
  const stores = await listStores(context.pool, user.id);
  const activeStores = stores.filter((store) => store.status === 'active');
  await pMap(activeStores, (store) => syncStore(context, store), {
    concurrency: CONCURRENT_SYNC_COUNT,
  });
}

async function runScheduledSync(context, store, nextSyncAt) {
  const { newOrders, error } = await syncStore(context, store);
  if (newOrders.length > 0) {
    await runTransaction(context.pool, (transaction) =>
      notifyNewOrders(transaction, { store, newOrders }),
    );
  }
  // eBay's quota is per application, so every other store would be refused too.
  if (error?.kind === 'busy') await postponeAllSyncs(context.pool, nextSyncAt);
}

/** A sweep. */
export async function syncDueStores(context) {
  const { pool, clock, gateways } = context;
  if (!gateways.ebay) return;
  const now = clock.now();
  const nextSyncAt = addMinutes(now, SYNC_INTERVAL_MINUTES);
  let stores;
  do {
    stores = await claimDueConnections(pool, { now, nextSyncAt, limit: CONCURRENT_SYNC_COUNT });
    await Promise.all(stores.map((store) => runScheduledSync(context, store, nextSyncAt)));
  } while (stores.length > 0);
}

/** Reads stored `orders` from eBay again. While eBay is unavailable, the last sync stands. */
export async function refreshOrders(context, user, orders) {
  const { gateways, logger } = context;
  if (!gateways.ebay) return;
  for (const [connectionId, storeOrders] of Object.entries(groupBy(orders, 'connection_id'))) {
    const externalOrderIds = storeOrders.map((order) => order.external_order_id);
    try {
      const currentOrders = await callWithAccessToken(context, connectionId, (accessToken) =>
        gateways.ebay.fetchOrders(accessToken, externalOrderIds),
      );
      await saveOrders(context, { id: connectionId, user_id: user.id }, currentOrders);
    } catch (error) {
      if (!(error instanceof GatewayError)) throw error;
      logger.warn({ err: error, connectionId }, 'order refresh failed');
    }
  }
}
