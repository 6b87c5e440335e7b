export function createAddressCalls(sendRequest) {
  return {
    checkAddress: (data) => sendRequest('post', '/v1/addresses/check', { data }),
    parseAddress: (text) => sendRequest('post', '/v1/addresses/parse', { data: { text } }),
    suggestAddresses: (params, signal) =>
      sendRequest('get', '/v1/addresses/suggestions', { params, signal }),
    findPostalCodes: (params, signal) =>
      sendRequest('get', '/v1/addresses/postal-codes', { params, signal }),
    listRecipients: () => sendRequest('get', '/v1/recipients'),
    listRecentRecipients: () => sendRequest('get', '/v1/recipients/recent'),
    createRecipient: (data) => sendRequest('post', '/v1/recipients', { data }),
    updateRecipient: (id, data) => sendRequest('put', `/v1/recipients/${id}`, { data }),
    deleteRecipient: (id) => sendRequest('delete', `/v1/recipients/${id}`),
  };
}
