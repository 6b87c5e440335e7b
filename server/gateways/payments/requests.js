// Each function returns an axios request config.

export function buildCreateRequest({ paymentId, amountCents, customerId, returnUrl }, profileId) {
  return {
    method: 'post',
    url: '/payments',
    data: {
      payment_id: paymentId,
      amount: amountCents,
      currency: 'USD',
      capture_method: 'manual',
      confirm: false,
      customer: { id: customerId },
      authentication_type: 'three_ds',
      return_url: returnUrl,
      profile_id: profileId,
    },
  };
}

export function buildReadRequest(paymentId) {
  return { method: 'get', url: `/payments/${paymentId}`, params: { force_sync: true } };
}

export function buildCaptureRequest({ paymentId, amountCents }) {
  return {
    method: 'post',
    url: `/payments/${paymentId}/capture`,
    data: { amount_to_capture: amountCents },
  };
}

export function buildCancelRequest(paymentId) {
  return {
    method: 'post',
    url: `/payments/${paymentId}/cancel`,
    data: { cancellation_reason: 'abandoned' },
  };
}

export function buildRefundRequest({ paymentId, refundId, amountCents }) {
  return {
    method: 'post',
    url: '/refunds',
    data: {
      payment_id: paymentId,
      refund_id: refundId,
      amount: amountCents,
      reason: 'requested_by_customer',
    },
  };
}

export function buildReadRefundRequest(refundId) {
  return { method: 'get', url: `/refunds/${refundId}`, params: { force_sync: true } };
}

export function buildListCardsRequest(customerId) {
  return { method: 'get', url: `/customers/${customerId}/payment_methods` };
}

export function buildDeleteCardRequest(cardId) {
  return { method: 'delete', url: `/payment_methods/${encodeURIComponent(cardId)}` };
}

export function buildDeleteCustomerRequest(customerId) {
  return { method: 'delete', url: `/customers/${customerId}` };
}
