import type { TokenPair } from '../../domain/models';

export interface StoredTokens extends TokenPair {
  userId: string;
}

export interface TokenStorage {
  load(): Promise<StoredTokens | null>;
  save(tokens: StoredTokens): Promise<void>;
  clear(): Promise<void>;
}
