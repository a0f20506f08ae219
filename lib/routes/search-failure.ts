import { getErrorCode } from "@/lib/api/api-error";

import type { EndpointName } from "./trip";

const REQUEST_FAILURES = [
  "offline",
  "timeout",
  "rate_limited",
  "server_error",
] as const;

/** Why a search for places or routes has nothing to show. */
export type SearchFailure =
  | (typeof REQUEST_FAILURES)[number]
  | "location_off"
  | "location_approximate"
  | "location_unknown"
  | "location_outside_nsw"
  | "outside_nsw"
  | "no_place"
  | "same_place"
  | "no_route";

/** A failure that the rider can correct by changing the endpoint `endpointName`. */
export class EndpointError extends Error {
  constructor(
    readonly failure: SearchFailure,
    readonly endpointName: EndpointName,
  ) {
    super(`Search failed with failure=${failure} at endpoint=${endpointName}`);
    this.name = "EndpointError";
  }
}

export function classifySearchFailure(
  error: unknown,
  isOnline: boolean,
): SearchFailure {
  if (error instanceof EndpointError) return error.failure;
  const code = getErrorCode(error);
  if (code === "outside_nsw" || code === "rate_limited") return code;
  if (!isOnline) return "offline";
  return code === "timeout" ? "timeout" : "server_error";
}

/** Returns true if the cause is the network or the server, and not the trip. */
export function isRequestFailure(failure: SearchFailure): boolean {
  return REQUEST_FAILURES.some((other) => other === failure);
}

/** Returns true if the same search can succeed later. */
export function isRetryable(failure: SearchFailure): boolean {
  return isRequestFailure(failure) || failure === "location_unknown";
}
