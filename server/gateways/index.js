import { createEbayGateway } from './ebay/index.js';
import { createMailGateway } from './mail/index.js';
import { createPaymentsGateway } from './payments/index.js';
import { createStoreBillingGateway } from './store-billing/index.js';
import { createUspsGateway } from './usps/index.js';

/** Builds the production gateways. `push` is null because the product takes no push vendor. */
export function createGateways({ settings, clock }) {
  return {
    usps: createUspsGateway({ settings, clock }),
    payments: createPaymentsGateway({ settings }),
    ebay: createEbayGateway({ settings, clock }),
    storeBilling: createStoreBillingGateway({ settings, clock }),
    mail: createMailGateway({ settings }),
    push: null,
  };
}
