import { randomUUID } from 'node:crypto';
import { Refusal, refuseIf } from './refusals.js';

export const ACCOUNT = {
  USPS_CLIENT_ID: 'stand-in-client',
  USPS_CLIENT_SECRET: 'stand-in-secret',
  USPS_CRID: '12345678',
  USPS_MID: '901234567',
  USPS_ACCOUNT_NUMBER: '1000012345',
  USPS_WEBHOOK_SECRET: 'stand-in-webhook-secret-01234567',
};

const TOKEN_LIFETIME_SECONDS = 8 * 60 * 60;

export function createTokens({ clock, state }) {
  state.tokens ??= new Map();

  function issueToken(kind) {
    const token = randomUUID();
    const expiresAtMs = clock.now().getTime() + TOKEN_LIFETIME_SECONDS * 1000;
    state.tokens.set(token, { kind, expiresAtMs });
    return token;
  }

  function assertToken(kind, token) {
    const record = state.tokens.get(token);
    if (record?.kind !== kind || record.expiresAtMs <= clock.now().getTime()) {
      throw new Refusal('401', `Missing, invalid or expired ${kind} token`, 401);
    }
  }

  return {
    issueAccessToken({ grant_type, client_id, client_secret } = {}) {
      refuseIf(grant_type !== 'client_credentials', '400', 'unsupported_grant_type');
      if (client_id !== ACCOUNT.USPS_CLIENT_ID || client_secret !== ACCOUNT.USPS_CLIENT_SECRET) {
        throw new Refusal('401', 'invalid_client', 401);
      }
      return {
        access_token: issueToken('access'),
        token_type: 'Bearer',
        issued_at: String(clock.now().getTime()),
        expires_in: String(TOKEN_LIFETIME_SECONDS),
        status: 'approved',
      };
    },

    issuePaymentToken({ roles = [] } = {}) {
      const payer = roles.find((role) => role.roleName === 'PAYER');
      const owner = roles.find((role) => role.roleName === 'LABEL_OWNER');
      refuseIf(!payer, '160228', 'PAYER is required');
      refuseIf(!owner, '160229', 'LABEL_OWNER is required');
      refuseIf(!payer.CRID || !owner.CRID, '160218', 'Each role requires CRID');
      refuseIf(!owner.MID, '160221', 'LABEL_OWNER requires MID');
      refuseIf(!owner.manifestMID, '160222', 'LABEL_OWNER requires manifestMID');
      refuseIf(!payer.accountType, '160223', 'PAYER requires accountType');
      refuseIf(payer.accountNumber !== ACCOUNT.USPS_ACCOUNT_NUMBER, '100001', 'Unknown account');
      return { paymentAuthorizationToken: issueToken('payment'), roles };
    },

    requireAccessToken(request, response, next) {
      assertToken('access', request.get('Authorization')?.replace(/^Bearer /, ''));
      next();
    },

    requirePaymentToken(request, response, next) {
      assertToken('payment', request.get('X-Payment-Authorization-Token'));
      next();
    },

    revokeTokens: () => state.tokens.clear(),
  };
}
