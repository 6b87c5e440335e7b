import { deleteOldNotifications, deliverNotification } from './notificationDelivery.js';
import { pollTracking } from './polling.js';
import { trackingRoutes } from './routes.js';
import { subscribeToTracking } from './webhooks.js';

export const trackingFeature = {
  routes: trackingRoutes,
  jobs: { subscribeToTracking, deliverNotification },
  sweeps: { pollTracking, deleteOldNotifications },
};
