import { createStore, type StoreApi } from "zustand/vanilla";

import type { PublicApi } from "@/lib/api/public-api";
import type { SessionManager } from "@/lib/auth/session-manager";
import type { DeviceStatusStore } from "@/lib/device/device-status-store";
import { toLatLon } from "@/lib/geo/coordinates";
import { i18n } from "@/lib/i18n";
import { ignoreError } from "@/lib/ignore-error";
import type { Recorder } from "@/lib/recording/recorder";
import { isRideInProgress } from "@/lib/recording/recorder-state";
import type { RiderMotion } from "@/lib/recording/track-builder";
import { selectOptionForAbility } from "@/lib/routes/select-option";
import type { DeviceServices } from "@/lib/services";
import type { SettingsStore } from "@/lib/settings/settings-store";

import { RouteAnnouncer } from "./route-announcer";
import type { AttachedRoute, RouteAttachment } from "./route-attachment";
import { type RouteProgress, RouteTracker } from "./route-tracker";

export interface GuidanceState {
  /** Null unless a ride with a route is in progress. */
  progress: RouteProgress | null;
  rerouteStatus: "idle" | "loading" | "failed";
}

interface GuidanceDependencies {
  services: Pick<DeviceServices, "haptics" | "speech">;
  api: PublicApi;
  deviceStatus: DeviceStatusStore;
  recorder: Recorder;
  routeAttachment: RouteAttachment;
  session: SessionManager;
  settings: SettingsStore;
}

interface ActiveRoute {
  route: AttachedRoute;
  tracker: RouteTracker;
  announcer: RouteAnnouncer;
  /** The time since Start of the first fix that `tracker` has followed. */
  firstMotionMs?: number;
}

const AUTO_REROUTE_DELAY_MS = 20_000;
const PROGRESS_SAVE_INTERVAL_METERS = 100;
// With no screen, Android restarts the runtime every few seconds, and each one would start the same prompt.
const RECOVERY_SPEECH_DELAY_MS = 10_000;

function createActiveRoute(
  route: AttachedRoute,
  storedProgressMeters: number | null,
): ActiveRoute {
  const tracker = new RouteTracker(route.option, storedProgressMeters);
  const announcer = new RouteAnnouncer(route, tracker.getProgress().status);
  return { route, tracker, announcer };
}

/** Guides a ride along the attached route. Fixes drive it, so it needs no screen and no timer. */
export class Guidance {
  readonly store: StoreApi<GuidanceState> = createStore<GuidanceState>(() => ({
    progress: null,
    rerouteStatus: "idle",
  }));

  private activeRoute: ActiveRoute | null = null;
  private autoRerouteAtMs: number | null = null;

  constructor(private readonly dependencies: GuidanceDependencies) {
    const { recorder, routeAttachment, services, settings } = dependencies;
    recorder.store.subscribe(() => this.updateActiveRoute());
    routeAttachment.store.subscribe(() => this.updateActiveRoute());
    recorder.subscribeToMotion((motions) => this.followMotions(motions));
    settings.subscribe(({ isVoiceEnabled }, previous) => {
      if (previous.isVoiceEnabled && !isVoiceEnabled)
        services.speech.stopSpeaking();
    });
  }

  /** Replaces the route with one from the current position that is no more demanding. Never rejects. */
  async reroute(): Promise<void> {
    const { api, recorder, routeAttachment } = this.dependencies;
    const { activeRoute } = this;
    const { position } = recorder.store.getState();
    if (
      !activeRoute ||
      !position ||
      this.store.getState().rerouteStatus === "loading"
    )
      return;

    this.store.setState({ rerouteStatus: "loading" });
    const { geometry, suited_to } = activeRoute.route.option;
    const options = await api
      .findRoutes({
        from: position,
        to: toLatLon(geometry.coordinates.at(-1)!),
      })
      .catch(ignoreError);
    if (
      this.activeRoute !== activeRoute ||
      this.store.getState().rerouteStatus !== "loading"
    )
      return;

    const option = selectOptionForAbility(options ?? [], suited_to);
    if (!option) return this.store.setState({ rerouteStatus: "failed" });
    const write = routeAttachment.attachRoute({ ...activeRoute.route, option });
    this.speakText(i18n.t("guidance.speech.rerouted"));
    await write;
  }

