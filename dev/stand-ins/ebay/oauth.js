import { randomBytes } from 'node:crypto';
import escapeHtml from 'escape-html';
import express from 'express';
import { renderStandInPage } from '../page.js';
import { sendApiError, sendOAuthError, sendOAuthFault } from './errors.js';

export const CLIENT_ID = 'stand-in-client-id';
export const CLIENT_SECRET = 'stand-in-client-secret';
export const RU_NAME = 'Parcelwren-StandIn-RuName';
export const BASE_SCOPE = 'https://api.ebay.com/oauth/api_scope';
const LIFETIME_SECONDS = { code: 299, access: 7200, refresh: 47_304_000 };

function renderConsentPage(username = '') {
  return renderStandInPage(
    'eBay stand-in',
    `<p>Let Parcelwren see your orders and add tracking numbers to them?</p>
<form method="post">
<label>Store name (leave empty for a new store)<input name="username" value="${escapeHtml(username)}"></label>
<button name="consent" value="accept">Accept</button>
<button name="consent" value="decline">Decline</button></form>`,
  );
}

/** The consent page, the token endpoint and the bearer token check. */
export function createOAuth({ state, clock, faults, marketplace, callbackUrl }) {
  state.grants ??= new Map();

  function issueGrant(type, { storeId, scopes }) {
    // Shaped like eBay's, whose "#" and "+" expose a missing or doubled percent-encoding.
    const value = `v^1.1#i^1#t^${randomBytes(18).toString('base64')}+=`;
    const expiresAtMs = clock.now().getTime() + LIFETIME_SECONDS[type] * 1000;
    state.grants.set(value, { type, storeId, scopes, expiresAtMs });
    return value;
  }

  function findGrant(type, value) {
    const grant = state.grants.get(value);
    return grant?.type === type && grant.expiresAtMs > clock.now().getTime() ? grant : null;
  }

  function revokeGrants(storeId, types) {
    for (const [value, grant] of state.grants) {
      if (grant.storeId === storeId && types.includes(grant.type)) state.grants.delete(value);
    }
  }

  function handleConsent(request, response) {
    const input = { ...request.query, ...request.body };
    const isValid =
      input.client_id === CLIENT_ID &&
      input.redirect_uri === RU_NAME &&
      input.response_type === 'code' &&
      typeof input.scope === 'string';
    if (!isValid) return sendOAuthError(response, 400, 'invalid_request');
    if (!input.consent) return response.send(renderConsentPage(state.expiredUsername));

    const query = new URLSearchParams({ state: input.state ?? '' });
    if (input.consent === 'accept') {
      const seller = marketplace.signInSeller(input.username);
      if (seller.username === state.expiredUsername) delete state.expiredUsername;
      const grant = { storeId: seller.userId, scopes: input.scope.split(' ') };
      query.set('code', issueGrant('code', grant));
      query.set('expires_in', LIFETIME_SECONDS.code);
    } else {
      query.set('error', 'access_denied');
    }
    return response.redirect(`${callbackUrl}?${query}`);
  }

  function buildAccessReply(grant) {
    return {
      access_token: issueGrant('access', grant),
      expires_in: LIFETIME_SECONDS.access,
      token_type: grant.storeId ? 'User Access Token' : 'Application Access Token',
    };
  }

  const grantHandlers = {
    authorization_code({ code, redirect_uri }) {
      const grant = findGrant('code', code);
      if (!grant || redirect_uri !== RU_NAME) return null;
      state.grants.delete(code);
      return {
        ...buildAccessReply(grant),
        refresh_token: issueGrant('refresh', grant),
        refresh_token_expires_in: LIFETIME_SECONDS.refresh,
      };
    },
    refresh_token({ refresh_token }) {
      const grant = findGrant('refresh', refresh_token);
      return grant && buildAccessReply(grant);
    },
    client_credentials: ({ scope }) =>
      scope === BASE_SCOPE && buildAccessReply({ scopes: [scope] }),
  };

  function handleToken(request, response) {
    if (request.get('Authorization') !== `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}`) {
      return sendOAuthError(response, 401, 'invalid_client');
    }
    const handleGrant = grantHandlers[request.body?.grant_type];
    if (!handleGrant) return sendOAuthError(response, 400, 'unsupported_grant_type');
    const reply = handleGrant(request.body);
    return reply ? response.json(reply) : sendOAuthError(response, 400, 'invalid_grant');
  }

  const router = express
    .Router()
    .all('/oauth2/authorize', express.urlencoded(), handleConsent)
    .post(
      '/identity/v1/oauth2/token',
      express.urlencoded(),
      faults.intercept('ebay', 'token', sendOAuthFault),
      handleToken,
    );

  return {
    router,

    /** Middleware that sets `request.seller` from a bearer token that has `scope`. */
    requireScope: (scope) => (request, response, next) => {
      const grant = findGrant('access', request.get('Authorization')?.match(/^Bearer (.+)/)?.[1]);
      if (!grant) {
        return sendApiError(response, {
          status: 401,
          errorId: 1001,
          message: 'Invalid access token',
        });
      }
      if (!grant.scopes.includes(scope)) {
        return sendApiError(response, { status: 403, errorId: 1100, message: 'Access denied' });
      }
      request.seller = grant.storeId && marketplace.findSeller(grant.storeId);
      return next();
    },

    revokeAccessTokens: (storeId) => revokeGrants(storeId, ['access']),

    /** The consent page then offers this store, as eBay does to a seller who is signed in. */
    expireConnection(storeId) {
      const seller = marketplace.findSeller(storeId);
      revokeGrants(seller.userId, ['access', 'refresh']);
      state.expiredUsername = seller.username;
    },
  };
}
