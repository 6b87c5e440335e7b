import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { signUpUser } from '../../dev/apiClient.js';
import { createDatabase, dropDatabase } from '../../dev/database.js';
import { findFreePort } from '../support/ports.js';
import { startServerProcess } from '../support/serverProcess.js';
import { generateEmail, TEST_PASSWORD } from '../support/testServer.js';
import { openSignedIn, runExpoExport } from '../support/webApp.js';
import { test as baseTest, expect } from './support/fixtures.js';
import { watchPrinting } from './support/printing.js';
import { getButton, goToCheckout, payWithNewCard, saveReturnAddress } from './support/shipFlow.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const DEPLOYED_PATHS = ['package.json', 'package-lock.json', '.npmrc', 'rules', 'server'];
const SETUP_TIMEOUT_MS = 600_000;

/** Returns the directory of the root entry point's web build, exporting it unless CI has. */
function ensureProductionBuild() {
  const { PRODUCTION_BUILD_DIRECTORY } = process.env;
  if (PRODUCTION_BUILD_DIRECTORY) return path.resolve(PRODUCTION_BUILD_DIRECTORY);
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dist/web');
  runExpoExport(['--platform', 'web', '--output-dir', outputDirectory]);
  return outputDirectory;
}

async function installServer(directory) {
  for (const deployedPath of DEPLOYED_PATHS) {
    await cp(path.join(ROOT_DIRECTORY, deployedPath), path.join(directory, deployedPath), {
      recursive: true,
      filter: (source) => path.basename(source) !== 'node_modules',
    });
  }
  const args = ['ci', '-w', 'server', '--omit=dev', '--prefer-offline', '--no-audit'];
  await promisify(execFile)('npm', args, { cwd: directory });
}

/** The `server` fixture only hosts the stand-ins; the deployment has a database of its own. */
async function provideDeployment({ server }, use) {
  const directory = await mkdtemp(path.join(tmpdir(), 'parcelwren-deployment-'));
  const port = await findFreePort();
  const environment = {
    ...server.environment,
    DATABASE_URL: `${server.databaseUrl}_deployed`,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    APP_URLS: `http://127.0.0.1:${port}/`,
    WEB_DIRECTORY: ensureProductionBuild(),
    npm_config_update_notifier: 'false',
  };
  try {
    await installServer(directory);
    await createDatabase(environment.DATABASE_URL);
    const options = { command: ['npm', 'start'], cwd: directory, port };
    const serverProcess = await startServerProcess(environment, options);
    await use({ ...serverProcess, directory });
    await serverProcess.stop();
  } finally {
    await dropDatabase(environment.DATABASE_URL);
    await rm(directory, { recursive: true });
  }
}

const test = baseTest.extend({ deployment: [provideDeployment, { timeout: SETUP_TIMEOUT_MS }] });

test('a production install sells a label through the production bundle', async ({
  page,
  server,
  deployment,
}) => {
  await test.step('the install has no app or test package', () => {
    const installedNames = ['expo', 'react-native', 'jest', 'smtp-server'].filter((name) =>
      existsSync(path.join(deployment.directory, 'node_modules', name)),
    );
    expect(installedNames).toEqual([]);
  });

  await test.step('a new user buys and prints a label', async () => {
    const credentials = { email: generateEmail(), password: TEST_PASSWORD };
    const client = await signUpUser(deployment.url, credentials);
    await saveReturnAddress(client);
    const printing = await watchPrinting(page);
    await openSignedIn(page, client);
    await goToCheckout(page);
    await payWithNewCard(page);
    await getButton(page, 'Print').click();

    const pdf = await printing.waitForPrintedPdf();
    expect(pdf.subarray(0, 5).toString()).toBe('%PDF-');
    expect(server.standIns.getLedger()).toMatchObject({
      labels: [{ cancelled: false }],
      payments: [{ status: 'succeeded' }],
    });
  });

  await test.step('SIGTERM sent to npm stops the server', async () => {
    expect(await deployment.stop('SIGTERM')).toBe(0);
    expect(deployment.logLines).toContainEqual(expect.stringContaining('server stopping'));
    await expect(fetch(`${deployment.url}/health`)).rejects.toThrow();
  });
});
