import { foldText, matchesAllTerms } from '@parcelwren/rules/text';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { CUSTOMS_CATALOG } from './customsCatalog.js';
import { searchCustomsHistory } from './customsQueries.js';

const MAX_SUGGESTION_COUNT = 20;

/** Descriptions in which the query starts a word come first: "ring" before "Earrings". */
function searchCatalog(query) {
  const matches = CUSTOMS_CATALOG.filter(({ description, keywords }) =>
    matchesAllTerms(`${description} ${keywords}`, query),
  );
  const startsWord = ({ description }) =>
    ` ${foldText(description)}`.includes(` ${foldText(query)}`);
  return sortBy(matches, (entry) => !startsWord(entry));
}

/** The user's history by `times_used`, then our catalog. An empty query matches everything. */
export async function suggestCustomsItems({ pool }, user, query) {
  const history = await searchCustomsHistory(pool, {
    userId: user.id,
    terms: foldText(query).split(' '),
    limit: MAX_SUGGESTION_COUNT,
  });
  const suggestions = [
    ...history.map((item) => ({ ...item, source: 'history' })),
    ...searchCatalog(query).map(({ description, hs_code }) => ({
      description,
      hs_code,
      source: 'catalog',
    })),
  ];
  return uniqBy(suggestions, (item) => foldText(item.description)).slice(0, MAX_SUGGESTION_COUNT);
}
