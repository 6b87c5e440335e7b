import { filterLabels, parseLabelSearch } from '@parcelwren/rules/labelSearch';
import { hasDocument } from '@parcelwren/rules/labelStatus';
import { tagsSchema } from '@parcelwren/rules/tags';
import { addDays } from '@parcelwren/rules/time';
import pull from 'lodash/pull.js';
import uniq from 'lodash/uniq.js';
import { createApiError, findById, parseInput } from './errors.js';

export function createFakeLabelCalls({ getAccount }) {
  const findLabel = (id) => findById(getAccount().labels, id);

  function getDocument(id, content) {
    if (!hasDocument(findLabel(id))) throw createApiError(409, 'label_withdrawn');
    return new TextEncoder().encode(content);
  }

  return {
    listLabels({ q = '', tag, archived = false, status, cursor, limit = 25 }) {
      const candidates = getAccount().labels.filter((label) => !status || label.status === status);
      const { labels, notFound } = filterLabels(candidates, {
        search: parseLabelSearch(q),
        tag,
        archived,
      });
      const startIndex = Number(cursor || 0);
      const endIndex = startIndex + limit;
      return {
        labels: labels.slice(startIndex, endIndex),
        not_found: notFound,
        next_cursor: endIndex < labels.length ? String(endIndex) : null,
      };
    },

    listTags: () => ({ tags: uniq(getAccount().labels.flatMap((label) => label.tags)) }),
    getLabel: (id) => ({ label: findLabel(id) }),

    updateLabel(id, changes) {
      const label = findLabel(id);
      const tags = parseInput(tagsSchema, changes.tags ?? label.tags);
      return { label: Object.assign(label, changes, { tags }) };
    },

    deleteLabel(id) {
      const label = findLabel(id);
      if (label.status !== 'failed') throw createApiError(409, 'not_deletable');
      pull(getAccount().labels, label);
      return {};
    },

    requestRefund(id) {
      const label = findLabel(id);
      Object.assign(label, {
        status: 'refund_requested',
        pdf_url: null,
        refundable_until: null,
        refund: {
          status: 'approved',
          amount_cents: label.cost_cents,
          expected_at: addDays(new Date(), 14).toISOString(),
        },
      });
      return { label };
    },

    getLabelPdf: (id) => getDocument(id, '%PDF'),
    getMergedPdf: ([id]) => getDocument(id, '%PDF'),
    getLabelImage: (id) => getDocument(id, 'PNG'),
  };
}
