import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

/** Formats the start of a ride in the device's time zone: "Friday 8 January · 9:01 am", with the year unless it is the current one. */
export function formatRideStart(startedAt: string, nowMs: number): string {
  const datePattern = isSameYear(startedAt, nowMs)
    ? "EEEE d MMMM"
    : "EEEE d MMMM yyyy";
  return format(startedAt, `${datePattern} · h:mm aaa`);
}
