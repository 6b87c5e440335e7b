import { GatewayError } from '../../gateways/errors.js';
import { computeRenewalTimeMs } from '../../gateways/tokenCache.js';
import { expireConnection, findActiveConnection, replaceTokens } from './connectionQueries.js';
import { decryptJson, encryptJson } from './encryption.js';

export function encryptTokens({ settings, clock }, { token, expiresInSeconds, refreshToken }) {
  const renewAtMs = computeRenewalTimeMs(clock.now(), expiresInSeconds);
  return encryptJson(settings, { token, renewAtMs, refreshToken });
}

function createConsentError(message) {
  return new GatewayError(message, { service: 'ebay', kind: 'rejected', code: 'consent_invalid' });
}

/**
 * Runs `callEbay(accessToken)`, refreshing the token when it is old or eBay refuses it. Throws a
 * GatewayError with the code `consent_invalid` when the seller has to connect the store again.
 */
export async function callWithAccessToken(context, connectionId, callEbay) {
  const { pool, clock, settings, gateways, live } = context;
  let connection = await findActiveConnection(pool, connectionId);
  if (!connection) throw createConsentError(`connection ${connectionId} is not active`);

  async function refreshAndCall({ refreshToken }) {
    const grant = await gateways.ebay.refreshAccessToken(refreshToken);
    const tokens = await encryptTokens(context, { ...grant, refreshToken });
    await replaceTokens(pool, connection, tokens);
    connection = { ...connection, tokens };
    return callEbay(grant.token);
  }

  try {
    const tokens = await decryptJson(settings, connection.tokens);
    if (!tokens) throw createConsentError('tokens were encrypted with another SECRET_KEY');
    if (tokens.renewAtMs <= clock.now().getTime()) return await refreshAndCall(tokens);
    return await callEbay(tokens.token).catch((error) => {
      if (error.code !== 'access_token_invalid') throw error;
      return refreshAndCall(tokens);
    });
  } catch (error) {
    if (error.code === 'consent_invalid') {
      await expireConnection(pool, connection);
      live.publishChange(connection.user_id, 'orders');
    }
    throw error;
  }
}
