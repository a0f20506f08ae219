import { randomUUID } from "node:crypto";

const RIDE_PAGE_SIZE = 20;
const UNIX_EPOCH = new Date(0).toISOString();

/** An error response of the fake API. */
export class FakeHttpError extends Error {
  constructor(
    readonly status,
    readonly code,
    readonly current = undefined,
  ) {
    super(code);
  }
}

/** One rider's rows in the fake API, with the server's rules for merging them. */
export class FakeAccount {
  readonly rides = new Map();
  readonly badges = new Map();
  readonly progress = new Map();
  profile;
  // Ids of rides and tombstones, in order of revision.
  private readonly revisionsByRideId = new Map();
  private lastRevision = 0;

  constructor(email) {
    this.profile = {
      user_id: randomUUID(),
      email,
      weight_kg: null,
      ability: null,
      units: "km",
      weekly_goal_m: null,
      created_at: new Date().toISOString(),
      updated_at: UNIX_EPOCH,
    };
  }

  updateProfile(update) {
    if (isNewer(update, this.profile)) {
      this.profile = { ...this.profile, ...update };
    }
    return this.profile;
  }

  /** Tests call this to add a ride as another phone would. */
  upsertRide(newRide) {
    const ride = { updated_at: newRide.ended_at, ...newRide };
    const stored = this.rides.get(ride.id);
    if (!stored && this.revisionsByRideId.has(ride.id)) {
      throw new FakeHttpError(410, "ride_deleted");
    }
    if (stored && !isNewer(ride, stored)) return stored;
    this.rides.set(ride.id, ride);
    this.addRevision(ride.id);
    return ride;
  }

  deleteRide(rideId) {
    this.rides.delete(rideId);
    this.addRevision(rideId);
  }

  listRides(since) {
    const changes = [...this.revisionsByRideId]
      .filter(([, revision]) => revision > since)
      .slice(0, RIDE_PAGE_SIZE);
    const rideIds = changes.map(([rideId]) => rideId);
    const cursor = changes.at(-1)?.[1] ?? since;
    return {
      rides: rideIds.flatMap((rideId) => this.rides.get(rideId) ?? []),
      deleted_ids: rideIds.filter((rideId) => !this.rides.has(rideId)),
      cursor,
      has_more: cursor < this.lastRevision,
    };
  }

  mergeBadges(badges) {
    for (const badge of badges) {
      const stored = this.badges.get(badge.badge_id);
      if (!stored || badge.earned_at < stored.earned_at) {
        this.badges.set(badge.badge_id, badge);
      }
    }
    return [...this.badges.values()];
  }

  mergeProgress(progress) {
    const stored = this.progress.get(progress.lesson_id) ?? progress;
    const merged = {
      lesson_id: progress.lesson_id,
      completed_at: [stored.completed_at, progress.completed_at].sort()[0],
      best_score: Math.max(stored.best_score, progress.best_score),
    };
    this.progress.set(merged.lesson_id, merged);
    return merged;
  }

  private addRevision(rideId) {
    this.lastRevision += 1;
    this.revisionsByRideId.delete(rideId);
    this.revisionsByRideId.set(rideId, this.lastRevision);
  }
}

/** Throws a 409 if `update` is older than `stored`. */
function isNewer(update, stored) {
  if (update.updated_at < stored.updated_at) {
    throw new FakeHttpError(409, "conflict", stored);
  }
  return update.updated_at > stored.updated_at;
}
