const ABBREVIATION_PATTERN =
  /^(?:jr|sr|esq|inc|ltd|ltda|co|corp|bros|dept|st|ave|rd|dr|blvd|ln|ct|pl|pkwy|hwy|str)$|\.\p{L}$/iu;

function hasUnclosedParenthesis(text) {
  return text.lastIndexOf('(') > text.lastIndexOf(')');
}

/** Returns a span as it was written, with the punctuation at its edges that belongs to it. */
export function getSpanText(text, tokens, span) {
  const { startOffset } = tokens[span.start];
  const lastToken = tokens[span.end - 1];
  const before = text.slice(Math.max(startOffset - 2, 0), startOffset);
  const after = text[lastToken.endOffset];
  let value = text.slice(startOffset, lastToken.endOffset);
  if (span.label === 'email') return value;
  if (span.label === 'phone' && before.includes('+')) value = `+${value}`;
  if (/^[^(]*\)/.test(value)) value = `(${value}`;
  // Dutch names such as 's-Hertogenbosch start with an apostrophe.
  if (/['’]$/.test(before) && /^[st][- ]/i.test(value)) value = before.at(-1) + value;
  if (after === '.' && ABBREVIATION_PATTERN.test(lastToken.text)) value += '.';
  if (hasUnclosedParenthesis(value)) value += ')';
  // A name may span a first-name cell and a last-name cell.
  if (span.label === 'name') value = value.replace(/"?,(?! )"?/g, ' ');
  return value.replace(/[\s*|;·•\p{Extended_Pictographic}]+/gu, ' ');
}
