import { AxiosError, CanceledError } from "axios";

export type RequestFailure =
  | "unreachable"
  | "timeout"
  | "lost-response"
  | { status: number; code?: string; retryAfterSeconds?: number };

/** Returns the error with which an axios adapter rejects for an error response. */
export function createResponseError(config, failure) {
  const { status, code, current, retryAfterSeconds } = failure;
  const response = {
    status,
    headers: { "retry-after": retryAfterSeconds?.toString() },
    data: JSON.stringify({ code, message: `Status ${status}`, current }),
    config,
  };
  const axiosCode = AxiosError.ERR_BAD_RESPONSE;
  return new AxiosError(`Status ${status}`, axiosCode, config, null, response);
}

function rejectAfterTimeout(config) {
  return new Promise((_, reject) => {
    const timer = setTimeout(
      () => reject(new AxiosError("Timeout", AxiosError.ECONNABORTED, config)),
      config.timeout,
    );
    config.signal?.addEventListener("abort", () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
  });
}

/** Fails a request as `failure` describes. Only "lost-response" calls `sendRequest`. */
export async function failRequest(
  config,
  failure: RequestFailure,
  sendRequest,
) {
  if (typeof failure === "object") throw createResponseError(config, failure);
  if (failure === "timeout") return rejectAfterTimeout(config);
  if (failure === "lost-response") await sendRequest(config).catch(() => {});
  throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
}
