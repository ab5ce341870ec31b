import type { TokenPair } from '@/services/api/generated';

export interface TokenStore<Tokens = TokenPair> {
  readTokens(): Promise<Tokens | null>;
  writeTokens(tokens: Tokens): Promise<void>;
  deleteTokens(): Promise<void>;
}
