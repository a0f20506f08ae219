import type { Theme } from "@/constants/theme";
import type { Bounds, LatLon } from "@/lib/geo/coordinates";

export interface MapLine {
  id: string;
  /** A map compares `points` by identity, and skips a line that has not changed. */
  points: readonly LatLon[];
  color: string;
  width: number;
  onPress?: () => void;
}

/** A map shows at most one marker of each kind. */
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

export interface MapSize {
  width: number;
  height: number;
}

export interface MarkerArtworkProps {
  kind: MapMarker["kind"];
  /** Direction of a `position` marker's arrow, clockwise from the top of the screen. Without it, the marker is a dot. */
  rotationDegrees?: number;
}

/** The props of every map implementation. A map fills its parent. */
export interface MapViewProps {
  theme: Theme;
  /** The size of the parent, or null before its first layout. */
  size: MapSize | null;
  /** Draws a marker. The map puts the centre of the view on the marker's point. */
  MarkerArtwork: React.ComponentType<MarkerArtworkProps>;
  /** Drawn in order, first at the bottom. A casing is a wider line before the line that it outlines. */
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  /** Applied when its identity or `padding` changes. Null leaves the map where the rider moved it. */
  camera: MapCamera | null;
  padding: MapPadding;
  /** If false, `AppMap` lets no touch reach the map, so that a scroll view around it scrolls. */
  isInteractive: boolean;
  onLongPress?: (point: LatLon) => void;
  /** Called when a gesture moves the map, and never for a change of `camera`. */
  onPan?: () => void;
}

export type SizedMapViewProps = MapViewProps & { size: MapSize };

export type MapViewComponent = React.ComponentType<MapViewProps> & {
  /** Height of the area above the bottom padding that holds the map provider's logo and legal link. */
  logoHeight?: number;
};
