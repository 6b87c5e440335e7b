const PLACE_ABBREVIATIONS = new Map(
  Object.entries({
    saint: 'st',
    sainte: 'ste',
    fort: 'ft',
    mount: 'mt',
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
    heights: 'hts',
    township: 'twp',
    springs: 'spgs',
    beach: 'bch',
    park: 'pk',
    point: 'pt',
    junction: 'jct',
  }),
);

/** Unifies line ends, spaces, hyphens and full-width forms, and removes invisible characters. */
export function normalizeText(text) {
  return text
    .toWellFormed()
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]|<br ?\/?>/gi, '\n')
    .replace(/\p{Cf}|\p{Variation_Selector}/gu, '')
    .replace(/(?![\n\t])[\p{Cc}\p{Zs}]|&nbsp;/gu, ' ')
    .replace(/[\u2010-\u2012\u2212]|(?<=\d)\u2013(?=\d)/g, '-')
    .replace(/[\uff01-\uff5e℅]/g, (character) => character.normalize('NFKC'))
    .replace(/(\p{M}{4})\p{M}+/gu, '$1') // Normalization is quadratic in a run of combining marks.
    .normalize('NFC');
}

function splitWords(text) {
  const unaccented = text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replaceAll('ß', 'ss');
  return unaccented.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns a lookup key that ignores case, accents, punctuation and spacing. */
export function toKey(text) {
  return splitWords(text).join('');
}

/** Like `toKey`, but "Saint Paul" and "St. Paul" have the same key. */
export function toPlaceKey(text) {
  return splitWords(text)
    .map((word) => PLACE_ABBREVIATIONS.get(word) ?? word)
    .join('');
}

/** Returns the start of a place key, which survives most misspellings and abbreviations. */
export function toPrefixKey(placeKey) {
  return placeKey.slice(0, 4);
}

/** Returns the unsigned 32-bit FNV-1a hash of `text`. */
export function hashString(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}