  private updateActiveRoute(): void {
    const { recorder, routeAttachment, services } = this.dependencies;
    const route = isRideInProgress(recorder.store.getState().status)
      ? routeAttachment.store.getState().route
      : null;
    if (route === (this.activeRoute?.route ?? null)) return;

    if (this.activeRoute) services.speech.stopSpeaking();
    const progressMeters = recorder.store.getState().isRecovered
      ? routeAttachment.getStoredProgressMeters()
      : null;
    this.activeRoute = route && createActiveRoute(route, progressMeters);
    this.autoRerouteAtMs = null;
    this.store.setState({
      progress: this.activeRoute?.tracker.getProgress() ?? null,
      rerouteStatus: "idle",
    });
  }

  /** Only the last fix of a batch is announced: the turns before it have passed. */
  private followMotions(motions: readonly RiderMotion[]): void {
    const lastMotion = motions.at(-1);
    if (!this.activeRoute || !lastMotion) return;
    const { tracker } = this.activeRoute;
    for (const motion of motions) tracker.addMotion(motion);

    const progress = tracker.getProgress();
    this.publishProgress(progress);
    this.announceProgress(this.activeRoute, progress, lastMotion);

    if (progress.status === "off-route") this.rerouteWhenDue(lastMotion);
    else this.autoRerouteAtMs = null;
  }

  private announceProgress(
    activeRoute: ActiveRoute,
    progress: RouteProgress,
    { timeOffsetMs, speedKmh }: RiderMotion,
  ): void {
    const { recorder, session } = this.dependencies;
    activeRoute.firstMotionMs ??= timeOffsetMs;
    if (
      recorder.store.getState().isRecovered &&
      timeOffsetMs - activeRoute.firstMotionMs < RECOVERY_SPEECH_DELAY_MS
    )
      return;

    const { rider } = session.store.getState();
    const units = rider?.profile.store.getState().profile.units ?? "km";
    const text = activeRoute.announcer.takeAnnouncement(
      progress,
      speedKmh,
      units,
    );
    if (text) this.speakText(text);
  }

  private publishProgress(progress: RouteProgress): void {
    const { routeAttachment, services } = this.dependencies;
    const hasNewStatus =
      progress.status !== this.store.getState().progress?.status;
    const unsavedMeters =
      progress.progressMeters -
      (routeAttachment.getStoredProgressMeters() ?? 0);
    if (hasNewStatus || unsavedMeters >= PROGRESS_SAVE_INTERVAL_METERS) {
      void routeAttachment.saveProgress(progress.progressMeters);
    }
    if (!hasNewStatus) return this.store.setState({ progress });

    if (progress.status === "off-route")
      services.haptics.playFeedback("warning");
    if (progress.status === "arrived") services.haptics.playFeedback("success");
    // Resetting the reroute status also discards a response that arrives after the rider has rejoined.
    this.store.setState({ progress, rerouteStatus: "idle" });
  }

  /** A rider may not hold the phone, so rerouting needs no tap. It waits while they are stopped. */
  private rerouteWhenDue({ timeOffsetMs, speedKmh }: RiderMotion): void {
    this.autoRerouteAtMs ??= timeOffsetMs + AUTO_REROUTE_DELAY_MS;
    if (
      timeOffsetMs < this.autoRerouteAtMs ||
      speedKmh === 0 ||
      !this.dependencies.deviceStatus.getState().isOnline
    )
      return;
    this.autoRerouteAtMs = null;
    void this.reroute();
  }

  private speakText(text: string): void {
    const { services, settings } = this.dependencies;
    if (settings.getState().isVoiceEnabled) services.speech.speakText(text);
  }
}
