import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { findFreePort } from './ports.js';
import { waitUntil } from './waitUntil.js';

const PRODUCTION_ENTRY = fileURLToPath(new URL('../../server/main.js', import.meta.url));

/**
 * Starts a server as a child process, on a free port unless `port` is given.
 *
 * @param {Record<string, string>} environment Usually a test server's `environment`.
 */
export async function startServerProcess(environment, options = {}) {
  const { command = [process.execPath, PRODUCTION_ENTRY], cwd } = options;
  const port = options.port ?? (await findFreePort());
  const child = spawn(command[0], command.slice(1), {
    cwd,
    env: { PATH: process.env.PATH, ...environment, PORT: String(port) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const logLines = [];
  createInterface({ input: child.stdout }).on('line', (line) => logLines.push(line));

  function isListening() {
    if (child.exitCode !== null) throw new Error(`Server exited with code ${child.exitCode}`);
    return logLines.some((line) => line.includes('server listening'));
  }
  await waitUntil(isListening, { timeoutMs: 60_000 });

  return {
    url: `http://127.0.0.1:${port}`,
    port,
    pid: child.pid,
    logLines,
    /** Sends `signal` and resolves with the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    },
  };
}
