import { useCallback } from 'react';
import { useStore } from 'react-redux';

import { useToast } from '../../../components/OverlayProvider';
import type { RootState } from '../../../store/types';
import { selectActiveDraft } from '../activeSessionSlice';
import { countSets, type SessionDraft } from '../draft/sessionDraft';

/**
 * Returns `canDiscard`, which takes the draft that a prompt described. It shows a toast and returns
 * false if the watch has added a done set to the active session since then.
 */
export function useDiscardGuard(): (promptedDraft: SessionDraft) => boolean {
  const store = useStore<RootState>();
  const showToast = useToast();

  return useCallback(
    (promptedDraft) => {
      const currentDraft = selectActiveDraft(store.getState()) ?? promptedDraft;
      if (countSets(currentDraft).doneCount <= countSets(promptedDraft).doneCount) return true;

      showToast({ message: 'Sets just arrived from your watch, so nothing was discarded.' });
      return false;
    },
    [showToast, store],
  );
}
