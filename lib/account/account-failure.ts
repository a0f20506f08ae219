import {
  type ApiErrorCode,
  getErrorCode,
  getErrorResponse,
} from "@/lib/api/api-error";

export type AccountFailureKind =
  | "offline"
  | "unreachable"
  | "rateLimited"
  | "invalidEmail"
  | "invalidCode"
  | "tooManyAttempts"
  | "platformRefused"
  | "deviceError";

export interface AccountFailure {
  kind: AccountFailureKind;
  retryAfterSeconds?: number;
}

const KINDS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, AccountFailureKind>> = {
  invalid_code: "invalidCode",
  invalid_platform_token: "platformRefused",
  // The address is the only free text in an account request.
  invalid_request: "invalidEmail",
  provider_not_configured: "platformRefused",
  rate_limited: "rateLimited",
  too_many_attempts: "tooManyAttempts",
};

/** Classifies the rejection of a sign-in, sign-out or account deletion. */
export function classifyAccountFailure(
  error: unknown,
  isOnline: boolean,
): AccountFailure {
  const code = getErrorCode(error);
  const refusalKind = code && KINDS_BY_ERROR_CODE[code];
  if (refusalKind) {
    const retryAfterSeconds = getErrorResponse(error)?.retryAfterSeconds;
    return { kind: refusalKind, retryAfterSeconds };
  }
  if (!isOnline) return { kind: "offline" };
  return { kind: code === null ? "deviceError" : "unreachable" };
}

/** Returns true if the same input may succeed once the server can be reached. */
export function isConnectionFailure(failure: AccountFailure | null): boolean {
  return failure?.kind === "offline" || failure?.kind === "unreachable";
}
