import { describe, expect, test, vi } from "vitest";

import {
  createLeg,
  createRecordingPhone,
  finishRide,
  getRecorderState,
  playLeg,
  skipSeconds,
} from "@/tests/support/recording-steps";
import {
  fillStorage,
  findStoredText,
  installFakeTimers,
} from "@/tests/support/sync-steps";

installFakeTimers();

async function createFinishedPhone(seconds = 200) {
  const phone = await createRecordingPhone();
  await playLeg(phone, seconds);
  await finishRide(phone);
  return phone;
}

describe("the draft", () => {
  test("of 12 km at 18 km/h has 40 minutes, 317 kcal and 2.04 kg of CO₂", async () => {
    const phone = await createFinishedPhone(2400);
    expect(getRecorderState(phone).draft).toMatchObject({
      distance_m: 12_000,
      moving_seconds: 2400,
      avg_speed_kmh: 18,
      kcal: 317,
      co2_saved_g: 2040,
    });
  });

  test("follows a change of weight", async () => {
    const phone = await createFinishedPhone();
    await phone.rider.profile.updateProfile({ weight_kg: 90 });
    expect(getRecorderState(phone).draft).toMatchObject({
      kcal: 34,
      is_weight_assumed: false,
    });
  });

  test.each([
    ["03:59", "Night ride"],
    ["04:00", "Morning ride"],
    ["12:00", "Afternoon ride"],
    ["17:00", "Evening ride"],
    ["21:00", "Night ride"],
  ])("of a ride that starts at %s is titled %s", async (time, title) => {
    vi.setSystemTime(`2027-01-08T${time}`);
    expect(getRecorderState(await createFinishedPhone()).draft).toMatchObject({
      title,
    });
  });

  test("includes a batch that is being delivered as Finish is tapped", async () => {
    const phone = await createRecordingPhone();
    const fixes = createLeg(200);
    skipSeconds(200);
    await Promise.all([
      phone.services.location.deliverFixes(fixes),
      phone.core.recorder.finishRide(),
    ]);
    expect(getRecorderState(phone).draft).toMatchObject({ distance_m: 1000 });
  });

  test("of a 42-hour ride fits the server's limit of 150,000 points", async () => {
    const phone = await createRecordingPhone();
    await phone.services.location.deliverFixes(createLeg(151_201));

    const ride = await finishRide(phone);
    expect(ride.track.coordinates.length).toBeLessThanOrEqual(150_000);
    expect(ride.distance_offsets_m.at(-1)).toBe(756_005);
  });
});

describe("Save", () => {
  test("stores the ride under its edited title and clears the recorder", async () => {
    const phone = await createFinishedPhone();
    await phone.core.recorder.setDraftTitle("  To the beach ");

    await phone.core.recorder.saveRide();

    expect(phone.summaries).toMatchObject([
      { title: "To the beach", distance_m: 1000 },
    ]);
    expect(getRecorderState(phone)).toMatchObject({
      status: "idle",
      draft: null,
    });
  });

  test("tapped twice stores one ride", async () => {
    const phone = await createFinishedPhone();
    await Promise.all([
      phone.core.recorder.saveRide(),
      phone.core.recorder.saveRide(),
    ]);
    expect(phone.summaries).toHaveLength(1);
  });

  test("refuses a ride of 100 m", async () => {
    const phone = await createFinishedPhone(20);
    await expect(phone.core.recorder.saveRide()).rejects.toThrow(
      "distance_m=100",
    );
  });
});

describe("Discard", () => {
  test("removes every stored position", async () => {
    const phone = await createFinishedPhone();
    await phone.core.recorder.discardRide();
    expect(findStoredText(phone, "151.2069")).toEqual([]);
  });

  test("does nothing to a ride in progress", async () => {
    const phone = await createRecordingPhone();
    await phone.core.recorder.discardRide();
    expect(getRecorderState(phone).status).toBe("recording");
  });

  test("that is interrupted by a kill leaves no partial ride", async () => {
    const phone = await createFinishedPhone();
    vi.spyOn(phone.keyValueStore, "multiRemove").mockRejectedValueOnce(
      new Error("Killed"),
    );
    await phone.core.recorder.discardRide();

    await phone.launchApp();

    expect(getRecorderState(phone).status).toBe("idle");
    expect(findStoredText(phone, "/recording/")).toEqual([]);
  });
});

describe("full storage", () => {
  async function recordIntoFullStorage() {
    const phone = await createRecordingPhone();
    const freeStorage = fillStorage(phone);
    await playLeg(phone, 200);
    return { phone, freeStorage };
  }

  test("shows an error while recording continues in memory", async () => {
    const { phone } = await recordIntoFullStorage();
    expect(getRecorderState(phone)).toMatchObject({
      hasStorageError: true,
      distanceMeters: 1000,
    });
  });

  test("receives the whole ride once there is space", async () => {
    const { phone, freeStorage } = await recordIntoFullStorage();

    freeStorage();
    await playLeg(phone, 1, { northMeters: 1000 });

    expect(getRecorderState(phone).hasStorageError).toBe(false);
    await phone.launchApp();
    expect(getRecorderState(phone).distanceMeters).toBe(1005);
  });

  test("makes Save fail and keeps the draft", async () => {
    const { phone } = await recordIntoFullStorage();
    const draft = await finishRide(phone);
    await expect(phone.core.recorder.saveRide()).rejects.toThrow("ENOSPC");
    expect(getRecorderState(phone).draft).toEqual(draft);
  });

  test("still allows the ride to be uploaded", async () => {
    const { phone } = await recordIntoFullStorage();
    const { id } = await finishRide(phone);

    await phone.core.recorder.uploadRide();

    expect(phone.api.getAccount().rides.has(id)).toBe(true);
    expect(getRecorderState(phone).status).toBe("idle");
  });
});
