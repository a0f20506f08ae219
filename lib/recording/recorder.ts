import { createStore, type StoreApi } from "zustand/vanilla";

import type { Rider } from "@/lib/auth/rider";
import type { SessionManager } from "@/lib/auth/session-manager";
import type { DeviceStatusStore } from "@/lib/device/device-status-store";
import type { RouteAttachment } from "@/lib/guidance/route-attachment";
import { ignoreError } from "@/lib/ignore-error";
import type { LocationFix } from "@/lib/location/location-fix";
import { isLongEnoughToSave } from "@/lib/rides/ride-metrics";
import type { DeviceServices } from "@/lib/services";
import type { UsageCounter } from "@/lib/usage/usage-counter";

import { OpenRide } from "./open-ride";
import {
  IDLE_STATE,
  isRideInProgress,
  type RecorderState,
} from "./recorder-state";
import type { RideDraft } from "./ride-draft";
import { listRideLogs, RideLog } from "./ride-log";
import type { RiderMotion } from "./track-builder";

interface RecorderDependencies {
  services: Pick<
    DeviceServices,
    "clock" | "createUuid" | "keyValueStore" | "location"
  >;
  deviceStatus: DeviceStatusStore;
  session: SessionManager;
  routeAttachment: RouteAttachment;
  usage: Pick<UsageCounter, "countEvent">;
}

type MotionListener = (motions: readonly RiderMotion[]) => void;

/** Records the signed-in rider's ride, in the foreground and the background. Only saving and uploading can reject. */
export class Recorder {
  readonly store: StoreApi<RecorderState> = createStore(() => IDLE_STATE);
  /** Resolves when `store` holds any ride that the previous process left. */
  readonly ready: Promise<void>;

  private readonly services: RecorderDependencies["services"];
  private readonly motionListeners = new Set<MotionListener>();
  private rider: Rider | null = null;
  private ride: OpenRide | null = null;
  private riderChange = Promise.resolve();
  private hasReadError = false;

  constructor(private readonly dependencies: RecorderDependencies) {
    const { services, session } = dependencies;
    this.services = services;
    services.location.setTrackingHandler((fixes) => this.receiveFixes(fixes));
    session.subscribeToRider((rider) => {
      this.riderChange = this.changeRider(rider);
      // The calories of a draft follow the rider's weight until it is saved.
      return rider?.profile.store.subscribe(() => this.refreshState());
    });
    session.subscribeToAccountDeletion(() => this.riderChange);
    this.ready = session.ready.then(() => this.riderChange);
  }

  async startRide(): Promise<void> {
    const { rider } = this;
    if (!rider || this.store.getState().status !== "idle") return;
    const { clock, createUuid, keyValueStore } = this.services;
    const startedAtMs = clock.getTimeMs();
    this.store.setState({ status: "starting" });

    await this.riderChange;
    const isTracking = await this.startTracking();
    if (this.ride || this.rider !== rider) return;
    if (!isTracking) return this.store.setState({ status: "idle" });

    this.ride = OpenRide.createRide(
      new RideLog(keyValueStore, rider.id, createUuid()),
      clock,
      startedAtMs,
    );
    this.dependencies.usage.countEvent("ride_started");
    await this.commitChanges();
  }

  async pauseRide(): Promise<void> {
    this.ride?.pauseRide();
    await this.commitChanges();
  }

  /** Ends a pause or answers the recovery prompt. A registered task can be silent, so updates always restart. */
  async resumeRide(): Promise<void> {
    if (!this.ride || !isRideInProgress(this.ride.status)) return;
    this.ride.resumeRide();
    await Promise.all([this.commitChanges(), this.startTracking()]);
  }

  async finishRide(): Promise<void> {
    if (!this.ride || !isRideInProgress(this.ride.status)) return;
    this.ride.finishRide(
      this.dependencies.routeAttachment.store.getState().route,
    );
    await Promise.all([this.commitChanges(), this.stopTracking()]);
  }

  async setDraftTitle(title: string): Promise<void> {
    this.ride?.setTitle(title);
    await this.commitChanges();
  }

  /** Rejects, and keeps the draft, if the ride is too short, its title is invalid or storage is full. */
  saveRide(): Promise<void> {
    return this.submitDraft((rider, draft) => rider.rides.saveRide(draft));
  }

  /** Sends the draft straight to the server, for when storage is full. Rejects, and keeps the draft, on failure. */
  uploadRide(): Promise<void> {
    return this.submitDraft((rider, draft) =>
      rider.rides.uploadUnsavedRide(draft),
    );
  }

