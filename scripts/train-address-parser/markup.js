// Training examples are text with labeled spans, written as «label:value».
import { annotateTokens } from '../../server/features/addresses/parser/annotateTokens.js';
import { ADDRESS_LABELS, STATES } from '../../server/features/addresses/parser/states.js';
import { normalizeText } from '../../server/features/addresses/parser/text.js';

/** Returns the marked spans of `markup`, markers included, that have one of `labels`. */
export function findMarkedSpans(markup, labels) {
  return [...markup.matchAll(/«(\w+):[^»]*»/g)]
    .filter(([, label]) => labels.includes(label))
    .map(([span]) => span);
}

/** Applies `transform` to the text of `markup` and leaves the markers unchanged. */
export function transformText(markup, transform) {
  return markup.replace(/(«\w+:|»)|[^«»]+/g, (text, marker) => marker ?? transform(text));
}

function parseMarkup(markup) {
  let text = '';
  const ranges = [];
  for (const [source, label, value] of markup.matchAll(/«(\w+):([^»]*)»|[^«]+/g)) {
    const startOffset = text.length;
    text += normalizeText(value ?? source);
    if (label) ranges.push({ label, startOffset, endOffset: text.length });
  }
  return { text, ranges };
}

function groupIntoSpans(tokens, ranges) {
  const spans = [];
  tokens.forEach(({ startOffset }, index) => {
    const range = ranges.find(
      (candidate) => startOffset >= candidate.startOffset && startOffset < candidate.endOffset,
    );
    if (range && spans.at(-1)?.range === range) spans.at(-1).end += 1;
    else spans.push({ range, label: range?.label ?? 'other', start: index, end: index + 1 });
  });
  return spans;
}

function assignStates(spans) {
  const lastAddressIndex = spans.findLastIndex(({ label }) => ADDRESS_LABELS.includes(label));
  let phase = 'opening';
  return spans.map(({ label, start, end }, index) => {
    if (ADDRESS_LABELS.includes(label)) phase = 'address';
    else if (phase === 'address' && (index > lastAddressIndex || label !== 'other'))
      phase = 'closing';
    else if (phase === 'opening' && (label === 'name' || label === 'company')) phase = 'recipient';
    return {
      start,
      end,
      state: STATES.findIndex((state) => state.phase === phase && state.label === label),
    };
  });
}

/** Converts markup to `{ tokens, spans }`, where the `{ start, end, state }` spans cover every token. */
export function createExample(markup) {
  const { text, ranges } = parseMarkup(markup);
  const tokens = annotateTokens(text);
  return { tokens, spans: assignStates(groupIntoSpans(tokens, ranges)) };
}
