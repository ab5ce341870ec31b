import type { TokenPair } from '@/services/api/generated';

export interface TokenStore {
  readTokens(): Promise<TokenPair | null>;
  writeTokens(tokens: TokenPair): Promise<void>;
  deleteTokens(): Promise<void>;
}
