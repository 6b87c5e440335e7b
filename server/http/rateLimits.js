import mapValues from 'lodash/mapValues.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeSha256 } from '../hashing.js';
import { ApiError, formatRetryDelay } from './errors.js';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;

export const RATE_LIMITS = {
  // Per IP address.
  authentication: { maxRequests: 100, windowSeconds: 15 * MINUTE_SECONDS },
  // Per email address.
  passwordAttempts: { maxRequests: 10, windowSeconds: 15 * MINUTE_SECONDS },
  codeAttempts: { maxRequests: 20, windowSeconds: 24 * HOUR_SECONDS },
  mail: { maxRequests: 6, windowSeconds: HOUR_SECONDS },
  // Per user.
  cardAttempts: { maxRequests: 200, windowSeconds: HOUR_SECONDS },
  quotes: { maxRequests: 600, windowSeconds: HOUR_SECONDS },
  addressChecks: { maxRequests: 600, windowSeconds: HOUR_SECONDS },
  parsing: { maxRequests: 60, windowSeconds: MINUTE_SECONDS },
  orderSync: { maxRequests: 60, windowSeconds: HOUR_SECONDS },
  receipts: { maxRequests: 60, windowSeconds: HOUR_SECONDS },
};

/** Counters live in PostgreSQL, so a limit holds across servers. */
export function createRateLimiter({ pool, limits }) {
  const limiters = mapValues(
    limits,
    ({ maxRequests, windowSeconds }, name) =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: maxRequests,
        duration: windowSeconds,
      }),
  );

  return {
    /** Counts a request by `subject` and throws a 429 ApiError past the limit. */
    async consume(limitName, subject) {
      const key = computeSha256(subject, 'base64url');
      try {
        await limiters[limitName].consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
        const message = `Too many tries. Try again in ${formatRetryDelay(retryAfterSeconds)}.`;
        throw new ApiError(429, 'rate_limited', message, { retryAfterSeconds });
      }
    },
  };
}
