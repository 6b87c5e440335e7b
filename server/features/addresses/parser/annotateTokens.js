import { getCaptionType } from './captions.js';
import { hasEntry } from './lexicon.js';
import { findRegionCode } from './places.js';
import { toKey, toPlaceKey } from './text.js';
import { isLineStart, tokenizeText } from './tokenize.js';
import { getWordClass } from './wordClasses.js';

const MAX_CAPTION_TOKEN_COUNT = 5;
const MAX_COMPARED_LINK_COUNT = 4;
const CAPTION_END_GAPS = new Set([
  'colon',
  'dash',
  'tab',
  'wide',
  'line',
  'paragraph',
  'exclamation',
]);
const LINE_CLASSES = [
  'legalForm',
  'job',
  'pronoun',
  'attention',
  'business',
  'courtesy',
  'shipping',
  'box',
  'streetType',
  'unit',
  'email',
  'url',
];

function getShape(text) {
  if (/^\d+$/.test(text)) return `d${Math.min(text.length, 12)}`;
  if (/^\d+(?:st|nd|rd|th)$/i.test(text)) return 'ordinal';
  if (/\d/.test(text))
    return text.slice(0, 14).replace(/\p{L}/gu, 'a').replace(/a{3,}/g, 'aaa').replace(/\d/g, '9');
  const lengthBand = Math.min(text.length, 4);
  if (text === text.toLowerCase()) return `x${lengthBand}`;
  return text === text.toUpperCase() ? `X${lengthBand}` : 'Xx';
}

/** Returns a word's frequency band, then G for a given name and F for a family name. */
function getLexicalType(key) {
  const frequency = ['frequentWord', 'commonWord', 'rareWord'].findIndex((kind) =>
    hasEntry(kind, key),
  );
  return `${frequency}${hasEntry('givenName', key) ? 'G' : ''}${hasEntry('familyName', key) ? 'F' : ''}`;
}

function getCategory(token, key, shape) {
  if (token.isEmail) return 'email';
  if (token.isUrl) return 'url';
  const isRegionCode =
    key.length <= 3 && ['US', 'CA', 'AU'].some((country) => findRegionCode(country, key));
  const wordClass = getWordClass(key);
  if (isRegionCode) return `region${wordClass}`;
  if (wordClass) return wordClass;
  if (/\d/.test(key)) return shape;
  return key.length === 1 ? 'letter' : 'word';
}

function describeToken(token, casing) {
  const key = token.isEmail || token.isUrl ? '@' : toKey(token.text) || token.text;
  const shape = getShape(token.text);
  const digitCount = key.replace(/\D/g, '').length;
  return {
    key,
    placeKey: toPlaceKey(token.text) || key,
    shape: digitCount > 0 ? shape : casing + shape,
    digitCount,
    category: getCategory(token, key, shape),
    lexicalType: digitCount > 0 ? 'number' : getLexicalType(key),
    caption: '',
    linkMatch: '',
    line: undefined,
    ...token,
  };
}

function getCasing(tokens) {
  const words = tokens
    .filter((token) => !token.isEmail && !token.isUrl)
    .map((token) => token.text)
    .join('');
  if (!/\p{Lu}/u.test(words)) return 'lower';
  return /\p{Ll}/u.test(words) ? 'mixed' : 'upper';
}

function groupByLine(tokens) {
  const lines = [];
  for (const token of tokens) {
    if (isLineStart(token)) lines.push([]);
    lines.at(-1).push(token);
  }
  return lines;
}

/** Finds the longest caption that starts at `start`. In mid-line, only a colon ends a caption. */
function findCaption(text, lineTokens, start) {
  for (
    let end = Math.min(start + MAX_CAPTION_TOKEN_COUNT, lineTokens.length);
    end > start;
    end -= 1
  ) {
    const gap = lineTokens[end]?.gap ?? 'line';
    if (start === 0 ? !CAPTION_END_GAPS.has(gap) : gap !== 'colon') continue;
    const captionText = text.slice(lineTokens[start].startOffset, lineTokens[end - 1].endOffset);
    const type = captionText.includes(':') ? '' : getCaptionType(captionText);
    if (type) return { type, end };
  }
  return undefined;
}

/** Sets each token's `caption`: the type of the caption before it, or 'self' inside a caption. */
function markCaptions(text, lines) {
  let pendingType = '';
  for (const lineTokens of lines) {
    let caption = { type: pendingType, end: 0 };
    lineTokens.forEach((token, index) => {
      if (index > caption.end && token.gap === 'colon') caption = { type: 'unknown', end: index };
      if (index >= caption.end) caption = findCaption(text, lineTokens, index) ?? caption;
      token.caption = index < caption.end ? 'self' : caption.type;
    });
    pendingType = caption.end === lineTokens.length ? caption.type : '';
  }
}

/** Marks words that recur in an e-mail address or URL: a mailbox suggests a name, a domain a company. */
function markLinkMatches(tokens) {
  const links = tokens
    .filter((token) => token.isEmail || token.isUrl)
    .slice(0, MAX_COMPARED_LINK_COUNT);
  const linkParts = links.map((link) => link.text.slice(0, 100).toLowerCase().split('@'));
  for (const token of tokens) {
    if (token.key.length < 4 || token.digitCount > 0) continue;
    if (linkParts.some((parts) => parts.at(-2)?.includes(token.key))) token.linkMatch += 'mailbox';
    if (linkParts.some((parts) => parts.at(-1).includes(token.key))) token.linkMatch += 'domain';
  }
}

function classifyLine(lineTokens) {
  const [first] = lineTokens;
  const lineClass =
    LINE_CLASSES.find((category) => lineTokens.some((token) => token.category === category)) ?? '';
  if (first.digitCount > 0) return `number${lineClass}`;
  if (first.caption === 'self') return 'caption';
  if (lineTokens.some((token) => token.digitCount > 0)) return `mixed${lineClass}`;
  const startsWithName = first.lexicalType.includes('G') || first.category === 'honorific';
  return `${startsWithName ? 'name' : 'words'}${lineClass}`;
}

function markLines(lines) {
  const types = lines.map(classifyLine);
  lines.forEach((lineTokens, index) => {
    const line = {
      type: types[index],
      previousType: types[index - 1] ?? '',
      nextType: types[index + 1] ?? '',
    };
    for (const token of lineTokens) token.line = line;
  });
}

/** Tokenizes normalized text and adds the attributes that features are built from. */
export function annotateTokens(text) {
  const plainTokens = tokenizeText(text);
  const casing = getCasing(plainTokens);
  const tokens = plainTokens.map((token) => describeToken(token, casing));
  const lines = groupByLine(tokens);
  markCaptions(text, lines);
  markLinkMatches(tokens);
  markLines(lines);
  return tokens;
}
