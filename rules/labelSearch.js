import uniq from 'lodash/uniq.js';
import { z } from 'zod';
import { foldText } from './text.js';
import { extractTrackingNumbers } from './trackingNumbers.js';

export const MAX_LOOKUP_NUMBER_COUNT = 500;
const MAX_QUERY_LENGTH = 100_000;
const MAX_TERMS_LENGTH = 300;

// Words that are copied along with a number, as in "USPS tracking no: 9400…".
const NUMBER_CAPTION = /\b(usps|tracking|number|no)\b/gi;

// Folded text has no line break, so a search term can never span two tags.
const TAG_DELIMITER = '\n';

/**
 * @typedef {object} LabelSearch Either a text search or a lookup by tracking number.
 * @property {string[]} terms Folded; each must occur in a label's search text.
 * @property {string[]} trackingNumbers Distinct. A lookup ignores every filter.
 * @property {boolean} isBatch True for two or more numbers; only a batch lists those not found.
 */

function splitTerms(text) {
  return uniq(foldText(text).split(/[ ,;]/).filter(Boolean));
}

/** @returns {LabelSearch} */
export function parseLabelSearch(query) {
  const { trackingNumbers, remainingText } = extractTrackingNumbers(query);
  if (trackingNumbers.length === 0) {
    return { terms: splitTerms(query), trackingNumbers, isBatch: false };
  }
  if (trackingNumbers.length > 1) {
    return { terms: [], trackingNumbers: uniq(trackingNumbers), isBatch: true };
  }
  const words = splitTerms(remainingText.replace(NUMBER_CAPTION, '')).filter((term) =>
    /[\p{L}\p{N}]/u.test(term),
  );
  return words.length === 0
    ? { terms: [], trackingNumbers, isBatch: false }
    : { terms: [...words, foldText(trackingNumbers[0])], trackingNumbers: [], isBatch: false };
}

/** Parses the text of the search box into a LabelSearch. */
export const labelSearchSchema = z
  .string('Enter text to search for.')
  .max(MAX_QUERY_LENGTH, 'That is too much text for one search.')
  .transform(parseLabelSearch)
  .refine(
    ({ trackingNumbers }) => trackingNumbers.length <= MAX_LOOKUP_NUMBER_COUNT,
    `Look up ${MAX_LOOKUP_NUMBER_COUNT} tracking numbers or fewer at a time.`,
  )
  .refine(({ terms }) => terms.join(' ').length <= MAX_TERMS_LENGTH, 'Search with fewer words.');

export function isLookup(search) {
  return search.trackingNumbers.length > 0;
}

export function buildRecipientText({ name, company, city }) {
  return foldText(`${name} ${company} ${city}`);
}

export function buildTagText(tags) {
  return ['', ...tags.map(foldText), ''].join(TAG_DELIMITER);
}

/** The substrings that a label's search text must contain. A delimited tag matches only whole. */
export function listRequiredSubstrings(search, tag) {
  return tag ? [...search.terms, buildTagText([tag])] : search.terms;
}

/** The in-memory equivalent of the server's query on the `labels.search_text` column. */
export function matchesTextSearch(label, search, tag) {
  const searchText = [
    buildRecipientText(label.shipment.to),
    foldText(label.tracking_number ?? ''),
    buildTagText(label.tags),
  ].join(' ');
  return listRequiredSubstrings(search, tag).every((substring) => searchText.includes(substring));
}

/** Picks the looked-up labels out of `candidates`, in the order in which they were pasted. */
export function resolveLookup({ trackingNumbers, isBatch }, candidates) {
  const labelsByNumber = new Map(candidates.map((label) => [label.tracking_number, label]));
  return {
    labels: trackingNumbers.map((number) => labelsByNumber.get(number)).filter(Boolean),
    notFound: isBatch ? trackingNumbers.filter((number) => !labelsByNumber.has(number)) : [],
  };
}

/** Searches API labels in memory as the server searches the database. */
export function filterLabels(labels, { search, tag, archived }) {
  if (isLookup(search)) return resolveLookup(search, labels);
  const isMatch = (label) => label.archived === archived && matchesTextSearch(label, search, tag);
  return { labels: labels.filter(isMatch), notFound: [] };
}

/** The shortest query with the same results, which keeps 500 pasted links out of the URL. */
export function formatLabelSearch({ terms, trackingNumbers }) {
  return [...terms, ...trackingNumbers].join(' ');
}
