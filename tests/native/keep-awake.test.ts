import { expect, jest, test } from "@jest/globals";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { keepAwake } from "@/lib/native/keep-awake";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test("releases the tag that it activated", () => {
  keepAwake.setEnabled(true);
  keepAwake.setEnabled(false);

  expect(deactivateKeepAwake).toHaveBeenCalledWith(
    activateKeepAwakeAsync.mock.lastCall[0],
  );
});

test("logs a release that fails because the activity is destroyed", async () => {
  const error = new Error("The current activity is no longer available");
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  deactivateKeepAwake.mockRejectedValueOnce(error);

  keepAwake.setEnabled(false);
  await Promise.resolve();

  expect(warn).toHaveBeenCalledWith(expect.any(String), error);
});
