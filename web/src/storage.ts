import type { PreferenceStorage, TokenStorage } from '@tapak/mobile/src/ports';

export const TOKEN_KEY = 'tapak.token';
export const PREFERENCE_KEY_PREFIX = 'tapak.preference.';

/** Office computers are shared, so the token survives a reload but ends with the tab. */
export const browserTokenStorage: TokenStorage = {
  readToken: async () => sessionStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => sessionStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => sessionStorage.removeItem(TOKEN_KEY),
};

export const browserPreferenceStorage: PreferenceStorage = {
  readValue: (key) => localStorage.getItem(PREFERENCE_KEY_PREFIX + key),
  writeValue: (key, value) => localStorage.setItem(PREFERENCE_KEY_PREFIX + key, value),
};
