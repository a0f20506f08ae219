import { format } from "date-fns/format";
import escapeHtml from "escape-html";

import type { LatLon } from "@/lib/geo/coordinates";
import type { SavedRide } from "@/lib/rides/ride-types";
import { splitTrackSegments } from "@/lib/rides/track-segments";

export interface GpxFile {
  name: string;
  text: string;
}

interface GpxPoint extends LatLon {
  timeMs?: number;
}

// At four bytes each, these fit with the extension in a file system's 255 bytes.
const MAX_FILE_STEM_CODE_POINTS = 60;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
// XML 1.0 cannot represent these characters, even as references.
const NON_XML_CHARACTER_PATTERN =
  /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Keeps only letters and digits, so that `text` can never be a path or a hidden file. */
function createFileName(text: string): string {
  const stem = text.match(WORD_PATTERN)?.join("-") ?? "route";
  return `${Array.from(stem).slice(0, MAX_FILE_STEM_CODE_POINTS).join("")}.gpx`;
}

function serializePoint({ lat, lon, timeMs }: GpxPoint): string {
  const time =
    timeMs === undefined
      ? ""
      : `<time>${new Date(timeMs).toISOString()}</time>`;
  return `      <trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}">${time}</trkpt>`;
}

function serializeSegment(points: readonly GpxPoint[]): string {
  return `    <trkseg>\n${points.map(serializePoint).join("\n")}\n    </trkseg>`;
}

function serializeTrack(
  title: string,
  segments: readonly (readonly GpxPoint[])[],
): string {
  const name = escapeHtml(title.replace(NON_XML_CHARACTER_PATTERN, " "));
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Wattleway" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata><name>${name}</name></metadata>
  <trk>
    <name>${name}</name>
    <type>cycling</type>
${segments.map(serializeSegment).join("\n")}
  </trk>
</gpx>
`;
}

function listTimedSegments(ride: SavedRide): GpxPoint[][] {
  const segments = splitTrackSegments(ride);
  const offsetsSeconds = ride.time_offsets_s;
  if (!offsetsSeconds) return segments;

  const startMs = Date.parse(ride.started_at);
  let pointIndex = 0;
  return segments.map((points) =>
    points.map(({ lat, lon }) => ({
      lat,
      lon,
      timeMs: startMs + Math.round(offsetsSeconds[pointIndex++]! * 1000),
    })),
  );
}

/** Returns GPX 1.1 with one segment for each stretch between pauses. */
export function createRideGpx(ride: SavedRide): GpxFile {
  const date = format(ride.started_at, "yyyy-MM-dd");
  return {
    name: createFileName(`${date} ${ride.title}`),
    text: serializeTrack(ride.title, listTimedSegments(ride)),
  };
}

/** Returns a track with no times. Bike computers follow a `<trk>` exactly, but recalculate a `<rte>`. */
export function createRouteGpx(
  title: string,
  points: readonly LatLon[],
): GpxFile {
  return { name: createFileName(title), text: serializeTrack(title, [points]) };
}
