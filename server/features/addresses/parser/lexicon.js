import sortedIndexOf from 'lodash/sortedIndexOf.js';
import { LEXICON_URL, readModelFile } from './modelFiles.js';
import { hashString } from './text.js';

// Sorted hashes of "kind:key" entries: 4 bytes an entry, where a Set of strings takes about 60.
const entryHashes = new Uint32Array(readModelFile(LEXICON_URL));

/** Tests for a name, word or place. scripts/train-address-parser/buildLexicon.js defines each `kind` and its keys. */
export function hasEntry(kind, key) {
  return sortedIndexOf(entryHashes, hashString(`${kind}:${key}`)) !== -1;
}
