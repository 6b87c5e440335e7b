/** "MO" for "Maya Okafor". */
export function getInitials(name) {
  const words = name.match(/[\p{L}\d][^\s]*/gu) ?? ['?'];
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word) => word[0].toUpperCase()).join('');
}
