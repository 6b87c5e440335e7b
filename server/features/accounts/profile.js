import { getPlan, PLANS } from '@parcelwren/rules/plans';
import pick from 'lodash/pick.js';
import { runTransaction } from '../../db/queries.js';
import { ApiError } from '../../http/errors.js';
import { isAddressVerified } from '../addresses/addressCheck.js';
import { deleteAddress, findAddress, insertAddress } from '../addresses/addressQueries.js';
import { setPushToken, updatePreferences } from './userQueries.js';

const PUBLIC_COLUMNS = [
  'id',
  'email',
  'default_from_address_id',
  'plan_expires_at',
  'push_token',
  'notify_delivery',
  'notify_out_for_delivery',
  'notify_exception',
  'send_shipping_notice',
];

/** A recent link sign-in has proved control of the mailbox: that is the reset path. */
export function requiresCurrentPassword(user, now) {
  const canReset = user.password_reset_expires_at > now;
  return user.password_hash !== null && !canReset;
}

/** Converts a `users` row to the API's `user`. */
export async function presentUser({ pool, clock }, user) {
  const addressId = user.default_from_address_id;
  return {
    ...pick(user, PUBLIC_COLUMNS),
    plan: getPlan(user, clock.now()),
    email_confirmed: user.email_confirmed_at !== null,
    has_password: user.password_hash !== null,
    requires_current_password: requiresCurrentPassword(user, clock.now()),
    default_from_address: addressId && (await findAddress(pool, addressId)),
  };
}

export async function updateAccount(context, user, changes) {
  const now = context.clock.now();
  if (changes.send_shipping_notice && !PLANS[getPlan(user, now)].hasShippingNotice) {
    throw new ApiError(403, 'plan_required', 'Shipping notices come with Plus.');
  }
  const updatedUser = await runTransaction(context.pool, async (transaction) => {
    if (changes.push_token !== undefined) {
      await setPushToken(transaction, {
        userId: user.id,
        sessionId: user.session_id,
        pushToken: changes.push_token,
      });
    }
    return updatePreferences(transaction, user.id, changes);
  });
  return presentUser(context, { ...user, ...updatedUser });
}

export async function setReturnAddress(context, user, address) {
  const verified = await isAddressVerified(context, address);
  const now = context.clock.now();
  const updatedUser = await runTransaction(context.pool, async (transaction) => {
    await deleteAddress(transaction, user.default_from_address_id);
    const { id } = await insertAddress(transaction, { userId: user.id, address, verified, now });
    return updatePreferences(transaction, user.id, { default_from_address_id: id });
  });
  context.live.publishChange(user.id, 'account');
  return presentUser(context, { ...user, ...updatedUser });
}
