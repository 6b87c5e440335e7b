import { waitForStopSignal } from '../server/signals.js';
import { describeDevServer, startDevServer } from './devServer.js';

const server = await startDevServer({ host: process.env.DEV_HOST || 'localhost' });
console.log(describeDevServer().join('\n'));
await waitForStopSignal();
await server.stop();
