import { describe, expect, test, vi } from "vitest";

import { createSignedInPhone } from "@/tests/support/fake-phone";
import { createRideFixture } from "@/tests/support/ride-fixtures";
import {
  fillStorage,
  findStoredText,
  flushPromises,
  installFakeTimers,
  listTitles,
  saveRide,
  saveSyncedRide,
} from "@/tests/support/sync-steps";

installFakeTimers();

async function createOfflinePhone() {
  const phone = await createSignedInPhone();
  phone.setOnline(false);
  return phone;
}

describe("saving", () => {
  test("keeps the whole ride across a relaunch, offline", async () => {
    const phone = await createOfflinePhone();
    const ride = await saveRide(phone);

    await phone.launchApp();

    expect(await phone.rider.rides.loadRide(ride.id)).toMatchObject(ride);
  });

  test("lists rides newest first, before and after a relaunch", async () => {
    const phone = await createOfflinePhone();
    for (const day of ["2", "3", "1"]) {
      await saveRide(phone, { title: day, started_at: `2027-01-0${day}` });
    }
    expect(listTitles(phone)).toEqual(["3", "2", "1"]);

    await phone.launchApp();

    expect(listTitles(phone)).toEqual(["3", "2", "1"]);
  });

  test("gives one ride when Save is tapped twice", async () => {
    const phone = await createSignedInPhone();
    const ride = createRideFixture();

    await Promise.all([saveRide(phone, ride), saveRide(phone, ride)]);
    await flushPromises();

    expect(phone.summaries).toHaveLength(1);
    expect(phone.api.listRequests("PUT /rides")).toHaveLength(1);
  });

  test("takes the title of a repeated save", async () => {
    const phone = await createOfflinePhone();
    const ride = await saveRide(phone);

    await saveRide(phone, { ...ride, title: "Second title" });

    expect(listTitles(phone)).toEqual(["Second title"]);
  });

  test("does not restore a deleted ride", async () => {
    const phone = await createOfflinePhone();
    const ride = await saveRide(phone);
    await phone.rider.rides.deleteRide(ride.id);

    await saveRide(phone, ride);

    expect(phone.summaries).toEqual([]);
  });
});

describe("renaming", () => {
  test("normalizes the title", async () => {
    const phone = await createOfflinePhone();
    const ride = await saveRide(phone);

    await phone.rider.rides.renameRide(ride.id, "  Bay\nRun ");

    expect(listTitles(phone)).toEqual(["Bay Run"]);
  });

  test("rejects a title of 61 code points", async () => {
    const phone = await createOfflinePhone();
    const ride = await saveRide(phone);

    const rename = phone.rider.rides.renameRide(ride.id, "a".repeat(61));

    await expect(rename).rejects.toThrow(RangeError);
  });

  test("reaches the server although the clock has stepped back", async () => {
    const phone = await createSignedInPhone();
    const ride = await saveSyncedRide(phone);
    phone.clockOffsetMs = -3_600_000;

    await phone.rider.rides.renameRide(ride.id, "Renamed");
    await flushPromises();

    expect(phone.api.getAccount().rides.get(ride.id).title).toBe("Renamed");
  });
});

test("deleting removes the ride and its track from the phone and the server", async () => {
  const phone = await createSignedInPhone();
  const ride = await saveSyncedRide(phone);

  await phone.rider.rides.deleteRide(ride.id);
  await flushPromises();

  expect(findStoredText(phone, ride.id)).toEqual([]);
  expect(phone.api.getAccount().rides.size).toBe(0);
});

describe("cost", () => {
  test("launch reads no track", async () => {
    const phone = await createSignedInPhone();
    const ride = await saveSyncedRide(phone);
    const readText = vi.spyOn(phone.fileStore, "readText");

    await phone.launchApp();
    await flushPromises();

    expect(readText).not.toHaveBeenCalledWith(expect.stringContaining(ride.id));
  });

  test("a save and a rename write only the keys of that ride", async () => {
    const phone = await createOfflinePhone();
    const otherRide = await saveRide(phone);
    const setItem = vi.spyOn(phone.keyValueStore, "setItem");

    const ride = await saveRide(phone);
    await phone.rider.rides.renameRide(ride.id, "Renamed");

    expect(setItem).toHaveBeenCalledTimes(4);
    expect(setItem.mock.calls.join()).not.toContain(otherRide.id);
  });

  test("a 24-hour ride adds under 2 kB to AsyncStorage", async () => {
    const phone = await createOfflinePhone();
    const setItem = vi.spyOn(phone.keyValueStore, "setItem");

    await saveRide(phone, { pointCount: 86_400 });

    expect(setItem.mock.calls.join().length).toBeLessThan(2000);
  });
});

describe("full storage", () => {
  test("makes a save reject, with no ride listed", async () => {
    const phone = await createSignedInPhone();
    fillStorage(phone);

    await expect(saveRide(phone)).rejects.toThrow("ENOSPC");
    expect(phone.summaries).toEqual([]);
  });

  test("leaves no unsent change when only the track does not fit", async () => {
    const phone = await createOfflinePhone();
    vi.spyOn(phone.fileStore, "write").mockRejectedValue(new Error("ENOSPC"));
    const ride = createRideFixture();

    await expect(saveRide(phone, ride)).rejects.toThrow("ENOSPC");

    expect(findStoredText(phone, ride.id)).toEqual([]);
  });

  test("allows the save once space is free", async () => {
    const phone = await createSignedInPhone();
    const ride = createRideFixture();
    const freeStorage = fillStorage(phone);
    await expect(saveRide(phone, ride)).rejects.toThrow();

    freeStorage();
    await saveSyncedRide(phone, ride);

    expect(phone.api.getAccount().rides.get(ride.id)).toMatchObject(ride);
  });

  test("allows an upload from memory", async () => {
    const phone = await createSignedInPhone();
    const ride = createRideFixture();
    fillStorage(phone);

    await phone.rider.rides.uploadUnsavedRide(ride);

    expect(phone.api.getAccount().rides.get(ride.id)).toMatchObject(ride);
    expect(await phone.rider.rides.loadRide(ride.id)).toMatchObject(ride);
  });

  test("stores a ride uploaded from memory at the first pull with free space", async () => {
    const phone = await createSignedInPhone();
    const ride = createRideFixture();
    const freeStorage = fillStorage(phone);
    await phone.rider.rides.uploadUnsavedRide(ride);
    await phone.syncNow();

    freeStorage();
    await phone.syncNow();
    phone.setOnline(false);
    await phone.launchApp();

    expect(await phone.rider.rides.loadRide(ride.id)).toMatchObject(ride);
  });
});
