import type { LatLon } from "@/lib/geo/coordinates";
import { i18n } from "@/lib/i18n";

import type { Place } from "./place";

export type EndpointName = "start" | "destination";

/** `text` is what the rider has typed without choosing a suggestion. */
export type Endpoint =
  | { kind: "current-location" }
  | { kind: "place"; place: Place }
  | { kind: "text"; text: string };

export type Trip = Record<EndpointName, Endpoint>;

export const ENDPOINT_NAMES: readonly EndpointName[] = ["start", "destination"];
export const BLANK_ENDPOINT: Endpoint = { kind: "text", text: "" };
export const CURRENT_LOCATION: Endpoint = { kind: "current-location" };

export function isBlank(endpoint: Endpoint): boolean {
  return endpoint.kind === "text" && endpoint.text.trim() === "";
}

export function getEndpointPlace(endpoint: Endpoint): Place | null {
  return endpoint.kind === "place" ? endpoint.place : null;
}

export function getEndpointText(endpoint: Endpoint): string {
  if (endpoint.kind === "text") return endpoint.text;
  return getEndpointPlace(endpoint)?.name ?? i18n.t("routes.currentLocation");
}

export function findBlankEndpoint(trip: Trip): EndpointName | undefined {
  return ENDPOINT_NAMES.findLast((name) => isBlank(trip[name]));
}

/** Returns the point that places for endpoint `name` are ranked around. */
export function selectSearchOrigin(
  trip: Trip,
  name: EndpointName,
  position: LatLon | null,
): LatLon | null {
  return name === "start"
    ? (position ?? getEndpointPlace(trip.destination))
    : (getEndpointPlace(trip.start) ?? position);
}
