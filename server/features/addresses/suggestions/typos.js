// A typo is one inserted, deleted or substituted letter, or two adjacent letters transposed.
const MIN_WORD_TYPO_LENGTH = 3;
const MIN_PREFIX_TYPO_LENGTH = 4;

/** A wrong digit names another address, so only letters can be typos. */
export function allowsWordTypo(term) {
  return term.length >= MIN_WORD_TYPO_LENGTH && !/\d/.test(term);
}

/** A shorter term is one edit away from the prefixes of too many words. */
export function allowsPrefixTypo(term) {
  return term.length >= MIN_PREFIX_TYPO_LENGTH && allowsWordTypo(term);
}

/** Applies each kind of edit at the first difference and compares what remains. */
function compareAfterOneEdit(term, word, compareRemainders) {
  let index = 0;
  while (index < term.length && term[index] === word[index]) index += 1;
  const isTransposition = term[index] === word[index + 1] && term[index + 1] === word[index];
  return (
    compareRemainders(term.slice(index + 1), word.slice(index + 1)) ||
    compareRemainders(term.slice(index + 1), word.slice(index)) ||
    compareRemainders(term.slice(index), word.slice(index + 1)) ||
    (isTransposition && compareRemainders(term.slice(index + 2), word.slice(index + 2)))
  );
}

export function isWordTypo(term, word) {
  return (
    allowsWordTypo(term) &&
    compareAfterOneEdit(term, word, (termRest, wordRest) => wordRest === termRest)
  );
}

export function isPrefixTypo(term, word) {
  return (
    allowsPrefixTypo(term) &&
    compareAfterOneEdit(term, word, (termRest, wordRest) => wordRest.startsWith(termRest))
  );
}

/** Lists the strings one edit away from `term`, inserting and substituting from `alphabet`. */
export function listEdits(term, alphabet) {
  const edits = new Set();
  for (let index = 0; index <= term.length; index += 1) {
    const head = term.slice(0, index);
    const tail = term.slice(index);
    edits.add(head + tail.slice(1));
    if (tail.length >= 2) edits.add(head + tail[1] + tail[0] + tail.slice(2));
    for (const character of alphabet) {
      edits.add(head + character + tail);
      edits.add(head + character + tail.slice(1));
    }
  }
  return [...edits];
}

/** Like `listEdits`, without the edits that a shorter edit already covers as a prefix. */
export function listPrefixEdits(term, alphabet) {
  const prefixes = [];
  for (const edit of listEdits(term, alphabet).sort()) {
    if (prefixes.length === 0 || !edit.startsWith(prefixes.at(-1))) prefixes.push(edit);
  }
  return prefixes;
}
