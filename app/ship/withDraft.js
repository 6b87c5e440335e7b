import { useIsFocused } from '@react-navigation/native';
import { memo, useState } from 'react';
import { selectCurrentDraft, useDraftsStore } from '../../stores/drafts';
import RedirectHome from '../navigation/RedirectHome';

/** Gives a step the current `draft`. A covered step keeps its last one, so typing does not render it. */
export function withDraft(StepComponent) {
  const MemoizedStep = memo(StepComponent);
  return function DraftStep({ navigation }) {
    const currentDraft = useDraftsStore(selectCurrentDraft);
    const isFocused = useIsFocused();
    const [draft, setDraft] = useState(currentDraft);
    if (isFocused && draft !== currentDraft) setDraft(currentDraft);
    if (!draft) return <RedirectHome />;
    return <MemoizedStep key={draft.id} draft={draft} navigation={navigation} />;
  };
}
