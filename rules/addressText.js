import { getCountryName } from './countries.js';

export function formatAddressee({ name, company }) {
  return name || company;
}

/** "Boston, MA" in the US and "Toronto, Canada" abroad. */
export function formatDestination({ city, region, country }) {
  return [city, country === 'US' ? region : getCountryName(country)].filter(Boolean).join(', ');
}

export function formatStreet({ street1, street2 }) {
  return [street1, street2].filter(Boolean).join(', ');
}

/** "Boston, MA 02108", with the country appended abroad. */
export function formatLocality({ city, region, postal_code, country }) {
  const countryName = country !== 'US' && getCountryName(country);
  return [city, `${region} ${postal_code}`.trim(), countryName].filter(Boolean).join(', ');
}

/** "24 Beacon St, Boston, MA 02108" */
export function formatLocation(address) {
  return `${formatStreet(address)}, ${formatLocality(address)}`;
}

export function formatAddressLines(address) {
  return [address.name, address.company, formatStreet(address), formatLocality(address)].filter(
    Boolean,
  );
}
