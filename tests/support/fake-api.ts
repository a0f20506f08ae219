import { randomUUID } from "node:crypto";

import { FakeAccount, FakeHttpError } from "./fake-account";
import {
  createResponseError,
  failRequest,
  type RequestFailure,
} from "./fake-network";

export const FAKE_EMAIL = "sam@example.com";
export const FAKE_EMAIL_CODE = "123456";

/** An in-memory API, usable as `services.http`. It is unreachable while `connectivity` is false. */
export class FakeApi {
  badges = [];
  topics = [];
  lessons = [];
  places = [];
  routes = [];
  providers = [];
  /** Text or bytes by path, such as "/images/helmet.svg". */
  readonly images = new Map();
  /** Every request as `{ endpoint, params, body, authorization }`, including the failed ones. */
  readonly requests = [];

  private failures = [];
  private holds = [];
  private readonly accountsByEmail = new Map();
  private readonly accountsByAccessToken = new Map();
  private readonly accountsByRefreshToken = new Map();

  constructor(private readonly connectivity = { value: true }) {}

  readonly adapter = async (config) => {
    const request = {
      endpoint: `${config.method.toUpperCase()} ${config.url.split("?")[0]}`,
      params: config.params,
      body: config.data ? JSON.parse(config.data) : undefined,
      authorization: config.headers.Authorization,
    };
    this.requests.push(request);
    const failure = this.takeFailure(request.endpoint);
    const sendRequest = () => this.createResponse(config, request);
    return failure ? failRequest(config, failure, sendRequest) : sendRequest();
  };

  /** Fails the next `count` requests whose endpoint starts with `prefix`, such as "PUT /rides". */
  failRequests(prefix, failure: RequestFailure, { count = Infinity } = {}) {
    this.failures.push({ prefix, failure, count });
  }

  clearFailures() {
    this.failures = [];
  }

  /** Handles matching requests at once, but delays their responses until the returned function is called. */
  holdResponses(prefix) {
    let releaseResponses;
    const released = new Promise((resolve) => (releaseResponses = resolve));
    this.holds.unshift({ prefix, released });
    return releaseResponses;
  }

  listRequests(prefix) {
    return this.requests.filter(({ endpoint }) => endpoint.startsWith(prefix));
  }

  /** Returns the account of `email`, which is created if it does not exist. */
  getAccount(email = FAKE_EMAIL) {
    if (!this.hasAccount(email)) {
      this.accountsByEmail.set(email, new FakeAccount(email));
    }
    return this.accountsByEmail.get(email);
  }

  hasAccount(email = FAKE_EMAIL) {
    return this.accountsByEmail.has(email);
  }

  expireAccessTokens() {
    this.accountsByAccessToken.clear();
  }

  /** Makes every session expire at its next request. */
  revokeTokens() {
    this.expireAccessTokens();
    this.accountsByRefreshToken.clear();
  }

  private takeFailure(endpoint) {
    if (!this.connectivity.value) return "unreachable";
    const rule = this.failures.find(
      ({ prefix, count }) => count > 0 && endpoint.startsWith(prefix),
    );
    if (rule) rule.count -= 1;
    return rule?.failure;
  }

  private async createResponse(config, request) {
    const hold = this.holds.find(({ prefix }) =>
      request.endpoint.startsWith(prefix),
    );
    try {
      const body = this.handleRequest(request);
      const isBinary = config.responseType === "arraybuffer";
      const data = isBinary ? body : (JSON.stringify(body) ?? "");
      return { status: body ? 200 : 204, headers: {}, data, config };
    } catch (error) {
      if (!(error instanceof FakeHttpError)) throw error;
      throw createResponseError(config, error);
    } finally {
      await hold?.released;
    }
  }

  private handleRequest(request) {
    const { endpoint } = request;
    if (endpoint.includes(" /auth/")) return this.handleAuthRequest(request);
    if (endpoint.startsWith("GET /images/")) {
      return this.getImage(endpoint.slice("GET ".length));
    }
    switch (endpoint) {
      case "GET /badges":
        return this.badges;
      case "GET /topics":
        return this.topics;
      case "GET /lessons":
        return {
          lessons: this.lessons,
          all_lesson_ids: this.lessons.map(({ id }) => id),
          cursor: request.params.since + 1,
        };
      case "GET /places":
        return this.places;
      case "GET /routes":
        return this.routes;
      case "POST /stats":
        return undefined;
      default:
        return this.handleRiderRequest(request);
    }
  }

  private getImage(path) {
    if (!this.images.has(path)) throw new FakeHttpError(404, "not_found");
    return Uint8Array.from(Buffer.from(this.images.get(path))).buffer;
  }

  private handleAuthRequest({ endpoint, body }) {
    switch (endpoint) {
      case "GET /auth/methods":
        return { providers: this.providers };
      case "POST /auth/email/request":
        return undefined;
      case "POST /auth/email/verify":
        if (body.code !== FAKE_EMAIL_CODE) {
          throw new FakeHttpError(401, "invalid_code");
        }
        return this.issueTokens(this.getAccount(body.email.toLowerCase()));
      case "POST /auth/platform":
        return this.issueTokens(
          this.getAccount(body.id_token.match(/^dev:(.+)/)?.[1]),
        );
      case "POST /auth/refresh":
        return this.issueTokens(
          this.requireAccount(
            this.accountsByRefreshToken.get(body.refresh_token),
            "invalid_refresh_token",
          ),
        );
      case "POST /auth/sign-out":
        return void this.accountsByRefreshToken.delete(body.refresh_token);
      default:
        throw new FakeHttpError(404, "not_found");
    }
  }

  private handleRiderRequest({ endpoint, params, body, authorization }) {
    const account = this.requireAccount(
      this.accountsByAccessToken.get(authorization?.replace("Bearer ", "")),
      "unauthorized",
    );
    const [method, collection, id] = endpoint.split(/ ?\//);
    switch (`${method} /${collection}`) {
      case "GET /me":
        return account.profile;
      case "PUT /me":
        return account.updateProfile(body);
      case "DELETE /me":
        return void this.accountsByEmail.delete(account.profile.email);
      case "GET /rides":
        return account.listRides(params.since);
      case "PUT /rides":
        return account.upsertRide({ ...body, id });
      case "DELETE /rides":
        return account.deleteRide(id);
      case "GET /user-badges":
        return [...account.badges.values()];
      case "PUT /user-badges":
        return account.mergeBadges(body);
      case "GET /progress":
        return [...account.progress.values()];
      case "PUT /progress":
        return account.mergeProgress({
          ...body,
          lesson_id: decodeURIComponent(id),
        });
      default:
        throw new FakeHttpError(404, "not_found");
    }
  }

  private requireAccount(account, errorCode) {
    const accounts = [...this.accountsByEmail.values()];
    if (!accounts.includes(account)) throw new FakeHttpError(401, errorCode);
    return account;
  }

  private issueTokens(account) {
    const { user_id, email } = account.profile;
    const tokens = { access_token: randomUUID(), refresh_token: randomUUID() };
    this.accountsByAccessToken.set(tokens.access_token, account);
    this.accountsByRefreshToken.set(tokens.refresh_token, account);
    return { ...tokens, user_id, email };
  }
}
