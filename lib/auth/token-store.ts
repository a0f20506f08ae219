import { Mutex } from "async-mutex";

import type { TokenResponse } from "@/lib/api/types";
import type { SecureStore } from "@/lib/services";
import { parseStoredJson } from "@/lib/storage/parse-stored-json";

// A secure store key may contain only letters, digits, ".", "-" and "_".
const TOKENS_KEY = "v1.tokens";

/** The signed-in rider's tokens. Every method rejects while the keychain is locked. */
export class TokenStore {
  private readonly writeLock = new Mutex();

  constructor(private readonly secureStore: SecureStore) {}

  async readTokens(): Promise<TokenResponse | null> {
    return parseStoredJson(await this.secureStore.getItem(TOKENS_KEY));
  }

  writeTokens(tokens: TokenResponse): Promise<void> {
    return this.writeLock.runExclusive(() => this.setItem(tokens));
  }

  /** Writes `next` only if `previous` is still stored, so that a late refresh cannot undo a sign-in or sign-out. */
  replaceTokens(previous: TokenResponse, next: TokenResponse): Promise<void> {
    return this.writeLock.runExclusive(async () => {
      const stored = await this.readTokens();
      if (stored?.refresh_token === previous.refresh_token) {
        await this.setItem(next);
      }
    });
  }

  /** Resolves to the tokens that were removed. */
  removeTokens(): Promise<TokenResponse | null> {
    return this.writeLock.runExclusive(async () => {
      const stored = await this.readTokens();
      await this.secureStore.removeItem(TOKENS_KEY);
      return stored;
    });
  }

  private setItem(tokens: TokenResponse): Promise<void> {
    return this.secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens));
  }
}
