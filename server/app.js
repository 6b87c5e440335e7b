import { once } from 'node:events';
import { createReplyCache } from './db/replyCache.js';
import { authenticateRequest, findUserByToken } from './features/accounts/sessions.js';
import { routes } from './features/index.js';
import { createExpressApp } from './http/expressApp.js';
import { createHttpServer } from './http/httpServer.js';
import { createRateLimiter } from './http/rateLimits.js';
import { createLiveUpdates } from './live.js';
import { createTaskTracker } from './tasks.js';
import { startWorker } from './worker.js';

const CONNECTION_DRAIN_MS = 1000;

/**
 * @typedef {object} Context What every route, job and sweep receives.
 * @property {import('pg').Pool} pool
 * @property {import('./clock.js').Clock} clock
 * @property {ReturnType<import('./settings.js').loadSettings>} settings
 * @property {ReturnType<import('./gateways/index.js').createGateways>} gateways
 * @property {import('pino').Logger} logger
 * @property {(request: import('express').Request) => Promise<object>} authenticateRequest
 * @property {ReturnType<createLiveUpdates>} live
 * @property {ReturnType<createRateLimiter>} rateLimiter
 * @property {ReturnType<createReplyCache>} replyCache
 * @property {ReturnType<createTaskTracker>} tasks
 */

/** Assembles the server from what its entry point hands in. The caller owns `pool`. */
export function createApp({ pool, gateways, clock, settings, logger, extraRoutes = [] }) {
  const context = {
    pool,
    gateways,
    clock,
    settings,
    logger,
    authenticateRequest: (request) => authenticateRequest({ pool, clock }, request),
    tasks: createTaskTracker(),
    replyCache: createReplyCache({ pool, clock }),
    rateLimiter: createRateLimiter({ pool, limits: settings.RATE_LIMITS }),
    live: createLiveUpdates({
      pool,
      logger,
      findUserByToken: (token) => findUserByToken({ pool, clock }, token),
    }),
  };
  const { httpServer, disableKeepAlive } = createHttpServer(
    createExpressApp(context, [...routes, ...extraRoutes]),
  );
  context.live.attach(httpServer);
  let worker = null;

  return {
    context,

    async listen() {
      httpServer.listen(settings.PORT);
      await once(httpServer, 'listening');
    },

    async startWorker() {
      worker = await startWorker(context);
    },

    /** Stops accepting work, then waits for running requests and jobs. */
    async stop() {
      disableKeepAlive();
      const serverClosed = context.live.close();
      await worker?.stop();
      await context.tasks.waitUntilIdle();
      // Unfinished replies get CONNECTION_DRAIN_MS; a connection that sent no request never ends.
      httpServer.closeIdleConnections();
      const timer = setTimeout(() => httpServer.closeAllConnections(), CONNECTION_DRAIN_MS);
      await serverClosed;
      clearTimeout(timer);
      await context.tasks.waitUntilIdle();
    },
  };
}
