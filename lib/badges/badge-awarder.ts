import type { StoreApi } from "zustand/vanilla";

import type { Badge } from "@/lib/api/types";
import type { Rider } from "@/lib/auth/rider";
import type { SessionManager } from "@/lib/auth/session-manager";
import type { ContentState, ContentStore } from "@/lib/content/content-store";
import { ignoreError } from "@/lib/ignore-error";
import type { Course } from "@/lib/learning/course";
import type { Clock, Unsubscribe } from "@/lib/services";
import { countUnsentRides } from "@/lib/sync/sync-queue";
import { createTimestamp } from "@/lib/sync/timestamps";
import type { UsageCounter } from "@/lib/usage/usage-counter";

import { type BadgeInputs, evaluateBadges } from "./badge-evaluation";
import type { Celebration } from "./celebration";

interface AwarderDependencies {
  badgeDefinitions: ContentStore<Badge[]>;
  celebration: Celebration;
  clock: Clock;
  course: ContentStore<Course>;
  session: SessionManager;
  usage: UsageCounter;
}

function evaluateBadgeIds(inputs: BadgeInputs): string[] {
  return evaluateBadges(inputs).map(({ id }) => id);
}

/** Awards one rider's badges, from sign-in or launch until sign-out. */
class BadgeAwarder {
  private readonly startedAt: string;

  constructor(
    private readonly rider: Rider,
    private readonly dependencies: AwarderDependencies,
  ) {
    this.startedAt = createTimestamp(dependencies.clock);
  }

  startAwarding(): Unsubscribe {
    const { rides, lessonProgress, sync } = this.rider;
    const subscriptions = [
      rides.store.subscribe(() => this.handleRideChange()),
      lessonProgress.store.subscribe(() => this.awardBadges()),
      sync.subscribeToPulls(({ isFirstPull }) =>
        this.awardBadges({ isFirstDownload: isFirstPull }),
      ),
      this.subscribeToContent(this.dependencies.badgeDefinitions.store),
      this.subscribeToContent(this.dependencies.course.store),
    ];
    // The previous process may have been killed between a save and its award.
    void this.awardBadges();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private subscribeToContent<Content>(
    store: StoreApi<ContentState<Content>>,
  ): Unsubscribe {
    return store.subscribe((_, previous) =>
      this.awardBadges({ isFirstDownload: previous.content === null }),
    );
  }

  private handleRideChange(): void {
    const { store, queue } = this.rider.sync;
    // A pull adds rides before it removes deleted ones, so only a local change counts before it ends.
    const hasLocalChange = countUnsentRides(queue.store.getState()) > 0;
    if (hasLocalChange || !store.getState().isPulling) void this.awardBadges();
  }

  /** Never rejects. After a phone's first download, badges for earlier activity are awarded silently. */
  private async awardBadges({ isFirstDownload = false } = {}): Promise<void> {
    const { id: riderId, earnedBadges, sync } = this.rider;
    // Until then, the phone does not know which badges the rider already has.
    if (!sync.store.getState().hasCompletedFirstPull) return;
    const badgeIds = evaluateBadgeIds(this.readInputs());
    if (badgeIds.length === 0) return;
    const silentIds = isFirstDownload
      ? evaluateBadgeIds(this.readInputsBeforeStart())
      : [];

    // With full storage, the next evaluation tries again.
    const awarded = await earnedBadges.awardBadges(badgeIds).catch(ignoreError);
    const awardedIds = awarded?.map(({ badge_id }) => badge_id) ?? [];

    const { celebration, usage } = this.dependencies;
    awardedIds.forEach(() => usage.countEvent("badge_earned"));
    await celebration.addBadges(
      riderId,
      awardedIds.filter((id) => !silentIds.includes(id)),
    );
  }

  private readInputs(): BadgeInputs {
    const { badgeDefinitions, course } = this.dependencies;
    return {
      badges: badgeDefinitions.store.getState().content ?? [],
      lessons: course.store.getState().content?.lessons ?? [],
      rides: this.rider.rides.store.getState().summaries,
      lessonProgress: this.rider.lessonProgress.store.getState().records,
      earnedBadges: this.rider.earnedBadges.store.getState().records,
    };
  }

  private readInputsBeforeStart(): BadgeInputs {
    const inputs = this.readInputs();
    const { summaries } = this.rider.rides.store.getState();
    return {
      ...inputs,
      rides: summaries.filter(({ updated_at }) => updated_at < this.startedAt),
      lessonProgress: new Map(
        Array.from(inputs.lessonProgress).filter(
          ([, { completed_at }]) => completed_at < this.startedAt,
        ),
      ),
    };
  }
}

/** Evaluates badges at launch, and after a save, a delete, a lesson, a pull and a refresh of the content. */
export async function startAwardingBadges(
  dependencies: AwarderDependencies,
): Promise<void> {
  const { badgeDefinitions, course, session } = dependencies;
  await Promise.all([badgeDefinitions.ready, course.ready]);
  session.subscribeToRider((rider) =>
    rider ? new BadgeAwarder(rider, dependencies).startAwarding() : undefined,
  );
}
