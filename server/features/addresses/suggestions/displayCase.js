const ACRONYMS = new Set(
  'NE NW SE SW US USA SR CR FM NFR II III IV MLK JFK APO FPO DPO AFB'.split(' '),
);

function capitalizeWord(word) {
  const upperCaseWord = word.toUpperCase();
  if (/^\d+(ST|ND|RD|TH)$/.test(upperCaseWord)) return word.toLowerCase();
  if (ACRONYMS.has(upperCaseWord) || /\d/.test(word)) return upperCaseWord;
  // Mixed case in the source, as in "DeKalb", takes precedence over these rules.
  if (/\p{Ll}\p{Lu}/u.test(word)) return word;
  return word
    .toLowerCase()
    .replace(/(?<=^|^mc|^[odl]['’])\p{L}/gu, (letter) => letter.toUpperCase());
}

/** "MCDONALD'S 2ND AVE NW" becomes "McDonald's 2nd Ave NW". */
export function toDisplayCase(text) {
  return text
    .replace(/[\p{L}\p{M}\d'’]+/gu, capitalizeWord)
    .replace(/(?<= )(Of|The|And)(?= )/g, (word) => word.toLowerCase());
}

/** Also keeps the state's code in capitals where it names a numbered route: "VT Route 30". */
export function formatStreetName(name, region) {
  const routeNetwork = new RegExp(`\\b${region}(?=[ -]((route|rte|highway|hwy) )?\\d)`, 'i');
  return toDisplayCase(name).replace(routeNetwork, region);
}
