import { execFileSync } from "node:child_process";

import { beforeAll, describe, expect, test } from "vitest";

const MAPS_KEY = "test-maps-key";

let ios;
let android;

beforeAll(() => {
  const output = execFileSync(
    "npx",
    ["expo", "config", "--type", "introspect", "--json"],
    {
      encoding: "utf8",
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        GOOGLE_MAPS_ANDROID_API_KEY: MAPS_KEY,
      },
    },
  );
  ({ ios, android } = JSON.parse(output)._internal.modResults);
}, 120_000);

describe("iOS", () => {
  test("can track and speak in the background", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(
      expect.arrayContaining(["location", "audio"]),
    );
  });

  test.each([
    "NSLocationWhenInUseUsageDescription",
    "NSLocationAlwaysAndWhenInUseUsageDescription",
  ])("explains in %s why it needs location", (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Wattleway .* record/);
  });

  test.each(["NSMotionUsageDescription", "NSMicrophoneUsageDescription"])(
    "has %s, which the App Store requires for a linked API",
    (key) => {
      expect(ios.infoPlist[key]).toMatch(/^Wattleway doesn’t/);
    },
  );
});

describe("Android", () => {
  function getApplication() {
    return android.manifest.manifest.application[0];
  }

  test("declares the permissions for background recording, and none for the microphone or shared storage", () => {
    const names = android.manifest.manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

    expect(names.toSorted()).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
  });

  test("declares no media service, which Android 15 restricts in an app with a boot receiver", () => {
    const serviceTypes = (getApplication().service ?? []).map(
      ({ $ }) => $["android:foregroundServiceType"],
    );
    expect(serviceTypes).not.toContain("mediaPlayback");
  });

  test("raises the capacity of AsyncStorage to 100 MB", () => {
    expect(android.gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "100",
    });
  });

  test("takes the Google Maps key from the environment", () => {
    expect(getApplication()["meta-data"]).toContainEqual({
      $: {
        "android:name": "com.google.android.geo.API_KEY",
        "android:value": MAPS_KEY,
      },
    });
  });
});
