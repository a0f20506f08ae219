import type { RouteOption } from "@/lib/api/types";

import type { ShortcutName } from "./place";
import type { SearchFailure } from "./search-failure";
import {
  BLANK_ENDPOINT,
  CURRENT_LOCATION,
  type EndpointName,
  getEndpointPlace,
  type Trip,
} from "./trip";

export type RouteSearch =
  | { status: "loading" }
  | { status: "failed"; failure: SearchFailure }
  | { status: "found"; options: readonly RouteOption[] };

export interface PlannerState {
  trip: Trip;
  isFormOpen: boolean;
  /** The endpoint that a suggestion or a pin fills. */
  activeEndpoint: EndpointName;
  /** True while a field has the keyboard and its list of places. */
  isEditing: boolean;
  /** The shortcut whose editor covers the trip form or the idle map. */
  editedShortcut: ShortcutName | null;
  shortcutText: string;
  search: RouteSearch | null;
  /** Null until the rider chooses an option other than by their ability. */
  chosenOptionId: string | null;
}

export const INITIAL_PLANNER_STATE: PlannerState = {
  trip: { start: CURRENT_LOCATION, destination: BLANK_ENDPOINT },
  isFormOpen: false,
  activeEndpoint: "destination",
  isEditing: false,
  editedShortcut: null,
  shortcutText: "",
  search: null,
  chosenOptionId: null,
};

const NO_OPTIONS: readonly RouteOption[] = [];

export function selectView(
  state: PlannerState,
): "idle" | "shortcut" | "form" | "results" {
  if (state.editedShortcut) return "shortcut";
  if (state.search) return "results";
  return state.isFormOpen ? "form" : "idle";
}

export function selectOptions({
  search,
}: PlannerState): readonly RouteOption[] {
  return search?.status === "found" ? search.options : NO_OPTIONS;
}

/** Returns undefined for a pin or the current location, whose labels do not name a place. */
export function selectDestinationName({
  trip,
}: PlannerState): string | undefined {
  const place = getEndpointPlace(trip.destination);
  return place?.kind === "pin" ? undefined : place?.name;
}
