// A numbered route is named by a network ("US", "County", "VT"), a designator ("Route", "Hwy"),
// or both, and then its number. People and data sources mix these freely.
import { US_REGION_NAMES } from '@parcelwren/rules/usRegions';
import { splitWords } from './vocabulary.js';

/** The `name_key` of every numbered route. */
export const ROUTE_NAME_KEY = 'rte';
export const ROUTE_DESIGNATORS = ['route', 'rte', 'rt', 'highway', 'hwy', 'road', 'rd'];

const ROUTE_NUMBER = /^\d+[a-z]?$/;
const STATE_NETWORK = ['state', 'sr', 'sh'];
const OTHER_NETWORKS = [
  ['us'],
  ['interstate', 'i', 'ih'],
  ['county', 'co', 'cr'],
  ['town', 'township', 'twp', 'th'],
  ['fm'],
];

const STATE_NETWORKS_BY_REGION = new Map(
  Object.entries(US_REGION_NAMES).map(([region, name]) => [
    region,
    [region.toLowerCase(), splitWords(name).join(''), ...STATE_NETWORK],
  ]),
);

export const ROUTE_NETWORKS = [
  ...new Set([...OTHER_NETWORKS, ...STATE_NETWORKS_BY_REGION.values()].flat()),
];

/**
 * Reads a numbered route at the start of `words`.
 *
 * @returns {{networkSpellings: string[], numberIndex: number} | null}
 */
export function parseNumberedRoute(words, region) {
  const stateNetwork = STATE_NETWORKS_BY_REGION.get(region) ?? STATE_NETWORK;
  const network = [...OTHER_NETWORKS, stateNetwork].find((names) => names.includes(words[0]));
  let numberIndex = network ? 1 : 0;
  if (ROUTE_DESIGNATORS.includes(words[numberIndex])) numberIndex += 1;
  if (numberIndex === 0 || !ROUTE_NUMBER.test(words[numberIndex] ?? '')) return null;
  return { networkSpellings: network ?? [...stateNetwork, 'us'], numberIndex };
}
