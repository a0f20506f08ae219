import type { RideUpsert } from "@/lib/api/types";

/** A whole ride, with its track. */
export type SavedRide = RideUpsert & { id: string };

/** A finished recording. Saving it sets `updated_at`. */
export type NewRide = Omit<SavedRide, "updated_at">;

/** The fields whose size grows with the length of the ride. */
export type RideTrack = Pick<
  SavedRide,
  | "track"
  | "segment_start_indices"
  | "time_offsets_s"
  | "distance_offsets_m"
  | "moving_offsets_s"
>;

/** Lines of `[x, y]` vertices, centred in a square of side OUTLINE_SIZE. North is at y = 0. */
export type RideOutline = [number, number][][];

/** What lists, totals and badges need of a ride. Its size is bounded. */
export type RideSummary = Omit<SavedRide, keyof RideTrack> & {
  outline: RideOutline;
};
