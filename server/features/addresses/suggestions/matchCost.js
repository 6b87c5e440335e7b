import { isPrefixTypo, isWordTypo } from './typos.js';
import { isCommonSuffix, isDirection } from './vocabulary.js';

// A cost measures how far typed text is from an address. 0 is a complete, exact match.
export const TYPO_COST = 3;
const FINAL_PREFIX_COST = 0.3;
const INNER_PREFIX_COST = 0.6;
const SPACING_COST = 0.7;
// The "s" of "66 Bailey S" more likely starts "St" than "Stowe".
const SHORT_PLACE_PREFIX_COST = 1.5;
const SHORT_PREFIX_LENGTH = 2;
const IGNORED_TERM_COST = 4.5;
// Breaks ties in favor of the street with the fewest words left to type.
const UNTYPED_STREET_WORD_COST = 0.02;

// The cost of leaving out a token before one that was typed, by the token's role.
const SKIP_COSTS = {
  direction: 0.8,
  key: Infinity,
  street: 0.25,
  route: 0.1,
  city: 0.15,
  area: 0,
  recipient: 0.05,
};

/** People add a direction or a suffix that the address lacks, so such a term may match nothing. */
export function isOptionalTerm(term) {
  return isDirection(term) || isCommonSuffix(term);
}

function getPrefixCost(term, role, isFinalTerm) {
  const isPlace = role === 'city' || role === 'area';
  if (isPlace && term.length <= SHORT_PREFIX_LENGTH) return SHORT_PLACE_PREFIX_COST;
  return isFinalTerm ? FINAL_PREFIX_COST : INNER_PREFIX_COST;
}

function computeSpellingCost(term, spelling, { role, isFinalTerm }) {
  if (spelling === term) return 0;
  const prefixCost = getPrefixCost(term, role, isFinalTerm);
  if (spelling.startsWith(term)) {
    // "5 Ave" can mean 5th Ave, but not 51st Ave.
    const splitsNumber = /\d/.test(spelling[term.length]);
    return splitsNumber && !isFinalTerm ? TYPO_COST + prefixCost : prefixCost;
  }
  if (isWordTypo(term, spelling)) return TYPO_COST;
  return isPrefixTypo(term, spelling) ? TYPO_COST + prefixCost : Infinity;
}

function computeTermCost(term, { role, spellings }, isFinalTerm) {
  const options = { role, isFinalTerm };
  return Math.min(...spellings.map((spelling) => computeSpellingCost(term, spelling, options)));
}

/** The ways to advance from one term and token, with the number of each that they consume. */
function listSteps({ term, nextTerm, token }) {
  const steps = [
    { termCount: 1, tokenCount: 1, cost: computeTermCost(term, token, !nextTerm) },
    { termCount: 0, tokenCount: 1, cost: SKIP_COSTS[token.role] },
  ];
  if (nextTerm && token.spellings.some((spelling) => spelling.startsWith(term + nextTerm))) {
    steps.push({ termCount: 2, tokenCount: 1, cost: SPACING_COST });
  }
  const isWithinToken = token.spellings.some((spelling) => spelling.startsWith(term));
  if (!isWithinToken && token.compound?.startsWith(term)) {
    steps.push({ termCount: 1, tokenCount: 2, cost: SPACING_COST });
  }
  return steps;
}

/**
 * Aligns typed terms with an address's tokens, in order, like an edit distance over words.
 *
 * @param {string[]} terms
 * @param {import('./addressTokens.js').Token[]} tokens
 * @returns {number} The cost of the cheapest alignment, or Infinity when there is none.
 */
export function computeMatchCost(terms, tokens) {
  const cachedCosts = terms.map(() => []);

  function getRemainingCost(termIndex, tokenIndex) {
    if (termIndex === terms.length) {
      const untypedTokens = tokens.slice(tokenIndex).filter(({ role }) => role === 'street');
      return tokenIndex === 0 ? Infinity : untypedTokens.length * UNTYPED_STREET_WORD_COST;
    }
    cachedCosts[termIndex][tokenIndex] ??= computeCheapestStep(termIndex, tokenIndex);
    return cachedCosts[termIndex][tokenIndex];
  }

  function computeCheapestStep(termIndex, tokenIndex) {
    const term = terms[termIndex];
    const token = tokens[tokenIndex];
    const steps = token ? listSteps({ term, nextTerm: terms[termIndex + 1], token }) : [];
    if (isOptionalTerm(term)) steps.push({ termCount: 1, tokenCount: 0, cost: IGNORED_TERM_COST });

    let cheapestCost = Infinity;
    for (const { termCount, tokenCount, cost } of steps) {
      if (cost >= cheapestCost) continue;
      const remainingCost = getRemainingCost(termIndex + termCount, tokenIndex + tokenCount);
      cheapestCost = Math.min(cheapestCost, cost + remainingCost);
    }
    return cheapestCost;
  }

  return terms.length === 0 ? 0 : getRemainingCost(0, 0);
}
