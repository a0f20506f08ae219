import { randomUUID } from "node:crypto";

import { getAdapter } from "axios";
import { inject } from "vitest";

import { createRequestSender } from "@/lib/api/http-client";
import { createPublicApi } from "@/lib/api/public-api";

/** The `http` service for the server that global-setup.ts starts. */
export const serverHttp = {
  baseURL: inject("apiUrl"),
  adapter: (config) => getAdapter("http")({ ...config, proxy: false }),
};

export const publicApi = createPublicApi(createRequestSender(serverHttp));

/** Tests share one database, so each signs in with an address of its own. */
export function createEmail() {
  return `rider-${randomUUID()}@example.com`;
}
