import { stringify as formatQuery } from 'node:querystring';
import { createApiClient } from '../../../dev/apiClient.js';
import { accountSamples } from './accounts.js';
import { addressSamples } from './addresses.js';
import { labelSamples } from './labels.js';
import { orderSamples } from './orders.js';
import { planSamples } from './plans.js';
import { purchaseSamples } from './purchases.js';
import { shipmentSamples } from './shipments.js';
import { webhookSamples } from './webhooks.js';

/**
 * @typedef {object} Sample A request that its route accepts.
 * @property {string} url The server's base URL.
 * @property {string} method
 * @property {string} path The route's pattern.
 * @property {string} [token]
 * @property {Record<string, string>} [params]
 * @property {Record<string, string>} [query]
 * @property {Record<string, string>} [headers]
 * @property {object} [body]
 * @property {() => Promise<void>} [undo] Restores what later samples need, after a success.
 */

// Each function takes a sample account, creates the records that its request consumes, and returns
// the request's own properties of a Sample.
const SAMPLE_FACTORIES = {
  'GET /health': () => ({}),
  ...accountSamples,
  ...addressSamples,
  ...shipmentSamples,
  ...purchaseSamples,
  ...labelSamples,
  ...planSamples,
  ...orderSamples,
  ...webhookSamples,
};

export function getRouteName({ method, path }) {
  return `${method.toUpperCase()} ${path}`;
}

/** @returns {Promise<Sample>} */
export async function createSample(routeName, account) {
  const createProperties = SAMPLE_FACTORIES[routeName];
  if (!createProperties) throw new Error(`test/support/routeSamples has no entry "${routeName}"`);
  const [method, path] = routeName.split(' ');
  const { url, token } = account.client;
  return { url, token, method, path, ...(await createProperties(account)) };
}

export function buildSamplePath({ path, params, query }) {
  const pathname = path.replace(/:(\w+)/g, (match, name) => encodeURIComponent(params[name]));
  return query ? `${pathname}?${formatQuery(query)}` : pathname;
}

export function sendSample(sample) {
  const { method, body, headers } = sample;
  const client = createApiClient(sample);
  const path = buildSamplePath(sample);
  if (method === 'GET') return client.get(path, headers);
  return client[method.toLowerCase()](path, body, headers);
}
