import isEqual from 'lodash/isEqual';
import { selectLabelsToSave } from '../utils/savedLabels';
import { createUserStore } from './userStores';

/** The labels available offline, newest first. */
export const useSavedLabelsStore = createUserStore('labels', { labels: [] });

export function useSavedLabels() {
  return useSavedLabelsStore((state) => state.labels);
}

export function saveLabels(fetchedLabels) {
  const savedLabels = useSavedLabelsStore.getState().labels;
  const labels = selectLabelsToSave(savedLabels, fetchedLabels);
  if (!isEqual(labels, savedLabels)) useSavedLabelsStore.setState({ labels });
}
