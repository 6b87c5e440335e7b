import { unlockAbandonedJobs } from '../db/jobs.js';
import { forwardingRoute } from '../http/appLinks.js';
import { healthRoute } from '../http/health.js';
import { accountsFeature } from './accounts/index.js';
import { addressesFeature } from './addresses/index.js';
import { labelsFeature } from './labels/index.js';
import { ordersFeature } from './orders/index.js';
import { plansFeature } from './plans/index.js';
import { purchasesFeature } from './purchases/index.js';
import { shipmentsFeature } from './shipments/index.js';
import { trackingFeature } from './tracking/index.js';

/**
 * @typedef {object} Feature
 * @property {import('../http/router.js').Route[]} routes
 * @property {Record<string, (context, payload) => Promise<void>>} [jobs] Run through `enqueueJob`.
 * @property {Record<string, (context) => Promise<void>>} [sweeps] Run every minute. Each one claims
 *   the rows that are due at `context.clock.now()`, and tolerates overlapping with itself.
 */

/** @type {Feature[]} */
const features = [
  accountsFeature,
  addressesFeature,
  shipmentsFeature,
  purchasesFeature,
  labelsFeature,
  trackingFeature,
  plansFeature,
  ordersFeature,
];

export const routes = [
  healthRoute,
  forwardingRoute,
  ...features.flatMap((feature) => feature.routes),
];
export const jobs = Object.assign({}, ...features.map((feature) => feature.jobs));
export const sweeps = Object.assign(
  { unlockAbandonedJobs },
  ...features.map((feature) => feature.sweeps),
);
