import { describe, expect, test, vi } from "vitest";

import { createPin, createShortcutPlace } from "@/lib/routes/place";
import {
  createPlannerServices,
  PARRAMATTA,
  REDFERN_STATION,
} from "@/tests/support/planner-fixtures";
import { findRoutesTo, launchPlanner } from "@/tests/support/planner-steps";
import { signIn } from "@/tests/support/sign-in";
import {
  fillStorage,
  findStoredText,
  flushPromises,
  installFakeTimers,
} from "@/tests/support/sync-steps";

const GUEST_KEY = "v1/device/guest-places";

installFakeTimers();

async function getPlaces({ savedPlaces }) {
  await flushPromises();
  return savedPlaces.store.getState().places;
}

async function launchRiderWithHome() {
  const app = await launchPlanner();
  await signIn(app.core);
  await app.core.savedPlaces.setShortcut("home", PARRAMATTA);
  return app;
}

describe("recent places", () => {
  test("list each place once, newest first", async () => {
    const { core, planner } = await launchPlanner();

    for (const place of [PARRAMATTA, REDFERN_STATION, PARRAMATTA])
      await findRoutesTo(planner, place);

    const { recents } = await getPlaces(core);
    expect(recents).toEqual([PARRAMATTA, REDFERN_STATION]);
  });

  test("keep the last six", async () => {
    const { core, planner } = await launchPlanner();

    for (const id of "abcdefgh")
      await findRoutesTo(planner, { ...PARRAMATTA, id });

    const { recents } = await getPlaces(core);
    expect(recents.map(({ id }) => id).join("")).toBe("hgfedc");
  });

  test("omit pins and shortcuts", async () => {
    const { core, planner } = await launchPlanner();

    await findRoutesTo(planner, createPin(PARRAMATTA));
    await findRoutesTo(planner, createShortcutPlace("work", PARRAMATTA));

    expect((await getPlaces(core)).recents).toEqual([]);
  });

  test("can be cleared without removing Home", async () => {
    const { core, planner } = await launchRiderWithHome();
    await findRoutesTo(planner, REDFERN_STATION);

    await core.savedPlaces.clearRecents();

    expect(await getPlaces(core)).toMatchObject({
      home: PARRAMATTA,
      recents: [],
    });
  });
});

describe("ownership", () => {
  test("a rider's Home is there at the next launch", async () => {
    const { services } = await launchRiderWithHome();

    const { core } = await launchPlanner({ services });

    expect(core.savedPlaces.store.getState().places.home).toEqual(PARRAMATTA);
  });

  test("a guest does not see a signed-out rider's Home", async () => {
    const { core } = await launchRiderWithHome();

    await core.session.signOut();

    expect((await getPlaces(core)).home).toBeNull();
  });

  test("a rider does not see another rider's Home", async () => {
    const { core } = await launchRiderWithHome();

    await signIn(core, { email: "other@example.com" });

    expect((await getPlaces(core)).home).toBeNull();
  });

  test("a guest's places move to their account at first sign-in", async () => {
    const { core, services } = await launchPlanner();
    await core.savedPlaces.setShortcut("home", PARRAMATTA);

    const rider = await signIn(core);

    expect((await getPlaces(core)).home).toEqual(PARRAMATTA);
    expect(findStoredText(services, "Parramatta")).toEqual([
      `v1/riders/${rider.id}/places`,
    ]);
  });

  test("a guest's Home does not replace a returning rider's", async () => {
    const { core } = await launchRiderWithHome();
    await core.session.signOut();
    await core.savedPlaces.setShortcut("home", REDFERN_STATION);

    await signIn(core);

    expect((await getPlaces(core)).home).toEqual(PARRAMATTA);
  });

  test("deleting the account erases the rider's places", async () => {
    const { core, services } = await launchRiderWithHome();

    await core.session.deleteAccount();

    expect(findStoredText(services, "Parramatta")).toEqual([]);
  });
});

describe("storage", () => {
  test("corrupt JSON opens as no places", async () => {
    const services = createPlannerServices();
    await services.keyValueStore.setItem(GUEST_KEY, '{"home":');

    const { core } = await launchPlanner({ services });

    expect(await getPlaces(core)).toEqual({
      home: null,
      work: null,
      recents: [],
    });
  });

  test("a failed read at launch does not let a later write erase Home", async () => {
    const services = createPlannerServices();
    const { keyValueStore } = services;
    await keyValueStore.setItem(
      GUEST_KEY,
      JSON.stringify({ home: PARRAMATTA }),
    );
    const spy = vi
      .spyOn(keyValueStore, "getItem")
      .mockRejectedValue(new Error("EIO"));
    const { core } = await launchPlanner({ services });
    spy.mockRestore();

    await core.savedPlaces.setShortcut("work", REDFERN_STATION);

    expect((await getPlaces(core)).home).toEqual(PARRAMATTA);
  });

  test("a shortcut that cannot be stored is reported, and the old one is kept", async () => {
    const { core, services } = await launchRiderWithHome();
    fillStorage(services);

    await core.savedPlaces.setShortcut("home", REDFERN_STATION);

    expect(core.savedPlaces.store.getState()).toMatchObject({
      places: { home: PARRAMATTA },
      hasStorageError: true,
    });
  });

  test("full storage does not fail a route search", async () => {
    const { planner, services } = await launchPlanner();
    fillStorage(services);

    expect((await findRoutesTo(planner)).search.status).toBe("found");
  });
});
