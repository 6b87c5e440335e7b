import { z } from 'zod';

export const APPLICATION_SCOPE = 'https://api.ebay.com/oauth/api_scope';
const SELLER_SCOPES = [
  `${APPLICATION_SCOPE}/sell.fulfillment`,
  `${APPLICATION_SCOPE}/commerce.identity.readonly`,
];

export function buildConsentUrl(settings, state) {
  const query = new URLSearchParams({
    client_id: settings.EBAY_CLIENT_ID,
    redirect_uri: settings.EBAY_RU_NAME,
    response_type: 'code',
    scope: SELLER_SCOPES.join(' '),
    // Without this, a browser signed in to one store could never connect a second one.
    prompt: 'login',
    state,
  });
  return `${settings.EBAY_AUTH_URL}/oauth2/authorize?${query}`;
}

export function buildTokenRequest(settings, grant) {
  return {
    method: 'post',
    url: '/identity/v1/oauth2/token',
    auth: { username: settings.EBAY_CLIENT_ID, password: settings.EBAY_CLIENT_SECRET },
    data: new URLSearchParams(grant),
  };
}

export const tokenReplySchema = z
  .object({
    access_token: z.string(),
    expires_in: z.number(),
    refresh_token: z.string().optional(),
  })
  .transform((reply) => ({
    token: reply.access_token,
    expiresInSeconds: reply.expires_in,
    refreshToken: reply.refresh_token,
  }));

export const sellerReplySchema = z
  .object({ userId: z.string(), username: z.string().optional() })
  .transform(({ userId, username }) => ({ externalStoreId: userId, username: username ?? userId }));
