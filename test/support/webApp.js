import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { findFreePort } from './ports.js';
import { startTestServer } from './testServer.js';

const MAX_METRO_WORKER_COUNT = 8;
const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const WEB_BUILD_DIRECTORY = process.env.WEB_BUILD_DIRECTORY ?? `${ROOT_DIRECTORY}dev/dist/web`;

/** Runs `expo export`. Without EXPO_PUBLIC_API_URL, a web build calls the server that serves it. */
export function runExpoExport(args) {
  // By default Metro leaves a core idle, which doubles the time on a two-core machine.
  const workerArgs = [
    '--max-workers',
    String(Math.min(availableParallelism(), MAX_METRO_WORKER_COUNT)),
  ];
  execFileSync('npx', ['expo', 'export', ...workerArgs, ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Exports the dev entry point, with its local billing, push and wallet. */
export function exportDevWebApp() {
  if (process.env.SKIP_WEB_EXPORT) return;
  runExpoExport(['--platform', 'web', '--output-dir', WEB_BUILD_DIRECTORY, 'dev']);
}

/** Opens `path` of the app in a Playwright `page`, signed in as the API `client`. */
export async function openSignedIn(page, client, path = '/') {
  await page.goto(`${client.url}/health`);
  await page.evaluate(
    (session) => localStorage.setItem('parcelwren/session', JSON.stringify(session)),
    { token: client.token, userId: client.user.id },
  );
  await page.goto(`${client.url}${path}`);
}

/** A test server that runs its jobs and serves the web build. Takes `startTestServer`'s options. */
export async function startWebAppServer({ environment, ...options } = {}) {
  const port = await findFreePort();
  return startTestServer({
    port,
    withWorker: true,
    environment: {
      WEB_DIRECTORY: WEB_BUILD_DIRECTORY,
      APP_URLS: `http://127.0.0.1:${port}/`,
      ...environment,
    },
    ...options,
  });
}
