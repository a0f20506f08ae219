import type { Theme } from "@/constants/theme";
import type { Bounds, LatLon } from "@/lib/geo/coordinates";

export interface MapLine {
  id: string;
  points: readonly LatLon[];
  color: string;
  width: number;
  onPress?: () => void;
}

export interface MapMarker {
  kind: "position" | "start" | "destination";
  point: LatLon;
  /** Direction of travel of a `position` marker, clockwise from north. */
  headingDegrees?: number;
}

export type MapCamera =
  | {
      kind: "center";
      center: LatLon;
      /** Ground distance across the width of the map. */
      spanMeters: number;
      headingDegrees?: number;
    }
  | { kind: "bounds"; bounds: Bounds };

/** Space at the edges of the map that other views cover. */
export interface MapPadding {
  top: number;
  bottom: number;
}

/** The props of every map implementation. A map fills its parent. */
export interface MapViewProps {
  theme: Theme;
  /** Drawn in order, first at the bottom. A casing is a wider line before the line that it outlines. */
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  /** Applied when its identity or `padding` changes. Null leaves the map where the rider moved it. */
  camera: MapCamera | null;
  padding: MapPadding;
  isInteractive: boolean;
  onLongPress?: (point: LatLon) => void;
  /** Called when a gesture moves the map, and never for a change of `camera`. */
  onPan?: () => void;
}
