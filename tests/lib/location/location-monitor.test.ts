import { describe, expect, test, vi } from "vitest";

import { FakeLocationService } from "@/dev/fakes/fake-location-service";
import { createAppCore } from "@/lib/app-core";
import { createFakeServices } from "@/tests/support/create-fake-services";
import { RIDE_ORIGIN } from "@/tests/support/fix-fixtures";
import { playLeg, skipSeconds } from "@/tests/support/recording-steps";
import { flushPromises, installFakeTimers } from "@/tests/support/sync-steps";

installFakeTimers();

async function launchApp(permission = "always") {
  const services = createFakeServices({
    location: new FakeLocationService(permission),
  });
  const core = createAppCore(services);
  await core.ready;
  return { services, monitor: core.location };
}

async function changePermissionInSettings(services, permission) {
  services.lifecycle.setValue(false);
  services.location.setPermission(permission);
  services.lifecycle.setValue(true);
  await flushPromises();
}

describe("the permission", () => {
  test("is never requested by a launch, a watch or a return to the app", async () => {
    const { services, monitor } = await launchApp("not-asked");
    monitor.watchPosition();
    await changePermissionInSettings(services, "not-asked");
    await vi.advanceTimersByTimeAsync(60_000);
    expect(services.location).toMatchObject({
      requestCount: 0,
      watchers: new Set(),
    });
  });

  test.each(["denied", "approximate", "while-using"])(
    "becomes %s when the rider chooses it at the prompt",
    async (permission) => {
      const { services, monitor } = await launchApp("not-asked");
      services.location.permissionAfterRequest = permission;
      await monitor.requestPermission();
      expect(monitor.store.getState()).toMatchObject({ permission });
    },
  );

  test("can be raised from while-using to always", async () => {
    const { monitor } = await launchApp("while-using");
    await monitor.requestBackgroundPermission();
    expect(monitor.store.getState().permission).toBe("always");
  });

  test("refreshes on return from Settings", async () => {
    const { services, monitor } = await launchApp("denied");
    await changePermissionInSettings(services, "always");
    expect(monitor.store.getState().permission).toBe("always");
  });

  test.each([
    ["denied", "app"],
    ["approximate", "app"],
    ["switched-off", "location"],
  ])("%s opens the %s settings", async (permission, page) => {
    const { services, monitor } = await launchApp(permission);
    await monitor.openSettings();
    expect(services.systemSettings.openedPages).toEqual([page]);
  });
});

describe("a watch", () => {
  test.each([
    [30, "good"],
    [31, "weak"],
  ])("grades an accuracy of %d m as %s", async (accuracyMeters, signal) => {
    const app = await launchApp();
    app.monitor.watchPosition();
    await playLeg(app, 0, { accuracyMeters });
    expect(app.monitor.store.getState()).toMatchObject({
      position: RIDE_ORIGIN,
      signal,
    });
  });

  test("starts once permission is granted", async () => {
    const { services, monitor } = await launchApp("not-asked");
    monitor.watchPosition();
    await monitor.requestPermission();
    expect(services.location.watchers.size).toBe(1);
  });

  test("is shared, and ends with its last watcher", async () => {
    const { services, monitor } = await launchApp();
    const stopFirst = monitor.watchPosition();
    const stopSecond = monitor.watchPosition();

    stopFirst();
    expect(services.location.watchers.size).toBe(1);
    stopSecond();
    expect(services.location.watchers.size).toBe(0);
  });

  test("stops in the background", async () => {
    const { services, monitor } = await launchApp();
    monitor.watchPosition();
    services.lifecycle.setValue(false);
    expect(services.location.watchers.size).toBe(0);
  });

  test("reports a lost signal after 30 s with no fix", async () => {
    const { monitor } = await launchApp();
    monitor.watchPosition();
    await vi.advanceTimersByTimeAsync(30_000);
    expect(monitor.store.getState().signal).toBe("lost");
  });

  test("does not present an old position as current when it restarts", async () => {
    const app = await launchApp();
    const stopWatching = app.monitor.watchPosition();
    await playLeg(app, 0);
    stopWatching();
    skipSeconds(3600);

    app.monitor.watchPosition();

    expect(app.monitor.store.getState().signal).toBe("searching");
  });

  test("clears the position when permission is withdrawn", async () => {
    const app = await launchApp();
    app.monitor.watchPosition();
    await playLeg(app, 0);
    await changePermissionInSettings(app.services, "denied");
    expect(app.monitor.store.getState().position).toBeNull();
  });
});
