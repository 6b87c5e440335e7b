import { create } from 'zustand';

/** A deep link that waits until the navigator is ready and, if needed, the user has signed in. */
export const usePendingLinkStore = create(() => ({ path: null }));

/** @param {string} path Such as "labels/ID", with any query string. */
export function openLink(path) {
  usePendingLinkStore.setState({ path });
}

export function clearPendingLink() {
  usePendingLinkStore.setState({ path: null });
}
