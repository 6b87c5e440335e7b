// The server waits on many eBay or USPS calls before it answers.
const BULK_TIMEOUT_MS = 90_000;

export function createOrderCalls(sendRequest) {
  const timeout = BULK_TIMEOUT_MS;
  return {
    listStores: () => sendRequest('get', '/v1/stores'),
    beginStoreConnection: () => sendRequest('post', '/v1/stores/ebay/connect'),
    claimStore: (code) => sendRequest('post', '/v1/stores/ebay/claim', { data: { code } }),
    disconnectStore: (id) => sendRequest('delete', `/v1/stores/${id}`),
    syncOrders: () => sendRequest('post', '/v1/orders/sync', { timeout }),
    listOrders: (params) => sendRequest('get', '/v1/orders', { params }),
    getOrder: (id) => sendRequest('get', `/v1/orders/${encodeURIComponent(id)}`),
    quoteBatch: (rows) => sendRequest('post', '/v1/orders/quotes', { data: { rows }, timeout }),
  };
}
