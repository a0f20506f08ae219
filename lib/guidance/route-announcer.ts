import type { Maneuver } from "@/lib/api/types";
import { METERS_PER_FOOT, type Units } from "@/lib/format/measurements";
import { i18n } from "@/lib/i18n";

import { describeManeuver } from "./maneuver-text";
import type { AttachedRoute } from "./route-attachment";
import type { RouteProgress, RouteStatus } from "./route-tracker";

const TURN_PROMPT_METERS = 50;
const TURN_PROMPT_SECONDS = 7;
const EARLY_PROMPT_METERS = 200;
// On a shorter way, the early prompt would follow too soon after the previous turn.
const MIN_EARLY_PROMPT_WAY_METERS = 400;
const MIN_SPOKEN_DISTANCE_METERS = 20;

function lowercaseFirstLetter(sentence: string): string {
  return sentence.charAt(0).toLowerCase() + sentence.slice(1);
}

/** Speech engines misread unit symbols, so the unit is spelled out. */
function describeDistance(meters: number, units: Units): string {
  return units === "km"
    ? i18n.t("guidance.speech.metres", { count: Math.round(meters / 10) * 10 })
    : i18n.t("guidance.speech.feet", {
        count: Math.round(meters / METERS_PER_FOOT / 50) * 50,
      });
}

/** Selects the spoken prompts for one route, and returns each prompt once. */
export class RouteAnnouncer {
  private earlyPromptManeuver: Maneuver | null = null;
  private turnPromptManeuver: Maneuver | null = null;

  /** The initial `status` is not announced: after a relaunch, the rider has heard it already. */
  constructor(
    private readonly route: AttachedRoute,
    private status: RouteStatus,
  ) {}

  /** Returns the text that is due at `progress`, or null. */
  takeAnnouncement(
    progress: RouteProgress,
    speedKmh: number,
    units: Units,
  ): string | null {
    const previousStatus = this.status;
    this.status = progress.status;
    if (progress.status === "off-route") this.turnPromptManeuver = null;

    const turnPrompt =
      progress.status === "on-route"
        ? this.takeTurnPrompt(progress, speedKmh, units)
        : null;
    if (turnPrompt || progress.status === previousStatus) return turnPrompt;
    return this.describeStatusChange(progress, previousStatus);
  }

  private describeStatusChange(
    progress: RouteProgress,
    previousStatus: RouteStatus,
  ): string | null {
    if (progress.status === "arrived")
      return i18n.t("guidance.speech.arrived", {
        destination:
          this.route.destinationName ??
          i18n.t("guidance.unnamedDestination.phrase"),
      });
    if (progress.status === "off-route")
      return i18n.t("guidance.speech.offRoute");
    if (previousStatus === "off-route")
      return i18n.t("guidance.speech.backOnRoute");
    const lastManeuver = this.getAdjacentManeuver(progress.nextManeuver, -1);
    return lastManeuver?.kind === "depart"
      ? this.getSentence(lastManeuver)
      : null;
  }

  private takeTurnPrompt(
    { nextManeuver, metersToManeuver }: RouteProgress,
    speedKmh: number,
    units: Units,
  ): string | null {
    if (nextManeuver === this.turnPromptManeuver) return null;

    const wayMeters =
      this.getAdjacentManeuver(nextManeuver, -1)?.distance_m ?? 0;
    const isTurnPromptDue =
      nextManeuver.kind !== "arrive" &&
      metersToManeuver <=
        Math.max(TURN_PROMPT_METERS, (speedKmh / 3.6) * TURN_PROMPT_SECONDS);
    const isEarlyPromptDue =
      nextManeuver !== this.earlyPromptManeuver &&
      nextManeuver.kind !== "continue" &&
      metersToManeuver <= EARLY_PROMPT_METERS &&
      wayMeters >= MIN_EARLY_PROMPT_WAY_METERS;
    if (!isTurnPromptDue && !isEarlyPromptDue) return null;

    this.earlyPromptManeuver = nextManeuver;
    if (isTurnPromptDue) this.turnPromptManeuver = nextManeuver;
    return this.describeTurn(nextManeuver, metersToManeuver, units);
  }

  private describeTurn(
    maneuver: Maneuver,
    meters: number,
    units: Units,
  ): string {
    let sentence = this.getSentence(maneuver);
    const followingManeuver = this.getAdjacentManeuver(maneuver, 1);
    if (followingManeuver && maneuver.distance_m <= TURN_PROMPT_METERS) {
      sentence = i18n.t("guidance.speech.sequence", {
        first: sentence,
        second: lowercaseFirstLetter(this.getSentence(followingManeuver)),
      });
    }
    if (meters < MIN_SPOKEN_DISTANCE_METERS) return sentence;
    return i18n.t("guidance.speech.ahead", {
      distance: describeDistance(meters, units),
      sentence: lowercaseFirstLetter(sentence),
    });
  }

  private getSentence(maneuver: Maneuver): string {
    return describeManeuver(maneuver, this.route.destinationName).sentence;
  }

  private getAdjacentManeuver(
    maneuver: Maneuver,
    step: -1 | 1,
  ): Maneuver | undefined {
    const { maneuvers } = this.route.option;
    return maneuvers[maneuvers.indexOf(maneuver) + step];
  }
}
