import { runTransaction } from '../../db/queries.js';
import { ApiError, NotFoundError } from '../../http/errors.js';
import { deleteLabel, lockLabel, updateLabel } from './labelQueries.js';
import { findLabels } from './labelViews.js';
import { updateTagCounts } from './tagQueries.js';

export const LABEL_NOT_FOUND_MESSAGE = 'We couldn’t find that label.';

export async function lockOwnLabel(transaction, user, labelId) {
  const label = await lockLabel(transaction, labelId);
  if (label?.user_id !== user.id) throw new NotFoundError(LABEL_NOT_FOUND_MESSAGE);
  return label;
}

export async function getLabel(context, user, labelId) {
  // findLabels matches ids as strings, and PostgreSQL returns them in lower case.
  const [label] = await findLabels(context, [labelId.toLowerCase()]);
  if (label?.shipment.user_id !== user.id) throw new NotFoundError(LABEL_NOT_FOUND_MESSAGE);
  return label;
}

/** @param {{tags?: string[], archived?: boolean}} changes */
export async function editLabel(context, user, labelId, changes) {
  await runTransaction(context.pool, async (transaction) => {
    const label = await lockOwnLabel(transaction, user, labelId);
    const { tags = label.tags, archived = label.archived } = changes;
    if (archived && label.tracking_number === null) {
      throw new ApiError(409, 'not_archivable', 'Only labels you’ve bought can be archived.');
    }
    await updateLabel(transaction, { labelId, tags, archived });
    await updateTagCounts(transaction, { userId: user.id, previousTags: label.tags, tags });
  });
  context.live.publishChange(user.id, 'labels');
  return getLabel(context, user, labelId);
}

export async function deleteFailedLabel({ pool, live }, user, labelId) {
  await runTransaction(pool, async (transaction) => {
    const label = await lockOwnLabel(transaction, user, labelId);
    if (label.status !== 'failed') {
      const message = 'Only failed labels can be deleted. Labels you’ve bought can be archived.';
      throw new ApiError(409, 'not_deletable', message);
    }
    await deleteLabel(transaction, labelId);
    await updateTagCounts(transaction, { userId: user.id, previousTags: label.tags, tags: [] });
  });
  live.publishChange(user.id, 'labels');
}
