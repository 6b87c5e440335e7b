import { allLocales, Faker } from './faker.js';
import capitalize from 'lodash/capitalize.js';
import memoize from 'lodash/memoize.js';
import { toKey } from '../../server/features/addresses/parser/text.js';
import { englishWords, humanNames, realAddresses, streetTypes } from './datasets.js';
import { randomizer, sampleBoolean, sampleItem } from './random.js';

const contentWords = englishWords.slice(400, 20_000).filter((word) => /^[a-z]{3,}$/.test(word));

const getFaker = memoize(
  (locale) =>
    new Faker({ locale: [allLocales[locale], allLocales.en, allLocales.base], randomizer }),
);

/** Joins halves of two words, so that the model also sees names that are not in its lexicon. */
export function synthesizeWord(first, second) {
  return first.slice(0, Math.ceil(first.length / 2)) + second.slice(Math.floor(second.length / 2));
}

function sampleName(sampleCommonName) {
  if (sampleBoolean(0.65)) return sampleCommonName();
  return sampleBoolean(0.55)
    ? sampleItem(humanNames)
    : synthesizeWord(sampleItem(humanNames), sampleItem(humanNames));
}

/** Samples two to nine words from a Zipf distribution, as a stand-in for arbitrary prose. */
function sampleRandomWords() {
  const wordCount = 2 + Math.floor(randomizer.next() * 8);
  const words = Array.from(
    { length: wordCount },
    () => englishWords[Math.floor(4 * 2000 ** randomizer.next()) - 4],
  );
  const text = words.filter((word) => word.length > 1 || /[Ia]/.test(word)).join(' ');
  return sampleBoolean(0.5) ? capitalize(text) : text;
}

function sampleEmail(expand) {
  const mailbox = sampleItem([
    ['{$givenName}', '{$familyName}'],
    ['{letter}{$familyName}'],
    ['{$givenName}'],
    ['{word}'],
  ]);
  const domain = sampleItem(['{$brand}', '{$brand}{word}', 'gmail']);
  return `${mailbox.map((part) => toKey(expand(part))).join('.')}@${toKey(expand(domain))}.com`;
}

/** Returns the grammar's generators for words, people and streets, in a Faker locale. */
export function createWordGenerators(locale) {
  const faker = getFaker(locale);
  return {
    letter: () => sampleItem('AABBCCDDEFGHJKLMNPRSTUVWXYZ'),
    word: () => sampleItem(contentWords),
    Word: () => capitalize(sampleItem(contentWords)),
    randomWords: sampleRandomWords,
    latinSentence: () => getFaker('en').lorem.sentence(),
    spanishWord: () =>
      sampleItem([getFaker('es').person.lastName(), getFaker('es').person.firstName()]).split(
        ' ',
      )[0],
    givenName: () => sampleName(() => faker.person.firstName()),
    familyName: () => sampleName(() => faker.person.lastName()),
    jobTitle: () => getFaker('en').person.jobTitle(),
    localCompany: () => faker.company.name(),
    localStreet: () => faker.location.street().trim(),
    frenchStreet: () =>
      getFaker('fr')
        .location.street()
        .replace(/^./, (initial) => (sampleBoolean(0.6) ? initial.toLowerCase() : initial)),
    localPostalCode: () =>
      faker.location.zipCode(
        locale === 'en' ? sampleItem(['###', '####', '#####', '######']) : undefined,
      ),
    realStreet: () => sampleItem(realAddresses).address1,
    anyStreetType: () =>
      capitalize(sampleItem(streetTypes)[sampleBoolean(0.7) ? 'suffix' : 'standardAbbr'].trim()),
    email: sampleEmail,
    website: (expand) => `${sampleItem(['www.', 'https://', ''])}${toKey(expand('{$brand}'))}.com`,
  };
}
