// Every pattern that can fail after consuming input has bounded quantifiers, which keeps tokenizing linear.
const TOKEN_PATTERNS = [
  /(?<email>[\p{L}\p{N}][\p{L}\p{N}._%+'-]{0,63}@(?:[\p{L}\p{N}-]{1,63}\.){1,5}\p{L}{2,24})/u,
  /(?<url>(?:https?:\/\/|www\.)[^\s,]+|[\w-]{1,63}\.(?:com|net|org|edu|gov|io|example)\b[^\s,]*|@\w+)/u,
  // A state joined to its ZIP code, as in NY10001.
  /[A-Za-z]{2}(?=-?\d{5}\b)/u,
  // Japanese is written without spaces: a prefecture, then a city or ward.
  /東京都|北海道|(?:京都|大阪)府|\p{Script=Han}{2,3}県|\p{Script=Han}{1,4}[市区]/u,
  // Hyphens, apostrophes, decimals, fractions and initials stay inside a word; the state in "Santos-SP" does not.
  /[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}°]|(?!(?<=\p{Ll})-\p{Lu}{2}(?!\p{L}))[-'’‘_](?=[\p{L}\p{N}])|(?<=\d)\.(?=\d)|(?<=\d)\/(?=\w)|(?<=(?<![\p{L}\p{N}])\p{L})[./](?=\p{L}(?!\p{L})))*/u,
  /[#&]+/u,
];
const TOKEN_PATTERN = new RegExp(TOKEN_PATTERNS.map((pattern) => pattern.source).join('|'), 'gu');

// The first match classifies the text between two tokens.
const GAP_TYPES = [
  ['paragraph', /\n[^\n]*\n/],
  ['line', /\n/],
  ['colon', /[:=]/],
  ['tab', /\t/],
  ['bar', /[|·•;]|\p{Extended_Pictographic}/u],
  ['comma', /,/],
  ['exclamation', /[!?…]|\.\./],
  ['currency', /[$€£]/],
  ['plus', /\+/],
  ['open', /[([<]/],
  ['close', /[)\]>]/],
  ['dash', /[-–—]/],
  ['slash', /\//],
  ['period', /\./],
  ['wide', / {3}/],
];

function classifyGap(gapText) {
  if (gapText === ' ') return 'space';
  return GAP_TYPES.find(([, pattern]) => pattern.test(gapText))?.[0] ?? 'space';
}

export function isLineStart(token) {
  return token.gap === 'edge' || token.gap === 'line' || token.gap === 'paragraph';
}

/** Splits normalized text into words. Punctuation is not a token: it becomes the `gap` of the word after it. */
export function tokenizeText(text) {
  const tokens = [];
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const previous = tokens.at(-1);
    tokens.push({
      text: match[0],
      startOffset: match.index,
      endOffset: match.index + match[0].length,
      gap: previous ? classifyGap(text.slice(previous.endOffset, match.index)) : 'edge',
      isEmail: match.groups.email !== undefined,
      isUrl: match.groups.url !== undefined,
    });
  }
  return tokens;
}
