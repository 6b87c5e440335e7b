import { deleteExpiredAuthorizations } from './authorizationQueries.js';
import { deleteDisconnectedOrders } from './connections.js';
import { eraseBuyer } from './erasure.js';
import { orderRoutes } from './routes.js';
import { storeRoutes } from './storeRoutes.js';
import { syncDueStores } from './sync.js';
import { uploadTracking } from './trackingUploads.js';

export const ordersFeature = {
  routes: [...storeRoutes, ...orderRoutes],
  jobs: { uploadTracking, eraseBuyer, deleteDisconnectedOrders },
  sweeps: {
    syncDueStores,
    deleteExpiredStoreAuthorizations: ({ pool, clock }) =>
      deleteExpiredAuthorizations(pool, clock.now()),
  },
};
