import { addMinutes } from '@parcelwren/rules/time';
import { enqueueJob } from '../../db/jobs.js';
import { runTransaction } from '../../db/queries.js';
import { ApiError, NotFoundError } from '../../http/errors.js';
import { generateToken, hashToken } from '../accounts/secrets.js';
import { encryptTokens } from './accessTokens.js';
import {
  consumeClaimCode,
  consumeState,
  insertAuthorization,
  setClaimCode,
} from './authorizationQueries.js';
import { lockRevokedConnection, revokeConnection, upsertConnection } from './connectionQueries.js';
import { decryptJson, encryptJson } from './encryption.js';
import { deleteOrdersWithoutShipments } from './erasureQueries.js';
import { resumeTrackingUploads } from './trackingUploads.js';

const STATE_LIFETIME_MINUTES = 10;
// The lifetime of eBay's authorization code.
const CLAIM_CODE_LIFETIME_MINUTES = 5;

export function requireEbay({ gateways }) {
  if (!gateways.ebay) {
    throw new ApiError(409, 'marketplace_not_configured', 'eBay isn’t set up on this server.');
  }
  return gateways.ebay;
}

/** Returns the URL of eBay's consent page. */
export async function beginConnection(context, user, appUrl) {
  const ebay = requireEbay(context);
  const state = generateToken();
  await insertAuthorization(context.pool, {
    userId: user.id,
    appUrl,
    stateHash: hashToken(state),
    expiresAt: addMinutes(context.clock.now(), STATE_LIFETIME_MINUTES),
  });
  return ebay.buildConsentUrl(state);
}

/**
 * Returns the deep link back to the app, or null for an invalid `state`. The callback has no
 * session, so it connects nothing: a consent link forwarded to another seller would otherwise
 * attach that seller's store to the sender's account.
 */
export async function receiveConsent({ pool, clock, settings }, { state, code }) {
  const now = clock.now();
  const authorization = await consumeState(pool, { stateHash: hashToken(state), now });
  if (!authorization) return null;
  const appLink = `${authorization.app_url}stores/connected`;
  if (!code) return `${appLink}?error=declined`;

  const claimCode = generateToken();
  await setClaimCode(pool, {
    authorizationId: authorization.id,
    claimCodeHash: hashToken(claimCode),
    authorizationCode: await encryptJson(settings, code),
    expiresAt: addMinutes(now, CLAIM_CODE_LIFETIME_MINUTES),
  });
  return `${appLink}?code=${claimCode}`;
}

export async function claimConnection(context, user, claimCode) {
  const { pool, clock, settings } = context;
  const ebay = requireEbay(context);
  const authorization = await consumeClaimCode(pool, {
    userId: user.id,
    claimCodeHash: hashToken(claimCode),
    now: clock.now(),
  });
  if (!authorization) {
    throw new NotFoundError(
      'That eBay sign-in has expired or was started from another account. Connect the store again.',
    );
  }
  const authorizationCode = await decryptJson(settings, authorization.authorization_code);
  const grant = await ebay.exchangeAuthorizationCode(authorizationCode);
  const seller = await ebay.fetchSeller(grant.token);
  const tokens = await encryptTokens(context, grant);
  const store = await runTransaction(pool, async (transaction) => {
    const row = await upsertConnection(transaction, {
      ...seller,
      userId: user.id,
      tokens,
      now: clock.now(),
    });
    await resumeTrackingUploads(transaction, row.id);
    return row;
  });
  context.live.publishChange(user.id, 'orders');
  return store;
}

/** Hides the store's orders at once. A job deletes them, which takes seconds for a large store. */
export async function disconnectStore({ pool, live }, user, connectionId) {
  await runTransaction(pool, async (transaction) => {
    const connection = await revokeConnection(transaction, { userId: user.id, connectionId });
    if (!connection) throw new NotFoundError('We couldn’t find that store.');
    await enqueueJob(transaction, 'deleteDisconnectedOrders', { connectionId });
  });
  live.publishChange(user.id, 'orders');
}

/**
 * Orders with a shipment stay, hidden: they prevent a second label after a reconnection, and lead
 * a buyer's deletion notice to the address on the label.
 */
export function deleteDisconnectedOrders({ pool }, { connectionId }) {
  return runTransaction(pool, async (transaction) => {
    const connection = await lockRevokedConnection(transaction, connectionId);
    if (connection) await deleteOrdersWithoutShipments(transaction, connectionId);
  });
}
