import * as SecureStore from 'expo-secure-store';

import type { StoredTokens, TokenStorage } from './tokenStorage';

const STORAGE_KEY = 'tokens';
// A token can be refreshed while the phone is locked, for example during casting.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const expoTokenStorage: TokenStorage = {
  async load() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as StoredTokens);
  },
  save: (tokens) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
