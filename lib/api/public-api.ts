import type { LatLon } from "@/lib/geo/coordinates";

import type { SendRequest } from "./http-client";
import type {
  AuthMethods,
  Badge,
  LessonChanges,
  PlaceSuggestion,
  PlatformSignInRequest,
  RouteOption,
  TokenResponse,
  Topic,
  UsageEvent,
} from "./types";

export type UsageCounts = Partial<Record<UsageEvent, number>>;

/** The endpoints that take no access token. Each request times out after 15 s. */
export interface PublicApi {
  getAuthMethods(): Promise<AuthMethods>;
  requestEmailCode(email: string): Promise<void>;
  verifyEmailCode(email: string, code: string): Promise<TokenResponse>;
  verifyPlatformToken(request: PlatformSignInRequest): Promise<TokenResponse>;
  refreshTokens(refreshToken: string): Promise<TokenResponse>;
  revokeTokens(refreshToken: string): Promise<void>;
  findRoutes(
    query: { from: LatLon; to: LatLon },
    signal?: AbortSignal,
  ): Promise<RouteOption[]>;
  searchPlaces(
    query: { text: string; near?: LatLon | null },
    signal?: AbortSignal,
  ): Promise<PlaceSuggestion[]>;
  listBadges(): Promise<Badge[]>;
  listTopics(): Promise<Topic[]>;
  listLessons(since: number): Promise<LessonChanges>;
  /** `url` is the server-relative `image_url` or `icon_url` of a record. */
  downloadImage(url: string): Promise<Uint8Array>;
  reportUsage(counts: UsageCounts): Promise<void>;
}

function formatCoordinate({ lat, lon }: LatLon): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

export function createPublicApi(sendRequest: SendRequest): PublicApi {
  function postJson<Body>(url: string, data: object): Promise<Body> {
    return sendRequest({ method: "POST", url, data });
  }

  return {
    getAuthMethods: () => sendRequest({ url: "/auth/methods" }),
    requestEmailCode: (email) =>
      postJson("/auth/email/request", { email: email.trim() }),
    verifyEmailCode: (email, code) =>
      postJson("/auth/email/verify", { email: email.trim(), code }),
    verifyPlatformToken: (request) => postJson("/auth/platform", request),
    refreshTokens: (refreshToken) =>
      postJson("/auth/refresh", { refresh_token: refreshToken }),
    revokeTokens: (refreshToken) =>
      postJson("/auth/sign-out", { refresh_token: refreshToken }),
    findRoutes: ({ from, to }, signal) =>
      sendRequest({
        url: "/routes",
        params: { from: formatCoordinate(from), to: formatCoordinate(to) },
        signal,
      }),
    searchPlaces: ({ text, near }, signal) =>
      sendRequest({
        url: "/places",
        params: { q: text, near: near ? formatCoordinate(near) : undefined },
        signal,
      }),
    listBadges: () => sendRequest({ url: "/badges" }),
    listTopics: () => sendRequest({ url: "/topics" }),
    listLessons: (since) => sendRequest({ url: "/lessons", params: { since } }),
    downloadImage: async (url) =>
      new Uint8Array(
        await sendRequest<ArrayBuffer>({ url, responseType: "arraybuffer" }),
      ),
    reportUsage: (counts) => postJson("/stats", { counts }),
  };
}
