import type { SendRequest } from "@/lib/api/http-client";
import type { PublicApi } from "@/lib/api/public-api";
import { createRiderApi, type RiderApi } from "@/lib/api/rider-api";
import type { DeviceStatusStore } from "@/lib/device/device-status-store";
import type { DeviceServices } from "@/lib/services";
import { RiderStorage } from "@/lib/sync/rider-storage";
import { SyncQueue } from "@/lib/sync/sync-queue";

import { AuthorizedClient, type ExpiryCause } from "./authorized-client";
import { DeletionMarker } from "./deletion-marker";
import { createRider, type Rider, type RiderIdentity } from "./rider";
import type { TokenStore } from "./token-store";

export interface SessionDependencies {
  services: Pick<
    DeviceServices,
    "clock" | "fileStore" | "keyValueStore" | "secureStore"
  >;
  api: PublicApi;
  sendRequest: SendRequest;
  deviceStatus: DeviceStatusStore;
}

interface RiderSessionOptions extends SessionDependencies {
  identity: RiderIdentity;
  tokenStore: TokenStore;
  onExpired(): void;
  /** Called on finding that a deletion whose response was lost did take effect. */
  onAccountDeleted(): void;
}

/** Owns one rider's connection and storage, from sign-in or launch until sign-out. */
export class RiderSession {
  readonly rider: Rider;
  readonly storage: RiderStorage;
  readonly deletionMarker: DeletionMarker;
  private readonly client: AuthorizedClient;
  private readonly api: RiderApi;
  private isAccountDeleted = false;

  constructor(private readonly options: RiderSessionOptions) {
    const { services, identity, api, sendRequest, tokenStore } = options;
    this.storage = new RiderStorage(services, identity.id);
    this.deletionMarker = new DeletionMarker(
      services.keyValueStore,
      identity.id,
    );
    this.client = new AuthorizedClient({
      riderId: identity.id,
      api,
      sendRequest,
      tokenStore,
      onRefreshed: () => this.deletionMarker.clearMarker(),
      onExpired: (cause) => this.handleExpiry(cause),
    });
    this.api = createRiderApi((config) => this.client.sendRequest(config));
    const context = {
      api: this.api,
      clock: services.clock,
      queue: new SyncQueue(this.storage),
      storage: this.storage,
    };
    this.rider = createRider(identity, context, options.deviceStatus);
  }

  async open(): Promise<void> {
    await Promise.all([
      this.deletionMarker.loadMarker(),
      this.rider.sync.loadLocalData(),
    ]);
  }

  /** Aborts the rider's requests, and resolves when their last write has finished. */
  close(): Promise<void> {
    this.rider.sync.stopSyncing();
    this.client.close();
    return this.storage.close();
  }

  /** Resolves once the server has deleted the account, by this call or an earlier one. */
  async deleteServerAccount(): Promise<void> {
    try {
      // With a new refresh token, a later refusal of it cannot be an ordinary expiry.
      await this.client.refreshTokens();
      await this.deletionMarker.setMarker();
      await this.api.deleteAccount();
    } catch (error) {
      if (this.isAccountDeleted) return;
      // The outcome is unknown. Sync retries until it reaches the server, which reveals it.
      if (this.deletionMarker.isSet) void this.rider.sync.syncNow();
      throw error;
    }
  }

  private handleExpiry(cause: ExpiryCause): void {
    this.rider.sync.stopSyncing();
    if (cause === "refresh_refused" && this.deletionMarker.isSet) {
      this.isAccountDeleted = true;
      this.options.onAccountDeleted();
    } else {
      this.options.onExpired();
    }
  }
}
