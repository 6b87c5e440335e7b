import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { waitForStopSignal } from '../server/signals.js';
import { APP_PORT, describeDevServer, PORT, startDevServer } from './devServer.js';

const DEV_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

function findNetworkAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

function startExpo(host) {
  return spawn(
    process.execPath,
    [EXPO_CLI, 'start', DEV_DIRECTORY, '--go', '--port', String(APP_PORT)],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: `http://${host}:${PORT}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
    },
  );
}

const host = process.env.DEV_HOST || findNetworkAddress() || 'localhost';
const server = await startDevServer({ host });
console.log(
  [
    `App          http://localhost:${APP_PORT}`,
    `Phone        exp://${host}:${APP_PORT} in Expo Go, on the same network`,
    ...describeDevServer(),
    '',
  ].join('\n'),
);

const expo = startExpo(host);
const expoExit = once(expo, 'exit');
await Promise.race([waitForStopSignal(), expoExit]);
expo.kill();
await Promise.all([expoExit, server.stop()]);
