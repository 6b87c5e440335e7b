import { foldText } from '@parcelwren/rules/text';
import AppText from './AppText';

function getCommonPrefixLength(first, second) {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length += 1;
  return length;
}

/** How many leading characters of `word` were typed. One shared letter alone is no match. */
function getMatchLength(word, terms) {
  const foldedWord = foldText(word);
  const lengths = terms.map((term) => {
    const length = getCommonPrefixLength(foldedWord, term);
    return length >= Math.min(2, term.length) ? length : 0;
  });
  return Math.max(...lengths);
}

/** `text`, in bold where its words start like a word of `query`. */
export default function MatchedText({ text, query, small = false }) {
  const terms = foldText(query).split(/[ ,]+/);
  return (
    <AppText variant={small ? 'caption' : 'body'} color={small ? 'secondaryText' : 'text'}>
      {text.split(/(\s+)/).flatMap((word, index) => {
        const length = getMatchLength(word, terms);
        if (length === 0) return word;
        const match = (
          <AppText key={index} variant={small ? 'label' : 'strong'} color="accent">
            {word.slice(0, length)}
          </AppText>
        );
        return [match, word.slice(length)];
      })}
    </AppText>
  );
}
