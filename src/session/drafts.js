import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useMember } from './member';
import { useStores } from './stores';

function omitKey(object, key) {
  return Object.fromEntries(Object.entries(object).filter(([otherKey]) => otherKey !== key));
}

export function removeMemberDrafts(draftStore, memberId) {
  draftStore.setState((state) => ({ draftsByMember: omitKey(state.draftsByMember, memberId) }));
}

/**
 * Unsent input under `key` (such as `reply:<reviewId>`), as any JSON value. It is kept per member
 * across restarts and expired sessions. Saving re-renders no caller until `hasDraft` changes.
 */
export function useDraft(key) {
  const { draftStore } = useStores();
  const memberId = useMember().id;
  const hasDraft = useStore(draftStore, (state) => key in (state.draftsByMember[memberId] ?? {}));

  return useMemo(() => {
    const getDrafts = () => draftStore.getState().draftsByMember[memberId] ?? {};
    const setDrafts = (drafts) =>
      draftStore.setState((state) => ({
        draftsByMember: { ...state.draftsByMember, [memberId]: drafts },
      }));
    return {
      hasDraft,
      getDraft: () => getDrafts()[key],
      saveDraft: (draft) => setDrafts({ ...getDrafts(), [key]: draft }),
      clearDraft: () => setDrafts(omitKey(getDrafts(), key)),
    };
  }, [draftStore, memberId, key, hasDraft]);
}

/** Returns `select(draft)`, and re-renders the caller whenever that changes. */
export function useDraftValue(key, select = (draft) => draft) {
  const memberId = useMember().id;
  return useStore(useStores().draftStore, (state) => select(state.draftsByMember[memberId]?.[key]));
}

export function useDraftKeys(keyPrefix) {
  const memberId = useMember().id;
  const selectKeys = useShallow((state) =>
    Object.keys(state.draftsByMember[memberId] ?? {}).filter((key) => key.startsWith(keyPrefix)),
  );
  return useStore(useStores().draftStore, selectKeys);
}

export function useDraftCount() {
  return useDraftKeys('').length;
}
