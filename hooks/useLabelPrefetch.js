import { useQuery, useQueryClient } from '@tanstack/react-query';
import differenceBy from 'lodash/differenceBy';
import { useEffect } from 'react';
import { useServices } from '../contexts/services';
import { saveLabels, useSavedLabels, useSavedLabelsStore } from '../stores/savedLabels';
import { listUnusedLabels, MAX_UNUSED_LABEL_COUNT } from '../utils/savedLabels';
import { useLabelFiles } from './labelFiles';

const RESOURCES_WITH_LABELS = ['labels', 'purchases'];

function hasPdf(label) {
  return label.pdf_url !== null;
}

function extractLabels({ label, labels, pages, purchase }) {
  if (label) return [label];
  return pages?.flatMap(extractLabels) ?? purchase?.labels ?? labels ?? [];
}

function useSaveFetchedLabels() {
  const queryClient = useQueryClient();
  useEffect(() => {
    return queryClient.getQueryCache().subscribe(({ action, query }) => {
      if (action?.type === 'success' && RESOURCES_WITH_LABELS.includes(query.queryKey[0])) {
        saveLabels(extractLabels(query.state.data ?? {}));
      }
    });
  }, [queryClient]);
}

/** Also looks up saved labels that are no longer unused, since one may have been refunded. */
async function fetchUnusedLabels(api) {
  const { labels } = await api.listLabels({ status: 'ready', limit: MAX_UNUSED_LABEL_COUNT });
  const savedUnusedLabels = useSavedLabelsStore
    .getState()
    .labels.filter((label) => label.status === 'ready');
  const missingLabels = differenceBy(savedUnusedLabels, labels, 'id');
  if (missingLabels.length === 0) return { labels };
  const q = missingLabels.map((label) => label.tracking_number).join(' ');
  const lookup = await api.listLabels({ q });
  return { labels: [...labels, ...lookup.labels] };
}

function useDownloadUnusedLabels() {
  const { api } = useServices();
  const labelFiles = useLabelFiles();
  const unusedLabels = listUnusedLabels(useSavedLabels()).filter(hasPdf);

  useQuery({ queryKey: ['labels', 'list', 'unused'], queryFn: () => fetchUnusedLabels(api) });
  // A query, so that downloads pause offline, resume on reconnect and stop at sign-out.
  useQuery({
    queryKey: ['labelDownloads', unusedLabels.map((label) => label.id)],
    async queryFn({ signal }) {
      for (const label of unusedLabels) {
        await labelFiles.prefetchLabel(label, signal);
      }
      return null;
    },
    retry: 2,
    gcTime: 0,
  });
}

/** Keeps files only for saved labels that still have a PDF, which also bounds the cache. */
function useEvictLabelFiles() {
  const labelFiles = useLabelFiles();
  const savedLabels = useSavedLabels();
  useEffect(() => {
    const printableIds = savedLabels.filter(hasPdf).map((label) => label.id);
    // A failed eviction is repeated at the next change of `savedLabels`.
    labelFiles.retainLabels(printableIds).catch(console.warn);
  }, [labelFiles, savedLabels]);
}

/** Keeps labels and their PDFs on the device for offline use. Mounted once while signed in. */
export function useLabelPrefetch() {
  useSaveFetchedLabels();
  useDownloadUnusedLabels();
  useEvictLabelFiles();
}
