import type { PreferenceStorage, TokenStorage } from '../ports';

const MARKER_KEY = 'hasWrittenToken';

/**
 * Discards a token that an earlier installation wrote. Uninstalling an iOS app deletes its
 * preferences but not its Keychain items, so the phone's next user would start signed in.
 */
export function scopeToInstallation(
  tokenStorage: TokenStorage,
  preferenceStorage: PreferenceStorage,
): TokenStorage {
  return {
    async readToken() {
      if (preferenceStorage.readValue(MARKER_KEY) !== null) return tokenStorage.readToken();
      await tokenStorage.clearToken();
      return null;
    },
    async writeToken(token) {
      await tokenStorage.writeToken(token);
      preferenceStorage.writeValue(MARKER_KEY, 'true');
    },
    clearToken: tokenStorage.clearToken,
  };
}
