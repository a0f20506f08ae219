import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

import { i18n } from "@/lib/i18n";

/** Formats the start of a ride in the device's time zone: "Friday 8 January · 9:01 am", with the year unless it is the current one. */
export function formatRideStart(startedAt: string, nowMs: number): string {
  const datePattern = isSameYear(startedAt, nowMs)
    ? "EEEE d MMMM"
    : "EEEE d MMMM yyyy";
  return format(startedAt, `${datePattern} · h:mm aaa`);
}

/** Formats a day in the device's time zone: "8 Jan 2027". */
export function formatDate(timestamp: string): string {
  return format(timestamp, "d MMM yyyy");
}

/** Formats a time of day: "9:01 am". */
export function formatTime(timestamp: string): string {
  return format(timestamp, "h:mm aaa");
}

/** Formats the start of a ride in a list that shows the year: "Today, 9:01 am", "Wed 6 Jan, 5:32 pm". */
export function formatShortRideStart(startedAt: string, nowMs: number): string {
  const time = formatTime(startedAt);
  const dayCount = differenceInCalendarDays(nowMs, startedAt);
  if (dayCount === 0) return i18n.t("history.start.today", { time });
  if (dayCount === 1) return i18n.t("history.start.yesterday", { time });
  return `${format(startedAt, "EEE d MMM")}, ${time}`;
}
