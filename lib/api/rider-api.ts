import { getErrorResponse } from "./api-error";
import { DEFAULT_TIMEOUT_MS, type SendRequest } from "./http-client";
import type {
  LessonProgress,
  Profile,
  ProfileUpdate,
  Ride,
  RidePage,
  RideUpsert,
  UserBadge,
} from "./types";

// A timeout covers the whole transfer. These allow for a connection of about 10 kB/s.
const RIDE_PAGE_TIMEOUT_MS = 180_000;
const UPLOAD_TIMEOUT_MS_PER_POINT = 5;

/** The endpoints that act on the signed-in rider. Each write resolves to the server's copy, also after a 409. */
export interface RiderApi {
  getProfile(): Promise<Profile>;
  updateProfile(update: ProfileUpdate): Promise<Profile>;
  deleteAccount(): Promise<void>;
  listRides(since: number): Promise<RidePage>;
  upsertRide(rideId: string, ride: RideUpsert): Promise<Ride>;
  deleteRide(rideId: string): Promise<void>;
  listUserBadges(): Promise<UserBadge[]>;
  mergeUserBadges(badges: UserBadge[]): Promise<UserBadge[]>;
  listProgress(): Promise<LessonProgress[]>;
  mergeProgress(progress: LessonProgress): Promise<LessonProgress>;
}

function calculateUploadTimeoutMs({ track }: RideUpsert): number {
  const pointCount = track.coordinates.length;
  return DEFAULT_TIMEOUT_MS + pointCount * UPLOAD_TIMEOUT_MS_PER_POINT;
}

function getConflictingCopy<Body>(error: unknown): Body {
  const current = getErrorResponse(error)?.current;
  if (!current) throw error;
  return current as Body;
}

/** `sendRequest` must add the rider's access token. */
export function createRiderApi(sendRequest: SendRequest): RiderApi {
  function putJson<Body>(
    url: string,
    data: object,
    timeout?: number,
  ): Promise<Body> {
    return sendRequest<Body>({ method: "PUT", url, data, timeout }).catch(
      (error) => getConflictingCopy<Body>(error),
    );
  }

  return {
    getProfile: () => sendRequest({ url: "/me" }),
    updateProfile: (update) => putJson("/me", update),
    deleteAccount: () => sendRequest({ method: "DELETE", url: "/me" }),
    listRides: (since) =>
      sendRequest({
        url: "/rides",
        params: { since },
        timeout: RIDE_PAGE_TIMEOUT_MS,
      }),
    upsertRide: (rideId, ride) =>
      putJson(`/rides/${rideId}`, ride, calculateUploadTimeoutMs(ride)),
    deleteRide: (rideId) =>
      sendRequest({ method: "DELETE", url: `/rides/${rideId}` }),
    listUserBadges: () => sendRequest({ url: "/user-badges" }),
    mergeUserBadges: (badges) => putJson("/user-badges", badges),
    listProgress: () => sendRequest({ url: "/progress" }),
    mergeProgress: ({ lesson_id, ...progress }) =>
      putJson(`/progress/${encodeURIComponent(lesson_id)}`, progress),
  };
}
