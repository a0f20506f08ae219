import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import type { PlatformSignInRequest, TokenResponse } from "@/lib/api/types";
import { ignoreError } from "@/lib/ignore-error";
import type { KeyValueStore, Unsubscribe } from "@/lib/services";
import { parseStoredJson } from "@/lib/storage/parse-stored-json";
import { getDevicePath } from "@/lib/storage/storage-paths";

import type { Rider, RiderIdentity } from "./rider";
import { RiderSession, type SessionDependencies } from "./rider-session";
import { TokenStore } from "./token-store";

export interface SessionState {
  /** Null for a guest. A rider's local data is loaded before they appear here. */
  rider: Rider | null;
  /** True if the rider must sign in again to sync. Everything local still works. */
  isExpired: boolean;
}

type RiderListener = (rider: Rider | null) => Unsubscribe | void;
type DeletionListener = (riderId: string) => Promise<void> | void;

// The identity is not in the keychain, which can be locked during a background launch.
const IDENTITY_KEY = getDevicePath("signed-in-rider");

/** Decides who is signed in. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({
    rider: null,
    isExpired: false,
  }));
  /** Resolves when `store` holds the rider of the previous launch. It waits for no network or keychain. */
  readonly ready: Promise<void>;
  /** True if launch could not read who is signed in, so that an apparent guest may be a rider. */
  hasReadError = false;

  // Serializes launch, sign-in, sign-out and erasure.
  private readonly transitionLock = new Mutex();
  private readonly deletionListeners = new Set<DeletionListener>();
  private readonly keyValueStore: KeyValueStore;
  private readonly tokenStore: TokenStore;
  private session: RiderSession | null = null;

  constructor(private readonly dependencies: SessionDependencies) {
    this.keyValueStore = dependencies.services.keyValueStore;
    this.tokenStore = new TokenStore(dependencies.services.secureStore);
    this.ready = this.transitionLock.runExclusive(() => this.restoreSession());
  }

  async signInWithEmailCode(email: string, code: string): Promise<void> {
    const tokens = await this.dependencies.api.verifyEmailCode(email, code);
    await this.transitionLock.runExclusive(() => this.startSession(tokens));
  }

  async signInWithPlatform(request: PlatformSignInRequest): Promise<void> {
    const tokens = await this.dependencies.api.verifyPlatformToken(request);
    await this.transitionLock.runExclusive(() => this.startSession(tokens));
  }

  /** Works offline. The rider's data stays on the phone, and unsent changes upload when they return. */
  signOut(): Promise<void> {
    return this.transitionLock.runExclusive(async () => {
      await this.keyValueStore.removeItem(IDENTITY_KEY);
      await this.closeSession();
      await this.discardTokens();
    });
  }

  /** Deletes the account on the server, then its data on the phone. After a rejection, it is safe to call again. */
  async deleteAccount(): Promise<void> {
    const { session } = this;
    if (!session) return;
    await session.deleteServerAccount();
    await this.eraseRider(session);
  }

  /** Calls `listener` now and on each change of rider, after the cleanup function that it last returned. */
  subscribeToRider(listener: RiderListener): void {
    let cleanUp = listener(this.store.getState().rider);
    this.store.subscribe(({ rider }, previous) => {
      if (rider === previous.rider) return;
      cleanUp?.();
      cleanUp = listener(rider);
    });
  }

  /** `listener` is awaited before the rider's keys and files are erased. It must stop writing them. */
  subscribeToAccountDeletion(listener: DeletionListener): void {
    this.deletionListeners.add(listener);
  }

  private async restoreSession(): Promise<void> {
    let identityText;
    try {
      identityText = await this.keyValueStore.getItem(IDENTITY_KEY);
    } catch {
      // The app opens for a guest, and keeps the tokens for a launch that can read the identity.
      this.hasReadError = true;
      return;
    }
    const identity = parseStoredJson<RiderIdentity>(identityText);
    if (identity?.id) {
      this.publishSession(await this.openSession(identity));
    } else {
      // The keychain survives a reinstall, so it may hold a previous installation's tokens.
      void this.discardTokens();
    }
  }

  private async startSession(tokens: TokenResponse): Promise<void> {
    const identity = { id: tokens.user_id, email: tokens.email };
    await this.tokenStore.writeTokens(tokens);
    await this.keyValueStore.setItem(IDENTITY_KEY, JSON.stringify(identity));

    let { session } = this;
    if (session?.rider.id !== identity.id) {
      await this.closeSession();
      session = await this.openSession(identity);
      // The first screen after sign-in must distinguish a new rider from a returning one.
      await session.rider.profile.pullPage().catch(ignoreError);
    }
    await session.deletionMarker.clearMarker();
    this.publishSession(session);
  }

  private async openSession(identity: RiderIdentity): Promise<RiderSession> {
    const session: RiderSession = new RiderSession({
      ...this.dependencies,
      identity,
      tokenStore: this.tokenStore,
      onExpired: () => {
        if (this.session === session) this.store.setState({ isExpired: true });
      },
      // After a failure, the deletion marker repeats the erasure on the next launch.
      onAccountDeleted: () => void this.eraseRider(session).catch(ignoreError),
    });
    await session.open();
    this.session = session;
    return session;
  }

  private publishSession({ rider }: RiderSession): void {
    this.hasReadError = false;
    this.store.setState({ rider, isExpired: false });
    rider.sync.startSyncing();
  }

  private async closeSession(): Promise<void> {
    const { session } = this;
    if (!session) return;
    this.session = null;
    this.store.setState({ rider: null, isExpired: false });
    await session.close();
  }

  private eraseRider(session: RiderSession): Promise<void> {
    const riderId = session.rider.id;
    return this.transitionLock.runExclusive(async () => {
      // The rider may have signed out, and another in, since the request was sent.
      const isSignedIn = this.session?.rider.id === riderId;
      if (isSignedIn) await this.closeSession();
      await Promise.allSettled(
        Array.from(this.deletionListeners, async (listener) =>
          listener(riderId),
        ),
      );
      await session.storage.eraseAll();
      if (isSignedIn) {
        await this.keyValueStore.removeItem(IDENTITY_KEY);
        await this.discardTokens();
      }
      await session.deletionMarker.clearMarker();
    });
  }

  /** Best-effort: a launch with no rider tries the keychain again, and an unrevoked token expires. */
  private async discardTokens(): Promise<void> {
    const tokens = await this.tokenStore.removeTokens().catch(ignoreError);
    if (!tokens) return;
    this.dependencies.api.revokeTokens(tokens.refresh_token).catch(ignoreError);
  }
}
