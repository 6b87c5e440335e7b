import { io } from 'socket.io-client';

/** Resolves with the first argument of the next `eventName`. */
export function waitForSocketEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

/**
 * Connects as the app does, until the test ends. Rejects when the server refuses the connection.
 *
 * @param {import('node:test').TestContext} testContext
 * @param {{url: string, token?: unknown}} client
 */
export function connectSocket(testContext, { url, token }) {
  const socket = io(url, { transports: ['websocket'], auth: { token }, reconnection: false });
  testContext.after(() => socket.close());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}
