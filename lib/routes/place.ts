import type { PlaceKind, PlaceSuggestion } from "@/lib/api/types";
import type { LatLon } from "@/lib/geo/coordinates";
import { i18n } from "@/lib/i18n";

export const SHORTCUT_NAMES = ["home", "work"] as const;

export type ShortcutName = (typeof SHORTCUT_NAMES)[number];

/** A suggestion from the server, a pin on the map, or the place of a shortcut. */
export interface Place extends Omit<PlaceSuggestion, "kind"> {
  kind: PlaceKind | ShortcutName | "pin";
}

export function createPin({ lat, lon }: LatLon): Place {
  const name = i18n.t("routes.placeKind.pin");
  return { id: "pin", kind: "pin", name, suburb: null, lat, lon };
}

/** Returns `place` under the name "Home" or "Work". */
export function createShortcutPlace(name: ShortcutName, place: Place): Place {
  return { ...place, kind: name, name: i18n.t(`routes.placeKind.${name}`) };
}

export function isSuggestion(place: Place): place is PlaceSuggestion {
  return !["pin", ...SHORTCUT_NAMES].includes(place.kind);
}
