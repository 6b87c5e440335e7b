import { createUserStore } from './userStores';

const MAX_DRAFT_COUNT = 20;

/** Newest first. The label flow edits the draft with `currentId`. */
export const useDraftsStore = createUserStore('drafts', { drafts: [], currentId: null });

export function selectCurrentDraft({ drafts, currentId }) {
  return drafts.find((draft) => draft.id === currentId);
}

/** Makes `draft` current. Other drafts stay if the user typed in them. */
export function openDraft(draft) {
  useDraftsStore.setState(({ drafts }) => {
    const otherDrafts = drafts.filter(({ id, isEdited }) => isEdited && id !== draft.id);
    return { drafts: [draft, ...otherDrafts].slice(0, MAX_DRAFT_COUNT), currentId: draft.id };
  });
}

function mergeIntoDraft(draftId, changes) {
  useDraftsStore.setState(({ drafts }) => ({
    drafts: drafts.map((draft) => (draft.id === draftId ? { ...draft, ...changes } : draft)),
  }));
}

export function updateDraft(draftId, changes) {
  mergeIntoDraft(draftId, { ...changes, isEdited: true });
}

/** Remembers where to resume, without counting as an edit. */
export function setLastStep(draftId, lastStep) {
  mergeIntoDraft(draftId, { lastStep });
}

export function setDraftPurchase(draftId, purchaseId) {
  mergeIntoDraft(draftId, { purchaseId });
}

export function findDraft(draftId) {
  return useDraftsStore.getState().drafts.find(({ id }) => id === draftId);
}

export function removeDraft(draftId) {
  useDraftsStore.setState(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== draftId) }));
}
