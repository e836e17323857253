import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import type { PreferenceStorage, TokenStorage } from '../ports';

/** Keeps the token from moving to another iPhone through a backup. */
const TOKEN_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createSecureTokenStorage(key: string): TokenStorage {
  return {
    readToken: () => SecureStore.getItemAsync(key, TOKEN_OPTIONS),
    writeToken: (token) => SecureStore.setItemAsync(key, token, TOKEN_OPTIONS),
    clearToken: () => SecureStore.deleteItemAsync(key, TOKEN_OPTIONS),
  };
}

export function createPreferenceStorage(): PreferenceStorage {
  const mmkv = createMMKV({ id: 'tapak.preferences' });
  return {
    readValue: (key) => mmkv.getString(key) ?? null,
    writeValue: (key, value) => mmkv.set(key, value),
  };
}
