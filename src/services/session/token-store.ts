import { tokensSchema, type Tokens } from '@tapsheet/core/api/auth';
import type { SecureStorage } from '../storage/secure-storage';

/** Tokens are kept by caller id, so that one caller's request cannot carry another's token. */
export interface TokenStore {
  getTokens(callerId: string): Promise<Tokens | undefined>;
  setTokens(callerId: string, tokens: Tokens): Promise<void>;
  removeTokens(callerId: string): Promise<void>;
}

function getSecretName(callerId: string): string {
  return `tokens.${callerId}`;
}

export function createTokenStore(secureStorage: SecureStorage): TokenStore {
  const tokensByCallerId = new Map<string, Tokens>();
  return {
    getTokens: async callerId => {
      if (!tokensByCallerId.has(callerId)) {
        const json = await secureStorage.getSecret(getSecretName(callerId));
        if (json !== undefined) {
          tokensByCallerId.set(callerId, tokensSchema.parse(JSON.parse(json)));
        }
      }
      return tokensByCallerId.get(callerId);
    },
    setTokens: async (callerId, { accessToken, refreshToken }) => {
      const tokens = { accessToken, refreshToken };
      // Only a new `refreshToken` needs a Keystore write, because a stale `accessToken` is refreshed.
      if (tokensByCallerId.get(callerId)?.refreshToken !== refreshToken) {
        await secureStorage.setSecret(getSecretName(callerId), JSON.stringify(tokens));
      }
      tokensByCallerId.set(callerId, tokens);
    },
    removeTokens: async callerId => {
      await secureStorage.removeSecret(getSecretName(callerId));
      tokensByCallerId.delete(callerId);
    },
  };
}
