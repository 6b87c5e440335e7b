import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import getPort from 'get-port';
import pRetry from 'p-retry';

// Below the ephemeral range, where no outgoing connection can take a port before we bind it.
const FIRST_PORT = 22_000;
const PORT_COUNT = 10_000;

/** Binding a companion port is atomic, so it reserves `port` against other test processes. */
async function reserveRandomPort() {
  const port = FIRST_PORT + randomInt(PORT_COUNT);
  const reservation = createServer().listen(port - PORT_COUNT, '127.0.0.1');
  await once(reservation.unref(), 'listening');
  if ((await getPort({ port })) !== port) throw new Error(`Port ${port} is in use`);
  return port;
}

export function findFreePort() {
  return pRetry(reserveRandomPort, { minTimeout: 0 });
}
