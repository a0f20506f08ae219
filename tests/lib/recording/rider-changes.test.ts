import { describe, expect, test, vi } from "vitest";

import {
  createLeg,
  finishRide,
  getRecorderState,
  playLeg,
  recordKilometre,
} from "@/tests/support/recording-steps";
import {
  findStoredText,
  flushPromises,
  installFakeTimers,
} from "@/tests/support/sync-steps";

installFakeTimers();

describe("accounts", () => {
  test("an expired session does not stop the recording", async () => {
    const phone = await recordKilometre();
    phone.api.revokeTokens();
    await phone.syncNow();

    await playLeg(phone, 100, { northMeters: 1000 });
    await finishRide(phone);
    await phone.core.recorder.saveRide();

    expect(phone.session.isExpired).toBe(true);
    expect(phone.summaries).toMatchObject([{ distance_m: 1500 }]);
  });

  test("signing out stops tracking", async () => {
    const phone = await recordKilometre();
    await phone.core.session.signOut();
    expect(phone.services.location.isTracking).toBe(false);
  });

  test("another rider does not see the unfinished ride", async () => {
    const phone = await recordKilometre();
    await phone.core.session.signOut();
    await phone.signIn("other@example.com");
    expect(getRecorderState(phone)).toMatchObject({
      status: "idle",
      track: [],
    });
  });

  test("the rider gets the unfinished ride back on signing in again", async () => {
    const phone = await recordKilometre();
    await phone.core.session.signOut();
    await phone.signIn();
    expect(getRecorderState(phone)).toMatchObject({
      isRecovered: true,
      distanceMeters: 1000,
    });
  });

  test("deleting the account during a slow write leaves nothing of the ride", async () => {
    const phone = await recordKilometre();
    vi.spyOn(phone.keyValueStore, "setItem").mockImplementationOnce(
      async (key, value) => {
        await new Promise((resolve) => setTimeout(resolve, 500));
        phone.keyValueStore.entries.set(key, value);
      },
    );
    void phone.services.location.deliverFixes(
      createLeg(5, { northMeters: 1000 }),
    );
    await flushPromises();

    await Promise.all([
      phone.core.session.deleteAccount(),
      vi.advanceTimersByTimeAsync(1000),
    ]);

    expect(findStoredText(phone, "/recording/")).toEqual([]);
  });
});