  async discardRide(): Promise<void> {
    const { draft } = this.store.getState();
    if (draft) await this.closeDraft(draft);
  }

  /** Brings the figures that depend on the clock up to date. */
  refreshState(): void {
    if (!this.ride || !this.rider) return;
    this.store.setState(
      this.ride.getSnapshot(
        this.rider.profile.store.getState().profile.weight_kg,
      ),
    );
  }

  /** Calls `listener` with the accepted fixes of each batch. */
  subscribeToMotion(listener: MotionListener): void {
    this.motionListeners.add(listener);
  }

  private async receiveFixes(fixes: readonly LocationFix[]): Promise<void> {
    await this.ready;
    await this.riderChange;
    if (this.hasReadError && !this.ride) await this.recoverRide();

    const { ride } = this;
    if (ride) {
      const motions = ride.addFixes(fixes);
      const commit = this.commitChanges();
      if (motions.length > 0)
        this.motionListeners.forEach((listener) => listener(motions));
      await commit;
    }
    if (!this.needsTracking()) await this.stopTracking();
  }

  private needsTracking(): boolean {
    if (this.ride) return this.ride.needsTracking();
    // After a failed read, a ride may be in progress although none is loaded.
    return (
      this.hasReadError ||
      this.dependencies.session.hasReadError ||
      this.store.getState().status === "starting"
    );
  }

  /** The previous rider's ride stays stored, and is recovered when they sign in again. */
  private async changeRider(rider: Rider | null): Promise<void> {
    const previousRide = this.ride;
    this.rider = rider;
    this.clearRide();
    if (previousRide)
      await Promise.all([previousRide.log.closeLog(), this.stopTracking()]);
    await this.recoverRide();
  }

  private async recoverRide(): Promise<void> {
    const { rider } = this;
    try {
      const ride = rider && (await this.loadUnsavedRide(rider));
      if (this.rider === rider) this.ride ??= ride;
      this.hasReadError = false;
    } catch {
      this.hasReadError = true;
    }
    this.refreshState();
  }

  private async loadUnsavedRide(rider: Rider): Promise<OpenRide | null> {
    const { clock, keyValueStore } = this.services;
    const { deviceStatus } = this.dependencies;
    const { summaries } = rider.rides.store.getState();
    for (const log of await listRideLogs(keyValueStore, rider.id)) {
      // A kill between the writes of Save leaves the log of a saved ride.
      const isSaved = summaries.some(({ id }) => id === log.rideId);
      const ride = isSaved
        ? null
        : await OpenRide.recoverRide(log, clock, deviceStatus.getState());
      if (ride) return ride;
      await log.removeLog();
    }
    return null;
  }

  private async submitDraft(
    submit: (rider: Rider, draft: RideDraft) => Promise<void>,
  ): Promise<void> {
    const { rider, ride } = this;
    const { draft } = this.store.getState();
    if (!rider || !draft) return;
    if (!isLongEnoughToSave(draft)) {
      throw new RangeError(
        `distance_m=${draft.distance_m} or moving_seconds=${draft.moving_seconds} is below the minimum`,
      );
    }
    await submit(rider, draft);
    if (this.ride !== ride) return;
    this.dependencies.usage.countEvent("ride_saved");
    await this.closeDraft(draft);
  }

  private async closeDraft(draft: RideDraft): Promise<void> {
    const removal = this.ride?.log.removeLog();
    this.clearRide();
    // After a ride that is too short to save, the route stays for another attempt.
    if (isLongEnoughToSave(draft))
      await this.dependencies.routeAttachment.detachRoute();
    await removal;
  }

  private clearRide(): void {
    this.ride = null;
    this.store.setState(IDLE_STATE);
  }

  /** Publishes the ride at once, and again if storing it starts or stops failing. */
  private async commitChanges(): Promise<void> {
    const log = this.ride?.log;
    const write = log?.flushEntries();
    this.refreshState();
    await write;
    if (log?.hasWriteError !== this.store.getState().hasStorageError)
      this.refreshState();
  }

  private async startTracking(): Promise<boolean> {
    this.store.setState({ hasStartError: false });
    try {
      await this.services.location.startTracking();
      return true;
    } catch {
      this.store.setState({ hasStartError: true });
      return false;
    }
  }

  /** After a failure, the next batch of fixes tries again. */
  private async stopTracking(): Promise<void> {
    await this.services.location.stopTracking().catch(ignoreError);
  }
}
