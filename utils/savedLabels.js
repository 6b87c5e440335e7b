import orderBy from 'lodash/orderBy';
import takeWhile from 'lodash/takeWhile';
import unionBy from 'lodash/unionBy';

export const MAX_UNUSED_LABEL_COUNT = 100;
const PINNED_NEWEST_LABEL_COUNT = 50;
// About 300 labels. Android cannot read back a stored value above about 2 MB.
export const MAX_SAVED_JSON_LENGTH = 800_000;

function sortNewestFirst(labels) {
  return orderBy(labels, ['created_at', 'id'], ['desc', 'desc']);
}

/** The labels whose PDFs are fetched ahead. `labels` is sorted newest first. */
export function listUnusedLabels(labels) {
  return labels.filter((label) => label.status === 'ready').slice(0, MAX_UNUSED_LABEL_COUNT);
}

/**
 * Merges `fetchedLabels` into `savedLabels`. Within the size limit, unused labels have priority,
 * then the newest, then those just fetched. Labels without a tracking number are left out, because
 * the server can delete them.
 */
export function selectLabelsToSave(savedLabels, fetchedLabels) {
  const purchasedLabels = fetchedLabels.filter((label) => label.tracking_number);
  const mergedLabels = unionBy(purchasedLabels, savedLabels, 'id');
  const newestLabels = sortNewestFirst(mergedLabels);
  const prioritizedLabels = unionBy(
    listUnusedLabels(newestLabels),
    newestLabels.slice(0, PINNED_NEWEST_LABEL_COUNT),
    mergedLabels,
    'id',
  );

  let jsonLength = 0;
  const retainedLabels = takeWhile(prioritizedLabels, (label) => {
    jsonLength += JSON.stringify(label).length;
    return jsonLength <= MAX_SAVED_JSON_LENGTH;
  });
  return sortNewestFirst(retainedLabels);
}
