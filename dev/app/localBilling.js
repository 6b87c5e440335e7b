import axios from 'axios';
import { getApiUrl } from '../../services/urls';

const TIMEOUT_MS = 20_000;

async function callStore(method, path, data) {
  const standIns = await axios.get(`${getApiUrl()}/dev/stand-ins`, { timeout: TIMEOUT_MS });
  const url = `${standIns.data.url}/store-billing/device${path}`;
  const response = await axios.request({ method, url, data, timeout: TIMEOUT_MS });
  return response.data;
}

/**
 * Billing against the App Store stand-in, whose receipts only the dev server trusts.
 *
 * @returns {import('../../services/billing').Billing}
 */
export function createLocalBilling() {
  return {
    store: 'apple',
    async getProducts(productIds) {
      const products = await callStore('get', '/products');
      return products.filter((product) => productIds.includes(product.id));
    },
    buy: ({ productId, accountId }) =>
      callStore('post', `/accounts/${accountId}/purchases`, { productId }),
    restore: ({ accountId }) => callStore('post', `/accounts/${accountId}/restore`),
    getCurrentPlan: ({ accountId }) => callStore('get', `/accounts/${accountId}/entitlement`),
  };
}
