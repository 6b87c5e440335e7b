const RENEWAL_MARGIN_SECONDS = 300;

/** When to renew a token that was issued at `now`, in epoch milliseconds. */
export function computeRenewalTimeMs(now, expiresInSeconds) {
  return now.getTime() + (expiresInSeconds - RENEWAL_MARGIN_SECONDS) * 1000;
}

/**
 * Caches one access token and renews it shortly before expiry. Concurrent callers share one fetch.
 *
 * @param {object} options
 * @param {import('../clock.js').Clock} options.clock
 * @param {() => Promise<{token: string, expiresInSeconds: number}>} options.fetchToken
 */
export function createTokenCache({ clock, fetchToken }) {
  let cached = null;
  let pendingRenewal = null;

  async function renewToken() {
    try {
      const { token, expiresInSeconds } = await fetchToken();
      cached = { token, renewAtMs: computeRenewalTimeMs(clock.now(), expiresInSeconds) };
      return token;
    } finally {
      pendingRenewal = null;
    }
  }

  return {
    async getToken() {
      if (cached && clock.now().getTime() < cached.renewAtMs) return cached.token;
      pendingRenewal ??= renewToken();
      return pendingRenewal;
    },
    /** Call after a 401, so that the next `getToken` fetches a new token. */
    invalidateToken() {
      cached = null;
    },
  };
}
