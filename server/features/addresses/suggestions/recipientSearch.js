import sortBy from 'lodash/sortBy.js';
import { analyzeStreetName, buildAreaTokens, buildTextTokens } from './addressTokens.js';
import { computeMatchCost, TYPO_COST } from './matchCost.js';
import { ROUTE_DESIGNATORS, ROUTE_NAME_KEY } from './numberedRoutes.js';
import { listRecipientCandidates } from './recipientSearchQueries.js';
import { ALPHABET, listTermKeys } from './searchKeys.js';
import { listSpellings, splitWords } from './vocabulary.js';

// Later terms may be a city or state, which the recipient indexes do not hold.
const REQUIRED_TERM_COUNT = 2;
// Allows two typos.
const MAX_MATCH_COST = 2.5 * TYPO_COST;

function buildTermQuery(term, options) {
  const { prefixes, words } = listTermKeys(term, options);
  // Recipients are indexed as they were typed, so every spelling has to be looked up.
  const spellings = words.flatMap((word) =>
    word === ROUTE_NAME_KEY ? ROUTE_DESIGNATORS : listSpellings(word),
  );
  return `(${[...prefixes.map((prefix) => `${prefix}:*`), ...spellings].join('|')})`;
}

/** A number that another term follows is complete: "12 Elm" finds 12 and 12A, but not 120. */
function buildCompleteNumberQuery(number) {
  const suffixedNumbers = [...ALPHABET].map((letter) => `${number}${letter}:*`);
  return `(${[...listSpellings(number), ...suffixedNumbers].join('|')})`;
}

/** One tsquery per term. Terms hold only letters and digits, so they need no escaping. */
function buildTermQueries(terms, options) {
  return terms.map((term, index) =>
    /^\d+$/.test(term) && index < terms.length - 1
      ? buildCompleteNumberQuery(term)
      : buildTermQuery(term, options),
  );
}

function buildStreetTokens({ street1, region }) {
  const [, houseNumber, streetName] = street1.match(/^(\d\S* )?(.*)$/s);
  const hasName = splitWords(streetName).length > 0;
  const nameTokens = hasName ? analyzeStreetName(streetName, region).tokens : [];
  return [
    ...buildTextTokens(houseNumber ?? '', 'recipient'),
    // Unlike the street index, a recipient can be found by any word of the street.
    ...nameTokens.map((token) => ({ ...token, role: 'recipient' })),
  ];
}

function buildRecipientTokens(address) {
  const nameTokens = buildTextTokens(address.name, 'recipient');
  return [
    // Terms match in order, so repeating the name lets "Okafor Maya" find Maya Okafor.
    ...nameTokens,
    ...buildTextTokens(address.company, 'recipient'),
    ...nameTokens,
    ...buildStreetTokens(address),
    ...buildTextTokens(address.street2, 'recipient'),
    ...buildTextTokens(address.city, 'city'),
    ...buildAreaTokens(address),
  ];
}

async function fetchMatches(database, { userId, terms }, options) {
  const termQueries = buildTermQueries(terms.slice(0, REQUIRED_TERM_COUNT + 1), options);
  const candidates = await listRecipientCandidates(database, {
    userId,
    requiredQuery: termQueries.slice(0, REQUIRED_TERM_COUNT).join('&'),
    preferredQuery: termQueries[REQUIRED_TERM_COUNT] ?? null,
  });
  return candidates
    .map(({ source, ...address }) => {
      const cost = computeMatchCost(terms, buildRecipientTokens(address));
      return { address, source, cost };
    })
    .filter(({ cost }) => cost < MAX_MATCH_COST);
}

/** Matches with a typo are offered only when there is no match without one. */
async function findMatches(database, search) {
  const matches = await fetchMatches(database, search, { allowTypos: false });
  const exactMatches = matches.filter(({ cost }) => cost < TYPO_COST);
  return exactMatches.length > 0
    ? exactMatches
    : fetchMatches(database, search, { allowTypos: true });
}

function isInTypedArea(address, { city, region, postal_code }) {
  const tokens = [...buildTextTokens(address.city, 'city'), ...buildAreaTokens(address)];
  return Number.isFinite(computeMatchCost(splitWords(`${city} ${region} ${postal_code}`), tokens));
}

/** Suggests the user's saved recipients, then their past ones, by name, company or street. */
export async function searchRecipients(database, { userId, text, typedFields }) {
  const matches = await findMatches(database, { userId, terms: splitWords(text) });
  // The sort is stable, so equally good matches stay in order of recency.
  const rankedMatches = sortBy(matches, [
    ({ source }) => source !== 'saved',
    ({ address }) => !isInTypedArea(address, typedFields),
    'cost',
  ]);
  return rankedMatches.map(({ address, source }) => ({ address, source }));
}
