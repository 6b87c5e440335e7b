import { createServer } from 'node:http';

// A search for 500 pasted tracking links travels in the query string.
export const MAX_HEADER_BYTES = 128 * 1024;
// Above the 60 seconds usual at load balancers, so that none reuses a connection as we close it.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export function createHttpServer(requestListener) {
  const openResponses = new Set();
  let isKeepAliveEnabled = true;

  function closeConnectionAfter(response) {
    if (!response.headersSent) response.setHeader('Connection', 'close');
  }

  function handleRequest(request, response) {
    openResponses.add(response);
    response.once('close', () => openResponses.delete(response));
    if (!isKeepAliveEnabled) closeConnectionAfter(response);
    requestListener(request, response);
  }

  return {
    httpServer: createServer(
      { maxHeaderSize: MAX_HEADER_BYTES, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
      handleRequest,
    ),

    /** A closed server still serves its busy connections, which could delay shutdown forever. */
    disableKeepAlive() {
      isKeepAliveEnabled = false;
      openResponses.forEach(closeConnectionAfter);
    },
  };
}
