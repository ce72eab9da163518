import type { StoredTokens, TokenStorage } from '../../src/services/device/tokenStorage';
import { createObservable } from './observable';
import type { StandInStorage } from './standInStorage';

export function createTokenStorageStandIn(storage: StandInStorage): TokenStorage {
  const tokens = createObservable<StoredTokens | null>(null, storage, 'fernwell.tokens');
  return {
    load: async () => tokens.get(),
    save: async (savedTokens) => tokens.set(savedTokens),
    clear: async () => tokens.set(null),
  };
}
