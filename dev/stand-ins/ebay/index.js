import { Router } from 'express';
import { listEbayControls } from './controls.js';
import { createDeletionNotices } from './deletionNotices.js';
import { sendApiFault } from './errors.js';
import { createFulfillmentRouter } from './fulfillment.js';
import { createMarketplace } from './marketplace.js';
import { BASE_SCOPE, CLIENT_ID, CLIENT_SECRET, createOAuth, RU_NAME } from './oauth.js';

const FULFILLMENT_PATH = '/sell/fulfillment/v1';

function serveIdentity({ seller: { userId, username } }, response) {
  response.json({
    userId,
    username,
    accountType: 'BUSINESS',
    registrationMarketplaceId: 'EBAY_US',
  });
}

/** Fault operations: token, identity, orders, fulfillments, tracking (the upload), public-key. */
export function createEbayStandIn({ clock, faults, state, url, publicUrl, apiUrl, publicApiUrl }) {
  // An operator registers these two URLs in eBay's developer portal.
  const callbackUrl = `${publicApiUrl}/v1/stores/ebay/callback`;
  const endpointUrl = `${apiUrl}/v1/webhooks/ebay`;
  const marketplace = createMarketplace({ state, clock });
  const oauth = createOAuth({ state, clock, faults, marketplace, callbackUrl });
  const deletionNotices = createDeletionNotices({ clock, endpointUrl });

  const router = Router()
    .use(oauth.router)
    .use(
      FULFILLMENT_PATH,
      oauth.requireScope(`${BASE_SCOPE}/sell.fulfillment`),
      createFulfillmentRouter({ clock, faults, marketplace, url: `${url}${FULFILLMENT_PATH}` }),
    )
    .get(
      '/commerce/identity/v1/user/',
      oauth.requireScope(`${BASE_SCOPE}/commerce.identity.readonly`),
      faults.intercept('ebay', 'identity', sendApiFault),
      serveIdentity,
    )
    .get(
      '/commerce/notification/v1/public_key/:keyId',
      oauth.requireScope(BASE_SCOPE),
      faults.intercept('ebay', 'public-key', sendApiFault),
      deletionNotices.servePublicKey,
    );

  return {
    router,
    environment: {
      EBAY_CLIENT_ID: CLIENT_ID,
      EBAY_CLIENT_SECRET: CLIENT_SECRET,
      EBAY_RU_NAME: RU_NAME,
      EBAY_VERIFICATION_TOKEN: 'stand-in-verification-token-0123456789',
      EBAY_AUTH_URL: publicUrl,
      EBAY_API_URL: url,
      EBAY_IDENTITY_URL: url,
    },
    controls: listEbayControls({ marketplace, oauth, deletionNotices }),
    ...marketplace,
    expireConnection: oauth.expireConnection,
    revokeAccessTokens: oauth.revokeAccessTokens,
    buildDeletionNotice: deletionNotices.buildDeletionNotice,
    sendDeletionNotice: deletionNotices.sendDeletionNotice,
  };
}
