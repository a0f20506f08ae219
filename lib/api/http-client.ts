import {
  AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
  create as createAxios,
} from "axios";

import type { DeviceServices } from "@/lib/services";

import { ApiError, type ApiErrorCode } from "./api-error";
import type { ErrorResponse } from "./types";

export const DEFAULT_TIMEOUT_MS = 15_000;

const ERROR_CODES_BY_AXIOS_CODE: Record<string, ApiErrorCode> = {
  [AxiosError.ECONNABORTED]: "timeout",
  [AxiosError.ETIMEDOUT]: "timeout",
  [AxiosError.ERR_CANCELED]: "aborted",
};

type ErrorBody = Partial<ErrorResponse> & { current?: unknown };

/** Resolves to the response body, or rejects with an ApiError. */
export type SendRequest = <Body>(config: AxiosRequestConfig) => Promise<Body>;

function toApiError(error: AxiosError<ErrorBody | null>): ApiError {
  const { response } = error;
  if (!response) {
    const code = ERROR_CODES_BY_AXIOS_CODE[error.code ?? ""] ?? "unreachable";
    return new ApiError(code, error.message);
  }
  return new ApiError(
    (response.data?.code ?? "unknown") as ApiErrorCode,
    response.data?.message ?? error.message,
    {
      status: response.status,
      retryAfterSeconds: Number(response.headers["retry-after"]) || undefined,
      current: response.data?.current,
    },
  );
}

/** A captive portal answers any request with 200 and HTML, which must not count as success. */
function rejectTextBody(response: AxiosResponse): AxiosResponse {
  if (typeof response.data === "string" && response.data !== "") {
    throw new ApiError(
      "unreachable",
      `The response to url=${response.config.url} is not JSON`,
    );
  }
  return response;
}

/** Creates a sender that holds no token. */
export function createRequestSender(http: DeviceServices["http"]): SendRequest {
  const client = createAxios({
    baseURL: http.baseURL,
    adapter: http.adapter,
    timeout: DEFAULT_TIMEOUT_MS,
  });
  client.interceptors.response.use(rejectTextBody, (error) =>
    Promise.reject(toApiError(error)),
  );
  return async (config) => (await client.request(config)).data;
}
