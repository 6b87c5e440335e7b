import { getAddressKey } from '@parcelwren/rules/address';
import { ApiError, NotFoundError, ValidationError } from '../../http/errors.js';
import { isAddressVerified } from './addressCheck.js';
import { insertAddress, updateSavedRecipient } from './addressQueries.js';
import { countOtherSavedRecipients, deleteSavedRecipient } from './recipientQueries.js';

// The app keeps the whole list on the device, for offline use.
export const MAX_SAVED_RECIPIENTS = 2000;

export async function saveRecipient(context, user, address) {
  const userId = user.id;
  const addressKey = getAddressKey(address);
  if (
    (await countOtherSavedRecipients(context.pool, { userId, addressKey })) >= MAX_SAVED_RECIPIENTS
  ) {
    const message = 'You can save up to 2,000 recipients. Delete one to add another.';
    throw new ApiError(409, 'recipient_limit', message);
  }
  return insertAddress(context.pool, {
    userId,
    address,
    verified: await isAddressVerified(context, address),
    isSavedRecipient: true,
    now: context.clock.now(),
  });
}

export async function editRecipient(context, user, { addressId, address }) {
  const verified = await isAddressVerified(context, address);
  try {
    const changes = { userId: user.id, addressId, address, verified };
    const recipient = await updateSavedRecipient(context.pool, changes);
    if (!recipient) throw new NotFoundError();
    return recipient;
  } catch (error) {
    if (error.constraint !== 'addresses_saved_recipient_key') throw error;
    throw new ValidationError({ name: 'You already have this recipient at this address.' });
  }
}

export async function deleteRecipient({ pool }, user, addressId) {
  if (!(await deleteSavedRecipient(pool, { userId: user.id, addressId }))) {
    throw new NotFoundError();
  }
}
