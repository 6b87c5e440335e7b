const RENEWAL_MARGIN_SECONDS = 300;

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
      const lifetimeMs = (expiresInSeconds - RENEWAL_MARGIN_SECONDS) * 1000;
      cached = { token, renewAtMs: clock.now().getTime() + lifetimeMs };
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
