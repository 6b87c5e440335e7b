import deburr from 'lodash/deburr.js';

// Applied before Unicode decomposition, which has no mapping, or a misleading one, for these.
const REPLACEMENTS = [
  [/[‘’‚′ʻʼ´`]/g, "'"],
  [/[“”„″«»]/g, '"'],
  [/[‐‑‒–—―−]/g, '-'],
  [/[·•]/g, '.'],
  [/°/g, 'o'],
  [/×/g, 'x'],
  [/[™®©]/g, ''],
  [/ẞ/g, 'SS'],
  [/Ə/g, 'A'],
  [/ə/g, 'a'],
];

/** Rewrites a fraction character as digits: "12½" becomes "12 1/2". */
export function expandFractions(text) {
  return text
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKD')}`)
    .replace(/⁄/g, '/');
}

/** Removes invisible characters and collapses whitespace, including line breaks. */
export function normalizeWhitespace(text) {
  return text
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ')
    .trim();
}

/** Transliterates Latin-script text to ASCII. Other scripts and emoji are left unchanged. */
export function transliterateText(text) {
  let result = expandFractions(text);
  for (const [pattern, replacement] of REPLACEMENTS) {
    result = result.replace(pattern, replacement);
  }
  return normalizeWhitespace(deburr(result.normalize('NFKD')));
}

/** USPS prints ASCII only. */
function isPrintable(text) {
  return /^[ -~]*$/.test(transliterateText(text));
}

/** The form in which text is compared and searched: transliterated and lower case. */
export function foldText(text) {
  return transliterateText(text).toLowerCase();
}

/** True when every space-separated term of `query` occurs in `text`. */
export function matchesAllTerms(text, query) {
  const foldedText = foldText(text);
  return foldText(query)
    .split(' ')
    .every((term) => foldedText.includes(term));
}

/** Returns why `text` cannot go on a label, or null. */
export function findPrintError(text, maxLength) {
  if (!isPrintable(text)) {
    return 'USPS prints only Latin letters (A–Z). Please spell this with them, and without emoji.';
  }
  const { length } = transliterateText(text);
  return length > maxLength
    ? `USPS allows ${maxLength} characters here; this has ${length}.`
    : null;
}
