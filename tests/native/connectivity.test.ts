import { expect, jest, test } from "@jest/globals";
import { addEventListener, configure } from "@react-native-community/netinfo";

import { connectivity } from "@/lib/native/connectivity";

jest.mock("@react-native-community/netinfo", () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])("reports isConnected=%s as isOnline=%s", (isConnected, expected) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);

  addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

test("turns off the reachability requests to a third party", () => {
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
