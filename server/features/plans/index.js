import { acknowledgeGooglePurchase, refreshGoogleSubscriptions } from './googleJobs.js';
import { optOutRoutes } from './optOutRoutes.js';
import { planRoutes } from './routes.js';
import { sendShippingNotice } from './shippingNotices.js';

export const plansFeature = {
  routes: [...planRoutes, ...optOutRoutes],
  jobs: { acknowledgeGooglePurchase, sendShippingNotice },
  sweeps: { refreshGoogleSubscriptions },
};
