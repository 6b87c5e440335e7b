import { mock } from 'node:test';

// Preloaded into a server process with --import, so that a test need not wait for the scheduler's
// next minute. `Date` stands just before MINUTE_START_MS until SIGUSR2 moves it to that instant.
const LEAD_TIME_MS = 50;

mock.timers.enable({ apis: ['Date'], now: Number(process.env.MINUTE_START_MS) - LEAD_TIME_MS });
process.once('SIGUSR2', () => mock.timers.tick(LEAD_TIME_MS));
