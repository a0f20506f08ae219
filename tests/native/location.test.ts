import {
  afterEach,
  beforeEach,
  describe,
  expect,
  jest,
  test,
} from "@jest/globals";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState, Linking, PermissionsAndroid, Platform } from "react-native";

import { defineLocationService } from "@/lib/native/location";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getBackgroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const GRANTED = { status: "granted", granted: true };
const DENIED = { status: "denied", granted: false, canAskAgain: false };
const DENIED_UNTIL_ASKED = { ...DENIED, canAskAgain: true };
const POSITION = {
  timestamp: 1000,
  coords: { latitude: -33.8, longitude: 151.2, accuracy: 5, speed: 4 },
};
const FIX = {
  timestampMs: 1000,
  lat: -33.8,
  lon: 151.2,
  accuracyMeters: 5,
  speedMetersPerSecond: 4,
};

let service;

function runTask(body) {
  const [, executor] = defineTask.mock.lastCall;
  return executor(body);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .spyOn(AppState, "addEventListener")
    .mockReturnValue({ remove: jest.fn() });
  jest.spyOn(Linking, "openSettings").mockResolvedValue();
  jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("granted");
  service = defineLocationService();
});

afterEach(() => void jest.resetAllMocks());

describe("permission", () => {
  test.each([
    ["switched-off", false, DENIED, DENIED],
    ["not-asked", true, { status: "undetermined", granted: false }, DENIED],
    ["denied", true, DENIED, DENIED],
    [
      "approximate",
      true,
      { ...GRANTED, ios: { accuracy: "reduced" } },
      GRANTED,
    ],
    [
      "approximate",
      true,
      { ...GRANTED, android: { accuracy: "coarse" } },
      GRANTED,
    ],
    [
      "while-using",
      true,
      { ...GRANTED, android: { accuracy: "fine" } },
      DENIED,
    ],
    ["always", true, { ...GRANTED, ios: { accuracy: "full" } }, GRANTED],
  ])("is read as %s", async (expected, isEnabled, foreground, background) => {
    Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
    Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
    Location.getBackgroundPermissionsAsync.mockResolvedValue(background);

    expect(await service.getPermission()).toBe(expected);
  });

  test("is not-asked after Android's one-time grant has expired", async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getForegroundPermissionsAsync.mockResolvedValue(
      DENIED_UNTIL_ASKED,
    );

    expect(await service.getPermission()).toBe("not-asked");
  });

  test("is denied after the rider declines, although Android would ask again", async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getForegroundPermissionsAsync.mockResolvedValue(
      DENIED_UNTIL_ASKED,
    );
    Location.requestForegroundPermissionsAsync.mockResolvedValue(
      DENIED_UNTIL_ASKED,
    );

    await service.requestPermission();

    expect(await service.getPermission()).toBe("denied");
  });

  test("a granted request also asks for the ride notification, on Android only", async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);

    await service.requestPermission();

    expect(PermissionsAndroid.request.mock.calls).toEqual(
      Platform.select({
        android: [["android.permission.POST_NOTIFICATIONS"]],
        ios: [],
      }),
    );
  });

  test("a background request opens Settings if the system shows no prompt", async () => {
    Location.requestBackgroundPermissionsAsync.mockResolvedValue(DENIED);
    await service.requestBackgroundPermission();
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test("a background request that the rider declines does not open Settings", async () => {
    Location.requestBackgroundPermissionsAsync.mockImplementation(async () => {
      const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
      handleAppStateChange("inactive");
      return DENIED;
    });
    await service.requestBackgroundPermission();
    expect(Linking.openSettings).not.toHaveBeenCalled();
  });
});

describe("watching", () => {
  test("reports each position as a fix", () => {
    Location.watchPositionAsync.mockImplementation(async (_, callback) =>
      callback(POSITION),
    );
    const listener = jest.fn();
    service.watchPosition(listener);
    expect(listener).toHaveBeenCalledWith(FIX);
  });

  test("removes a subscription that is cancelled before it has started", async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });

    const unsubscribe = service.watchPosition(jest.fn());
    unsubscribe();
    await jest.runAllTimersAsync();

    expect(remove).toHaveBeenCalled();
  });
});

describe("the background task", () => {
  test("finishes only when the handler has stored the batch", async () => {
    const storedBatches = [];
    service.setTrackingHandler(async (fixes) => {
      await jest.runAllTimersAsync();
      storedBatches.push(fixes);
    });

    await runTask({ data: { locations: [POSITION] }, error: null });

    expect(storedBatches).toEqual([[FIX]]);
  });

  test("ignores an error with no data", async () => {
    const handler = jest.fn();
    service.setTrackingHandler(handler);
    await runTask({
      data: null,
      error: { code: 0, message: "kCLErrorDomain" },
    });
    expect(handler).not.toHaveBeenCalled();
  });
});

describe("tracking", () => {
  test("starts the defined task with the options that a locked phone needs", async () => {
    await service.startTracking();

    const [taskName] = defineTask.mock.lastCall;
    expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
      taskName,
      {
        accuracy: Location.Accuracy.BestForNavigation,
        activityType: Location.ActivityType.Fitness,
        timeInterval: 1000,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: "Ride in progress",
          killServiceOnDestroy: false,
        },
      },
    ]);
  });

  test.each([
    [3, "fulfilled"],
    [4, "rejected"],
  ])(
    "a start that the system refuses %d times is %s",
    async (refusalCount, status) => {
      for (let index = 0; index < refusalCount; index += 1)
        Location.startLocationUpdatesAsync.mockRejectedValueOnce(
          new Error("Not in the foreground"),
        );

      const [result] = await Promise.allSettled([
        service.startTracking(),
        jest.runAllTimersAsync(),
      ]);

      expect(result.status).toBe(status);
    },
  );

  test("a stop waits for a start that is being retried", async () => {
    Location.startLocationUpdatesAsync.mockRejectedValueOnce(
      new Error("Not in the foreground"),
    );
    Location.hasStartedLocationUpdatesAsync.mockImplementation(
      async () => Location.startLocationUpdatesAsync.mock.calls.length > 1,
    );

    await Promise.all([
      service.startTracking(),
      service.stopTracking(),
      jest.runAllTimersAsync(),
    ]);

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
  });

  test("a stop does nothing if the task is not running", async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
    await service.stopTracking();
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});
