import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { beforeEach, expect, test } from "vitest";

import { FakeKeyValueStore } from "@/dev/fakes/fake-key-value-store";
import { readRideFile, RIDES_DIRECTORY } from "@/dev/replay/ride-file";
import { launchReplay, replayRide } from "@/dev/replay/ride-replay";

const MANIFEST_PATH = join(RIDES_DIRECTORY, "manifest.json");
const manifest = existsSync(MANIFEST_PATH)
  ? JSON.parse(readFileSync(MANIFEST_PATH, "utf8"))
  : [];

class AndroidKeyValueStore extends FakeKeyValueStore {
  async getItem(key) {
    const value = await super.getItem(key);
    if (value?.length > 2_000_000)
      throw new Error("Row too big to fit into CursorWindow");
    return value;
  }
}

beforeEach(({ skip }) =>
  skip(
    manifest.length === 0,
    `${MANIFEST_PATH} does not exist; set DEV_DATA_DIRECTORY`,
  ),
);

test.each(manifest.filter((entry) => entry.device_distance_m))(
  "$file is within 2% of the device's distance and 4% of its moving time",
  async ({ file, device_distance_m, device_moving_seconds }) => {
    const ride = await replayRide(readRideFile(join(RIDES_DIRECTORY, file)));

    expect(Math.abs(ride.distance_m / device_distance_m - 1)).toBeLessThan(
      0.02,
    );
    if (device_moving_seconds)
      expect(
        Math.abs(ride.moving_seconds / device_moving_seconds - 1),
      ).toBeLessThan(0.04);
  },
);

test("an 8-hour ride is recovered from storage that cannot read a value over 2 MB", async () => {
  const rows = readRideFile(join(RIDES_DIRECTORY, "edge800-8h-unbroken.csv"));
  const storage = new AndroidKeyValueStore();
  const replay = await launchReplay(rows[0].timestampMs, storage);
  await replay.recorder.startRide();
  for (const row of rows) await replay.playRow(row);

  const { recorder } = await launchReplay(rows.at(-1).timestampMs, storage);

  expect(recorder.store.getState().distanceMeters / 1000).toBeCloseTo(193, 0);
});
