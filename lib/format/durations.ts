import { i18n } from "@/lib/i18n";

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** Formats a measured duration: "40:00", or "1:05:09" from one hour. */
export function formatTimer(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(Math.floor(totalSeconds) % 60);
  return hours > 0
    ? `${hours}:${padToTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Formats a duration to the nearest minute, and at least one: "44 min", "1 h 5 min", "2 h". */
export function formatDuration(totalSeconds: number): string {
  const totalMinutes = Math.max(1, Math.round(totalSeconds / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const parts: string[] = [];
  if (hours > 0) parts.push(`${hours} ${i18n.t("common.units.hours")}`);
  if (minutes > 0) parts.push(`${minutes} ${i18n.t("common.units.minutes")}`);
  return parts.join(" ");
}
