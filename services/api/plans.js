export function createPlanCalls(sendRequest) {
  return {
    getPlan: () => sendRequest('get', '/v1/plan'),
    sendReceipt: (data) => sendRequest('post', '/v1/subscription', { data }),
  };
}
