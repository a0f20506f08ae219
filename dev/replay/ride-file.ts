import { readFileSync } from "node:fs";
import { resolve } from "node:path";

import type { LocationFix } from "@/lib/location/location-fix";
import Papa from "papaparse";

export type RideRow =
  | { event: "pause" | "resume"; timestampMs: number }
  | ({ event: "fix" } & LocationFix);

/** Real rides and their `manifest.json`. They are not part of the repository. */
export const RIDES_DIRECTORY = resolve(
  process.env.DEV_DATA_DIRECTORY ?? "../shared",
  "rides",
);

const COLUMN_NAMES = [
  "event",
  "timestamp_ms",
  "lat",
  "lon",
  "accuracy_m",
  "speed_ms",
] as const;
const MIN_FIX_INTERVAL_MS = 40;

type ColumnName = (typeof COLUMN_NAMES)[number];

function parseRow(
  cells: readonly string[],
  header: readonly string[],
  lineNumber: number,
): RideRow {
  function getCell(columnName: ColumnName): string {
    return cells[header.indexOf(columnName)] ?? "";
  }

  function createCellError(columnName: ColumnName, expected: string): Error {
    return new Error(
      `line ${lineNumber}: ${columnName}="${getCell(columnName)}" is not ${expected}`,
    );
  }

  function parseNumber(
    columnName: ColumnName,
    maxMagnitude = Number.MAX_SAFE_INTEGER,
  ): number {
    const text = getCell(columnName);
    const value = Number(text.replace(",", "."));
    if (text === "" || Number.isNaN(value))
      throw createCellError(columnName, "a number");
    if (Math.abs(value) > maxMagnitude)
      throw createCellError(columnName, `within ±${maxMagnitude}`);
    return value;
  }

  if (cells.slice(header.length).some(Boolean)) {
    throw new Error(
      `line ${lineNumber}: ${cells.length} values for ${header.length} columns`,
    );
  }
  const event = getCell("event");
  if (event !== "fix" && event !== "pause" && event !== "resume")
    throw createCellError("event", "fix, pause or resume");
  // A spreadsheet saves a timestamp as 1.60362E+12, which has lost its seconds.
  if (!/^-?\d+([.,]\d+)?$/.test(getCell("timestamp_ms")))
    throw createCellError("timestamp_ms", "milliseconds in plain digits");

  const timestampMs = parseNumber("timestamp_ms");
  if (event !== "fix") return { event, timestampMs };
  const hasPosition = getCell("lat") !== "" || getCell("lon") !== "";
  return {
    event,
    timestampMs,
    lat: hasPosition ? parseNumber("lat", 90) : NaN,
    lon: hasPosition ? parseNumber("lon", 180) : NaN,
    accuracyMeters:
      getCell("accuracy_m") === "" ? 0 : parseNumber("accuracy_m"),
    speedMetersPerSecond:
      getCell("speed_ms") === "" ? null : parseNumber("speed_ms"),
  };
}

/** Timestamps in seconds would replay as a ride in which every fix is too fast. */
function validateTimestampUnit(rows: readonly RideRow[]): void {
  const shortIntervalCount = rows.filter(({ timestampMs }, index) => {
    const intervalMs =
      timestampMs - (rows[index - 1]?.timestampMs ?? -Infinity);
    return intervalMs > 0 && intervalMs < MIN_FIX_INTERVAL_MS;
  }).length;
  if (shortIntervalCount >= rows.length / 2) {
    throw new Error(
      `most rows are under ${MIN_FIX_INTERVAL_MS} ms apart; timestamp_ms must be in milliseconds`,
    );
  }
}

/** Parses rows of fixes and taps. Throws an error that names the line and value that it cannot read. */
export function parseRideCsv(text: string): RideRow[] {
  // Detecting the delimiter needs empty lines skipped, and line numbers need them kept.
  const { delimiter } = Papa.parse(text, {
    preview: 1,
    skipEmptyLines: true,
  }).meta;
  const { data } = Papa.parse<string[]>(text.replace(/\r\n?/g, "\n"), {
    delimiter,
  });
  const lines = data.map((cells) =>
    cells.map((cell) => cell.trim().toLowerCase()),
  );
  const headerIndex = lines.findIndex((cells) =>
    COLUMN_NAMES.every((name) => cells.includes(name)),
  );
  const header = lines[headerIndex];
  if (!header)
    throw new Error(
      `no UTF-8 header line with the columns ${COLUMN_NAMES.join(",")}`,
    );

  const rows = lines.flatMap((cells, index) =>
    index > headerIndex && cells.some(Boolean)
      ? [parseRow(cells, header, index + 1)]
      : [],
  );
  if (rows.length === 0) throw new Error("no rows after the header line");
  validateTimestampUnit(rows);
  return rows;
}

export function readRideFile(path: string): RideRow[] {
  return parseRideCsv(readFileSync(path, "utf8"));
}
