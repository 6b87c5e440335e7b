const KEY = 'parcelwren/session';

/** Browsers have no secure store. */
export const sessionStorage = {
  load: async () => JSON.parse(localStorage.getItem(KEY)),
  save: async (session) => localStorage.setItem(KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(KEY),
};
