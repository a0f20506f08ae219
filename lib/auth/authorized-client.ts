import type { AxiosRequestConfig } from "axios";

import { ApiError, getErrorCode, isRefusal } from "@/lib/api/api-error";
import type { SendRequest } from "@/lib/api/http-client";
import type { PublicApi } from "@/lib/api/public-api";
import type { TokenResponse } from "@/lib/api/types";
import { ignoreError } from "@/lib/ignore-error";

import type { TokenStore } from "./token-store";

export type ExpiryCause = "tokens_missing" | "refresh_refused";

interface AuthorizedClientOptions {
  riderId: string;
  api: PublicApi;
  sendRequest: SendRequest;
  tokenStore: TokenStore;
  onRefreshed(): Promise<void>;
  /** Called when the rider must sign in again. */
  onExpired(cause: ExpiryCause): void;
}

/** Sends requests with the access token of one rider, and refreshes it after a 401. */
export class AuthorizedClient {
  private readonly abortController = new AbortController();
  private accessToken: string | null = null;
  private runningRefresh: Promise<void> | null = null;

  constructor(private readonly options: AuthorizedClientOptions) {}

  async sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const accessToken = await this.getAccessToken();
    try {
      return await this.sendWithToken(config, accessToken);
    } catch (error) {
      if (getErrorCode(error) !== "unauthorized") throw error;
    }
    // A concurrent request may have refreshed the token already.
    if (this.accessToken === accessToken) await this.refreshTokens();
    return this.sendWithToken(config, await this.getAccessToken());
  }

  /** Concurrent calls share one request. */
  refreshTokens(): Promise<void> {
    this.runningRefresh ??= this.rotateTokens().finally(() => {
      this.runningRefresh = null;
    });
    return this.runningRefresh;
  }

  /** Aborts all running and later requests. */
  close(): void {
    this.abortController.abort();
  }

  private sendWithToken<Body>(
    config: AxiosRequestConfig,
    accessToken: string,
  ): Promise<Body> {
    return this.options.sendRequest({
      ...config,
      headers: {
        Authorization: `Bearer ${accessToken}`,
        // The system's HTTP cache would keep tracks on disk after their deletion.
        "Cache-Control": "no-store",
      },
      signal: this.abortController.signal,
    });
  }

  private async getAccessToken(): Promise<string> {
    this.accessToken ??= (await this.readOwnTokens()).access_token;
    return this.accessToken;
  }

  private async readOwnTokens(): Promise<TokenResponse> {
    const tokens = await this.options.tokenStore.readTokens();
    if (tokens?.user_id !== this.options.riderId) {
      this.throwSessionExpired("tokens_missing");
    }
    return tokens;
  }

  private async rotateTokens(): Promise<void> {
    const { api, tokenStore, onRefreshed } = this.options;
    const previous = await this.readOwnTokens();
    const next = await api
      .refreshTokens(previous.refresh_token)
      .catch((error) => this.throwRefreshError(error, previous));
    this.accessToken = next.access_token;
    // If this write fails, `previous` stays valid, because its successor is never used.
    await tokenStore.replaceTokens(previous, next).catch(ignoreError);
    await onRefreshed();
  }

  private async throwRefreshError(
    error: unknown,
    sentTokens: TokenResponse,
  ): Promise<never> {
    if (getErrorCode(error) === "invalid_refresh_token") {
      // The rider may have signed in again during the request.
      const { refresh_token } = await this.readOwnTokens();
      if (refresh_token === sentTokens.refresh_token) {
        this.throwSessionExpired("refresh_refused");
      }
    }
    // A proxy's 4xx for the refresh must not be taken as a refusal of the caller's request.
    if (isRefusal(error)) {
      throw new ApiError("unreachable", "The token refresh was blocked");
    }
    throw error;
  }

  private throwSessionExpired(cause: ExpiryCause): never {
    const { riderId, onExpired } = this.options;
    onExpired(cause);
    throw new ApiError(
      "session_expired",
      `riderId=${riderId} has no valid refresh token`,
    );
  }
}
