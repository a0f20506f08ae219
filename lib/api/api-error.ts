/** Failures with no response from the API. */
type ClientErrorCode =
  "unreachable" | "timeout" | "aborted" | "session_expired";

/** The `code` of an error response. `unknown` is a response without one, such as a proxy's. */
type ServerErrorCode =
  | "body_too_large"
  | "conflict"
  | "invalid_code"
  | "invalid_platform_token"
  | "invalid_refresh_token"
  | "invalid_request"
  | "not_found"
  | "outside_nsw"
  | "provider_not_configured"
  | "rate_limited"
  | "ride_deleted"
  | "service_unavailable"
  | "too_many_attempts"
  | "track_too_long"
  | "unauthorized"
  | "unknown";

export type ApiErrorCode = ClientErrorCode | ServerErrorCode;

interface ErrorResponseDetails {
  status: number;
  /** The Retry-After header of a 429. */
  retryAfterSeconds?: number;
  /** The server's copy of the record, in a 409. */
  current?: unknown;
}

/** The rejection of every API function. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly response?: ErrorResponseDetails,
  ) {
    super(message);
    this.name = "ApiError";
  }
}

/** Returns the code of `error`, or null if it is not an ApiError. */
export function getErrorCode(error: unknown): ApiErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

/** Returns the response behind `error`, if there was one. */
export function getErrorResponse(
  error: unknown,
): ErrorResponseDetails | undefined {
  return error instanceof ApiError ? error.response : undefined;
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns true for a 4xx response that a repeat of the same request would get again. */
export function isRefusal(error: unknown): boolean {
  const status = getErrorResponse(error)?.status ?? 0;
  return (
    status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status)
  );
}
