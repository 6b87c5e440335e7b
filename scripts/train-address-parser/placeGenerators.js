import { getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js';
import groupBy from 'lodash/groupBy.js';
import { listRegionNames, worldCities, zipCodes } from './datasets.js';
import { sampleBoolean, sampleItem } from './random.js';
import { synthesizeWord } from './wordGenerators.js';

const CITY_ABBREVIATIONS = {
  North: ['N', 'N.', 'No.'],
  South: ['S', 'S.', 'So.'],
  East: ['E', 'E.'],
  West: ['W', 'W.'],
  Saint: ['St', 'St.'],
  Fort: ['Ft', 'Ft.'],
  Mount: ['Mt', 'Mt.'],
  Beach: ['Bch'],
  Heights: ['Hts', 'Hgts'],
  Village: ['Vlg'],
  Valley: ['Vly'],
  Lake: ['Lk'],
  City: ['Cty'],
};

const citiesByCountry = groupBy(worldCities, 'country');
const civilianZipCodes = zipCodes.filter(({ state }) => !['AA', 'AE', 'AP'].includes(state));
const zipCodesByPrefix = groupBy(civilianZipCodes, ({ zip }) => zip.slice(0, 3));
const directionalZipCodes = civilianZipCodes.filter(({ city }) =>
  /^(?:North|South|East|West) /.test(city),
);
const puertoRicoZipCodes = zipCodes.filter(({ state }) => state === 'PR');

export const POPULATED_COUNTRIES = Object.keys(citiesByCountry).filter(
  (country) => citiesByCountry[country].length >= 10,
);

function getCountryName(country) {
  const language = sampleBoolean(0.7)
    ? 'en'
    : new Intl.Locale(`und-${country}`).maximize().language;
  return new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(country);
}

function abbreviateCity(city) {
  return city.replace(/[A-Z]\w+/g, (word) => sampleItem(CITY_ABBREVIATIONS[word] ?? [word]));
}

function createDomesticGenerators() {
  // Cities that start with a direction are oversampled, since that word could also end the street.
  const {
    zip: ownZip,
    city,
    state,
  } = sampleItem(sampleBoolean(0.05) ? directionalZipCodes : civilianZipCodes);
  // A ZIP code also serves towns near the one that the table lists.
  const zip = sampleBoolean(0.12) ? sampleItem(zipCodesByPrefix[ownZip.slice(0, 3)]).zip : ownZip;
  const writtenCity = sampleBoolean(0.3) ? abbreviateCity(city) : city;
  const stateNames = listRegionNames('US')
    .filter(([, code]) => code === state)
    .map(([name]) => name);
  // People also write neighbourhoods and misspellings, which the ZIP code does not confirm.
  const sampleUnconfirmedCity = (expand) =>
    sampleItem([
      sampleItem(citiesByCountry.US).name,
      expand('{anyCity}'),
      synthesizeWord(city, expand('{anyCity}')),
      expand('{unlistedCity}'),
    ]);
  return {
    city: (expand) => (sampleBoolean(0.88) ? writtenCity : sampleUnconfirmedCity(expand)),
    regionCode: () => (sampleBoolean(0.02) ? `${state[0]}.${state[1]}.` : state),
    regionName: () => (sampleBoolean(0.7) ? stateNames[0] : sampleItem(stateNames)) ?? state,
    zipCode: () => zip,
    unpaddedZipCode: () => String(Number(zip)),
    puertoRicoCity: () => sampleItem(puertoRicoZipCodes).city,
  };
}

function createForeignGenerators(country) {
  const sampleCityName = () => sampleItem(citiesByCountry[country]).name;
  const synthesizeCityName = () => synthesizeWord(sampleCityName(), sampleCityName());
  const [regionName, regionCode] = sampleItem(listRegionNames(country));
  return {
    city: () => (sampleBoolean(0.85) ? sampleCityName() : synthesizeCityName()),
    otherCity: sampleCityName,
    inventedCity: synthesizeCityName,
    province: () => sampleItem(citiesByCountry[country]).admin2,
    regionCode: () => regionCode,
    regionName: () => regionName,
    countryCode: () => country,
    countryName: () => getCountryName(country),
    callingCode: () => (isSupportedCountry(country) ? getCountryCallingCode(country) : ''),
  };
}

/** Returns the grammar's generators for one random place in `country`. */
export function createPlaceGenerators(country) {
  return {
    anyCity: () => sampleItem(civilianZipCodes).city,
    phoneNumber: (expand) =>
      expand(country === 'US' || country === 'CA' ? '{usPhone}' : '{foreignPhone}'),
    ...(country === 'US' ? createDomesticGenerators() : createForeignGenerators(country)),
  };
}
