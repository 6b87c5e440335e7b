// Writes the parser's lexicon and place tables. Usage: node buildLexicon.js
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { allLocales } from './faker.js';
import { LEXICON_URL, PLACES_URL } from '../../server/features/addresses/parser/modelFiles.js';
import {
  hashString,
  toKey,
  toPlaceKey,
  toPrefixKey,
} from '../../server/features/addresses/parser/text.js';
import {
  countries,
  englishWords,
  humanNames,
  listRegionNames,
  worldCities,
  worldRegions,
  zipCodes,
} from './datasets.js';

const COUNTRY_NAME_LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'pt', 'nl'];
const CODED_REGION_COUNTRIES = ['US', 'CA', 'AU', 'BR'];
const COUNTRY_ALIASES = {
  US: ['USA', 'United States of America', 'EE. UU.', 'EUA'],
  GB: ['UK', 'GBR', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  NL: ['The Netherlands', 'Holland', 'NLD'],
  KR: ['Korea', 'Republic of Korea'],
  CZ: ['Czech Republic'],
  TR: ['Turkey'],
  AE: ['UAE'],
  ZA: ['RSA'],
  CN: ['PRC', "People's Republic of China"],
  CA: ['CAN'],
  AU: ['AUS'],
  DE: ['DEU'],
  FR: ['FRA'],
  JP: ['JPN'],
  MX: ['MEX'],
  IT: ['ITA'],
  BR: ['BRA'],
  IE: ['Republic of Ireland'],
};

function listCountryNames({ name, code }) {
  const nativeLanguage = new Intl.Locale(`und-${code}`).maximize().language;
  const translations = [...COUNTRY_NAME_LANGUAGES, nativeLanguage].map((language) =>
    new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(code).replace('&', 'and'),
  );
  return [name, code, ...translations, ...(COUNTRY_ALIASES[code] ?? [])];
}

function buildPlaces() {
  const countryCodes = countries.flatMap((country) =>
    listCountryNames(country).map((name) => [toPlaceKey(name), country.code]),
  );
  const regionCodes = CODED_REGION_COUNTRIES.flatMap((country) =>
    listRegionNames(country).flatMap(([name, code]) =>
      [name, code].map((text) => [`${country}:${toPlaceKey(text)}`, code]),
    ),
  );
  return { countryCodes: [...new Map(countryCodes)], regionCodes: [...new Map(regionCodes)] };
}

function* generateCityEntries() {
  for (const { zip, city, state } of zipCodes) {
    const key = toPlaceKey(city);
    yield* [
      `city:${key}`,
      `countryCity:US:${key}`,
      `stateCity:${state}:${key}`,
      `zipCity:${zip}:${key}`,
    ];
    yield* [
      `zipPrefixState:${zip.slice(0, 3)}:${state}`,
      `zipCityPrefix:${zip}:${toPrefixKey(key)}`,
    ];
  }
  for (const { name, country, admin1 } of worldCities) {
    const key = toPlaceKey(name);
    yield* [`city:${key}`, `countryCity:${country}:${key}`];
    if (country === 'US') yield `stateCity:${admin1}:${key}`;
  }
}

function* generateRegionEntries() {
  for (const { code } of countries) {
    const names = listRegionNames(code)
      .flat()
      .filter((name) => name && !/\d/.test(name));
    yield* names.map((name) => `countryRegion:${code}:${toPlaceKey(name)}`);
  }
  for (const { code, name } of worldRegions)
    yield `countryRegion:${code.slice(0, 2)}:${toPlaceKey(name)}`;
  // Italian addresses name the province, which is the second administrative level.
  for (const { country, admin2 } of worldCities) {
    if (country === 'IT' && admin2) yield `countryRegion:IT:${toPlaceKey(admin2)}`;
  }
}

function* generateWordEntries() {
  for (const { person } of Object.values(allLocales)) {
    yield* Object.values(person?.first_name ?? {})
      .flat()
      .map((name) => `givenName:${toKey(name)}`);
    yield* Object.values(person?.last_name ?? {})
      .flat()
      .map((name) => `familyName:${toKey(name)}`);
  }
  yield* humanNames.map((name) => `familyName:${toKey(name)}`);
  // The list is sorted by frequency and capitalizes words that are mostly proper nouns.
  for (const [rank, word] of englishWords.slice(0, 45_000).entries()) {
    if (rank < 500) yield `frequentWord:${toKey(word)}`;
    else if (word === word.toLowerCase())
      yield `${rank < 8000 ? 'commonWord' : 'rareWord'}:${toKey(word)}`;
  }
}

const entries = [...generateCityEntries(), ...generateRegionEntries(), ...generateWordEntries()];
const entryHashes = Uint32Array.from(new Set(entries.map(hashString))).sort();
writeFileSync(LEXICON_URL, gzipSync(entryHashes));
writeFileSync(PLACES_URL, gzipSync(JSON.stringify(buildPlaces())));
console.log(`Wrote ${entryHashes.length} lexicon entries.`);
