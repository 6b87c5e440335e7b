import { assertResponseField } from './errors.js';

// The response does not state it.
const PAYMENT_TOKEN_LIFETIME_SECONDS = 8 * 60 * 60;

export function buildAccessTokenCall(settings) {
  return {
    method: 'post',
    url: '/oauth2/v3/token',
    data: {
      grant_type: 'client_credentials',
      client_id: settings.USPS_CLIENT_ID,
      client_secret: settings.USPS_CLIENT_SECRET,
    },
  };
}

export function parseAccessToken(body) {
  assertResponseField(body?.access_token, 'access_token');
  return { token: body.access_token, expiresInSeconds: Number(body.expires_in) };
}

export function buildPaymentTokenCall({ USPS_CRID, USPS_MID, USPS_ACCOUNT_NUMBER }) {
  const roles = [
    { roleName: 'PAYER', CRID: USPS_CRID, accountType: 'EPS', accountNumber: USPS_ACCOUNT_NUMBER },
    { roleName: 'LABEL_OWNER', CRID: USPS_CRID, MID: USPS_MID, manifestMID: USPS_MID },
  ];
  return { method: 'post', url: '/payments/v3/payment-authorization', data: { roles } };
}

export function parsePaymentToken(body) {
  const token = body?.paymentAuthorizationToken;
  assertResponseField(token, 'paymentAuthorizationToken');
  return { token, expiresInSeconds: PAYMENT_TOKEN_LIFETIME_SECONDS };
}
