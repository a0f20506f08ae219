import { getErrorCode } from "@/lib/api/api-error";
import type { PublicApi } from "@/lib/api/public-api";
import type { RouteOption } from "@/lib/api/types";
import { calculateDistanceMeters, type LatLon } from "@/lib/geo/coordinates";
import type { LocationMonitor } from "@/lib/location/location-monitor";
import { canRecord } from "@/lib/location/location-service";

import { findPermissionFailure, waitForPosition } from "./current-position";
import { isSuggestion } from "./place";
import { EndpointError } from "./search-failure";
import {
  ENDPOINT_NAMES,
  type EndpointName,
  getEndpointPlace,
  selectSearchOrigin,
  type Trip,
} from "./trip";

const MIN_TRIP_METERS = 30;

interface SearchContext {
  api: PublicApi;
  location: LocationMonitor;
  signal: AbortSignal;
}

/** Returns `trip` with each typed text replaced by its best suggestion. */
export async function resolveTypedEndpoints(
  trip: Trip,
  { api, location, signal }: SearchContext,
): Promise<Trip> {
  const { position } = location.store.getState();
  const resolvedTrip = { ...trip };

  for (const name of ENDPOINT_NAMES) {
    const endpoint = trip[name];
    if (endpoint.kind !== "text") continue;
    const near = selectSearchOrigin(resolvedTrip, name, position);
    const [place] = await api
      .searchPlaces({ text: endpoint.text.trim(), near }, signal)
      .catch((error: unknown) => {
        if (getErrorCode(error) !== "outside_nsw") throw error;
        throw new EndpointError("outside_nsw", name);
      });
    if (!place) throw new EndpointError("no_place", name);
    resolvedTrip[name] = { kind: "place", place };
  }
  return resolvedTrip;
}

async function locateEndpoint(
  trip: Trip,
  name: EndpointName,
  location: LocationMonitor,
): Promise<LatLon> {
  const place = getEndpointPlace(trip[name]);
  if (place) return place;

  if (location.store.getState().permission === "not-asked")
    await location.requestPermission();
  const { permission } = location.store.getState();
  if (!canRecord(permission)) {
    const failure = findPermissionFailure(permission) ?? "location_off";
    throw new EndpointError(failure, name);
  }

  const position = await waitForPosition(location);
  if (!position) throw new EndpointError("location_unknown", name);
  return position;
}

/** The server does not say which endpoint is outside NSW, but a suggestion never is. */
function createOutsideNswError(trip: Trip): EndpointError {
  const candidates = ENDPOINT_NAMES.filter((name) => {
    const place = getEndpointPlace(trip[name]);
    return !place || !isSuggestion(place);
  });
  const name = candidates.at(-1) ?? "destination";
  const isRiderOutside =
    candidates.length === 1 && trip[name].kind === "current-location";
  return new EndpointError(
    isRiderOutside ? "location_outside_nsw" : "outside_nsw",
    name,
  );
}

/** Returns at least one option for a `trip` with no typed text. It can prompt for location, so call it only from a tap. */
export async function findRouteOptions(
  trip: Trip,
  { api, location, signal }: SearchContext,
): Promise<RouteOption[]> {
  const from = await locateEndpoint(trip, "start", location);
  const to = await locateEndpoint(trip, "destination", location);
  if (calculateDistanceMeters(from, to) < MIN_TRIP_METERS)
    throw new EndpointError("same_place", "destination");

  const options = await api
    .findRoutes({ from, to }, signal)
    .catch((error: unknown) => {
      if (getErrorCode(error) !== "outside_nsw") throw error;
      throw createOutsideNswError(trip);
    });
  if (options.length === 0) throw new EndpointError("no_route", "destination");
  return options;
}
