import { Router } from 'express';
import { resolveAppUrl } from './appLinks.js';
import { assertBodyLimits, parseInput, parsePathParams } from './validation.js';

/**
 * @typedef {object} Route One entry of the table that drives routing and the OpenAPI file.
 * @property {'get' | 'post' | 'put' | 'patch' | 'delete'} method
 * @property {string} path
 * @property {string} summary
 * @property {'user' | 'public' | 'webhook'} [access] Defaults to `user`, which requires a session.
 *   A `webhook` handler verifies the sender's signature itself.
 * @property {string} [rateLimit] A key of RATE_LIMITS, counted per user, or else per IP address.
 * @property {import('zod').ZodType} [params]
 * @property {import('zod').ZodType} [query]
 * @property {import('zod').ZodType} [headers] Keys are lower case.
 * @property {import('zod').ZodType} [body]
 * @property {(context: import('../app.js').Context, input: RouteInput) => Promise<object | void>}
 *   handle Returns the JSON reply, or writes to `input.response` itself.
 *
 * @typedef {object} RouteInput The parsed `params`, `query`, `headers` and `body`, and:
 * @property {object} [user] The `users` row, with `session_id`.
 * @property {string} appUrl The entry of APP_URLS that opens the calling app.
 * @property {import('express').Request} request `request.rawBody` holds the body's bytes.
 * @property {import('express').Response} response
 */

export function getRouteAccess(route) {
  return route.access ?? 'user';
}

async function handleRequest(context, route, request, response) {
  const requiresUser = getRouteAccess(route) === 'user';
  const user = requiresUser ? await context.authenticateRequest(request) : undefined;
  assertBodyLimits(request.body);
  const input = {
    params: route.params && parsePathParams(route.params, request.params),
    query: route.query && parseInput(route.query, request.query),
    headers: route.headers && parseInput(route.headers, request.headers),
    body: route.body && parseInput(route.body, request.body ?? {}),
  };
  if (route.rateLimit) {
    await context.rateLimiter.consume(route.rateLimit, user?.id ?? String(request.ip));
  }
  response.set('Cache-Control', 'no-store');
  const appUrl = resolveAppUrl(context.settings, request);
  const reply = await route.handle(context, { ...input, user, appUrl, request, response });
  if (!response.headersSent) {
    response.json(reply ?? {});
  }
}

/** @param {Route[]} routes */
export function createRouter(context, routes) {
  const router = Router();
  for (const route of routes) {
    router[route.method](route.path, (request, response) =>
      context.tasks.track(handleRequest(context, route, request, response)),
    );
  }
  return router;
}
