// The server waits on the payment switch and the carrier before it answers.
const PAYMENT_TIMEOUT_MS = 45_000;

export function createPurchaseCalls(sendRequest) {
  const timeout = PAYMENT_TIMEOUT_MS;
  return {
    createPurchase: (data, idempotencyKey) =>
      sendRequest('post', '/v1/purchases', {
        data,
        timeout,
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
    completePurchase: (id) => sendRequest('post', `/v1/purchases/${id}/complete`, { timeout }),
    cancelPurchase: (id) => sendRequest('post', `/v1/purchases/${id}/cancel`, { timeout }),
    getPurchase: (id) => sendRequest('get', `/v1/purchases/${encodeURIComponent(id)}`),
    findPurchases: (idempotencyKey) =>
      sendRequest('get', '/v1/purchases', { params: { idempotency_key: idempotencyKey } }),
    listPaymentMethods: () => sendRequest('get', '/v1/payment-methods'),
    deletePaymentMethod: (id) => sendRequest('delete', `/v1/payment-methods/${id}`),
  };
}
