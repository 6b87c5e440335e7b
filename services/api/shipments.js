export function createShipmentCalls(sendRequest) {
  return {
    quoteShipment: (data) => sendRequest('post', '/v1/shipments', { data }),
    suggestCustomsItems: (params, signal) =>
      sendRequest('get', '/v1/customs-items', { params, signal }),
    listPackages: () => sendRequest('get', '/v1/packages'),
    createPackage: (data) => sendRequest('post', '/v1/packages', { data }),
    deletePackage: (id) => sendRequest('delete', `/v1/packages/${id}`),
  };
}
