import type { PreferenceStorage, TokenStorage } from '@tapak/mobile/src/ports';

export const TOKEN_KEY = 'tapak.token';
export const PREFERENCE_KEY_PREFIX = 'tapak.preference.';

/** Office computers are shared, so the token survives a reload but ends with the tab. */
function createTabTokenStorage(key: string): TokenStorage {
  return {
    readToken: async () => sessionStorage.getItem(key),
    writeToken: async (token) => sessionStorage.setItem(key, token),
    clearToken: async () => sessionStorage.removeItem(key),
  };
}

export const browserTokenStorage = createTabTokenStorage(TOKEN_KEY);
export const browserPendingSignOutStorage = createTabTokenStorage('tapak.pendingSignOut');

export const browserPreferenceStorage: PreferenceStorage = {
  readValue: (key) => localStorage.getItem(PREFERENCE_KEY_PREFIX + key),
  writeValue: (key, value) => localStorage.setItem(PREFERENCE_KEY_PREFIX + key, value),
};
