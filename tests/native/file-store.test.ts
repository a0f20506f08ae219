import { expect, jest, test } from "@jest/globals";
import { File } from "expo-file-system";

import { fileStore } from "@/lib/native/file-store";

test("reads the last text written to a nested path", async () => {
  await fileStore.write("tracks/2027/ride.json", "first");
  await fileStore.write("tracks/2027/ride.json", "second");

  expect(await fileStore.readText("tracks/2027/ride.json")).toBe("second");
});

test("returns null for a missing file", async () => {
  expect(await fileStore.readText("missing.json")).toBeNull();
});

test("keeps the previous content when a write fails", async () => {
  await fileStore.write("ride.json", "previous");
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("No space left on device");
  });

  await expect(fileStore.write("ride.json", "next")).rejects.toThrow();

  expect(await fileStore.readText("ride.json")).toBe("previous");
});

test("removes the files below a directory", async () => {
  await fileStore.write("riders/1/tracks/ride.json", "track");

  await fileStore.removeDirectory("riders/1");

  expect(await fileStore.getUri("riders/1/tracks/ride.json")).toBeNull();
});

test("accepts the removal of a missing file", async () => {
  await expect(fileStore.removeFile("missing.json")).resolves.toBeUndefined();
});
