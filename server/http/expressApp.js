import path from 'node:path';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';
import { NotFoundError, sendError } from './errors.js';
import { createRouter } from './router.js';

export const MAX_BODY_BYTES = 256 * 1024;
const PREFLIGHT_CACHE_SECONDS = 7200;

// Logs the route pattern only: URLs and headers hold tokens and typed addresses.
function createRequestLogger(logger) {
  const describeRequest = (request, response, { responseTime }) => ({
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    responseTime,
  });
  return pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    serializers: { err: serializeError },
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, error, logObject) =>
      describeRequest(request, response, logObject),
  });
}

function createSecurityHeaders(settings) {
  const paymentsOrigin = new URL(settings.PAYMENTS_PUBLIC_URL ?? settings.PAYMENTS_URL).origin;
  return helmet({
    // The web build opens eBay consent and 3-D Secure in a popup that reports to its opener.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'blob:', paymentsOrigin],
        imgSrc: ["'self'", 'data:', 'blob:'],
        frameSrc: ['blob:'],
        objectSrc: ['blob:'],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        upgradeInsecureRequests: null,
      },
    },
  });
}

function createWebBuildRouter(webDirectory) {
  const root = path.resolve(webDirectory);
  return express
    .Router()
    .use(express.static(root))
    .get(/^\/(?!v1\/)/, (request, response) => response.sendFile('index.html', { root }));
}

function storeRawBody(request, response, bytes) {
  request.rawBody = bytes;
}

export function createExpressApp(context, routes) {
  const { settings, logger } = context;
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(createSecurityHeaders(settings));
  // Sessions are bearer tokens, never cookies, so no origin gains ambient authority.
  app.use(cors({ maxAge: PREFLIGHT_CACHE_SECONDS }));
  app.use(compression());
  app.use(express.json({ limit: MAX_BODY_BYTES, verify: storeRawBody }));
  app.use(createRouter(context, routes));
  if (settings.WEB_DIRECTORY) {
    app.use(createWebBuildRouter(settings.WEB_DIRECTORY));
  }
  app.use((request, response, next) => next(new NotFoundError()));
  app.use(sendError);
  return app;
}
