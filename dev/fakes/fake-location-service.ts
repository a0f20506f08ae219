import type { LocationFix } from "@/lib/location/location-fix";
import {
  canLocate,
  type LocationPermission,
  type LocationService,
  type TrackingHandler,
} from "@/lib/location/location-service";
import type { Unsubscribe } from "@/lib/services";

export class FakeLocationService implements LocationService {
  /** The rider's answer to the system prompt. */
  permissionAfterRequest: LocationPermission = "always";
  requestCount = 0;
  isTracking = false;
  /** While set, `startTracking` rejects with it. */
  startError: Error | null = null;
  readonly watchers = new Set<(fix: LocationFix) => void>();

  private trackingHandler: TrackingHandler | null = null;

  constructor(private permission: LocationPermission = "always") {}

  /** The app sees the change when it next enters the foreground. */
  setPermission(permission: LocationPermission): void {
    this.permission = permission;
  }

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    this.requestCount += 1;
    if (this.permission === "not-asked")
      this.setPermission(this.permissionAfterRequest);
  }

  async requestBackgroundPermission(): Promise<void> {
    this.requestCount += 1;
    if (this.permission === "while-using")
      this.setPermission(this.permissionAfterRequest);
  }

  watchPosition(listener: (fix: LocationFix) => void): Unsubscribe {
    this.watchers.add(listener);
    return () => this.watchers.delete(listener);
  }

  setTrackingHandler(handler: TrackingHandler): void {
    this.trackingHandler = handler;
  }

  async startTracking(): Promise<void> {
    if (this.startError) throw this.startError;
    if (!canLocate(this.permission))
      throw new Error(`Cannot track with permission=${this.permission}`);
    this.isTracking = true;
  }

  async stopTracking(): Promise<void> {
    this.isTracking = false;
  }

  notifyWatchers(fix: LocationFix): void {
    this.watchers.forEach((listener) => listener(fix));
  }

  /** Gives the last of `fixes` to the watchers and, while tracking, the whole batch to the tracking handler. */
  async deliverFixes(fixes: readonly LocationFix[]): Promise<void> {
    const lastFix = fixes.at(-1);
    if (lastFix) this.notifyWatchers(lastFix);
    if (this.isTracking) await this.trackingHandler?.(fixes);
  }
}
