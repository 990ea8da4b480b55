import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext } from 'react';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Returns a zustand store that is saved under `name`; `store.persist.rehydrate()` loads it. */
function createPersistedStore(name, initialState) {
  return createStore(
    persist(() => initialState, {
      name: `dinewick.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}

export function createStores() {
  return {
    // `session` is the response to the sign-in request; `expiredEmail` is set after a 401.
    sessionStore: createPersistedStore('session', {
      session: null,
      expiredEmail: null,
      locationIdByMember: {},
      // The device's token, from its registration until it is unregistered.
      pushToken: null,
      isPushPromptAnswered: false,
    }),
    // Separate, so that a keystroke does not rewrite the token.
    draftStore: createPersistedStore('drafts', { draftsByMember: {} }),
  };
}

export const StoresContext = createContext(null);

export function useStores() {
  return useContext(StoresContext);
}
