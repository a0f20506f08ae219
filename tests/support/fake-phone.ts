import { FakeBooleanSource } from "@/dev/fakes/fake-boolean-source";
import { FakeFileStore } from "@/dev/fakes/fake-file-store";
import { FakeKeyValueStore } from "@/dev/fakes/fake-key-value-store";
import { createAppCore } from "@/lib/app-core";
import { getSyncState, listEntries } from "@/lib/sync/sync-queue";

import { createFakeServices } from "./create-fake-services";
import { FAKE_EMAIL, FakeApi } from "./fake-api";
import { failRequest } from "./fake-network";

const WRITE_METHOD_PATTERN = /set|write|remove/i;

function suspendForever() {
  return new Promise(() => {});
}

/** A phone whose storage outlives the app's process. `api` is a FakeApi, or the `http` of a real server. */
export class FakePhone {
  readonly keyValueStore = new FakeKeyValueStore();
  readonly secureStore = new FakeKeyValueStore();
  readonly fileStore = new FakeFileStore();
  clockOffsetMs = 0;
  isOnline = true;
  core;
  services;
  private process = { isAlive: false };
  private scheduledKill = null;

  constructor(readonly api = new FakeApi()) {}

  get session() {
    return this.core.session.store.getState();
  }

  get rider() {
    return this.session.rider;
  }

  get summaries() {
    return this.rider.rides.store.getState().summaries;
  }

  get queueEntries() {
    return listEntries(this.rider.sync.queue.store.getState());
  }

  getRideSyncState(id) {
    const queueState = this.rider.sync.queue.store.getState();
    return getSyncState(queueState, { kind: "ride", id });
  }

  /** Kills the running process, with no shutdown hook, and starts another. */
  async launchApp() {
    this.process.isAlive = false;
    this.process = { isAlive: true };
    this.scheduledKill = null;
    this.services = this.createProcessServices(this.process);
    this.core = createAppCore(this.services);
    await this.core.ready;
  }

  /** Signs in with a test login, and waits for one sync. */
  async signIn(email = FAKE_EMAIL) {
    const request = { provider: "google", id_token: `dev:${email}` };
    await this.core.session.signInWithPlatform(request);
    await this.syncNow();
  }

  syncNow() {
    return this.rider.sync.syncNow();
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.services.connectivity.setValue(isOnline);
  }

  /** Allows `writeCount` more storage writes, then kills the process at the next one and resolves. */
  killAfterWrites(writeCount) {
    return new Promise((onKilled) => {
      this.scheduledKill = { writeCount, onKilled };
    });
  }

  private createProcessServices(process) {
    return createFakeServices({
      clock: { getTimeMs: () => Date.now() + this.clockOffsetMs },
      connectivity: new FakeBooleanSource(this.isOnline),
      keyValueStore: this.bindToProcess(this.keyValueStore, process),
      secureStore: this.bindToProcess(this.secureStore, process),
      fileStore: this.bindToProcess(this.fileStore, process),
      http: {
        baseURL: this.api.baseURL,
        adapter: (config) => {
          if (!process.isAlive) return suspendForever();
          if (!this.isOnline) return failRequest(config, "unreachable");
          return this.api.adapter(config);
        },
      },
    });
  }

  /** Returns a proxy of `store` whose calls never settle once `process` is dead. */
  private bindToProcess(store, process) {
    const callMethod = (name, parameters) => {
      if (process.isAlive && WRITE_METHOD_PATTERN.test(name)) this.countWrite();
      return process.isAlive ? store[name](...parameters) : suspendForever();
    };
    return new Proxy(store, {
      get:
        (_, name) =>
        (...parameters) =>
          callMethod(name, parameters),
    });
  }

  private countWrite() {
    if (!this.scheduledKill) return;
    if (this.scheduledKill.writeCount === 0) {
      this.process.isAlive = false;
      this.scheduledKill.onKilled();
    }
    this.scheduledKill.writeCount -= 1;
  }
}

export async function createSignedInPhone(
  api = new FakeApi(),
  email = FAKE_EMAIL,
) {
  const phone = new FakePhone(api);
  await phone.launchApp();
  await phone.signIn(email);
  return phone;
}
