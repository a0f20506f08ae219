import { constant, constantFrom, oneof, sample } from "fast-check";

import { failRequest } from "@/tests/support/fake-network";

import { serverHttp } from "./real-server";

const faultArbitrary = oneof(
  { weight: 4, arbitrary: constant(null) },
  {
    weight: 1,
    arbitrary: constantFrom(
      "unreachable",
      "lost-response",
      "delayed-request",
      { status: 503, code: "service_unavailable" },
      { status: 401, code: "unauthorized" },
    ),
  },
);

/** An `http` service for the real server that fails about one request in five while it has faults. */
export class UnreliableNetwork {
  readonly baseURL = serverHttp.baseURL;
  private faults = [];
  private readonly delayedRequests = [];
  private readonly sentRequests = [];

  readonly adapter = (config) => {
    const fault = this.faults.pop();
    if (!fault) return this.sendRequest(config);
    if (fault !== "delayed-request") {
      return failRequest(config, fault, () => this.sendRequest(config));
    }
    // The phone sees a failure, and the server receives the request after newer ones.
    this.delayedRequests.push(config);
    return failRequest(config, "unreachable");
  };

  startFaults(seed) {
    this.faults = sample(faultArbitrary, {
      seed,
      numRuns: 20_000,
      unbiased: true,
    });
  }

  /** Resolves when the server has answered every request, including those of killed processes. */
  async stopFaults() {
    this.faults = [];
    this.deliverDelayedRequests();
    await Promise.allSettled(this.sentRequests);
  }

  deliverDelayedRequests() {
    for (const config of this.delayedRequests.splice(0)) {
      this.sendRequest(config).catch(() => {});
    }
  }

  private sendRequest(config) {
    const request = serverHttp.adapter(config);
    this.sentRequests.push(request);
    return request;
  }
}
