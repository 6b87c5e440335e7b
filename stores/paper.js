import { createUserStore } from './userStores';

/** Starts at letter, because most people have no label printer. */
export const usePaperStore = createUserStore('paper', { paper: 'letter' });

export function setPaper(paper) {
  usePaperStore.setState({ paper });
}
