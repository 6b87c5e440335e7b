import { deletePaymentCustomer } from './paymentMethods.js';
import { advanceDueRefunds } from './refundRoutine.js';
import { purchaseRoutes } from './routes.js';
import { advanceDuePurchases, advancePurchase } from './routine.js';
import { cancelOrphanedLabels } from './orphanedLabels.js';

export const purchasesFeature = {
  routes: purchaseRoutes,
  jobs: {
    deletePaymentCustomer,
    resumePurchase: (context, { purchaseId }) => advancePurchase(context, purchaseId),
  },
  sweeps: {
    advanceDuePurchases,
    // The worker passes a payload, which these two would read as their optional purchaseId.
    cancelOrphanedLabels: (context) => cancelOrphanedLabels(context),
    advanceDueRefunds: (context) => advanceDueRefunds(context),
  },
};
