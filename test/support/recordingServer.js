import { once } from 'node:events';
import { after } from 'node:test';
import express from 'express';

function createExchangeRecorder(exchanges) {
  return (request, response, next) => {
    const { method, path, query, body, headers } = request;
    const sendJson = response.json.bind(response);
    response.json = (responseBody) => {
      exchanges.push({
        request: { method: method.toLowerCase(), path, query, body, headers },
        response: { status: response.statusCode, body: JSON.parse(JSON.stringify(responseBody)) },
      });
      return sendJson(responseBody);
    };
    next();
  };
}

/**
 * Starts an Express `app` on loopback for one node:test file, for the caller to mount a stand-in on.
 * `exchanges` collects each request that gets a JSON response, as `{request, response}`.
 */
export async function setUpRecordingServer() {
  const exchanges = [];
  const app = express().use(express.json(), createExchangeRecorder(exchanges));
  const httpServer = app.listen(0, '127.0.0.1');
  // An idle timeout can close a socket just as a slow test reuses it.
  httpServer.keepAliveTimeout = 0;
  await once(httpServer, 'listening');
  after(() => httpServer.close().closeAllConnections());
  return { app, exchanges, url: `http://127.0.0.1:${httpServer.address().port}` };
}
