import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { PERSISTED } from '../services/queryClient';
import { useSavedLabelsStore } from '../stores/savedLabels';

const RECENT_LABEL_COUNT = 3;

function buildLabelKey(id) {
  return ['labels', 'detail', id];
}

export function useRecentLabels() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['labels', 'list', 'recent'],
    queryFn: () => api.listLabels({ limit: RECENT_LABEL_COUNT }),
    ...PERSISTED,
  });
}

export function useTags() {
  const { api } = useServices();
  const query = useQuery({
    queryKey: ['labels', 'list', 'tags'],
    queryFn: () => api.listTags(),
    ...PERSISTED,
  });
  return query.data?.tags ?? [];
}

/** Every fetch updates the saved copy, so that copy is the newest, and it is there offline. */
export function useLabel(id) {
  const { api } = useServices();
  const savedLabel = useSavedLabelsStore((state) => state.labels.find((label) => label.id === id));
  const { data, error, isError, refetch } = useQuery({
    queryKey: buildLabelKey(id),
    queryFn: () => api.getLabel(id),
  });
  return { data: savedLabel ? { label: savedLabel } : data, error, isError, refetch };
}

function invalidateLabelLists(queryClient) {
  queryClient.invalidateQueries({ queryKey: ['labels', 'list'] });
}

/** A mutation whose reply, `{label}`, replaces the cached label. */
function useLabelMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    async onSuccess({ label }) {
      await queryClient.cancelQueries({ queryKey: buildLabelKey(label.id) });
      queryClient.setQueryData(buildLabelKey(label.id), { label });
      invalidateLabelLists(queryClient);
    },
  });
}

/** Takes `{tags?, archived?}`. */
export function useUpdateLabel(id) {
  const { api } = useServices();
  return useLabelMutation((changes) => api.updateLabel(id, changes));
}

export function useRequestRefund(id) {
  const { api } = useServices();
  return useLabelMutation(() => api.requestRefund(id));
}

export function useDeleteLabel(id) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.deleteLabel(id),
    onSuccess: () => invalidateLabelLists(queryClient),
  });
}
