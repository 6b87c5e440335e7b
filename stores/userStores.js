import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const stores = [];
let userStorage = null;

const activeUserStorage = {
  getItem: (key) => userStorage.getItem(key),
  setItem: (key, value) => userStorage.setItem(key, value),
  removeItem: (key) => userStorage.removeItem(key),
};

/** A zustand store that is saved on the device for the signed-in user. */
export function createUserStore(name, initialState) {
  const store = create(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => activeUserStorage),
      skipHydration: true,
      // Merging into the current state would carry the previous user's values over.
      merge: (storedState) => ({ ...initialState, ...storedState }),
    }),
  );
  stores.push(store);
  return store;
}

export async function loadUserStores(storage) {
  userStorage = storage;
  await Promise.all(stores.map((store) => store.persist.rehydrate()));
}
