// A merged PDF of 100 labels is several megabytes.
const DOCUMENT_TIMEOUT_MS = 60_000;

function buildLabelPath(id) {
  return `/v1/labels/${encodeURIComponent(id)}`;
}

export function createLabelCalls(sendRequest) {
  async function requestBytes(method, path, config) {
    const binaryConfig = { responseType: 'arraybuffer', timeout: DOCUMENT_TIMEOUT_MS, ...config };
    return new Uint8Array(await sendRequest(method, path, binaryConfig));
  }

  return {
    listLabels: (params, signal) => sendRequest('get', '/v1/labels', { params, signal }),
    listTags: () => sendRequest('get', '/v1/tags'),
    getLabel: (id) => sendRequest('get', buildLabelPath(id)),
    updateLabel: (id, data) => sendRequest('patch', buildLabelPath(id), { data }),
    deleteLabel: (id) => sendRequest('delete', buildLabelPath(id)),
    requestRefund: (id) => sendRequest('post', `${buildLabelPath(id)}/refund`),
    getLabelPdf: (id, paper, signal) =>
      requestBytes('get', `${buildLabelPath(id)}/pdf`, { params: { paper }, signal }),
    getMergedPdf: (ids, paper) =>
      requestBytes('post', '/v1/labels/pdf', { data: { label_ids: ids, paper } }),
    /** @param {'preview' | 'qr'} imageKind */
    getLabelImage: (id, imageKind, signal) =>
      requestBytes('get', `${buildLabelPath(id)}/${imageKind}`, { signal }),
  };
}
