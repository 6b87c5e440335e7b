import { addressSchema, LOCATION_FIELDS } from '@parcelwren/rules/address';
import { foldText } from '@parcelwren/rules/text';

const CHECK_LIFETIME_MINUTES = 30 * 24 * 60;

/** Letter case, punctuation and the ZIP+4 do not make a different location. */
function toComparableText(address, field) {
  const text = field === 'postal_code' ? address[field].slice(0, 5) : address[field];
  return foldText(text.replace(/[.,]/g, ''));
}

function buildCacheKey(address) {
  return ['address', ...LOCATION_FIELDS.map((field) => toComparableText(address, field))];
}

/** USPS drops a second line that it does not recognize, such as a marketplace routing code. */
function restoreSecondLine(check, address) {
  const { location } = check;
  if (!location || location.street2 || !address.street2) return check;
  const getLastWord = (text) => foldText(text).match(/\w+/g)?.at(-1);
  const isMergedIntoStreet = getLastWord(location.street1) === getLastWord(address.street2);
  return isMergedIntoStreet
    ? check
    : { ...check, location: { ...location, street2: address.street2 } };
}

function listChangedFields(address, location) {
  return LOCATION_FIELDS.filter(
    (field) => location && toComparableText(location, field) !== toComparableText(address, field),
  );
}

/** True when an earlier check found the address deliverable as written. Never calls the carrier. */
export async function isAddressVerified({ replyCache }, address) {
  if (address.country !== 'US') return false;
  const check = await replyCache.findReply(buildCacheKey(address));
  return (
    check?.outcome === 'deliverable' && listChangedFields(address, check.location).length === 0
  );
}

/**
 * Runs the carrier's address check. `corrected_address` is set only when the carrier's version
 * differs in a way that the user should confirm.
 */
export async function checkAddress({ replyCache, gateways }, address) {
  const uncorrected = { corrected_address: null, changed_fields: [] };
  if (address.country !== 'US') return { outcome: 'unchecked', ...uncorrected };

  const { outcome, location } = await replyCache.getReply({
    key: buildCacheKey(address),
    lifetimeMinutes: CHECK_LIFETIME_MINUTES,
    fetchReply: async () => restoreSecondLine(await gateways.usps.checkAddress(address), address),
  });
  const changedFields = listChangedFields(address, location);
  if (changedFields.length === 0) return { outcome, ...uncorrected };

  const correction = addressSchema.safeParse({ ...address, ...location });
  if (!correction.success) return { outcome, ...uncorrected };
  // Accepting the correction then costs no second carrier call.
  await replyCache.storeReply({
    key: buildCacheKey(correction.data),
    lifetimeMinutes: CHECK_LIFETIME_MINUTES,
    reply: { outcome, location },
  });
  return { outcome, corrected_address: correction.data, changed_fields: changedFields };
}
