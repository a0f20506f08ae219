import { expect, jest, test } from "@jest/globals";
import { setItemAsync } from "expo-secure-store";

import { secureStore } from "@/lib/native/secure-store";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after-first-unlock",
  setItemAsync: jest.fn(),
}));

test("stores a value that is readable while the phone is locked", async () => {
  await secureStore.setItem("key", "value");

  expect(setItemAsync).toHaveBeenCalledWith("key", "value", {
    keychainAccessible: "after-first-unlock",
  });
});
