import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';

/** Picks below the ephemeral range, where no outgoing connection can take the port before we bind. */
export function findFreePort() {
  const firstPort = randomInt(12_000, 32_000);
  return getPort({ port: portNumbers(firstPort, firstPort + 100) });
}
