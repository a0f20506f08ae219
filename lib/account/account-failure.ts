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
  | "storageFailed";

export interface AccountFailure {
  kind: AccountFailureKind;
  retryAfterSeconds?: number;
}

/** Wraps any error of Apple's or Google's sign-in dialog. */
export class PlatformDialogError extends Error {}

const KINDS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, AccountFailureKind>> = {
  invalid_code: "invalidCode",
  invalid_platform_token: "platformRefused",
  // The address is the only free text in an account request.
  invalid_request: "invalidEmail",
  provider_not_configured: "platformRefused",
  rate_limited: "rateLimited",
  too_many_attempts: "tooManyAttempts",
};

/** Classifies the rejection of a sign-in, a sign-out or a change to the account. */
export function classifyAccountFailure(
  error: unknown,
  isOnline: boolean,
): AccountFailure {
  const code = getErrorCode(error);
  if (error instanceof PlatformDialogError) {
    return { kind: isOnline ? "platformRefused" : "offline" };
  }
  if (code === null) return { kind: "storageFailed" };
  return {
    kind: KINDS_BY_ERROR_CODE[code] ?? (isOnline ? "unreachable" : "offline"),
    retryAfterSeconds: getErrorResponse(error)?.retryAfterSeconds,
  };
}

/** Returns true if the same input may succeed once the server can be reached. */
export function isConnectionFailure(failure: AccountFailure | null): boolean {
  return failure?.kind === "offline" || failure?.kind === "unreachable";
}
