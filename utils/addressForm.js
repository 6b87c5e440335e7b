import { BLANK_ADDRESS, LOCATION_FIELDS } from '@parcelwren/rules/address';
import { formatAddressee } from '@parcelwren/rules/addressText';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';

/** The ten fields of `address`, which may be partial or null, as text. */
export function buildAddressValues(address) {
  return mapValues(BLANK_ADDRESS, (blankValue, field) => address?.[field] || blankValue);
}

/**
 * The fields to change when a suggestion under `field` is chosen. A street never replaces a typed
 * name or unit; a recipient chosen by name replaces everything.
 */
export function getSuggestedValues({ address, source }, { field, typedAddress }) {
  const hasTypedAddressee = formatAddressee(typedAddress) !== '';
  if (source !== 'index' && (field !== 'street1' || !hasTypedAddressee)) {
    return buildAddressValues(address);
  }
  return {
    ...pick(address, [...LOCATION_FIELDS, 'country']),
    street2: address.street2 || typedAddress.street2,
  };
}

/** A paste that names nobody keeps the typed name and contact details. */
export function getPastedValues(pastedAddress, typedAddress) {
  if (formatAddressee(pastedAddress)) return buildAddressValues(pastedAddress);
  const typedContact = pick(typedAddress, ['name', 'company', 'phone', 'email']);
  return buildAddressValues({ ...typedContact, ...pickBy(pastedAddress) });
}
