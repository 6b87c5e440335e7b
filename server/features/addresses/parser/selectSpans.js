import maxBy from 'lodash/maxBy.js';

const DISTANCE_PENALTY = 0.02;
// Above this probability, only distance decides between candidates.
const SUFFICIENT_PROBABILITY = 0.7;
const MAX_STREET2_DISTANCE = 12;
const INTRODUCTION_TOKEN_COUNT = 4;
const SUPERSEDED_ADDRESS_WORDS = new Set([
  'old',
  'previous',
  'former',
  'billing',
  'bill',
  'from',
  'not',
  'dont',
]);
const AUTOMATED_MAILBOX_PATTERN = /^(?:no-?reply|do-?not-?reply)/i;

function getDistance(first, second) {
  return Math.max(first.start - second.end, second.start - first.end, 0);
}

function filterByLabel(spans, label) {
  return spans.filter((span) => span.label === label);
}

function hasLabel(spans, label) {
  return spans.some((span) => span.label === label);
}

function selectNearest(spans, anchor) {
  const nearest = maxBy(
    spans,
    (span) =>
      Math.min(span.probability, SUFFICIENT_PROBABILITY) -
      DISTANCE_PENALTY * getDistance(span, anchor),
  );
  return nearest ? [nearest] : [];
}

/** Groups spans by address. A street after a street and its city starts a new group, with the names just before it. */
function groupByAddress(spans) {
  const groups = [[]];
  const seenLabels = new Set();
  for (const span of spans) {
    if (span.label === 'street1' && seenLabels.has('street1') && seenLabels.has('city')) {
      const group = groups.at(-1);
      const lastIndex = group.findLastIndex(({ label }) => label !== 'name' && label !== 'company');
      groups.push(group.splice(lastIndex + 1));
      seenLabels.clear();
    }
    groups.at(-1).push(span);
    seenLabels.add(span.label);
  }
  return groups;
}

/** Returns the first address that is not introduced as an old or billing one, so that two are never mixed. */
function selectAddress(tokens, spans) {
  const groups = groupByAddress(spans);
  if (groups.length === 1) return spans;
  const isSuperseded = ([{ start }]) =>
    tokens
      .slice(Math.max(start - INTRODUCTION_TOKEN_COUNT, 0), start)
      .some(({ key }) => SUPERSEDED_ADDRESS_WORDS.has(key));
  return groups.find((group) => !isSuperseded(group)) ?? groups[0];
}

/** Without a street, a building or box such as "Rose Cottage" is the delivery line. */
function ensureDeliveryLine(spans) {
  if (hasLabel(spans, 'street1') || !hasLabel(spans, 'city') || !hasLabel(spans, 'postal_code'))
    return spans;
  const substitute = filterByLabel(spans, 'district')[0] ?? filterByLabel(spans, 'street2')[0];
  return spans.map((span) =>
    span === substitute ? { ...span, label: 'street1', probability: 0 } : span,
  );
}

/** Returns the span that the other fields are chosen around, or undefined when the spans are not an address. */
function findAnchor(spans) {
  const street = maxBy(filterByLabel(spans, 'street1'), 'probability');
  if (street) return street;
  return hasLabel(spans, 'region') || hasLabel(spans, 'postal_code')
    ? filterByLabel(spans, 'city')[0]
    : undefined;
}

function selectName(tokens, spans, anchor) {
  const names = filterByLabel(spans, 'name');
  const [givenName, familyName] = ['givenName', 'familyName'].map((caption) =>
    names.find((span) => tokens[span.start].caption === caption),
  );
  if (givenName && familyName) return [givenName, familyName];
  const leadingNames = names.filter((span) => span.start < anchor.start);
  return selectNearest(leadingNames.length > 0 ? leadingNames : names, anchor);
}

function selectStreet2(tokens, spans, anchor) {
  return spans.filter((span) => {
    if (span.label === 'street1') return span !== anchor && getDistance(span, anchor) === 0;
    if (span.label !== 'street2' && span.label !== 'district') return false;
    return (
      getDistance(span, anchor) <= MAX_STREET2_DISTANCE || tokens[span.start].caption === 'street2'
    );
  });
}

/** A signature lists its main number first. */
function selectPhone(spans, anchor) {
  const phones = filterByLabel(spans, 'phone');
  const firstPhone = phones.find((span) => span.probability >= SUFFICIENT_PROBABILITY);
  return firstPhone ? [firstPhone] : selectNearest(phones, anchor);
}

function listEmailSpans(tokens) {
  return tokens.flatMap((token, start) =>
    token.isEmail && !AUTOMATED_MAILBOX_PATTERN.test(token.text)
      ? [{ label: 'email', start, end: start + 1, probability: 1 }]
      : [],
  );
}

/** Chooses the labeled spans that make up each field. Returns undefined when they hold no address. */
export function selectSpans(tokens, allSpans) {
  const spans = ensureDeliveryLine(selectAddress(tokens, allSpans));
  const anchor = findAnchor(spans);
  if (!anchor) return undefined;
  const selectLabel = (label) => selectNearest(filterByLabel(spans, label), anchor);
  const [cityAnchor = anchor] = selectLabel('postal_code');
  return {
    name: selectName(tokens, spans, anchor),
    company: selectLabel('company'),
    street1: [anchor],
    street2: selectStreet2(tokens, spans, anchor),
    city: selectNearest(filterByLabel(spans, 'city'), cityAnchor),
    region: selectNearest(filterByLabel(spans, 'region'), cityAnchor),
    postal_code: selectLabel('postal_code'),
    country: selectLabel('country'),
    phone: selectPhone(spans, anchor),
    email: selectNearest(listEmailSpans(tokens), anchor),
  };
}
