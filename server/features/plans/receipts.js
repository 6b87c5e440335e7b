import { ApiError } from '../../http/errors.js';
import { presentUser } from '../accounts/profile.js';
import { findUser } from '../accounts/userQueries.js';
import { recordSnapshot } from './snapshots.js';

const RECEIPT_ERROR_MESSAGES = {
  invalid_receipt:
    'The store didn’t confirm this purchase. If you were charged, tap Restore purchases.',
  expired_receipt: 'That subscription ended a while ago. Subscribe again to get Plus.',
};

async function verifyReceipt({ gateways, logger }, { store, receipt }) {
  const gateway = gateways.storeBilling[store];
  if (!gateway) {
    throw new ApiError(422, 'store_not_supported', 'Plus isn’t sold through this store yet.');
  }
  try {
    return await gateway.verifyReceipt(receipt);
  } catch (error) {
    const message = RECEIPT_ERROR_MESSAGES[error.code];
    if (!message) throw error;
    logger.warn({ store, reason: error.message }, 'receipt rejected');
    throw new ApiError(422, error.code, message, { fields: { receipt: message } });
  }
}

/** Verifies a receipt that the app sent and returns the API's `user` with the resulting plan. */
export async function claimReceipt(context, user, { store, receipt }) {
  const snapshot = await verifyReceipt(context, { store, receipt });
  const { ownerId } = await recordSnapshot(context, snapshot, user.id);
  if (ownerId !== user.id) {
    const message =
      'This subscription belongs to another Parcelwren account. Sign in to that account to use Plus.';
    throw new ApiError(409, 'owned_by_another_account', message);
  }
  return presentUser(context, { ...user, ...(await findUser(context.pool, user.id)) });
}

async function verifyAppleNotification({ gateways, logger }, signedPayload) {
  const refusal = new ApiError(401, 'invalid_signature', 'The notification could not be verified.');
  const { apple } = gateways.storeBilling;
  if (!apple) throw refusal;
  try {
    return await apple.verifyNotification(signedPayload);
  } catch (error) {
    if (error.code !== 'invalid_receipt') throw error;
    logger.warn({ reason: error.message }, 'App Store notification rejected');
    throw refusal;
  }
}

export async function receiveAppleNotification(context, signedPayload) {
  const snapshot = await verifyAppleNotification(context, signedPayload);
  if (snapshot) await recordSnapshot(context, snapshot);
}
