import type { IconName } from "@/components/ui/icon";
import type { ManeuverKind } from "@/lib/api/types";

/** Traffic keeps left, so U-turns go to the right and roundabouts run clockwise. */
export const MANEUVER_ICONS: Record<ManeuverKind, IconName> = {
  depart: "bike",
  continue: "arrow-up",
  slight_left: "arrow-top-left",
  left: "arrow-left-top",
  sharp_left: "arrow-bottom-left",
  slight_right: "arrow-top-right",
  right: "arrow-right-top",
  sharp_right: "arrow-bottom-right",
  u_turn: "arrow-u-down-right",
  roundabout: "rotate-right",
  arrive: "flag-checkered",
};
