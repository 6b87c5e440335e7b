import {
  filterLabels,
  formatLabelSearch,
  labelSearchSchema,
  parseLabelSearch,
} from '@parcelwren/rules/labelSearch';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../contexts/services';
import { useIsOnline } from '../stores/connection';
import { useSavedLabels } from '../stores/savedLabels';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DELAY_MS = 250;
const EMPTY_SEARCH = parseLabelSearch('');

function mergePages({ pages }) {
  return { labels: pages.flatMap((page) => page.labels), notFound: pages[0].not_found };
}

/**
 * Searches the user's labels. Until the server answers, and while offline, the results come from
 * the labels saved on the device and `isLocal` is true.
 */
export function useLabelSearch({ text, tag, archived }) {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const savedLabels = useSavedLabels();
  const debouncedText = useDebouncedValue(text, SEARCH_DELAY_MS);
  const parseResult = useMemo(() => labelSearchSchema.safeParse(debouncedText), [debouncedText]);
  const search = parseResult.data ?? EMPTY_SEARCH;

  const params = { q: formatLabelSearch(search), tag, archived };
  const query = useInfiniteQuery({
    queryKey: ['labels', 'list', params],
    queryFn: ({ pageParam, signal }) => api.listLabels({ ...params, cursor: pageParam }, signal),
    initialPageParam: '',
    getNextPageParam: (page) => page.next_cursor,
    select: mergePages,
  });
  const localResults = useMemo(
    () => filterLabels(savedLabels, { search, tag, archived }),
    [savedLabels, search, tag, archived],
  );

  async function fetchNextPage() {
    if (!isOnline || !query.hasNextPage || query.isError) return;
    // Canceling a running refetch would keep its stale pages, so wait for it instead.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  const isLocal = !isOnline || query.data === undefined;
  return {
    ...(isLocal ? localResults : query.data),
    search,
    searchKey: JSON.stringify(params),
    isLocal,
    isLoading: isOnline && (query.isLoading || query.isFetchingNextPage),
    inputError: parseResult.error?.issues[0].message,
    error: isOnline ? query.error : null,
    isNextPageError: query.isFetchNextPageError,
    refetch: query.refetch,
    retry: query.isFetchNextPageError ? query.fetchNextPage : query.refetch,
    fetchNextPage,
  };
}
