import { expect, jest, test } from "@jest/globals";
import { AppState } from "react-native";

import { lifecycle } from "@/lib/native/lifecycle";

test("reports a process that starts in the background", () => {
  AppState.currentState = "background";
  const listener = jest.fn();

  lifecycle.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(false);
});

test("reports a return to the foreground", () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  AppState.addEventListener.mock.lastCall[1]("active");

  expect(listener).toHaveBeenLastCalledWith(true);
});
