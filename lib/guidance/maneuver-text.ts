import type { Maneuver } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";

interface ManeuverText {
  /** "Turn right" */
  action: string;
  /** What the maneuver leads to: "George Street", "Onto the bike path" or the destination. */
  target: string;
  /** "Turn right onto George Street" */
  sentence: string;
}

// "Bridge" is not listed, because the path on a road bridge has the name of its roadway.
const PATH_NAME_PATTERN =
  /(cycleway|bikeway|greenway|walkway|pathway|path|trail|track|walk|steps|stairs)( ramp| link)?$/i;

function describeAction({
  kind,
  road_type,
  roundabout_exit,
}: Maneuver): string {
  if (roundabout_exit !== null)
    return i18n.t("guidance.takeExit", {
      count: roundabout_exit,
      ordinal: true,
    });
  if (kind === "depart" && road_type === "walk")
    return i18n.t("guidance.departOnFoot");
  return i18n.t(`guidance.action.${kind}`);
}

function selectSentenceForm({
  kind,
  roundabout_exit,
}: Maneuver): "depart" | "roundabout" | "turn" {
  if (kind === "depart") return "depart";
  return roundabout_exit === null ? "turn" : "roundabout";
}

function describeWay({ street_name, road_type }: Maneuver): {
  label: string;
  phrase: string;
} {
  if (street_name === null) {
    const way = i18n.t(`guidance.unnamedWay.${road_type}`);
    return { label: i18n.t("guidance.unnamedWayLabel", { way }), phrase: way };
  }
  // An unnamed path has the name of the street beside it, and the rider must not be sent onto that street.
  const isPath = road_type === "cycleway" || road_type === "walk";
  if (isPath && !PATH_NAME_PATTERN.test(street_name)) {
    return i18n.t(`guidance.pathAlongStreet.${road_type}`, {
      street: street_name,
      returnObjects: true,
    });
  }
  return { label: street_name, phrase: street_name };
}

/** Words a maneuver for the turn list, the turn banner and speech. */
export function describeManeuver(
  maneuver: Maneuver,
  destinationName?: string,
): ManeuverText {
  const action = describeAction(maneuver);
  if (maneuver.kind === "arrive") {
    return {
      action,
      target: destinationName ?? i18n.t("guidance.unnamedDestination.label"),
      sentence: i18n.t("guidance.sentence.arrive", {
        destination:
          destinationName ?? i18n.t("guidance.unnamedDestination.phrase"),
      }),
    };
  }

  const { label: target, phrase: way } = describeWay(maneuver);
  const sentence = i18n.t(`guidance.sentence.${selectSentenceForm(maneuver)}`, {
    action,
    way,
  });
  if (maneuver.road_type !== "walk") return { action, target, sentence };
  return {
    action,
    target: i18n.t("guidance.walkedWayLabel", { way: target }),
    sentence: i18n.t("guidance.sentence.walk", { sentence }),
  };
}
