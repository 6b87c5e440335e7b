import { addDays } from '@parcelwren/rules/time';
import { shipmentRoutes } from './routes.js';
import { deleteUnpurchasedShipments } from './shipmentQueries.js';

const UNPURCHASED_RETENTION_DAYS = 90;

async function deleteStaleQuotes({ pool, clock, replyCache }) {
  await replyCache.deleteExpiredReplies();
  await deleteUnpurchasedShipments(pool, addDays(clock.now(), -UNPURCHASED_RETENTION_DAYS));
}

export const shipmentsFeature = { routes: shipmentRoutes, sweeps: { deleteStaleQuotes } };
