import { after, afterEach } from 'node:test';
import { startTestServer } from './testServer.js';

/** Starts one server for a node:test file and removes stand-in faults after each test. */
export async function setUpServer(options) {
  const server = await startTestServer(options);
  afterEach(() => server.standIns.faults.clear());
  after(() => server.stop());
  return server;
}
